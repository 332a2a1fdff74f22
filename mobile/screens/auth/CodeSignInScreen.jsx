import { useState } from 'react';
import { newPasswordSchema, signInCodeSchema } from '@tackline/domain';
import { ActionButton, Notice, Sheet, SubmitButton } from '../../components';
import { signInWithCode } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { useTask } from '../../src/hooks/useTask';
import CodeCells from './CodeCells';
import MailedCodeFlow from './MailedCodeFlow';
import NewPasswordField from './NewPasswordField';

const WARNING =
    'This address was never confirmed, so someone else may have registered it. If you go on, every other device is signed out and the old password stops working.';

const ReclaimSheet = ({ proof, onClose }) => {
    const services = useServices();
    const form = useSchemaForm(newPasswordSchema, { password: '' });
    const reclaim = values =>
        signInWithCode(services, { ...proof, ...values, endOtherSignIns: true });
    const [skip, skipping] = useTask(reclaim);

    return (
        <Sheet title="Make this account yours" tall onClose={onClose}>
            <Notice tone="warning" text={WARNING} />
            <NewPasswordField form={form} onSubmit={reclaim} />
            <SubmitButton form={form} title="Set password and sign in" onSubmit={reclaim} />
            <ActionButton
                look="quiet"
                compact
                title="Sign in without a password"
                busy={skipping}
                onPress={skip}
            />
        </Sheet>
    );
};

const CodeForm = ({ email }) => {
    const services = useServices();
    const form = useSchemaForm(signInCodeSchema, { code: '' });
    const [proof, setProof] = useState(null);

    const signIn = async ({ code }) => {
        if (!(await signInWithCode(services, { email, code }))) {
            setProof({ email, code });
        }
    };

    return (
        <>
            <CodeCells form={form} autoFocus onComplete={form.submitWith(signIn)} />
            <SubmitButton form={form} title="Sign in" onSubmit={signIn} />
            {proof && <ReclaimSheet proof={proof} onClose={() => setProof(null)} />}
        </>
    );
};

const CodeSignInScreen = () => (
    <MailedCodeFlow
        title="Use a one-time code"
        hint="We’ll mail you six digits that sign you in, or start an account if you’re new."
    >
        {email => <CodeForm email={email} />}
    </MailedCodeFlow>
);

export default CodeSignInScreen;
