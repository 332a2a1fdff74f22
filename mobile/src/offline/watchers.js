import { hashKey } from '@tanstack/react-query';
import { listenToList, listenToRecord } from '../api/server';
import { listKey, recordKey } from './cache';
import { followPages } from './pages';

/** A listener outlives its screen by this long, so going back and forth costs no reads. */
const LINGER_MS = 120_000;

/** Runs the Firestore listeners of each query once, however many screens show it, into the cache. */
export const createWatchers = (db, cache) => {
    const watchers = new Map();
    // A list that is drawn ahead can ask for more before it is watched, and does not ask again.
    const askedEarly = new Map();

    const restartIfFailed = watcher => {
        if (watcher.failed) {
            watcher.failed = false;
            watcher.restart();
        }
    };

    const end = (watcher, hash) => {
        clearTimeout(watcher.timer);
        watcher.stop();
        watchers.delete(hash);
    };

    /** `follow(onError)` starts listening, and gives `{ stop, restart }`. */
    const watch = (key, follow) => {
        const hash = hashKey(key);
        const fail = () => {
            watcher.failed = true;
            cache.setFailed(key);
        };
        const watcher = watchers.get(hash) ?? { users: 0, ...follow(fail) };
        watchers.set(hash, watcher);
        clearTimeout(watcher.timer);
        watcher.users += 1;
        restartIfFailed(watcher);
        return () => {
            watcher.users -= 1;
            if (watcher.users === 0 && watchers.has(hash)) {
                watcher.timer = setTimeout(() => end(watcher, hash), LINGER_MS);
            }
        };
    };

    const extendList = (path, spec, size) => {
        const hash = hashKey(listKey(path, spec));
        const watcher = watchers.get(hash);
        if (watcher) {
            restartIfFailed(watcher);
            watcher.reach(Math.max(size, askedEarly.get(hash) ?? 0));
            askedEarly.delete(hash);
        } else {
            askedEarly.set(hash, size);
        }
    };

    return {
        watchList: (path, spec, size) => {
            const stop = watch(listKey(path, spec), onError =>
                followPages({
                    spec,
                    size,
                    listen: (count, after, onRows) =>
                        listenToList(db, path, spec, { size: count, after, onRows, onError }),
                    onRows: (rows, hasMore) => cache.setList(path, spec, rows, hasMore),
                }),
            );
            extendList(path, spec, size);
            return stop;
        },
        /** Has a list read on until it holds `size` rows. */
        extendList,
        watchRecord: (path, id) =>
            watch(recordKey(path, id), onError => {
                const onRecord = record => cache.setRecord(path, id, record);
                const listen = () => listenToRecord(db, path, id, onRecord, onError);
                let stop = listen();
                return { stop: () => stop(), restart: () => (stop = listen()) };
            }),
        isWatching: query => watchers.has(query.queryHash),
        /** Firestore ends a listener for good when it fails, as it does while a plan has lapsed. */
        restartFailed: () => watchers.forEach(restartIfFailed),
        stop: () => watchers.forEach(end),
    };
};
