import { useState } from 'react';
import { useRecord } from '../src/api/live';
import { RECORD_KINDS } from '../src/utils/recordKinds';
import PickerField from './PickerField';
import RecordPickerSheet from './RecordPickerSheet';

/** The id of a company, contact or opportunity, by `type`. `onPick` also gets the record. */
const RecordField = ({ type, companyId, value, onChange, onPick, optional, ...field }) => {
    const [open, setOpen] = useState(false);
    const { collection, icon } = RECORD_KINDS[type];
    const { record } = useRecord(collection, value);
    return (
        <>
            <PickerField
                icon={icon}
                text={record?.name}
                onPress={() => setOpen(true)}
                onClear={optional && (() => onChange(null))}
                {...field}
            />
            {open && (
                <RecordPickerSheet
                    title={field.label}
                    types={[type]}
                    companyId={companyId}
                    onPick={picked => {
                        onChange(picked.id);
                        onPick?.(picked);
                    }}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

export default RecordField;
