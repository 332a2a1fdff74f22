import { notifyManager, QueryClient } from '@tanstack/react-query';
import { matchesSpec } from '@tackline/domain';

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

    const tableAt = path => tables.get(path) ?? tables.set(path, new Map()).get(path);

    const remember = (path, record) => {
        const known = tableAt(path).get(record.id);
        if (known?.syncedAt > record.syncedAt) {
            return known;
        }
        tableAt(path).set(record.id, record);
        return record;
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
        peek: (path, id) => tableAt(path).get(id),
        recordsAt: path => [...tableAt(path).values()],

        setList: (path, spec, rows, hasMore) =>
            queryClient.setQueryData(listKey(path, spec), {
                rows: rows.map(row => remember(path, row)),
                hasMore,
            }),

        /** Takes in a record, or its deletion (null), for its own screen and for every list. */
        setRecord: (path, id, given) => {
            const record = given && remember(path, given);
            if (!record) {
                tableAt(path).delete(id);
            }
            queryClient.setQueryData(recordKey(path, id), { record });
            replaceInLists(path, id, record);
        },

        setFailed: key => queryClient.setQueryData(key, entry => ({ ...entry, failed: true })),
    };
};
