import { FormField } from '../../components';

const NewPasswordField = ({ form, label = 'New password', onSubmit }) => (
    <FormField
        form={form}
        name="password"
        label={label}
        icon="lock-closed"
        kind="password"
        autoComplete="new-password"
        hint="At least 8 characters"
        enterKeyHint="go"
        onSubmitEditing={form.submitWith(onSubmit)}
    />
);

export default NewPasswordField;
