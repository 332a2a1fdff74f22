import { dayOf, formatNearDay, timeOf } from '@tackline/domain';

/** "Yesterday", for a session. */
export const formatDayOf = (instant, { timeZone, today }) =>
    formatNearDay(dayOf(instant, timeZone), today);

/** "Yesterday, 14:05", for a session. */
export const formatMoment = (instant, session) =>
    `${formatDayOf(instant, session)}, ${timeOf(instant, session.timeZone)}`;

/** The day to show above a record, or null when the `previous` one is of the same day. */
export const dayHeading = (record, previous, session) => {
    const day = formatDayOf(record.createdAt, session);
    return previous && formatDayOf(previous.createdAt, session) === day ? null : day;
};
