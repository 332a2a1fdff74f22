import { monthOf } from '../common/dates.js';

export const STAGE_LABELS = {
    qualify: 'Qualify',
    discover: 'Discover',
    propose: 'Propose',
    negotiate: 'Negotiate',
    closed_won: 'Closed Won',
    closed_lost: 'Closed Lost',
};

export const STAGES = Object.keys(STAGE_LABELS);

export const isClosedStage = stage => stage === 'closed_won' || stage === 'closed_lost';

/** The fields that a move to a stage sets. Closing pulls a future close date in to today. */
export const stageChange = (deal, stage, { today, now }) =>
    isClosedStage(stage)
        ? { stage, closedAt: now, ...(deal.closeDate > today && { closeDate: today }) }
        : { stage, closedAt: null };

/** Stored with a deal so that its filters are equalities. An imported deal may have no date. */
export const dealKeys = deal => ({
    open: !isClosedStage(deal.stage),
    closeMonth: deal.closeDate ? monthOf(deal.closeDate) : null,
});

/** What a deal holds until someone sets it. */
export const DEAL_DEFAULTS = {
    status: 'saved',
    contactIds: [],
    closedAt: null,
    lostReason: '',
    nextStep: '',
    nextStepDate: null,
};
