import { formatCount, IMPORT_FIELDS, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@tackline/domain';
import { describeColumns, fitOf, guessKind, suggestMapping } from './columns.js';
import { badFile, tooManyRows } from './refusals.js';
import { readRows } from './rows.js';
import { readSheets } from './sheets.js';
import { findTable } from './table.js';

const openSheet = (sheet, choices) => {
    const table = findTable(sheet, choices.hasHeader);
    if (table.width > MAX_IMPORT_COLUMNS) {
        throw badFile(`This file has more than ${formatCount(MAX_IMPORT_COLUMNS)} columns.`);
    }
    const columns = describeColumns(table);
    const { kinds = Object.keys(IMPORT_FIELDS) } = choices;
    const guess = guessKind(columns);
    return {
        table,
        columns,
        guess,
        kind: choices.kind ?? (kinds.includes(guess) ? guess : kinds[0]),
    };
};

/** The sheet that lists the wanted kind, and among those the one with the most known columns. */
const bestSheet = opened => {
    const fits = opened.map(({ table, columns, guess, kind }) => {
        const fit = table.rows.length ? fitOf(kind, columns) : -1;
        return fit > 0 && guess === kind ? fit + 100 : fit;
    });
    return fits.indexOf(Math.max(...fits));
};

const withChanges = (suggested, changes, { kind, columns }) =>
    Object.fromEntries(
        Object.keys(IMPORT_FIELDS[kind])
            .map(field => [field, changes?.[field] ?? suggested[field] ?? []])
            .map(([field, indexes]) => [field, indexes.filter(index => index < columns.length)])
            .filter(([, indexes]) => indexes.length),
    );

/**
 * Reads a CSV or XLSX file. `choices` are those of `importChoicesSchema`, the team's `currency`
 * and the `kinds` to guess among; whatever they leave open follows the file's own signs. Gives what
 * `readRows` gives, and how the file was understood. `questions` lists what the file leaves open,
 * answered or not.
 */
export const readFile = async (bytes, choices = {}) => {
    const { sheets, questions } = await readSheets(bytes, choices.encoding);
    const opened = sheets.map(each => openSheet(each, choices));
    const sheet = opened[choices.sheet] ? choices.sheet : bestSheet(opened);
    const { table, columns, kind } = opened[sheet];
    if (table.rows.length > MAX_IMPORT_ROWS) {
        throw tooManyRows();
    }

    const suggestion = suggestMapping(kind, columns);
    const mapping = withChanges(suggestion.mapping, choices.mapping, opened[sheet]);
    const read = readRows(table, columns, mapping, { ...choices, kind });
    return {
        ...read,
        kind,
        sheet,
        sheets: sheets.map(({ name }) => name),
        headerLine: table.headerLine,
        rowCount: table.rows.length,
        columns,
        mapping,
        questions: [
            ...questions,
            ...(suggestion.guessed ? [{ about: 'columns' }] : []),
            ...read.questions,
        ],
    };
};
