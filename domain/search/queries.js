import { defineQuery } from '../common/query.js';

const recentlyChanged = collection =>
    defineQuery({
        collection,
        where: { status: ['status', '=='] },
        optional: collection === 'companies' ? {} : { companyId: ['companyId', '=='] },
        orderBy: [['updatedAt', 'desc']],
    });

export const recentCompaniesQuery = recentlyChanged('companies');
export const recentContactsQuery = recentlyChanged('contacts');
export const recentDealsQuery = recentlyChanged('opportunities');
