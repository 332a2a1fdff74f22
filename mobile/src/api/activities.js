import { activitiesQuery } from '@tackline/domain';
import { useList } from './live';

const FEED_LENGTH = 50;

export const useActivitiesAbout = targetId =>
    useList(activitiesQuery({ targetId }), { pageSize: 5 });

/** The team's latest Activities. */
export const useActivities = () => {
    const list = useList(activitiesQuery(), { pageSize: FEED_LENGTH });
    return {
        ...list,
        rows: list.rows.length > FEED_LENGTH ? list.rows.slice(0, FEED_LENGTH) : list.rows,
        hasMore: false,
    };
};
