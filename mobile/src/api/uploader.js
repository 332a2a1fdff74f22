import { sourceFileProblem } from '@tackline/domain';
import { createSignal } from '../utils/signal';
import { AppError, asAppError } from './errors';

const INTERRUPTED = 'The upload was interrupted. Retry, and choose the file again.';

/**
 * Turns picked files into source documents, whichever screen is open. Each has a row, with its
 * document's id and a `state` of 'sending', 'checking', 'failed' or, when a retry cannot help,
 * 'refused'. The shelf keeps their names, so an upload that died with the app is not lost unseen.
 */
export const createUploader = ({ mediaStore, addSource, shelf, newId }) => {
    const changes = createSignal();
    let rows = [];

    const setRows = next => {
        rows = next;
        changes.emit();
    };
    const rowOf = id => rows.find(row => row.id === id);
    const change = (id, fields) =>
        setRows(rows.map(row => (row.id === id ? { ...row, ...fields } : row)));

    // A full phone must not stop an upload, and the server sweeps files that nothing kept.
    const ignore = () => {};
    const drop = id => {
        setRows(rows.filter(row => row.id !== id));
        shelf.remove([id]).catch(ignore);
    };

    const send = async id => {
        const { file, key: sentKey } = rowOf(id);
        const controller = new AbortController();
        change(id, { state: 'sending', progress: 0, controller });
        try {
            const key =
                sentKey ??
                (await mediaStore.put(file, {
                    signal: controller.signal,
                    onProgress: progress => change(id, { progress }),
                }));
            change(id, { state: 'checking', key });
            await addSource({ id, key, fileName: file.name });
            drop(id);
        } catch (thrown) {
            const error = asAppError(thrown);
            if (error.reason === 'bad_file') {
                drop(id);
                throw error;
            }
            change(id, {
                state: error.reason === 'wrong_content' ? 'refused' : 'failed',
                problem: error.message,
                ...(error.reason === 'file_gone' && { key: undefined }),
            });
        }
    };

    shelf.readAll().then(stored => {
        const lost = stored.filter(({ id }) => !rowOf(id));
        setRows([...rows, ...lost.map(row => ({ ...row, state: 'failed', problem: INTERRUPTED }))]);
    }, ignore);

    return {
        rows: () => rows,
        subscribe: changes.subscribe,

        /** Rejects, and leaves no row, for a file that is too large or unsupported. */
        start: async file => {
            const problem = sourceFileProblem(file);
            if (problem) {
                throw new AppError({ message: problem, reason: 'bad_file' });
            }
            const row = { id: newId(), name: file.name };
            setRows([{ ...row, file, state: 'sending', progress: 0 }, ...rows]);
            shelf.write({ [row.id]: row }).catch(ignore);
            await send(row.id);
        },

        retry: send,

        /** Cancels an upload, or clears a failed one away. */
        discard: id => {
            const { controller, key } = rowOf(id) ?? {};
            drop(id);
            controller?.abort();
            if (key) {
                mediaStore.remove(key).catch(ignore);
            }
        },
    };
};
