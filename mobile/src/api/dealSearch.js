import { useInfiniteQuery } from '@tanstack/react-query';
import { FieldPath, getDocsFromServer } from 'firebase/firestore';
import { useMemo } from 'react';
import { MINUTE_MS, queryTerms, recordOf } from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { pageQuery } from './server';

const PAGE_SIZE = 100;

// Firestore allows 100 filters once `in` is multiplied out, which six stages do to every term.
const MAX_TERMS = 10;

/** Equalities alone, which need no composite index. The phone applies the rest of the filter. */
const specOf = ({ terms, stages, ownerId, closeMonth }) => ({
    where: [
        ...terms.map(term => [new FieldPath('terms', term), '==', true]),
        ['stage', 'in', stages],
        ownerId && ['ownerId', '==', ownerId],
        closeMonth && ['closeMonth', '==', closeMonth],
    ].filter(Boolean),
    orderBy: [],
});

const fetchPage = async (store, path, request, after) => {
    const { docs } = await getDocsFromServer(
        pageQuery(store.db, path, specOf(request), PAGE_SIZE, after),
    );
    return {
        ids: docs.map(each => store.cache.remember(path, recordOf(each)).id),
        next: docs[PAGE_SIZE - 1] ?? null,
    };
};

const stateOf = ({ data, isFetching, isError, hasNextPage }, online) => {
    if (data && !hasNextPage) {
        return 'complete';
    }
    if (!online) {
        return 'offline';
    }
    if (isFetching) {
        return 'loading';
    }
    return isError ? 'error' : 'more';
};

/**
 * The candidates for a filter's text among the team's deals in these stages: the seller's own,
 * which stay live, and what the server finds. Until it answers, all that the phone has seen.
 * `state` is 'complete', 'more', 'loading', 'offline' or 'error'.
 */
export const useDealSearch = ({ text, ownerId, closeMonth }, stages, ownDeals) => {
    const store = useStore();
    const online = useOnline();
    const path = store.pathOf('opportunities');
    const request = { terms: queryTerms(text).slice(0, MAX_TERMS), stages, ownerId, closeMonth };
    const needed = request.terms.length > 0 && stages.length > 0;

    const search = useInfiniteQuery({
        queryKey: ['dealSearch', path, request],
        queryFn: ({ pageParam }) => fetchPage(store, path, request, pageParam),
        initialPageParam: null,
        getNextPageParam: page => page.next,
        enabled: needed && online,
        gcTime: MINUTE_MS,
    });

    const candidates = useMemo(() => {
        if (!needed) {
            return ownDeals;
        }
        const ownIds = new Set(ownDeals.map(deal => deal.id));
        const found =
            search.data?.pages.flatMap(page => page.ids.map(id => store.cache.peek(path, id))) ??
            store.cache.recordsAt(path);
        return [...ownDeals, ...found.filter(deal => deal && !ownIds.has(deal.id))];
    }, [store, path, needed, ownDeals, search.data]);

    return {
        candidates,
        state: needed ? stateOf(search, online) : 'complete',
        findMore: search.fetchNextPage,
        refresh: () => needed && online && search.refetch(),
    };
};
