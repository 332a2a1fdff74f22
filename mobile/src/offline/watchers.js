import { hashKey } from '@tanstack/react-query';
import { listenToList, listenToRecord } from '../api/server';
import { listKey, recordKey } from './cache';

/** A listener outlives its screen by this long, so going back and forth costs no reads. */
const LINGER_MS = 120_000;

/** Runs one Firestore listener per query, however many screens show it, into the cache. */
export const createWatchers = (db, cache) => {
    const watchers = new Map();

    const start = watcher => {
        const previous = watcher.stop;
        watcher.failed = false;
        watcher.stop = watcher.listen(watcher.size, () => {
            watcher.failed = true;
            cache.setFailed(watcher.key);
        });
        previous?.();
    };

    const end = (hash, watcher) => {
        clearTimeout(watcher.timer);
        watcher.stop();
        watchers.delete(hash);
    };

    const watch = (key, size, listen) => {
        const hash = hashKey(key);
        const watcher = watchers.get(hash) ?? { key, listen, size: 0, users: 0 };
        watchers.set(hash, watcher);
        clearTimeout(watcher.timer);
        watcher.users += 1;
        if (size > watcher.size || watcher.failed) {
            watcher.size = Math.max(size, watcher.size);
            start(watcher);
        }
        return () => {
            watcher.users -= 1;
            if (watcher.users === 0 && watchers.has(hash)) {
                watcher.timer = setTimeout(() => end(hash, watcher), LINGER_MS);
            }
        };
    };

    return {
        watchList: (path, spec, wanted) =>
            watch(listKey(path, spec), wanted, (size, onError) =>
                listenToList(
                    db,
                    path,
                    spec,
                    size,
                    rows => cache.setList(path, spec, rows, rows.length === size),
                    onError,
                ),
            ),
        watchRecord: (path, id) =>
            watch(recordKey(path, id), 1, (size, onError) =>
                listenToRecord(db, path, id, record => cache.setRecord(path, id, record), onError),
            ),
        isWatching: query => watchers.has(query.queryHash),
        /** Firestore ends a listener for good when it fails, as it does while a plan has lapsed. */
        restartFailed: () => watchers.forEach(watcher => watcher.failed && start(watcher)),
        stop: () => watchers.forEach((watcher, hash) => end(hash, watcher)),
    };
};
