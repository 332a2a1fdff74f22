import { useEffect, useRef, useState } from 'react';
import {
    chatTurns,
    COLLECTION_OF_TYPE,
    conversationTitle,
    COPILOT_TIMEOUT_MS,
} from '@tackline/domain';
import { useChatActions, useChatMessages, useConversation } from '../../src/api/conversations';
import { useRecord } from '../../src/api/live';

/** Renders again once a reply's time is up, as nothing else may happen by then. */
const useDeadline = (deadline, now) => {
    const [checks, setChecks] = useState(0);
    useEffect(() => {
        const timer = deadline && setTimeout(() => setChecks(checks + 1), deadline - now());
        return () => clearTimeout(timer);
    }, [deadline, now, checks]);
};

/**
 * One conversation, which is created by its first question. `onStarted` then gets its id, and
 * `onAnswered(reply, conversation)` hears of each reply that this phone asked for.
 */
export const useChat = (params, { onStarted, onAnswered }) => {
    const { id, folderId = null, contextType = null, contextId = null } = params;
    const actions = useChatActions();
    const stored = useConversation(id);
    const messages = useChatMessages(id);
    const [chosen, setChosen] = useState({ contextType, contextId, contextName: '' });
    const [attempt, setAttempt] = useState(null);
    const adding = useRef(false);
    const stopping = useRef(null);

    const conversation = stored.record;
    const held = conversation ?? chosen;
    const focus = useRecord(COLLECTION_OF_TYPE[held.contextType], held.contextId);
    const chip = {
        contextType: held.contextId && held.contextType,
        contextId: held.contextId,
        contextName: focus.record?.name ?? held.contextName,
    };
    const turns = chatTurns(messages.rows, attempt, actions.now());
    const last = turns[turns.length - 1];
    const busy = last?.reply.state === 'streaming';
    useDeadline(busy && last.reply.startedAt + COPILOT_TIMEOUT_MS, actions.now);

    const request = async (chat, question, replaces) => {
        const attemptId = replaces ? actions.newAttemptId() : question.id;
        const started = { questionId: question.id, attemptId, replaces, startedAt: actions.now() };
        const end = outcome =>
            setAttempt(latest => (latest === started ? { ...started, ...outcome } : latest));
        setAttempt(started);
        // A Stop that arrived after this attempt had begun would end it too.
        await Promise.allSettled([stopping.current]);
        try {
            const reply = await actions.requestReply(question, attemptId);
            end(reply ?? { state: 'stopped' });
            if (reply) {
                onAnswered(reply, chat);
            }
        } catch ({ reason }) {
            end({ state: 'failed', reason });
        }
    };

    return {
        conversation,
        status: id ? stored.status : 'ready',
        messages,
        chip,
        focus,
        turns,
        busy,

        /** Resolves once the question is safe on the phone. Its reply follows. */
        ask: async asked => {
            if (adding.current) {
                return;
            }
            adding.current = true;
            try {
                const title = conversationTitle(asked, focus.record);
                const chat =
                    conversation ?? (await actions.startConversation({ ...chip, title, folderId }));
                request(chat, await actions.addQuestion(chat.id, asked));
                onStarted(chat.id);
            } finally {
                adding.current = false;
            }
        },

        retry: () => request(conversation, last.question, last.reply.attemptId),

        stop: () => {
            const { attemptId, replaces } = last.reply;
            setAttempt({ questionId: last.question.id, attemptId, replaces, state: 'stopped' });
            stopping.current = actions.stopReply(last.question, attemptId);
            return stopping.current;
        },

        setContext: (record, type) => {
            const fields = {
                contextType: type ?? null,
                contextId: record?.id ?? null,
                contextName: record?.name ?? '',
            };
            return conversation
                ? actions.editConversation(conversation, fields)
                : setChosen(fields);
        },
    };
};
