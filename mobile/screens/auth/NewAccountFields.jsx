import { useState } from 'react';
import { FormField, Segments } from '../../components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import FullNameField from './FullNameField';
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

const NewAccountFields = ({ form, way, onWay, next }) => (
    <>
        <Segments options={WAYS} value={way} onChange={onWay} />
        <FullNameField form={form} next={way === 'joining' ? 'inviteCode' : 'companyName'} />
        {way === 'joining' ? (
            <InviteCodeField form={form} next={next} />
        ) : (
            <FormField
                form={form}
                name="companyName"
                label="Company name"
                icon="business"
                kind="name"
                next={next}
            />
        )}
    </>
);

export default NewAccountFields;
