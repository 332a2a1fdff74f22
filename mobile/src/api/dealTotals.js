import { useQuery } from '@tanstack/react-query';
import { count, getAggregateFromServer, sum } from 'firebase/firestore';
import { useEffect, useRef } from 'react';
import {
    closedTotalQuery,
    dealFilterParams,
    MINUTE_MS,
    nextDealCurrencyQuery,
    periodTotalQuery,
    stageTotalQuery,
} from '@tackline/domain';
import { useInView } from '../context/ScreenContext';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { waitingStatus } from './live';
import { buildQuery, fetchRows } from './server';

// Totals of the deals that are not on the phone, from aggregate queries. They are kept in storage
// with the time at which they were counted.

const TOTALS_KEY = ['stored', 'dealTotals'];
const FRESH_MS = MINUTE_MS;
const RECOUNT_DELAY_MS = 500;

const addUp = async (store, query, params) => {
    const answer = await getAggregateFromServer(
        buildQuery(store.db, store.pathOf('opportunities'), query(params)),
        { count: count(), amount: sum('amount') },
    );
    return {
        stage: params.stage,
        currency: params.currency,
        closeMonth: params.from,
        ...answer.data(),
    };
};

const addUpAll = async (store, requests) =>
    (await Promise.all(requests.map(request => addUp(store, ...request)))).filter(
        part => part.count > 0,
    );

const currenciesInUse = async (store, after = '') => {
    const [deal] = await fetchRows(
        store.db,
        store.pathOf('opportunities'),
        nextDealCurrencyQuery({ after }),
        1,
    );
    return deal ? [deal.currency, ...(await currenciesInUse(store, deal.currency))] : [];
};

const countStages = async (store, { stages, ...params }) => {
    const currencies = await currenciesInUse(store);
    const parts = await addUpAll(
        store,
        stages.flatMap(stage =>
            currencies.map(currency => [stageTotalQuery, { ...params, stage, currency }]),
        ),
    );
    const wonParts = await addUpAll(
        store,
        parts
            .filter(part => part.stage === 'closed_won')
            .map(({ stage, currency }) => [closedTotalQuery, { ...params, stage, currency }]),
    );
    return { parts, wonParts };
};

const countPeriods = async (store, { stages, periods, ...params }) => ({
    parts: await addUpAll(
        store,
        stages.flatMap(stage =>
            periods.map(({ from, to }) =>
                from
                    ? [periodTotalQuery, { ...params, stage, from, to }]
                    : [stageTotalQuery, { ...params, stage, closeMonth: null }],
            ),
        ),
    ),
});

const useCounted = (countAll, request, wanted = true) => {
    const store = useStore();
    const online = useOnline();
    const needed = request.stages.length > 0;
    const { data, isError, isFetching } = useQuery({
        queryKey: [...TOTALS_KEY, store.pathOf('opportunities'), request],
        queryFn: async () => ({ asOf: store.clock.now(), ...(await countAll(store, request)) }),
        enabled: useInView(needed && wanted && online),
        staleTime: FRESH_MS,
    });
    return {
        data,
        busy: isFetching,
        failed: isError,
        status: data || !needed ? 'ready' : waitingStatus({ failed: isError }, online),
    };
};

/** `data` is `{ parts, wonParts, asOf }` for these stages. */
export const useStageTotals = (filter, stages, span) =>
    useCounted(countStages, { ...dealFilterParams(filter), ...span, stages });

/** `data` is `{ parts, asOf }` for these stages, by period, in one currency. */
export const usePeriodTotals = (filter, request, wanted) =>
    useCounted(countPeriods, { ...dealFilterParams(filter), ...request }, wanted);

export const recountDeals = store =>
    store.cache.queryClient.invalidateQueries({ queryKey: TOTALS_KEY });

/** Counts again once a change to one of the seller's own deals has reached the server. */
export const useRecountAfterChanges = ownDeals => {
    const store = useStore();
    const lastChange = ownDeals.reduce((last, deal) => Math.max(last, deal.syncedAt ?? 0), 0);
    const version = `${ownDeals.length} ${lastChange}`;
    const counted = useRef(version);
    useEffect(() => {
        if (counted.current === version) {
            return undefined;
        }
        counted.current = version;
        const timer = setTimeout(() => recountDeals(store), RECOUNT_DELAY_MS);
        return () => clearTimeout(timer);
    }, [store, version]);
};
