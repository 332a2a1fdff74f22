import { useEffect, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useRecordChoices } from '../src/api/search';
import { RECORD_KINDS } from '../src/utils/recordKinds';
import ActionButton from './ActionButton';
import ListSection from './ListSection';
import MatchCard from './MatchCard';
import SearchBox from './SearchBox';
import SearchNotice from './SearchNotice';
import Segments from './Segments';
import Sheet from './Sheet';

/** The button and the route that add a record of a type. A contact needs its company. */
const additionOf = (type, companyId) =>
    ({
        company: { title: 'Add company manually', route: ['AddCompany', { thenBack: true }] },
        opportunity: { title: 'New opportunity', route: ['OpportunityForm', { companyId }] },
        contact: companyId && { title: 'New contact', route: ['ContactForm', { companyId }] },
    })[type];

const Choices = ({ types, companyId, onPick, onAdd }) => {
    const [type, setType] = useState(types[0]);
    const [text, setText] = useState('');
    const atCompany = (type !== 'company' && companyId) || undefined;
    const { search, ...choices } = useRecordChoices(type, text, atCompany);
    const plural = RECORD_KINDS[type].plural.toLowerCase();
    const addition = additionOf(type, atCompany);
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
                icon={searching ? 'search' : RECORD_KINDS[type].icon}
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
            {addition && (
                <ActionButton
                    look="dashed"
                    compact
                    icon="add"
                    title={addition.title}
                    needsConnection
                    onPress={() => onAdd(addition.route)}
                />
            )}
        </>
    );
};

/**
 * Picks one record of the given `types`, at one company if given, and calls `onPick(record, type)`.
 * It steps aside for the form of a new record, and comes back with that record in it.
 */
const RecordPickerSheet = ({ title, onPick, onClose, ...choices }) => {
    const navigation = useNavigation();
    const [away, setAway] = useState(false);
    useEffect(
        () => (away ? navigation.addListener('focus', () => setAway(false)) : undefined),
        [away, navigation],
    );

    const add = route => {
        setAway(true);
        navigation.navigate(...route);
    };
    const pick = (record, type) => {
        onClose();
        onPick(record, type);
    };
    return away ? null : (
        <Sheet title={title} tall onClose={onClose}>
            <Choices {...choices} onPick={pick} onAdd={add} />
        </Sheet>
    );
};

export default RecordPickerSheet;
