import { chatMessagesQuery, clipText, conversationsQuery } from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useBound, useList, useRecord } from './live';

const TITLE_LENGTH = 60;

export const useConversation = id => useRecord('conversations', id);

export const useConversations = () => useList(conversationsQuery({ teamId: useSession().teamId }));

/** Newest first. */
export const useChatMessages = conversationId => {
    const { teamId } = useSession();
    return useList(conversationId ? chatMessagesQuery({ conversationId, teamId }) : null);
};

const actions = {
    startConversation: (
        store,
        question,
        { contextType = null, contextId = null, contextName = '' },
    ) =>
        store.create('conversations', {
            userId: store.uid,
            folderId: null,
            title: clipText(question, TITLE_LENGTH),
            contextType,
            contextId,
            contextName,
        }),
    addQuestion: (store, conversationId, text) =>
        store.create(`conversations/${conversationId}/messages`, {
            userId: store.uid,
            conversationId,
            role: 'user',
            text,
        }),
    requestReply: (store, question) =>
        store.call('copilotReply', {
            conversationId: question.conversationId,
            messageId: question.id,
        }),
};

export const useChatActions = () => useBound(actions);
