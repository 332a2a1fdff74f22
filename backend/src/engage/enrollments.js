import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
    addressIdOf,
    chunk,
    enrollmentEnding,
    enrollmentPlan,
    idField,
    isLiveEnrollment,
    LIVE_ENROLLMENT_STATES,
    recordOf,
    sameValue,
} from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { startJob } from '../jobs/runner.js';
import { afterId } from '../records/pages.js';
import { refuseIfTeammates } from '../records/teammates.js';

const PAGE = 200;

/** Names an address's latest enrollment. It holds the address for as long as that one is live. */
export const lockRef = (context, email) => context.ref('enrollmentLocks', addressIdOf(email));

export const latestEnrollmentOf = async (context, email, transaction) => {
    const lock = await context.find('enrollmentLocks', addressIdOf(email), transaction);
    return lock && context.find('enrollments', lock.enrollmentId, transaction);
};

export const patchEnrollment = (context, writer, enrollment, fields) =>
    writer.update(
        context.ref('enrollments', enrollment.id),
        context.serverPatch('enrollments', enrollment, { ...fields, updatedAt: context.now() }),
    );

/**
 * Adds to one of a cadence's `counts`, unless the cadence is gone. A whole team sends from one
 * cadence, so it is read outside transactions, where one sender's lock would hold up all the others.
 */
export const countInCadence = (context, writer, cadence, name, amount = 1) =>
    cadence &&
    writer.update(
        context.ref('cadences', cadence.id),
        context.serverPatch('cadences', cadence, {
            [`counts.${name}`]: FieldValue.increment(amount),
        }),
    );

/** An answer to the last step comes after the enrollment has finished, and still counts. */
export const awaitsReply = enrollment =>
    isLiveEnrollment(enrollment) || enrollment?.ending === 'completed';

/** Reads what it needs, and gives the function that moves an enrollment to replied. */
export const prepareReplied = async (context, transaction, enrollment) => {
    const cadence = await context.find('cadences', enrollment.cadenceId);
    return () => {
        patchEnrollment(context, transaction, enrollment, enrollmentEnding('replied'));
        countInCadence(context, transaction, cadence, 'replied');
    };
};

export const endedRefusal = ({ state, contactName }) =>
    new Refusal(
        'failed-precondition',
        {
            replied: `${contactName} has replied, so the cadence has stopped.`,
            paused: `The cadence is paused for ${contactName}.`,
        }[state] ?? `The cadence has ended for ${contactName}.`,
    );

const CHANGES = {
    pause: { state: 'paused' },
    resume: { state: 'active' },
    remove: enrollmentEnding('removed'),
    replied: enrollmentEnding('replied'),
};

export const changeEnrollment = {
    input: v.object({ enrollmentId: idField(), change: v.picklist(Object.keys(CHANGES)) }),
    run: (context, { enrollmentId, change }) =>
        context.db.runTransaction(async transaction => {
            const enrollment = await context.getOwned('enrollments', enrollmentId, transaction);
            if (change === 'replied' && awaitsReply(enrollment)) {
                (await prepareReplied(context, transaction, enrollment))();
            } else if (isLiveEnrollment(enrollment)) {
                patchEnrollment(context, transaction, enrollment, CHANGES[change]);
            } else if (enrollment.state !== CHANGES[change].state) {
                throw endedRefusal(enrollment);
            }
        }),
};

const liveQuery = (context, field, value) =>
    context
        .collection('enrollments')
        .where(field, '==', value)
        .where('state', 'in', LIVE_ENROLLMENT_STATES);

export const liveEnrollments = async (context, field, value) =>
    (await liveQuery(context, field, value).get()).docs.map(recordOf);

export const removeEnrollments = async (context, enrollments) => {
    for (const group of chunk(enrollments, PAGE)) {
        const batch = context.db.batch();
        group.forEach(each => patchEnrollment(context, batch, each, CHANGES.remove));
        await batch.commit();
    }
};

/** The `beforeDelete` hook for the records that enrollments name in `field`. */
export const endEnrollmentsBy = field => async (context, record) => {
    const live = await liveEnrollments(context, field, record.id);
    await refuseIfTeammates(context, live, each => `${each.contactName} in ${each.cadenceName}`);
    return () => removeEnrollments(context, live);
};

export const replanCadence = {
    input: v.object({ cadenceId: idField() }),
    run: async (context, { cadenceId }) => {
        await context.getOwned('cadences', cadenceId);
        return { jobId: await startJob(context, 'replanCadence', { cadenceId }) };
    },
};

/** Brings a page of a cadence's live enrollments in line with its edited steps. */
export const replanSlice = (context, { input: { cadenceId }, cursor }) =>
    context.db.runTransaction(async transaction => {
        const cadence = await context.find('cadences', cadenceId, transaction);
        const page = afterId(liveQuery(context, 'cadenceId', cadenceId), cursor).limit(PAGE);
        const { docs } = await transaction.get(page);
        for (const enrollment of cadence ? docs.map(recordOf) : []) {
            const plan = enrollmentPlan(enrollment, cadence);
            if (Object.keys(plan).some(field => !sameValue(plan[field], enrollment[field]))) {
                patchEnrollment(context, transaction, enrollment, plan);
            }
        }
        return docs.length < PAGE ? { done: true } : { cursor: docs.at(-1).id };
    });
