import { addMonths, formatMonth, monthOf, startOfDay } from '../common/dates.js';
import { formatMoney } from '../common/money.js';
import { isOpenStage, STAGE_ODDS, STAGES } from './stages.js';

// Figures are made of "parts". A part is a deal, or the answer of an aggregate query in a deal's
// shape: `{ stage, currency, amount, count }`, with `closeMonth` for the forecast.

const FORECAST_MONTHS = 4;

/** `{ count, sums: [{ currency, amount }] }`, home currency first. Currencies are never added up. */
export const totalOfDeals = (parts, home) => {
    const amounts = new Map();
    let count = 0;
    for (const part of parts) {
        amounts.set(part.currency, (amounts.get(part.currency) ?? 0) + part.amount);
        count += part.count ?? 1;
    }
    const sums = [...amounts]
        .map(([currency, amount]) => ({ currency, amount: Math.round(amount) }))
        .sort(
            (a, b) =>
                (b.currency === home) - (a.currency === home) || (a.currency < b.currency ? -1 : 1),
        );
    return { count, sums: count ? sums : [{ currency: home, amount: 0 }] };
};

/** "$100 + €100". A line never breaks inside one sum. */
export const formatSums = ({ sums }, format = formatMoney) =>
    sums.map(({ amount, currency }) => format(amount, currency).replace(' ', '\u00a0')).join(' + ');

/** Rounds once, at the end, so that deals and their aggregates give the same cents. */
const weighted = (parts, currency) =>
    Math.round(
        parts
            .filter(part => part.currency === currency && isOpenStage(part.stage))
            .reduce((sum, part) => sum + part.amount * STAGE_ODDS[part.stage], 0) / 100,
    );

/** The instants between which it is this month for the seller. */
export const monthSpan = (today, timeZone) => ({
    since: startOfDay(`${monthOf(today)}-01`, timeZone),
    until: startOfDay(`${addMonths(monthOf(today), 1)}-01`, timeZone),
});

export const dealsWonIn = (deals, { since, until }) =>
    deals.filter(
        deal => deal.stage === 'closed_won' && deal.closedAt >= since && deal.closedAt < until,
    );

/** The totals per stage, open, weighted and won. Each is null if it needs one of the `unknown` stages. */
export const pipelineFigures = ({ parts, wonParts, unknown = [], home }) => {
    const totalIn = isCounted =>
        unknown.some(isCounted)
            ? null
            : totalOfDeals(
                  parts.filter(part => isCounted(part.stage)),
                  home,
              );
    const open = totalIn(isOpenStage);
    return {
        stages: Object.fromEntries(STAGES.map(stage => [stage, totalIn(other => other === stage)])),
        all: totalIn(Boolean),
        open,
        forecast: open && {
            count: open.count,
            sums: open.sums.map(({ currency }) => ({
                currency,
                amount: weighted(parts, currency),
            })),
        },
        won: unknown.includes('closed_won') ? null : totalOfDeals(wonParts, home),
    };
};

const monthPeriod = month => ({
    name: formatMonth(month),
    label: formatMonth(month).slice(0, 3),
    from: month,
    to: month,
});

/** The forecast's periods, which hold every open deal once. A `spare` one shows only when used. */
export const forecastPeriods = (today, onlyMonth) => {
    const month = count => addMonths(monthOf(today), count);
    return onlyMonth
        ? [monthPeriod(onlyMonth)]
        : [
              {
                  name: 'Past months',
                  label: 'Past',
                  from: '0000-01',
                  to: month(-1),
                  spare: true,
                  late: true,
              },
              ...Array.from({ length: FORECAST_MONTHS }, (unused, index) =>
                  monthPeriod(month(index)),
              ),
              {
                  name: 'Later',
                  label: 'Later',
                  from: month(FORECAST_MONTHS),
                  to: '9999-12',
                  spare: true,
              },
              { name: 'No close date', label: 'No date', from: null, to: null, spare: true },
          ];
};

const fallsIn = ({ from, to }, month) =>
    month && from ? from <= month && month <= to : !month && !from;

/** The periods, each with its weighted `amount` in one currency. */
export const forecastBars = (parts, periods, currency) =>
    periods
        .map(period => ({
            ...period,
            amount: weighted(
                parts.filter(part => fallsIn(period, part.closeMonth)),
                currency,
            ),
        }))
        .filter(bar => bar.amount > 0 || !bar.spare);
