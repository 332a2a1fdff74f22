import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../src/hooks/useOnline';
import { useTask } from '../src/hooks/useTask';
import { GUTTER, readable } from '../src/theme';
import EmptyState from './EmptyState';
import LoadState from './LoadState';

// New rows at the top should push the others down, not appear out of sight above them.
const FOLLOW_THE_TOP = { disabled: true };

const idOf = row => row.id;

/** A recycling list over what `useList` gives, with paging, pull to refresh and every state. */
const RecordList = ({ list, renderRow, header, empty, onRefresh = list.refresh, ...props }) => {
    const online = useOnline();
    const [refresh, refreshing] = useTask(onRefresh);
    const renderItem = useCallback(
        ({ item, index }) => <View style={styles.cell}>{renderRow(item, index)}</View>,
        [renderRow],
    );

    return (
        <FlashList
            data={list.rows}
            keyExtractor={idOf}
            renderItem={renderItem}
            ListHeaderComponent={
                header && <View style={[styles.cell, styles.header]}>{header}</View>
            }
            ListEmptyComponent={
                list.status === 'ready' ? (
                    empty && <EmptyState {...empty} />
                ) : (
                    <LoadState status={list.status} onRetry={refresh} />
                )
            }
            ListFooterComponent={list.hasMore && online ? <LoadState status="loading" /> : null}
            onEndReached={list.hasMore ? list.loadMore : undefined}
            onEndReachedThreshold={1.5}
            onRefresh={onRefresh && refresh}
            refreshing={refreshing}
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...props}
        />
    );
};

const styles = StyleSheet.create({
    content: { paddingTop: 10, paddingBottom: GUTTER },
    cell: { ...readable, paddingHorizontal: GUTTER, paddingBottom: 10 },
    header: { gap: 12 },
});

export default RecordList;
