import { NEEDS_CONNECTION } from '@tackline/domain';
import { IconButton, ListCard } from '../../components';
import { useDocument } from '../../src/api/documents';
import { describeDocument, tileOf } from './documentLooks';

const ABSENT_TITLES = {
    loading: 'Loading…',
    offline: NEEDS_CONNECTION,
    error: 'Couldn’t load this source',
    missing: 'Deleted document',
};

/** A document that another draws on, by its id. */
const SourceCard = ({ id, onOpen, onRemove }) => {
    const { record, status } = useDocument(id);
    const title = record?.title ?? ABSENT_TITLES[status];
    return (
        <ListCard
            {...(record ? tileOf(record) : { icon: 'document', tone: 'muted' })}
            title={title}
            subtitle={record && describeDocument(record)}
            accessory={
                onRemove && (
                    <IconButton
                        icon="close"
                        tone="muted"
                        label={`Remove ${title}`}
                        onPress={onRemove}
                    />
                )
            }
            {...(record && onOpen && { onPress: onOpen })}
        />
    );
};

export default SourceCard;
