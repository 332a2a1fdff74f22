import { useState } from 'react';
import OptionsSheet from './OptionsSheet';
import PickerField from './PickerField';

/** One of a few values, chosen in a sheet. `options` maps each value to its label. */
const ChoiceField = ({ options, value, onChange, ...field }) => {
    const [open, setOpen] = useState(false);
    return (
        <>
            <PickerField text={options[value] ?? value} onPress={() => setOpen(true)} {...field} />
            {open && (
                <OptionsSheet
                    title={field.label}
                    options={Object.entries(options).map(([key, label]) => ({
                        key,
                        label,
                        selected: key === value,
                        onPress: () => onChange(key),
                    }))}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

export default ChoiceField;
