import { countOf } from '../common/text.js';
import { uploadExtensionOf, uploadSizeProblem } from '../studio/files.js';

export const MAX_IMPORT_ROWS = 100_000;
export const MAX_IMPORT_COLUMNS = 2000;
export const IMPORT_EXTENSIONS = ['csv', 'tsv', 'txt', 'xlsx'];

/** Why a picked file cannot be imported, or null. */
export const importFileProblem = file =>
    IMPORT_EXTENSIONS.includes(uploadExtensionOf(file))
        ? uploadSizeProblem(file.size)
        : 'This type of file can’t be imported. Save it as CSV or XLSX.';

/** Where contacts and deals go when their row names no company. */
export const FALLBACK_COMPANY_NAME = 'No company';

export const IMPORT_KIND_LABELS = {
    companies: 'Companies',
    contacts: 'Contacts',
    opportunities: 'Deals',
};

export const EXPORT_KIND_LABELS = { ...IMPORT_KIND_LABELS, notes: 'Notes' };

const NOUNS = {
    companies: ['company', 'companies'],
    contacts: ['contact'],
    opportunities: ['deal'],
    notes: ['note'],
    signals: ['signal'],
};

/** "1 company", "12 deals". */
export const countOfKind = (count, kind) => countOf(count, ...NOUNS[kind]);

const COMPANY_LINK = {
    companyName: 'Company',
    companyDomain: 'Company website',
    companyExternalId: 'Company ID in old CRM',
    companyId: 'Tackline company ID',
};
const BOOKKEEPING = { owner: 'Owner', externalId: 'ID in old CRM', id: 'Tackline ID' };

/** For each kind of file, the fields that its columns can fill, with their labels. */
export const IMPORT_FIELDS = {
    companies: {
        name: 'Company name',
        domain: 'Website',
        industry: 'Industry',
        employees: 'Employees',
        city: 'City',
        state: 'State',
        region: 'Country or region',
        description: 'Description',
        named: 'Named account',
        ...BOOKKEEPING,
    },
    contacts: {
        name: 'Full name',
        firstName: 'First name',
        middleName: 'Middle name',
        lastName: 'Last name',
        title: 'Job title',
        email: 'Email',
        phone: 'Phone',
        ...COMPANY_LINK,
        industry: 'Company industry',
        employees: 'Company employees',
        region: 'Company country',
        optedOut: 'Email opt out',
        ...BOOKKEEPING,
    },
    opportunities: {
        name: 'Deal name',
        ...COMPANY_LINK,
        amount: 'Amount',
        currency: 'Currency',
        stage: 'Stage',
        outcome: 'Won or lost',
        won: 'Is won',
        closed: 'Is closed',
        closeDate: 'Close date',
        closedOn: 'Closed on',
        product: 'Product',
        nextStep: 'Next step',
        nextStepDate: 'Next step date',
        lostReason: 'Lost reason',
        contactName: 'Contact',
        contactEmail: 'Contact email',
        ...BOOKKEEPING,
    },
    signals: {
        title: 'Title',
        url: 'URL',
        companyName: 'Company',
        companyDomain: 'Company website',
        kind: 'Kind',
        publishedAt: 'Published at',
    },
};
