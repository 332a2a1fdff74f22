import { GrpcStatus } from 'firebase-admin/firestore';
import { clipText, plainReply, replyIdOf } from '@tackline/domain';

const WRITE_EVERY_MS = 500;
const PREVIEW_LENGTH = 140;
const CHANGED_MEANWHILE = [
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
];

export const messagesOf = conversationId => `conversations/${conversationId}/messages`;

export const replyRef = (context, conversationId, questionId) =>
    context.ref(messagesOf(conversationId), replyIdOf(questionId));

/** The data of an attempt's assistant message, before its first word. */
export const blankReply = (context, question, attemptId) =>
    context.newRecord('messages', {
        userId: context.uid,
        conversationId: question.conversationId,
        role: 'assistant',
        createdAt: question.createdAt + 1,
        action: question.action ?? null,
        attemptId,
        startedAt: context.now(),
        state: 'streaming',
        reason: null,
        text: '',
        sources: [],
    });

const previewOf = text =>
    clipText(
        plainReply(text.replace(/^(#+ .*| *[-*] )/gm, '')).replace(/\s+/g, ' '),
        PREVIEW_LENGTH,
    );

/**
 * Writes one attempt at a reply over the `earlier` snapshot of it. Each write demands that the
 * message is as this attempt left it. So a Stop, a retry or a delete ends the attempt: `signal`
 * aborts, and nothing more is written.
 */
export const createReplyWriter = (context, question, attemptId, earlier) => {
    const ended = new AbortController();
    let lastUpdateTime = earlier.updateTime;
    let writes = Promise.resolve();
    let waiting = null;
    let pause = null;

    const commit = async (fields, conversationFields) => {
        const data = context.serverPatch('messages', {}, fields);
        const batch = lastUpdateTime
            ? context.db.batch().update(earlier.ref, data, { lastUpdateTime })
            : context.db.batch().create(earlier.ref, data);
        if (conversationFields) {
            batch.update(
                context.ref('conversations', question.conversationId),
                context.serverPatch('conversations', {}, conversationFields),
            );
        }
        [{ writeTime: lastUpdateTime }] = await batch.commit();
    };

    const write = (...changes) =>
        (writes = writes
            .then(() => !ended.signal.aborted && commit(...changes))
            .catch(error => ended.abort(error)));

    const flush = () => {
        const fields = waiting?.();
        waiting = null;
        pause = fields?.text ? setTimeout(flush, WRITE_EVERY_MS) : null;
        if (pause) {
            write(fields);
        }
    };

    write(blankReply(context, question, attemptId), { updatedAt: context.now() });

    return {
        signal: ended.signal,

        /** Writes what `read()` gives: the first words at once, later ones twice a second. */
        grow: read => {
            waiting = read;
            if (!pause) {
                flush();
            }
        },

        /** Writes the last state. Gives false when the attempt had been ended from outside. */
        finish: async fields => {
            clearTimeout(pause);
            await write(fields, fields.text && { preview: previewOf(fields.text) });
            const { aborted, reason } = ended.signal;
            if (aborted && !CHANGED_MEANWHILE.includes(reason.code)) {
                throw reason;
            }
            return !aborted;
        },
    };
};
