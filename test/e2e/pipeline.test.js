import assert from 'node:assert/strict';
import { dayOf } from '@tackline/domain';
import { e2e, services } from '../support/e2e.js';
import { addCompany, addDeal, allRecords, eventually, newOwner } from '../support/world.js';

e2e('acceptance 4: closing a deal asks, pulls in its date and shows on Coach', async open => {
    const owner = await newOwner(services);
    const deal = await addDeal(owner, await addCompany(owner, { name: 'Acme' }), {
        name: 'Pilot',
        stage: 'propose',
    });

    const app = await open({ as: owner });
    await app.tap('Pipeline');
    await app.tap('Propose');
    await app.tap('Move Pilot');
    await app.page.getByRole('radio', { name: 'Closed Won' }).click();
    await app.tap('Confirm');
    await app.tap('Coach');
    await app.sees('You moved Pilot to Closed Won');

    await eventually(async () => {
        const { stage, closeDate } = await owner.get('opportunities', deal.id);
        assert.deepEqual(
            { stage, closeDate },
            { stage: 'closed_won', closeDate: dayOf(Date.now(), 'UTC') },
        );
    });
});

e2e('acceptance 5: an amount of −5 is refused and nothing is saved', async open => {
    const owner = await newOwner(services);
    await addCompany(owner, { name: 'Acme' });

    const app = await open({ as: owner });
    await app.tap('Pipeline');
    await app.tap('New opportunity');
    await app.fill({ Name: 'Pilot', Amount: '-5' });
    await app.tap('Company: Choose');
    await app.tapText('Acme');
    await app.tap('Save');
    await app.sees('Amount can’t be negative');
    assert.deepEqual(await allRecords(owner, 'opportunities'), []);
});
