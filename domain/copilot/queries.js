import { defineQuery } from '../common/query.js';

export const activitiesQuery = defineQuery({
    collection: 'activities',
    optional: { targetId: ['targetId', '=='] },
    orderBy: [['createdAt', 'desc']],
});

// The rules admit a person's own records only for their present team, so these name it.

export const conversationsQuery = defineQuery({
    collection: 'conversations',
    where: { teamId: ['teamId', '=='] },
    orderBy: [['updatedAt', 'desc']],
});

export const chatMessagesQuery = defineQuery({
    collection: 'conversations/:conversationId/messages',
    where: { teamId: ['teamId', '=='] },
    orderBy: [['createdAt', 'desc']],
});
