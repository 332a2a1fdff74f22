import { companyContactsQuery, countOf, personaIdFor, personasQuery } from '@tackline/domain';
import { companyIdFor, stableId } from '../core/ids.js';
import { notFound } from '../core/Refusal.js';
import { newContact } from '../scout/companies.js';
import { createPeopleIndex } from '../scout/people.js';

const MAX_CONTACTS = 2000;
const PEOPLE_PER_PERSONA = 5;

const summaryOf = (company, personas, found) => {
    if (personas.length === 0) {
        return 'Your team has no personas yet. Add them in Target, and I’ll match people to them.';
    }
    const people = found.reduce((sum, group) => sum + group.count, 0);
    return people === 0
        ? `Nobody at ${company.name} in your records or the directory fits a persona yet.`
        : `I found ${countOf(people, 'person', 'people')} at ${company.name}, for ${found.length} of your ${countOf(personas.length, 'persona')}.`;
};

/**
 * The reply to Find buyers. Code writes it and no model, so it cannot invent anyone. A person known
 * only to the directory joins the team as an unowned contact, as by matching, ready to be saved.
 */
export const findBuyers = async (context, { contextType, contextId: companyId }) => {
    if (contextType !== 'company' || !companyId) {
        throw notFound();
    }
    const [company, contacts, personas] = await Promise.all([
        context.get('companies', companyId),
        context.list(companyContactsQuery({ companyId }), MAX_CONTACTS),
        context.list(personasQuery()),
    ]);
    const listed = await context.find('directory', companyIdFor(company));
    const known = createPeopleIndex(contacts);
    const strangers = (listed?.people ?? [])
        .map(({ key, ...person }) => ({ ...person, id: stableId(companyId, key) }))
        .filter(person => !known.find(person) && !contacts.some(({ id }) => id === person.id));
    const people = [...contacts.filter(contact => contact.status !== 'hidden'), ...strangers].map(
        person => ({ person, personaId: personaIdFor(person, personas) }),
    );

    const groups = personas.map(({ id, title }) => {
        const fitting = people.filter(({ personaId }) => personaId === id);
        const shown = fitting.slice(0, PEOPLE_PER_PERSONA).map(({ person }) => person.id);
        return { persona: title, count: fitting.length, contactIds: shown };
    });
    const found = groups.filter(({ count }) => count > 0);

    const offered = strangers.filter(({ id }) =>
        found.some(group => group.contactIds.includes(id)),
    );
    const batch = context.db.batch();
    for (const { id, ...person } of offered) {
        batch.create(
            context.ref('contacts', id),
            newContact(context, company, {
                ...person,
                personaId: personaIdFor(person, personas),
                ownerId: null,
                status: 'new',
            }),
        );
    }
    await batch.commit();

    return {
        text: summaryOf(company, personas, found),
        buyers: {
            companyId,
            found,
            missing: groups.filter(({ count }) => count === 0).map(({ persona }) => persona),
        },
        sources: [{ type: 'company', id: companyId, name: company.name }],
    };
};
