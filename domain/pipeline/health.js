import { DAY_MS, daysBetween } from '../common/dates.js';
import { countOf } from '../common/text.js';
import { isOpenStage } from './stages.js';

const QUIET_DEAL_DAYS = 14;

const daysLate = (day, today) => day && day < today && countOf(daysBetween(day, today), 'day');

/** Kind → its reason, or nothing when the deal passes. The most pressing comes first. */
const RULES = {
    overdue: (deal, { today }) => {
        const late = daysLate(deal.closeDate, today);
        return late && `${late} past its close date`;
    },
    quiet: (deal, { now }) => {
        const touchedAt = Math.max(deal.updatedAt, deal.lastActivityAt ?? 0);
        const days = Math.floor((now - touchedAt) / DAY_MS);
        return days >= QUIET_DEAL_DAYS && `Quiet for ${countOf(days, 'day')}`;
    },
    step_overdue: (deal, { today }) => {
        const late = deal.nextStep && daysLate(deal.nextStepDate, today);
        return late && `Next step is ${late} late`;
    },
    no_contact: deal => !deal.contactIds?.length && 'No contact',
    no_next_step: deal => !deal.nextStep && 'No next step',
    one_contact: deal => deal.contactIds?.length === 1 && 'Only one contact',
};

/** What is wrong with an open deal, as `[{ kind, reason }]`. A closed deal needs nothing. */
export const dealHealth = (deal, moment) =>
    isOpenStage(deal.stage)
        ? Object.entries(RULES)
              .map(([kind, rule]) => ({ kind, reason: rule(deal, moment) }))
              .filter(({ reason }) => reason)
        : [];
