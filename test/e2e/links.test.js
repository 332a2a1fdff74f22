import assert from 'node:assert/strict';
import { e2e, services } from '../support/e2e.js';
import { addIndexedDocument } from '../support/searchable.js';
import { addCompany, addContact, addDeal, addRecord, newOwner, setPlan } from '../support/world.js';

const recordShares = page =>
    page.addInitScript(() => {
        navigator.share = async ({ url }) => {
            window.sharedUrl = url;
        };
    });

const seesTabs = app => app.control('Pipeline').waitFor();

e2e(
    'acceptance 11: each link waits for sign-in, opens its record and can be shared',
    async open => {
        const owner = await newOwner(services);
        const company = await addCompany(owner, {
            name: 'Halyard Freight',
            domain: 'halyard.co.uk',
        });
        const deal = await addDeal(owner, company, { name: 'Fleet rollout' });
        const contact = await addContact(owner, company, { name: 'Ines Cole' });
        const document = await addIndexedDocument(owner, 'Depot story', 'Idle time fell by half.');
        const chat = await addRecord(owner, 'conversations', {
            userId: owner.uid,
            title: 'Renewal ideas',
            folderId: null,
            contextType: null,
            contextId: null,
            contextName: '',
        });

        for (const [segment, record] of Object.entries({
            opportunities: deal,
            companies: company,
            contacts: contact,
            copilot: chat,
            studio: document,
        })) {
            const path = `/${segment}/${record.id}`;
            const app = await open({ as: owner, path, beforeLoad: recordShares });
            await app.tap('Share link');
            await app.sees(record.name ?? record.title);
            const shared = await app.page.waitForFunction(() => window.sharedUrl);
            assert.equal(await shared.jsonValue(), `https://app.tackline.example${path}`);
            await app.tap('Back');
            await seesTabs(app);
            await app.page.close();
        }
    },
);

e2e(
    'a link waits for the plan and onboarding, and the browser’s Back stays in the app',
    async open => {
        const owner = await newOwner(services, { plan: 'expired', onboarded: false });
        const deal = await addDeal(owner, await addCompany(owner, { name: 'Luff' }), {
            name: 'Sail loft',
        });
        const app = await open({ as: owner, path: `/opportunities/${deal.id}` });
        await app.sees('Subscription Required');

        await setPlan(services, owner.teamId, 'active');
        await app.page.reload();
        await app.field('Website').waitFor();
        await owner
            .ref('users', owner.uid)
            .update(owner.serverPatch('users', {}, { onboardedAt: Date.now() }));
        await app.control('Share link').waitFor();
        await app.sees('Sail loft');

        await app.page.goBack();
        await seesTabs(app);
    },
);

e2e('a link says when its record is another team’s, or is not on the phone', async open => {
    const [owner, outsider] = await Promise.all([newOwner(services), newOwner(services)]);
    const company = await addCompany(owner, { name: 'Reef Marine' });
    const theirs = await addDeal(outsider, await addCompany(outsider, { name: 'Jib' }), {
        name: 'Not ours',
    });

    const app = await open({ as: owner, path: `/opportunities/${theirs.id}` });
    await app.sees('Not found');
    await app.page.goto('/copilot/gone');
    await app.sees('Not found');

    await app.setAirplaneMode(true);
    await app.page.goto(`/companies/${company.id}`);
    await app.sees('Needs connection');
    await app.tap('Back');
    await seesTabs(app);
});
