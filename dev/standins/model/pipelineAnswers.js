import { blocks, bullets, cited, dealLine, section } from './wording.js';

const deals = (list = []) =>
    bullets(list.slice(0, 5).map(deal => dealLine(deal, { company: true })));

const troubles = (list = [], count) =>
    bullets(
        list
            .slice(0, count)
            .map(deal =>
                cited(
                    `**${deal.name}** at ${deal.company} (${deal.amount}): ${deal.risks.join('; ').toLowerCase()}`,
                    deal,
                ),
            ),
    );

const closing = ({ pipeline, dealsAskedFor, dealsClosingSoonest }, question) => {
    const [period, total] = [
        ['next month', pipeline.closingNextMonth],
        ['this quarter', pipeline.closingThisQuarter],
    ].find(([words]) => question.toLowerCase().includes(words)) ?? [
        'this month',
        pipeline.closingThisMonth,
    ];
    return blocks(
        `Due to close ${period}: **${total}**.`,
        deals(dealsAskedFor) || section('Closing soonest', deals(dealsClosingSoonest)),
    );
};

export const pipelineOverview = ({ pipeline, dealsNeedingAttention }) =>
    pipeline.open === 'none'
        ? 'You have no open deals yet. Save an account in Scout and add an opportunity, or ask me about a company by name.'
        : blocks(
              `Open now: **${pipeline.open}**. Weighted by stage, that is **${pipeline.weightedForecast}**.`,
              bullets(
                  Object.entries(pipeline.byStage).map(
                      ([stage, total]) => `**${stage}**: ${total}`,
                  ),
              ),
              `Due to close this month: ${pipeline.closingThisMonth}. Won this month: ${pipeline.wonThisMonth}.`,
              section('Look at these first', troubles(dealsNeedingAttention, 3)),
          );

/** What a question asks for → its answer. The first pattern that fits wins. */
export const PIPELINE_ANSWERS = [
    [
        /deals.*(attention|risk|stuck|stalled)|focus on/i,
        ({ dealsNeedingAttention: list }) =>
            list
                ? blocks('These need you most:', troubles(list, 5))
                : 'None of your deals needs attention.',
    ],
    [
        /(largest|biggest|top) deal/i,
        data =>
            data.largestDeals
                ? blocks('Your largest open deals:', deals(data.largestDeals))
                : pipelineOverview(data),
    ],
    [/clos(es?|ing).*(month|quarter|soon)/i, closing],
    [
        /\bI (won|win|lost|lose)\b/i,
        ({ pipeline, dealsLastClosed }) =>
            blocks(
                `Won this month: **${pipeline.wonThisMonth}**. Last month: ${pipeline.wonLastMonth}.`,
                section('Last closed', deals(dealsLastClosed)),
            ),
    ],
    [
        /in (qualify|discover|propose|negotiat)/i,
        data => deals(data.dealsAskedFor) || 'You have no deals in that stage.',
    ],
    [/pipeline|forecast/i, pipelineOverview],
];
