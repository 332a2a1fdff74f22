import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refuseIfSuppressed } from '../../backend/src/engage/suppressions.js';
import { runJob } from '../../backend/src/jobs/runner.js';
import { importRecords } from '../../backend/src/transfer/importing/importJob.js';
import { csvOf, uploadTable } from '../support/transfer.js';
import { exportFile, importFile, resultOfJob, startImportOf } from '../support/transferJobs.js';
import {
    addCompany,
    addContact,
    addDeal,
    addIcp,
    addRecord,
    allRecords,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

const services = isolatedServices();

/** The team's records as sorted lines of the named fields. */
const listed = async (person, collection, ...fields) =>
    (await allRecords(person, collection))
        .map(record => fields.map(field => record[field]).join('|'))
        .sort();

const DEALS = csvOf(
    'Deal,Account,Product,Amount,Stage,Close date,Contact,Contact email',
    'Refit,Acme,,1200,Proposal,2027-03-14,Ada Keel,ada@acme.example',
    ',ACME,Winch,,Won,2021-05-02,Ada Keel,ada@acme.example',
    'Survey,,,Call for quote,Limbo,,,',
    ',,,5,Won,,,',
);

test('the preview says how a file reads, and stores nothing', async () => {
    const owner = await newOwner(services);
    const key = await uploadTable(owner, DEALS);
    const preview = await owner.call('previewImport', { key });
    assert.deepEqual(
        [preview.kind, preview.rowCount, preview.readyCount, preview.withoutCompany],
        ['opportunities', 4, 3, 1],
    );
    assert.deepEqual(
        preview.stages.map(({ text, stage }) => `${text} ${stage}`),
        ['Proposal propose', 'Won closed_won', 'Limbo null'],
    );

    const choices = { stages: { limbo: 'discover' }, mapping: { name: [2], amount: [] } };
    const { records } = await owner.call('previewImport', { key, choices });
    assert.deepEqual(
        records.map(({ name, amount }) => `${name} ${amount}`),
        ['Acme 0', 'Winch 0'],
    );
    assert.deepEqual(await allRecords(owner, 'companies'), []);
});

test('deals arrive with their companies and people, and a second import changes nothing', async () => {
    const owner = await newOwner(services);
    const choices = { stages: { limbo: 'discover' }, fallbackCompany: 'Unsorted' };
    const result = await importFile(owner, 'opportunities', DEALS, choices);
    assert.deepEqual([result.counts, result.companies, result.contacts], [[3, 0, 0, 1], 2, 1]);
    assert.match(
        String(await owner.files.read(result.fileKey)),
        /4,"Kept","Amount: “Call for quote”.*\r\n5,"Refused","It has no name/,
    );
    const [ada] = await allRecords(owner, 'contacts');
    assert.deepEqual(
        await listed(
            owner,
            'opportunities',
            'name',
            'companyName',
            'amount',
            'stage',
            'closedAt',
            'contactIds',
        ),
        [
            `ACME – Winch|Acme|0|closed_won|${Date.parse('2021-05-02')}|${ada.id}`,
            `Refit|Acme|120000|propose||${ada.id}`,
            'Survey|Unsorted|0|discover||',
        ],
    );

    const before = await allRecords(owner, 'opportunities');
    assert.ok(before.every(deal => deal.ownerId === owner.uid));
    const again = await importFile(owner, 'opportunities', DEALS, choices);
    assert.deepEqual([again.counts, again.companies, again.contacts], [[0, 0, 3, 1], 0, 0]);
    assert.deepEqual(await allRecords(owner, 'opportunities'), before);
    const renamed = await importFile(owner, 'opportunities', DEALS, { fallbackCompany: 'Later' });
    assert.deepEqual([renamed.counts, renamed.companies], [[0, 0, 3, 1], 0]);
});

test('a row updates a record made by hand, and its blank cells erase nothing', async () => {
    const owner = await newOwner(services);
    await addIcp(owner, { name: 'Marine', industries: ['Marine'] });
    const acme = await addCompany(owner, { name: 'Acme', employees: 40, region: 'Oslo, Norway' });
    await addContact(owner, acme, { name: 'Ada Keel', title: 'CFO', email: 'ada@acme.example' });
    await addDeal(owner, acme, { name: 'Refit', stage: 'propose', closeDate: '2027-03-14' });
    // More records than the files have rows, so that they are looked up rather than all read.
    await Promise.all(
        Array.from({ length: 6 }, (unused, n) => addCompany(owner, { name: `Other ${n}` })),
    );

    for (const [kind, ...lines] of [
        [
            'companies',
            'Name,Website,Industry,Employees,City,Country',
            'Acme AS,https://www.Acme.example/about,Marine,,,Norway',
        ],
        ['contacts', 'Name,Company,Title,Email,Phone', 'Ada Keel,Acme AS,,,555 0100'],
        ['opportunities', 'Deal,Company,Amount,Stage,Close date', 'Refit,Acme AS,,,2027-04-01'],
    ]) {
        assert.deepEqual(
            (await importFile(owner, kind, csvOf(...lines))).counts,
            [0, 1, 0, 0],
            kind,
        );
    }
    assert.equal(
        (await listed(owner, 'companies', 'name', 'employees', 'region', 'matchScore'))[0],
        'Acme AS|40|Oslo, Norway|40',
    );
    assert.deepEqual(
        await listed(owner, 'contacts', 'title', 'email', 'phone', 'companyName', 'matchScore'),
        ['CFO|ada@acme.example|555 0100|Acme AS|40'],
    );
    assert.deepEqual(await listed(owner, 'opportunities', 'amount', 'stage', 'closeMonth'), [
        '1000000|propose|2027-04',
    ]);
});

test('different people and deals are not merged for sharing an address, a name or a row number', async () => {
    const owner = await newOwner(services);
    const counts = async (kind, ...lines) =>
        (await importFile(owner, kind, csvOf(...lines))).counts;
    const people = [
        'Name,Email,Company',
        'Ada,info@acme.example,Acme',
        'Ben,info@acme.example,Acme',
        'Kim Lee,,Acme',
        'Kim Lee,,Borealis',
        'ada,INFO@acme.example,Acme',
    ];
    assert.deepEqual(await counts('contacts', ...people), [4, 0, 0, 1]);
    assert.deepEqual(await counts('contacts', ...people), [0, 0, 4, 1]);

    const header = 'ID,Deal,Company,Amount,Close date';
    assert.deepEqual(
        await counts(
            'opportunities',
            header,
            '1,Renewal,Acme,10,2026-01-15',
            '2,Renewal,Acme,10,2026-01-15',
        ),
        [2, 0, 0, 0],
    );
    assert.deepEqual(
        await counts(
            'opportunities',
            header,
            '1,Pilot,Borealis,7,2027-05-20',
            ',Renewal,Acme,12,2027-01-15',
        ),
        [2, 0, 0, 0],
    );
    assert.deepEqual(
        await counts('opportunities', header, '2,Renewal for two years,Acme,20,2026-01-15'),
        [0, 1, 0, 0],
    );
});

test('deals find their company by its id in the old CRM, also when it comes later', async () => {
    const owner = await newOwner(services);
    const deals = csvOf(
        'Id,AccountId,Name',
        '006A00000000001AAA,001A00000000001AAA,Refit',
        '006A00000000002AAA,001A00000000002AAA,Survey',
    );
    const early = await importFile(owner, 'opportunities', deals);
    assert.match(early.problems[0].message, /No company was imported with the ID/);
    const [deal] = await allRecords(owner, 'opportunities');
    assert.equal(deal.companyName, 'No company');
    await addRecord(owner, 'notes', {
        targetType: 'opportunity',
        targetId: deal.id,
        companyId: deal.companyId,
        text: 'Keen',
    });

    const accounts = csvOf(
        'Account ID,Account Name,Website',
        '001A00000000001,Acme,acme.example',
        '001A00000000002,Acme North,www.acme.example',
    );
    assert.deepEqual((await importFile(owner, 'companies', accounts)).counts, [1, 0, 0, 1]);
    assert.deepEqual((await importFile(owner, 'opportunities', deals)).counts, [0, 2, 0, 0]);
    assert.deepEqual(await listed(owner, 'opportunities', 'companyName'), ['Acme', 'Acme']);
    assert.deepEqual(await listed(owner, 'notes', 'companyId'), ['acme.example']);
});

test('an import changes nothing that a teammate owns, and claims what nobody does', async () => {
    const owner = await newOwner(services);
    const seller = await newSeller(owner);
    const acme = await addCompany(seller, { name: 'Acme' });
    const deal = await addDeal(seller, acme, { name: 'Refit' });
    await addCompany(owner, { name: 'Borealis', ownerId: null, status: 'hidden' });
    const theirs = () =>
        Promise.all([owner.get('companies', acme.id), owner.get('opportunities', deal.id)]);
    const before = await theirs();

    const companies = csvOf(
        'Record ID,Name,Domain',
        '71,Acme,acme.example',
        '72,Borealis,borealis.example',
        '73,Corvus,',
    );
    const result = await importFile(owner, 'companies', companies, { named: true });
    assert.deepEqual(result.counts, [1, 1, 0, 1]);
    assert.deepEqual(result.problems, [
        { line: 2, message: 'Ben Sheet owns “Acme”, so it was left as it is.', refused: true },
    ]);
    assert.deepEqual(
        (await listed(owner, 'companies', 'name', 'named', 'status', 'ownerId')).slice(1),
        [`Borealis|true|saved|${owner.uid}`, `Corvus|true|saved|${owner.uid}`],
    );

    const deals = csvOf(
        'Tackline ID,Deal,Amount,Company ID',
        `${deal.id},Refit,1,71`,
        ',Survey,2,71',
    );
    assert.deepEqual((await importFile(owner, 'opportunities', deals)).counts, [1, 0, 0, 1]);
    assert.deepEqual(await listed(owner, 'opportunities', 'companyId'), [acme.id, acme.id]);
    assert.deepEqual(await theirs(), before);
});

test('only the team’s owner can give rows to teammates, and only to their own', async () => {
    const owner = await newOwner(services);
    const [seller, outsider] = await Promise.all([newSeller(owner), newOwner(services)]);
    const file = csvOf('Company,Owner', 'Acme,ben sheet', 'Borealis,Someone Else');
    const preview = async person =>
        person.call('previewImport', { key: await uploadTable(person, file) });
    assert.deepEqual(
        (await preview(owner)).owners.map(({ uid }) => uid),
        [seller.uid, owner.uid],
    );
    assert.deepEqual((await preview(seller)).owners, []);
    await assert.rejects(
        startImportOf(seller, 'companies', file, { owners: { 'ben sheet': owner.uid } }),
        { code: 'permission-denied' },
    );
    await assert.rejects(seller.call('previewImport', { key: await uploadTable(owner, file) }), {
        code: 'not-found',
    });

    await importFile(owner, 'companies', file, {
        owners: { 'ben sheet': seller.uid, 'someone else': outsider.uid },
    });
    assert.deepEqual(await listed(owner, 'companies', 'name', 'ownerId'), [
        `Acme|${seller.uid}`,
        `Borealis|${owner.uid}`,
    ]);
});

test('an opt-out comes along from the old CRM, and no import undoes one', async () => {
    const owner = await newOwner(services);
    const file = optedOut =>
        csvOf(
            'Name,Email,Email Opt Out',
            `Ada,Ada@acme.example,${optedOut}`,
            'Kim,kim@acme.example,false',
        );
    await importFile(owner, 'contacts', file(true));
    await importFile(owner, 'contacts', file(false));
    await assert.rejects(refuseIfSuppressed(owner, 'ada@acme.example'), {
        code: 'failed-precondition',
    });
    assert.deepEqual(await listed(owner, 'suppressions', 'email'), ['ada@acme.example']);
    assert.match(String(await exportFile(owner, 'contacts')), /"Ada",.*"Yes"/);
});

test('an import does not start on dates that can be read two ways', async () => {
    const owner = await newOwner(services);
    const file = csvOf('Deal,Close date', 'Refit,01/03/2027');
    const { id } = await startImportOf(owner, 'opportunities', file);
    await runJob(owner, owner.teamId, id);
    assert.match((await owner.get('jobs', id)).error, /day or the month comes first/);
    await importFile(owner, 'opportunities', file, { dateOrder: 'day_first' });
    assert.deepEqual(await listed(owner, 'opportunities', 'closeDate'), ['2027-03-01']);
});

test('an interrupted import resumes without the file, and counts each row once', async () => {
    const owner = await newOwner(services);
    const lines = Array.from({ length: 230 }, (unused, n) => `Yard ${n},yard${n}.example`);
    const job = await startImportOf(owner, 'companies', csvOf('Name,Domain', ...lines));
    await assert.rejects(
        startImportOf(owner, 'contacts', csvOf('Name', 'Ada')),
        /companies.csv is still being imported/,
    );

    const slice = async () => importRecords(owner, await owner.get('jobs', job.id));
    await owner.ref('jobs', job.id).update(await slice());
    await owner.files.remove((await owner.get('jobs', job.id)).input.key);
    // The runner dies after this slice has written its rows, and before it stores its cursor.
    await slice();
    const { created, unchanged } = await resultOfJob(owner, job);
    assert.deepEqual([created, unchanged], [230, 0]);
    assert.equal((await allRecords(owner, 'companies')).length, 230);
});
