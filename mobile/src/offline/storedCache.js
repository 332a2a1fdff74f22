import { hashKey } from '@tanstack/react-query';
import { compareBySpec } from '@tackline/domain';
import { recordsIn } from './cache';

export const CACHE_FORMAT = 1;

const MAX_ENTRIES = 300;
const MAX_ROWS = 120;
export const SAVE_DELAY_MS = 250;

/** Android cannot read back an entry over 2 MB, and a character takes up to three bytes. */
const MAX_ENTRY_LENGTH = 500_000;

const rowsThatFit = (rows, spec) => {
    let length = 0;
    return [...rows]
        .sort(compareBySpec(spec))
        .slice(0, MAX_ROWS)
        .filter(row => (length += JSON.stringify(row).length) <= MAX_ENTRY_LENGTH);
};

const storedForm = ({ queryKey, state }) => {
    const [kind, , spec] = queryKey;
    const { failed, ...data } = state.data;
    if (kind === 'list' && data.rows) {
        const rows = rowsThatFit(data.rows, spec);
        Object.assign(data, { rows, hasMore: data.hasMore || rows.length < data.rows.length });
    }
    return { format: CACHE_FORMAT, queryKey, data, savedAt: state.dataUpdatedAt };
};

/** The app cannot open without the person's user and team records, so these are never evicted. */
const isVital = ({ queryKey: [, path] }) => path === 'users' || path === 'teams';

const isStored = ({ queryKey: [kind] }) => ['list', 'record', 'stored'].includes(kind);

const restore = async (cache, shelf) => {
    const entries = (await shelf.readAll()).sort((a, b) => b.savedAt - a.savedAt);
    const kept = entries.filter(entry => entry.format === CACHE_FORMAT).slice(0, MAX_ENTRIES);
    for (const { queryKey, data, savedAt } of kept) {
        cache.queryClient.setQueryData(queryKey, data, { updatedAt: savedAt });
        recordsIn(data).forEach(record => cache.remember(queryKey[1], record));
    }
    await shelf.remove(
        entries.filter(entry => !kept.includes(entry)).map(entry => hashKey(entry.queryKey)),
    );
};

/**
 * Fills the cache from storage, then stores each entry as it changes, one key per query. Lists and
 * records are stored, and any object under a key that starts with 'stored'. The oldest entries
 * that are not in use leave both memory and storage.
 */
export const keepCacheStored = async (cache, shelfNamed, isWatching) => {
    const shelves = [shelfNamed('account'), shelfNamed('cache')];
    await Promise.all(shelves.map(shelf => restore(cache, shelf).catch(shelf.clear)));

    const evictOldest = () => {
        const oldest = cache.queryClient
            .getQueryCache()
            .findAll({ predicate: query => isStored(query) && !isVital(query) })
            .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
            .slice(MAX_ENTRIES)
            .filter(query => query.getObserversCount() === 0 && !isWatching(query));
        oldest.forEach(cache.evict);
        return shelves[1].remove(oldest.map(query => query.queryHash));
    };

    let changed = {};
    let timer = null;
    const save = () => {
        const entries = Object.entries(changed).map(([hash, query]) => [hash, storedForm(query)]);
        changed = {};
        timer = null;
        shelves.forEach((shelf, index) => {
            const own = entries.filter(([, entry]) => isVital(entry) === (index === 0));
            if (own.length) {
                // The cache can be fetched again, so it gives way when storage is full.
                shelf.write(Object.fromEntries(own)).catch(shelves[1].clear);
            }
        });
        evictOldest().catch(shelves[1].clear);
    };

    const unsubscribe = cache.queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === 'success' && isStored(query)) {
            changed[query.queryHash] = query;
            timer ??= setTimeout(save, SAVE_DELAY_MS);
        }
    });

    return () => {
        unsubscribe();
        clearTimeout(timer);
    };
};
