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
 * One of Scout's lists, best first: the matches followed by the other named accounts or, with a
 * `status`, the saved or hidden records whatever their score.
 */
export const useScoutList = (type, { status, icpId }) => {
    const matches = useList(
        QUERIES[type](
            status
                ? { statuses: [status], icpId }
                : { statuses: ['new', 'saved'], minScore: MATCH_THRESHOLD, icpId },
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
export const refreshAfter = company => ({ name: 'refreshCompany', input: { id: company.id } });

const claims = new Map();

/**
 * Saves, hides or restores a record. Its owner's change is queued; a claim, and giving one back
 * with 'new', go through the server. A change waits for the claim that is on its way.
 */
export const setScoutStatus = async (store, type, record, status) => {
    const collection = COLLECTION_OF_TYPE[type];
    const key = `${collection}/${record.id}`;
    await claims.get(key);
    if (record.ownerId === store.uid && status !== 'new') {
        const followUp = type === 'company' ? refreshAfter(record) : undefined;
        return store.edit(collection, record, { status }, { followUp });
    }
    const ownerId = status === 'saved' ? store.uid : null;
    const claim = store
        .preview(collection, record, { status, ownerId }, () =>
            store.call('setScoutStatus', { type, id: record.id, status }),
        )
        .finally(() => claims.delete(key));
    claims.set(key, claim);
    return claim;
};

const actions = { setScoutStatus, rematch: store => store.call('rematch') };

export const useScoutActions = () => useBound(actions);
