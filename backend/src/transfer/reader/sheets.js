import { MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS, uploadSizeProblem } from '@tackline/domain';
import { decodeText } from '../../core/decodeText.js';
import { encodingQuestions } from './encodings.js';
import { Refusal } from '../../core/Refusal.js';
import { badFile, tooManyRows } from './refusals.js';
import { HEADER_SEARCH_ROWS, tableLikeness } from './table.js';
import { readWorkbook } from './workbook.js';

// The first occurs in no file. It wins for a single column, whose commas are part of its values.
const SEPARATORS = ['\x1f', ',', ';', '\t', '|'];
// Room for the title, header and footer rows, which do not count towards the limit.
const MAX_LINES = MAX_IMPORT_ROWS + 2 * HEADER_SEARCH_ROWS;

const breaksIn = cells =>
    cells.reduce((sum, cell) => sum + (cell.includes('\n') ? cell.split('\n').length - 1 : 0), 0);

const splitRows = (parse, text, options) =>
    parse(text, {
        record_delimiter: '\n',
        relax_column_count: true,
        relax_quotes: true,
        ltrim: true,
        skip_empty_lines: true,
        ignore_last_delimiters: MAX_IMPORT_COLUMNS + 1,
        on_record: (cells, { lines }) =>
            cells.some(cell => /[^\s,;|]/.test(cell))
                ? { line: lines - breaksIn(cells), cells }
                : null,
        ...options,
    });

/** The separator under which the first rows look most like a table. */
const separatorOf = (parse, text) => {
    const start = text.slice(0, 200_000);
    const likeness = SEPARATORS.map(delimiter =>
        tableLikeness(
            splitRows(parse, start, {
                delimiter,
                to: HEADER_SEARCH_ROWS,
                skip_records_with_error: true,
            }),
        ),
    );
    return SEPARATORS[likeness.indexOf(Math.max(...likeness))];
};

const readCsv = async (bytes, encoding) => {
    const { parse } = await import('csv-parse/sync');
    const decoded = await decodeText(bytes, encoding).catch(() => {
        throw badFile('This file’s text encoding isn’t supported. Save it as CSV UTF-8.');
    });
    const text = decoded.replace(/\r\n?/g, '\n');
    if (text.slice(0, 1000).split('\0').length > Math.min(text.length, 1000) / 10 + 1) {
        throw badFile('This file doesn’t read as text. Save it as CSV UTF-8 or XLSX.');
    }

    let unclosed = false;
    const rows = splitRows(parse, text, {
        delimiter: separatorOf(parse, text),
        to: MAX_LINES,
        skip_records_with_error: true,
        on_skip: () => {
            unclosed = true;
        },
    });
    if (unclosed) {
        const last = rows.at(-1);
        const line = last ? last.line + breaksIn(last.cells) + 1 : 1;
        throw badFile(
            `A quotation mark near line ${line} is never closed, so the rest can’t be read.`,
        );
    }
    if (rows.length >= MAX_LINES) {
        throw tooManyRows();
    }
    return [{ name: '', rows }];
};

const refuseDamaged = error => {
    throw error instanceof Refusal
        ? error
        : badFile('This file can’t be opened as a workbook. Save it again as XLSX or CSV.');
};

/** A file's sheets that hold anything, each `{ name, rows: [{ line, cells }] }` without blank rows. */
export const readSheets = async (input, encoding) => {
    if (uploadSizeProblem(input.length)) {
        throw badFile(uploadSizeProblem(input.length));
    }
    const bytes = Buffer.from(input.buffer, input.byteOffset, input.length);
    const { fileTypeFromBuffer } = await import('file-type');
    const { ext } = (await fileTypeFromBuffer(bytes).catch(refuseDamaged)) ?? {};
    if (ext === 'cfb') {
        throw badFile(
            'This workbook has a password or is in the old XLS format. Save it as XLSX or CSV, without a password.',
        );
    }
    const zipped = ['xlsx', 'xlsm', 'zip'].includes(ext);
    // Only these, since text can begin like many a rarer format: "BMW,…" reads as a bitmap.
    if (['pdf', 'docx', 'ods', 'png', 'jpg', 'xml', 'vcf', 'gz'].includes(ext)) {
        throw badFile('This isn’t a CSV or XLSX file.');
    }
    const sheets = await (zipped
        ? readWorkbook(bytes).catch(refuseDamaged)
        : readCsv(bytes, encoding));
    const filled = sheets.filter(({ rows }) => rows.length);
    if (!filled.length) {
        throw badFile('This file is empty.');
    }
    return { sheets: filled, questions: zipped ? [] : await encodingQuestions(bytes) };
};
