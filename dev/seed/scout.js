import {
    activityAbout,
    chunk,
    companyContactsQuery,
    HOUR_MS,
    MATCH_THRESHOLD,
    matcherFor,
} from '@tackline/domain';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { COMPANIES_PER_WRITE, reconcileCompanies } from '../../backend/src/scout/reconcile.js';
import { inventDirectory } from './directory.js';
import { addIcp, addRecord } from './records.js';

const SAVED_ACCOUNTS = 26;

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
        name: 'Shipment Radar',
        summary: 'Live arrival times across every carrier. Customers cut late deliveries by 31%.',
    },
    {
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

const claimAccount = async (person, companyId, hoursAgo) => {
    const company = await person.get('companies', companyId);
    const contacts = (await person.list(companyContactsQuery({ companyId }))).slice(0, 2);
    const claimed = { status: 'saved', ownerId: person.uid };
    const batch = person.db.batch().update(person.ref('companies', companyId), claimed);
    contacts.forEach(contact => batch.update(person.ref('contacts', contact.id), claimed));
    person.logActivity(batch, {
        ...activityAbout('saved', 'company', company),
        createdAt: Date.now() - hoursAgo * HOUR_MS,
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
                claimAccount(index % 5 < 3 ? owner : seller, entry.domain, 30 + index * 41),
            ),
    );
    await Promise.all([
        ...SOLUTIONS.map(solution => addRecord(owner, 'solutions', solution)),
        ...PERSONAS.map(persona => addRecord(owner, 'personas', persona)),
        ...ICPS.map(icp => addIcp(owner, icp)),
    ]);
    return { accounts };
};
