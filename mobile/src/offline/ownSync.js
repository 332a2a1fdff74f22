import {
    collectionPath,
    OFFLINE_CLOSED_DEALS,
    OFFLINE_OPEN_DEALS,
    offlineClosedDealsQuery,
    offlineOpenDealsQuery,
    ownDealChangesQuery,
    TOMBSTONE_LIFE_MS,
    tombstonesQuery,
} from '@tackline/domain';
import { fetchRows, listenToList } from '../api/server';
import { advanceCursor, cursorsAt, MAX_CHANGES, sinceCursor } from './cursors';
import { createRelatedSync } from './ownRelated';

/** The least time between two tries, so that a long import does not cause reload after reload. */
const PAUSE_MS = 15_000;

/** Fetches the offline set once, then follows only what has changed since, by `syncedAt`. */
export const createOwnSync = ({ db, uid, cache, clock, checkPlan, ownSet }) => {
    const { paths, state } = ownSet;
    const pathOf = name => collectionPath(name, { uid, teamId: ownSet.teamId });
    const related = createRelatedSync({ db, cache, clock, ownSet });
    let listeners = [];
    let running = null;
    let stopped = false;
    let triedAt = 0;
    let timer;

    const halt = () => {
        clearTimeout(timer);
        listeners.forEach(stop => stop());
        listeners = [];
        running = null;
    };

    const restartLater = () => {
        halt();
        if (!stopped) {
            timer = setTimeout(start, triedAt + PAUSE_MS - Date.now());
        }
    };

    const fetchDeals = async () => {
        const [open, closed] = await Promise.all([
            fetchRows(
                db,
                paths.opportunities,
                offlineOpenDealsQuery({ ownerId: uid, open: true }),
                OFFLINE_OPEN_DEALS + 1,
            ),
            fetchRows(
                db,
                paths.opportunities,
                offlineClosedDealsQuery({ ownerId: uid, open: false }),
                OFFLINE_CLOSED_DEALS + 1,
            ),
        ]);
        ownSet.setDeals([...open, ...closed], {});
    };

    // The deals show at once. Only the cursors wait for a Function to tell the server's time.
    let fetchedAt = null;
    const loadAll = async () => {
        if (!fetchedAt) {
            await fetchDeals();
            fetchedAt = triedAt;
        }
        await checkPlan();
        const cursors = cursorsAt(clock.lastServerTime() - Math.abs(Date.now() - fetchedAt));
        Object.assign(state, { cursors, companyIds: [], overtaken: false });
        fetchedAt = null;
    };

    const takeDeals = rows => {
        ownSet.setDeals([
            ...new Map([...ownSet.deals(), ...rows].map(deal => [deal.id, deal])).values(),
        ]);
        related.loadMissing();
    };

    const takeTombstones = rows => {
        for (const { collection, recordId, ownerId, cause, syncedAt } of rows) {
            const held = cache.peek(pathOf(collection), recordId);
            if (held?.syncedAt < syncedAt && (cause === 'deleted' || held.ownerId === ownerId)) {
                // Whose a reassigned record now is shows when its own listener answers.
                const handedOn = { ...held, ownerId: 'teammate', syncedAt: held.syncedAt + 0.001 };
                cache.setRecord(
                    pathOf(collection),
                    recordId,
                    cause === 'deleted' ? null : handedOn,
                );
            }
        }
    };

    const follow = (name, changesQuery, take) => {
        const askedAt = clock.lastServerTime();
        const taken = new WeakSet();
        const onRows = rows => {
            const fresh = rows.filter(row => !taken.has(row));
            fresh.forEach(row => taken.add(row));
            if (fresh.length) {
                take(fresh);
            }
            if (rows.length === MAX_CHANGES) {
                // A listener that filled up little by little has kept up, and only starts anew.
                state.overtaken = fresh.length === MAX_CHANGES;
                restartLater();
            } else {
                advanceCursor(state, name, askedAt, rows);
            }
            ownSet.saveSoon();
        };
        const spec = changesQuery({ ownerId: uid, ...sinceCursor(state, name) });
        return listenToList(db, pathOf(name), spec, {
            size: MAX_CHANGES,
            onRows,
            onError: restartLater,
        });
    };

    const run = async () => {
        triedAt = Date.now();
        await ownSet.restored;
        if (
            !state.cursors ||
            state.overtaken ||
            clock.now() - state.cursors.tombstones > TOMBSTONE_LIFE_MS
        ) {
            await loadAll();
        }
        if (!stopped) {
            listeners = [
                follow('opportunities', ownDealChangesQuery, takeDeals),
                follow('tombstones', tombstonesQuery, takeTombstones),
            ];
            related.refresh();
        }
    };

    const start = () => {
        clearTimeout(timer);
        if (listeners.length) {
            related.refresh();
        } else if (!stopped) {
            running ??= run().catch(restartLater);
        }
    };

    return {
        start,
        stop: () => {
            stopped = true;
            halt();
            ownSet.stop();
        },
    };
};
