import { defineQuery } from '../common/query.js';

const BY_SCORE = [
    ['matchScore', 'desc'],
    ['nameKey', 'asc'],
];
const BY_NAME = [['nameKey', 'asc']];
const OLDEST_FIRST = [['createdAt', 'asc']];

export const icpsQuery = defineQuery({ collection: 'icps', orderBy: OLDEST_FIRST });
export const solutionsQuery = defineQuery({ collection: 'solutions', orderBy: OLDEST_FIRST });
export const personasQuery = defineQuery({ collection: 'personas', orderBy: OLDEST_FIRST });

export const scoutCompaniesQuery = defineQuery({
    collection: 'companies',
    where: { statuses: ['status', 'in'] },
    optional: { minScore: ['matchScore', '>='] },
    orderBy: BY_SCORE,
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

export const directoryByIndustryQuery = defineQuery({
    collection: 'directory',
    where: { keys: ['industryKey', 'in'] },
});

export const directoryBySizeAndRegionQuery = defineQuery({
    collection: 'directory',
    where: {
        keys: ['regionKeys', 'array-contains-any'],
        min: ['employees', '>='],
        max: ['employees', '<='],
    },
});
