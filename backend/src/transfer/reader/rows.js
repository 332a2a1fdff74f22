import { clipText } from '@tackline/domain';
import { cellAt, isPlaceholder, tidyText } from './cells.js';
import { cellReaderFor } from './fields.js';
import { SHAPES } from './shapes.js';
import { rowFault } from './table.js';

const SPREADSHEET_ERROR = /^#(N\/A|NAME\?|(REF|VALUE|DIV\/0|NUM|NULL|ERROR)!)$/;

// People are called Na and Null, and NA is a region.
const AS_WRITTEN = {
    name: /^\p{L}+$/u,
    firstName: /^na$/i,
    lastName: /^N(a|ull)$/,
    region: /^NA$/,
};

const isBlank = (field, text) => !text || (isPlaceholder(text) && !AS_WRITTEN[field]?.test(text));

const withoutBlanks = values => {
    const filled = {};
    for (const field in values) {
        if (values[field] !== undefined && values[field] !== '') {
            filled[field] = values[field];
        }
    }
    return filled;
};

/** A row's cells by field, and what was wrong with those that no other column made up for. */
const readCells = (sources, row, rowIndex) => {
    const cells = {};
    const troubles = new Map();
    for (const { field, index, heading, read } of sources) {
        const text =
            field in cells
                ? ''
                : cellAt(row, index, field === 'description' ? tidyText : undefined);
        if (!isBlank(field, text)) {
            const { value, problem } = SPREADSHEET_ERROR.test(text)
                ? { problem: 'is a spreadsheet’s error' }
                : read(text, rowIndex);
            if (value !== undefined) {
                cells[field] = value;
                troubles.delete(field);
            }
            if (problem && !troubles.has(field)) {
                const shown = clipText(cellAt(row, index), 60);
                troubles.set(field, `${clipText(heading, 60)}: “${shown}” ${problem}.`);
            }
        }
    }
    return { cells, troubles };
};

/**
 * Reads a table by a mapping. Each row ends up in `rows` as `{ line, values }`, or in `problems`
 * with `refused`. A cell that cannot be read is a problem too, and its row is kept.
 */
export const readRows = (table, columns, mapping, choices) => {
    const { kind } = choices;
    const questions = [];
    const labels = { stages: new Map(), owners: new Map() };
    const textsAt = index => table.rows.map(row => cellAt(row, index));
    const names = () => textsAt(mapping[kind === 'companies' ? 'name' : 'companyName']?.[0]);
    const sources = Object.entries(mapping).flatMap(([field, indexes]) =>
        indexes.map(index => {
            const { heading } = columns[index];
            const ask = question => questions.push({ ...question, column: heading });
            const column = { ...choices, heading, texts: () => textsAt(index), names, labels, ask };
            return { field, index, heading, read: cellReaderFor(field, column) };
        }),
    );

    const rows = [];
    const problems = [];
    table.rows.forEach((row, rowIndex) => {
        const { line } = row;
        const misfit = rowFault(row, table);
        if (misfit) {
            problems.push({ line, message: misfit, refused: true });
            return;
        }
        const { cells, troubles } = readCells(sources, row, rowIndex);
        const values = withoutBlanks(SHAPES[kind].values(cells));
        const fault = SHAPES[kind].fault(values);
        if (values.stage) {
            troubles.delete('stage');
        }
        if (fault) {
            problems.push({
                line,
                message: [fault, ...troubles.values()].join(' '),
                refused: true,
            });
        } else {
            rows.push({ line, values });
            troubles.forEach(message => problems.push({ line, message, refused: false }));
        }
    });

    const [stages, owners] = [labels.stages, labels.owners].map(found => [...found.values()]);
    return { rows, problems, questions, stages, owners };
};
