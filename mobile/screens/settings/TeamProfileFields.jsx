import { FormField } from '../../components';

const TeamProfileFields = ({ form }) => (
    <>
        <FormField
            form={form}
            name="name"
            label="Company name"
            icon="business"
            kind="name"
            next="website"
        />
        <FormField
            form={form}
            name="website"
            label="Website"
            icon="globe"
            kind="url"
            placeholder="acme.com"
            next="industry"
        />
        <FormField
            form={form}
            name="industry"
            label="Industry"
            icon="layers"
            kind="name"
            placeholder="Software"
            next="description"
        />
        <FormField
            form={form}
            name="description"
            label="Description"
            rows={4}
            hint="What you sell, and to whom. The copilot draws on this."
        />
    </>
);

export default TeamProfileFields;
