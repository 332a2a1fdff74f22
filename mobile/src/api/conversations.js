import { useMemo, useState } from 'react';
import { chatFoldersQuery, chatMessagesQuery, conversationsQuery } from '@tackline/domain';
import { useSession, useStore } from '../context/SessionContext';
import { useBound, useList, useRecord } from './live';

const UNSENT_KEY = ['stored', 'unsentQuestions'];

export const useConversation = id => useRecord('conversations', id);

/** All conversations or those in one folder, last used first. */
export const useConversations = folderId =>
    useList(conversationsQuery({ teamId: useSession().teamId, folderId }));

export const useFolders = () => {
    const list = useList(chatFoldersQuery({ teamId: useSession().teamId }), { pageSize: 100 });
    const rows = useMemo(
        () => [...list.rows].sort((a, b) => a.name.localeCompare(b.name)),
        [list.rows],
    );
    return { ...list, rows };
};

/** Newest first. */
export const useChatMessages = conversationId => {
    const { teamId } = useSession();
    return useList(conversationId ? chatMessagesQuery({ conversationId, teamId }) : null);
};

/** The text in a chat's input, which is kept under `key` until it is sent. */
export const useUnsentQuestion = key => {
    const { queryClient } = useStore().cache;
    const [text, setText] = useState(() => queryClient.getQueryData(UNSENT_KEY)?.[key] ?? '');
    const change = next => {
        setText(next);
        queryClient.setQueryData(UNSENT_KEY, all => ({ ...all, [key]: next || undefined }));
    };
    return [text, change];
};

const attemptAt = (question, attemptId) => ({
    conversationId: question.conversationId,
    messageId: question.id,
    attemptId,
});

const deleting =
    (callable, collection) =>
    async (store, { id }) => {
        await store.call(callable, { id });
        store.cache.setRecord(store.pathOf(collection), id, null);
    };

const actions = {
    now: store => store.clock.now(),
    newAttemptId: store => store.newId(),
    startConversation: (store, fields) =>
        store.create('conversations', {
            userId: store.uid,

            ...fields,
        }),
    editConversation: (store, conversation, values) =>
        store.edit('conversations', conversation, values),
    deleteConversation: deleting('deleteConversation', 'conversations'),
    addFolder: (store, name) => store.create('folders', { userId: store.uid, name }),
    renameFolder: (store, folder, name) => store.edit('folders', folder, { name }),
    deleteFolder: deleting('deleteFolder', 'folders'),
    addQuestion: (store, conversationId, { text, action = null }) =>
        store.create(`conversations/${conversationId}/messages`, {
            userId: store.uid,
            conversationId,
            role: 'user',
            text,
            action,
        }),
    requestReply: (store, ...attempt) => store.call('copilotReply', attemptAt(...attempt)),
    stopReply: (store, ...attempt) => store.call('stopCopilotReply', attemptAt(...attempt)),
    proposeDebrief: (store, deal, text) =>
        store.call('proposeDebrief', { opportunityId: deal.id, text }),
};

export const useChatActions = () => useBound(actions);
