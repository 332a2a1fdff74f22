import * as v from 'valibot';
import { chatMessagesQuery, chatTurns, idField, recordOf } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { addresseeOf } from './addressee.js';
import { modelFailure, spendModelAllowance } from './askModel.js';
import { askWithinBudget } from './askWithinBudget.js';
import { findBuyers } from './buyers.js';
import { readCitations } from './citations.js';
import { gatherContext } from './context.js';
import { chatInstructions } from './instructions.js';
import { blankReply, createReplyWriter, isOver, messagesOf, replyRef } from './replyWriter.js';

const HISTORY_LENGTH = 40;

// A first attempt may leave out its id, which is then the question's.
const attemptInput = v.object({
    conversationId: idField(),
    messageId: idField(),
    attemptId: v.optional(idField()),
});

const answer = async (context, { conversation, question, recent, writer }) => {
    const answered = chatTurns(recent, null, context.now()).filter(
        turn => turn.question.createdAt < question.createdAt && turn.reply.state === 'done',
    );
    const [gathered] = await Promise.all([
        gatherContext(context, conversation, question, answered.at(-1)?.reply.about),
        spendModelAllowance(context),
    ]);
    const exchanges = answered.map(turn => [
        { role: 'user', content: turn.question.text },
        { role: 'assistant', content: turn.reply.text },
    ]);
    const { text, model, sources } = await askWithinBudget(context, {
        task: 'chat',
        instructions: chatInstructions(question.action),
        material: { ...gathered, exchanges, question: question.text },
        signal: writer.signal,
        onText: (soFar, known) => writer.grow(() => readCitations(soFar, known)),
    });
    const cited = readCitations(text, sources);
    if (!cited.text) {
        throw modelFailure();
    }
    return {
        ...cited,
        model,
        about: gathered.subjects.map(({ type, record }) => ({ type, id: record.id })),
        addressee: addresseeOf(cited.text, gathered),
    };
};

/**
 * Answers a question by writing one assistant message in growing updates. Gives the finished
 * reply, or null when it was stopped. A question that has its answer is not asked again.
 */
export const copilotReply = {
    input: attemptInput,
    run: async (context, { conversationId, messageId, attemptId = messageId }) => {
        const { teamId } = context;
        const [conversation, question, earlier, recent] = await Promise.all([
            context.get('conversations', conversationId),
            context.get(messagesOf(conversationId), messageId),
            replyRef(context, conversationId, messageId).get(),
            context.list(chatMessagesQuery({ conversationId, teamId }), HISTORY_LENGTH),
        ]);
        if (question.role !== 'user') {
            throw new Refusal('invalid-argument', 'Only a question can be answered.');
        }
        if (isOver(earlier, attemptId)) {
            return earlier.get('state') === 'done' ? recordOf(earlier) : null;
        }

        const writer = createReplyWriter(context, question, attemptId, earlier);
        try {
            const fields = await (question.action === 'find_buyers'
                ? findBuyers(context, conversation)
                : answer(context, { conversation, question, recent, writer }));
            const reply = { ...fields, action: question.action ?? null, state: 'done' };
            return (await writer.finish(reply)) ? { ...reply, id: earlier.id } : null;
        } catch (error) {
            const reason = error.details?.reason ?? null;
            if (await writer.finish({ state: 'failed', reason, text: '', sources: [] })) {
                throw error;
            }
            return null;
        }
    },
};

/** Ends an attempt and keeps its words so far. It may arrive before the attempt has begun. */
export const stopCopilotReply = {
    input: attemptInput,
    run: (context, { conversationId, messageId, attemptId = messageId }) =>
        context.db.runTransaction(async transaction => {
            const question = await context.get(messagesOf(conversationId), messageId, transaction);
            const reply = await transaction.get(replyRef(context, conversationId, messageId));
            if (!isOver(reply, attemptId)) {
                const kept =
                    reply.get('attemptId') === attemptId
                        ? reply.data()
                        : blankReply(context, question, attemptId, reply);
                transaction.set(reply.ref, {
                    ...kept,
                    ...context.serverPatch('messages', {}, { state: 'stopped' }),
                });
            }
        }),
};
