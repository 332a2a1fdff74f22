import { defineQuery } from '../common/query.js';

export const dealsInStageQuery = defineQuery({
    collection: 'opportunities',
    where: { stage: ['stage', '=='] },
    optional: { ownerId: ['ownerId', '=='] },
    orderBy: [['updatedAt', 'desc']],
});

export const companyDealsQuery = defineQuery({
    collection: 'opportunities',
    where: { companyId: ['companyId', '=='] },
    orderBy: [['updatedAt', 'desc']],
});
