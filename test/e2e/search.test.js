import assert from 'node:assert/strict';
import { e2e, services } from '../support/e2e.js';
import { addIndexedDocument, addSignalAt } from '../support/searchable.js';
import {
    addCompany,
    addContact,
    addDeal,
    allRecords,
    eventually,
    newOwner,
    newSeller,
} from '../support/world.js';

const type = (app, text) => app.fill({ 'Search everything': text });

const isSearchFor = (request, query) => request.postData()?.includes(`"query":"${query}"`);

e2e('each group’s result opens its detail, More pages on, and the query is kept', async open => {
    const owner = await newOwner(services);
    const company = await addCompany(owner, { name: 'Müller Freight' });
    const results = {
        'Jörg Hahn': `/contacts/${(await addContact(owner, company, { name: 'Jörg Hahn', title: 'CFO' })).id}`,
        'Fleet rollout': `/opportunities/${(await addDeal(owner, company, { name: 'Fleet rollout' })).id}`,
        'Müller cut idle time.': `/studio/${(await addIndexedDocument(owner, 'Story', 'It works. Müller cut idle time.')).id}`,
        'Müller Freight': `/companies/${company.id}`,
    };
    await addSignalAt(owner, company, 'news', 'New depot opens');
    await addSignalAt(owner, company, 'funding', 'Series B closed');
    await Promise.all(
        Array.from({ length: 45 }, (unused, index) =>
            addCompany(owner, { name: `Tide ${index + 10}` }),
        ),
    );

    const app = await open({ as: owner });
    await app.tap('Search');
    await type(app, 'muller');
    for (const [text, path] of Object.entries(results)) {
        await app.tapText(text);
        await app.page.waitForURL(path);
        await app.tap('Back');
    }
    for (const title of ['New depot opens', 'Series B closed']) {
        await app.tapText(title);
        await app.sees('Read the story');
        await app.sees(title);
        await app.tap('Back');
    }

    await type(app, 'tide');
    await app.tap('More companies');
    await app.page.mouse.move(200, 500);
    await eventually(async () => {
        await app.page.mouse.wheel(0, 500);
        assert.ok(await app.text('Tide 54').count());
    });
    await type(app, 'tidal');
    await app.sees('No results');

    await app.restart();
    await app.tap('Search');
    await app.tap('muller');
    await app.sees('Series B closed');
    await app.tap('Clear search');
    await app.tap('Forget muller');
    await app.sees('Find anything');
});

e2e(
    'a slow answer never replaces a later one, and without the server the phone answers',
    async open => {
        const owner = await newOwner(services);
        await addCompany(owner, { name: 'Slow Boats' });
        await addCompany(owner, { name: 'Quick Sails' });
        await addDeal(owner, await addCompany(owner, { name: 'Keel' }), { name: 'Harbour cranes' });
        const app = await open({ as: owner });
        await app.tap('Pipeline');
        await app.sees('Harbour cranes');
        await app.tap('Search');

        const held = [];
        await app.page.route('**/api', route =>
            ['slow', 'boats'].some(query => isSearchFor(route.request(), query))
                ? held.push(route)
                : route.continue(),
        );
        const nextHeld = () => eventually(() => held.shift() ?? assert.fail('No search was sent'));

        await type(app, 'slow');
        const slow = await nextHeld();
        await type(app, 'quick');
        await app.sees('Quick Sails');
        await slow.continue();
        await (await slow.request().response()).finished();
        await app.page.evaluate(() => new Promise(requestAnimationFrame));
        assert.deepEqual(
            [await app.text('Quick Sails').count(), await app.text('Slow Boats').count()],
            [1, 0],
        );

        await type(app, 'boats');
        await (await nextHeld()).abort();
        await app.tap('Retry');
        await (await nextHeld()).continue();
        await app.sees('Slow Boats');
        await app.seesNo('Retry');

        await app.setAirplaneMode(true);
        await type(app, 'cran harb');
        await app.sees('Searching only what’s on this phone.');
        await app.sees('Harbour cranes');
        await type(app, 'zeppelin');
        await app.sees('Nothing on this phone matches “zeppelin”.');
    },
);

e2e(
    'a picker finds any of the team’s companies, and a deal is found before it has synced',
    async open => {
        const owner = await newOwner(services);
        await addCompany(owner, { name: 'Łódź Textiles', ownerId: null, status: 'new' });
        await addCompany(owner, { name: 'My Mill' });
        await addCompany(await newSeller(owner), { name: 'Their Mill' });
        const app = await open({ as: owner });
        await app.tap('Pipeline');
        await app.tap('New opportunity');
        await app.tap('Company: Choose');
        await Promise.all(['My Mill', 'Their Mill'].map(app.sees));
        assert.deepEqual(await app.text(/ (Mill|Textiles)$/).allTextContents(), [
            'My Mill',
            'Their Mill',
        ]);
        await app.field('Search companies').pressSequentially('text lodz');
        await app.tapText('Łódź Textiles');

        await app.page.route(/documents:commit/, route => route.abort());
        await app.fill({ Name: 'Loom sensors', Amount: '25k' });
        await app.tap('Save');
        await app.seesNo('Save');
        await app.restart();
        await app.tap('Search');
        const answer = app.page.waitForResponse(response =>
            isSearchFor(response.request(), 'lodz'),
        );
        await type(app, 'lodz');
        await answer;
        await app.page.getByLabel('Loading').last().waitFor({ state: 'hidden' });
        await app.sees('Łódź Textiles');
        await app.sees('Loom sensors');
        assert.deepEqual(await allRecords(owner, 'opportunities'), []);
    },
);
