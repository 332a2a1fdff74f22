import {
    activityAbout,
    chunk,
    companyContactsQuery,
    companyDealsQuery,
    HOUR_MS,
    MATCH_THRESHOLD,
    matcherFor,
} from '@tackline/domain';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { COMPANIES_PER_WRITE, reconcileCompanies } from '../../backend/src/scout/reconcile.js';
import { inventDirectory } from './directory.js';

const SAVED_ACCOUNTS = 26;
const NAMED_ACCOUNTS = 4;

const ICPS = [
    {
        id: 'logistics',
        name: 'Mid-market logistics',
        industries: ['Logistics'],
        employeeMin: 100,
        employeeMax: 2000,
        regions: ['United States', 'Germany'],
        keywords: ['fleet', 'cold chain'],
    },
    {
        id: 'makers',
        name: 'European makers',
        industries: ['Manufacturing', 'Food & Beverage'],
        employeeMin: 1000,
        employeeMax: null,
        regions: ['Europe'],
        keywords: ['export'],
    },
];

const SOLUTIONS = [
    {
        id: 'radar',
        name: 'Shipment Radar',
        summary: 'Live arrival times across every carrier. Customers cut late deliveries by 31%.',
    },
    {
        id: 'docks',
        name: 'Dock Planner',
        summary: 'Books dock slots from real arrival times, which halves truck waiting fees.',
    },
];

const PERSONAS = [
    {
        id: 'operations',
        title: 'VP Operations',
        seniority: 'vp',
        department: 'Operations',
        painPoints: ['Late deliveries', 'No single view of carriers'],
    },
    {
        id: 'logistics',
        title: 'Director of Logistics',
        seniority: 'director',
        department: 'Logistics',
        painPoints: ['Detention fees', 'Status calls'],
    },
    {
        id: 'finance',
        title: 'Chief Financial Officer',
        seniority: 'executive',
        department: 'Finance',
        painPoints: ['Freight spend', 'Stock held as a buffer'],
    },
];

const claimAccount = async (person, companyId, index) => {
    const company = await person.get('companies', companyId);
    const contacts = (await person.list(companyContactsQuery({ companyId }))).slice(0, 2);
    const claimed = { status: 'saved', ownerId: person.uid };
    const batch = person.db
        .batch()
        .update(person.ref('companies', companyId), { ...claimed, named: index < NAMED_ACCOUNTS });
    // These accounts are about to get deals, which end their suggestions.
    for (const { id } of await person.list(companyDealsQuery({ companyId }))) {
        batch.delete(person.ref('opportunities', id));
    }
    contacts.forEach(contact => batch.update(person.ref('contacts', contact.id), claimed));
    person.logActivity(batch, {
        ...activityAbout('saved', 'company', company),
        createdAt: Date.now() - (30 + index * 41) * HOUR_MS,
    });
    await batch.commit();
    return { person, company, contacts };
};

/** Gives `accounts`: the saved companies, each with the `person` who has it and its `contacts`. */
export const seedScout = async ({ services, random, owner, seller }) => {
    const directory = inventDirectory(random, 500);
    await writeDirectory(services, directory);

    const targets = { icps: ICPS, personas: PERSONAS, match: matcherFor(ICPS), currency: 'USD' };
    const scoreOf = entry => targets.match(entry).matchScore;
    const matches = directory
        .filter(entry => scoreOf(entry) >= MATCH_THRESHOLD)
        .sort((a, b) => scoreOf(b) - scoreOf(a));
    const entries = await owner.findAll(
        'directory',
        matches.map(entry => entry.domain),
    );
    for (const group of chunk(entries, COMPANIES_PER_WRITE)) {
        const changes = group.map(entry => ({ id: entry.id, entry }));
        await services.db.runTransaction(transaction =>
            reconcileCompanies(owner, transaction, targets, changes),
        );
    }

    const accounts = await Promise.all(
        matches
            .filter((entry, index) => index % 2)
            .slice(0, SAVED_ACCOUNTS)
            .map((entry, index) =>
                claimAccount(index % 5 < 3 ? owner : seller, entry.domain, index),
            ),
    );

    // In one write, so that the matching that it sets off sees every ICP.
    const batch = services.db.batch();
    const lists = { icps: ICPS, solutions: SOLUTIONS, personas: PERSONAS };
    for (const [collection, records] of Object.entries(lists)) {
        records.forEach(({ id, ...fields }, index) =>
            batch.set(
                owner.ref(collection, id),
                owner.newRecord(collection, { ...fields, createdAt: Date.now() - HOUR_MS + index }),
            ),
        );
    }
    await batch.commit();

    const followed = accounts[0].company.id;
    await owner.call('followFeed', {
        id: followed,
        url: `${services.settings.required('DEV_FEEDS_URL')}/${followed}`,
    });
    await owner.call('addCompany', { name: 'Halyard Cold Stores', domain: 'halyard.example' });
    await owner.call('setScoutStatus', { id: matches.at(-1).domain, status: 'hidden' });
    return { accounts };
};
