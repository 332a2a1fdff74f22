import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { collectionPath } from '@tackline/domain';
import { AppError, offlineError } from '../api/errors';
import { callServer } from '../api/server';
import { createCache } from './cache';
import { createClock } from './clock';
import { createOverlay } from './overlay';
import { createQueue } from './queue';
import { createSender } from './sender';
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
    const [clock, stopStoring] = await Promise.all([
        createClock(shelf('clock')),
        keepCacheStored(cache, shelf('cache')),
    ]);

    const user = () => cache.peek('users', uid);
    const pathOf = collection => collectionPath(collection, { uid, teamId: user()?.teamId });

    const checkPlan = async () => {
        const sentAt = Date.now();
        const { serverTime, ...plan } = await callServer(services, 'getSubscription');
        cache.queryClient.setQueryData(PLAN_KEY, plan);
        await clock.adjust(serverTime, sentAt);
        return plan;
    };

    const deliver = createSender({ db: firebase.db, uid, cache, clock, checkPlan });
    const queue = await createQueue({
        shelf: shelf('queue'),
        makeRoom: shelf('cache').clear,
        send: async write => {
            await firebase.auth.authStateReady();
            if (!connectivity.isOnline() || firebase.auth.currentUser?.uid !== uid) {
                throw offlineError();
            }
            const outcome = await deliver(write);
            if (write.followUp && !outcome.refused) {
                await callServer(services, write.followUp.name, write.followUp.input).catch(
                    error => {
                        if (error.reason === 'offline') {
                            throw error;
                        }
                    },
                );
            }
            return outcome;
        },
    });
    const overlay = createOverlay(queue);
    const watchers = createWatchers(firebase.db, cache);

    const refresh = () => {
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
        [stopFollowing, stopStoring, watchers.stop, queue.stop].forEach(stop => stop());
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
