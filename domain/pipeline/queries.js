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

export const notesQuery = defineQuery({
    collection: 'notes',
    where: { targetId: ['targetId', '=='] },
    orderBy: [['createdAt', 'desc']],
});

/** The notes on a company, and on its contacts and deals. */
export const companyNotesQuery = defineQuery({
    collection: 'notes',
    where: { companyId: ['companyId', '=='] },
    orderBy: [['createdAt', 'desc']],
});
