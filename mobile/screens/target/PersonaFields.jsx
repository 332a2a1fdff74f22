import { SENIORITY_LABELS } from '@tackline/domain';
import { ChoiceField, FormField, TagsField } from '../../components';

export const BLANK_PERSONA = { title: '', seniority: 'director', department: '', painPoints: [] };

const PersonaFields = ({ form }) => (
    <>
        <FormField
            form={form}
            name="title"
            label="Job title"
            icon="id-card"
            kind="name"
            placeholder="VP Operations"
        />
        <FormField
            form={form}
            name="seniority"
            as={ChoiceField}
            label="Seniority"
            icon="ribbon"
            options={SENIORITY_LABELS}
        />
        <FormField
            form={form}
            name="department"
            label="Department"
            icon="git-network"
            placeholder="Operations"
            kind="name"
        />
        <FormField
            form={form}
            name="painPoints"
            as={TagsField}
            label="Pain points"
            icon="flash"
            placeholder="Add a pain point"
            hint="The copilot speaks to these in outreach and meeting prep."
        />
    </>
);

export default PersonaFields;
