import { readFile } from 'node:fs/promises';
import { countOf } from '@tackline/domain';
import { companyIdFor } from '../src/core/ids.js';
import { Refusal } from '../src/core/Refusal.js';
import { writeDirectory } from '../src/scout/directory.js';
import { readRecords } from '../src/transfer/readRecords.js';

const loadDirectory = async (services, [file], print) => {
    if (!file) {
        throw new Refusal('invalid-argument', 'Name the file to load.');
    }
    const { records, problems } = await readRecords(await readFile(file), 'companies');
    const skipped = problems.map(problem => `Line ${problem.line}: ${problem.message}`);
    const companies = new Map();
    for (const record of records) {
        const first = companies.get(companyIdFor(record));
        if (first) {
            skipped.push(
                `${record.name}: same ${record.domain ? 'domain' : 'name'} as ${first.name}`,
            );
        } else {
            companies.set(companyIdFor(record), record);
        }
    }
    await writeDirectory(services, [...companies.values()], count =>
        print(`${count} of ${companies.size}`),
    );
    print(`Loaded ${countOf(companies.size, 'company', 'companies')}, skipped ${skipped.length}.`);
    skipped.forEach(reason => print(`  ${reason}`));
};

export default {
    'load-directory': {
        usage: 'FILE',
        about: 'Loads a CSV file of companies into the directory.',
        run: loadDirectory,
    },
};
