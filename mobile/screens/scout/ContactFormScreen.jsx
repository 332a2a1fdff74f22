import { contactSchema } from '@tackline/domain';
import { FormField, FormPage } from '../../components';
import { useContactActions } from '../../src/api/contacts';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const ContactFormScreen = ({ navigation, route }) => {
    const { addContact } = useContactActions();
    const form = useSchemaForm(contactSchema, { name: '', title: '', email: '', phone: '' });

    const save = async values => {
        await addContact(route.params.companyId, values);
        navigation.goBack();
    };

    return (
        <FormPage title="New contact" form={form} onSubmit={save} needsConnection>
            <FormField form={form} name="name" label="Name" icon="person" kind="name" />
            <FormField form={form} name="title" label="Job title" icon="id-card" kind="name" />
            <FormField form={form} name="email" label="Email" icon="mail" kind="email" />
            <FormField form={form} name="phone" label="Phone" icon="call" kind="phone" />
        </FormPage>
    );
};

export default ContactFormScreen;
