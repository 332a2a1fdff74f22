import { defineQuery } from '../common/query.js';

const BY_SCORE = [
    ['matchScore', 'desc'],
    ['nameKey', 'asc'],
];
const BY_NAME = [['nameKey', 'asc']];
const OLDEST_FIRST = [['createdAt', 'asc']];
const OF_ICP = { icpId: ['matchedIcpId', '=='] };
const OF_SIZE = { min: ['employees', '>='], max: ['employees', '<='] };

export const icpsQuery = defineQuery({ collection: 'icps', orderBy: OLDEST_FIRST });
export const solutionsQuery = defineQuery({ collection: 'solutions', orderBy: OLDEST_FIRST });
export const personasQuery = defineQuery({ collection: 'personas', orderBy: OLDEST_FIRST });

const scoutQuery = (collection, filters) =>
    defineQuery({
        collection,
        where: { statuses: ['status', 'in'] },
        optional: { minScore: ['matchScore', '>='], ...OF_ICP, ...filters },
        orderBy: BY_SCORE,
    });

export const scoutCompaniesQuery = scoutQuery('companies');
export const scoutContactsQuery = scoutQuery('contacts');
export const scoutDealsQuery = scoutQuery('opportunities', { closedAt: ['closedAt', '=='] });

export const namedBelowScoreQuery = defineQuery({
    collection: 'companies',
    where: { named: ['named', '=='], score: ['matchScore', '<'] },
    optional: OF_ICP,
    orderBy: BY_SCORE,
});

export const namedAccountsQuery = defineQuery({
    collection: 'companies',
    where: { named: ['named', '=='] },
    orderBy: BY_NAME,
});

export const companiesWithDomainsQuery = defineQuery({
    collection: 'companies',
    where: { domains: ['domain', 'in'] },
});

export const companyContactsQuery = defineQuery({
    collection: 'contacts',
    where: { companyId: ['companyId', '=='] },
    orderBy: BY_NAME,
});

export const companySignalsQuery = defineQuery({
    collection: 'signals',
    where: { companyId: ['companyId', '=='] },
    orderBy: [['publishedAt', 'desc']],
});

export const dealsWithContactQuery = defineQuery({
    collection: 'opportunities',
    where: { contactId: ['contactIds', 'array-contains'] },
    orderBy: [['updatedAt', 'desc']],
});

export const directoryByFactQuery = defineQuery({
    collection: 'directory',
    where: { keys: ['factKeys', 'array-contains-any'], ...OF_SIZE },
    orderBy: [['employees', 'asc']],
});

export const directoryByPairQuery = defineQuery({
    collection: 'directory',
    where: { keys: ['pairKeys', 'array-contains-any'] },
    optional: OF_SIZE,
});
