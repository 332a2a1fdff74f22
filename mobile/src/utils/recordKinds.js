import {
    COLLECTION_OF_TYPE,
    countOf,
    formatMoney,
    joinFacts,
    STAGE_LABELS,
} from '@tackline/domain';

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
                company.region,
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
                formatMoney(deal.amount, deal.currency),
                STAGE_LABELS[deal.stage],
            ),
    },
    document: { plural: 'Documents', icon: 'document-text', tone: 'warning', route: 'Document' },
    draft: { plural: 'Mail', icon: 'mail', tone: 'purple', route: 'Draft' },
};

/** How each type of record is named, drawn and opened. Its route takes `{ id }`. */
export const RECORD_KINDS = Object.fromEntries(
    Object.entries(LOOKS).map(([type, look]) => [
        type,
        { ...look, collection: COLLECTION_OF_TYPE[type] },
    ]),
);
