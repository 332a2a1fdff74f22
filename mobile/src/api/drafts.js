import {
    contactMailQuery,
    draftsQuery,
    threadMailQuery,
    threadRepliesQuery,
} from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useBound, useList, useRecord } from './live';

export const BLANK_DRAFT = {
    to: '',
    subject: '',
    body: '',
    contactId: null,
    opportunityId: null,
    companyId: null,
};

export const useDraft = id => useRecord('drafts', id);

export const useOwnMail = states => useList(draftsQuery({ ownerId: useSession().uid, states }));

export const useContactMail = contactId =>
    useList(contactMailQuery({ contactId }), { pageSize: 5 });

/** What went out in a thread, and what came back to this seller. */
export const useThread = threadId => {
    const { uid } = useSession();
    return {
        mail: useList(threadId ? threadMailQuery({ threadId }) : null),
        replies: useList(threadId ? threadRepliesQuery({ ownerId: uid, threadId }) : null),
    };
};

const actions = {
    newDraftId: store => store.newId(),
    addDraft: (store, values, id) =>
        store.create('drafts', { ...BLANK_DRAFT, ...values, state: 'draft' }, { id }),
    editDraft: (store, draft, values) => store.edit('drafts', draft, values),
    removeDraft: (store, id) => store.remove('drafts', id),
    /** Gives the mail's `state` after the attempt, and the `error` when it is not 'sent'. */
    sendDraft: (store, draftId, mail) => store.call('sendDraft', { draftId, ...mail }),
    settleDraft: (store, draftId, wasSent) => store.call('settleDraft', { draftId, wasSent }),
    rewriteDraft: (store, request) => store.call('rewriteDraft', request),
    closeReplies: (store, threadId) => store.call('closeReplies', { threadId }),
};

export const useDraftActions = () => useBound(actions);
