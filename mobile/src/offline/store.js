import { collectionPath } from '@tackline/domain';
import { AppError, offlineError } from '../api/errors';
import { callServer } from '../api/server';
import { createCache } from './cache';
import { createClock } from './clock';
import { openFollowUps } from './followUps';
import { followConnection } from './network';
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
    const { firebase, storage } = services;
    let erased = false;
    // A write that was on its way at sign-out must leave nothing behind when its answer comes.
    const shelf = name => createShelf(storage, uid, name, () => erased);
    const cache = createCache();
    const watchers = createWatchers(firebase.db, cache);
    const [setbacks, clock, stopStoring] = await Promise.all([
        openSetbacks(shelf('setbacks')),
        createClock(shelf('clock')),
        keepCacheStored(cache, shelf, watchers.isWatching),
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

    const makeRoom = () => Promise.all([shelf('cache').clear(), shelf('own').clear()]);
    const followUps = await openFollowUps({ services, uid, shelf: shelf('followUps'), makeRoom });
    const queue = await createQueue({
        shelf: shelf('queue'),
        makeRoom,
        send: createSender({ services, uid, cache, clock, setbacks, followUps, checkPlan }),
    });
    const overlay = createOverlay(queue);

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
        followUps.flush();
        return queue.flush();
    };

    const call = async (name, input = {}) => {
        await afterWritesNamedIn(queue, input);
        await afterWritesNamedIn(followUps, input).catch(() => {});
        return callServer(services, name, input);
    };

    const stopFollowing = followConnection(services, refresh);
    queue.flush();
    followUps.flush();

    const close = () => {
        closed = true;
        [
            stopFollowing,
            stopStoring,
            stopOwnSync,
            watchers.stop,
            queue.stop,
            followUps.stop,
        ].forEach(stop => stop());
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
        followUps,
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
            erased = true;
            return shelf().clear();
        },
    };
};
