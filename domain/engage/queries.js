import { defineQuery } from '../common/query.js';

const OWNER = { ownerId: ['ownerId', '=='] };
const STATES = { states: ['state', 'in'] };
const LAST_CHANGED_FIRST = [['updatedAt', 'desc']];
const LAST_RECEIVED_FIRST = [['receivedAt', 'desc']];
const NEWEST_FIRST = [['createdAt', 'desc']];

export const draftsQuery = defineQuery({
    collection: 'drafts',
    where: { ...OWNER, ...STATES },
    orderBy: LAST_CHANGED_FIRST,
});

export const contactMailQuery = defineQuery({
    collection: 'drafts',
    where: { contactId: ['contactId', '=='] },
    orderBy: LAST_CHANGED_FIRST,
});

export const companyMailQuery = defineQuery({
    collection: 'drafts',
    where: { companyId: ['companyId', '=='], ...STATES },
    orderBy: LAST_CHANGED_FIRST,
});

export const threadMailQuery = defineQuery({
    collection: 'drafts',
    where: { threadId: ['threadId', '=='] },
    orderBy: LAST_CHANGED_FIRST,
});

export const openRepliesQuery = defineQuery({
    collection: 'replies',
    where: { ...OWNER, open: ['open', '=='] },
    orderBy: LAST_RECEIVED_FIRST,
});

export const threadRepliesQuery = defineQuery({
    collection: 'replies',
    where: { ...OWNER, threadId: ['threadId', '=='] },
    orderBy: LAST_RECEIVED_FIRST,
});

export const companyRepliesQuery = defineQuery({
    collection: 'replies',
    where: { ...OWNER, companyId: ['companyId', '=='] },
    orderBy: LAST_RECEIVED_FIRST,
});

export const cadencesQuery = defineQuery({ collection: 'cadences', orderBy: NEWEST_FIRST });

export const dueEnrollmentsQuery = defineQuery({
    collection: 'enrollments',
    where: { ...OWNER, state: ['state', '=='], before: ['nextDueAt', '<'] },
    orderBy: [['nextDueAt', 'asc']],
});

export const cadenceEnrollmentsQuery = defineQuery({
    collection: 'enrollments',
    where: { cadenceId: ['cadenceId', '=='] },
    optional: STATES,
    orderBy: NEWEST_FIRST,
});

export const contactEnrollmentsQuery = defineQuery({
    collection: 'enrollments',
    where: { contactId: ['contactId', '=='] },
    orderBy: NEWEST_FIRST,
});

export const suppressionsQuery = defineQuery({ collection: 'suppressions', orderBy: NEWEST_FIRST });
