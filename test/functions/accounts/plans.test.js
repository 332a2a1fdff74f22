import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@tackline/domain';
import commands from '../../../backend/admin/accounts.js';
import { billingWebhook } from '../../../backend/src/accounts/billingWebhook.js';
import { signedPlanEvent } from '../../../dev/standins/billing.js';
import { newOwner, newSeller } from '../../support/world.js';
import { accountWorld } from './world.js';

const deliver = async (services, { headers, body }) => {
    const answer = { status: 200 };
    const response = {
        status: status => Object.assign(answer, { status }) && response,
        json: json => Object.assign(answer, json),
    };
    await billingWebhook(services, { headers, rawBody: Buffer.from(body) }, response);
    return answer;
};

const statusOf = async person => (await person.call('getSubscription')).subscriptionStatus;

test('the webhook takes a signed event once, and ignores an older one', async () => {
    const { services } = accountWorld();
    const owner = await newOwner(services, { plan: 'expired' });
    const seller = await newSeller(owner);
    const event = details =>
        signedPlanEvent({ teamId: owner.teamId, status: 'active', ...details });
    const statusFor = async request => (await deliver(services, request)).status;

    const trial = event({ status: 'trial' });
    assert.equal(await statusFor(event({ secret: `whsec_${btoa('another secret')}` })), 401);
    assert.equal(
        await statusFor({ ...trial, body: trial.body.replace('"trial"', '"active"') }),
        401,
    );
    assert.equal(await statusFor({ ...trial, headers: {} }), 401);
    assert.equal(await statusFor(event({ status: 'free' })), 400);
    assert.equal(await statusFor(event({ at: new Date(Date.now() + HOUR_MS) })), 400);
    assert.equal(await statusFor(event({ teamId: 'nobody' })), 404);
    assert.equal(await statusOf(seller), 'expired');

    assert.deepEqual(await deliver(services, trial), { status: 200, applied: true });
    assert.equal(await statusFor(trial), 409);
    const late = event({ status: 'expired', at: new Date(Date.now() - HOUR_MS) });
    assert.deepEqual(await deliver(services, late), { status: 200, applied: false });
    assert.equal(await statusOf(seller), 'trial');
});

test('set-plan starts a trial, which ends by itself', async () => {
    const { services, wait } = accountWorld();
    const owner = await newOwner(services, { plan: 'expired' });
    const setPlan = (...args) => commands['set-plan'].run(services, args, () => {});

    await assert.rejects(setPlan(), /Name a team/);
    await assert.rejects(setPlan(owner.teamId, 'gold'), /must be one of/);
    await assert.rejects(setPlan('no@one.example', 'active'), /No account/);
    await setPlan(owner.email.toUpperCase(), 'trial', '3');
    assert.deepEqual(await owner.call('listInvites'), []);
    wait(3 * DAY_MS);
    assert.equal(await statusOf(owner), 'expired');
    await assert.rejects(owner.call('listInvites'), /Subscription required/);
    await setPlan(owner.teamId, 'active');
    assert.equal(await statusOf(owner), 'active');
});
