import { COMPANY_FACTS, directoryKeysOf, textKey } from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { UNKNOWN_FACTS } from './companies.js';
import { createPeopleIndex } from './people.js';
import { newestFirst, signalsFrom, unseenSignals } from './signals.js';

// An entry carries its people and signals, so that matching reads one document per company.
const MAX_PEOPLE = 1000;
const MAX_SIGNALS = 100;

const PERSON_FIELDS = ['name', 'title', 'email', 'phone'];

/** A blank cell in a later file does not erase what an earlier one said. */
const filledIn = (row, fields) =>
    Object.fromEntries(
        fields.filter(field => (row[field] ?? '') !== '').map(field => [field, row[field]]),
    );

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
