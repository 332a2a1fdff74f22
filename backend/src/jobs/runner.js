import { randomUUID } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { DAY_MS, isJobActive, MINUTE_MS, recordOf } from '@tackline/domain';
import { contextFor } from '../core/context.js';
import { asRefusal, Refusal } from '../core/Refusal.js';
import { workThrough } from '../core/workThrough.js';

/** A runner that has not renewed its lease for this long is dead, and the sweep takes over. */
const LEASE_MS = 90_000;
const RENEW_EVERY_MS = 20_000;
const RUN_BUDGET_MS = 7 * MINUTE_MS;
const KEEP_MS = 30 * DAY_MS;
const SWEEP_SIZE = 200;

/** An instance runs no more jobs at once than this, so that each may take 1 GB of its memory. */
export const JOBS_AT_ONCE = 4;

/**
 * Creates a job and gives its id; with `writer`, as part of that batch or transaction.
 *
 * The handler for `type` is called as `(context, job)` once per slice. It gives
 * `{ cursor, progress }` to be called again with that cursor, or `{ done: true, result }`. A slice
 * may run twice, so it must be safe to repeat. A Refusal fails the job with its message; after any
 * other error the sweep tries the slice again.
 */
export const startJob = async (context, type, input = {}, writer) => {
    const ref = context.collection('jobs').doc();
    const job = context.newRecord('jobs', {
        type,
        input,
        state: 'queued',
        cursor: null,
        progress: null,
        attempts: 0,
        leaseUntil: context.now() + LEASE_MS,
        expiresAt: Timestamp.fromMillis(context.now() + KEEP_MS),
    });
    await (writer ? writer.create(ref, job) : ref.create(job));
    return ref.id;
};

/** The waits before a slice is tried again. Nobody would see that a job without an owner had failed. */
const retryMinutesOf = job => (job.ownerId ? [0, 0, 0] : [0, 0, 0, 10, 60, 360, 1440, 1440]);

const ended = (state, fields) => ({ state, ...fields, leaseUntil: FieldValue.delete() });

/** Leaves a job to the sweep, behind those that have waited longer. */
const released = ({ now }, minutes = 0) => ({
    state: minutes ? 'queued' : 'running',
    leaseId: null,
    leaseUntil: now() + minutes * MINUTE_MS,
});

/** Applies `decide(job)` to an active job in a transaction. Gives the changed job, or null. */
const changeJob = (services, ref, decide) =>
    services.db.runTransaction(async transaction => {
        const job = recordOf(await transaction.get(ref));
        const change = isJobActive(job) && decide(job);
        if (!change) {
            return null;
        }
        transaction.update(ref, {
            ...change,
            updatedAt: services.now(),
            syncedAt: FieldValue.serverTimestamp(),
        });
        return { ...job, ...change };
    });

const claim = (job, leaseId, now) => {
    if (job.state === 'running' && job.leaseUntil > now) {
        return null;
    }
    return job.attempts > retryMinutesOf(job).length
        ? ended('failed', { error: 'This kept failing on our side. Try again.' })
        : { state: 'running', leaseId, leaseUntil: now + LEASE_MS, attempts: job.attempts + 1 };
};

const runSlice = async (context, job, deadline) => {
    try {
        const {
            done,
            result = null,
            cursor = null,
            progress = job.progress,
        } = await context.registry.jobs[job.type](context, job);
        if (done) {
            return ended('done', { result, progress });
        }
        const lease =
            context.now() < deadline
                ? { attempts: 1, leaseUntil: context.now() + LEASE_MS }
                : { attempts: 0, ...released(context) };
        return { cursor, progress, ...lease };
    } catch (error) {
        const { message } = asRefusal(error, context.logger);
        return error instanceof Refusal
            ? ended('failed', { error: message })
            : released(context, retryMinutesOf(job)[job.attempts - 1]);
    }
};

/** Runs a job's slices while it holds the lease, until the deadline. A second runner does nothing. */
export const runJob = async (
    services,
    teamId,
    jobId,
    deadline = services.now() + RUN_BUDGET_MS,
) => {
    const ref = services.db.doc(`teams/${teamId}/jobs/${jobId}`);
    const leaseId = randomUUID();
    const changeHeld = change =>
        changeJob(services, ref, stored => stored.leaseId === leaseId && change);
    const renew = () =>
        changeHeld({ leaseUntil: services.now() + LEASE_MS }).catch(services.logger.warn);

    let job = await changeJob(services, ref, stored => claim(stored, leaseId, services.now()));
    const context = job && (await contextFor(services, teamId, job.ownerId));
    while (job?.state === 'running' && job.leaseId) {
        const renewals = setInterval(renew, RENEW_EVERY_MS).unref();
        const change = await runSlice(context, job, deadline);
        clearInterval(renewals);
        job = await changeHeld(change);
    }
};

/** Revives jobs whose runner died, ran out of time or never started. */
export const sweepJobs = async services => {
    const deadline = services.now() + RUN_BUDGET_MS;
    const { docs } = await services.db
        .collectionGroup('jobs')
        .where('leaseUntil', '<=', services.now())
        .limit(SWEEP_SIZE)
        .select('teamId')
        .get();
    await workThrough(services, docs, { atOnce: JOBS_AT_ONCE, deadline }, job =>
        runJob(services, job.get('teamId'), job.id, deadline),
    );
};
