import { useState } from 'react';
import { useRecordChoices } from '../src/api/search';
import { RECORD_KINDS } from '../src/utils/recordKinds';
import ListCard from './ListCard';
import ListSection from './ListSection';
import SearchBox from './SearchBox';
import Segments from './Segments';
import Sheet from './Sheet';

/** Picks one record of the given `types`, and calls `onPick(record, type)`. */
const RecordPickerSheet = ({ title, types, companyId, onPick, onClose }) => {
    const [type, setType] = useState(types[0]);
    const [text, setText] = useState('');
    const kind = RECORD_KINDS[type];
    const choices = useRecordChoices(kind.collection, text, companyId);

    const pick = record => {
        onClose();
        onPick(record, type);
    };

    return (
        <Sheet title={title} tall onClose={onClose}>
            {types.length > 1 && (
                <Segments
                    options={Object.fromEntries(
                        types.map(each => [each, RECORD_KINDS[each].plural]),
                    )}
                    value={type}
                    onChange={setType}
                />
            )}
            <SearchBox
                label={`Search ${kind.plural.toLowerCase()}`}
                value={text}
                onChange={setText}
            />
            <ListSection
                title={text ? 'Results' : 'Recent'}
                small
                list={choices}
                empty="Nothing here yet. Save an account in Scout first."
                renderRow={record => (
                    <ListCard
                        title={record.name}
                        subtitle={kind.describe(record)}
                        onPress={() => pick(record)}
                    />
                )}
            />
        </Sheet>
    );
};

export default RecordPickerSheet;
