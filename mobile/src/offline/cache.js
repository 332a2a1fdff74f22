import { notifyManager, QueryClient, replaceEqualDeep } from '@tanstack/react-query';
import { matchesSpec } from '@tackline/domain';
import { sameItems } from './sameItems';

// By default React Query tells screens a timer later, which would let a frame show a write's
// overlay gone and its confirmed record not yet there.
notifyManager.setScheduler(queueMicrotask);

export const listKey = (path, spec) => ['list', path, spec];
export const ownKey = (path, uid) => [
    'own',
    path,
    { where: [['ownerId', '==', uid]], orderBy: [] },
];
export const recordKey = (path, id) => ['record', path, id];

/** Marks a record as newer than the copy that it was made from, and older than the server's next. */
export const justWritten = record => ({ ...record, syncedAt: (record.syncedAt ?? 0) + 0.001 });

export const recordsIn = entry => entry?.rows ?? (entry?.record ? [entry.record] : []);

/**
 * What the server has confirmed: React Query's entries, and beside them the newest copy of every
 * record seen, from which a screen can draw before its own query has answered.
 */
export const createCache = () => {
    const queryClient = new QueryClient({
        defaultOptions: {
            queries: {
                gcTime: Infinity,
                retry: false,
                networkMode: 'always',
                structuralSharing: false,
            },
        },
    });
    const tables = new Map();
    let isPinned = () => false;

    const tableAt = path => tables.get(path) ?? tables.set(path, new Map()).get(path);

    const remember = (path, record) => {
        const known = tableAt(path).get(record.id);
        if (known?.syncedAt > record.syncedAt) {
            return known;
        }
        // A copy that says nothing new keeps the old one's identity, so nothing renders again.
        const newest = replaceEqualDeep(known, record);
        tableAt(path).set(record.id, newest);
        return newest;
    };

    const setEntry = (key, entry) =>
        queryClient.setQueryData(key, before =>
            before &&
            !before.failed &&
            before.hasMore === entry.hasMore &&
            sameItems(recordsIn(before), recordsIn(entry))
                ? before
                : entry,
        );

    const evict = query => {
        const path = query.queryKey[1];
        queryClient.getQueryCache().remove(query);
        const listed = new Set(
            queryClient
                .getQueriesData({ predicate: ({ queryKey }) => queryKey[1] === path })
                .flatMap(([, entry]) => recordsIn(entry).map(({ id }) => id)),
        );
        recordsIn(query.state.data)
            .filter(record => !listed.has(record.id) && !isPinned(path, record))
            .forEach(({ id }) => tableAt(path).delete(id));
    };

    const replaceInLists = (path, id, record) => {
        const predicate = ({ queryKey: [kind, at] }) =>
            at === path && (kind === 'list' || kind === 'own');
        for (const [key, entry] of queryClient.getQueriesData({ predicate })) {
            const belongs = record && matchesSpec(record, key[2]);
            if (
                entry?.rows &&
                (belongs ? !entry.rows.includes(record) : entry.rows.some(row => row.id === id))
            ) {
                const others = entry.rows.filter(row => row.id !== id);
                queryClient.setQueryData(key, {
                    ...entry,
                    rows: belongs ? [...others, record] : others,
                });
            }
        }
    };

    return {
        queryClient,
        remember,
        /** Drops an entry, and those of its records that no other holds and that are not pinned. */
        evict,
        pin: test => (isPinned = test),
        peek: (path, id) => tableAt(path).get(id),
        recordsAt: path => [...tableAt(path).values()],

        setList: (path, spec, rows, hasMore) =>
            setEntry(listKey(path, spec), {
                rows: rows.map(row => remember(path, row)),
                hasMore,
            }),

        /** Takes in a record, or its deletion (null), for its own screen and for every list. */
        setRecord: (path, id, given) => {
            const record = given && remember(path, given);
            if (!record) {
                tableAt(path).delete(id);
            }
            setEntry(recordKey(path, id), { record });
            replaceInLists(path, id, record);
        },

        setFailed: key => queryClient.setQueryData(key, entry => ({ ...entry, failed: true })),
    };
};
