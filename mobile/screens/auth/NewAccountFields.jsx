import { useState } from 'react';
import { FormField, Segments } from '../../components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import InviteCodeField from './InviteCodeField';

const WAYS = { founding: 'Start a team', joining: 'I have an invite' };

/** A form whose schema follows the way in which the person signs up. Gives the fields' props. */
export const useNewAccountForm = (schemaFor, values) => {
    const [way, setWay] = useState(values?.inviteCode ? 'joining' : 'founding');
    const form = useSchemaForm(schemaFor(way), {
        name: '',
        companyName: '',
        inviteCode: '',
        ...values,
    });
    return { form, way, onWay: setWay };
};

const NewAccountFields = ({ form, way, onWay }) => (
    <>
        <Segments options={WAYS} value={way} onChange={onWay} />
        <FormField
            form={form}
            name="name"
            label="Full name"
            icon="person"
            kind="name"
            autoComplete="name"
        />
        {way === 'joining' ? (
            <InviteCodeField form={form} />
        ) : (
            <FormField
                form={form}
                name="companyName"
                label="Company name"
                icon="business"
                kind="name"
            />
        )}
    </>
);

export default NewAccountFields;
