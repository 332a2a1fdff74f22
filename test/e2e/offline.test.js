import assert from 'node:assert/strict';
import { e2e, services } from '../support/e2e.js';
import { addCompany, addContact, addDeal, eventually, newOwner } from '../support/world.js';

e2e(
    'acceptance 10: a move in airplane mode survives a restart and then reaches the server',
    async open => {
        const owner = await newOwner(services);
        const company = await addCompany(owner, { name: 'Acme' });
        await addContact(owner, company, { name: 'Ines Berg' });
        const deal = await addDeal(owner, company, { name: 'Pilot' });
        const stage = async () => (await owner.get('opportunities', deal.id)).stage;

        const app = await open({ as: owner });
        await app.hasStored('Ines Berg');
        await app.setAirplaneMode(true);
        await app.tap('Pipeline');
        await app.sees('Offline');
        await app.tap('Move Pilot');
        await app.page.getByRole('radio', { name: 'Propose' }).click();
        await app.hasStored('"stage":"propose"');

        await app.restart();
        await app.tapText('1 change waiting');
        await app.sees('Stage: Propose');
        await app.tap('Close');
        await app.tap('Pipeline');
        await app.tap(/^Propose/);
        await app.tapText('Pilot');
        await app.tap(/^Company/);
        await app.sees('Ines Berg');
        assert.equal(await stage(), 'qualify');

        await app.setAirplaneMode(false);
        await app.seesNo('Offline');
        await eventually(async () => assert.equal(await stage(), 'propose'));
    },
);
