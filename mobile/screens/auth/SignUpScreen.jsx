import { signUpSchemaFor } from '@tackline/domain';
import { ActionButton, FormField, SubmitButton } from '../../components';
import { startSignUp } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import NameFields from './NameFields';
import WelcomePage from './WelcomePage';

const SignUpScreen = ({ navigation }) => {
    const services = useServices();
    const form = useSchemaForm(signUpSchemaFor('founding'), {
        name: '',
        companyName: '',
        email: '',
        password: '',
    });

    return (
        <WelcomePage
            title="Create your account"
            hint="Find accounts, work deals and send outreach."
        >
            <NameFields form={form} />
            <FormField
                form={form}
                name="email"
                label="Work email"
                icon="mail"
                kind="email"
                autoComplete="email"
            />
            <FormField
                form={form}
                name="password"
                label="Password"
                icon="lock-closed"
                kind="password"
                autoComplete="new-password"
                hint="At least 8 characters"
            />
            <SubmitButton
                form={form}
                title="Sign up"
                onSubmit={values => startSignUp(services, values)}
            />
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
