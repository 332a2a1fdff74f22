import { isDeepStrictEqual } from 'node:util';
import { COMPANY_FACTS, companyCopies, isSuggestedDeal, personaIdFor } from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { patchBytes, recordBytes } from '../records/commits.js';
import { deleteWithTombstone } from '../records/tombstones.js';
import { newCompany, newContact, UNCLAIMED } from './companies.js';
import { createPeopleIndex } from './people.js';
import { buyingSignalOf, signalIdAt, unseenSignals } from './signals.js';
import { suggestionFor } from './suggestions.js';

// What differs between a stored company, with its records, and what it should be. Nothing here
// reads or writes. A write is `{ bytes, apply(transaction) }`, and may say what it `creates`.

const creation = (context, collection, id, data) => ({
    creates: { collection, id },
    bytes: recordBytes(collection, data),
    apply: transaction => transaction.set(context.ref(collection, id), data),
});

const patchOf = (context, collection, record, fields, patch = context.serverPatch) => ({
    bytes: patchBytes(collection, record, fields),
    apply: transaction =>
        transaction.update(context.ref(collection, record.id), patch(collection, record, fields)),
});

const updates = (context, collection, record, fields) => {
    const changed = Object.entries(fields).filter(
        ([field, value]) => !isDeepStrictEqual(record[field] ?? null, value),
    );
    return changed.length
        ? [patchOf(context, collection, record, Object.fromEntries(changed))]
        : [];
};

/** The directory's values for the fields that no seller has edited, on a record that nobody owns. */
const supplied = (record, source, fields) =>
    Object.fromEntries(
        fields
            .filter(field => !record.ownerId && !record.fieldTimes?.[field] && field in source)
            .map(field => [field, source[field]]),
    );

/** Whether a company's records carry a name that it no longer has, or is about to lose. */
export const isRenamed = ({ stored, entry }) =>
    stored.copiedName !== { ...stored, ...supplied(stored, entry ?? {}, ['name']) }.name;

/** A hidden company takes its unclaimed people and suggestion out of Scout, and brings them back. */
const visibility = (record, company) => {
    if (record.ownerId) {
        return {};
    }
    if (company.status === 'hidden') {
        return record.status === 'new' ? { status: 'hidden', hiddenWithCompany: true } : {};
    }
    return record.hiddenWithCompany ? { status: 'new', hiddenWithCompany: false } : {};
};

const ownWrites = (context, targets, { id, stored, entry, fields }, signals) => {
    const sourced = {
        buyingSignal: buyingSignalOf([stored?.buyingSignal, ...signals]),
        ...(entry && { directoryStamp: entry.stamp }),
    };
    if (!stored) {
        const facts = entry && { domain: entry.domain, ...supplied({}, entry, COMPANY_FACTS) };
        const given = { ...(entry && UNCLAIMED), ...facts, ...sourced, ...fields };
        const data = newCompany(context, given, targets.icps);
        return { company: { ...data, id }, own: [creation(context, 'companies', id, data)] };
    }
    const edited = { ...stored, ...fields };
    const facts = entry && supplied(stored, entry, COMPANY_FACTS);
    const current = { ...edited, ...facts };
    const changes = { ...facts, ...sourced, ...targets.match(current), copiedName: current.name };
    return {
        company: { ...edited, ...changes },
        own: [
            ...(fields ? [patchOf(context, 'companies', stored, fields, context.editPatch)] : []),
            ...updates(context, 'companies', edited, changes),
        ],
    };
};

const contactWrites = (context, { personas }, company, { records, isAll }, people = []) => {
    const listed = new Map(people.map(({ key, ...person }) => [stableId(company.id, key), person]));
    const changes = records.flatMap(contact => {
        const person = listed.get(contact.id) ?? {};
        const details = supplied(contact, person, Object.keys(person));
        listed.delete(contact.id);
        return updates(context, 'contacts', contact, {
            ...details,
            ...(details.title && { personaId: personaIdFor(details, personas) }),
            ...companyCopies(company),
            ...visibility(contact, company),
        });
    });
    const known = createPeopleIndex(listed.size ? records : []);
    const additions = [...listed]
        .filter(([, person]) => isAll && !known.find(person))
        .map(([id, person]) => {
            const contact = newContact(context, company, {
                ...person,
                ...UNCLAIMED,
                ...visibility(UNCLAIMED, company),
                personaId: personaIdFor(person, personas),
            });
            return creation(context, 'contacts', id, contact);
        });
    return [...changes, ...additions];
};

const signalWrites = (context, company, { records }, fresh) => {
    const copies = { companyId: company.id, companyName: company.name };
    return [
        ...records.flatMap(signal => updates(context, 'signals', signal, copies)),
        ...fresh.map(signal => {
            const data = context.newRecord('signals', { ...signal, ...copies, ownerId: null });
            return creation(context, 'signals', signalIdAt(company, signal), data);
        }),
    ];
};

const dealWrites = (context, { currency }, company, { records, isAll }) => {
    const { id, ...suggestion } =
        suggestionFor(company, records, { currency, now: context.now() }) ?? {};
    const changes = records.flatMap(deal => {
        // A suggestion that a seller hid stays until it expires, or it could come back.
        const dismissed = deal.status === 'hidden' && !deal.hiddenWithCompany;
        if (isSuggestedDeal(deal) && deal.id !== id && !dismissed) {
            return {
                bytes: recordBytes('opportunities', deal),
                apply: writer => deleteWithTombstone(context, writer, 'opportunities', deal),
            };
        }
        return updates(context, 'opportunities', deal, {
            ...companyCopies(company),
            ...visibility(deal, company),
            ...(isSuggestedDeal(deal) && deal.id === id && { name: suggestion.name }),
        });
    });
    if (!id || !isAll || records.some(deal => deal.id === id)) {
        return changes;
    }
    const fields = { ...suggestion, ...visibility(suggestion, company) };
    return [
        ...changes,
        creation(context, 'opportunities', id, context.newRecord('opportunities', fields)),
    ];
};

/**
 * A company's `own` writes, those for its `records`, and how many `newSignals` are among them.
 * `held` has its stored `{ records, isAll }` of each kind, where `isAll` is false for a page of them.
 */
export const companyWrites = (context, targets, change, held) => {
    const fresh = unseenSignals(held.signals.records, change.signals);
    const { company, own } = ownWrites(context, targets, change, fresh);
    return {
        own,
        records: [
            ...dealWrites(context, targets, company, held.deals),
            ...signalWrites(context, company, held.signals, fresh),
            ...contactWrites(context, targets, company, held.contacts, change.entry?.people),
        ],
        newSignals: fresh.length,
    };
};
