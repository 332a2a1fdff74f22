import { NO_DEAL_FILTER, sameValue, STAGE_LABELS } from '@tackline/domain';

/** The EmptyState of a stage, or of the whole board: why there is nothing, and what to do next. */
export const emptyPipeline = ({ pipeline: { filter, searching }, stage, uid, change, add }) => {
    const mine = filter.ownerId === uid;
    const unfiltered = { ...NO_DEAL_FILTER, ownerId: mine ? uid : null };

    if (sameValue(filter, unfiltered)) {
        return {
            icon: 'podium',
            title: stage ? `No deals in ${STAGE_LABELS[stage]}` : 'No deals yet',
            hint: stage
                ? 'Add one, or move one here from another stage.'
                : 'Add one, or save a suggested one in Scout.',
            action: { title: 'Add an opportunity', onPress: add },
        };
    }
    return {
        icon: 'search',
        tone: 'blue',
        title: 'No matching deals',
        hint: searching
            ? 'Search looks at the names of deals and companies.'
            : 'Nothing here fits these filters.',
        action:
            searching && mine
                ? { title: 'Search the team’s deals', onPress: () => change({ ownerId: null }) }
                : { title: 'Show all deals', onPress: () => change(unfiltered) },
    };
};
