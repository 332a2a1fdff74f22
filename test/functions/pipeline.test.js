import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    addCompany,
    addContact,
    addDeal,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

test('a deleted contact comes off its deals, which phones then catch up on', async () => {
    const owner = await newOwner(isolatedServices());
    const company = await addCompany(owner, { name: 'Acme' });
    const ines = await addContact(owner, company, { name: 'Ines' });
    const omar = await addContact(owner, company, { name: 'Omar' });
    const { id } = await addDeal(owner, company, { name: 'Pilot', contactIds: [ines.id, omar.id] });
    const before = await owner.get('opportunities', id);

    await owner.call('deleteRecord', { collection: 'contacts', id: ines.id });

    const after = await owner.get('opportunities', id);
    assert.deepEqual(after.contactIds, [omar.id]);
    assert.ok(after.syncedAt > before.syncedAt);
    assert.equal(after.updatedAt, before.updatedAt);
});

test('a contact on a teammate’s deal cannot be deleted', async () => {
    const owner = await newOwner(isolatedServices());
    const company = await addCompany(owner, { name: 'Acme' });
    const { id } = await addContact(owner, company, { name: 'Ines' });
    const deal = await addDeal(await newSeller(owner), company, {
        name: 'Pilot',
        contactIds: [id],
    });

    await assert.rejects(
        owner.call('deleteRecord', { collection: 'contacts', id }),
        /Ben Sheet has Ines on the deal “Pilot”/,
    );
    assert.deepEqual((await owner.get('opportunities', deal.id)).contactIds, [id]);
});
