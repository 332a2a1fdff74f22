import { countries } from 'countries-list';
import { formatCount } from './text.js';

export const MAX_AMOUNT_CENTS = 1_000_000_000 * 100;
export const DEFAULT_CURRENCY = 'USD';
export const CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'CHF', 'SEK', 'INR', 'JPY', 'BRL'];

const SYMBOLS = {
    USD: '$',
    EUR: '€',
    GBP: '£',
    CAD: 'CA$',
    AUD: 'A$',
    INR: '₹',
    JPY: '¥',
    BRL: 'R$',
};
const SCALES = {
    k: 1e3,
    m: 1e6,
    mm: 1e6,
    mn: 1e6,
    mio: 1e6,
    million: 1e6,
    b: 1e9,
    bn: 1e9,
    billion: 1e9,
};
const CURRENCY_MARK =
    /^(([a-z]{1,3} ?)?[$£¥€₹₩₽₺₪₱₦₫₴฿]|kr|zł|kč|ft|lei|fr|rs|rp|r|руб|円|元|원|euros?|dollars?)\.?$/;
// A currency, the number, a dash for "and no cents", a scale, a currency.
const AMOUNT = new RegExp(
    `^(\\D*?) ?((?:(?<![a-z])[.,])?\\d(?:.*\\d)?)(?:[.,:][-–]{0,2})? ?(?:(${Object.keys(SCALES).join('|')})(?![a-zč])\\.?)? ?(\\D*)$`,
);
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d+))?$/;

const centsOf = (whole, fraction = '0', scale) =>
    Math.round(Number(`${whole.replace(/\D/g, '') || 0}.${fraction}e2`) * scale);

let isoCodes;

const isCurrencyMark = mark => {
    isoCodes ??= new Set(Object.values(countries).flatMap(({ currency }) => currency));
    return isoCodes.has(mark.toUpperCase()) || CURRENCY_MARK.test(mark);
};

/** Reads an amount as people write it. Gives `{ cents }`, or `{ problem }` with the cause. */
export const readAmount = text => {
    const typed = String((typeof text === 'number' ? text.toFixed(2) : text) ?? '')
        .normalize('NFKC')
        .replace(/’/g, "'")
        // An Arabic or Persian keypad types its own digits.
        .replace(/[٠-٩۰-۹]/g, digit => digit.charCodeAt(0) % 16)
        .replace(/\s+/g, ' ')
        .trim();
    if (!typed) {
        return { problem: 'Enter an amount' };
    }
    if (/^\D{0,5}[-−–(]\D{0,5}\d/.test(typed)) {
        return { problem: 'Amount can’t be negative' };
    }
    const [, before, digits = '', suffix, after] =
        (typed.length <= 40 && typed.toLowerCase().match(AMOUNT)) || [];
    const scale = SCALES[suffix] ?? 1;
    // "1.250" is a thousand and a quarter, but "1.250m" is a million and a quarter.
    const grouped = suffix && /^\d+\.\d+$/.test(digits) ? null : digits.match(GROUPED);
    const ungrouped = digits && digits.match(UNGROUPED);
    if ((!grouped && !ungrouped) || ![before, after].filter(Boolean).every(isCurrencyMark)) {
        return { problem: 'Enter a number, such as 12,500 or 25k' };
    }
    const cents = grouped
        ? centsOf(grouped[1], grouped[3], scale)
        : centsOf(ungrouped[1], ungrouped[2], scale);
    return cents > MAX_AMOUNT_CENTS ? { problem: 'Amount can’t be over 1,000,000,000' } : { cents };
};

export const parseAmount = text => readAmount(text).cents ?? null;

/** An amount without its currency, as a form shows it. */
export const formatAmount = cents => {
    const fraction = cents % 100;
    const whole = formatCount(Math.floor(cents / 100));
    return fraction ? `${whole}.${String(fraction).padStart(2, '0')}` : whole;
};

const symbolOf = currency => SYMBOLS[currency] ?? `${currency} `;

export const formatMoney = (cents, currency) => symbolOf(currency) + formatAmount(cents);

/** "$1.2M". Hermes on iOS has no compact notation in Intl.NumberFormat. */
export const formatMoneyShort = (cents, currency) => {
    const units = cents / 100;
    const [size, letter] =
        [
            [1e9, 'B'],
            [1e6, 'M'],
            [1e3, 'k'],
        ].find(([step]) => units >= step * 0.99995) ?? [];
    return (
        symbolOf(currency) + (size ? Number((units / size).toFixed(1)) + letter : Math.round(units))
    );
};
