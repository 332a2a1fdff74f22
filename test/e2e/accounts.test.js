import assert from 'node:assert/strict';
import { e2e } from '../support/e2e.js';
import { newLogin } from '../support/world.js';

e2e(
    'acceptance 1: a sign-up without a trial gets Subscription Required and no tabs',
    async open => {
        const { email, password } = newLogin();
        const app = await open();
        await app.tap('Create an account');
        await app.fill({
            'Full name': 'Noa Reef',
            'Company name': 'Reefline',
            'Work email': email,
            Password: password,
        });
        await app.tap('Sign up');
        await app.sees('Subscription Required');
        await app.tap('Retry');
        await app.sees('Your team still has no plan or trial.');
        assert.equal(await app.control('Pipeline').count(), 0);
        await app.tap('Sign out');
        await app.sees('Sign in to Tackline');
    },
);
