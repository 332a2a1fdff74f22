import { useMemo } from 'react';
import { openRepliesQuery, stepsDueQuery } from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useList } from './live';
import { useOwnDeals } from './ownDeals';

const PAGE_SIZE = 40;

export const useDueSteps = pageSize => useList(stepsDueQuery(useSession()), { pageSize });

/**
 * What waits for the seller today: unanswered `replies`, the enrollments with `dueSteps` (oldest
 * first), and the deals whose `nextSteps` are due. The first two come in pages, and `moreReplies`
 * and `moreSteps` load the next while there is one.
 */
export const useTodayItems = () => {
    const { uid, today } = useSession();
    const replies = useList(openRepliesQuery({ ownerId: uid, open: true }), {
        pageSize: PAGE_SIZE,
    });
    const steps = useDueSteps(PAGE_SIZE);
    const deals = useOwnDeals();

    const nextSteps = useMemo(
        () =>
            deals.rows
                .filter(deal => deal.open && deal.nextStepDate && deal.nextStepDate <= today)
                .sort((a, b) => Date.parse(a.nextStepDate) - Date.parse(b.nextStepDate)),
        [deals.rows, today],
    );

    return {
        replies: replies.rows,
        dueSteps: steps.rows,
        nextSteps,
        count: replies.rows.length + steps.rows.length + nextSteps.length,
        status: [replies, steps, deals].find(list => list.status !== 'ready')?.status ?? 'ready',
        hasMore: replies.hasMore || steps.hasMore,
        moreReplies: replies.hasMore && replies.loadMore,
        moreSteps: steps.hasMore && steps.loadMore,
        refresh: replies.refresh,
    };
};
