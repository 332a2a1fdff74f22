import assert from 'node:assert/strict';
import { beforeEach } from 'node:test';
import { e2e, seededLogins, services, TABLET } from '../support/e2e.js';
import { eventually, newLogin } from '../support/world.js';
import { openSettings, seesTabs } from './accountSteps.js';
import { exposeNavigation, inspect } from './tour/inspect.js';
import { OWNER_WALKS, SIGNED_OUT_WALK, TABLET_WALK, WAYS_BACK } from './tour/walks.js';

const logins = await seededLogins();
const { uid } = await services.auth.getUserByEmail(logins.owner.email);
const profile = services.db.doc(`users/${uid}`);

// Held emulators keep the seed for the next run.
beforeEach(() => profile.update({ theme: 'system' }));

// Signed in, but cut off before the sign-up made a user record.
const unfinished = newLogin();
await services.auth.createUser(unfinished);

// axe skips what is scrolled out of sight.
const TALL_PHONE = { width: 390, height: 2200 };

const createTour = theme => {
    const registered = new Set();
    const visited = new Set();
    const faults = new Set();

    const look = async app => {
        const seen = await inspect(app.page);
        const route = seen.shown.at(-1);
        seen.registered.forEach(name => registered.add(name));
        seen.shown.forEach(name => visited.add(name));
        seen.violations.forEach(violation => faults.add(`${route}: ${violation}`));
        if (seen.theme !== theme) {
            faults.add(`${route} is not ${theme}`);
        }
    };

    return {
        walk: async (app, steps) => {
            await look(app);
            for (const step of steps) {
                await (typeof step === 'function' ? step(app) : app.tap(step));
                if (!WAYS_BACK.includes(step)) {
                    await look(app);
                }
            }
        },
        faults: () => [
            ...faults,
            ...[...registered].filter(name => !visited.has(name)).map(name => `${name} was missed`),
        ],
    };
};

/** A tablet's layouts, then the screens that come before the tabs. */
const walkTheRest = async (app, { walk }, theme) => {
    await walk(app, TABLET_WALK);
    await openSettings(app, 'Sign out');
    await app.sees('Sign in to Tackline');
    await walk(app, SIGNED_OUT_WALK);

    // These people cannot reach Settings, so their theme is still the phone's.
    await app.page.emulateMedia({ colorScheme: theme });
    const enter = (login, text) => app.signIn(login).then(() => app.sees(text));
    const leave = label => () => app.tap(label).then(() => app.sees('Sign in to Tackline'));
    await enter(unfinished, 'Finish signing up');
    await walk(app, [leave('Use another account')]);
    await enter(logins.lapsed, 'Subscription Required');
    await walk(app, ['Join a team', 'Close', 'Request data deletion', 'Back', leave('Sign out')]);
    await enter(logins.newcomer, 'Your company');
    const fillIcp = () => app.fill({ 'Profile name': 'Hauliers', Industries: 'Logistics' });
    await walk(app, ['Continue', fillIcp, 'Continue', 'Add a solution']);
};

/** Visits every screen on several phones at once. `prepare` is done to each of them first. */
const faultsOfTour = async (open, theme, prepare) => {
    const tour = createTour(theme);
    const start = async () => {
        const app = await open({
            as: logins.owner,
            viewport: TALL_PHONE,
            colorScheme: 'light',
            beforeLoad: exposeNavigation,
        });
        await prepare?.(app);
        await seesTabs(app);
        return app;
    };
    await Promise.all([
        ...OWNER_WALKS.map(async steps => tour.walk(await start(), steps)),
        start().then(app => walkTheRest(app, tour, theme)),
    ]);
    return tour.faults();
};

e2e('every screen is accessible and logs no warning in the light theme', async open => {
    assert.deepEqual(await faultsOfTour(open, 'light'), []);
});

e2e('acceptance 12: after a restart every screen is dark, and accessible', async open => {
    const goDark = async app => {
        await openSettings(app, 'Dark');
        await eventually(async () => assert.equal((await profile.get()).get('theme'), 'dark'));
        await app.restart();
    };
    assert.deepEqual(await faultsOfTour(open, 'dark', goDark), []);
});

e2e('the dev page signs a seeded login in, and puts the app in airplane mode', async open => {
    const { page, tap } = await open({ path: '/dev/', viewport: TABLET });
    const frame = page.frameLocator('iframe');
    await frame.getByText('Sign in to Tackline').waitFor();
    await page
        .locator('#logins article', { hasText: logins.seller.email })
        .getByRole('button')
        .click();
    await frame.getByText(/^Good \w+, Jonas$/).waitFor();
    await tap('Airplane mode');
    await frame.getByRole('status').getByText('Offline', { exact: true }).waitFor();
});
