import { MAX_AMOUNT_CENTS } from '../common/money.js';
import { compareBySpec, matchesSpec } from '../common/query.js';
import { queryTerms, recordsMatching } from '../search/terms.js';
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

export const isDealSearch = filter => queryTerms(filter.text).length > 0;

/** The deals that pass a filter, in the order in which the server lists them. */
export const filterDeals = (deals, filter) => {
    const specs = new Map(
        stagesOfFilter(filter).map(stage => [stage, stageDealsSpec(filter, stage)]),
    );
    const [anySpec] = specs.values();
    return (isDealSearch(filter) ? recordsMatching('opportunities', deals, filter.text) : deals)
        .filter(deal => specs.has(deal.stage) && matchesSpec(deal, specs.get(deal.stage)))
        .sort(compareBySpec(anySpec));
};
