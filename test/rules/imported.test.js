import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import {
    assertFails,
    assertSucceeds,
    initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setLogLevel, updateDoc } from 'firebase/firestore';
import { csvOf } from '../support/transfer.js';
import { importFile } from '../support/transferJobs.js';
import { allRecords, isolatedServices, newOwner, newSeller } from '../support/world.js';

setLogLevel('silent');
const services = isolatedServices();
const rules = readFileSync(new URL('../../backend/firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({
    projectId: services.db.projectId,
    firestore: { rules },
});
after(() => environment.cleanup());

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

test('the importer, and nobody else, can edit every imported record', async () => {
    const owner = await newOwner(services);
    const seller = await newSeller(owner);
    for (const [kind, lines] of Object.entries(FILES)) {
        assert.equal((await importFile(seller, kind, csvOf(...lines))).created, lines.length - 1);
    }
    for (const kind of Object.keys(FILES)) {
        for (const { id } of await allRecords(seller, kind)) {
            const hideAs = ({ uid }) =>
                updateDoc(
                    doc(
                        environment.authenticatedContext(uid).firestore(),
                        seller.ref(kind, id).path,
                    ),
                    {
                        status: 'hidden',
                        updatedAt: Date.now(),
                        syncedAt: serverTimestamp(),
                    },
                );
            await assertFails(hideAs(owner));
            await assertSucceeds(hideAs(seller));
        }
    }
});
