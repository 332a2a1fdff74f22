import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf, MAX_GENERATION_SOURCES, sourceObstacle } from '@tackline/domain';
import {
    ActionButton,
    Card,
    ChoiceChips,
    EmptyState,
    LoadState,
    Notice,
    OptionRow,
    SearchBox,
    SearchNotice,
    Sheet,
} from '../../components';
import { useDocuments } from '../../src/api/documents';
import { useSearch } from '../../src/api/search';
import { describeDocument, KIND_FILTERS, tileOf } from './documentLooks';

const NONE_YET = {
    icon: 'document-attach',
    title: 'Nothing here yet',
    hint: 'What you upload or generate in Studio shows up here.',
};
const NO_MATCH = { icon: 'search', title: 'No documents match', hint: 'Try fewer or other words.' };

const SourceChoices = ({ initialIds, onChoose, onUpload }) => {
    const [kind, setKind] = useState('source');
    const [text, setText] = useState('');
    const [ids, setIds] = useState(initialIds);
    const newest = useDocuments(kind);
    const search = useSearch(text, { group: 'documents' });
    const searching = search.status !== 'idle';
    const { status, hasMore, loadMore, refresh } = searching ? search : newest;
    const rows = searching ? search.groups.documents : newest.rows;
    const full = ids.length >= MAX_GENERATION_SOURCES;

    const renderRow = document => {
        const selected = ids.includes(document.id);
        const obstacle = sourceObstacle(document);
        return (
            <OptionRow
                key={document.id}
                role="checkbox"
                {...tileOf(document)}
                label={document.title}
                hint={obstacle ?? describeDocument(document)}
                selected={selected}
                disabled={!selected && (full || Boolean(obstacle))}
                onPress={() =>
                    setIds(selected ? ids.filter(id => id !== document.id) : [...ids, document.id])
                }
            />
        );
    };

    const upload = { title: 'Upload in Studio', look: 'soft', onPress: onUpload };
    const nothing =
        status === 'ready' ? (
            <EmptyState {...(searching ? NO_MATCH : { ...NONE_YET, action: upload })} />
        ) : (
            <LoadState status={status} onRetry={refresh} />
        );

    return (
        <>
            <ActionButton
                title={
                    ids.length ? `Use ${countOf(ids.length, 'document')}` : 'Choose documents below'
                }
                disabled={ids.length === 0}
                onPress={() => onChoose(ids)}
            />
            {full && <Notice text={`You can use up to ${MAX_GENERATION_SOURCES} at once.`} />}
            <SearchBox label="Search documents" value={text} onChange={setText} />
            {searching ? (
                <SearchNotice search={search} />
            ) : (
                <ChoiceChips options={KIND_FILTERS} value={kind} onChange={setKind} />
            )}
            {rows.length > 0 ? <Card flush>{rows.map(renderRow)}</Card> : nothing}
            {hasMore && <ActionButton look="quiet" compact title="Show more" onPress={loadMore} />}
        </>
    );
};

/** Chooses the documents to draw on, and gives their ids to `onChoose`. */
const SourcesSheet = ({ title, initialIds, onChoose, onClose }) => {
    const navigation = useNavigation();
    const closeThen = act => value => {
        onClose();
        act(value);
    };
    return (
        <Sheet title={title} tall onClose={onClose}>
            <SourceChoices
                initialIds={initialIds}
                onChoose={closeThen(onChoose)}
                onUpload={closeThen(() => navigation.push('Studio'))}
            />
        </Sheet>
    );
};

export default SourcesSheet;
