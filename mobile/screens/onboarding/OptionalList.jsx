import { useState } from 'react';
import { ActionButton, AppText, FormSheet, IconButton, Section } from '../../components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { nameOfTarget, TARGET_KINDS } from '../target/targetKinds';
import TargetRow from '../target/TargetRow';

const ItemSheet = ({ collection, item, onSave, onClose }) => {
    const { noun, schema, blank, Fields } = TARGET_KINDS[collection];
    const form = useSchemaForm(schema, item ?? blank);
    return (
        <FormSheet
            title={`${item ? 'Edit' : 'New'} ${noun}`}
            form={form}
            submitTitle={item ? 'Save' : 'Add'}
            onSubmit={onSave}
            onClose={onClose}
        >
            <Fields form={form} />
        </FormSheet>
    );
};

/** The solutions or personas gathered during onboarding, before any is saved. */
const OptionalList = ({ collection, items, onChange }) => {
    const { plural, noun, purpose } = TARGET_KINDS[collection];
    const [editing, setEditing] = useState(null);
    const close = () => setEditing(null);
    const save = values => {
        close();
        onChange([...items.slice(0, editing), values, ...items.slice(editing + 1)]);
    };

    return (
        <Section title={plural}>
            {items.length === 0 && <AppText kind="small">{purpose}</AppText>}
            {items.map((item, index) => (
                <TargetRow
                    key={index}
                    collection={collection}
                    record={item}
                    accessory={
                        <IconButton
                            icon="close"
                            tone="muted"
                            label={`Remove ${nameOfTarget(item)}`}
                            onPress={() => onChange(items.filter(other => other !== item))}
                        />
                    }
                    onPress={() => setEditing(index)}
                />
            ))}
            <ActionButton
                look="dashed"
                icon="add"
                title={`Add a ${noun}`}
                onPress={() => setEditing(items.length)}
            />
            {editing !== null && (
                <ItemSheet
                    collection={collection}
                    item={items[editing]}
                    onSave={save}
                    onClose={close}
                />
            )}
        </Section>
    );
};

export default OptionalList;
