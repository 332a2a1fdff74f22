import {
    activityAbout,
    companyDealsQuery,
    dayOf,
    dealHealth,
    isOpenStage,
    newDealFields,
    STAGE_LABELS,
    stageChange,
} from '@tackline/domain';
import { useSession, useStore } from '../context/SessionContext';
import { withWrites } from '../offline/overlay';
import { useBound, useList, useRecord } from './live';
import { refreshAfter } from './scout';

const DEALS = 'opportunities';

export const useDeal = id => useRecord(DEALS, id);

export const useCompanyDeals = companyId => useList(companyDealsQuery({ companyId }));

export const useDealHealth = deal =>
    dealHealth(deal, { today: useSession().today, now: useStore().clock.now() });

const momentOf = store => {
    const now = store.clock.now();
    const { timeZone } = store.user();
    return { now, timeZone, today: dayOf(now, timeZone) };
};

/** The deal as screens show it now, which is newer than a copy that a sheet or a toast has held. */
const latest = ({ pathOf, cache, overlay }, deal) =>
    withWrites(
        [cache.peek(pathOf(DEALS), deal.id) ?? deal],
        overlay.writesAt(pathOf(DEALS)),
        cache,
    )[0];

/**
 * Writes a change that stands or falls with its `lead` field, and gives the function that undoes
 * it. Undo leaves alone whatever has been changed again since.
 */
const changeUndoably = async (store, deal, change, { undoActivity, ...options }) => {
    await store.edit(DEALS, deal, change, options);
    return async () => {
        const changed = latest(store, deal);
        const fields = Object.keys(change).filter(field => changed[field] === change[field]);
        if (fields.includes(options.lead)) {
            const before = Object.fromEntries(fields.map(field => [field, deal[field]]));
            await store.edit(DEALS, changed, before, { ...options, activity: undoActivity });
        }
    };
};

/** Scout suggests a deal only at a company that has no open one. */
const refreshSuggestion = deal => refreshAfter({ id: deal.companyId }, true);

const moveDeal = (store, given, stage, lostReason) => {
    const deal = latest(store, given);
    const change =
        deal.stage === stage ? {} : stageChange(deal, stage, { ...momentOf(store), lostReason });
    const moved = detail => activityAbout('moved', 'opportunity', deal, detail);
    return changeUndoably(store, deal, change, {
        lead: 'stage',
        followUp: deal.open === isOpenStage(stage) ? undefined : refreshSuggestion(deal),
        activity: moved(
            `to ${STAGE_LABELS[stage]}${change.lostReason ? ` (${change.lostReason})` : ''}`,
        ),
        undoActivity: moved(`back to ${STAGE_LABELS[deal.stage]}`),
    });
};

const completeNextStep = (store, deal) => {
    const about = verb => activityAbout(verb, 'opportunity', deal, `(${deal.nextStep})`);
    return changeUndoably(
        store,
        deal,
        { nextStep: '', nextStepDate: null },
        {
            lead: 'nextStep',
            activity: about('finished a step on'),
            undoActivity: about('reopened a step on'),
        },
    );
};

const actions = {
    addDeal: (store, values) =>
        store.create(DEALS, newDealFields(values, momentOf(store)), {
            followUp: refreshSuggestion(values),
            activity: deal =>
                activityAbout('opened', 'opportunity', deal, `at ${deal.companyName}`),
        }),
    moveDeal,
    completeNextStep,
    /** A stage is a write of its own, so that the other fields survive if it loses a conflict. */
    editDeal: async (store, given, { stage, ...values }) => {
        const deal = latest(store, given);
        const moving = stage && stage !== deal.stage;
        const { lostReason, ...others } = values;
        await store.edit(DEALS, deal, moving ? others : values);
        if (moving) {
            await moveDeal(store, deal, stage, lostReason);
        }
    },
};

export const useDealActions = () => useBound(actions);
