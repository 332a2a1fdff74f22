import { FieldValue } from 'firebase-admin/firestore';
import { recordOf } from '@tackline/domain';

/** Takes a deleted contact off every deal, so that deal health counts only people who exist. */
export const unlinkContact = async (context, contact) => {
    const { docs } = await context
        .collection('opportunities')
        .where('contactIds', 'array-contains', contact.id)
        .get();
    const without = { contactIds: FieldValue.arrayRemove(contact.id) };
    await Promise.all(
        docs.map(deal =>
            deal.ref.update(context.serverPatch('opportunities', recordOf(deal), without)),
        ),
    );
};
