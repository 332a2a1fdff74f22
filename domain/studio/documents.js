import { defineQuery } from '../common/query.js';

export const MAX_DOCUMENT_LENGTH = 100_000;

export const DOCUMENT_KIND_LABELS = {
    source: 'Source',
    podcast: 'Podcast script',
    white_paper: 'White paper',
    blog: 'Blog',
    outreach: 'Outreach email',
    account_plan: 'Account plan',
    poc: 'POC document',
};

export const documentsQuery = defineQuery({
    collection: 'documents',
    optional: { kind: ['kind', '=='] },
    orderBy: [['createdAt', 'desc']],
});
