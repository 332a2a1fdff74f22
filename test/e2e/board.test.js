import assert from 'node:assert/strict';
import { formatMonth } from '@tackline/domain';
import { e2e, TABLET } from '../support/e2e.js';
import { addCompany, addDeal, newSeller } from '../support/world.js';
import { inDays, openPipeline, withPilot } from './pipelineWorld.js';

const columnOf = (app, stage) => app.page.getByRole('group', { name: `${stage} column` });

const inColumn = (app, stage, text) =>
    columnOf(app, stage).getByText(text, { exact: true }).first();

e2e('a card is dragged to another column, and past the edge to one out of sight', async open => {
    const { owner, isStored } = await withPilot({ stage: 'qualify' });
    const app = await openPipeline(open, owner, { viewport: { width: 600, height: 820 } });
    const { mouse } = app.page;
    const grab = async stage => {
        await inColumn(app, stage, 'Pilot').hover();
        await mouse.down();
    };
    // The carried card is the only copy that is not a button.
    const isLifted = () =>
        app.page.getByText('No contact').and(app.page.locator(':not([role=button] *)')).waitFor();

    await grab('Qualify');
    await mouse.move(380, 500, { steps: 6 });
    await mouse.up();
    await inColumn(app, 'Discover', 'Pilot').waitFor();
    await isStored({ stage: 'discover' });

    await grab('Discover');
    await isLifted();
    await mouse.up();
    await app.sees('Move Pilot');
    await app.tap('Close');
    await app.seesNo('Move Pilot');

    await grab('Discover');
    await isLifted();
    await mouse.move(590, 500, { steps: 6 });
    await app.page.waitForFunction(
        last => last.getBoundingClientRect().right <= window.innerWidth,
        await columnOf(app, 'Closed Lost').elementHandle(),
    );
    await mouse.up();
    await app.tap('Confirm');
    await isStored({ stage: 'closed_lost', lostReason: '', closeDate: inDays(0) });

    await inColumn(app, 'Closed Lost', 'Pilot').click();
    await app.sees('None given');
});

e2e('the team’s totals, filters and search reach deals that were never loaded', async open => {
    const { owner, company } = await withPilot({ closeDate: inDays(0) });
    const seller = await newSeller(owner);
    const muller = await addCompany(seller, { name: 'Müller Fracht' });
    const won = { stage: 'closed_won', closeDate: '2020-01-20' };
    await Promise.all([
        ...Array.from({ length: 104 }, (unused, index) =>
            addDeal(seller, company, { name: `Seat ${index}`, closeDate: inDays(400) }),
        ),
        addDeal(seller, muller, {
            name: 'Oldest',
            currency: 'NOK',
            amount: 7_700_000,
            closeDate: inDays(0),
            updatedAt: 1,
        }),
        addDeal(seller, company, { name: 'Undated', stage: 'discover', closeDate: null }),
        addDeal(seller, company, {
            name: 'Won now',
            amount: 330_000,
            closedAt: Date.now(),
            ...won,
        }),
        addDeal(seller, company, { name: 'Won long ago', closedAt: 1, ...won }),
    ]);
    const month = formatMonth(inDays(0));
    const app = await openPipeline(open, owner, { viewport: TABLET });
    const chart = name => app.page.getByRole('img', { name }).waitFor();
    const totalled = () => inColumn(app, 'Qualify', '$1M + NOK 77k').waitFor();
    const showsOldestAlone = async () => {
        await inColumn(app, 'Qualify', 'Oldest').waitFor();
        await inColumn(app, 'Qualify', 'NOK 77k').waitFor();
    };

    await chart(`${month} $5,000`);
    await app.tap('Team');
    await totalled();
    await inColumn(app, 'Qualify', '105').waitFor();
    await app.sees('$3.3k');
    await app.sees(/^Totals as of \d\d:\d\d$/);
    await chart('Later $104,000, No close date $2,500');
    assert.equal(await app.text('Oldest').count(), 0);

    await app.tap('Filters');
    await app.fill({ 'Amount from': '50k' });
    await app.tap('Owner: Anyone on the team');
    await app.tap('Ben Sheet');
    await app.tap('Qualify');
    await app.tap(month);
    await app.tap('Show deals');
    await showsOldestAlone();
    await chart(`${month} NOK 7,700`);
    assert.equal(await columnOf(app, 'Propose').count(), 0);
    await app.tap('Clear filters');
    await totalled();

    await app.fill({ 'Search deals': 'muller' });
    await showsOldestAlone();
    await app.fill({ 'Search deals': 'seat' });
    await app.sees('There may be more matches, so totals are left out.');
    await inColumn(app, 'Qualify', '–').waitFor();
    await app.tap('Find more');
    await inColumn(app, 'Qualify', '104').waitFor();

    await app.setAirplaneMode(true);
    await app.tap('Clear search');
    await totalled();
    await app.tap('Mine');
    await app.tap('Move Pilot');
    await app.tap('Negotiate');
    await chart(`${month} $7,500`);
});
