import { bestMatch, companiesWithDomainsQuery, companyCopies } from '@tackline/domain';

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

// A company's id is its domain, unless it was imported without one and got it from a later file.

export const entryIdOf = company => company.domain ?? company.id;

/** For each of up to 30 `{ id, domain }`, the team's company or null. */
export const findHeldCompanies = async (context, wanted, transaction) => {
    const ids = wanted.map(({ id }) => id);
    const byId = await context.findAll('companies', ids, transaction);
    const domains = wanted.flatMap(({ domain }, index) => (domain && !byId[index] ? domain : []));
    const others = domains.length
        ? await context.list(companiesWithDomainsQuery({ domains }), null, transaction)
        : [];
    return wanted.map(
        ({ domain }, index) => byId[index] ?? others.find(each => each.domain === domain) ?? null,
    );
};
