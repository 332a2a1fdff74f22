import { useMemo } from 'react';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { ownKey } from '../offline/cache';
import { withWrites } from '../offline/overlay';
import { useEntry, useListWrites, waitingStatus } from './live';

/**
 * The deals of the offline set, last changed first. `cutOff` says whether the seller has more
 * `open` or `closed` deals than it holds.
 */
export const useOwnDeals = () => {
    const store = useStore();
    const online = useOnline();
    const path = store.pathOf('opportunities');
    const entry = useEntry(ownKey(path, store.uid));
    const writes = useListWrites(store, path);
    const rows = useMemo(
        () =>
            withWrites(entry?.rows ?? [], writes, store.cache)
                .filter(deal => deal.ownerId === store.uid && deal.stage)
                .sort((a, b) => b.updatedAt - a.updatedAt),
        [store, entry, writes],
    );
    return {
        rows,
        status: entry ? 'ready' : waitingStatus(entry, online),
        cutOff: entry?.cutOff,
        hasMore: Boolean(entry?.cutOff?.open),
        refresh: store.refresh,
    };
};
