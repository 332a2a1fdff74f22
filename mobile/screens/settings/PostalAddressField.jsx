import { FormField } from '../../components';

const PostalAddressField = props => (
    <FormField
        name="postalAddress"
        label="Postal address"
        rows={2}
        autoComplete="street-address"
        {...props}
    />
);

export default PostalAddressField;
