import {
    chunk,
    companyChangesQuery,
    contactChangesQuery,
    offlineCompaniesQuery,
    offlineContactsQuery,
} from '@tackline/domain';
import { fetchRows } from '../api/server';
import { advanceCursor, MAX_CHANGES, sinceCursor } from './cursors';
import { accountOf } from './ownSet';

const IDS_PER_QUERY = 30;
const QUERIES_AT_ONCE = 4;
const MAX_ROWS_PER_QUERY = 3000;

/** Keeps the companies and contacts of the offline set's deals on the phone. */
export const createRelatedSync = ({ db, cache, clock, ownSet }) => {
    const { paths, state } = ownSet;

    // A fetch afresh skips the tombstones, so it also drops what the server no longer has.
    const replace = async (path, query, ids) => {
        const held = cache.recordsAt(path).filter(record => ids.includes(accountOf(record)));
        const rows = await fetchRows(db, path, query({ ids }), MAX_ROWS_PER_QUERY);
        const found = new Set(rows.map(row => cache.remember(path, row).id));
        if (rows.length < MAX_ROWS_PER_QUERY) {
            held.forEach(({ id }) => found.has(id) || cache.setRecord(path, id, null));
        }
    };

    const loadGroup = async ids => {
        await Promise.all([
            replace(paths.companies, offlineCompaniesQuery, ids),
            replace(paths.contacts, offlineContactsQuery, ids),
        ]);
        state.companyIds.push(...ids);
    };

    const loadMissing = async () => {
        const wanted = new Set(
            ownSet
                .deals()
                .filter(deal => deal.open)
                .map(deal => deal.companyId),
        );
        state.companyIds = state.companyIds.filter(id => wanted.delete(id));
        for (const groups of chunk(chunk([...wanted], IDS_PER_QUERY), QUERIES_AT_ONCE)) {
            await Promise.all(groups.map(loadGroup));
            ownSet.saveSoon();
        }
    };

    const catchUp = async () => {
        for (const [name, changesQuery] of [
            ['companies', companyChangesQuery],
            ['contacts', contactChangesQuery],
        ]) {
            const askedAt = clock.lastServerTime();
            const rows = await fetchRows(
                db,
                paths[name],
                changesQuery(sinceCursor(state, name)),
                MAX_CHANGES,
            );
            const held = new Set(state.companyIds);
            rows.filter(row => held.has(accountOf(row))).forEach(row =>
                cache.setRecord(paths[name], row.id, row),
            );
            if (rows.length === MAX_CHANGES) {
                state.companyIds = [];
            }
            advanceCursor(state, name, askedAt, rows);
        }
        ownSet.saveSoon();
    };

    // One step at a time. A step that fails leaves its work for the next.
    let steps = Promise.resolve();
    const inTurn = step => () => (steps = steps.then(step).catch(() => {}));

    return {
        loadMissing: inTurn(loadMissing),
        refresh: inTurn(() =>
            (state.companyIds.length ? catchUp() : Promise.resolve()).then(loadMissing),
        ),
    };
};
