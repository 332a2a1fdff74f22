import { personaIdFor, personasQuery, recordOf } from '@tackline/domain';
import { afterId } from '../records/pages.js';
import { jobOnChange } from './jobOnChange.js';

const CONTACTS_PER_SLICE = 400;

/** Gives each of the team's contacts the persona that now fits, a page in each slice. */
export const assignPersonas = async (context, { cursor }) => {
    const { docs } = await afterId(context.collection('contacts'), cursor)
        .select('title', 'personaId')
        .limit(CONTACTS_PER_SLICE)
        .get();
    const misfits = (contacts, personas) =>
        contacts.filter(each => each && each.personaId !== personaIdFor(each, personas));

    const ids = misfits(docs.map(recordOf), await context.list(personasQuery())).map(
        ({ id }) => id,
    );
    if (ids.length) {
        await context.db.runTransaction(async transaction => {
            const personas = await context.list(personasQuery(), null, transaction);
            const contacts = await context.findAll('contacts', ids, transaction);
            for (const contact of misfits(contacts, personas)) {
                const personaId = personaIdFor(contact, personas);
                transaction.update(
                    context.ref('contacts', contact.id),
                    context.serverPatch('contacts', contact, { personaId }),
                );
            }
        });
    }
    return docs.length < CONTACTS_PER_SLICE ? { done: true } : { cursor: docs.at(-1).id };
};

export const assignOnPersonaChange = jobOnChange(
    'personas',
    ['title', 'seniority', 'department'],
    'assignPersonas',
);
