import { addDays, dayOf, HOUR_MS, startOfDay } from '../common/dates.js';
import { clipText } from '../common/text.js';
import { fillMergeTags } from './mergeTags.js';
import { dueEnrollmentsQuery } from './queries.js';
import { MAX_SUBJECT_LENGTH } from './schemas.js';

// An enrollment's `done` lists the steps that were sent or skipped, as `{ id, dayOffset, day }`.
// What comes next is worked out from that and the cadence as it stands, so edits repeat nothing.

export const LIVE_ENROLLMENT_STATES = ['active', 'paused'];

export const isLiveEnrollment = enrollment => LIVE_ENROLLMENT_STATES.includes(enrollment?.state);

const stepAfter = ({ done, stepId }, steps) => {
    const last = done[done.length - 1];
    const positions = done.map(({ id }) => steps.findIndex(step => step.id === id));
    const ahead = steps.slice(Math.max(-1, ...positions) + 1);
    if (!last || steps.some(step => step.id === last.id)) {
        return ahead[0];
    }
    // The last step done has been deleted. One written in its place is not owed.
    return ahead.find(step => step.id === stepId || step.dayOffset > last.dayOffset);
};

/** The next `step`, its `index` and the `day` it is due, or null when none is left. */
export const nextCadenceStep = (enrollment, { steps }) => {
    const step = stepAfter(enrollment, steps);
    if (!step) {
        return null;
    }
    const last = enrollment.done[enrollment.done.length - 1];
    const gapAfter = ({ id, dayOffset }) =>
        Math.max(1, step.dayOffset - (steps.find(each => each.id === id)?.dayOffset ?? dayOffset));
    const planned = last
        ? addDays(last.day, gapAfter(last))
        : addDays(enrollment.startDay, step.dayOffset);
    const held = enrollment.hold?.until ?? planned;
    return { step, index: steps.indexOf(step), day: held > planned ? held : planned };
};

/** The fields that end an enrollment. `ending` says why. */
export const enrollmentEnding = ending => ({
    state: ending === 'replied' ? 'replied' : 'finished',
    ending,
    nextDueAt: null,
    problem: null,
});

/** The stored fields that say where an enrollment stands in its cadence. */
export const enrollmentPlan = (enrollment, cadence) => {
    const next = nextCadenceStep(enrollment, cadence);
    const copies = { cadenceName: cadence.name, stepCount: cadence.steps.length };
    return next
        ? {
              ...copies,
              currentStep: next.index,
              stepId: next.step.id,
              // Midday keeps the step on its day for a seller who travels.
              nextDueAt: startOfDay(next.day, enrollment.timeZone) + 12 * HOUR_MS,
          }
        : { ...copies, currentStep: copies.stepCount, ...enrollmentEnding('completed') };
};

export const stepsDueQuery = ({ uid, today, timeZone }) =>
    dueEnrollmentsQuery({
        ownerId: uid,
        state: 'active',
        before: startOfDay(addDays(today, 1), timeZone),
    });

export const stepDueDay = (enrollment, timeZone) => dayOf(enrollment.nextDueAt, timeZone);

/** A step has one draft, whichever device opens it, so it goes out once. */
export const stepDraftId = (enrollmentId, stepId) => `${enrollmentId}_${stepId}`;

export const replySubject = subject =>
    clipText(/^re:/i.test(subject) ? subject : `Re: ${subject}`, MAX_SUBJECT_LENGTH);

/** A step's subject and body for `people`. With no subject of its own it follows the first mail. */
export const fillCadenceStep = (step, { steps }, people, firstSubject) => {
    const follows = !step.subject.trim() && Boolean(firstSubject);
    const own = fillMergeTags(step.subject.trim() || steps[0].subject, people);
    return {
        subject: follows ? replySubject(firstSubject) : clipText(own, MAX_SUBJECT_LENGTH),
        body: fillMergeTags(step.body, people),
    };
};

export const stepDraftFields = (enrollment, cadence, step, people) => ({
    ...fillCadenceStep(step, cadence, people, enrollment.firstMail?.subject),
    to: enrollment.email,
    contactId: enrollment.contactId,
    companyId: enrollment.companyId,
    opportunityId: null,
    enrollmentId: enrollment.id,
    stepId: step.id,
    threadId: step.subject.trim() ? null : (enrollment.firstMail?.id ?? null),
});
