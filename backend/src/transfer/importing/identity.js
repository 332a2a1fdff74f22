import { emailKey, isClosedStage, textKey } from '@tackline/domain';
import { companyIdFor, stableId } from '../../core/ids.js';

// Which record a row is. Rows and stored records are compared by their "marks".

const SHORTEST_UNIQUE_ID = 8;
const MAX_NAMESAKES_TRIED = 50;

export const marksOf = record => ({
    id: record.id,
    externalIds: record.externalIds ?? [],
    name: textKey(record.name) || record.name,
    nameKey: record.name && textKey(record.name),
    unnamed: record.unnamed ?? record.name === record.email,
    domain: record.domain,
    region: record.region?.toLowerCase(),
    industry: record.industry?.toLowerCase(),
    companyId: record.companyId,
    email: record.email && emailKey(record.email),
    emailNameKey: record.email && textKey(record.email),
    phone: record.phone?.replace(/\D/g, ''),
    title: record.title?.toLowerCase(),
    amount: record.amount,
    closeDate: record.closeDate,
    stage: record.stage,
});

const keyOf = (marks, fields) => JSON.stringify(fields.map(field => marks[field] || null));

const same = (a, b, field) => Boolean(a[field]) && a[field] === b[field];

const differ = (a, b, field) => Boolean(a[field] && b[field]) && a[field] !== b[field];

/** Ids from two systems say nothing about each other, and each system's have a form of their own. */
const formOf = id => (/^\d+$/.test(id) ? 'number' : (id.match(/^[^/]+\//)?.[0] ?? id.length));

const idsDiffer = (row, held) =>
    row.externalIds.some(
        id =>
            !held.externalIds.includes(id) &&
            held.externalIds.some(other => formOf(other) === formOf(id)),
    );

const by = (fields, fits = () => true) => ({ keys: marks => [keyOf(marks, fields)], fits });

const byAll = (fields, fits = () => true) => ({
    keys: marks => (fields.every(field => marks[field]) ? [keyOf(marks, fields)] : []),
    fits,
});

/** Any two sheets can both number their rows from 1, so a short id needs a second sign. */
const byExternalId = agrees => ({
    keys: marks => marks.externalIds,
    fits: (row, held) =>
        row.externalIds[0].length >= SHORTEST_UNIQUE_ID || !row.name || agrees(row, held),
});

const isSameCompany = (row, held) =>
    !idsDiffer(row, held) &&
    !(differ(row, held, 'domain') && !row.domainInDoubt) &&
    !(differ(row, held, 'region') && differ(row, held, 'industry'));

const isSamePerson = (row, held) =>
    !idsDiffer(row, held) &&
    !differ(row, held, 'email') &&
    Boolean(row.companyId || !differ(row, held, 'phone'));

/** A later renewal has the same name, but another date and another amount, or follows a closed one. */
const isSameDeal = (row, held) =>
    !idsDiffer(row, held) &&
    !(differ(row, held, 'closeDate') && (differ(row, held, 'amount') || isClosedStage(held.stage)));

/** The ways to recognise a record, surest first. */
const SIGNS = {
    companies: [
        byAll(['id']),
        byExternalId((row, held) => same(row, held, 'name') || same(row, held, 'domain')),
        byAll(['domain']),
        byAll(['name', 'region', 'industry'], isSameCompany),
        byAll(['name'], isSameCompany),
    ],
    contacts: [
        byAll(['id']),
        byExternalId((row, held) => same(row, held, 'name') || same(row, held, 'email')),
        byAll(['name', 'email']),
        byAll(['email'], (row, held) => (row.unnamed || held.unnamed) && !idsDiffer(row, held)),
        by(['name', 'companyId', 'title', 'phone'], isSamePerson),
        by(['name', 'companyId'], isSamePerson),
    ],
    opportunities: [
        byAll(['id']),
        byExternalId(
            (row, held) =>
                !differ(row, held, 'companyId') &&
                (row.unnamed ||
                    same(row, held, 'name') ||
                    ['companyId', 'amount', 'closeDate'].filter(field => same(row, held, field))
                        .length > 1),
        ),
        by(['name', 'companyId', 'amount', 'closeDate', 'stage'], isSameDeal),
        by(['name', 'companyId', 'closeDate'], isSameDeal),
        by(['name', 'companyId'], isSameDeal),
    ],
};

const KEY_FIELDS = {
    companies: () => ['name', 'region', 'industry'],
    contacts: ({ email }) => (email ? ['name', 'email'] : ['name', 'companyId', 'title', 'phone']),
    opportunities: () => ['name', 'companyId', 'amount', 'closeDate', 'stage'],
};

/** Two rows of one file with the same identity are one record. */
const identityOf = (kind, row) =>
    row.domain ?? row.externalIds[0] ?? row.id ?? keyOf(row, KEY_FIELDS[kind](row));

/** The id of a row's new record. It is always the same, so that two runs at once make one record. */
export const newIdFor = (kind, row, isTaken) => {
    const [externalId] = row.externalIds;
    const plain = kind === 'companies' && (row.domain || !externalId) && companyIdFor(row);
    if (plain && (row.domain || !isTaken(plain))) {
        return plain;
    }
    const secondSign = externalId?.length < SHORTEST_UNIQUE_ID && [row.name, row.companyId];
    let id = stableId(kind, identityOf(kind, row), secondSign);
    while (isTaken(id)) {
        id = stableId(id);
    }
    return id;
};

/** Stored records under each sign's keys. `find` gives the one that a row is by one sign. */
export const createFinders = (kind, records) =>
    SIGNS[kind].map(({ keys, fits }) => {
        const groups = new Map();
        const add = record =>
            keys(record).forEach(key =>
                groups.set(key, (groups.get(key) ?? new Set()).add(record)),
            );
        let filled = false;
        const find = (row, taken) => {
            if (!filled) {
                filled = true;
                records.filter(record => !taken?.has(record.id)).forEach(add);
            }
            const group = groups.size ? groups.get(keys(row)[0]) : null;
            let tried = 0;
            for (const record of group ?? []) {
                if (taken?.has(record.id)) {
                    group.delete(record);
                } else if (fits(row, record)) {
                    return record;
                } else if ((tried += 1) === MAX_NAMESAKES_TRIED) {
                    break;
                }
            }
            return null;
        };
        return { add, find };
    });

/**
 * Gives each row `{ id, isNew }`, or `{ id, repeats }` with the position of the row that it repeats.
 * A stored record goes to the row that has the surest sign of being it, and to no other.
 */
export const identifyRows = (kind, rows, held) => {
    const firstWith = new Map();
    const firsts = rows.map((row, index) => {
        const identity = identityOf(kind, row);
        return firstWith.get(identity) ?? firstWith.set(identity, index).get(identity);
    });

    const found = new Array(rows.length);
    const takenBy = new Map();
    let open = [...firstWith.values()];
    for (const { find } of createFinders(kind, held)) {
        open = open.filter(index => {
            const record = find(rows[index], takenBy);
            if (record) {
                takenBy.set(record.id, index);
                found[index] = { id: record.id, isNew: false };
            }
            return !record;
        });
    }

    const heldIds = new Set(held.map(({ id }) => id));
    const holderOf = new Map(held.map(({ id, domain }) => [domain, id]));
    for (const index of open) {
        const row = rows[index];
        const id =
            (row.domain && holderOf.get(row.domain)) ||
            newIdFor(kind, row, each => heldIds.has(each) || takenBy.has(each));
        found[index] = takenBy.has(id) ? { id, repeats: takenBy.get(id) } : { id, isNew: true };
        takenBy.set(id, takenBy.get(id) ?? index);
    }
    return firsts.map((first, index) =>
        first === index
            ? found[index]
            : { id: found[first].id, repeats: found[first].repeats ?? first },
    );
};
