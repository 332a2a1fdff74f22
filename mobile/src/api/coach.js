import { useMemo } from 'react';
import {
    coachedAccountsQuery,
    coachedSignalsQuery,
    coachFigures,
    nextBestActions,
} from '@tackline/domain';
import { useSession, useStore } from '../context/SessionContext';
import { useList } from './live';
import { useOwnDeals } from './ownDeals';
import { useTodayItems } from './today';

// The most values that Firestore takes in one "in" filter.
const WATCHED_ACCOUNTS = 30;

const useSignalsAt = ids => {
    const companyIds = ids.slice(0, WATCHED_ACCOUNTS).sort();
    return useList(ids.length ? coachedSignalsQuery({ companyIds }) : null, { pageSize: 10 }).rows;
};

/** The seller's day: what waits, the groups of their deals, and the next best actions. */
export const useCoaching = () => {
    const { clock } = useStore();
    const { uid, today, timeZone } = useSession();
    const deals = useOwnDeals();
    const waiting = useTodayItems();
    const { replies, nextSteps, dueSteps } = waiting;
    const figures = useMemo(
        () => coachFigures(deals.rows, { today, timeZone }),
        [deals.rows, today, timeZone],
    );

    const saved = useList(coachedAccountsQuery({ ownerId: uid, status: 'saved' }), {
        pageSize: WATCHED_ACCOUNTS,
    });
    const worked = useMemo(() => [...new Set(figures.open.map(deal => deal.companyId))], [figures]);
    const atDeals = useSignalsAt(worked);
    const atAccounts = useSignalsAt(saved.rows.map(company => company.id));

    const actions = useMemo(
        () =>
            nextBestActions(
                {
                    replies,
                    nextSteps,
                    dueSteps,
                    deals: figures.open,
                    signals: [...atDeals, ...atAccounts],
                },
                { today, timeZone, now: clock.now() },
            ),
        [replies, nextSteps, dueSteps, figures, atDeals, atAccounts, today, timeZone, clock],
    );

    return { waiting, actions, figures: deals.status === 'ready' ? figures : null };
};
