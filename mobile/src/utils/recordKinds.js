import {
    COLLECTION_OF_TYPE,
    countOf,
    dayOf,
    DOCUMENT_KIND_LABELS,
    formatDay,
    formatMoney,
    formatRegion,
    isSuggestedDeal,
    joinFacts,
    STAGE_LABELS,
} from '@tackline/domain';

export const SIGNAL_LOOKS = {
    news: { icon: 'newspaper', tone: 'blue' },
    hiring: { icon: 'person-add', tone: 'indigo' },
    funding: { icon: 'cash', tone: 'success' },
    tech: { icon: 'hardware-chip', tone: 'warning' },
};

const LOOKS = {
    company: {
        plural: 'Companies',
        icon: 'business',
        tone: 'blue',
        route: 'Company',
        describe: company =>
            joinFacts(
                company.industry,
                company.employees && countOf(company.employees, 'employee'),
                formatRegion(company.region),
            ),
    },
    contact: {
        plural: 'People',
        icon: 'person',
        tone: 'indigo',
        route: 'Contact',
        describe: contact => joinFacts(contact.title, contact.companyName),
    },
    opportunity: {
        plural: 'Opportunities',
        icon: 'briefcase',
        tone: 'success',
        route: 'Opportunity',
        describe: deal =>
            joinFacts(
                deal.companyName,
                !isSuggestedDeal(deal) && formatMoney(deal.amount, deal.currency),
                STAGE_LABELS[deal.stage] ?? 'Suggested',
            ),
    },
    document: {
        plural: 'Documents',
        icon: 'document-text',
        tone: 'warning',
        route: 'Document',
        describe: document => joinFacts(DOCUMENT_KIND_LABELS[document.kind], document.description),
    },
    signal: {
        plural: 'Signals',
        icon: 'flash',
        tone: 'warning',
        route: 'Signal',
        collection: 'signals',
        describe: (signal, { timeZone }) =>
            joinFacts(
                signal.companyName,
                signal.publishedAt && formatDay(dayOf(signal.publishedAt, timeZone)),
            ),
    },
    draft: { plural: 'Mail', icon: 'mail', tone: 'purple', route: 'Draft' },
};

/** How each type of record is named, drawn and opened. Its route takes `{ id }`. */
export const RECORD_KINDS = Object.fromEntries(
    Object.entries(LOOKS).map(([type, look]) => [
        type,
        { collection: COLLECTION_OF_TYPE[type], ...look },
    ]),
);
