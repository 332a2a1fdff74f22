import { isDeepStrictEqual } from 'node:util';
import {
    chunk,
    COMPANY_FACTS,
    companyCopies,
    icpsQuery,
    isSuggestedDeal,
    matcherFor,
    personaIdFor,
    personasQuery,
    recordOf,
} from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { newCompany, newContact, UNCLAIMED } from './companies.js';
import { createPeopleIndex } from './directory.js';
import { buyingSignalOf, possibleSignalIds, signalIdAt, unseenSignals } from './signals.js';
import { dropSuggestion, suggestionFor } from './suggestions.js';

/** An `in` filter takes this many values. */
export const COMPANIES_PER_WRITE = 30;

const idsOf = items => items.map(({ id }) => id);

/** What a team's companies and people are measured against. */
export const readTargets = async (context, transaction) => {
    const [icps, personas, team] = await Promise.all([
        context.list(icpsQuery(), null, transaction),
        context.list(personasQuery()),
        context.find('teams', context.teamId),
    ]);
    return { icps, personas, match: matcherFor(icps), currency: team?.currency };
};

/** The directory's values for the fields that no seller has edited, on a record that nobody owns. */
const supplied = (record, source, fields) =>
    Object.fromEntries(
        fields
            .filter(field => !record.ownerId && !record.fieldTimes?.[field] && field in source)
            .map(field => [field, source[field]]),
    );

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

const updateIfChanged = ({ context, transaction }, collection, record, fields) => {
    const changed = Object.entries(fields).filter(
        ([field, value]) => !isDeepStrictEqual(record[field] ?? null, value),
    );
    if (changed.length) {
        transaction.update(
            context.ref(collection, record.id),
            context.serverPatch(collection, record, Object.fromEntries(changed)),
        );
    }
};

const writeCompany = (work, { id, stored, entry, fields, signals }) => {
    const { context, transaction, targets } = work;
    const sourced = {
        buyingSignal: buyingSignalOf([stored?.buyingSignal, ...signals]),
        ...(entry && { directoryStamp: entry.stamp }),
    };
    if (!stored) {
        const facts = entry && { domain: entry.domain, ...supplied({}, entry, COMPANY_FACTS) };
        const given = { ...(entry && UNCLAIMED), ...facts, ...sourced, ...fields };
        const data = newCompany(context, given, targets.icps);
        transaction.create(context.ref('companies', id), data);
        return { ...data, id };
    }
    if (fields) {
        transaction.update(
            context.ref('companies', id),
            context.editPatch('companies', stored, fields),
        );
    }
    const edited = { ...stored, ...fields };
    const facts = entry && supplied(stored, entry, COMPANY_FACTS);
    const current = { ...edited, ...facts };
    const changes = { ...facts, ...sourced, ...targets.match(current), copiedName: current.name };
    updateIfChanged(work, 'companies', edited, changes);
    return { ...edited, ...changes };
};

const writePeople = (work, company, contacts, people = []) => {
    const { context, transaction, targets } = work;
    const listed = new Map(people.map(({ key, ...person }) => [stableId(company.id, key), person]));
    for (const contact of contacts) {
        const person = listed.get(contact.id) ?? {};
        const details = supplied(contact, person, Object.keys(person));
        listed.delete(contact.id);
        updateIfChanged(work, 'contacts', contact, {
            ...details,
            ...(details.title && { personaId: personaIdFor(details, targets.personas) }),
            ...companyCopies(company),
            ...visibility(contact, company),
        });
    }
    const known = createPeopleIndex(listed.size ? contacts : []);
    for (const [id, person] of listed) {
        if (!known.find(person)) {
            transaction.set(
                context.ref('contacts', id),
                newContact(context, company, {
                    ...person,
                    ...UNCLAIMED,
                    ...visibility(UNCLAIMED, company),
                    personaId: personaIdFor(person, targets.personas),
                }),
            );
        }
    }
};

const writeSignals = (work, company, held, fresh) => {
    const { context, transaction } = work;
    const copies = { companyId: company.id, companyName: company.name };
    held.forEach(signal => updateIfChanged(work, 'signals', signal, copies));
    for (const signal of fresh) {
        transaction.set(
            context.ref('signals', signalIdAt(company, signal)),
            context.newRecord('signals', { ...signal, ...copies, ownerId: null }),
        );
    }
};

const writeDeals = (work, company, deals) => {
    const { context, transaction, targets } = work;
    const { id, ...suggestion } =
        suggestionFor(company, deals, { currency: targets.currency, now: context.now() }) ?? {};
    for (const deal of deals) {
        // A suggestion that a seller hid stays until it expires, or it could come back.
        const dismissed = deal.status === 'hidden' && !deal.hiddenWithCompany;
        if (isSuggestedDeal(deal) && deal.id !== id && !dismissed) {
            dropSuggestion(context, transaction, deal);
        } else {
            updateIfChanged(work, 'opportunities', deal, {
                ...companyCopies(company),
                ...visibility(deal, company),
                ...(isSuggestedDeal(deal) && deal.id === id && { name: suggestion.name }),
            });
        }
    }
    if (id && !deals.some(deal => deal.id === id)) {
        transaction.set(
            context.ref('opportunities', id),
            context.newRecord('opportunities', {
                ...suggestion,
                ...visibility(suggestion, company),
            }),
        );
    }
};

/** Gives a function from one of these companies' ids to its records in a collection. */
const readChildren = async ({ context, transaction }, collection, ids) => {
    const { docs = [] } = ids.length
        ? await transaction.get(context.collection(collection).where('companyId', 'in', ids))
        : {};
    const records = docs.map(recordOf);
    return id => records.filter(record => record.companyId === id);
};

/** All the signals of a company whose name they no longer carry; of others, those that come again. */
const readSignals = async (work, items) => {
    const isRenamed = ({ stored, entry }) =>
        stored.copiedName !== { ...stored, ...supplied(stored, entry ?? {}, ['name']) }.name;
    const ids = items
        .filter(item => !isRenamed(item))
        .flatMap(item => item.signals.flatMap(signal => possibleSignalIds(item, signal)));
    const [allAt, repeats] = await Promise.all([
        readChildren(work, 'signals', idsOf(items.filter(isRenamed))),
        work.context.findAll('signals', [...new Set(ids)], work.transaction),
    ]);
    return id => [...allAt(id), ...repeats.filter(signal => signal?.companyId === id)];
};

/**
 * Brings up to 30 companies in line with the team's targets, with their people, signals and
 * suggestions, and writes only what differs. It reads first, so the transaction must not have
 * written yet. Each change is a company's `id` with any of:
 *
 * - `entry`: its directory entry, from which a company that the team lacks is created
 * - `fields`: an edit that a seller asked for
 * - `signals`: what its feed holds now
 */
export const reconcileCompanies = async (context, transaction, targets, changes) => {
    const work = { context, transaction, targets };
    const held = await context.findAll('companies', idsOf(changes), transaction);
    const items = changes.map((change, index) => {
        const stored = held[index];
        const entry = change.entry?.stamp === stored?.directoryStamp ? null : change.entry;
        const signals = [...(entry?.signals ?? []), ...(change.signals ?? [])];
        return { ...change, stored, entry, signals };
    });
    const existing = items.filter(item => item.stored);
    const [contactsAt, dealsAt, signalsAt] = await Promise.all([
        readChildren(work, 'contacts', idsOf(existing)),
        readChildren(work, 'opportunities', idsOf(existing)),
        readSignals(work, existing),
    ]);

    let newSignals = 0;
    for (const item of items.filter(each => each.stored || each.entry || each.fields)) {
        const known = signalsAt(item.id);
        const signals = unseenSignals(known, item.signals);
        const company = writeCompany(work, { ...item, signals });
        writePeople(work, company, contactsAt(item.id), item.entry?.people);
        writeSignals(work, company, known, signals);
        writeDeals(work, company, dealsAt(item.id));
        newSignals += signals.length;
    }
    return { newSignals };
};

/** As `reconcileCompanies`, against the ICPs as they stand within the transaction. */
export const reconcileNow = async (context, transaction, changes) =>
    reconcileCompanies(context, transaction, await readTargets(context, transaction), changes);

/** After companies' facts or deals changed: rescores them and updates all that follows from it. */
export const refreshCompanies = async (context, ids) => {
    for (const group of chunk([...new Set(ids)], COMPANIES_PER_WRITE)) {
        const changes = group.map(id => ({ id }));
        await context.db.runTransaction(transaction => reconcileNow(context, transaction, changes));
    }
};
