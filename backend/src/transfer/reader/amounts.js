import { readAmount } from '@tackline/domain';

const CODES = new Set(Intl.supportedValuesOf('currency'));
const SIGNS = [
    [/€|\beuros?\b/i, 'EUR'],
    [/£|\b(british pound|pound sterling)/i, 'GBP'],
    [/₹|\brs\b|\bindian rupee/i, 'INR'],
    [/\bCN¥/i, 'CNY'],
    [/¥|\byen\b/i, 'JPY'],
    [/₩/, 'KRW'],
    [/₽/, 'RUB'],
    [/₺/, 'TRY'],
    [/₪/, 'ILS'],
    [/zł/i, 'PLN'],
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
    [/\b(k|000s?|thousands?)\b/i, 'k'],
    [/\b(m|mm|mn|millions?)\b/i, 'm'],
];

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

/** Whether a column's values show that its point, and not its comma, comes before the decimals. */
const hasDecimalPoints = texts =>
    texts.some(text => /\d\.(\d{1,2}|\d{4,})$|\d{4}\.\d{3}$/.test(text)) &&
    !texts.some(text => /\d,\d{1,2}$/.test(text));

/** A cell reader for a column of amounts, whose heading may give a unit, as "Value (€k)" does. */
export const amountReader = ({ heading, texts, currency }) => {
    const unit = heading.match(/[([].*|\b[A-Z]{3}$|_[a-z]{3}$|[$€£]k?/)?.[0] ?? '';
    const scale = SCALES.find(([sign]) => sign.test(unit))?.[1] ?? '';
    const columnCurrency = currencyIn(unit, currency);
    const decimalPoints = hasDecimalPoints(texts());

    return text => {
        const plain = /^\d(\.\d+)?e\+?\d+$/i.test(text) ? Number(text).toFixed(2) : text;
        // Alone, "950.125" is a whole number. Among "1200.50" and the like it has three decimals.
        const exact = decimalPoints && /^\d+\.\d{3}$/.test(plain) ? `${plain}0` : plain;
        const { cents, problem } = readAmount(/\d$/.test(exact) ? exact + scale : exact);
        return problem
            ? { problem: `is not an amount. ${problem}` }
            : { value: { cents, currency: currencyIn(text, currency) ?? columnCurrency } };
    };
};
