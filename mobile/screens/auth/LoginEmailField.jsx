import { FormField } from '../../components';

const LoginEmailField = props => (
    <FormField
        name="email"
        label="Email"
        icon="mail"
        kind="email"
        autoComplete="email"
        {...props}
    />
);

export default LoginEmailField;
