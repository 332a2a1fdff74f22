import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registry } from '../../backend/src/areas.js';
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

/** Deletes a company, at which `add` makes a record once the delete has read its children. */
const deleteWhileAdding = async add => {
    let adding;
    const hook = (context, company) => () => (adding ??= add(owner, company));
    const beforeDelete = collection => (collection === 'companies' ? [hook] : []);
    const owner = await newOwner(isolatedServices({ registry: { ...registry, beforeDelete } }));
    const { id } = await addCompany(owner, { name: 'Acme' });
    return owner.call('deleteRecord', { collection: 'companies', id });
};

test('a record that is added during a delete is never left without its company', async () => {
    const { deleted } = await deleteWhileAdding((owner, company) =>
        addContact(owner, company, { name: 'Ines' }),
    );
    assert.deepEqual(
        deleted.map(each => each.collection),
        ['contacts', 'companies'],
    );
    await assert.rejects(
        deleteWhileAdding(async (owner, company) =>
            addDeal(await newSeller(owner), company, { name: 'Pilot' }),
        ),
        /Ben Sheet has a deal/,
    );
});
