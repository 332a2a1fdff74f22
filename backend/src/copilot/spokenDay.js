import { addDays, addMonths, isDay, monthOf } from '@tackline/domain';

const END_OF = /^(?:by |at |before )?(?:the )?end of (?:the |this )?(.+)$/;

const lastDayOf = month => addDays(`${addMonths(month, 1)}-01`, -1);

/** The first month of the calendar quarter that a day is in. */
export const quarterStart = day => addMonths(monthOf(day), -((Number(day.slice(5, 7)) - 1) % 3));

const parse = async (words, today) => {
    const { casual } = await import('chrono-node/en');
    const reference = { instant: new Date(`${today}T12:00:00Z`), timezone: 0 };
    const found = casual.parse(words, reference, { forwardDate: true });
    if (found.length !== 1 || found[0].end) {
        return null;
    }
    const { start } = found[0];
    const [year, month, day] = ['year', 'month', 'day'].map(part =>
        String(start.get(part)).padStart(2, '0'),
    );
    return {
        day: `${year}-${month}-${day}`,
        exact: start.isCertain('day') || start.isCertain('weekday'),
    };
};

const endOf = async (period, today) => {
    const year = Number(today.slice(0, 4));
    const quarter = period.match(/^q([1-4])(?: (\d{4}))?$/);
    if (quarter) {
        const end = inYear => lastDayOf(addMonths(`${inYear}-01`, quarter[1] * 3 - 1));
        return end(quarter[2] ?? (end(year) < today ? year + 1 : year));
    }
    if (/^(next )?week$/.test(period)) {
        const untilFriday = 4 - ((new Date(today).getUTCDay() + 6) % 7);
        return addDays(today, untilFriday + (period === 'week' && untilFriday >= 0 ? 0 : 7));
    }
    const month = new Map([
        ['month', monthOf(today)],
        ['next month', addMonths(monthOf(today), 1)],
        ['quarter', addMonths(quarterStart(today), 2)],
        ['next quarter', addMonths(quarterStart(today), 5)],
        ['year', `${year}-12`],
        ['next year', `${year + 1}-12`],
    ]).get(period);
    if (month) {
        return lastDayOf(month);
    }
    // Seen from the first of this month, its own name still lies ahead.
    const named = await parse(period, `${monthOf(today)}-01`);
    return named && (named.exact ? (await parse(period, today)).day : lastDayOf(named.day));
};

/** The coming day that words such as "Friday" or "end of March" mean. Null if they name no one day. */
export const readSpokenDay = async (spoken, today) => {
    const words = spoken.trim().toLowerCase();
    // "3/4" is in March or in April, by who says it.
    if (isDay(words) || /\b(0?\d|1[0-2])[/.](0?\d|1[0-2])\b/.test(words)) {
        return isDay(words) ? words : null;
    }
    const period = words.match(END_OF)?.[1];
    if (period) {
        return endOf(period, today);
    }
    const read = await parse(words, today);
    return read?.exact ? read.day : null;
};
