import { liveEnrollments, removeEnrollments } from './enrollments.js';
import { ownMailboxOf, removeMailbox } from './mailboxes.js';
import { mailTokens } from './mailTokens.js';

/** Their mailbox goes, their cadences stop, and their address comes off the mail that stays. */
export const onMemberLeaving = async (context, { uid, heirId }) => {
    // By now they may have connected one in their next team.
    if ((await ownMailboxOf(context))?.teamId === context.teamId) {
        await removeMailbox(context);
    }
    await removeEnrollments(context, await liveEnrollments(context, 'ownerId', uid));

    const leftovers = heirId
        ? context
              .collection('drafts')
              .where('ownerId', '==', uid)
              .where('fromOwnMailbox', '==', true)
        : mailTokens(context).where('teamId', '==', context.teamId);
    const writer = context.db.bulkWriter();
    const writes = (await leftovers.select().get()).docs.map(({ ref }) =>
        heirId
            ? writer.update(ref, context.serverPatch('drafts', {}, { from: '' }))
            : writer.delete(ref),
    );
    await Promise.all([...writes, writer.close()]);
};
