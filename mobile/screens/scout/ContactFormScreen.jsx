import { contactSchema } from '@tackline/domain';
import { FormField, FormPage, RecordGate } from '../../components';
import { useContact, useContactActions } from '../../src/api/contacts';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { changedValues } from '../../src/utils/changedValues';

const ContactForm = ({ contact, companyId, onSaved }) => {
    const { addContact, editContact } = useContactActions();
    const { name = '', title = '', email, phone = '' } = contact ?? {};
    const form = useSchemaForm(contactSchema, { name, title, email: email ?? '', phone });

    const save = async values => {
        await (contact
            ? editContact(contact, changedValues(form, values))
            : addContact(companyId, values));
        onSaved();
    };

    return (
        <FormPage
            title={contact ? 'Edit contact' : 'New contact'}
            form={form}
            onSubmit={save}
            needsConnection={!contact}
        >
            <FormField
                form={form}
                name="name"
                next="title"
                label="Name"
                icon="person"
                kind="name"
            />
            <FormField
                form={form}
                name="title"
                next="email"
                label="Job title"
                icon="id-card"
                kind="name"
                hint="Decides which of your personas they get."
            />
            <FormField
                form={form}
                name="email"
                next="phone"
                label="Email"
                icon="mail"
                kind="email"
            />
            <FormField form={form} name="phone" label="Phone" icon="call" kind="phone" />
        </FormPage>
    );
};

const ContactFormScreen = ({ navigation, route }) => {
    const { id, companyId } = route.params;
    const result = useContact(id);
    return id ? (
        <RecordGate title="Edit contact" result={result}>
            {contact => <ContactForm contact={contact} onSaved={navigation.goBack} />}
        </RecordGate>
    ) : (
        <ContactForm companyId={companyId} onSaved={navigation.goBack} />
    );
};

export default ContactFormScreen;
