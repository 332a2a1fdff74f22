import { dayOf, formatNearDay } from '@tackline/domain';

/** The day to show above a record, or null when the `previous` one is of the same day. */
export const dayHeading = (record, previous, { timeZone, today }) => {
    const day = dayOf(record.createdAt, timeZone);
    return previous && dayOf(previous.createdAt, timeZone) === day
        ? null
        : formatNearDay(day, today);
};
