import { daysBetween, countOf, formatNearDay, SUPPRESSION_CAUSES } from '@tackline/domain';

const STATES = {
    draft: { text: 'Draft', icon: 'create', tone: 'secondary' },
    sending: { text: 'Sending', icon: 'time', tone: 'blue' },
    sent: { text: 'Sent', icon: 'checkmark', tone: 'blue' },
    failed: { text: 'Failed', icon: 'alert-circle', tone: 'error' },
    unknown: { text: 'Not confirmed', icon: 'help-circle', tone: 'warning' },
};

/** The pill for what came of a mail, or what ended an enrollment. */
export const OUTCOME_LOOKS = {
    ...Object.fromEntries(
        Object.entries(SUPPRESSION_CAUSES).map(([cause, { label }]) => [
            cause,
            { text: label, icon: 'ban', tone: 'error' },
        ]),
    ),
    replied: { text: 'Replied', icon: 'arrow-undo', tone: 'success' },
    away: { text: 'Out of office', icon: 'airplane', tone: 'warning' },
    delayed: { text: 'Delayed', icon: 'time', tone: 'warning' },
    undelivered: { text: 'Not delivered', icon: 'alert-circle', tone: 'error' },
    completed: { text: 'Finished', icon: 'checkmark-done', tone: 'secondary' },
    removed: { text: 'Removed', icon: 'remove-circle', tone: 'secondary' },
};

export const mailLookOf = mail => OUTCOME_LOOKS[mail.outcome] ?? STATES[mail.state];

export const dueLookOf = (day, today) => {
    if (day < today) {
        return { text: `${countOf(daysBetween(day, today), 'day')} late`, tone: 'error' };
    }
    return { text: `Due ${formatNearDay(day, today).replace(/^To/, 'to')}`, tone: 'blue' };
};

export const stepPlaceOf = ({ currentStep, stepCount }) =>
    `Step ${currentStep + 1} of ${stepCount}`;
