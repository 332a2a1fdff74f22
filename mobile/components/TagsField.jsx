import { useState } from 'react';
import { View } from 'react-native';
import { clipText, matchesQuery, MAX_NAME_LENGTH, textKey } from '@tackline/domain';
import Chip from './Chip';
import ChipCloud from './ChipCloud';
import IconButton from './IconButton';
import TextField from './TextField';

const SHOWN_SUGGESTIONS = 6;

const holds = (tags, tag) => tags.some(other => textKey(other) === textKey(tag));

const withTag = (tags, text) =>
    textKey(text) && !holds(tags, text) ? [...tags, clipText(text.trim(), MAX_NAME_LENGTH)] : tags;

/**
 * A list of short texts. What is still in the input counts too, so saving never drops it. When
 * `commaSeparated`, a comma or a semicolon ends a text.
 */
const TagsField = ({ value, onChange, suggestions = [], commaSeparated, ...field }) => {
    const [{ typed, counted }, setInput] = useState({ typed: '', counted: false });
    const settled = counted ? value.slice(0, -1) : value;

    const update = (tags, text) => {
        const next = withTag(tags, text);
        setInput({ typed: text, counted: next !== tags });
        onChange(next);
    };
    const settle = () => update(value, '');
    const type = text => {
        const parts = commaSeparated ? text.split(/[,;]/) : [text];
        const rest = parts.pop();
        update(parts.reduce(withTag, settled), rest);
    };

    const offered = suggestions
        .filter(tag => !holds(settled, tag) && (!typed.trim() || matchesQuery(tag, typed)))
        .slice(0, SHOWN_SUGGESTIONS);

    return (
        <View>
            <TextField
                value={typed}
                onChange={type}
                onSubmitEditing={settle}
                submitBehavior="submit"
                enterKeyHint="done"
                trailing={
                    counted && (
                        <IconButton
                            icon="add-circle"
                            tone="blue"
                            label={`Add to ${field.label}`}
                            onPress={settle}
                        />
                    )
                }
                {...field}
            />
            <ChipCloud>
                {settled.map(tag => (
                    <Chip
                        key={tag}
                        text={tag}
                        selected
                        trailingIcon="close"
                        onPress={() =>
                            update(
                                settled.filter(other => other !== tag),
                                typed,
                            )
                        }
                    />
                ))}
                {offered.map(tag => (
                    <Chip
                        key={tag}
                        text={tag}
                        selected={false}
                        icon="add"
                        onPress={() => update(withTag(settled, tag), '')}
                    />
                ))}
            </ChipCloud>
        </View>
    );
};

export default TagsField;
