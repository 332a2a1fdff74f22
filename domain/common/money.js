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
const SCALES = { k: 1e3, m: 1e6, b: 1e9, bn: 1e9 };
const OTHER_CODES = 'NZD NOK DKK PLN CZK HUF CNY HKD SGD KRW MXN ZAR AED ILS TRY'.split(' ');
const MARK = `(?:[a-z]{0,2}[$€£¥₹₩₽₺₪]|${[...CURRENCIES, ...OTHER_CODES].join('|')}|kr\\.?|zł|rs\\.?)`;
const CURRENCY_MARK = new RegExp(`^${MARK}\\s*|\\s*${MARK}$`, 'gi');
const GROUPED = /^([1-9]\d{0,2}([.,' ])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d+))?$/;
const UNGROUPED = /^(\d*)(?:[.,](\d+))?$/;

const centsOf = (whole, fraction = '0', scale) =>
    Math.round(Number(`${whole.replace(/\D/g, '') || 0}.${fraction}e2`) * scale);

/** Reads an amount as people write it. Gives `{ cents }`, or `{ problem }` with the cause. */
export const readAmount = text => {
    const typed = String(text ?? '')
        .normalize('NFKC')
        .replace(/’/g, "'")
        .trim();
    if (!typed) {
        return { problem: 'Enter an amount' };
    }
    if (/^\D{0,5}[-−–(]\D{0,5}\d/.test(typed)) {
        return { problem: 'Amount can’t be negative' };
    }
    const bare = typed.length > 40 ? '' : typed.replace(CURRENCY_MARK, '');
    const [, digits = '', suffix] = bare.match(/^(.*\d)\s*(k|m|bn?)?$/i) ?? [];
    const scale = SCALES[suffix?.toLowerCase()] ?? 1;
    // "1.250" is a thousand and a quarter, but "1.250m" is a million and a quarter.
    const grouped = suffix && /^\d+\.\d+$/.test(digits) ? null : digits.match(GROUPED);
    const ungrouped = digits && digits.match(UNGROUPED);
    if (!grouped && !ungrouped) {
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
