import { memo, useCallback } from 'react';
import { FlatList, View } from 'react-native';
import {
    formatCount,
    formatMoneyShort,
    formatSums,
    NEEDS_CONNECTION,
    STAGE_LABELS,
} from '@tackline/domain';
import { ActionButton, AppText, Glyph, LoadState, Row } from '../../../components';
import { useStageDeals } from '../../../src/api/pipeline';
import { useStyles } from '../../../src/theme';
import { sameItems } from '../../../src/offline/sameItems';
import { STAGE_LOOKS } from '../stageLooks';
import BoardCard from './BoardCard';
import { CARD_GAP, COLUMN_PADDING } from './geometry';

/** Six columns load at once, so each starts with little more than it can show. */
const PAGE_SIZE = 12;

/** What the header, the bars, the column's heading and the tab bar take of the window's height. */
const AROUND_CARDS = 340;

const idOf = deal => deal.id;

const NoCards = ({ status, onRetry }) => {
    const styles = useStyles(stylesFor);
    if (status === 'loading') {
        return <LoadState status="loading" />;
    }
    return status === 'error' ? (
        <ActionButton look="quiet" compact title="Couldn’t load. Retry" onPress={onRetry} />
    ) : (
        <AppText kind="small" center style={styles.none}>
            {status === 'offline' ? NEEDS_CONNECTION : 'No deals'}
        </AppText>
    );
};

const CardList = ({ rows, status, hasMore, loadMore, refresh, geometry, liftedId, events }) => {
    const styles = useStyles(stylesFor);
    const { cardHeight, height } = geometry;
    const length = cardHeight + CARD_GAP;
    const renderItem = useCallback(
        ({ item }) => (
            <BoardCard
                deal={item}
                height={cardHeight}
                faded={item.id === liftedId}
                events={events}
            />
        ),
        [cardHeight, liftedId, events],
    );
    return (
        <FlatList
            data={rows}
            keyExtractor={idOf}
            renderItem={renderItem}
            getItemLayout={(data, index) => ({ length, offset: length * index, index })}
            initialNumToRender={Math.max(2, Math.ceil((height - AROUND_CARDS) / length))}
            maxToRenderPerBatch={4}
            windowSize={3}
            strictMode
            ListEmptyComponent={<NoCards status={status} onRetry={refresh} />}
            onEndReached={hasMore ? loadMore : undefined}
            onEndReachedThreshold={0.5}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.cards}
        />
    );
};

// A move gives every column a new array, but changes the cards of only two.
const Cards = memo(
    CardList,
    ({ rows, ...before }, after) =>
        sameItems(rows, after.rows) &&
        Object.keys(before).every(prop => before[prop] === after[prop]),
);

const Heading = memo(({ stage, count, sums }) => (
    <View style={useStyles(stylesFor).heading}>
        <Row gap={6}>
            <Glyph name={STAGE_LOOKS[stage].icon} size={17} tone={STAGE_LOOKS[stage].tone} />
            <AppText bold role="heading" aria-level={2} lines={1} grow>
                {STAGE_LABELS[stage]}
            </AppText>
            <AppText kind="small" bold>
                {count}
            </AppText>
        </Row>
        <AppText kind="small">{sums}</AppText>
    </View>
));

const BoardColumn = ({ pipeline, stage, geometry, lifted, events }) => {
    const styles = useStyles(stylesFor);
    const list = useStageDeals(pipeline, stage, PAGE_SIZE);
    const total = pipeline.figures.stages[stage];
    return (
        <View
            role="group"
            aria-label={`${STAGE_LABELS[stage]} column`}
            style={[styles.column, { width: geometry.columnWidth }]}
        >
            <Heading
                stage={stage}
                count={total && formatCount(total.count)}
                sums={total ? formatSums(total, formatMoneyShort) : '–'}
            />
            <Cards
                {...list}
                geometry={geometry}
                liftedId={lifted?.stage === stage ? lifted.id : null}
                events={events}
            />
        </View>
    );
};

const stylesFor = palette => ({
    column: {
        borderRadius: 16,
        backgroundColor: palette.outline + (palette.dark ? '0f' : '1a'),
        overflow: 'hidden',
    },
    heading: { paddingHorizontal: 14, paddingTop: 10, paddingBottom: 8 },
    cards: { paddingHorizontal: COLUMN_PADDING },
    none: { paddingVertical: 28 },
});

export default BoardColumn;
