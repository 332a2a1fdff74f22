import { defineQuery } from '../common/query.js';

const collection = 'opportunities';

const STAGE = { stage: ['stage', '=='] };
const STAGE_AND_CURRENCY = { ...STAGE, currency: ['currency', '=='] };
const OWNER = { ownerId: ['ownerId', '=='] };
const OWNER_AND_MONTH = { ...OWNER, closeMonth: ['closeMonth', '=='] };
const AMOUNT_RANGE = { minAmount: ['amount', '>='], maxAmount: ['amount', '<='] };

export const dealsInStageQuery = defineQuery({
    collection,
    where: STAGE,
    optional: OWNER_AND_MONTH,
    orderBy: [['updatedAt', 'desc']],
});

/** Ordered by the field of its range, so that Firestore scans no more than it returns. */
export const dealsByAmountQuery = defineQuery({
    collection,
    where: { ...STAGE, ...AMOUNT_RANGE },
    optional: OWNER_AND_MONTH,
    orderBy: [['amount', 'desc']],
});

/** With a limit of one, it steps through the currencies in use at one read each. */
export const nextDealCurrencyQuery = defineQuery({
    collection,
    where: { after: ['currency', '>'] },
    orderBy: [['currency', 'asc']],
});

export const stageTotalQuery = defineQuery({
    collection,
    where: { ...STAGE_AND_CURRENCY, ...AMOUNT_RANGE },
    optional: OWNER_AND_MONTH,
    sums: ['amount'],
});

export const closedTotalQuery = defineQuery({
    collection,
    where: {
        ...STAGE_AND_CURRENCY,
        ...AMOUNT_RANGE,
        since: ['closedAt', '>='],
        until: ['closedAt', '<'],
    },
    optional: OWNER_AND_MONTH,
    orderBy: [['closedAt', 'asc']],
    sums: ['amount'],
});

export const periodTotalQuery = defineQuery({
    collection,
    where: {
        ...STAGE_AND_CURRENCY,
        ...AMOUNT_RANGE,
        from: ['closeMonth', '>='],
        to: ['closeMonth', '<='],
    },
    optional: OWNER,
    orderBy: [['closeMonth', 'asc']],
    sums: ['amount'],
});

export const companyDealsQuery = defineQuery({
    collection,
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
