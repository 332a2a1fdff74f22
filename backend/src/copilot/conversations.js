import * as v from 'valibot';
import { chunk, conversationsQuery, idField } from '@tackline/domain';
import { messagesOf } from './replyWriter.js';

const input = v.object({ id: idField() });

// In both, the record goes last, so that a cut-off delete can be repeated.

export const deleteConversation = {
    input,
    run: async (context, { id }) => {
        await context.get('conversations', id);
        await context.db.recursiveDelete(context.collection(messagesOf(id)));
        await context.ref('conversations', id).delete();
    },
};

/** Deletes a folder and keeps its conversations, in no folder. */
export const deleteFolder = {
    input,
    run: async (context, { id }) => {
        await context.get('folders', id);
        const filed = await context.list(
            conversationsQuery({ teamId: context.teamId, folderId: id }),
        );
        for (const group of chunk(filed, 400)) {
            const batch = context.db.batch();
            for (const conversation of group) {
                batch.update(
                    context.ref('conversations', conversation.id),
                    context.serverPatch('conversations', conversation, { folderId: null }),
                );
            }
            await batch.commit();
        }
        await context.ref('folders', id).delete();
    },
};
