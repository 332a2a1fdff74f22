import assert from 'node:assert/strict';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { e2e, services, TABLET } from '../support/e2e.js';
import { newLogin, unique } from '../support/world.js';

e2e('from sign-up to a moved deal and a sent mail', async open => {
    const { email, password } = newLogin();
    const tag = unique();
    const prospect = `ines.${tag}@tidewater.example`;
    await writeDirectory(services, [
        {
            name: 'Tidewater Cargo',
            domain: `tidewater-${tag}.example`,
            industry: `Shipping ${tag}`,
            employees: 240,
            region: 'Norway',
            description: 'Runs a coastal fleet.',
        },
    ]);

    const app = await open();
    await app.tap('Create an account');
    await app.fill({
        'Full name': 'Ada Keel',
        'Company name': `Keelworks ${tag}`,
        'Work email': email,
        Password: password,
    });
    await app.tap('Sign up');
    await app.sees('Subscription Required');

    const dev = await open({ path: '/dev/', viewport: TABLET });
    const team = dev.page.locator('#billing article', { hasText: tag });
    await team.getByRole('button', { name: 'Start trial' }).click();
    await team.getByText('· trial').waitFor();
    await app.tap('Retry');

    await app.fill({ Website: 'keelworks.example', Description: 'Keelworks plans port calls.' });
    await app.tap('Continue');
    await app.fill({
        'Profile name': 'Coastal shippers',
        Industries: `shipping ${tag}`,
        'Employees from': '50',
    });
    await app.tap('Continue');
    await app.tap('Add a solution');
    await app.fill({ 'Solution name': 'Port Planner' });
    await app.tap('Add');
    await app.tap('Finish');
    await app.sees('No activity yet – save an account in Scout.');

    await app.tap('Scout');
    await app.swipe('Tidewater Cargo', 160);
    await app.tap('Saved');
    await app.tapText('Tidewater Cargo');
    await app.tap('Add contact');
    await app.fill({ Name: 'Ines Berg', 'Job title': 'COO', Email: prospect });
    await app.tap('Save');
    await app.tap('Add opportunity');
    await app.fill({ Name: 'Fleet rollout', Amount: '25k' });
    await app.tap('Save');
    await app.sees(/\$25,000/);
    await app.tap('Back');

    await app.tap('Pipeline');
    await app.tap('Move Fleet rollout');
    await app.page.getByRole('radio', { name: 'Propose' }).click();
    await app.tap('Coach');
    await app.tapText('You moved Fleet rollout to Propose');

    await app.tap('Ask copilot');
    await app.fill({ 'Ask the copilot': 'Write a follow-up email' });
    await app.tap('Send question');
    await app.sees(/Hi Ines/);
    await app.tap('Save as draft');
    assert.equal(await app.field('To').inputValue(), prospect);
    await app.tap('Send');

    const mail = dev.page.locator('#mail article', { hasText: prospect });
    assert.match(await mail.innerText(), /Ada Keel[^]*Hi Ines/);
});
