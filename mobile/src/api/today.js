import { useMemo } from 'react';
import { openRepliesQuery, stepsDueQuery } from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useList } from './live';
import { useOwnDeals } from './ownDeals';

/**
 * What waits for the seller today: unanswered `replies`, the enrollments with `dueSteps` (oldest
 * first), and the deals whose `nextSteps` are due. The rest is as for a list.
 */
export const useTodayItems = (pageSize = 40) => {
    const session = useSession();
    const { uid, today } = session;
    const replies = useList(openRepliesQuery({ ownerId: uid, open: true }), { pageSize });
    const steps = useList(stepsDueQuery(session), { pageSize });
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
        loadMore: () => [replies, steps].forEach(list => list.loadMore()),
        refresh: replies.refresh,
    };
};
