import { chatNameSchema } from '@tackline/domain';
import { FormField, FormSheet } from '../../components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

/** Asks for the name of a folder or a conversation. */
const NameSheet = ({ title, name = '', onSave, onClose }) => {
    const form = useSchemaForm(chatNameSchema, { name });
    const save = async values => {
        await onSave(values.name);
        onClose();
    };
    return (
        <FormSheet title={title} form={form} onSubmit={save} onClose={onClose}>
            <FormField
                form={form}
                name="name"
                label="Name"
                selectTextOnFocus
                enterKeyHint="done"
                onSubmitEditing={form.submitWith(save)}
            />
        </FormSheet>
    );
};

export default NameSheet;
