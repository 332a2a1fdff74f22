import { FormField } from '../../components';

const NameFields = ({ form }) => (
    <>
        <FormField
            form={form}
            name="name"
            label="Full name"
            icon="person"
            kind="name"
            autoComplete="name"
        />
        <FormField
            form={form}
            name="companyName"
            label="Company name"
            icon="business"
            kind="name"
        />
    </>
);

export default NameFields;
