import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { COLLECTION_OF_TYPE } from '@tackline/domain';
import { uploadFile } from '../../dev/seed/files.js';
import { loft, scoutingTeam } from '../functions/scoutWorld.js';
import { csvOf } from '../support/transfer.js';
import { importFile } from '../support/transferJobs.js';
import { allRecords, newOwner, newSeller, runJobs } from '../support/world.js';
import { environment, services } from './environment.js';

// The rules check a whole record at each edit, so all that the server writes must pass them too.

const LONG = 'é😀 word '.repeat(800);

// For each kind: a row with the least that it needs, and rows with cells at and past the limits.
const FILES = {
    companies: [
        'Name,Website,Industry,Employees,City,Country,Description',
        ',bare.example,,,,,',
        `${LONG},,${LONG},12.5,${LONG},${LONG},${LONG}`,
    ],
    contacts: [
        'First name,Last name,Title,Email,Phone,Company',
        ',,,bare@acme.example,,',
        `${LONG},${LONG},${LONG},${LONG},${LONG},${LONG}`,
    ],
    opportunities: [
        'Deal,Company,Product,Amount,Currency,Stage,Close date,Next step,Lost reason,Contact',
        'Bare,,,,,,,,,',
        `,${LONG},${LONG},0.333333,eur,Lost,1965-05-05,${LONG},${LONG},${LONG}`,
        'Huge,Acme,,2000000000,doubloons,Won,soon,,,',
    ],
};

const assertOnlyOwnerEdits = async (holder, teammate, collection, change) => {
    const records = await allRecords(holder, collection);
    assert.notEqual(records.length, 0);
    for (const { id } of records) {
        const editAs = ({ uid }) =>
            updateDoc(
                doc(
                    environment.authenticatedContext(uid).firestore(),
                    holder.ref(collection, id).path,
                ),
                { ...change, updatedAt: Date.now(), syncedAt: serverTimestamp() },
            );
        await assertFails(editAs(teammate));
        await assertSucceeds(editAs(holder));
    }
};

test('the importer, and nobody else, can edit every imported record', async () => {
    const owner = await newOwner(services);
    const seller = await newSeller(owner);
    for (const [kind, lines] of Object.entries(FILES)) {
        assert.equal((await importFile(seller, kind, csvOf(...lines))).created, lines.length - 1);
    }
    for (const kind of Object.keys(FILES)) {
        await assertOnlyOwnerEdits(seller, owner, kind, { status: 'hidden' });
    }
});

test('so it is with saved matches, added companies, sources and generated documents', async () => {
    const owner = await scoutingTeam([loft(0, { people: [{ name: 'Ines' }] })], {
        db: services.db,
    });
    const seller = await newSeller(owner);
    for (const type of ['company', 'contact', 'opportunity']) {
        const [{ id }] = await allRecords(seller, COLLECTION_OF_TYPE[type]);
        await seller.call('setScoutStatus', { type, id, status: 'saved' });
    }
    await seller.call('addCompany', { name: 'Typed', domain: 'typed.example' });
    const key = await uploadFile(seller, 'notes.txt', Buffer.from(`Sails last longer. ${LONG}`));
    await seller.call('addSource', { id: 'source', key, fileName: `${LONG.slice(0, 900)}.txt` });
    await runJobs(seller);
    await seller.call('generateDocument', { sourceIds: ['source'], format: 'outreach' });
    assert.equal((await runJobs(seller)).at(-1).state, 'done');

    for (const kind of Object.keys(FILES)) {
        await assertOnlyOwnerEdits(seller, owner, kind, { name: 'Renamed' });
    }
    await assertOnlyOwnerEdits(seller, owner, 'documents', { title: 'Renamed' });
});
