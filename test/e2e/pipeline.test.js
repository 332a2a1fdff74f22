import assert from 'node:assert/strict';
import { e2e } from '../support/e2e.js';
import { addContact, addDeal, allRecords, eventually, newSeller } from '../support/world.js';
import { inDays, openPipeline, withPilot } from './pipelineWorld.js';

const pickStage = (app, name) => app.page.getByRole('radio', { name }).click();

e2e('acceptance 4: closing a deal asks, pulls in its date and shows on Coach', async open => {
    const { owner, deal, isStored } = await withPilot();
    const app = await openPipeline(open, owner);
    const win = async answer => {
        await app.tap('Move Pilot');
        await pickStage(app, 'Closed Won');
        await app.tap(answer);
    };

    await app.tap('Propose');
    await win('Cancel');
    await win('Confirm');
    await app.tap('Undo');
    await eventually(async () => assert.equal((await allRecords(owner, 'activities')).length, 2));
    await isStored({ stage: 'propose', closeDate: deal.closeDate, closedAt: null });

    await win('Confirm');
    await app.sees('No deals in Propose');
    await app.tap('Coach');
    await app.sees('You moved Pilot to Closed Won');
    await isStored({ stage: 'closed_won', closeDate: inDays(0) });
});

e2e('acceptance 5: an amount of −5 is refused and nothing is saved', async open => {
    const { owner } = await withPilot();
    const amounts = async () =>
        (await allRecords(owner, 'opportunities')).map(deal => deal.amount).sort();
    const app = await openPipeline(open, owner);

    await app.tap('New opportunity');
    await app.fill({ Name: 'Rollout', Amount: '-5' });
    await app.tap('Company: Choose');
    await app.tapText('Acme');
    await app.tap('Save');
    await app.sees('Amount can’t be negative');
    assert.deepEqual(await amounts(), [1_000_000]);

    await app.fill({ Amount: '1.250,50' });
    await app.tap('Save');
    await app.sees('1 deal · $1,250.50');
    await eventually(async () => assert.deepEqual(await amounts(), [1_000_000, 125_050]));
});

e2e('a deal is edited, made healthy, noted, lost and deleted', async open => {
    const { owner, company, deal, isStored } = await withPilot();
    await addContact(owner, company, { name: 'Ines Berg' });
    await addContact(owner, company, { name: 'Omar Said' });
    const app = await openPipeline(open, owner);
    await app.tap('Propose');
    await app.tapText('Pilot');

    await app.tap('Edit opportunity');
    await app.fill({ Name: 'Paid pilot' });
    const elsewhere = { amount: 4_200_000, stage: 'negotiate' };
    await owner
        .ref('opportunities', deal.id)
        .update(owner.editPatch('opportunities', deal, elsewhere));
    await app.page.getByText('Acme · $42,000').waitFor({ state: 'attached' });
    await app.tap('Save');
    await isStored({ name: 'Paid pilot', ...elsewhere });

    await app.sees('No contact');
    await app.tap('Add people');
    await app.tap('Ines Berg');
    await app.tap('Omar Said');
    await app.tap('Done');
    await app.tap('Set the next step');
    await app.tap('Save');
    await app.sees('Say what happens next');
    await app.fill({ 'What happens next': 'Send the contract' });
    await app.tap('In 3 days');
    await app.tap('Save');
    await app.sees('On track');
    await isStored({ nextStep: 'Send the contract', nextStepDate: inDays(3) });
    await app.tap('Done');
    await app.sees('No next step');

    await app.tap('Add note');
    await app.fill({ Note: 'Legal wants <b>two</b> weeks.' });
    await app.tap('Save');
    await app.tap('Edit note');
    await app.fill({ Note: 'Legal wants <b>three</b> weeks.' });
    await app.tap('Save');
    await app.sees(/· edited$/);
    await app.sees('Legal wants <b>three</b> weeks.');

    await app.tap('Lost');
    await app.tap('No budget');
    await app.tap('Confirm');
    await isStored({ stage: 'closed_lost', lostReason: 'No budget', nextStep: '' });

    await app.tap('Delete opportunity');
    await app.tap('Delete');
    await app.sees('No deals in Propose');
    assert.deepEqual(await allRecords(owner, 'opportunities'), []);
    assert.deepEqual(await allRecords(owner, 'notes'), []);
});

e2e('a long press moves one’s own deal, and a teammate’s is read-only', async open => {
    const { owner, company } = await withPilot({ stage: 'qualify' });
    const seller = await newSeller(owner);
    await addDeal(seller, company, { name: 'Renewal' });
    const app = await openPipeline(open, seller);

    await app.tap('Team');
    await app.sees('2 deals · $20,000');
    await app.text('Renewal').hover();
    await app.page.mouse.down();
    await app.sees('Move Renewal');
    await app.page.mouse.up();
    await pickStage(app, 'Discover');
    await app.sees('1 deal · $10,000');

    await app.sees('Ada Keel');
    assert.equal(await app.control('Move Pilot').count(), 0);
    await app.tapText('Pilot');
    await app.sees('Ada Keel owns this deal. You can read it and add notes.');
    for (const name of [
        'Move',
        'Edit opportunity',
        'Add people',
        'Set the next step',
        'Delete opportunity',
    ]) {
        assert.equal(await app.control(name).count(), 0, name);
    }
});
