import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addCompany,
    addContact,
    addDeal,
    allRecords,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

test('a delete waits for a teammate’s deal, then takes the children and leaves tombstones', async () => {
    const owner = await newOwner(isolatedServices());
    const seller = await newSeller(owner);
    const company = await addCompany(owner, { name: 'Acme' });
    await addContact(owner, company, { name: 'Ines' });
    const deal = await addDeal(seller, company, { name: 'Pilot' });
    const input = { collection: 'companies', id: company.id };

    await assert.rejects(seller.call('deleteRecord', input), { code: 'permission-denied' });
    await assert.rejects(owner.call('deleteRecord', input), /Ben Sheet has a deal/);
    await seller.call('deleteRecord', { collection: 'opportunities', id: deal.id });
    await owner.call('deleteRecord', input);

    assert.deepEqual(await allRecords(owner, 'contacts'), []);
    assert.deepEqual((await allRecords(owner, 'tombstones')).map(each => each.collection).sort(), [
        'companies',
        'contacts',
        'opportunities',
    ]);
});
