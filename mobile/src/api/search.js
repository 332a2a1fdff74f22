import { useInfiniteQuery } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import {
    isSuggestedDeal,
    mergeMatches,
    queryTerms,
    recentCompaniesQuery,
    recentContactsQuery,
    recentDealsQuery,
} from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { useSettledValue } from '../hooks/useSettledValue';
import { PAGE_SIZE, useList, useRecord } from './live';
import { joinPages, searchPhone, searchServer } from './searchSources';

const TYPING_PAUSE_MS = 250;
const KEEP_ANSWERS_MS = 30_000;

/**
 * The records that match `text`, in `groups` by name: all six, or the pages of one `group`. Until
 * the server has answered this very text they are the phone's own, and `status` says why:
 * 'loading', 'offline' or 'error'. After that it is 'ready', and with no word to seek, 'idle'.
 * Turning `active` on again asks again.
 */
export const useSearch = (text, { group, companyId, active = true } = {}) => {
    const store = useStore();
    const online = useOnline();
    const query = useDeferredValue(text.trim());
    const paused = useSettledValue(query, TYPING_PAUSE_MS) === query;
    const idle = queryTerms(query).length === 0;
    const request = useMemo(() => ({ query, group, companyId }), [query, group, companyId]);

    const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
        queryKey: ['search', store.user().teamId, request],
        queryFn: ({ pageParam }) => searchServer(store, request, pageParam),
        initialPageParam: null,
        getNextPageParam: page => page.cursor,
        enabled: active && online && paused && !idle,
        gcTime: KEEP_ANSWERS_MS,
    });

    const pages = online && data?.pages;
    const groups = useMemo(() => {
        if (idle) {
            return {};
        }
        return pages ? joinPages(request, pages) : searchPhone(store, request);
        // The phone's records may have been edited while the search was not active.
        // eslint-disable-next-line react-hooks/exhaustive-deps
    }, [store, request, pages, idle, active]);

    const statuses = { idle, offline: !online, error: isError && !isFetching, loading: !pages };
    const status = Object.keys(statuses).find(name => statuses[name]) ?? 'ready';
    return {
        query,
        groups,
        status,
        hasMore: status === 'ready' && hasNextPage,
        loadMore: () => fetchNextPage({ cancelRefetch: false }),
        refresh: () => refetch(),
    };
};

const PICKED = {
    company: { group: 'companies', recent: recentCompaniesQuery },
    contact: { group: 'people', recent: recentContactsQuery },
    opportunity: { group: 'opportunities', recent: recentDealsQuery },
};

/**
 * The saved records that changed last, or at one company all that are not hidden. The seller's own
 * come first, and closed deals last.
 */
const useLikelyRecords = (recent, companyId) => {
    const { uid } = useStore();
    const scope = { statuses: companyId ? ['saved', 'new'] : ['saved'], companyId };
    const own = useList(recent({ ...scope, ownerId: uid }));
    const team = useList(recent(scope));
    const isClosed = record => Number(record.open === false);
    const last = own.hasMore ? own : team;
    const rows = mergeMatches([...own.rows, ...last.rows]);
    return { ...last, rows: rows.sort((a, b) => isClosed(a) - isClosed(b)) };
};

/** What a picker offers, as a list: the matches for `text`, or else the likeliest records. */
export const useRecordChoices = (type, text, companyId) => {
    const { group, recent } = PICKED[type];
    const recents = useLikelyRecords(recent, companyId);
    const search = useSearch(text, { group, companyId });
    const list = search.status === 'idle' ? recents : { ...search, rows: search.groups[group] };
    const rows = list.rows.filter(record => type !== 'opportunity' || !isSuggestedDeal(record));

    // A sheet mounts all its rows, and the phone may hold thousands.
    const [grown, setGrown] = useState(null);
    const signature = `${type} ${search.query}`;
    const size = grown?.signature === signature ? grown.size : PAGE_SIZE;
    return {
        ...list,
        search,
        rows: rows.slice(0, size),
        hasMore: list.hasMore || rows.length > size,
        loadMore: () => {
            setGrown({ signature, size: size + PAGE_SIZE });
            if (list.hasMore && rows.length < size + PAGE_SIZE) {
                list.loadMore();
            }
        },
    };
};

export const useSignalRecord = id => useRecord('signals', id);
