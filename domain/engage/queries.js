import { defineQuery } from '../common/query.js';

export const draftsQuery = defineQuery({
    collection: 'drafts',
    where: { ownerId: ['ownerId', '=='], states: ['state', 'in'] },
    orderBy: [['updatedAt', 'desc']],
});
