import { useMemo, useState } from 'react';
import {
    dealsWonIn,
    DEFAULT_CURRENCY,
    filterDeals,
    forecastBars,
    forecastPeriods,
    isDealSearch,
    isOpenStage,
    monthSpan,
    pipelineFigures,
    stageDealsSpec,
    stagesOfFilter,
} from '@tackline/domain';
import { useSession, useStore } from '../context/SessionContext';
import { useDealSearch } from './dealSearch';
import {
    recountDeals,
    usePeriodTotals,
    useRecountAfterChanges,
    useStageTotals,
} from './dealTotals';
import { useList } from './live';
import { useOwnDeals } from './ownDeals';
import { useTeam } from './team';

/** The filter's stages in which some deal may not be on the phone. */
const useRemoteStages = (filter, own) => {
    const mine = filter.ownerId === useSession().uid;
    const lacksOpen = !mine || Boolean(own.cutOff?.open);
    const lacksClosed = !mine || Boolean(own.cutOff?.closed);
    return useMemo(
        () =>
            stagesOfFilter(filter).filter(stage => (isOpenStage(stage) ? lacksOpen : lacksClosed)),
        [filter, lacksOpen, lacksClosed],
    );
};

/**
 * The deals and figures under a filter. Stages that the phone holds in full are worked out here.
 * The others are listed and added up by the server, except in a search, which an aggregate query
 * cannot follow: then their totals are known only once every match has been fetched.
 */
export const usePipeline = filter => {
    const store = useStore();
    const { today, timeZone } = useSession();
    const home = useTeam().record?.currency ?? DEFAULT_CURRENCY;
    const own = useOwnDeals();
    const remote = useRemoteStages(filter, own);
    const searching = isDealSearch(filter);
    const served = useMemo(() => (searching ? [] : remote), [searching, remote]);
    const span = useMemo(() => monthSpan(today, timeZone), [today, timeZone]);

    const search = useDealSearch(filter, remote, own.rows);
    const totals = useStageTotals(filter, served, span);
    useRecountAfterChanges(own.rows);

    const deals = useMemo(
        () => filterDeals(search.candidates, filter).filter(deal => !served.includes(deal.stage)),
        [search.candidates, filter, served],
    );

    const stages = useMemo(() => stagesOfFilter(filter), [filter]);
    const ownStatus = remote.length < stages.length ? own.status : 'ready';
    const remoteKnown = search.state === 'complete' && totals.status === 'ready';
    const figures = useMemo(
        () =>
            pipelineFigures({
                parts: [...deals, ...(totals.data?.parts ?? [])],
                wonParts: [...dealsWonIn(deals, span), ...(totals.data?.wonParts ?? [])],
                unknown: stages.filter(stage =>
                    remote.includes(stage) ? !remoteKnown : ownStatus !== 'ready',
                ),
                home,
            }),
        [deals, totals.data, span, stages, remote, remoteKnown, ownStatus, home],
    );

    return {
        filter,
        stages,
        served,
        searching,
        deals,
        status: search.state === 'loading' ? 'loading' : ownStatus,
        figures,
        totals,
        search,
        refresh: () => Promise.all([store.refresh(), recountDeals(store), search.refresh()]),
    };
};

/** One stage of a pipeline, as `useList` gives it. Without a stage, all of a search's matches. */
export const useStageDeals = ({ filter, served, deals, status }, stage, pageSize) => {
    const isServed = served.includes(stage);
    const list = useList(isServed ? stageDealsSpec(filter, stage) : null, { pageSize });
    const rows = useMemo(
        () => deals.filter(deal => !stage || deal.stage === stage),
        [deals, stage],
    );
    return isServed ? list : { ...list, rows, status };
};

/** The weighted forecast by close month, in one currency at a time. `bars` is null until known. */
export const useForecast = ({ filter, deals, figures, totals }, wanted) => {
    const { today } = useSession();
    const [chosen, choose] = useState(null);
    const currencies = figures.open?.sums.map(each => each.currency) ?? [];
    const currency = currencies.includes(chosen) ? chosen : currencies[0];
    const periods = useMemo(
        () => forecastPeriods(today, filter.closeMonth),
        [today, filter.closeMonth],
    );

    const stages = (totals.data?.parts ?? [])
        .filter(part => part.currency === currency && isOpenStage(part.stage))
        .map(part => part.stage);
    const { data, status } = usePeriodTotals(filter, { stages, periods, currency }, wanted);

    const known = wanted && Boolean(currency) && status === 'ready';
    const bars = useMemo(
        () => (known ? forecastBars([...deals, ...(data?.parts ?? [])], periods, currency) : null),
        [known, deals, data, periods, currency],
    );
    return { bars, status, currency, currencies, choose };
};
