import { StyleSheet } from 'react-native';
import { signInSchema } from '@tackline/domain';
import { ActionButton, FormField, SubmitButton } from '../../components';
import { signInWithPassword } from '../../src/api/account';
import { useServices } from '../../src/context/ServicesContext';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import LoginEmailField from './LoginEmailField';
import WelcomePage from './WelcomePage';

const SignInScreen = ({ navigation }) => {
    const services = useServices();
    const form = useSchemaForm(signInSchema, { email: '', password: '' });
    const signIn = values => signInWithPassword(services, values);
    const goTo = route => () => navigation.navigate(route, { email: form.getValues('email') });

    return (
        <WelcomePage title="Sign in to Tackline" hint="Use the same account as on the web.">
            <LoginEmailField form={form} next="password" />
            <FormField
                form={form}
                name="password"
                label="Password"
                icon="lock-closed"
                kind="password"
                autoComplete="current-password"
                enterKeyHint="go"
                onSubmitEditing={form.submitWith(signIn)}
            />
            <ActionButton
                look="quiet"
                compact
                title="Forgot password?"
                style={styles.forgot}
                onPress={goTo('ResetPassword')}
            />
            <SubmitButton form={form} title="Sign in" onSubmit={signIn} />
            <ActionButton
                look="soft"
                icon="keypad"
                title="Use a one-time code"
                onPress={goTo('CodeSignIn')}
            />
            <ActionButton look="quiet" compact title="Create an account" onPress={goTo('SignUp')} />
        </WelcomePage>
    );
};

const styles = StyleSheet.create({
    forgot: { alignSelf: 'flex-end', marginVertical: -10, paddingHorizontal: 0 },
});

export default SignInScreen;
