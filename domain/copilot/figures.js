import { formatDay, monthOf } from '../common/dates.js';
import { dealsWonIn, monthSpan } from '../pipeline/figures.js';
import { isOpenStage } from '../pipeline/stages.js';

const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');

/** "Monday 1 Mar 2027". */
export const spellOutDay = day => `${WEEKDAYS[new Date(day).getUTCDay()]} ${formatDay(day)}`;

/** The groups of a seller's deals that Coach adds up. */
export const coachFigures = (deals, { today, timeZone }) => {
    const open = deals.filter(deal => isOpenStage(deal.stage));
    return {
        open,
        closing: open.filter(deal => deal.closeDate?.startsWith(monthOf(today))),
        won: dealsWonIn(deals, monthSpan(today, timeZone)),
    };
};
