import { useFormState } from 'react-hook-form';
import { signUpSchemaFor } from '@tackline/domain';
import { ActionButton, SubmitButton } from '../../components';
import { startSignUp } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useLeaveGuard } from '../../src/hooks/useLeaveGuard';
import LoginEmailField from './LoginEmailField';
import NewAccountFields, { useNewAccountForm } from './NewAccountFields';
import NewPasswordField from './NewPasswordField';
import WelcomePage from './WelcomePage';

const SignUpScreen = ({ navigation, route }) => {
    const services = useServices();
    const account = useNewAccountForm(signUpSchemaFor, { email: route.params.email, password: '' });
    const { form } = account;
    const signUp = values => startSignUp(services, values);
    useLeaveGuard(useFormState({ control: form.control }).isDirty);

    return (
        <WelcomePage
            title="Create your account"
            hint="Find accounts, work deals and send outreach."
            onBack={navigation.goBack}
        >
            <NewAccountFields {...account} next="email" />
            <LoginEmailField
                form={form}
                label="Work email"
                hint={
                    account.way === 'joining' ? 'The address that your invite came to' : undefined
                }
                next="password"
            />
            <NewPasswordField form={form} label="Password" onSubmit={signUp} />
            <SubmitButton form={form} title="Sign up" onSubmit={signUp} />
            <ActionButton
                look="quiet"
                compact
                title="I already have an account"
                onPress={navigation.goBack}
            />
        </WelcomePage>
    );
};

export default SignUpScreen;
