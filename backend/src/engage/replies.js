import * as v from 'valibot';
import { idField } from '@tackline/domain';

const ONE_BATCH = 400;

/** Takes a thread's replies off the caller's Today. */
export const closeRepliesIn = async (context, threadId) => {
    const { docs } = await context
        .collection('replies')
        .where('ownerId', '==', context.uid)
        .where('threadId', '==', threadId)
        .where('open', '==', true)
        .limit(ONE_BATCH)
        .get();
    const batch = context.db.batch();
    docs.forEach(({ ref }) =>
        batch.update(ref, context.serverPatch('replies', {}, { open: false })),
    );
    await batch.commit();
};

export const closeReplies = {
    input: v.object({ threadId: idField() }),
    run: async (context, { threadId }) => {
        await context.getOwned('drafts', threadId);
        await closeRepliesIn(context, threadId);
    },
};
