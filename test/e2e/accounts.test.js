import assert from 'node:assert/strict';
import { HOUR_MS } from '@tackline/domain';
import { e2e, services } from '../support/e2e.js';
import { addCompany, addDeal, eventually, newLogin, newOwner, setPlan } from '../support/world.js';
import { mailedCode, openSettings, seesTabs, stores } from './accountSteps.js';

const fillSignUp = async (app, { email, password }) => {
    await app.tap('Create an account');
    await app.fill({
        'Full name': 'Noa Reef',
        'Company name': 'Reefline',
        'Work email': email,
        Password: password,
    });
};

const ownerWithDeal = async () => {
    const owner = await newOwner(services);
    await addDeal(owner, await addCompany(owner, { name: 'Acme' }), { name: 'Secret pilot' });
    return owner;
};

e2e(
    'acceptance 1: a sign-up without a trial gets Subscription Required and no tabs',
    async open => {
        const login = newLogin();
        const app = await open();
        await fillSignUp(app, login);
        await app.page.context().setOffline(true);
        await app.tap('Sign up');
        await app.sees('Needs connection');
        await app.page.context().setOffline(false);
        await app.seesNo('Offline');

        // The second half of the sign-up is cut off, and the next launch completes it.
        await app.page.route('**/api', route => route.abort());
        await app.tap('Sign up');
        await app.control('Finish signing up').waitFor();
        await app.page.unroute('**/api');
        await app.page.reload();

        await app.sees('Subscription Required');
        await app.tap('Retry');
        await app.sees('Your team still has no plan or trial.');
        assert.equal(await app.control('Pipeline').count(), 0);

        await app.tap('Confirm');
        await app.fill({ Code: await mailedCode(login.email, /Confirm/) });
        await app.sees('Your address is confirmed.');
        assert.ok((await services.auth.getUserByEmail(login.email)).emailVerified);

        await app.tap('Request data deletion');
        await app.tap('Request deletion');
        await app.tap('Delete my data');
        await app.sees('Sign in to Tackline');
        const tickets = await services.db
            .collection('tickets')
            .where('email', '==', login.email)
            .get();
        assert.equal(tickets.size, 1);
    },
);

e2e('a code sign-in to an unverified account warns, then shuts its registrant out', async open => {
    const registrant = await newOwner(services);
    const { email, uid } = registrant;
    await services.auth.updateUser(uid, { emailVerified: false });
    const theirs = await open({ as: registrant });
    await seesTabs(theirs);

    const app = await open();
    await app.fill({ Email: email });
    await app.tap('Use a one-time code');
    await app.tap('Send code');
    const code = await mailedCode(email, /sign-in/);
    await app.fill({ Code: code === '000000' ? '111111' : '000000' });
    await app.sees(/That code isn’t right/);
    await app.fill({ Code: `${code.slice(0, 3)} ${code.slice(3)}` });
    await app.sees(/never confirmed/);
    await app.tap('Sign in without a password');
    await seesTabs(app);

    await theirs.signIn(registrant);
    await theirs.sees('That email and password don’t match an account.');
});

e2e(
    'a forgotten password is reset by code, and the next user sees nothing of the first',
    async open => {
        const first = await ownerWithDeal();
        const second = await newOwner(services);
        const app = await open();
        await app.fill({ Email: first.email });
        await app.tap('Forgot password?');
        await app.tap('Send code');
        await app.fill({
            Code: await mailedCode(first.email, /sign-in/),
            'New password': 'a fresh start',
        });
        await app.tap('Set password and sign in');
        await app.tap('Pipeline');
        await app.sees('Secret pilot');
        await stores(app, 'Secret pilot');

        await openSettings(app, 'Sign out');
        await app.signIn(second);
        await app.tap('Pipeline');
        await stores(app, second.email);
        assert.equal(await app.page.getByText('Secret pilot').count(), 0);
        for (const trace of ['Secret pilot', first.email, first.teamId]) {
            await stores(app, trace, false);
        }
    },
);

e2e('the plan is checked every 6 hours, and a lapse hides the cache but keeps it', async open => {
    const owner = await ownerWithDeal();
    const app = await open({ as: owner });
    await app.tap('Pipeline');
    await stores(app, 'Secret pilot');

    let checks = 0;
    await app.page.route('**/getSubscription', route => {
        checks += 1;
        return route.abort();
    });
    const returnAfter = hours =>
        app.page.evaluate(ms => {
            Date.now = () => new Date().getTime() + ms;
            document.dispatchEvent(new Event('visibilitychange'));
        }, hours * HOUR_MS);
    await returnAfter(6);
    await eventually(() => assert.ok(checks > 0));
    await app.sees('Secret pilot');
    await app.page.unroute('**/getSubscription');
    await returnAfter(0);

    await setPlan(services, owner.teamId, 'expired');
    await app.tap('Retry');
    await app.sees('Your team still has no plan or trial.');
    assert.equal(await app.page.getByText('Secret pilot').count(), 0);
    await stores(app, 'Secret pilot');

    await setPlan(services, owner.teamId, 'active');
    await app.page.reload();
    await app.tap('Pipeline');
    await app.sees('Secret pilot');
});
