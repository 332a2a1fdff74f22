import { Fragment } from 'react';
import { NEEDS_CONNECTION } from '@tackline/domain';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Section from './Section';

const WAITING_TEXTS = {
    loading: 'Loading…',
    offline: NEEDS_CONNECTION,
    error: 'Couldn’t load this.',
};

/** A short list inside a detail page. `empty` is the sentence for when it has no rows. */
const ListSection = ({ list, renderRow, empty, ...section }) => (
    <Section {...section}>
        {list.rows.map(row => (
            <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
        {list.rows.length === 0 && (
            <AppText tone="muted">{WAITING_TEXTS[list.status] ?? empty}</AppText>
        )}
        {list.hasMore && (
            <ActionButton look="quiet" compact title="Show more" onPress={list.loadMore} />
        )}
    </Section>
);

export default ListSection;
