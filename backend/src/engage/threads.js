const MAX_REFERENCES = 20;
const MESSAGE_ID = /^<[!-;=?-~]{1,250}>$/;

/** A thread's first mail keeps the Message-IDs that the next mail in it must refer to. */
export const addToThread = (context, writer, first, messageId) => {
    const [oldest, ...later] = new Set([...(first?.threadMessageIds ?? []), messageId]);
    if (first && MESSAGE_ID.test(messageId)) {
        writer.update(context.ref('drafts', first.id), {
            threadMessageIds: [oldest, ...later.slice(1 - MAX_REFERENCES)],
        });
    }
};
