import { monthOf, startOfDay } from '../common/dates.js';

export const STAGE_LABELS = {
    qualify: 'Qualify',
    discover: 'Discover',
    propose: 'Propose',
    negotiate: 'Negotiate',
    closed_won: 'Closed Won',
    closed_lost: 'Closed Lost',
};

export const STAGES = Object.keys(STAGE_LABELS);

/** The percentage of an open deal's amount that the forecast counts. */
export const STAGE_ODDS = { qualify: 10, discover: 25, propose: 50, negotiate: 75 };

export const OPEN_STAGES = Object.keys(STAGE_ODDS);

/** A suggestion in Scout has no stage, so it is neither open nor closed. */
export const isOpenStage = stage => OPEN_STAGES.includes(stage);

export const isClosedStage = stage => stage === 'closed_won' || stage === 'closed_lost';

/** The fields that a move to a stage sets. Closing pulls a future close date in to today. */
export const stageChange = (deal, stage, { today, now, lostReason = '' }) => ({
    stage,
    closedAt: isClosedStage(stage) ? now : null,
    lostReason: stage === 'closed_lost' ? lostReason : '',
    ...(isClosedStage(stage) && deal.closeDate > today && { closeDate: today }),
});

/** Stored with a deal so that its filters are equalities. An imported deal may have no date. */
export const dealKeys = deal => ({
    open: isOpenStage(deal.stage),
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

/** A new deal's fields. One that is entered as closed on an earlier day counts as closed then. */
export const newDealFields = (values, moment) => ({
    ...DEAL_DEFAULTS,
    ...values,
    ...stageChange(values, values.stage, { ...moment, lostReason: values.lostReason }),
    ...(isClosedStage(values.stage) &&
        values.closeDate < moment.today && {
            closedAt: startOfDay(values.closeDate, moment.timeZone),
        }),
});
