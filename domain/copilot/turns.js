import { COPILOT_TIMEOUT_MS } from './messages.js';

/** A question has one reply, which each attempt writes over. So a retry repeats nothing. */
export const replyIdOf = questionId => `${questionId}-reply`;

const STARTING = { state: 'streaming', text: '', sources: [] };

const latestAttempt = (question, stored, attempt) => {
    if (attempt && stored?.attemptId === attempt.attemptId) {
        return stored.state === 'streaming' ? { ...stored, ...attempt } : stored;
    }
    if (attempt && (!stored || stored.attemptId === attempt.replaces)) {
        return { ...STARTING, ...attempt };
    }
    return stored ?? { ...STARTING, attemptId: question.id, startedAt: question.createdAt };
};

const shownReply = (question, stored, attempt, now) => {
    const reply = stored?.state === 'done' ? stored : latestAttempt(question, stored, attempt);
    const late = reply.state === 'streaming' && now >= reply.startedAt + COPILOT_TIMEOUT_MS;
    return late || reply.state === 'failed' ? { ...reply, ...STARTING, state: 'failed' } : reply;
};

/**
 * Pairs each question with the reply to show, whose state is 'streaming', 'done', 'stopped' or
 * 'failed'. `attempt` is what this phone knows ahead of the server: `{ questionId, attemptId,
 * startedAt }`, the attempt that it `replaces`, and its `state` and `reason` once it has ended.
 */
export const chatTurns = (messages, attempt, now) => {
    const byId = new Map(messages.map(message => [message.id, message]));
    return messages
        .filter(message => message.role === 'user')
        .sort((a, b) => a.createdAt - b.createdAt)
        .map(question => ({
            question,
            reply: shownReply(
                question,
                byId.get(replyIdOf(question.id)),
                attempt?.questionId === question.id && attempt,
                now,
            ),
        }));
};
