import { collectionPath, OFFLINE_CLOSED_DEALS, OFFLINE_OPEN_DEALS } from '@tackline/domain';
import { createBuckets } from './buckets';
import { ownKey } from './cache';
import { CACHE_FORMAT, SAVE_DELAY_MS } from './storedCache';

const COLLECTIONS = ['opportunities', 'companies', 'contacts'];

/** The id of a company, or of a contact's company. */
export const accountOf = record => record.companyId ?? record.id;

const newest = (deals, field, most) =>
    deals.length > most ? [...deals].sort((a, b) => b[field] - a[field]).slice(0, most) : deals;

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
    const setDeals = (rows, cutOff = entry().cutOff) => {
        const deals = rows.map(row => cache.remember(paths.opportunities, row));
        const open = deals.filter(deal => deal.open);
        const closed = deals.filter(deal => !deal.open);
        cache.queryClient.setQueryData(key, {
            rows: [
                ...newest(open, 'updatedAt', OFFLINE_OPEN_DEALS),
                ...newest(closed, 'closedAt', OFFLINE_CLOSED_DEALS),
            ],
            cutOff: {
                open: cutOff.open || open.length > OFFLINE_OPEN_DEALS,
                closed: cutOff.closed || closed.length > OFFLINE_CLOSED_DEALS,
            },
        });
    };
    cache.pin(
        (path, record) =>
            [paths.companies, paths.contacts].includes(path) &&
            state.companyIds.includes(accountOf(record)),
    );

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
        const heldAt = path => cache.recordsAt(path).filter(record => held.has(accountOf(record)));
        const records = {
            opportunities: entry().rows,
            companies: heldAt(paths.companies),
            contacts: heldAt(paths.contacts),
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
