import { useEffect, useEffectEvent, useState } from 'react';
import { NEW_ACCOUNT_SCHEMAS } from '@tackline/domain';
import { ActionButton, LoadState, SubmitButton } from '../../components';
import { finishSignUp, unfinishedSignUp, useOwnProfile, useSignOut } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import NameFields from './NameFields';
import WelcomePage from './WelcomePage';

/** Finishes a sign-up with what this phone kept of it, and asks only if that is not enough. */
const FinishSignUp = () => {
    const services = useServices();
    const form = useSchemaForm(NEW_ACCOUNT_SCHEMAS.founding, { name: '', companyName: '' });
    const [asking, setAsking] = useState(false);

    const finish = values =>
        finishSignUp(services, values).catch(error => {
            setAsking(true);
            throw error;
        });

    const resume = useEffectEvent(details => {
        setAsking(!details);
        if (details) {
            form.reset(details);
            form.submitWith(finish)();
        }
    });

    useEffect(() => {
        unfinishedSignUp(services).then(details => resume(details));
    }, [services]);

    return asking ? (
        <>
            <NameFields form={form} />
            <SubmitButton form={form} title="Finish signing up" onSubmit={finish} />
        </>
    ) : (
        <LoadState status="loading" />
    );
};

/** Shown while someone is signed in but their user record is not on the phone. */
const OpeningScreen = () => {
    const { status, refresh } = useOwnProfile();
    const signOut = useSignOut();
    return (
        <WelcomePage title="Tackline" hint="Getting your account ready.">
            {status === 'missing' ? (
                <FinishSignUp />
            ) : (
                <LoadState status={status === 'ready' ? 'loading' : status} onRetry={refresh} />
            )}
            <ActionButton look="quiet" compact title="Use another account" onPress={signOut} />
        </WelcomePage>
    );
};

export default OpeningScreen;
