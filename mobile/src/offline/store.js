import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { collectionPath } from '@tackline/domain';
import { AppError, offlineError } from '../api/errors';
import { callServer } from '../api/server';
import { createCache } from './cache';
import { createClock } from './clock';
import { createOverlay } from './overlay';
import { openOwnSet } from './ownSet';
import { createOwnSync } from './ownSync';
import { createQueue } from './queue';
import { createSender } from './sender';
import { openSetbacks } from './setbacks';
import { createShelf } from './shelf';
import { keepCacheStored } from './storedCache';
import { createWatchers } from './watchers';
import { createWriter } from './writer';

export const PLAN_KEY = ['stored', 'plan'];

/** Resolves once no write to a record that the input names is waiting. */
const afterWritesNamedIn = (queue, input) =>
    new Promise((resolve, reject) => {
        const text = JSON.stringify(input);
        const awaited = new Set(
            queue.waiting().filter(write => text.includes(`"${write.recordId}"`)),
        );
        if (awaited.size === 0) {
            resolve();
            return;
        }
        const stop = queue.onOutcome(({ write, refused, stalled }) => {
            const ours = awaited.delete(write);
            if (stalled || (ours && refused)) {
                stop();
                reject(stalled ? offlineError() : new AppError({ message: refused }));
            } else if (awaited.size === 0) {
                stop();
                resolve();
            }
        });
        queue.flush();
    });

/** Opens one person's data on this phone: their stored cache, their queue and their listeners. */
export const openStore = async (services, uid) => {
    const { firebase, storage, connectivity } = services;
    const shelf = name => createShelf(storage, uid, name);
    const cache = createCache();
    const [setbacks, clock, stopStoring] = await Promise.all([
        openSetbacks(shelf('setbacks')),
        createClock(shelf('clock')),
        keepCacheStored(cache, shelf),
    ]);

    const user = () => cache.peek('users', uid);
    const pathOf = collection => collectionPath(collection, { uid, teamId: user()?.teamId });

    const askForPlan = async () => {
        const sentAt = Date.now();
        const { serverTime, ...plan } = await callServer(services, 'getSubscription');
        const adjusted = clock.adjust(serverTime, sentAt);
        cache.queryClient.setQueryData(PLAN_KEY, plan);
        await adjusted;
        return plan;
    };
    let asking = null;
    const checkPlan = () => (asking ??= askForPlan().finally(() => (asking = null)));

    const queue = await createQueue({
        shelf: shelf('queue'),
        makeRoom: () => Promise.all([shelf('cache').clear(), shelf('own').clear()]),
        send: createSender({ services, uid, cache, clock, setbacks, checkPlan }),
    });
    const overlay = createOverlay(queue);
    const watchers = createWatchers(firebase.db, cache);

    // The offline set belongs to a team, which a person gets at sign-up and changes by invitation.
    let own = {};
    let closed = false;
    const stopOwnSync = () => own.sync?.then(sync => sync.stop());
    const ownSync = () => {
        const teamId = user()?.teamId;
        if (teamId && teamId !== own.teamId && !closed) {
            stopOwnSync();
            const sync = openOwnSet({ uid, teamId, cache, shelf }).then(ownSet =>
                createOwnSync({ db: firebase.db, uid, cache, clock, checkPlan, ownSet }),
            );
            own = { teamId, sync };
        }
        return own.sync;
    };
    await ownSync();

    const refresh = () => {
        ownSync()?.then(sync => sync.start());
        watchers.restartFailed();
        return queue.flush();
    };

    const call = async (name, input = {}) => {
        await afterWritesNamedIn(queue, input);
        return callServer(services, name, input);
    };

    // Telling Firestore spares it a backoff of up to a minute after the connection returns.
    const followConnection = () =>
        connectivity.isOnline()
            ? enableNetwork(firebase.db).then(refresh)
            : disableNetwork(firebase.db);
    const stopFollowing = connectivity.subscribe(followConnection);
    queue.flush();

    const close = () => {
        closed = true;
        [stopFollowing, stopStoring, stopOwnSync, watchers.stop, queue.stop].forEach(stop =>
            stop(),
        );
        if (!connectivity.isOnline()) {
            enableNetwork(firebase.db);
        }
    };

    return {
        ...createWriter({ uid, user, pathOf, cache, queue, overlay, clock }),
        uid,
        user,
        pathOf,
        shelf,
        cache,
        clock,
        queue,
        overlay,
        setbacks,
        watchers,
        checkPlan,
        refresh,
        call,
        close,
        db: firebase.db,

        /** Has the server delete a record, and drops it and its children from every list. */
        remove: async (collection, id) => {
            const { deleted } = await call('deleteRecord', { collection, id });
            deleted.forEach(each => cache.setRecord(pathOf(each.collection), each.id, null));
        },

        /** Closes the store and removes all that it kept on the phone. */
        erase: () => {
            close();
            return shelf().clear();
        },
    };
};
