import { bestMatch, companyCopies, matchKeys } from '@tackline/domain';
import { stableId } from '../core/ids.js';

/** The server's fields that follow from a company's facts and the team's ICPs. */
export const scoreFields = (company, icps) => ({
    ...matchKeys(company),
    ...bestMatch(company, icps),
});

/** The data of a team's new company. `fields` holds its facts, and any of the defaults below. */
export const newCompany = (context, fields, icps) => {
    const company = {
        domain: null,
        industry: '',
        employees: null,
        region: '',
        description: '',
        source: 'manual',
        named: false,
        status: 'saved',
        ...fields,
    };
    return context.newRecord('companies', { ...company, ...scoreFields(company, icps) });
};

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

/** Copies a directory entry into the team with its people and signals, all without an owner. */
export const copyFromDirectory = (context, writer, entry, icps) => {
    const { id, people = [], signals = [], ...facts } = entry;
    const unclaimed = { ownerId: null, status: 'new' };
    const data = newCompany(context, { ...facts, ...unclaimed, source: 'provider' }, icps);
    const company = { ...data, id };
    writer.create(context.ref('companies', id), data);
    for (const person of people) {
        writer.set(
            context.ref('contacts', stableId(id, person.email ?? person.name)),
            newContact(context, company, { ...person, ...unclaimed }),
        );
    }
    for (const signal of signals) {
        writer.set(
            context.ref('signals', stableId(id, signal.url)),
            context.newRecord('signals', {
                ...signal,
                ownerId: null,
                companyId: id,
                companyName: company.name,
            }),
        );
    }
};
