import { hasNames } from './reader/columns.js';
import { readFile } from './reader/readFile.js';
import { badFile } from './reader/refusals.js';
import { SHAPES } from './reader/shapes.js';

/**
 * Reads a CSV or XLSX file as new records of a kind, by the suggested mapping and before repeats
 * are merged. Each row gives a record, whose line is at the same place in `lines`, or a problem
 * marked `refused`. Other problems are cells that could not be read in rows that were kept.
 * Without a kind, it goes by the file's columns.
 */
export const readRecords = async (bytes, wantedKind, choices) => {
    const { kind, rows, problems, questions, rowCount, headerLine, columns, mapping } =
        await readFile(bytes, { ...choices, kind: wantedKind });
    if (rowCount && !rows.length && !hasNames(kind, mapping)) {
        throw badFile(
            kind === 'signals'
                ? 'No column holds a title. Head one "Title".'
                : 'No column holds a name. Head one "Name".',
        );
    }
    return {
        kind,
        records: rows.map(({ values }) => SHAPES[kind].complete(values)),
        lines: rows.map(({ line }) => line),
        problems,
        questions,
        rowCount,
        headerLine,
        mapping: Object.fromEntries(
            Object.entries(mapping).map(([field, indexes]) => [
                field,
                indexes.map(index => columns[index].heading),
            ]),
        ),
    };
};
