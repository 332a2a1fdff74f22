import { readAmount, textKey } from '@tackline/domain';

const CODES = new Set(Intl.supportedValuesOf('currency'));
const SIGNS = [
    [/€|\b(euros?|teur)\b/i, 'EUR'],
    [/£|\b(british pound|pound sterling)/i, 'GBP'],
    [/₹|\brs\b|\bindian rupee/i, 'INR'],
    [/\bCN¥|元/i, 'CNY'],
    [/[¥円]|\byen\b/i, 'JPY'],
    [/[₩원]/, 'KRW'],
    [/₽|руб/i, 'RUB'],
    [/₺/, 'TRY'],
    [/₪/, 'ILS'],
    [/₱/, 'PHP'],
    [/₦/, 'NGN'],
    [/₫/, 'VND'],
    [/₴/, 'UAH'],
    [/฿/, 'THB'],
    [/zł/i, 'PLN'],
    [/kč/i, 'CZK'],
    [/Ft\b/, 'HUF'],
    [/lei\b/i, 'RON'],
    [/\bFr\b/, 'CHF'],
    [/^Rp/, 'IDR'],
    [/^R ?\d/, 'ZAR'],
    [/\bR\$/i, 'BRL'],
    [/\bCA?\$|\bcanadian dollar/i, 'CAD'],
    [/\bAU?\$|\baustralian dollar/i, 'AUD'],
    [/\bNZ\$/i, 'NZD'],
    [/\bHK\$/i, 'HKD'],
    [/\bSG?\$/i, 'SGD'],
    [/\bMX\$/i, 'MXN'],
    [/\bUS\$|\bu\.?s\.? dollar/i, 'USD'],
];
const DOLLARS = ['USD', 'CAD', 'AUD', 'NZD', 'HKD', 'SGD', 'MXN'];
const SCALES = [
    [/\b(k|000s?|thousands?|[kt]eur|tsd)\b/, 'k'],
    [/\b(m|mm|mn|mio|millions?)\b/, 'm'],
];
const FRACTIONS = [
    [/cents\b/i, 100],
    [/micros\b/i, 1e6],
];

/** 'k' or 'm' for a heading whose note or last word says so. "Fee/m" is by the month. */
export const scaleIn = heading => {
    const unit = textKey(heading.match(/[([].*|(?<!per|\/)[ _][^ _/]+$/i)?.[0]);
    return SCALES.find(([sign]) => sign.test(unit))?.[1] ?? '';
};

/** The currency that a text names by code or sign. A bare "$" is the team's own dollar, if any. */
export const currencyIn = (written, homeCurrency) => {
    if (!/[^\d\s.,]/.test(written)) {
        return undefined;
    }
    const text = written.normalize('NFKC');
    const dollar = DOLLARS.includes(homeCurrency) ? homeCurrency : 'USD';
    return (
        (text.toUpperCase().match(/[A-Z]+/g) ?? []).find(word => CODES.has(word)) ??
        SIGNS.find(([sign]) => sign.test(text))?.[1] ??
        (text.includes('$') ? dollar : undefined)
    );
};

const showsDecimals = (texts, mark) => {
    const decimals = new RegExp(`\\d[${mark}](\\d{1,2}|\\d{4,})$|\\d{4}[${mark}]\\d{3}$`);
    return texts.some(text => decimals.test(text));
};

/** A cell reader for a column of amounts, whose heading may give a unit, as "Value (€k)" does. */
export const amountReader = ({ heading, texts, currency }) => {
    const unit = heading.match(/[([].*|\b[Tk]?[A-Z]{3}$|_[a-z]{3}$|[$€£]/)?.[0] ?? '';
    const scale = scaleIn(heading);
    const fraction = FRACTIONS.find(([sign]) => sign.test(heading))?.[1];
    const machineNumber = fraction ? /^[\d.]+(e\+?\d+)?$/i : /^\d([.,]\d+)?e\+?\d+$/i;
    const columnCurrency = currencyIn(unit, currency);
    const all = texts();
    const marks = ['.', ','].filter(mark => showsDecimals(all, mark));

    return text => {
        const plain = machineNumber.test(text)
            ? (text.replace(',', '.') / (fraction ?? 1)).toFixed(2)
            : text;
        // Alone, "950.125" is a whole number. Among "1200.50" and the like it has three decimals.
        const hasDecimals = marks.length === 1 && plain.match(/^\d+([.,])\d{3}$/)?.[1] === marks[0];
        const exact = hasDecimals ? `${plain}0` : plain;
        const { cents, problem } = readAmount(/\d$/.test(exact) ? exact + scale : exact);
        return problem
            ? { problem: `is not an amount. ${problem}` }
            : { value: { cents, currency: currencyIn(text, currency) ?? columnCurrency } };
    };
};
