import { defineQuery } from '../common/query.js';

export const isJobActive = job => job?.state === 'queued' || job?.state === 'running';

export const jobsOfTypeQuery = defineQuery({
    collection: 'jobs',
    where: { ownerId: ['ownerId', '=='], type: ['type', '=='] },
    orderBy: [['createdAt', 'desc']],
});
