import { dayOf, daysBetween } from '../common/dates.js';
import { formatMoneyShort } from '../common/money.js';
import { clipText, countOf, joinFacts } from '../common/text.js';
import { stepDueDay } from '../engage/enrollments.js';
import { dealHealth } from '../pipeline/health.js';
import { STAGE_ODDS } from '../pipeline/stages.js';

export const MAX_NEXT_ACTIONS = 12;
const COACHED_SIGNAL_DAYS = 14;

// Each further action of a kind counts for this much less, so that one backlog hides no other.
const REPEAT_PENALTY = 8;
const MAX_AGE_POINTS = 10;

const HEALTH_RULES = {
    overdue: { points: 62, verb: 'Update', title: deal => `Reset the close date of ${deal}` },
    quiet: { points: 50, verb: 'Write', title: deal => `Revive ${deal}` },
    no_contact: { points: 38, verb: 'Add', title: deal => `Add a contact to ${deal}` },
    no_next_step: { points: 36, verb: 'Plan', title: deal => `Plan the next step on ${deal}` },
    one_contact: { points: 24, verb: 'Find', title: deal => `Find a second buyer for ${deal}` },
};

const ago = days => ['today', 'yesterday'][Math.max(days, 0)] ?? `${days} days ago`;
const lateness = days => (days > 0 ? `${countOf(days, 'day')} late` : 'Due today');
const agePoints = days => Math.min(days, MAX_AGE_POINTS);
const stakes = deal => `${formatMoneyShort(deal.amount, deal.currency)} at ${deal.companyName}`;

const fromReply = (reply, { today, timeZone }) => {
    const days = daysBetween(dayOf(reply.receivedAt, timeZone), today);
    const words = (reply.ownText || reply.subject).replace(/\s+/g, ' ');
    return {
        kind: 'reply',
        record: reply,
        subject: reply.draftId,
        // A buyer who is waiting comes before all else, however many are.
        points: 200 + agePoints(days),
        verb: 'Reply',
        title: `Answer ${reply.contactName || reply.fromName || reply.from}`,
        reason: `Replied ${ago(days)}: “${clipText(words, 90)}”`,
    };
};

const fromNextStep = (deal, { today }) => {
    const days = daysBetween(deal.nextStepDate, today);
    return {
        kind: 'next_step',
        record: deal,
        points: 72 + agePoints(days),
        verb: 'Open',
        title: deal.nextStep,
        reason: joinFacts(lateness(days), stakes(deal)),
    };
};

const fromCadenceStep = (enrollment, { today, timeZone }) => {
    const days = daysBetween(stepDueDay(enrollment, timeZone), today);
    return {
        kind: 'cadence_step',
        record: enrollment,
        points: 66 + agePoints(days),
        verb: 'Review',
        title: `Send the next mail to ${enrollment.contactName}`,
        reason: joinFacts(lateness(days), enrollment.cadenceName),
    };
};

const fromHealth = (deal, moment) => {
    const flaw = dealHealth(deal, moment).find(({ kind }) => HEALTH_RULES[kind]);
    if (!flaw) {
        return [];
    }
    const { points, verb, title } = HEALTH_RULES[flaw.kind];
    return {
        kind: flaw.kind,
        record: deal,
        points: points + STAGE_ODDS[deal.stage] / 10,
        verb,
        title: title(deal.name),
        reason: joinFacts(flaw.reason, stakes(deal)),
    };
};

const fromSignal = (signal, { today, timeZone }) => {
    const days = daysBetween(dayOf(signal.publishedAt, timeZone), today);
    return days > COACHED_SIGNAL_DAYS
        ? []
        : {
              kind: 'signal',
              record: signal,
              subject: signal.companyId,
              points: (signal.kind === 'news' ? 54 : 64) - Math.max(days, 0),
              verb: 'Write',
              title: `Reach out to ${signal.companyName}`,
              reason: `${clipText(signal.title, 90)} (${ago(days)})`,
          };
};

const bestFirst = (a, b) => b.points - a.points || (b.record.amount ?? 0) - (a.record.amount ?? 0);

/**
 * What a seller should do next, best first: `[{ id, kind, record, title, reason, verb }]`, with one
 * action at most for each deal, thread or account. `moment` is `{ today, now, timeZone }`.
 */
export const nextBestActions = ({ replies, nextSteps, dueSteps, deals, signals }, moment) => {
    const subjects = new Set();
    const repeats = {};
    return [
        ...replies.map(reply => fromReply(reply, moment)),
        ...nextSteps.map(deal => fromNextStep(deal, moment)),
        ...dueSteps.map(enrollment => fromCadenceStep(enrollment, moment)),
        ...deals.flatMap(deal => fromHealth(deal, moment)),
        ...signals.flatMap(signal => fromSignal(signal, moment)),
    ]
        .sort(bestFirst)
        .filter(
            ({ record, subject = record.id }) => !subjects.has(subject) && subjects.add(subject),
        )
        .map(action => {
            const earlier = repeats[action.kind] ?? 0;
            repeats[action.kind] = earlier + 1;
            const id = `${action.kind}/${action.record.id}`;
            return { ...action, id, points: action.points - earlier * REPEAT_PENALTY };
        })
        .sort(bestFirst)
        .slice(0, MAX_NEXT_ACTIONS);
};
