import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useContext, useEffect, useMemo, useSyncExternalStore } from 'react';
import { compareBySpec, matchesSpec } from '@tackline/domain';
import { ScreenContext } from '../context/ScreenContext';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { listKey, recordKey } from '../offline/cache';
import { withWrites } from '../offline/overlay';

// The two hooks behind every read. They show the stored copy at once, keep it current with a
// listener, and lay the seller's waiting writes over it.

export const PAGE_SIZE = 30;
const LARGEST_PAGE = 120;

const OUT_OF_VIEW_DELAY_MS = 400;

/** A screen that is out of view hears of a change late, so that the one in view is painted first. */
const subscribeFrom = (screen, overlay, onChange) => {
    let timer;
    const stops = [
        overlay.subscribe(() => {
            clearTimeout(timer);
            if (screen?.isFocused() === false) {
                timer = setTimeout(onChange, OUT_OF_VIEW_DELAY_MS);
            } else {
                onChange();
            }
        }),
        screen?.addListener('focus', onChange),
        () => clearTimeout(timer),
    ];
    return () => stops.forEach(stop => stop?.());
};

const useWrites = ({ overlay }, path, screen) =>
    useSyncExternalStore(
        useCallback(onChange => subscribeFrom(screen, overlay, onChange), [screen, overlay]),
        () => overlay.writesAt(path),
    );

export const useListWrites = (store, path) => useWrites(store, path, useContext(ScreenContext));

export const useEntry = key => useQuery({ queryKey: key, queryFn: skipToken }).data;

/** Starts a listener once the stored copy has been drawn and is in view. Gives what ends it. */
const onceSeen = (screen, watch) => {
    let timer;
    let stop;
    const start = () => (timer ??= setTimeout(() => (stop = watch())));
    const unsubscribe = screen?.addListener('focus', start);
    if (screen?.isFocused() !== false) {
        start();
    }
    return () => {
        unsubscribe?.();
        clearTimeout(timer);
        stop?.();
    };
};

export const waitingStatus = (entry, online) => {
    if (!online) {
        return 'offline';
    }
    return entry?.failed ? 'error' : 'loading';
};

/**
 * The records for a spec from the catalogue; none while the spec is null.
 * `status` is 'loading', 'offline' or 'error' while there is nothing to show, then 'ready'.
 */
export const useList = (givenSpec, { pageSize = PAGE_SIZE } = {}) => {
    const store = useStore();
    const screen = useContext(ScreenContext);
    const online = useOnline();
    const signature = JSON.stringify(givenSpec ?? null);
    const spec = useMemo(() => JSON.parse(signature), [signature]);
    const path = spec && store.pathOf(spec.collection);

    useEffect(
        () =>
            spec
                ? onceSeen(screen, () => store.watchers.watchList(path, spec, pageSize))
                : undefined,
        [store, screen, path, spec, pageSize],
    );

    const entry = useEntry(listKey(path, spec));
    const writes = useListWrites(store, path);
    const stored = entry?.rows;
    const rows = useMemo(
        () =>
            spec
                ? withWrites(stored ?? store.cache.recordsAt(path), writes, store.cache)
                      .filter(record => matchesSpec(record, spec))
                      .sort(compareBySpec(spec))
                      .slice(0, stored || !online ? Infinity : pageSize)
                : [],
        [store, path, spec, stored, writes, pageSize, online],
    );

    const hasMore = Boolean(entry?.hasMore);
    // Pages double, up to a size that a phone takes in at once.
    const held = stored?.length ?? 0;
    const next = held + Math.max(pageSize, Math.min(held, LARGEST_PAGE));
    return {
        rows,
        status: stored || rows.length || !spec ? 'ready' : waitingStatus(entry, online),
        hasMore,
        loadMore: useCallback(
            () => store.watchers.extendList(path, spec, next),
            [store, path, spec, next],
        ),
        refresh: store.refresh,
    };
};

/** One record. `status` is as for a list, or 'missing' when the server has no such record. */
export const useRecord = (collection, id) => {
    const store = useStore();
    const screen = useContext(ScreenContext);
    const online = useOnline();
    const path = id ? store.pathOf(collection) : null;

    const entry = useEntry(recordKey(path, id));
    const writes = useWrites(store, path);
    const stored = store.cache.peek(path, id);

    // A listener that starts before a new record has arrived can report it missing afterwards.
    const onServer =
        Boolean(id) && (Boolean(stored) || !writes.some(write => write.recordId === id));
    useEffect(
        () => (onServer ? onceSeen(screen, () => store.watchers.watchRecord(path, id)) : undefined),
        [store, screen, path, id, onServer],
    );

    const record = useMemo(
        () =>
            withWrites(stored ? [stored] : [], writes, store.cache).find(each => each.id === id) ??
            null,
        [store, stored, writes, id],
    );

    const absentStatus = !id || entry?.record === null ? 'missing' : waitingStatus(entry, online);
    return { record, status: record ? 'ready' : absentStatus, refresh: store.refresh };
};

/** Binds a module's write functions, each `(store, ...args)`, to the signed-in person's store. */
export const useBound = actions => {
    const store = useStore();
    return useMemo(
        () =>
            Object.fromEntries(
                Object.entries(actions).map(([name, action]) => [name, action.bind(null, store)]),
            ),
        [store, actions],
    );
};
