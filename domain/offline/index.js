import { defineQuery } from '../common/query.js';

/** How many of a seller's own deals are kept on the phone. */
export const OFFLINE_OPEN_DEALS = 2000;
export const OFFLINE_CLOSED_DEALS = 500;

const OWN = { ownerId: ['ownerId', '=='] };

const ownDealsBy = field =>
    defineQuery({
        collection: 'opportunities',
        where: { ...OWN, open: ['open', '=='] },
        orderBy: [[field, 'desc']],
    });

const changesIn = (collection, where) =>
    defineQuery({
        collection,
        where: { ...where, since: ['syncedAt', '>'] },
        orderBy: [['syncedAt', 'asc']],
    });

export const offlineOpenDealsQuery = ownDealsBy('updatedAt');
export const offlineClosedDealsQuery = ownDealsBy('closedAt');
export const offlineCompaniesQuery = defineQuery({
    collection: 'companies',
    where: { ids: ['__name__', 'in'] },
});
export const offlineContactsQuery = defineQuery({
    collection: 'contacts',
    where: { ids: ['companyId', 'in'] },
});

export const ownDealChangesQuery = changesIn('opportunities', OWN);
export const companyChangesQuery = changesIn('companies');
export const contactChangesQuery = changesIn('contacts');
export const tombstonesQuery = changesIn('tombstones');
