import { chunk, MAX_IN_VALUES, normalizeDomain, textKey } from '@tackline/domain';
import { companyIdFor } from '../core/ids.js';
import { inCommits, INDEXED_VALUE_BYTES } from '../records/commits.js';
import { mergeEntry } from './directoryEntry.js';
import { createTally, noteDirectoryChange } from './directorySummary.js';

const ENTRIES_PER_READ = 250;

const entryBytes = entry =>
    Buffer.byteLength(JSON.stringify(entry)) +
    (Object.keys(entry).length + entry.factKeys.length + entry.pairKeys.length) *
        INDEXED_VALUE_BYTES;

/** Applies `[id, change]` pairs, and writes the entries that differ. Gives people left out. */
const changeEntries = async (services, changes, onProgress) => {
    const { db } = services;
    const leftOut = [];
    let done = 0;
    for (const group of chunk(changes, ENTRIES_PER_READ)) {
        const snapshots = await db.getAll(...group.map(([id]) => db.doc(`directory/${id}`)));
        const entries = new Map(snapshots.map(snapshot => [snapshot.id, snapshot.data()]));
        const tally = createTally();
        const changed = new Set();
        for (const [id, change] of group) {
            const stored = entries.get(id);
            const { entry, overflow } = mergeEntry(stored, change, services.now());
            overflow.forEach(row => leftOut.push(row));
            if (entry.stamp !== stored?.stamp) {
                tally.count(stored, -1);
                tally.count(entry, 1);
                entries.set(id, entry);
                changed.add(id);
            }
        }
        for (const ids of inCommits(changed, id => entryBytes(entries.get(id)))) {
            const batch = db.batch();
            ids.forEach(id => batch.set(db.doc(`directory/${id}`), entries.get(id)));
            await batch.commit();
        }
        if (changed.size) {
            await noteDirectoryChange(services, tally);
        }
        done += group.length;
        onProgress?.(done);
    }
    return leftOut;
};

/** Adds companies to the directory, or updates those that it has, with any `people` and `signals`. */
export const writeDirectory = async (services, companies, onProgress) => {
    await changeEntries(
        services,
        companies.map(company => [company.id ?? companyIdFor(company), company]),
        onProgress,
    );
};

const entriesByName = async ({ db }, nameKeys) => {
    const found = new Map();
    for (const group of chunk([...new Set(nameKeys)].filter(Boolean), MAX_IN_VALUES)) {
        const query = db.collection('directory').where('nameKey', 'in', group);
        for (const entry of (await query.select('domain', 'nameKey').get()).docs) {
            const name = entry.get('nameKey');
            found.set(name, [...(found.get(name) ?? []), entry]);
        }
    }
    return found;
};

const existingIds = async ({ db }, ids) => {
    const found = new Set();
    for (const group of chunk([...new Set(ids)].filter(Boolean), ENTRIES_PER_READ)) {
        const refs = group.map(id => db.doc(`directory/${id}`));
        const entries = await db.getAll(...refs, { fieldMask: ['domain'] });
        entries.filter(entry => entry.exists).forEach(entry => found.add(entry.id));
    }
    return found;
};

/** Each row's entry: by its domain, or else by a name that one entry alone can be meant by. */
const entryIdsOf = async (services, rows) => {
    const domains = rows.map(row => normalizeDomain(row.domain));
    const known = await existingIds(services, domains);
    const names = rows.map((row, index) => !known.has(domains[index]) && textKey(row.companyName));
    const byName = await entriesByName(services, names);
    return domains.map((domain, index) => {
        const namesakes = (byName.get(names[index]) ?? []).filter(
            entry => !domain || !entry.get('domain'),
        );
        return known.has(domain) ? domain : namesakes.length === 1 && namesakes[0].id;
    });
};

const addRows = field => async (services, rows) => {
    const ids = await entryIdsOf(services, rows);
    const changes = new Map(ids.filter(Boolean).map(id => [id, { [field]: [] }]));
    rows.forEach((row, index) => changes.get(ids[index])?.[field].push(row));
    const overflow = await changeEntries(services, [...changes]);
    const unknown = rows.filter((row, index) => !ids[index]);
    return { added: rows.length - unknown.length - overflow.length, unknown, overflow };
};

/**
 * Each takes rows that name their company by `domain` or `companyName`. Gives how many were
 * `added`, the rows whose company is `unknown`, and the `overflow` of people past a company's limit.
 */
export const addDirectoryPeople = addRows('people');
export const addDirectorySignals = addRows('signals');
