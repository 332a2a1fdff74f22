import { isEmail, textKey } from '@tackline/domain';
import { isKnownHeading } from './headings.js';
import { looksLikeSite } from './sites.js';
import { tidyLine } from './cells.js';

export const HEADER_SEARCH_ROWS = 50;

const FOOTER_ROWS = 10;
const FIGURE = /^[^\p{L}]*\d[^\p{L}]*$/u;
const TOTAL = /^(grand |sub ?)?(totals?|sum|summe|gesamt)( \d[\d ]* records?)?$/;
const FOOTER =
    /^```|copyright \(c\)|©|confidential information|^(generated|exported) (by|on|at)\b/i;

const filledIn = ({ cells }) => cells.map(tidyLine).filter(Boolean);

const isValue = text => FIGURE.test(text) || isEmail(text) || looksLikeSite(text);

const knownIn = row => row.cells.filter(isKnownHeading).length;

const median = numbers => numbers.toSorted((a, b) => a - b)[Math.floor(numbers.length / 2)] ?? 0;

/** How well some first rows fit one table: by known headings, then by rows of one width. */
export const tableLikeness = rows => {
    const width = median(rows.map(({ cells }) => cells.length));
    const even = rows.filter(({ cells }) => width > 1 && cells.length === width).length;
    return Math.max(0, ...rows.map(knownIn)) * 1e6 + even * 1e4 + Math.max(width, 1);
};

/** The row with the most known headings. Without one, the first row that is as wide as the rest. */
const findStart = rows => {
    const top = rows.slice(0, HEADER_SEARCH_ROWS);
    const filled = top.map(filledIn);
    const width = median(filled.map(cells => cells.length));
    const first = filled.findIndex(cells => cells.length > width / 2);
    const scores = top.map((row, index) => {
        const known = knownIn(row);
        const values = filled[index].filter(text => isValue(text) && !isKnownHeading(text));
        // One known word in a later row, or among addresses, is a value such as "Customer".
        const fits = known > 2 || (known > values.length && (known > 1 || index === first));
        return fits ? known * 1e4 + filled[index].length : 0;
    });
    const best = Math.max(...scores);
    if (best) {
        return { start: scores.indexOf(best), isHeader: true };
    }
    const start = Math.max(first, 0);
    const holdsValues = cells => cells.some(isValue);
    const below = filled.slice(start + 1);
    return {
        start,
        isHeader:
            !holdsValues(filled[start]) && below.filter(holdsValues).length > below.length / 2,
    };
};

/** Where the one-cell notes begin that a report has beneath its table. */
const findEnd = (rows, width) => {
    const tail = rows.slice(-FOOTER_ROWS);
    const notes = tail.slice(tail.findLastIndex(row => filledIn(row).length > 1) + 1);
    const isFooter = width > 1 && notes.some(row => FOOTER.test(filledIn(row)[0]));
    return rows.length - (isFooter ? notes.length : 0);
};

/** Why a row inside the table is no record, or null. */
export const rowFault = (row, { headings, width, rows }) => {
    const label = row.cells.find(cell => cell.trim());
    if (headings && row.cells.slice(width).some(tidyLine)) {
        return `It has ${row.cells.length} cells but there are ${width} columns. Put quotes around a value that holds the separator.`;
    }
    if (width > 1 && headings?.every((heading, index) => heading === row.cells[index]?.trim())) {
        return 'It repeats the column names.';
    }
    // "Total" is also a company's name, so alone it counts only in the last row.
    if (/tot|sum|ges/i.test(label) && TOTAL.test(textKey(label))) {
        const isSum = filledIn(row).every((text, index) => index === 0 || FIGURE.test(text));
        const isLabel = row === rows.at(-1) || textKey(label) !== 'total';
        return isSum && isLabel ? 'It is a row of totals.' : null;
    }
    return null;
};

/** The table within a sheet. `headings` is null when it has none; `hasHeader` overrules the guess. */
export const findTable = ({ rows }, hasHeader) => {
    const { start, isHeader } = findStart(rows);
    const header = (hasHeader ?? isHeader) ? rows[start] : null;
    const body = rows.slice(header ? start + 1 : start);
    const width =
        header?.cells.length ?? body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
    return {
        headerLine: header?.line ?? null,
        headings: header?.cells.map(tidyLine) ?? null,
        width,
        rows: body.slice(0, findEnd(body, width)),
    };
};
