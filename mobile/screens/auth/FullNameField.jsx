import { FormField } from '../../components';

const FullNameField = props => (
    <FormField
        name="name"
        label="Full name"
        icon="person"
        kind="name"
        autoComplete="name"
        {...props}
    />
);

export default FullNameField;
