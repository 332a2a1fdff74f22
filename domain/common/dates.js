import { zoneOffset } from './zoneOffset.js';

// An instant is a number of milliseconds. A day is a 'YYYY-MM-DD' string and has no time zone.

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const utcDay = instant => new Date(instant).toISOString().slice(0, 10);

const wallClock = (instant, timeZone) =>
    new Date(instant + zoneOffset(timeZone, instant)).toISOString();

export const isDay = text =>
    /^\d{4}-\d{2}-\d{2}$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    utcDay(Date.parse(text)) === text;

export const isTimeZone = name => {
    try {
        return Boolean(name && new Intl.DateTimeFormat('en-US', { timeZone: name }));
    } catch {
        return false;
    }
};

/** The day that it is at an instant, for someone in a time zone. */
export const dayOf = (instant, timeZone) => wallClock(instant, timeZone).slice(0, 10);

/** "14:05". */
export const timeOf = (instant, timeZone) => wallClock(instant, timeZone).slice(11, 16);

export const startOfDay = (day, timeZone) => {
    const midnight = Date.parse(day);
    // When the clocks change, the day starts by the offset from before or from after.
    const [early, late] = [-DAY_MS, DAY_MS]
        .map(shift => midnight - zoneOffset(timeZone, midnight + shift))
        .sort((a, b) => a - b);
    return dayOf(early, timeZone) === day ? early : late;
};

export const addDays = (day, count) => utcDay(Date.parse(day) + count * DAY_MS);

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const monthOf = day => day.slice(0, 7);

export const addMonths = (month, count) =>
    monthOf(utcDay(Date.UTC(Number(month.slice(0, 4)), Number(month.slice(5, 7)) - 1 + count)));

/** "Mar 2027". */
export const formatMonth = month => `${MONTHS[Number(month.slice(5, 7)) - 1]} ${month.slice(0, 4)}`;

/** "1 Mar 2027". */
export const formatDay = day => `${Number(day.slice(8))} ${formatMonth(day)}`;

/** "Today", "Yesterday", "Tomorrow", or the date, with its year only when that differs. */
export const formatNearDay = (day, today) =>
    ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ??
    formatDay(day).replace(` ${today.slice(0, 4)}`, '');
