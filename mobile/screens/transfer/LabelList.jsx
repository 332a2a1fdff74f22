import { useState } from 'react';
import { countOf } from '@tackline/domain';
import { Card, OptionRow, OptionsSheet } from '../../components';

/** A file's stage names or owners, each with the one of `options` (value → label) that it becomes. */
const LabelList = ({ labels, options, choiceFor, onChange }) => {
    const [editing, setEditing] = useState(null);
    return (
        <>
            <Card flush>
                {labels.map(label => (
                    <OptionRow
                        key={label.key}
                        label={label.text}
                        hint={countOf(label.count, 'row')}
                        value={options[choiceFor(label)] ?? 'Choose'}
                        icon={choiceFor(label) ? undefined : 'help-circle'}
                        tone="warning"
                        opens
                        onPress={() => setEditing(label)}
                    />
                ))}
            </Card>
            {editing && (
                <OptionsSheet
                    title={editing.text}
                    options={Object.entries(options).map(([key, label]) => ({
                        key,
                        label,
                        selected: key === choiceFor(editing),
                        onPress: () => onChange(editing.key, key),
                    }))}
                    onClose={() => setEditing(null)}
                />
            )}
        </>
    );
};

export default LabelList;
