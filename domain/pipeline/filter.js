import { MAX_AMOUNT_CENTS } from '../common/money.js';
import { compareBySpec, matchesSpec } from '../common/query.js';
import { indexTerms, queryTerms, searchText } from '../search/terms.js';
import { dealsByAmountQuery, dealsInStageQuery } from './queries.js';
import { STAGES } from './stages.js';

/** The filter that every deal of the team passes. Amounts are cents in each deal's own currency. */
export const NO_DEAL_FILTER = {
    text: '',
    stages: [],
    ownerId: null,
    closeMonth: null,
    minAmount: null,
    maxAmount: null,
};

export const stagesOfFilter = ({ stages }) =>
    stages.length ? STAGES.filter(stage => stages.includes(stage)) : STAGES;

/** A filter as the parameters of the catalogue's deal queries. */
export const dealFilterParams = filter => ({
    ownerId: filter.ownerId ?? undefined,
    closeMonth: filter.closeMonth ?? undefined,
    minAmount: filter.minAmount ?? 0,
    maxAmount: filter.maxAmount ?? MAX_AMOUNT_CENTS,
});

/** One stage's deals under a filter, leaving its text aside. */
export const stageDealsSpec = (filter, stage) => {
    const bounded = filter.minAmount !== null || filter.maxAmount !== null;
    return (bounded ? dealsByAmountQuery : dealsInStageQuery)({
        ...dealFilterParams(filter),
        stage,
    });
};

// A search runs over thousands of deals at every pause in typing.
const knownTerms = new WeakMap();

const termsOf = deal =>
    knownTerms.get(deal) ??
    knownTerms.set(deal, new Set(indexTerms(searchText('opportunities', deal)))).get(deal);

/** The deals that pass a filter, in the order in which the server lists them. */
export const filterDeals = (deals, filter) => {
    const specs = new Map(
        stagesOfFilter(filter).map(stage => [stage, stageDealsSpec(filter, stage)]),
    );
    const [anySpec] = specs.values();
    const terms = queryTerms(filter.text);
    return deals
        .filter(
            deal =>
                specs.has(deal.stage) &&
                matchesSpec(deal, specs.get(deal.stage)) &&
                terms.every(term => termsOf(deal).has(term)),
        )
        .sort(compareBySpec(anySpec));
};
