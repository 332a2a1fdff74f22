import { activityAbout, clipText, documentsQuery, MAX_NAME_LENGTH } from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useDocument = id => useRecord('documents', id);

export const useDocuments = kind => useList(documentsQuery({ kind }));

const indexing = id => ({ name: 'indexDocument', input: { id } });

const actions = {
    addDocument: (store, { kind, title, text }) => {
        const id = store.newId();
        return store.create(
            'documents',
            { kind, title: clipText(title, MAX_NAME_LENGTH), text, description: '', sourceIds: [] },
            {
                id,
                activity: document => activityAbout('saved', 'document', document),
                followUp: indexing(id),
            },
        );
    },
    editDocument: (store, document, values) =>
        store.edit('documents', document, values, { followUp: indexing(document.id) }),
};

export const useDocumentActions = () => useBound(actions);
