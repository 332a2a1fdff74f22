import { activityAbout, notesQuery } from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useNotes = targetId => useList(notesQuery({ targetId }), { pageSize: 10 });

export const useNote = id => useRecord('notes', id);

const actions = {
    addNote: async (store, targetType, target, text) => {
        const activity = activityAbout('added a note on', targetType, target);
        const note = await store.create(
            'notes',
            { targetType, targetId: target.id, companyId: activity.companyId, text },
            { activity: () => activity },
        );
        if (targetType === 'opportunity' && target.ownerId === store.uid) {
            await store.edit('opportunities', target, { lastActivityAt: note.createdAt });
        }
        return note;
    },
    editNote: (store, note, text) => store.edit('notes', note, { text }),
};

export const useNoteActions = () => useBound(actions);
