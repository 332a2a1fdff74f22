import { FormField } from '../../components';

export const BLANK_SOLUTION = { name: '', summary: '' };

const SolutionFields = ({ form }) => (
    <>
        <FormField
            form={form}
            name="name"
            label="Solution name"
            icon="cube"
            kind="name"
            next="summary"
        />
        <FormField
            form={form}
            name="summary"
            label="Summary"
            rows={3}
            hint="The problem it solves, and the proof."
        />
    </>
);

export default SolutionFields;
