import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { discardOwnFiles, sweepTemporaryFiles } from '../../backend/src/studio/temporaryFiles.js';
import { FOLDER_LIFE_MS } from '../../backend/src/transfer/folders.js';
import { exportFile, importFile, resultOfJob } from '../support/transferJobs.js';
import {
    addCompany,
    addContact,
    addDeal,
    addRecord,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

const KINDS = ['companies', 'contacts', 'opportunities'];

const services = isolatedServices();
const owner = await newOwner(services);
const seller = await newSeller(owner);
const formula = await addCompany(owner, {
    name: '=SUM(A1:A9)',
    industry: '@home',
    employees: 0,
    region: 'Łódź, Poland',
    description: 'Says "hello", twice;\non two lines',
    named: true,
});
const plain = await addCompany(seller, { name: 'Müller 示例', domain: null });
await addCompany(owner, { name: 'Unsaved match', ownerId: null, status: 'new' });
const ada = await addContact(owner, formula, {
    name: 'Ada Keel',
    title: '-CFO',
    email: "t.o'neil@acme.example",
    phone: '+47 555 0100',
});
await addContact(seller, plain, { name: 'Kim Lee', phone: '0201234567' });
await addContact(seller, plain, { name: 'Kim Lee', phone: '0201234567' });
const refit = await addDeal(owner, formula, {
    name: "'=Refit",
    amount: 123_405,
    currency: 'EUR',
    contactIds: [ada.id],
    nextStep: 'Call',
    nextStepDate: '2027-02-03',
});
await addDeal(seller, plain, {
    name: 'Survey',
    stage: 'closed_lost',
    lostReason: 'Price',
    closeDate: '2021-01-10',
    closedAt: Date.parse('2021-03-04T15:00Z'),
});
await addRecord(owner, 'notes', {
    targetType: 'opportunity',
    targetId: refit.id,
    companyId: formula.id,
    text: '+1 from the board',
});

const tableOf = bytes => parse(bytes, { bom: true, columns: true });

test('an export is UTF-8 for Excel, and no cell of it is a formula', async () => {
    const files = await Promise.all([...KINDS, 'notes'].map(kind => exportFile(owner, kind)));
    for (const file of files) {
        assert.match(String(file), /^\ufeff.*\r\n/);
        assert.equal(tableOf(file).length, 1);
        Object.values(tableOf(file)[0]).forEach(cell => assert.doesNotMatch(cell, /^[=+\-@]/));
    }
    const [company, , deal, note] = files.map(file => tableOf(file)[0]);
    assert.equal(company['Company name'], "'=SUM(A1:A9)");
    assert.deepEqual([deal.Amount, deal.Stage, deal.Owner], ['1234.05', 'Qualify', owner.email]);
    assert.deepEqual(
        [note.Note, note['Record type'], note.Record],
        ["'+1 from the board", 'Deal', "''=Refit"],
    );
});

test('companies, contacts and deals import back unchanged', async () => {
    for (const [index, kind] of KINDS.entries()) {
        const file = await exportFile(owner, kind, { scope: 'team', separator: ';' });
        const { counts, problems } = await importFile(owner, kind, file);
        assert.deepEqual([counts, problems], [[0, 0, [2, 3, 2][index], 0], []], kind);
    }
});

test('another team that imports them gets the same records', async () => {
    const other = await newOwner(services);
    const contentOf = file =>
        tableOf(file)
            .map(row =>
                JSON.stringify(
                    Object.entries(row).filter(([heading]) => !/Owner|ID/.test(heading)),
                ),
            )
            .sort();
    for (const kind of KINDS) {
        const file = await exportFile(owner, kind, { scope: 'team' });
        const { companies, contacts } = await importFile(other, kind, file);
        assert.deepEqual([companies, contacts], [0, 0]);
        assert.deepEqual(contentOf(await exportFile(other, kind)), contentOf(file));
    }
});

test('a seller exports only their own, and nobody else can get the file', async () => {
    await assert.rejects(seller.call('startExport', { kind: 'contacts', scope: 'team' }), {
        code: 'permission-denied',
    });
    const { count, fileKey } = await resultOfJob(
        seller,
        await seller.call('startExport', { kind: 'contacts' }),
    );
    assert.equal(count, 2);
    assert.ok((await seller.call('getFileUrl', { key: fileKey })).url);
    await assert.rejects(owner.call('getFileUrl', { key: fileKey }), { code: 'not-found' });
});

test('an export’s file goes when its member leaves, or after 30 days', async () => {
    const keys = [];
    for (const person of [seller, owner]) {
        keys.push(
            (await resultOfJob(person, await person.call('startExport', { kind: 'notes' })))
                .fileKey,
        );
    }
    const kept = () =>
        Promise.all(keys.map(async key => (await services.files.read(key)) !== null));
    await sweepTemporaryFiles(services);
    await discardOwnFiles(seller);
    assert.deepEqual(await kept(), [false, true]);
    const { db, files } = services;
    await sweepTemporaryFiles({ db, files, now: () => Date.now() + FOLDER_LIFE_MS });
    assert.deepEqual(await kept(), [false, false]);
});
