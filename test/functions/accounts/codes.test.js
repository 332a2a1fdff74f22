import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@tackline/domain';
import { isolatedServices, newLogin, newOwner } from '../../support/world.js';
import { runCallable } from '../../../backend/src/core/callable.js';
import { accountWorld, dumpDatabase } from './world.js';

const NAMES = { name: 'Noa Reef', companyName: 'Reefline' };

const otherThan = (code, count) =>
    Array.from({ length: count }, (unused, index) =>
        String((Number(code) + index + 1) % 1e6).padStart(6, '0'),
    );

const withCode = async () => {
    const world = accountWorld();
    const { email, uid } = await newOwner(world.services);
    await world.callPublic('requestCode', { email: ` ${email.toUpperCase()} ` });
    const verify = (code, more) => world.callPublic('verifyCode', { email, code, ...more });
    return { ...world, email, uid, verify, code: world.codeFor(email) };
};

const uidIn = token => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

const passwordWorks = async (email, password) => {
    const address = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1`;
    const response = await fetch(`${address}/accounts:signInWithPassword?key=test`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ email, password }),
    });
    return response.ok;
};

test('a code is stored only as a hash, and signs in once even when tried in parallel', async () => {
    const { services, code, email, uid, verify } = await withCode();
    assert.match(code, /^\d{6}$/);
    const stored = (await dumpDatabase(services.db)).filter(line =>
        /^(signInCodes|rate)/.test(line),
    );
    assert.ok(
        stored.length && !stored.some(line => line.includes(`"${code}"`) || line.includes(email)),
    );

    const tries = await Promise.allSettled([1, 2, 3, 4].map(() => verify(code)));
    assert.deepEqual(
        tries.filter(each => each.value).map(each => uidIn(each.value.token)),
        [uid],
    );
    await assert.rejects(verify(code), /expired/);
});

test('a code lasts 10 minutes, and only for its own address', async () => {
    const { code, verify, wait, callPublic, email, codeFor } = await withCode();
    await assert.rejects(verify(code, { email: newLogin().email }), /expired/);
    wait(10 * MINUTE_MS);
    await assert.rejects(verify(code), /expired/);
    await callPublic('requestCode', { email });
    wait(9 * MINUTE_MS);
    assert.ok((await verify(codeFor(email))).token);
});

test('a code survives four wrong tries and dies with the fifth', async () => {
    for (const wrongTries of [4, 5]) {
        const { code, verify } = await withCode();
        for (const wrong of otherThan(code, wrongTries)) {
            await assert.rejects(verify(wrong), /isn’t right/);
        }
        await (wrongTries === 4
            ? assert.doesNotReject(verify(code))
            : assert.rejects(verify(code), /Too many/));
    }
});

test('30 parallel guesses get at most five verdicts', async () => {
    const { code, verify } = await withCode();
    const answers = await Promise.all(
        otherThan(code, 30).map(wrong => verify(wrong).catch(error => error.message)),
    );
    assert.ok(answers.filter(answer => /Too many/.test(answer)).length >= 25);
    await assert.rejects(verify(code), /Too many/);
});

test('known and unknown addresses get the same answers, up to the same limit', async () => {
    const { services, callPublic, wait } = accountWorld();
    wait(DAY_MS - (Date.now() % DAY_MS));
    const answersFor = async ({ email }) => {
        const answers = [];
        while (answers.length < 6) {
            answers.push(await callPublic('requestCode', { email }).catch(error => error.code));
        }
        return answers;
    };
    const expected = [null, null, null, null, null, 'resource-exhausted'];
    assert.deepEqual(await answersFor(await newOwner(services)), expected);
    assert.deepEqual(await answersFor(newLogin()), expected);
});

test('one network cannot ask for codes without end', async () => {
    const { services, callPublic, wait } = accountWorld();
    wait(DAY_MS - (Date.now() % DAY_MS));
    const ask = origin => callPublic('requestCode', newLogin(), origin);
    await ask('network-a');
    const counters = await services.db.collection('rateCounters').listDocuments();
    await Promise.all(counters.map(counter => counter.update({ count: 200 })));
    await assert.rejects(ask('network-a'), /from this network/);
    await ask('network-b');
});

test('a code starts a verified account for a new address, with no trial', async () => {
    const { services, callPublic, codeFor, signedIn, mail } = accountWorld();
    const { email } = newLogin();
    await callPublic('requestCode', { email });
    const { token } = await callPublic('verifyCode', { email, code: codeFor(email) });
    const call = signedIn(await services.auth.getUser(uidIn(token)));
    await call('completeSignUp', NAMES);
    assert.equal((await call('getSubscription')).subscriptionStatus, 'expired');
    assert.equal(mail.length, 1);
});

test('a repeated sign-up makes one team and one mail, whose code verifies the address', async () => {
    const { services, register, codeFor, mail } = accountWorld();
    const person = await register();
    assert.deepEqual(
        await person.call('completeSignUp', NAMES),
        await person.call('completeSignUp', NAMES),
    );
    assert.equal((await services.db.collection('teams').get()).size, 1);
    assert.deepEqual([mail.length, (await person.user()).emailVerified], [1, false]);
    await person.call('confirmAddress', { code: codeFor(person.email) });
    assert.ok(
        (await person.user()).emailVerified &&
            (await services.auth.getUser(person.uid)).emailVerified,
    );
    assert.ok(await passwordWorks(person.email, person.password));
});

test('a mail server that is down fails a code request, but not a sign-up', async () => {
    const services = isolatedServices({
        accountMailer: { send: () => Promise.reject(new Error('down')) },
    });
    const { uid, email } = await services.auth.createUser(newLogin());
    await assert.rejects(
        runCallable(services, 'requestCode', undefined, { email }),
        /couldn’t be sent/,
    );
    const auth = { uid, token: { email, auth_time: Math.ceil(Date.now() / 1000) } };
    assert.ok((await runCallable(services, 'completeSignUp', auth, NAMES)).teamId);
});

for (const finished of [true, false]) {
    test(`whoever registered another’s address keeps nothing (sign-up ${finished ? 'finished' : 'left open'})`, async () => {
        const { services, register, callPublic, codeFor, signedIn } = accountWorld();
        const registrant = await register();
        const { email, password } = registrant;
        const mailbox = services.db.doc(`mailboxes/${registrant.uid}`);
        if (finished) {
            await mailbox.set({ address: 'registrant@elsewhere.example' });
            await registrant.call('completeSignUp', NAMES);
        }
        await callPublic('requestCode', { email });
        const proof = { email, code: codeFor(email) };
        assert.deepEqual(await callPublic('verifyCode', proof), { unverified: true });
        assert.ok(await passwordWorks(email, password));

        const { token } = await callPublic('verifyCode', { ...proof, endOtherSignIns: true });
        assert.equal(uidIn(token), registrant.uid);
        assert.equal((await mailbox.get()).exists, false);
        assert.equal(await passwordWorks(email, password), false);
        await assert.rejects(registrant.call('completeSignUp', NAMES), { code: 'unauthenticated' });
        await signedIn(registrant)('completeSignUp', NAMES);
        await assert.rejects(registrant.call('getSubscription'), { code: 'unauthenticated' });
    });
}

test('a password reset ends other sign-ins, and a weak password does not spend the code', async () => {
    const { code, verify, email, uid, signedIn } = await withCode();
    const before = signedIn({ uid, email });
    await assert.rejects(verify(code, { password: 'short' }), /at least 8/);
    await verify(code, { password: 'a fresh start' });
    assert.ok(await passwordWorks(email, 'a fresh start'));
    await assert.rejects(before('getSubscription'), { code: 'unauthenticated' });
});

test('a code for a login’s new address does not verify the one that it signed up with', async () => {
    const { services, register, callPublic, codeFor } = accountWorld();
    const registrant = await register();
    await registrant.call('completeSignUp', NAMES);
    const { email } = newLogin();
    await services.auth.updateUser(registrant.uid, { email });
    await callPublic('requestCode', { email });
    await callPublic('verifyCode', { email, code: codeFor(email), endOtherSignIns: true });
    assert.equal((await registrant.user()).emailVerified, false);
});
