import { Fragment } from 'react';
import { NEEDS_CONNECTION } from '@tackline/domain';
import ActionButton from './ActionButton';
import EmptyNote from './EmptyNote';
import Notice from './Notice';
import Section from './Section';

const WAITING_NOTES = {
    loading: { icon: 'hourglass', text: 'Loading…' },
    offline: { icon: 'cloud-offline', text: NEEDS_CONNECTION },
};

const NoRows = ({ list, ...note }) =>
    list.status === 'error' ? (
        <Notice
            tone="error"
            text="Couldn’t load this."
            action={list.refresh && { title: 'Retry', onPress: list.refresh }}
        />
    ) : (
        <EmptyNote {...note} {...WAITING_NOTES[list.status]} />
    );

/** A short list inside a detail page. `empty` and `icon` are for when it has no rows. */
const ListSection = ({ list, renderRow, empty, icon, children, ...section }) => (
    <Section {...section}>
        {list.rows.map(row => (
            <Fragment key={row.id}>{renderRow(row)}</Fragment>
        ))}
        {list.rows.length === 0 && <NoRows list={list} icon={icon} text={empty} />}
        {list.hasMore && (
            <ActionButton look="quiet" compact title="Show more" onPress={list.loadMore} />
        )}
        {children}
    </Section>
);

export default ListSection;
