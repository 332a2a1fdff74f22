import { industryKey, regionNamesOf } from '@tackline/domain';

// One document says which industries and regions the directory holds, and counts its changes.

const MAX_NAMES = 2000;
const EMPTY = { revision: 0, companies: 0, industries: [], regions: [] };

const summaryRef = ({ db }) => db.doc('directorySummary/current');

export const readDirectorySummary = async services =>
    (await summaryRef(services).get()).data() ?? EMPTY;

const commonestFirst = counts => {
    const merged = new Map();
    for (const { name, count } of counts) {
        const key = industryKey(name);
        const held = merged.get(key) ?? { name, count: 0 };
        merged.set(key, { name: held.name, count: held.count + count });
    }
    merged.delete('');
    return [...merged.values()]
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count)
        .slice(0, MAX_NAMES);
};

/** Counts companies in (1) and out (-1) of their industries and regions. */
export const createTally = () => {
    const industries = [];
    const regions = [];
    let companies = 0;
    return {
        count: (company, count) => {
            if (company) {
                companies += count;
                industries.push({ name: company.industry, count });
                regionNamesOf(company.region).forEach(name => regions.push({ name, count }));
            }
        },
        addedTo: summary => ({
            companies: summary.companies + companies,
            industries: commonestFirst([...summary.industries, ...industries]),
            regions: commonestFirst([...summary.regions, ...regions]),
        }),
    };
};

export const noteDirectoryChange = (services, tally) =>
    services.db.runTransaction(async transaction => {
        const summary = (await transaction.get(summaryRef(services))).data() ?? EMPTY;
        transaction.set(summaryRef(services), {
            ...tally.addedTo(summary),
            revision: summary.revision + 1,
        });
    });
