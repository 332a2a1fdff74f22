import { FieldValue } from 'firebase-admin/firestore';
import { dealsWithContactQuery } from '@tackline/domain';
import { refuseIfTeammates } from '../records/teammates.js';

/** A deleted contact comes off its owner's deals, so that deal health counts only people who exist. */
export const unlinkContact = async (context, contact) => {
    const deals = await context.list(dealsWithContactQuery({ contactId: contact.id }));
    await refuseIfTeammates(context, deals, deal => `${contact.name} on the deal “${deal.name}”`);
    return () =>
        Promise.all(
            deals.map(({ id }) =>
                context.ref('opportunities', id).update({
                    contactIds: FieldValue.arrayRemove(contact.id),
                    syncedAt: FieldValue.serverTimestamp(),
                }),
            ),
        );
};
