import { activitiesQuery } from '@tackline/domain';
import { useList } from './live';

const FEED_LENGTH = 50;

/** The team's latest Activities, or those about one record. */
export const useActivities = targetId => {
    const list = useList(activitiesQuery({ targetId }), { pageSize: FEED_LENGTH });
    return {
        ...list,
        rows: list.rows.length > FEED_LENGTH ? list.rows.slice(0, FEED_LENGTH) : list.rows,
        hasMore: false,
    };
};
