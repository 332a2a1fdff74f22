import assert from 'node:assert/strict';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { e2e, services } from '../support/e2e.js';
import { addCompany, addIcp, eventually, newOwner, unique } from '../support/world.js';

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
