import { passwordResetSchema } from '@tackline/domain';
import { Notice, SubmitButton } from '../../components';
import { signInWithCode } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import CodeCells from './CodeCells';
import MailedCodeFlow from './MailedCodeFlow';
import NewPasswordField from './NewPasswordField';

const ResetForm = ({ email }) => {
    const services = useServices();
    const form = useSchemaForm(passwordResetSchema, { code: '', password: '' });
    const reset = values => signInWithCode(services, { email, ...values });

    return (
        <>
            <CodeCells form={form} autoFocus onComplete={() => form.setFocus('password')} />
            <NewPasswordField form={form} onSubmit={reset} />
            <Notice text="This signs you out on every other device." />
            <SubmitButton form={form} title="Set password and sign in" onSubmit={reset} />
        </>
    );
};

const ResetPasswordScreen = () => (
    <MailedCodeFlow
        title="Reset your password"
        hint="We’ll mail you a code, and you choose a new password."
    >
        {email => <ResetForm email={email} />}
    </MailedCodeFlow>
);

export default ResetPasswordScreen;
