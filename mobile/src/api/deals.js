import {
    activityAbout,
    companyDealsQuery,
    dayOf,
    DEAL_DEFAULTS,
    dealsInStageQuery,
    STAGE_LABELS,
    stageChange,
} from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useDeal = id => useRecord('opportunities', id);

export const useDealsInStage = stage => useList(dealsInStageQuery({ stage }));

export const useCompanyDeals = companyId => useList(companyDealsQuery({ companyId }));

const enterStage = (store, deal, stage) => {
    const now = store.clock.now();
    return stageChange(deal, stage, { now, today: dayOf(now, store.user().timeZone) });
};

const actions = {
    addDeal: (store, values) =>
        store.create(
            'opportunities',
            { ...DEAL_DEFAULTS, ...values, ...enterStage(store, values, values.stage) },
            {
                activity: deal =>
                    activityAbout('opened', 'opportunity', deal, `at ${deal.companyName}`),
            },
        ),
    moveDeal: (store, deal, stage) =>
        store.edit('opportunities', deal, enterStage(store, deal, stage), {
            lead: 'stage',
            activity: activityAbout('moved', 'opportunity', deal, `to ${STAGE_LABELS[stage]}`),
        }),
};

export const useDealActions = () => useBound(actions);
