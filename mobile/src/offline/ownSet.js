import { collectionPath } from '@tackline/domain';
import { createBuckets } from './buckets';
import { ownKey } from './cache';
import { CACHE_FORMAT, SAVE_DELAY_MS } from './storedCache';

const COLLECTIONS = ['opportunities', 'companies', 'contacts'];

/**
 * The offline set: a seller's own deals with their companies and contacts, held in the cache and
 * kept in storage. Its `state` says how far it has caught up; ownSync.js fills it.
 */
export const openOwnSet = async ({ uid, teamId, cache, shelf }) => {
    const paths = Object.fromEntries(
        COLLECTIONS.map(name => [name, collectionPath(name, { teamId })]),
    );
    const key = ownKey(paths.opportunities, uid);
    const changedEntries = Object.fromEntries(COLLECTIONS.map(name => [name, createBuckets(name)]));
    const state = { format: CACHE_FORMAT, teamId, cursors: null, companyIds: [] };

    const entry = () => cache.queryClient.getQueryData(key);
    const setDeals = (rows, cutOff = entry().cutOff) =>
        cache.queryClient.setQueryData(key, {
            rows: rows.map(row => cache.remember(paths.opportunities, row)),
            cutOff,
        });

    const restore = async name => {
        const records = (await shelf(`own/${name}`).readAll()).flat();
        records.forEach(record => cache.remember(paths[name], record));
        changedEntries[name](records);
        return records;
    };

    // The app opens once the deals are back. Companies and contacts follow.
    const { count, cutOff, ...stored } =
        (await shelf('own')
            .read('state')
            .catch(() => null)) ?? {};
    let restored = Promise.resolve();
    if (stored.format === CACHE_FORMAT && stored.teamId === teamId) {
        const deals = await restore('opportunities').catch(() => []);
        setDeals(deals, cutOff);
        restored = Promise.all([restore('companies'), restore('contacts')]).then(
            // Full storage may have evicted a part, and then all is fetched again.
            related => [deals, ...related].flat().length === count && Object.assign(state, stored),
            () => {},
        );
    }

    let timer = null;
    let stopped = false;
    const save = async () => {
        await restored;
        timer = null;
        if (stopped || !entry()) {
            return;
        }
        const held = new Set(state.companyIds);
        const records = {
            opportunities: entry().rows,
            companies: cache.recordsAt(paths.companies).filter(company => held.has(company.id)),
            contacts: cache
                .recordsAt(paths.contacts)
                .filter(contact => held.has(contact.companyId)),
        };
        const summary = {
            ...state,
            cutOff: entry().cutOff,
            count: Object.values(records).flat().length,
        };
        await shelf('own')
            .write(
                Object.assign(
                    { state: summary },
                    ...COLLECTIONS.map(name => changedEntries[name](records[name])),
                ),
            )
            .catch(shelf('own').clear);
    };
    const saveSoon = () => {
        timer ??= setTimeout(save, SAVE_DELAY_MS);
    };

    const unsubscribe = cache.queryClient.getQueryCache().subscribe(({ action, query }) => {
        if (action?.type === 'success' && Object.values(paths).includes(query.queryKey[1])) {
            saveSoon();
        }
    });

    return {
        teamId,
        paths,
        state,
        restored,
        setDeals,
        saveSoon,
        deals: () => entry()?.rows ?? [],
        stop: () => {
            stopped = true;
            unsubscribe();
            clearTimeout(timer);
        },
    };
};
