import { defineQuery } from '../common/query.js';

export const activitiesQuery = defineQuery({
    collection: 'activities',
    optional: { targetId: ['targetId', '=='] },
    orderBy: [['createdAt', 'desc']],
});

/** The Activities about a company, its contacts and its deals. */
export const accountActivitiesQuery = defineQuery({
    collection: 'activities',
    where: { companyId: ['companyId', '=='] },
    orderBy: [['createdAt', 'desc']],
});

export const coachedAccountsQuery = defineQuery({
    collection: 'companies',
    where: { ownerId: ['ownerId', '=='], status: ['status', '=='] },
    orderBy: [['updatedAt', 'desc']],
});

export const coachedSignalsQuery = defineQuery({
    collection: 'signals',
    where: { companyIds: ['companyId', 'in'] },
    orderBy: [['publishedAt', 'desc']],
});

export const ownDealsClosedSinceQuery = defineQuery({
    collection: 'opportunities',
    where: { ownerId: ['ownerId', '=='], open: ['open', '=='], since: ['closedAt', '>='] },
    orderBy: [['closedAt', 'desc']],
});

// The rules admit a person's own records only for their present team, so these name it.

export const chatFoldersQuery = defineQuery({
    collection: 'folders',
    where: { teamId: ['teamId', '=='] },
    orderBy: [['createdAt', 'asc']],
});

export const conversationsQuery = defineQuery({
    collection: 'conversations',
    where: { teamId: ['teamId', '=='] },
    optional: { folderId: ['folderId', '=='] },
    orderBy: [['updatedAt', 'desc']],
});

export const chatMessagesQuery = defineQuery({
    collection: 'conversations/:conversationId/messages',
    where: { teamId: ['teamId', '=='] },
    orderBy: [['createdAt', 'desc']],
});
