import { useState } from 'react';
import { ActionButton, IconButton, ListCard, Section, Sheet, SubmitButton } from '../../components';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const ItemSheet = ({ kind, onAdd, onClose }) => {
    const form = useSchemaForm(kind.schema, kind.blank);
    return (
        <Sheet title={`New ${kind.noun}`} tall onClose={onClose}>
            <kind.Fields form={form} />
            <SubmitButton form={form} title="Add" onSubmit={onAdd} />
        </Sheet>
    );
};

/** The solutions or personas gathered during onboarding, before any is saved. */
const OptionalList = ({ kind, items, onChange }) => {
    const [adding, setAdding] = useState(false);
    const add = item => {
        setAdding(false);
        onChange([...items, item]);
    };

    return (
        <Section title={kind.title}>
            {items.map((item, index) => (
                <ListCard
                    key={index}
                    icon={kind.icon}
                    title={item.name ?? item.title}
                    subtitle={item.summary ?? item.department}
                    accessory={
                        <IconButton
                            icon="close"
                            tone="muted"
                            label={`Remove ${item.name ?? item.title}`}
                            onPress={() => onChange(items.filter(other => other !== item))}
                        />
                    }
                />
            ))}
            <ActionButton
                look="dashed"
                icon="add"
                title={`Add a ${kind.noun}`}
                onPress={() => setAdding(true)}
            />
            {adding && <ItemSheet kind={kind} onAdd={add} onClose={() => setAdding(false)} />}
        </Section>
    );
};

export default OptionalList;
