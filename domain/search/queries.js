import { defineQuery } from '../common/query.js';

const AT_COMPANY = { companyId: ['companyId', '=='] };

const recentlyChanged = (collection, optional) =>
    defineQuery({
        collection,
        where: { statuses: ['status', 'in'] },
        optional: { ownerId: ['ownerId', '=='], ...optional },
        orderBy: [['updatedAt', 'desc']],
    });

export const recentCompaniesQuery = recentlyChanged('companies');
export const recentContactsQuery = recentlyChanged('contacts', AT_COMPANY);
export const recentDealsQuery = recentlyChanged('opportunities', AT_COMPANY);

const namesBetween = (collection, optional) =>
    defineQuery({
        collection,
        where: { from: ['nameKey', '>='], to: ['nameKey', '<'] },
        optional,
        orderBy: [['nameKey', 'asc']],
    });

export const companiesInNameRangeQuery = namesBetween('companies');
export const contactsInNameRangeQuery = namesBetween('contacts', AT_COMPANY);
export const dealsInNameRangeQuery = namesBetween('opportunities', AT_COMPANY);
export const documentsInNameRangeQuery = namesBetween('documents');
export const signalsInNameRangeQuery = namesBetween('signals', { kinds: ['kind', 'in'] });
