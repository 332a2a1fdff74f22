import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { blockId, BLOCKS } from '../../backend/src/search/blocks.js';
import { openDevice } from '../support/device.js';
import { addIndexedDocument, addSignalAt } from '../support/searchable.js';
import {
    addCompany,
    addContact,
    addDeal,
    newOwner,
    newSeller,
    sharedServices,
} from '../support/world.js';

const services = sharedServices();
const teamOwner = await newOwner(services);
const seller = await newSeller(teamOwner);
const devices = await Promise.all(
    [seller, teamOwner, await newOwner(services)].map(person => openDevice(person)),
);
after(() => Promise.all(devices.map(device => device.close())));

const [own, ...others] = devices;
const company = await addCompany(seller, { name: 'Acme' });

const at = (device, collection, id) => doc(device.store.db, seller.ref(collection, id).path);
const writeTerms = (...place) =>
    updateDoc(at(...place), {
        terms: { x: true },
        nameKey: 'x',
        updatedAt: Date.now(),
        syncedAt: serverTimestamp(),
    });

test('only a record’s owner writes its search terms', async () => {
    for (const [collection, { id }] of Object.entries({
        companies: company,
        contacts: await addContact(seller, company, { name: 'Ines' }),
        opportunities: await addDeal(seller, company, { name: 'Pilot' }),
        documents: await addIndexedDocument(seller, 'Story', 'Text'),
    })) {
        await assertSucceeds(writeTerms(own, collection, id));
        await Promise.all(others.map(device => assertFails(writeTerms(device, collection, id))));
    }
});

test('the terms of signals and passages are the server’s', async () => {
    const signal = await addSignalAt(seller, company, 'news', 'Depot opens');
    const block = blockId((await addIndexedDocument(seller, 'Story', 'Text')).id, 0);
    await assertFails(writeTerms(own, 'signals', signal.id));
    await assertFails(writeTerms(own, BLOCKS, block));
    await assertFails(getDoc(at(own, BLOCKS, block)));
});

test('a rename on a phone carries its terms, so a teammate finds it at once', async () => {
    const { id } = await addDeal(seller, company, { name: 'Harbour cranes' });
    await own.store.edit('opportunities', await seller.get('opportunities', id), {
        name: 'Łódź looms',
    });
    await own.drained();

    const idsFor = async query =>
        (await teamOwner.call('search', { query })).groups.opportunities.map(deal => deal.id);
    assert.deepEqual([await idsFor('lodz'), await idsFor('cranes')], [[id], []]);
});
