import { jobsOfTypeQuery } from '@tackline/domain';
import { useSession } from '../context/SessionContext';
import { useList, useRecord } from './live';

export const useJob = id => useRecord('jobs', id);

/** The seller's own newest jobs of a type. */
export const useRecentJobs = (type, count = 1) =>
    useList(jobsOfTypeQuery({ ownerId: useSession().uid, type }), { pageSize: count }).rows;
