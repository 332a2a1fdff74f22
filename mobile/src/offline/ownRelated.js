import {
    chunk,
    companyChangesQuery,
    contactChangesQuery,
    offlineCompaniesQuery,
    offlineContactsQuery,
} from '@tackline/domain';
import { fetchRows } from '../api/server';
import { advanceCursor, MAX_CHANGES, sinceCursor } from './cursors';

const IDS_PER_QUERY = 30;
const QUERIES_AT_ONCE = 4;
const MAX_CONTACTS_PER_QUERY = 3000;

/** Keeps the companies and contacts of the offline set's deals on the phone. */
export const createRelatedSync = ({ db, cache, clock, ownSet }) => {
    const { paths, state } = ownSet;

    const loadGroup = async ids => {
        const [companies, contacts] = await Promise.all([
            fetchRows(db, paths.companies, offlineCompaniesQuery({ ids }), ids.length),
            fetchRows(db, paths.contacts, offlineContactsQuery({ ids }), MAX_CONTACTS_PER_QUERY),
        ]);
        companies.forEach(company => cache.remember(paths.companies, company));
        contacts.forEach(contact => cache.remember(paths.contacts, contact));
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
            rows.filter(row => held.has(row.companyId ?? row.id)).forEach(row =>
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
