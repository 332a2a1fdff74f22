import { useMemo } from 'react';
import {
    COLLECTION_OF_TYPE,
    isJobActive,
    MATCH_THRESHOLD,
    namedBelowScoreQuery,
    scoutCompaniesQuery,
    scoutContactsQuery,
    scoutDealsQuery,
} from '@tackline/domain';
import { useRecentJobs } from './jobs';
import { useBound, useList } from './live';

const QUERIES = {
    company: scoutCompaniesQuery,
    contact: scoutContactsQuery,
    opportunity: scoutDealsQuery,
};

/**
 * One of Scout's lists, best first: the matches, without closed deals, and then the other named
 * accounts. With a `status`, the saved or hidden records whatever their score.
 */
export const useScoutList = (type, { status, icpId }) => {
    const matches = useList(
        QUERIES[type](
            status
                ? { statuses: [status], icpId }
                : { statuses: ['new', 'saved'], minScore: MATCH_THRESHOLD, closedAt: null, icpId },
        ),
    );
    const reachesNamed = type === 'company' && !status && !matches.hasMore;
    const named = useList(
        reachesNamed ? namedBelowScoreQuery({ named: true, score: MATCH_THRESHOLD, icpId }) : null,
    );
    const rows = useMemo(() => {
        // The two listeners do not report a changed score at the same instant.
        const listed = new Set(matches.rows.map(({ id }) => id));
        return [...matches.rows, ...named.rows.filter(({ id }) => !listed.has(id))];
    }, [matches.rows, named.rows]);
    return reachesNamed && matches.status === 'ready'
        ? { ...named, rows, status: rows.length ? 'ready' : named.status }
        : matches;
};

/** The seller's matching job that is running, or else the last that ran to its end or failed. */
export const useMatchingJob = () => {
    const jobs = useRecentJobs('match', 3);
    return jobs.find(isJobActive) ?? jobs.find(job => job.result || job.error);
};

/** What has the server bring a company's score and copies in line after a queued edit. */
export const refreshAfter = ({ id }, dealsOnly = false) => ({
    name: 'refreshCompany',
    input: { id, dealsOnly },
});

const underWay = new Map();

/** Runs one record's status changes in turn, so that Undo cannot overtake what it undoes. */
const inTurn = (type, { id }, change) => {
    const key = `${type}/${id}`;
    const turn = Promise.resolve(underWay.get(key))
        .then(change)
        .finally(() => underWay.get(key) === turn && underWay.delete(key));
    underWay.set(key, turn);
    return turn;
};

const askServer = (store, type, record, status) => {
    const collection = COLLECTION_OF_TYPE[type];
    const newest = store.cache.peek(store.pathOf(collection), record.id) ?? record;
    const ownerId = status === 'saved' ? store.uid : null;
    return store.preview(collection, newest, { status, ownerId }, () =>
        store.call('setScoutStatus', { type, id: record.id, status }),
    );
};

/** An owner's own change is queued. Anyone else's goes through the server, where a save claims. */
export const setScoutStatus = (store, type, record, status) =>
    inTurn(type, record, () =>
        record.ownerId === store.uid
            ? store.edit(
                  COLLECTION_OF_TYPE[type],
                  record,
                  { status },
                  { followUp: type === 'company' ? refreshAfter(record) : undefined },
              )
            : askServer(store, type, record, status),
    );

const actions = {
    setScoutStatus,
    /** Gives a saved match back, for anyone to claim. */
    releaseMatch: (store, type, record) =>
        inTurn(type, record, () => askServer(store, type, record, 'new')),
    rematch: store => store.call('rematch'),
};

export const useScoutActions = () => useBound(actions);
