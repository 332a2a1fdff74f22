import { chatNameSchema } from '@tackline/domain';
import { FormField, Sheet, SubmitButton } from '../../components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

/** Asks for the name of a folder or a conversation. */
const NameSheet = ({ title, name = '', onSave, onClose }) => {
    const form = useSchemaForm(chatNameSchema, { name });
    const save = async values => {
        await onSave(values.name);
        onClose();
    };
    return (
        <Sheet title={title} tall onClose={onClose}>
            <FormField
                form={form}
                name="name"
                label="Name"
                selectTextOnFocus
                enterKeyHint="done"
                onSubmitEditing={form.submitWith(save)}
            />
            <SubmitButton form={form} title="Save" onSubmit={save} />
        </Sheet>
    );
};

export default NameSheet;
