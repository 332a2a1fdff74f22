import { draftsQuery, UNSENT_STATES } from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useBound, useList, useRecord } from './live';

const BLANK_DRAFT = {
    to: '',
    subject: '',
    body: '',
    contactId: null,
    opportunityId: null,
    companyId: null,
    state: 'draft',
};

export const useDraft = id => useRecord('drafts', id);

export const useOwnMail = sent =>
    useList(
        draftsQuery({
            ownerId: useSession().uid,
            states: sent ? ['sending', 'sent'] : UNSENT_STATES,
        }),
    );

const actions = {
    addDraft: (store, values) => store.create('drafts', { ...BLANK_DRAFT, ...values }),
    editDraft: (store, draft, values) => store.edit('drafts', draft, values),
    sendDraft: (store, draftId, mail) => store.call('sendDraft', { draftId, ...mail }),
};

export const useDraftActions = () => useBound(actions);
