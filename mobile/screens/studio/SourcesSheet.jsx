import { useState } from 'react';
import { countOf, MAX_GENERATION_SOURCES, sourceObstacle } from '@tackline/domain';
import { ActionButton, Card, EmptyState, LoadState, Notice, OptionRow, Sheet } from '../../components';
import { useDocuments } from '../../src/api/documents';
import { describeDocument, tileOf } from './documentLooks';
import KindChips from './KindChips';

/** Chooses the documents to draw on, and gives their ids to `onChoose`. */
const SourcesSheet = ({ title, initialIds = [], onChoose, onClose }) => {
    const [kind, setKind] = useState('source');
    const [ids, setIds] = useState(initialIds);
    const { rows, status, hasMore, loadMore, refresh } = useDocuments(kind);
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
                onPress={() => setIds(selected ? ids.filter(id => id !== document.id) : [...ids, document.id])}
            />
        );
    };

    return (
        <Sheet title={title} tall onClose={onClose}>
            <ActionButton
                title={ids.length ? `Use ${countOf(ids.length, 'document')}` : 'Choose documents below'}
                disabled={ids.length === 0}
                onPress={() => {
                    onClose();
                    onChoose(ids);
                }}
            />
            {full && <Notice text={`You can use up to ${MAX_GENERATION_SOURCES} at once.`} />}
            <KindChips value={kind} onChange={setKind} />
            {rows.length > 0 && <Card flush>{rows.map(renderRow)}</Card>}
            {status !== 'ready' && <LoadState status={status} onRetry={refresh} />}
            {status === 'ready' && rows.length === 0 && (
                <EmptyState icon="document-attach" title="Nothing here yet" hint="What you upload or generate in Studio shows up here." />
            )}
            {hasMore && <ActionButton look="quiet" compact title="Show more" onPress={loadMore} />}
        </Sheet>
    );
};

export default SourcesSheet;
