import assert from 'node:assert/strict';
import { e2e, services } from '../support/e2e.js';
import { addCadence, addProspect, enrol } from '../support/outreach.js';
import { allRecords, eventually, newOwner, unique } from '../support/world.js';

e2e('a new seller adds a first deal from Coach, and its company on the way', async open => {
    const ada = await newOwner(services);
    const app = await open({ as: ada });
    await app.tapText('Add an opportunity');
    await app.fill({ Name: 'First deal', Amount: '5k' });
    await app.tap('Company: Choose');
    await app.tap('Add company manually');
    await app.field('Domain').waitFor();
    await app.fill({ Name: 'Fjord Lines', Domain: `${unique()}.example` });
    await app.tap('Add company');
    await app.page.getByRole('dialog').getByText('Fjord Lines').click();
    await app.tap('Save');
    await eventually(async () => {
        const [{ name, companyName }] = await allRecords(ada, 'opportunities');
        assert.deepEqual([name, companyName], ['First deal', 'Fjord Lines']);
    });
});

e2e('a due step that was never opened can be read and edited offline', async open => {
    const ada = await newOwner(services);
    const [cadence, contact] = await Promise.all([
        addCadence(ada),
        addProspect(ada, { title: 'Harbour master' }),
    ]);
    await enrol(ada, cadence, contact);
    const app = await open({ as: ada });
    await app.tap('Engage');
    await app.hasStored('shall we talk?');
    await app.hasStored('Harbour master');
    await app.setAirplaneMode(true);
    await app.tapText('Ines Berg');
    assert.equal(await app.field('Message').inputValue(), 'Hi Ines, shall we talk?');
    await app.fill({ Message: 'Written in a tunnel' });
    await app.tap('Back');
    await app.setAirplaneMode(false);
    await eventually(async () =>
        assert.equal((await allRecords(ada, 'drafts'))[0].body, 'Written in a tunnel'),
    );
});
