import { addDays, dayOf, foldText, isDay } from '@tackline/domain';

const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'sv'];
const SPREADSHEET_EPOCH = '1899-12-30';
const TIME = /(t|,? (at )?)\d{1,2}:\d\d.*$/;
const YEAR_FIRST = /^(\d{4})(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)[日.]?|(\d\d)(\d\d))$/;
const YEAR_LAST = /^(\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d)\.?$/;

// German and Dutch spreadsheets shorten March by its consonants.
const MARCH = /\bmr[zt]\b/;

let monthNames;

/** The month that a word names or abbreviates, from 1; 0 for any other word. */
const monthOfWord = word => {
    monthNames ??= LANGUAGES.flatMap(language => {
        const names = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
        return Array.from({ length: 12 }, (unused, month) =>
            foldText(names.format(Date.UTC(2000, month))),
        );
    });
    return word.length < 3 ? 0 : (monthNames.findIndex(name => name.startsWith(word)) % 12) + 1;
};

const dayFrom = (year, month, date) => {
    const century = Number(year) < 70 ? '20' : '19';
    const day = [year.length === 2 ? century + year : year, month, date]
        .map(part => String(part).padStart(2, '0'))
        .join('-');
    return isDay(day) && day >= '1900' && day < '2200' ? day : null;
};

const dayOfNumber = number => {
    if (number >= 20_000 && number < 80_000) {
        return addDays(SPREADSHEET_EPOCH, Math.floor(number));
    }
    const instant = number < 1e11 ? number * 1000 : number;
    return instant >= 6e11 && instant < 42e11 ? dayOf(instant, 'UTC') : null;
};

const dayInWords = text => {
    const month = (text.replace(MARCH, 'mar').match(/\p{L}+/gu) ?? [])
        .map(monthOfWord)
        .findLast(Boolean);
    const numbers = text.match(/\d+/g) ?? [];
    if (!month || numbers.length !== 2) {
        return null;
    }
    const [date, year] = numbers[0].length === 4 ? numbers.reverse() : numbers;
    return dayFrom(year, month, date);
};

/** The day that a text names under each order. The two differ only for a date such as 01/03/2027. */
const readingsOf = written => {
    const text = foldText(written.slice(0, 80)).replace(TIME, '');
    const [, first, second, year] = text.match(YEAR_LAST) ?? [];
    if (year) {
        return {
            day_first: dayFrom(year, second, first),
            month_first: dayFrom(year, first, second),
        };
    }
    const parts = text.match(YEAR_FIRST)?.slice(1).filter(Boolean);
    const day = parts
        ? dayFrom(...parts)
        : (dayOfNumber(Number(text.replace(',', '.'))) ?? dayInWords(text));
    return { day_first: day, month_first: day };
};

export const looksLikeDate = text => Object.values(readingsOf(text)).some(Boolean);

/**
 * A cell reader for a column of dates. A date that fits one order only settles the whole column.
 * Where none does, or they disagree, it calls `ask` with an example and goes by `dateOrder`.
 */
export const dateReader = ({ texts, dateOrder, ask }) => {
    const readings = new Map([...new Set(texts())].map(text => [text, readingsOf(text)]));
    const all = [...readings];
    const shown = [
        all.some(([, days]) => days.day_first && !days.month_first) && 'day_first',
        all.some(([, days]) => days.month_first && !days.day_first) && 'month_first',
    ].filter(Boolean);
    const isOpen = days =>
        days.day_first && days.month_first && days.day_first !== days.month_first;
    const open = all.find(([, days]) => isOpen(days));
    if (open && shown.length !== 1) {
        ask({ about: 'dateOrder', example: open[0], readings: open[1] });
    }
    const order = shown.length === 1 ? shown[0] : dateOrder;

    return text => {
        const days = readings.get(text);
        if (isOpen(days)) {
            return order
                ? { value: days[order] }
                : { problem: 'could be day first or month first' };
        }
        const value = days.day_first ?? days.month_first;
        return value ? { value } : { problem: 'is not a date' };
    };
};
