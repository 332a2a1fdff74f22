import chardet from 'chardet';
import { parse } from 'csv-parse/sync';
import iconv from 'iconv-lite';
import { clipText, MAX_NAME_LENGTH, normalizeDomain, textKey } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';

// Field → the headings that stand for it, best first.
const HEADINGS = {
    companies: {
        name: ['company name', 'company', 'name', 'organization'],
        domain: ['domain', 'website', 'url'],
        industry: ['industry', 'company category', 'category', 'sector'],
        employees: ['employees', 'full time employees', 'number of employees', 'team size'],
        region: ['country', 'region', 'location'],
        description: ['description', 'about'],
    },
};

/** "51-200" is its middle, "10,001+" its start, and anything else unknown. */
const readHeadcount = text => {
    const [, low, high = low] = text.replace(/[,\s]/g, '').match(/^(\d+)(?:-(\d+)|\+)?$/) ?? [];
    return low ? Math.round((Number(low) + Number(high)) / 2) : null;
};

/** Reads a CSV file as records of a kind. Each row that gives no record is among the problems. */
export const readRecords = (bytes, kind) => {
    const text = iconv.decode(bytes, chardet.detect(bytes));
    const [header, ...rows] = parse(text, {
        info: true,
        relax_column_count: true,
        skip_empty_lines: true,
    });
    const headings = header?.record.map(textKey) ?? [];
    const columnOf = field =>
        headings.indexOf(HEADINGS[kind][field].find(name => headings.includes(name)));
    if (columnOf('name') < 0) {
        throw new Refusal('invalid-argument', 'No column holds a name. Head one "Name".');
    }

    const records = [];
    const problems = [];
    for (const { record: cells, info } of rows) {
        const cell = (field, length = MAX_NAME_LENGTH) =>
            clipText(cells[columnOf(field)]?.trim() ?? '', length);
        if (cell('name')) {
            records.push({
                name: cell('name'),
                domain: normalizeDomain(cell('domain', 2000)),
                industry: cell('industry'),
                employees: readHeadcount(cell('employees')),
                region: cell('region'),
                description: cell('description', 5000),
            });
        } else {
            problems.push({ line: info.lines, message: 'The name is blank' });
        }
    }
    return { records, problems };
};
