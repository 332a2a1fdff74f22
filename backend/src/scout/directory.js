import {
    chunk,
    COMPANY_FACTS,
    directoryKeysOf,
    emailKey,
    normalizeDomain,
    textKey,
} from '@tackline/domain';
import { companyIdFor, stableId } from '../core/ids.js';
import { UNKNOWN_FACTS } from './companies.js';
import { createTally, noteDirectoryChange } from './directorySummary.js';
import { newestFirst, signalsFrom, unseenSignals } from './signals.js';

// An entry carries its people and signals, so that matching reads one document per company.
export const MAX_PEOPLE = 1000;
export const MAX_SIGNALS = 100;
const ENTRIES_PER_WRITE = 250;

const PERSON_FIELDS = ['name', 'title', 'email', 'phone'];

/** A blank cell in a later file does not erase what an earlier one said. */
const filledIn = (row, fields) =>
    Object.fromEntries(
        fields.filter(field => (row[field] ?? '') !== '').map(field => [field, row[field]]),
    );

/** Finds among `people` the one with a person's address or, where either has none, their name. */
export const createPeopleIndex = people => {
    const byEmail = new Map();
    const byName = new Map();
    const add = person => {
        byName.set(textKey(person.name), person);
        if (person.email) {
            byEmail.set(emailKey(person.email), person);
        }
    };
    people.forEach(add);
    const find = ({ name, email }) => {
        const namesake = byName.get(textKey(name));
        return byEmail.get(emailKey(email ?? '')) ?? (email && namesake?.email ? null : namesake);
    };
    return { add, find };
};

const mergePeople = (held = [], rows = []) => {
    const people = held.map(person => ({ ...person }));
    const index = createPeopleIndex(people);
    const overflow = [];
    for (const row of rows) {
        const known = index.find(row);
        if (!known && people.length >= MAX_PEOPLE) {
            overflow.push(row);
            continue;
        }
        const person = known ?? { key: stableId(row.email || row.name) };
        index.add(Object.assign(person, filledIn(row, PERSON_FIELDS)));
        if (!known) {
            people.push(person);
        }
    }
    return { people, overflow };
};

const mergeSignals = (held = [], rows = [], now) =>
    [...held, ...unseenSignals(held, signalsFrom(rows, now))]
        .sort(newestFirst)
        .slice(0, MAX_SIGNALS);

/** A directory entry after a change. Its `stamp` tells a team whether its copy is current. */
export const mergeEntry = (stored, change, now) => {
    const { people, overflow } = mergePeople(stored?.people, change.people);
    const signals = mergeSignals(stored?.signals, change.signals, now);
    const facts = {
        ...UNKNOWN_FACTS,
        ...stored,
        ...filledIn(change, ['domain', ...COMPANY_FACTS]),
    };
    const stamp = stableId(
        COMPANY_FACTS.map(field => facts[field]),
        people.map(person => PERSON_FIELDS.map(field => person[field])),
        signals.map(signal => signal.key),
    );
    const keys = { nameKey: textKey(facts.name), ...directoryKeysOf(facts) };
    return { entry: { ...facts, ...keys, people, signals, stamp }, overflow };
};

/** Applies `[id, change]` pairs, and writes the entries that differ. Gives people left out. */
const changeEntries = async (services, changes, onProgress) => {
    const { db } = services;
    const leftOut = [];
    let done = 0;
    for (const group of chunk(changes, ENTRIES_PER_WRITE)) {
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
        if (changed.size) {
            const batch = db.batch();
            changed.forEach(id => batch.set(db.doc(`directory/${id}`), entries.get(id)));
            await batch.commit();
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
    for (const group of chunk([...new Set(nameKeys)].filter(Boolean), 30)) {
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
    for (const group of chunk([...new Set(ids)].filter(Boolean), ENTRIES_PER_WRITE)) {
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
