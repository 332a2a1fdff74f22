import { setTimeout as sleep } from 'node:timers/promises';

/** MediaStore in memory. Set `failure` to an error that every call throws, or `delayMs`. */
export const createFakeMediaStore = () => {
    const files = new Map();

    const answer = async signal => {
        store.calls += 1;
        await sleep(store.delayMs, undefined, { signal });
        if (store.failure) {
            throw store.failure;
        }
    };

    const store = {
        files,
        calls: 0,
        delayMs: 0,
        failure: null,
        put: async (file, { onProgress, signal } = {}) => {
            const key = `file-${store.calls}`;
            onProgress?.(0.5);
            await answer(signal);
            files.set(key, await file.read());
            return key;
        },
        get: async key => {
            await answer();
            if (!files.has(key)) {
                throw new Error('Not found');
            }
            return `memory:${key}`;
        },
        remove: async key => {
            await answer();
            files.delete(key);
        },
    };
    return store;
};
