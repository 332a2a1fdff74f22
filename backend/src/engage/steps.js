import * as v from 'valibot';
import {
    addDays,
    dayField,
    dayOf,
    enrollmentPlan,
    formatDay,
    idField,
    isLiveEnrollment,
    MAX_DAY_OFFSET,
    neverWentOut,
    nextCadenceStep,
    stepDraftId,
} from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { deleteWithTombstone } from '../records/tombstones.js';
import { endedRefusal, patchEnrollment } from './enrollments.js';

/** A step is named by its draft's id, so a repeated call cannot fall on the step after it. */
export const stepInput = v.object({ enrollmentId: idField(), draftId: idField() });

const todayOf = context => dayOf(context.now(), context.user.timeZone);

/** The caller's `enrollment`, `cadence` and `step`, if that step is the next one and is due. */
export const dueStep = async (context, { enrollmentId, draftId }, transaction) => {
    const enrollment = await context.getOwned('enrollments', enrollmentId, transaction);
    if (enrollment.state !== 'active') {
        throw endedRefusal(enrollment);
    }
    const cadence = await context.get('cadences', enrollment.cadenceId);
    const next = nextCadenceStep(enrollment, cadence);
    if (!next || stepDraftId(enrollmentId, next.step.id) !== draftId) {
        throw new Refusal('failed-precondition', 'This is no longer the cadence’s next step.');
    }
    if (next.day > todayOf(context)) {
        throw new Refusal('failed-precondition', `This step waits until ${formatDay(next.day)}.`);
    }
    return { enrollment, cadence, step: next.step };
};

/** An enrollment's fields once a step has been sent or skipped today. */
export const afterStep = (context, enrollment, cadence, { id, dayOffset }) => {
    const progress = {
        done: [...enrollment.done, { id, dayOffset, day: todayOf(context) }],
        timeZone: context.user.timeZone,
        problem: null,
    };
    return cadence && isLiveEnrollment(enrollment)
        ? { ...progress, ...enrollmentPlan({ ...enrollment, ...progress }, cadence) }
        : progress;
};

export const skipStep = {
    input: stepInput,
    run: (context, input) =>
        context.db.runTransaction(async transaction => {
            const { enrollment, cadence, step } = await dueStep(context, input, transaction);
            const draft = await context.find('drafts', input.draftId, transaction);
            if (draft?.ownerId === context.uid) {
                if (!neverWentOut(draft)) {
                    throw new Refusal(
                        'failed-precondition',
                        'This step may have gone out already.',
                    );
                }
                deleteWithTombstone(context, transaction, 'drafts', draft);
            }
            const progress = afterStep(context, enrollment, cadence, step);
            patchEnrollment(context, transaction, enrollment, progress);
        }),
};

/** An enrollment's fields when its next step has to wait `until` a day. */
export const heldUntil = (enrollment, cadence, until, cause) => {
    const hold = enrollment.hold?.until > until ? enrollment.hold : { until, cause };
    return { hold, ...enrollmentPlan({ ...enrollment, hold }, cadence) };
};

export const snoozeStep = {
    input: v.object({ enrollmentId: idField(), until: dayField }),
    run: (context, { enrollmentId, until }) =>
        context.db.runTransaction(async transaction => {
            const enrollment = await context.getOwned('enrollments', enrollmentId, transaction);
            if (!isLiveEnrollment(enrollment)) {
                throw endedRefusal(enrollment);
            }
            if (until <= todayOf(context) || until > addDays(todayOf(context), MAX_DAY_OFFSET)) {
                throw new Refusal(
                    'invalid-argument',
                    'Choose a day from tomorrow to a year ahead.',
                );
            }
            const cadence = await context.get('cadences', enrollment.cadenceId);
            const held = heldUntil(enrollment, cadence, until, 'snoozed');
            patchEnrollment(context, transaction, enrollment, held);
        }),
};
