import { useSyncExternalStore } from 'react';
import { useStore } from '../context/SessionContext';
import { useMediaStore } from './media';
import { createUploader } from './uploader';

// One for each signed-in store, so that an upload outlives the screen that started it.
const uploaders = new WeakMap();

/** The seller's uploads that are not documents yet: their `rows`, `start`, `retry` and `discard`. */
export const useUploads = () => {
    const store = useStore();
    const mediaStore = useMediaStore();
    if (!uploaders.has(store)) {
        const addSource = input => store.call('addSource', input);
        const shelf = store.shelf('uploads');
        uploaders.set(store, createUploader({ mediaStore, addSource, shelf, newId: store.newId }));
    }
    const { rows, subscribe, ...actions } = uploaders.get(store);
    return { ...actions, rows: useSyncExternalStore(subscribe, rows) };
};
