import * as v from 'valibot';
import { chatMessagesQuery, COPILOT_FAILURE, idField } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { gatherContext } from './context.js';
import { systemMessage } from './prompt.js';

const HISTORY_LENGTH = 20;
const WRITE_EVERY_MS = 500;
const INSTRUCTIONS =
    'You are the copilot of a B2B seller. Answer briefly and concretely. When asked for an email, ' +
    'start with a line "Subject: …" and follow it with the body alone.';

/** Answers a question by writing one assistant message in growing updates. */
export const copilotReply = {
    input: v.object({ conversationId: idField(), messageId: idField() }),
    run: async (context, { conversationId, messageId }) => {
        const spec = chatMessagesQuery({ conversationId, teamId: context.teamId });
        const conversation = await context.get('conversations', conversationId);
        const [question, recent, data] = await Promise.all([
            context.get(spec.collection, messageId),
            context.list(spec, HISTORY_LENGTH),
            gatherContext(context, conversation),
        ]);
        const history = recent
            .filter(
                message => message.createdAt <= question.createdAt && message.state !== 'failed',
            )
            .reverse()
            .map(message => ({ role: message.role, content: message.text }));

        let writes = Promise.resolve();
        let writtenAt = 0;
        const write = fields => {
            const reply = {
                conversationId,
                role: 'assistant',
                createdAt: question.createdAt + 1,
                ...fields,
            };
            writtenAt = context.now();
            writes = writes.then(() =>
                context
                    .ref(spec.collection, `${messageId}-reply`)
                    .set(context.newRecord('messages', reply)),
            );
            return writes;
        };

        try {
            const answer = await context.model.complete(
                [systemMessage({ task: 'chat', instructions: INSTRUCTIONS, data }), ...history],
                {
                    onText: text =>
                        context.now() - writtenAt >= WRITE_EVERY_MS &&
                        write({ text, state: 'streaming' }),
                },
            );
            await write({ ...answer, state: 'done' });
        } catch (error) {
            context.logger.warn(error.message);
            await write({ text: '', state: 'failed' });
            throw new Refusal('aborted', COPILOT_FAILURE);
        }
    },
};
