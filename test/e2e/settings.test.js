import assert from 'node:assert/strict';
import { e2e, services } from '../support/e2e.js';
import { addCompany, addDeal, eventually, newLogin, newOwner } from '../support/world.js';
import { mailedCode, openSettings, seesTabs, stores } from './accountSteps.js';

e2e('the profile, the theme and the company’s details are saved', async open => {
    const owner = await newOwner(services);
    const app = await open({ as: owner });
    await openSettings(app, 'Profile');
    await app.fill({ 'Full name': 'Ada Keel-Moss', Signature: 'Ada' });
    await app.tap('Time zone: UTC');
    await app.fill({ 'Search cities and countries': 'norway' });
    await app.tap('Oslo');
    await app.tap('Save');
    await app.tap('Dark');
    await eventually(async () => {
        const { theme, timeZone, signature } = await owner.find('users', owner.uid);
        assert.deepEqual([theme, timeZone, signature], ['dark', 'Europe/Oslo', 'Ada']);
        assert.equal((await owner.find('members', owner.uid)).name, 'Ada Keel-Moss');
    });

    await app.tap('Company');
    await app.tapText('Postal address');
    await app.fill({ 'Postal address': '1 Quay Street, Oslo' });
    await app.tap('Save');
    await eventually(async () =>
        assert.equal(
            (await owner.find('teams', owner.teamId)).postalAddress,
            '1 Quay Street, Oslo',
        ),
    );
});

e2e('an invited seller joins, is given a deal, is removed, and joins again', async open => {
    const owner = await newOwner(services);
    const deal = await addDeal(owner, await addCompany(owner, { name: 'Acme' }), {
        name: 'Harbour pilot',
    });
    const ownerOfDeal = async () => (await owner.find('opportunities', deal.id)).ownerId;
    const { email, password } = newLogin();
    const [boss, app] = await Promise.all([open({ as: owner }), open()]);
    const invite = async () => {
        await boss.tap('Invite a seller');
        await boss.fill({ 'Their email': email });
        await boss.tap('Send invite');
        await boss.sees(`Invite sent to ${email}`);
        return mailedCode(email, /invited you/);
    };

    await openSettings(boss, 'Team');
    const code = await invite();
    await app.tap('Create an account');
    await app.tap('I have an invite');
    await app.fill({
        'Full name': 'Ben Sheet',
        'Invite code': 'AAAA-AAAA-AAAA',
        'Work email': email,
        Password: password,
    });
    await app.tap('Sign up');
    await app.sees(/That code is wrong, used or expired/);
    await app.fill({ 'Invite code': code.toLowerCase() });
    await app.tap('Finish signing up');
    await app.tap('Pipeline');

    await boss.sees('Ben Sheet');
    await boss.page.goto(`/opportunities/${deal.id}`);
    await boss.tapText('Owner');
    await boss.tap('Ben Sheet');
    await boss.sees('Reassigned to Ben Sheet');
    assert.notEqual(await ownerOfDeal(), owner.uid);
    await stores(app, 'Harbour pilot');
    await openSettings(app, 'Company');
    await app.sees('Only the team’s owner, Ada Keel, can change these.');

    await boss.tap('Back');
    await openSettings(
        boss,
        'Team',
        'Manage Ben Sheet',
        'Remove from team',
        'Ada Keel (you)',
        'Remove',
    );
    await app.sees('You’re no longer on the Keelworks team.');
    await stores(app, 'Harbour pilot', false);
    await eventually(async () => assert.equal(await ownerOfDeal(), owner.uid));

    const again = await invite();
    await app.tap('Join a team');
    await app.fill({ 'Invite code': again });
    await app.tap('Join');
    await seesTabs(app);

    for (const label of ['Manage Ben Sheet', 'Hand the team over', 'Hand over']) {
        await boss.tap(label);
    }
    await boss.seesNo('Invite a seller');
    await openSettings(app, 'Team');
    await app.sees('No open invites.');
});
