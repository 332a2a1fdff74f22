import { clipText, formatCount, isEmail, textKey } from '@tackline/domain';
import { unguardCell } from '../csv.js';

// A cell reader takes a cell's text and gives `{ value }`, `{ problem }`, both, or neither for a
// cell that only says that it is blank.

const PLACEHOLDER =
    /^([$€£]? ?[-–—?.]+ ?€?|n\/?a|n\.a\.|nan|null|none|undefined|unknown|\(no value\)|\[not provided\]|\\N)$/i;
const HONORIFIC = /^(mr|mrs|ms|miss|mx|dr|prof|sir|rev|herr|frau|m|mme|mlle|sr|sra)\.?$/i;
const UNTIDY = /[^!-~ ]|^ | $| {2}/;
const INVISIBLE = /[^\P{Cc}\s]|[\u200b\ufeff]/gu;
const MAX_HEADCOUNT = 99_999_999;
const YES = ['true', 'yes', 'y', 't', '1', '1 0', 'x', 'ja', 'oui', 'si', 'wahr', 'vrai'];
const NO = ['false', 'no', 'n', 'f', '0', '0 0', 'nein', 'non', 'falsch', 'faux'];

export const tidyText = text =>
    text.replace(INVISIBLE, '').replace(/\r\n?/g, '\n').normalize('NFC').trim();

export const tidyLine = text => (UNTIDY.test(text) ? tidyText(text).replace(/\s+/g, ' ') : text);

/** A cell's text on one line, or with `tidyText` its paragraphs. */
export const cellAt = ({ cells }, index, tidy = tidyLine) => unguardCell(tidy(cells[index] ?? ''));

export const isPlaceholder = text => PLACEHOLDER.test(text);

export const isHonorific = text => HONORIFIC.test(text);

export const textUpTo = length => text => ({
    value: clipText(text, length),
    problem: text.length > length && `was cut to ${formatCount(length)} characters`,
});

export const readFlag = text => {
    const key = textKey(text);
    return YES.includes(key) || NO.includes(key)
        ? { value: YES.includes(key) }
        : { problem: 'is not yes or no' };
};

/** The first address in a cell, which may list several or give a name too. */
export const readEmail = text => {
    const bracketed = text.match(/[<(]([^<>()]{3,254})[>)]/)?.[1];
    const value = [...text.split(/ ::: | \/ |[;,|]/), bracketed ?? '']
        .map(part => part.trim().replace(/^mailto:|\.$/gi, ''))
        .find(isEmail);
    return value ? { value } : { problem: 'is not an email address' };
};

/** A spreadsheet shows a long number as 1.23457E+11 and saves only that. */
const unlessRounded = read => text =>
    /^\d([.,]\d+)?e\+\d+$/i.test(text) ? { problem: 'was rounded by a spreadsheet' } : read(text);

export const readPhone = unlessRounded(text => textUpTo(60)(text.split(' ::: ')[0]));

/** An id as all of one CRM's exports give it: Salesforce has a long form, and Zoho a prefix. */
export const readExternalId = unlessRounded(text => {
    const id = text
        .split(';')[0]
        .trim()
        .replace(/^zcrm_|^https?:\/\/(www\.)?|\/$/g, '')
        .replace(/^(\d+)\.0$/, '$1')
        .replace(/^(00[136Q]\w{12})[A-Z0-5]{3}$/, '$1');
    return /^0{15}(AAA)?$/.test(id) ? {} : { value: id.slice(0, 300) };
});

const countIn = text => {
    const [, digits, thousands] = text.match(/^(\d[\d.,']*(?:e\+?\d+)?)(k)?$/) ?? [];
    const grouped = !thousands && /^\d{1,3}(([.,'])\d{2,3})*[.,']\d{3}([.,]0{1,2})?$/.test(digits);
    const plain = grouped
        ? digits.replace(/[.,]0{1,2}$/, '').replace(/\D/g, '')
        : digits?.replace(',', '.');
    return Number(plain) * (thousands ? 1000 : 1);
};

/** A range gives its middle, and an open one such as "10,001+" its start. */
export const readHeadcount = text => {
    const ends = text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/^(self.employed|myself only)$/, '1')
        .replace(/^(<|under|less than|fewer than|up to)/, '1-')
        .replace(
            /\(\d{4}\)|\[\w{1,3}\]|employees?|people|staff|ftes?|mitarbeiter|salariés|empleados|\+|^(>|~|over|about|approx\.?|ca\.)|\s/g,
            '',
        )
        .split(/[-–—]|to|bis|à/)
        .map(countIn);
    const [low, high = low] = ends;
    if (ends.length <= 2 && low <= high && high <= MAX_HEADCOUNT) {
        return { value: Math.round((low + high) / 2) };
    }
    return {
        problem: /^(\p{L}{3}-\d+|\d+-\p{L}{3}|\d{4}-\d\d-\d\d)$/u.test(text)
            ? 'looks like a range that a spreadsheet turned into a date'
            : 'is not a number of employees',
    };
};
