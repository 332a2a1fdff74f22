import * as v from 'valibot';
import {
    addressIdOf,
    dayOf,
    describeSuppression,
    enrollmentPlan,
    idField,
    isEmail,
    isLiveEnrollment,
    MAX_ENROL_AT_ONCE,
    membersQuery,
} from '@tackline/domain';
import { countInCadence, lockRef } from './enrollments.js';

const byAddress = records => new Map(records.map(record => [addressIdOf(record.email), record]));

/** What stands in the way of each address: its suppression, or the enrollment that holds it. */
const readObstacles = async (context, transaction, emails) => {
    const existing = async (collection, ids) =>
        (await context.findAll(collection, ids, transaction)).filter(Boolean);
    const addressIds = [...new Set(emails.map(addressIdOf))];
    const locks = await existing('enrollmentLocks', addressIds);
    const latest = await existing(
        'enrollments',
        locks.map(lock => lock.enrollmentId),
    );
    return {
        suppressions: byAddress(await existing('suppressions', addressIds)),
        holders: byAddress(latest.filter(isLiveEnrollment)),
    };
};

const whySkipped = (contact, { suppressions, holders }, nameOf) => {
    if (!contact) {
        return 'This contact has been deleted.';
    }
    if (!isEmail(contact.email)) {
        return contact.email ? `${contact.email} isn’t a valid address.` : 'No email address.';
    }
    const suppression = suppressions.get(addressIdOf(contact.email));
    const holder = holders.get(addressIdOf(contact.email));
    return suppression
        ? describeSuppression(suppression)
        : holder && `Already in ${holder.cadenceName}, enrolled by ${nameOf(holder.ownerId)}.`;
};

const newEnrollment = (context, cadence, contact) => {
    const { timeZone } = context.user;
    const start = { timeZone, startDay: dayOf(context.now(), timeZone), done: [], hold: null };
    return context.newRecord('enrollments', {
        ...start,
        ...enrollmentPlan(start, cadence),
        cadenceId: cadence.id,
        contactId: contact.id,
        contactName: contact.name,
        companyId: contact.companyId,
        companyName: contact.companyName,
        email: contact.email,
        state: 'active',
        ending: null,
        problem: null,
        firstMail: null,
        lastMailId: null,
    });
};

export const enrolContacts = {
    input: v.object({
        cadenceId: idField(),
        contactIds: v.pipe(
            v.array(idField()),
            v.minLength(1, 'Choose at least one contact'),
            v.maxLength(MAX_ENROL_AT_ONCE, `Enrol at most ${MAX_ENROL_AT_ONCE} at a time`),
            v.transform(ids => [...new Set(ids)]),
        ),
    }),
    run: async (context, { cadenceId, contactIds }) => {
        const [cadence, contacts, members] = await Promise.all([
            context.get('cadences', cadenceId),
            context.findAll('contacts', contactIds),
            context.list(membersQuery()),
        ]);
        const names = new Map(members.map(({ id, name }) => [id, name])).set(context.uid, 'you');
        const nameOf = uid => names.get(uid) ?? 'a teammate';
        const emails = contacts.map(contact => contact?.email).filter(isEmail);

        return context.db.runTransaction(async transaction => {
            const obstacles = await readObstacles(context, transaction, emails);
            const skipped = [];
            for (const [index, contact] of contacts.entries()) {
                const reason = whySkipped(contact, obstacles, nameOf);
                if (reason) {
                    skipped.push({
                        id: contactIds[index],
                        name: contact?.name ?? 'Unknown',
                        reason,
                    });
                    continue;
                }
                const ref = context.collection('enrollments').doc();
                const enrollment = newEnrollment(context, cadence, contact);
                transaction.create(ref, enrollment);
                transaction.set(lockRef(context, contact.email), { enrollmentId: ref.id });
                obstacles.holders.set(addressIdOf(contact.email), enrollment);
            }
            const enrolled = contacts.length - skipped.length;
            countInCadence(context, transaction, cadence, 'enrolled', enrolled);
            return { enrolled, skipped };
        });
    },
};
