import { activityAbout, clipText, documentsQuery, MAX_NAME_LENGTH } from '@tackline/domain';
import { useRecentJobs } from './jobs';
import { useBound, useList, useRecord } from './live';

const RECENT_GENERATIONS = 10;

export const useDocument = id => useRecord('documents', id);

export const useDocuments = kind => useList(documentsQuery({ kind }));

/** The seller's generations that are under way or have failed. */
export const useOpenGenerations = () =>
    useRecentJobs('generate', RECENT_GENERATIONS).filter(job => job.state !== 'done');

const indexing = id => ({ name: 'indexDocument', input: { id } });

const actions = {
    addDocument: (store, { id = store.newId(), kind, title, text }) =>
        store.create(
            'documents',
            { kind, title: clipText(title, MAX_NAME_LENGTH), text, description: '', sourceIds: [] },
            {
                id,
                activity: document => activityAbout('saved', 'document', document),
                followUp: indexing(id),
            },
        ),
    editDocument: (store, document, values) =>
        store.edit('documents', document, values, { followUp: indexing(document.id) }),
    rereadSource: (store, { id }) => store.call('rereadSource', { id }),
    startGeneration: async (store, choices) =>
        (await store.call('generateDocument', choices)).jobId,
    discardGeneration: (store, jobId) => store.call('discardGeneration', { jobId }),
    draftBrandVoice: (store, sourceIds) => store.call('draftBrandVoice', { sourceIds }),
};

export const useDocumentActions = () => useBound(actions);
