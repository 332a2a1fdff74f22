import {
    addDays,
    addMonths,
    countOf,
    dayOf,
    dealHealth,
    dealsWonIn,
    formatMonth,
    formatSums,
    monthOf,
    OFFLINE_OPEN_DEALS,
    offlineOpenDealsQuery,
    OPEN_STAGES,
    ownDealsClosedSinceQuery,
    pipelineFigures,
    recordOf,
    STAGE_LABELS,
    startOfDay,
    totalOfDeals,
    wordsOf,
} from '@tackline/domain';
import { questionStems } from '../search/stems.js';
import { quarterStart } from './spokenDay.js';

const LIST_LENGTH = 10;
const MONTHS_AHEAD = 12;
const MONTH_NAME = new Intl.DateTimeFormat('en', { month: 'long', timeZone: 'UTC' });
// Search terms are most of a deal's size, and are of no use here.
const FIELDS =
    `name companyName ownerId stage amount currency closeDate closedAt lostReason nextStep
    nextStepDate contactIds updatedAt lastActivityAt`.split(/\s+/);

/** "3 deals, $12,000 + €5,000". */
export const tally = deals =>
    deals.length ? `${countOf(deals.length, 'deal')}, ${formatSums(totalOfDeals(deals))}` : 'none';

const readDeals = async (context, spec) =>
    (
        await context
            .query(spec)
            .select(...FIELDS)
            .limit(OFFLINE_OPEN_DEALS)
            .get()
    ).docs.map(recordOf);

const totalsOf = (open, closed, { today, timeZone }) => {
    const month = monthOf(today);
    const quarter = quarterStart(today);
    const closing = (from, before) =>
        open.filter(({ closeDate }) => closeDate && closeDate >= from && closeDate < before);
    const start = each => startOfDay(`${each}-01`, timeZone);
    const won = (first, months) =>
        tally(dealsWonIn(closed, { since: start(first), until: start(addMonths(first, months)) }));
    const { forecast } = pipelineFigures({ parts: open, wonParts: [] });
    return {
        open: tally(open),
        weightedForecast: open.length ? formatSums(forecast) : 'none',
        byStage: Object.fromEntries(
            OPEN_STAGES.map(stage => [
                STAGE_LABELS[stage],
                tally(open.filter(deal => deal.stage === stage)),
            ]),
        ),
        pastCloseDate: tally(closing('', today)),
        closingInNext7Days: tally(closing(today, addDays(today, 8))),
        closingThisMonth: tally(closing(month, addMonths(month, 1))),
        closingNextMonth: tally(closing(addMonths(month, 1), addMonths(month, 2))),
        closingThisQuarter: tally(closing(quarter, addMonths(quarter, 3))),
        closingByMonth: Object.fromEntries(
            Array.from({ length: MONTHS_AHEAD }, (unused, ahead) => addMonths(month, ahead))
                .map(each => [formatMonth(each), tally(closing(each, addMonths(each, 1)))])
                .filter(([, total]) => total !== 'none'),
        ),
        wonThisMonth: won(month, 1),
        wonLastMonth: won(addMonths(month, -1), 1),
        wonThisQuarter: won(quarter, 3),
        wonLastQuarter: won(addMonths(quarter, -3), 3),
    };
};

/** Amounts in different currencies do not compare, so each currency's largest take turns. */
const largestOf = deals => {
    const places = {};
    return deals
        .toSorted((a, b) => b.amount - a.amount)
        .map(deal => ({ deal, place: (places[deal.currency] = (places[deal.currency] ?? 0) + 1) }))
        .sort((a, b) => a.place - b.place)
        .map(({ deal }) => deal);
};

/** The deals in the stages, and closing in the months, that the question names. */
const askedFor = (deals, question, today) => {
    const stems = questionStems(question);
    const words = wordsOf(question);
    const stages = OPEN_STAGES.filter(stage => stems.includes(questionStems(stage)[0]));
    const months = Array.from({ length: MONTHS_AHEAD }, (unused, ahead) =>
        addMonths(monthOf(today), ahead),
    ).filter(
        (month, ahead) =>
            words.includes(MONTH_NAME.format(new Date(month)).toLowerCase()) ||
            words.join(' ').includes(`${['this', 'next'][ahead]} month`),
    );
    return stages.length + months.length === 0
        ? []
        : deals.filter(
              deal =>
                  (stages.length === 0 || stages.includes(deal.stage)) &&
                  (months.length === 0 || months.some(month => deal.closeDate?.startsWith(month))),
          );
};

/** The seller's own pipeline: its `totals`, and short `lists` of the deals that stand out. */
export const readPipeline = async (context, question) => {
    const { uid: ownerId } = context;
    const { timeZone } = context.user;
    const now = context.now();
    const today = dayOf(now, timeZone);
    const since = startOfDay(`${addMonths(quarterStart(today), -3)}-01`, timeZone);
    const [open, closed] = await Promise.all([
        readDeals(context, offlineOpenDealsQuery({ ownerId, open: true })),
        readDeals(context, ownDealsClosedSinceQuery({ ownerId, open: false, since })),
    ]);
    const largest = largestOf(open);
    const flaws = new Map(open.map(deal => [deal, dealHealth(deal, { today, now })]));
    const urgency = deal => flaws.get(deal).length + 10 * (flaws.get(deal)[0]?.kind === 'overdue');
    const lists = Object.entries({
        dealsAskedFor: askedFor(largest, question, today),
        dealsNeedingAttention: largest.filter(urgency).sort((a, b) => urgency(b) - urgency(a)),
        largestDeals: largest,
        dealsClosingSoonest: largest
            .filter(deal => deal.closeDate >= today)
            .sort((a, b) => Date.parse(a.closeDate) - Date.parse(b.closeDate)),
        dealsLastClosed: closed,
    });
    const capped = Math.max(open.length, closed.length) === OFFLINE_OPEN_DEALS;
    return {
        totals: {
            ...totalsOf(open, closed, { today, timeZone }),
            ...(capped && {
                totalsCover: `only the latest ${countOf(OFFLINE_OPEN_DEALS, 'deal')}`,
            }),
        },
        lists: Object.fromEntries(
            lists.map(([name, deals]) => [name, deals.slice(0, LIST_LENGTH)]),
        ),
        partial: lists.filter(([, deals]) => deals.length > LIST_LENGTH).map(([name]) => name),
    };
};
