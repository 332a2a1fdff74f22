import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../src/hooks/useLayout';
import { useOnline } from '../src/hooks/useOnline';
import { useTask } from '../src/hooks/useTask';
import { GUTTER, readable } from '../src/theme';
import AppText from './AppText';
import EmptyState from './EmptyState';
import LoadState from './LoadState';

// New rows at the top should push the others down, not appear out of sight above them.
const FOLLOW_THE_TOP = { disabled: true };

// By default the first screenful is laid out two rows at a time.
const A_SCREENFUL_AT_ONCE = { initialDrawBatchSize: 8 };
const DRAW_DISTANCE = 250;

const idOf = row => row.id;

const More = () =>
    useOnline() ? (
        <LoadState status="loading" />
    ) : (
        <AppText kind="small" center>
            The rest loads when you’re back online.
        </AppText>
    );

/**
 * A recycling list over what `useList` gives, with paging, pull to refresh and every state. A `grid`
 * has two columns where they fit.
 */
const RecordList = ({
    list,
    renderRow,
    header,
    empty,
    grid,
    onRefresh = list.refresh,
    ...props
}) => {
    const paired = useLayout().columns > 1 && grid;
    const [refresh, refreshing] = useTask(onRefresh);
    const renderItem = useCallback(
        ({ item, index }) => (
            <View style={paired ? styles.half : styles.cell}>{renderRow(item, index)}</View>
        ),
        [renderRow, paired],
    );

    return (
        <FlashList
            data={list.rows}
            keyExtractor={idOf}
            renderItem={renderItem}
            ListHeaderComponent={
                header && (
                    <View style={[paired ? styles.across : styles.cell, styles.header]}>
                        {header}
                    </View>
                )
            }
            ListEmptyComponent={
                list.status === 'ready' ? (
                    empty && <EmptyState {...empty} />
                ) : (
                    <LoadState status={list.status} onRetry={refresh} />
                )
            }
            ListFooterComponent={list.hasMore ? More : null}
            onEndReached={list.hasMore ? list.loadMore : undefined}
            onEndReachedThreshold={1.5}
            drawDistance={DRAW_DISTANCE}
            overrideProps={A_SCREENFUL_AT_ONCE}
            onRefresh={onRefresh && refresh}
            refreshing={refreshing}
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            numColumns={paired ? 2 : 1}
            contentContainerStyle={paired ? styles.pairs : styles.content}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingTop: 10, paddingBottom: GUTTER },
    cell: { ...readable, paddingHorizontal: GUTTER, paddingBottom: 10 },
    pairs: { paddingTop: 10, paddingBottom: GUTTER, paddingHorizontal: GUTTER - 5 },
    across: { paddingHorizontal: 5, paddingBottom: 10 },
    half: { flexGrow: 1, paddingHorizontal: 5, paddingBottom: 10 },
    header: { gap: 12 },
});

export default RecordList;
