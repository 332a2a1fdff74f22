import assert from 'node:assert/strict';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { e2e, services, webUrl } from '../support/e2e.js';
import {
    addCompany,
    addContact,
    addIcp,
    addRecord,
    allRecords,
    eventually,
    newOwner,
    unique,
} from '../support/world.js';

e2e(
    'acceptance 2: onboarding lands on Coach, and Scout lists only scores of 50 or more',
    async open => {
        const industry = `Rope ${unique()}`;
        const entry = (name, employees) => ({
            name,
            employees,
            industry,
            domain: `${unique()}.example`,
            region: 'Malta',
            description: '',
        });
        await writeDirectory(services, [
            entry('Large Cordage', 300),
            entry('Hemp Halyards', 3),
            entry('Tiny Twine', 3),
        ]);

        const app = await open({
            as: await newOwner(services, { plan: 'trial', onboarded: false }),
        });
        await app.tap('Continue');
        await app.fill({
            'Profile name': 'Rope makers',
            Industries: industry,
            'Employees from': '100',
            Keywords: 'hemp',
        });
        await app.tap('Continue');
        await app.tap('Finish');
        await app.sees('No activity yet – save an account in Scout.');

        await app.tap('Scout');
        await app.sees('Large Cordage');
        await app.sees('Hemp Halyards');
        assert.equal(await app.text('Tiny Twine').count(), 0);
    },
);

e2e('acceptance 3: a swipe to the left hides a company under the hidden filter', async open => {
    const owner = await newOwner(services);
    await addIcp(owner, { name: 'Sail lofts', industries: ['Sails'], employeeMin: 10 });
    const company = await addCompany(owner, {
        name: 'Luff Lofts',
        industry: 'Sails',
        employees: 40,
        status: 'new',
        ownerId: null,
    });

    const app = await open({ as: owner });
    await app.tap('Scout');
    await app.swipe('Luff Lofts', -160);
    await app.seesNo('Luff Lofts');
    await app.tap('Hidden');
    await app.sees('Luff Lofts');
    await eventually(async () =>
        assert.equal((await owner.get('companies', company.id)).status, 'hidden'),
    );
});

e2e('an ICP from Target fills Scout’s three lists, and deleting it empties them', async open => {
    const industry = `Canvas ${unique()}`;
    const domain = `${unique()}.example`;
    await writeDirectory(services, [
        {
            name: 'Clew Canvas',
            domain,
            industry,
            description: 'Sews awnings.',
            people: [{ name: 'Ines Berg', title: 'Head of Supply Chain' }],
            signals: [{ title: 'Clew Canvas raises $4M', url: `https://${domain}/seed` }],
        },
    ]);
    const owner = await newOwner(services);
    await addRecord(owner, 'personas', {
        title: 'Logistics lead',
        seniority: 'director',
        department: 'Logistics',
        painPoints: [],
    });

    const app = await open({ as: owner });
    await app.tap('Scout');
    await app.sees('Set up an ICP in Target to see matches.');
    await app.tap('Open Target');
    await app.tap('Add ICP');
    await app.fill({ 'Profile name': 'Awning makers', Industries: industry });
    await app.sees(/can never reach 50/);
    await app.fill({ Keywords: 'awnings' });
    await app.sees('About 1 company would match.');
    await app.tap('Save');
    await app.sees('Awning makers');
    await app.tap('Back');

    await app.tap('Options for Clew Canvas');
    await app.tap('Save');
    await app.tap('Undo');
    await eventually(async () => {
        const company = await owner.get('companies', domain);
        assert.ok(company.fieldTimes.ownerId && company.ownerId === null);
    });

    await app.tap('People');
    await app.sees('Logistics lead');
    await app.swipe('Ines Berg', -160);
    await app.seesNo('Ines Berg');

    await app.tap('Opportunities');
    await app.swipe('New funding at Clew Canvas', 160);
    await eventually(async () => {
        const [deal] = await allRecords(owner, 'opportunities');
        assert.deepEqual([deal.stage, deal.ownerId], ['qualify', owner.uid]);
    });

    await app.tap('Companies');
    await app.tap('Menu');
    await app.tap('Target');
    await app.tapText(industry);
    await app.tap('Delete ICP');
    await app.tap('Delete');
    await app.sees('No ICPs yet');
    await app.tap('Back');
    await app.sees('No matches yet');
});

e2e(
    'a company added by hand stays listed, gains points from a fact and follows a feed',
    async open => {
        const owner = await newOwner(services);
        const domain = `${unique()}.example`;
        await addIcp(owner, { name: 'Yards', industries: [`Yards ${unique()}`], employeeMin: 10 });

        const app = await open({ as: owner });
        await app.tap('Scout');
        await app.tap('Add company manually');
        await app.fill({ Name: 'Tiller Yard', Domain: 'tiller' });
        await app.tap('Add company');
        await app.sees('Enter a domain, such as acme.com');
        await app.fill({ Domain: `https://www.${domain}/about` });
        await app.tap('Add company');
        await app.sees('0 of 100 for Yards');

        await app.tap('Fill in size');
        await app.fill({ Employees: '250' });
        await app.tap('Save');
        await app.sees('30 of 100 for Yards');
        await eventually(async () =>
            assert.equal((await owner.get('companies', domain)).matchScore, 30),
        );

        await app.tap('Follow a feed');
        await app.fill({ 'Feed address': `${webUrl}/dev/feeds/${domain}` });
        await app.tap('Follow');
        await app.tap('Check the feed now');
        await app.sees('Nothing new in its feed');
        assert.equal((await allRecords(owner, 'signals')).length, 4);

        await app.tap('Back');
        await app.control('Options for Tiller Yard').waitFor();
    },
);

e2e('editing a contact writes only the fields that were changed', async open => {
    const owner = await newOwner(services);
    const company = await addCompany(owner, { name: 'Luff Lofts' });
    const contact = await addContact(owner, company, { name: 'Ines Berg', phone: '555 0100' });

    const app = await open({ as: owner, path: `/contacts/${contact.id}` });
    await app.tap('Edit contact');
    await app.fill({ 'Job title': 'COO' });
    await owner
        .ref('contacts', contact.id)
        .update(owner.editPatch('contacts', contact, { phone: '555 0199' }));
    await app.page.getByText('555 0199').waitFor({ state: 'attached' });
    await app.tap('Save');
    await eventually(async () => {
        const { title, phone } = await owner.get('contacts', contact.id);
        assert.deepEqual([title, phone], ['COO', '555 0199']);
    });
});
