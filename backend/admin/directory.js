import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { countOf } from '@tackline/domain';
import { companyIdFor, stableId } from '../src/core/ids.js';
import { Refusal } from '../src/core/Refusal.js';
import { addDirectoryPeople, addDirectorySignals, writeDirectory } from '../src/scout/directory.js';
import { directoryChanged } from '../src/scout/matching.js';
import { readRecords } from '../src/transfer/readRecords.js';

const DATE_ORDERS = { 'day-first': 'day_first', 'month-first': 'month_first' };

const refuse = message => {
    throw new Refusal('invalid-argument', message);
};

// Each loader stores a file's rows, and gives those that it left out with the reason.

const loadCompanies = async (services, rows, print) => {
    const companies = new Map();
    const skipped = [];
    for (const row of rows) {
        const namesake = !row.domain && companies.get(companyIdFor(row));
        const isOther = namesake && row.externalId && row.externalId !== namesake.externalId;
        const id = isOther ? stableId(row.name, row.externalId) : companyIdFor(row);
        const first = companies.get(id);
        if (first) {
            const message = `${row.name}: same ${row.domain ? 'domain' : 'name'} as ${first.name}`;
            skipped.push({ line: row.line, message });
        } else {
            companies.set(id, { ...row, id });
        }
    }
    await writeDirectory(services, [...companies.values()], count =>
        print(`${count} of ${companies.size}`),
    );
    return skipped;
};

const atCompanies = add => async (services, rows) => {
    const { unknown, overflow = [] } = await add(
        services,
        rows.map(row => ({ ...row, domain: row.companyDomain })),
    );
    const companyOf = row => row.domain || row.companyName;
    return [
        ...unknown.map(row => ({
            line: row.line,
            message: companyOf(row)
                ? `The directory has no company, or more than one, that is ${companyOf(row)}.`
                : 'It names no company.',
        })),
        ...overflow.map(row => ({
            line: row.line,
            message: `${companyOf(row)} has as many people as an entry holds.`,
        })),
    ];
};

const LOADERS = {
    companies: { nouns: ['company', 'companies'], load: loadCompanies },
    contacts: { nouns: ['person', 'people'], load: atCompanies(addDirectoryPeople) },
    signals: { nouns: ['signal', 'signals'], load: atCompanies(addDirectorySignals) },
};

const readArguments = args => {
    const { values, positionals } = parseArgs({
        args,
        allowPositionals: true,
        options: { dates: { type: 'string' }, encoding: { type: 'string' } },
    });
    const [file, word] = positionals;
    const kind = Object.keys(LOADERS).find(each => LOADERS[each].nouns[1] === word);
    if (!file) {
        refuse('Name the file to load.');
    }
    if (word && !kind) {
        refuse('A file holds companies, people or signals.');
    }
    return { file, kind, dateOrder: DATE_ORDERS[values.dates], encoding: values.encoding };
};

const loadDirectory = async (services, args, print) => {
    const { file, kind, dateOrder, encoding } = readArguments(args);
    const read = await readRecords(await readFile(file), kind, { dateOrder, encoding });
    const { nouns, load } =
        LOADERS[read.kind] ??
        refuse('This looks like a file of deals. If it isn’t, add companies, people or signals.');
    const question = read.questions.find(({ about }) => about === 'dateOrder');
    if (question && !dateOrder) {
        refuse(
            `${question.column}: “${question.example}” can be read two ways. Add --dates day-first or --dates month-first.`,
        );
    }
    const spellings = read.questions.find(({ about }) => about === 'encoding')?.readings;
    if (spellings && !encoding) {
        const options = Object.entries(spellings).map(
            ([page, words]) => `\n  --encoding ${page}: ${words}`,
        );
        refuse(
            `This file isn’t UTF-8. Add the option that spells its words right:${options.join('')}`,
        );
    }
    const columns = Object.entries(read.mapping).map(
        ([field, from]) => `${field} from "${from[0]}"`,
    );
    print(`Reading ${nouns[1]}: ${columns.join(', ')}.`);

    const rows = read.records.map((record, index) => ({ ...record, line: read.lines[index] }));
    const left = await load(services, rows, print);
    const skipped = [...read.problems.filter(({ refused }) => refused), ...left];
    const cells = read.problems.filter(({ refused }) => !refused);
    const list = problems =>
        problems
            .sort((a, b) => a.line - b.line)
            .forEach(({ line, message }) => print(`  Line ${line}: ${message}`));

    print(`Loaded ${countOf(rows.length - left.length, ...nouns)}, skipped ${skipped.length}.`);
    list(skipped);
    if (cells.length) {
        print(`Left out or shortened ${countOf(cells.length, 'cell')}:`);
        list(cells);
    }
    await directoryChanged(services);
};

export default {
    'load-directory': {
        usage: 'FILE [companies|people|signals] [--dates day-first|month-first] [--encoding NAME]',
        about: 'Loads a CSV or XLSX file of companies, people or signals into the directory.',
        run: loadDirectory,
    },
};
