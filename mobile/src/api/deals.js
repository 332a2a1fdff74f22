import {
    activityAbout,
    companyDealsQuery,
    dayOf,
    DEAL_DEFAULTS,
    dealsInStageQuery,
    STAGE_LABELS,
    stageChange,
} from '@tackline/domain';
import { withWrites } from '../offline/overlay';
import { useBound, useList, useRecord } from './live';

const DEALS = 'opportunities';

export const useDeal = id => useRecord(DEALS, id);

export const useDealsInStage = stage => useList(dealsInStageQuery({ stage }));

export const useCompanyDeals = companyId => useList(companyDealsQuery({ companyId }));

const enterStage = (store, deal, stage, lostReason) => {
    const now = store.clock.now();
    return stageChange(deal, stage, { now, today: dayOf(now, store.user().timeZone), lostReason });
};

/** The deal as screens show it now, which is newer than a copy that a sheet or a toast has held. */
const latest = ({ pathOf, cache, overlay }, deal) =>
    withWrites(
        [cache.peek(pathOf(DEALS), deal.id) ?? deal],
        overlay.writesAt(pathOf(DEALS)),
        cache,
    )[0];

const writeMove = (store, deal, fields, detail) =>
    store.edit(DEALS, deal, fields, {
        lead: 'stage',
        activity: activityAbout('moved', 'opportunity', deal, detail),
    });

/** Gives a function that puts back all that the move changed, the close date included. */
const moveDeal = async (store, given, stage, lostReason) => {
    const deal = latest(store, given);
    const change = enterStage(store, deal, stage, lostReason);
    const why = change.lostReason && ` (${change.lostReason})`;
    if (deal.stage !== stage) {
        await writeMove(store, deal, change, `to ${STAGE_LABELS[stage]}${why}`);
    }

    return async () => {
        const moved = latest(store, deal);
        const before = Object.keys(change)
            .filter(field => moved[field] === change[field])
            .map(field => [field, deal[field] ?? DEAL_DEFAULTS[field]]);
        if (moved.stage === stage) {
            await writeMove(
                store,
                moved,
                Object.fromEntries(before),
                `back to ${STAGE_LABELS[deal.stage]}`,
            );
        }
    };
};

const actions = {
    addDeal: (store, values) =>
        store.create(
            DEALS,
            {
                ...DEAL_DEFAULTS,
                ...values,
                ...enterStage(store, values, values.stage, values.lostReason),
            },
            {
                activity: deal =>
                    activityAbout('opened', 'opportunity', deal, `at ${deal.companyName}`),
            },
        ),
    moveDeal,
    /** A stage is a write of its own, so that the other fields survive if it loses a conflict. */
    editDeal: async (store, deal, { stage, ...values }) => {
        const moving = stage && stage !== deal.stage;
        const { lostReason, ...others } = values;
        await store.edit(DEALS, deal, moving ? others : values);
        if (moving) {
            await moveDeal(store, deal, stage, lostReason);
        }
    },
};

export const useDealActions = () => useBound(actions);
