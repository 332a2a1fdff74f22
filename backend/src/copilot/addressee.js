import { mailFromReply, wordsOf } from '@tackline/domain';
import { companyIdOf } from './namedRecords.js';

/**
 * The address and links of a draft made from `text`. It goes to the one contact whom it greets, or
 * else to the contact in focus, and never to an address that the model wrote.
 */
export const addresseeOf = (text, { subjects, contacts }) => {
    const inFocus = wanted => subjects.find(({ type }) => type === wanted)?.record;
    const greeting = wordsOf(mailFromReply(text).body.split(/[\n,]/)[0]).slice(0, 5);
    const greeted = contacts.filter(({ name }) =>
        wordsOf(name).some(word => greeting.includes(word)),
    );
    const contact = greeted.length === 1 ? greeted[0] : inFocus('contact');
    return {
        to: contact?.email ?? '',
        contactId: contact?.id ?? null,
        opportunityId: inFocus('opportunity')?.id ?? null,
        companyId: contact?.companyId ?? (subjects.length ? companyIdOf(subjects[0]) : null),
    };
};
