import { defineQuery } from '../common/query.js';

const recentlyChanged = collection =>
    defineQuery({
        collection,
        where: { statuses: ['status', 'in'] },
        optional: collection === 'companies' ? {} : { companyId: ['companyId', '=='] },
        orderBy: [['updatedAt', 'desc']],
    });

export const recentCompaniesQuery = recentlyChanged('companies');
export const recentContactsQuery = recentlyChanged('contacts');
export const recentDealsQuery = recentlyChanged('opportunities');

const namesBetween = (collection, optional) =>
    defineQuery({
        collection,
        where: { from: ['nameKey', '>='], to: ['nameKey', '<'] },
        optional,
        orderBy: [['nameKey', 'asc']],
    });

const AT_COMPANY = { companyId: ['companyId', '=='] };

export const companiesInNameRangeQuery = namesBetween('companies');
export const contactsInNameRangeQuery = namesBetween('contacts', AT_COMPANY);
export const dealsInNameRangeQuery = namesBetween('opportunities', AT_COMPANY);
export const documentsInNameRangeQuery = namesBetween('documents');
export const signalsInNameRangeQuery = namesBetween('signals', { kinds: ['kind', 'in'] });
