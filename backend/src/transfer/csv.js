// What a spreadsheet would run as a formula, or damage by taking it for a number. Such a text gets
// a leading apostrophe. So does one that has apostrophes before it already, so that reading it
// back can always take one off.
const RISKY = /^'*(\s*[=+\-@＝＋－＠]|[\t\r]|0\d+$|\d{12,}$)/;

export const CSV_TYPE = 'text/csv';

/** Excel reads a file as UTF-8 only when it starts with this mark. */
export const BYTE_ORDER_MARK = '\ufeff';

export const guardCell = text => (RISKY.test(text) ? `'${text}` : text);

export const unguardCell = text => (text[0] === "'" && RISKY.test(text) ? text.slice(1) : text);

/** Rows of cells as CSV lines in which every text stays text. */
export const csvLines = async (rows, delimiter = ',') => {
    const { stringify } = await import('csv-stringify/sync');
    return stringify(rows, {
        delimiter,
        record_delimiter: 'windows',
        quoted_string: true,
        cast: { string: guardCell },
    });
};
