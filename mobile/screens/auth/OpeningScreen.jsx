import { useEffect, useEffectEvent, useState } from 'react';
import { NEW_ACCOUNT_SCHEMAS } from '@tackline/domain';
import { ActionButton, LoadState, SubmitButton } from '../../components';
import { finishSignUp, unfinishedSignUp, useOwnProfile, useSignOut } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import NewAccountFields, { useNewAccountForm } from './NewAccountFields';
import WelcomePage from './WelcomePage';

const schemaFor = way => NEW_ACCOUNT_SCHEMAS[way];

/** Finishes a sign-up with what this phone `kept` of it, and asks only if that is not enough. */
const DetailsForm = ({ kept }) => {
    const services = useServices();
    const account = useNewAccountForm(schemaFor, kept);
    const [asking, setAsking] = useState(!kept);
    const finish = values =>
        finishSignUp(services, values).catch(error => {
            setAsking(true);
            throw error;
        });

    const resume = useEffectEvent(() => kept && account.form.submitWith(finish)());
    useEffect(() => {
        resume();
    }, []);

    return asking ? (
        <>
            <NewAccountFields {...account} />
            <SubmitButton form={account.form} title="Finish signing up" onSubmit={finish} />
        </>
    ) : (
        <LoadState status="loading" />
    );
};

const FinishSignUp = () => {
    const services = useServices();
    const [kept, setKept] = useState();
    useEffect(() => {
        unfinishedSignUp(services).then(setKept, () => setKept(null));
    }, [services]);
    return kept === undefined ? <LoadState status="loading" /> : <DetailsForm kept={kept} />;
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
