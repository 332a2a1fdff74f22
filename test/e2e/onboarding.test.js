import assert from 'node:assert/strict';
import { e2e, PHONE, services } from '../support/e2e.js';
import { allRecords, eventually, newOwner } from '../support/world.js';
import { seesTabs } from './accountSteps.js';

e2e('onboarding warns of an ICP that cannot match, and drops no answer unasked', async open => {
    const owner = await newOwner(services, { onboarded: false });
    const app = await open();
    await app.tap('Create an account');
    await app.fill({ 'Full name': 'Ada' });
    await app.tap('Back');
    await app.tap('Discard');
    await app.signIn(owner);

    await app.tap('Continue');
    await app.fill({ 'Profile name': 'Yards', Industries: 'Shipbuilding' });
    assert.ok((await app.text(/can never reach 50/).boundingBox()).y < PHONE.height - 100);
    await app.fill({ Keywords: 'refit, dry dock' });
    await app.tap('Sign out');
    await app.tap('Cancel');
    await app.tap('Continue');

    await app.tap('Add a persona');
    await app.fill({ 'Job title': 'Yard manger' });
    await app.tap('Close');
    await app.tap('Keep editing');
    await app.tap('Add');
    await app.tapText('Yard manger');
    await app.sees('Edit persona');
    await app.fill({ 'Job title': 'Yard manager' });
    await app.tap('Save');
    await app.tap('Finish');
    await seesTabs(app);

    await eventually(async () => {
        const [icp] = await allRecords(owner, 'icps');
        const personas = await allRecords(owner, 'personas');
        assert.deepEqual(icp.keywords, ['refit', 'dry dock']);
        assert.deepEqual(
            personas.map(({ title }) => title),
            ['Yard manager'],
        );
    });
});
