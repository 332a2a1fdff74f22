import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { uploadFile } from '../../dev/seed/files.js';
import { loft, scoutingTeam, snapshotOf } from '../functions/scoutWorld.js';
import { csvOf } from '../support/transfer.js';
import { importFile } from '../support/transferJobs.js';
import { allRecords, runJobs } from '../support/world.js';

const LONG = '帆ﷺ⛵😀 x'.repeat(1500);

const importBarestAndLongest = async owner => {
    const files = {
        companies: [
            'Company name,Website,Industry,Country,Description',
            ',bare.example,,,',
            `${LONG},,${LONG},${LONG},${LONG}`,
        ],
        contacts: [
            'Full name,Email,Job title,Phone,Company',
            `,${'a'.repeat(64)}@${'b'.repeat(60)}.example,,,`,
            `${LONG},,${LONG},${LONG},${LONG}`,
        ],
        opportunities: [
            'Deal name,Company,Product,Stage,Amount,Close date,Next step,Lost reason,Contact',
            'Bare,,,,,,,,',
            `,${LONG},${LONG},Lost,1000000000,1969-07-20,${LONG},${LONG},${LONG}`,
        ],
    };
    for (const [kind, lines] of Object.entries(files)) {
        assert.equal((await importFile(owner, kind, csvOf(...lines))).created, 2, kind);
    }
};

test('the rules let an owner edit each kind of record that the server made for them', async t => {
    const owner = await scoutingTeam([loft(0, { people: [{ name: 'Ines' }] })]);
    const { companies, contacts, opportunities } = await snapshotOf(owner);
    for (const [type, [{ id }]] of Object.entries({
        company: companies,
        contact: contacts,
        opportunity: opportunities,
    })) {
        await owner.call('setScoutStatus', { type, id, status: 'saved' });
    }
    await owner.call('addCompany', { name: 'Typed', domain: 'typed.example' });
    await importBarestAndLongest(owner);
    const key = await uploadFile(owner, 'notes.txt', Buffer.from(`Sails last longer. ${LONG}`));
    await owner.call('addSource', { id: 'source', key, fileName: `${LONG.slice(0, 700)}.txt` });
    await runJobs(owner);
    await owner.call('generateDocument', { sourceIds: ['source'], format: 'outreach' });
    await runJobs(owner);

    const rules = readFileSync(new URL('../../backend/firestore.rules', import.meta.url), 'utf8');
    const environment = await initializeTestEnvironment({
        projectId: owner.db.projectId,
        firestore: { rules },
    });
    t.after(() => environment.cleanup());
    const db = environment.authenticatedContext(owner.uid).firestore();
    const counts = {
        users: 1,
        teams: 1,
        companies: 5,
        contacts: 3,
        opportunities: 3,
        documents: 2,
    };
    for (const [collection, count] of Object.entries(counts)) {
        const records = await allRecords(owner, collection);
        assert.equal(records.length, count, collection);
        for (const { id } of records) {
            const edit = { updatedAt: Date.now(), syncedAt: serverTimestamp() };
            await assert.doesNotReject(
                updateDoc(doc(db, owner.ref(collection, id).path), edit),
                `${collection}/${id}`,
            );
        }
    }
});
