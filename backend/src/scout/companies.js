import { bestMatch, companyCopies } from '@tackline/domain';

export const UNKNOWN_FACTS = {
    domain: null,
    industry: '',
    employees: null,
    region: '',
    description: '',
};

/** What marks a record that matching found and nobody has saved. */
export const UNCLAIMED = { ownerId: null, status: 'new', source: 'provider' };

/** The data of a team's new company. `fields` holds its facts, and any of the defaults below. */
export const newCompany = (context, fields, icps) =>
    context.newRecord('companies', {
        ...UNKNOWN_FACTS,
        source: 'manual',
        named: false,
        status: 'saved',
        copiedName: fields.name,
        ...fields,
        ...bestMatch(fields, icps),
    });

/** The data of a new contact at a company. */
export const newContact = (context, company, fields) =>
    context.newRecord('contacts', {
        title: '',
        email: null,
        phone: '',
        personaId: null,
        status: 'saved',
        ...fields,
        ...companyCopies(company),
    });
