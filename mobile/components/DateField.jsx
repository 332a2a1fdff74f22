import { useState } from 'react';
import { formatDay } from '@tackline/domain';
import { useServices } from '../src/context/ServicesContext';
import { useSession } from '../src/context/SessionContext';
import { usePalette } from '../src/theme';
import PickerField from './PickerField';

/** A day as 'YYYY-MM-DD', chosen with the platform's picker. */
const DateField = ({ value, onChange, optional, ...field }) => {
    const { DatePicker } = useServices();
    const { today } = useSession();
    const [open, setOpen] = useState(false);
    return (
        <>
            <PickerField
                icon="calendar"
                text={value && formatDay(value)}
                onPress={() => setOpen(true)}
                onClear={optional && (() => onChange(null))}
                {...field}
            />
            <DatePicker
                visible={open}
                day={value || today}
                dark={usePalette().dark}
                onPick={day => {
                    setOpen(false);
                    onChange(day);
                }}
                onCancel={() => setOpen(false)}
            />
        </>
    );
};

export default DateField;
