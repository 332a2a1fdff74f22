import { clipText, plainReply, replyIdOf } from '@tackline/domain';
import { lostRace } from '../core/lostRace.js';

const WRITE_EVERY_MS = 500;
const PREVIEW_LENGTH = 140;
const REMEMBERED_ATTEMPTS = 20;

export const messagesOf = conversationId => `conversations/${conversationId}/messages`;

export const replyRef = (context, conversationId, questionId) =>
    context.ref(messagesOf(conversationId), replyIdOf(questionId));

/** Calls arrive in any order, so one may find its attempt answered, stopped or replaced by a retry. */
export const isOver = (reply, attemptId) =>
    reply.get('state') === 'done' ||
    (reply.get('attemptId') === attemptId
        ? reply.get('state') === 'stopped'
        : reply.get('attemptIds')?.includes(attemptId));

/** The data that an attempt writes over the `earlier` snapshot, before its first word. */
export const blankReply = (context, question, attemptId, earlier) =>
    context.newRecord('messages', {
        userId: context.uid,
        conversationId: question.conversationId,
        role: 'assistant',
        createdAt: question.createdAt + 1,
        action: question.action ?? null,
        attemptId,
        attemptIds: [...(earlier.get('attemptIds') ?? [question.id]), attemptId].slice(
            -REMEMBERED_ATTEMPTS,
        ),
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
    let lastUpdateTime;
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

    // The attempt that this one replaces, or its Stop, may have written since the snapshot.
    const begin = reply => {
        lastUpdateTime = reply.updateTime;
        const blank = blankReply(context, question, attemptId, reply);
        return commit(blank, { updatedAt: context.now() }).catch(async error => {
            const latest = await reply.ref.get();
            const changed = latest.exists && !lastUpdateTime?.isEqual(latest.updateTime);
            return changed && !isOver(latest, attemptId) ? begin(latest) : Promise.reject(error);
        });
    };

    const inTurn = write =>
        (writes = writes
            .then(() => !ended.signal.aborted && write())
            .catch(error => ended.abort(error)));

    const flush = () => {
        const fields = waiting?.();
        waiting = null;
        pause = fields?.text ? setTimeout(flush, WRITE_EVERY_MS) : null;
        if (pause) {
            inTurn(() => commit(fields));
        }
    };

    inTurn(() => begin(earlier));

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
            await inTurn(() => commit(fields, fields.text && { preview: previewOf(fields.text) }));
            const { aborted, reason } = ended.signal;
            if (aborted && !lostRace(reason)) {
                throw reason;
            }
            return !aborted;
        },
    };
};
