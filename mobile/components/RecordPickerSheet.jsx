import { useState } from 'react';
import { useRecordChoices } from '../src/api/search';
import { RECORD_KINDS } from '../src/utils/recordKinds';
import ListSection from './ListSection';
import MatchCard from './MatchCard';
import SearchBox from './SearchBox';
import SearchNotice from './SearchNotice';
import Segments from './Segments';
import Sheet from './Sheet';

const Choices = ({ types, companyId, onPick }) => {
    const [type, setType] = useState(types[0]);
    const [text, setText] = useState('');
    const atCompany = (type !== 'company' && companyId) || undefined;
    const { search, ...choices } = useRecordChoices(type, text, atCompany);
    const plural = RECORD_KINDS[type].plural.toLowerCase();
    const searching = search.status !== 'idle';
    const noneYet = atCompany
        ? `No ${plural} at this company yet.`
        : `No saved ${plural} yet. Type a name to search all of your team’s.`;

    return (
        <>
            {types.length > 1 && (
                <Segments
                    options={Object.fromEntries(
                        types.map(each => [each, RECORD_KINDS[each].plural]),
                    )}
                    value={type}
                    onChange={setType}
                />
            )}
            <SearchBox label={`Search ${plural}`} value={text} onChange={setText} />
            <SearchNotice search={search} />
            <ListSection
                title={searching ? 'Results' : 'Recent'}
                small
                list={choices}
                empty={searching ? `No ${plural} match “${search.query}”.` : noneYet}
                renderRow={record => (
                    <MatchCard
                        type={type}
                        record={record}
                        query={search.query}
                        onPress={() => onPick(record, type)}
                    />
                )}
            />
        </>
    );
};

/** Picks one record of the given `types`, at one company if given, and calls `onPick(record, type)`. */
const RecordPickerSheet = ({ title, onPick, onClose, ...choices }) => (
    <Sheet title={title} tall onClose={onClose}>
        <Choices
            {...choices}
            onPick={(record, type) => {
                onClose();
                onPick(record, type);
            }}
        />
    </Sheet>
);

export default RecordPickerSheet;
