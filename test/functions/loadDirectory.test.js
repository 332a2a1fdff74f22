import assert from 'node:assert/strict';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import commands from '../../backend/admin/directory.js';
import { csvOf } from '../support/transfer.js';
import { isolatedServices, unique } from '../support/world.js';

const folder = await mkdtemp(join(tmpdir(), 'tackline-'));
after(() => rm(folder, { recursive: true }));

const load = async (services, lines, ...args) => {
    const file = join(folder, `${unique()}.csv`);
    await writeFile(file, csvOf(...lines));
    const printed = [];
    await commands['load-directory'].run(services, [file, ...args], line => printed.push(line));
    return printed.join('\n');
};

test('load-directory takes companies, people and signals, and says what it skipped', async () => {
    const services = isolatedServices();
    assert.match(
        await load(services, [
            'Company,URL,Employees',
            'Acme,acme.example,Jan-50',
            'Acme AS,www.acme.example,',
            ',,5',
        ]),
        /Loaded 1 company, skipped 2\.\n {2}Line 3: Acme AS: same domain as Acme\n {2}Line 4: The name is blank.*\n.*1 cell:\n {2}Line 2: Employees/,
    );
    assert.match(
        await load(services, [
            'Name,Title,Email,Domain',
            'Ada Keel,CFO,ada@acme.example,acme.example',
            'Kim Lee,CTO,,other.example',
        ]),
        /Loaded 1 person, skipped 1\.\n {2}Line 3: .*other\.example/,
    );
    const signals = [
        'Company,Headline,Link,Type,Date',
        'Acme,Acme raises $5M,https://news.example/1,Funding,01/03/2021',
    ];
    await assert.rejects(load(services, signals), /--dates day-first/);
    assert.match(
        await load(services, signals, '--dates', 'day-first'),
        /Loaded 1 signal, skipped 0/,
    );

    const entry = (await services.db.doc('directory/acme.example').get()).data();
    assert.deepEqual([entry.name, entry.people[0].title], ['Acme', 'CFO']);
    assert.deepEqual(
        [entry.signals[0].kind, entry.signals[0].publishedAt],
        ['funding', Date.parse('2021-03-01T12:00Z')],
    );
});

test('namesakes with their own pages in a directory stay two companies', async () => {
    const services = isolatedServices();
    const lines = [
        'Company,Link',
        'Atlas,https://firms.example/atlas',
        'Atlas,https://firms.example/atlas-2',
    ];
    await load(services, lines);
    await load(services, lines);
    assert.equal((await services.db.collection('directory').get()).size, 2);
});
