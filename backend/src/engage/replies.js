import * as v from 'valibot';
import { idField } from '@tackline/domain';

const ONE_BATCH = 400;

/** Takes the replies that a thread had received by a time off the caller's Today. */
export const closeRepliesIn = async (context, writer, threadId, by = Infinity) => {
    const { docs } = await context
        .collection('replies')
        .where('ownerId', '==', context.uid)
        .where('threadId', '==', threadId)
        .where('open', '==', true)
        .limit(ONE_BATCH)
        .get();
    for (const { ref } of docs.filter(reply => reply.get('receivedAt') <= by)) {
        writer.update(ref, context.serverPatch('replies', {}, { open: false }));
    }
};

export const closeReplies = {
    input: v.object({ threadId: idField() }),
    run: async (context, { threadId }) => {
        await context.getOwned('drafts', threadId);
        const batch = context.db.batch();
        await closeRepliesIn(context, batch, threadId);
        await batch.commit();
    },
};
