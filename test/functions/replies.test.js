import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, stepDueDay } from '@tackline/domain';
import { createContext } from '../../backend/src/core/context.js';
import engage from '../../backend/src/engage/index.js';
import { readInboxes } from '../../backend/src/engage/readInboxes.js';
import { publicHosts } from '../../backend/src/services/hosts.js';
import { bounce, messageOf, outOfOffice, reply } from '../../dev/standins/mail/answers.js';
import { WRONG_PASSWORD } from '../../dev/standins/mail/mailServers.js';
import { mailWorld } from '../support/mailWorld.js';
import { mailboxAt, STEPS } from '../support/outreach.js';
import { allRecords, eventually, newOwner } from '../support/world.js';

const causesOf = async person =>
    (await allRecords(person, 'suppressions')).map(({ cause }) => cause);

describe('the shared inbox', { concurrency: 4 }, () => {
    test('a reply stops the cadence, and the seller’s answer joins its thread', async t => {
        const { ada, sent, send, contacted, receive, sendStep, passDays } = await mailWorld(t);
        const { enrollment, cadence, mail } = await contacted();
        await receive(
            reply(mail, {
                text: 'Yes, Thursday.',
                headers: { 'Message-ID': '<yes@tidewater.example>' },
            }),
        );

        const [kept] = await allRecords(ada, 'replies');
        assert.deepEqual(
            [kept.ownText, kept.open, kept.ownerId],
            ['Yes, Thursday.', true, ada.uid],
        );
        assert.match(kept.text, /> Unsubscribe/);
        assert.deepEqual(await causesOf(ada), []);
        assert.equal((await ada.get('cadences', cadence.id)).counts.replied, 1);
        passDays(3);
        await assert.rejects(sendStep(enrollment), /has replied/);

        await send({ to: mail.to, threadId: kept.threadId });
        assert.match(sent[0].raw, /^In-Reply-To: <yes@tidewater\.example>/m);
        assert.equal((await ada.get('replies', kept.id)).open, false);
    });

    test('an unconfirmed answer that counts as sent closes only the replies before it', async t => {
        const { ada, send, contacted, receive, clock } = await mailWorld(t);
        const { mail } = await contacted();
        await receive(reply(mail, { text: 'Before' }));
        const [{ threadId }] = await allRecords(ada, 'replies');
        const { id: draftId } = await send({ to: 'dropped@tidewater.example', threadId });
        clock.now += HOUR_MS;
        await receive(reply(mail, { text: 'After' }));
        await ada.call('settleDraft', { draftId, wasSent: true });
        const waiting = (await allRecords(ada, 'replies')).filter(({ open }) => open);
        assert.deepEqual(
            waiting.map(({ ownText }) => ownText),
            ['After'],
        );
    });

    test('an opt-out outlasts an outage, however often sellers refresh during it', async t => {
        const { ada, contacted, receive, clock } = await mailWorld(t);
        const { mail } = await contacted();
        const collection = ada.db.collection.bind(ada.db);
        const outage = t.mock.method(ada.db, 'collection', path =>
            path === 'mailTokens' ? assert.fail('Unavailable') : collection(path),
        );
        await receive(reply(mail, { text: 'Please remove me from your list.' }));
        for (let refresh = 0; refresh < 8; refresh += 1) {
            await receive();
        }
        outage.mock.restore();
        assert.deepEqual(await causesOf(ada), []);
        clock.now += HOUR_MS;
        await receive();
        assert.deepEqual(await causesOf(ada), ['opted_out']);
    });

    test('sellers who refresh during a read share the one after it', async t => {
        const inbox = { read: t.mock.fn(async () => ({})) };
        const { ada } = await mailWorld(t, { inbox });
        let others;
        inbox.read.mock.mockImplementationOnce(async () => {
            const reads = t.mock.method(ada.db, 'getAll').mock;
            others = Array.from({ length: 4 }, () => ada.call('checkReplies'));
            const looks = () => reads.calls.filter(call => call.arguments[0].id === 'shared');
            await eventually(() => assert.ok(looks().length > 2 * others.length));
            return {};
        });
        await ada.call('checkReplies');
        await Promise.all(others);
        assert.equal(inbox.read.mock.callCount(), 2);
    });

    test('a reply with no In-Reply-To counts, also after the last step', async t => {
        const { services, contacted, deliver, current } = await mailWorld(t);
        const { enrollment, mail } = await contacted({}, [STEPS[0]]);
        deliver(reply(mail, { headers: { 'In-Reply-To': null, Subject: 'Your note' } }));
        await readInboxes(services);
        assert.equal((await current(enrollment)).state, 'replied');
    });

    test('a sender’s address alone matches nothing, and a reply reaches only its own team', async t => {
        const { ada, services, sent, send, contacted, receive, current } = await mailWorld(t);
        const { enrollment, mail } = await contacted();
        const rival = await newOwner(services);
        await send({ to: mail.to }, rival);
        await receive(
            reply(sent[0]),
            messageOf({ From: mail.to, To: mail.from.address, Subject: 'Hello' }, 'For whom?'),
        );
        assert.deepEqual(await allRecords(ada, 'replies'), []);
        assert.equal((await allRecords(rival, 'replies')).length, 1);
        assert.equal((await current(enrollment)).state, 'active');
    });

    test('a reply to a one-off mail stops the seller’s cadence for that address', async t => {
        const { sent, send, contacted, receive, current } = await mailWorld(t);
        const { enrollment, mail } = await contacted();
        await send({ to: mail.to });
        await receive(reply(sent[0]));
        assert.equal((await current(enrollment)).state, 'replied');
    });

    test('an out-of-office holds the next step until the day it names, or for a week', async t => {
        const { contacted, receive, current, clock } = await mailWorld(t);
        const { enrollment, mail } = await contacted();
        const after = async text => {
            await receive(
                outOfOffice(mail, { text, headers: { Date: new Date(clock.now).toUTCString() } }),
            );
            const held = await current(enrollment);
            return [held.state, stepDueDay(held, 'UTC')];
        };
        assert.deepEqual(await after('I am travelling.'), ['active', '2027-01-14']);
        assert.deepEqual(await after('I am back on 18 January 2027.'), ['active', '2027-01-18']);
    });

    test('only a dead address is suppressed: not a full mailbox, a block or a dead forward', async t => {
        const { ada, contacted, receive, current } = await mailWorld(t);
        const { enrollment, cadence, mail } = await contacted();
        await receive(
            bounce(mail, { diagnosis: '452 4.2.2 Mailbox full' }),
            bounce(mail, { diagnosis: '550 5.7.1 Blocked' }),
            bounce(mail, { recipient: 'deputy@tidewater.example' }),
        );
        assert.deepEqual([await causesOf(ada), (await current(enrollment)).state], [[], 'active']);

        await receive(bounce(mail));
        assert.deepEqual(
            [await causesOf(ada), (await current(enrollment)).ending],
            [['bounced'], 'bounced'],
        );
        assert.equal((await ada.get('cadences', cadence.id)).counts.bounced, 1);
    });

    test('an opt-out in words and a complaint are suppressed', async t => {
        const { ada, contacted, receive } = await mailWorld(t);
        const [first, second] = [await contacted(), await contacted()];
        const report = messageOf(
            {
                From: 'feedback@provider.example',
                To: second.mail.from.address,
                Subject: 'Report',
                'Content-Type': 'multipart/report; report-type=feedback-report; boundary=b',
            },
            `--b\nContent-Type: message/feedback-report\n\nFeedback-Type: abuse\n\n--b\nContent-Type: message/rfc822\n\n${second.mail.raw}\n--b--`,
        );
        await receive(reply(first.mail, { text: 'Please take me off your list.' }), report);
        assert.deepEqual((await causesOf(ada)).sort(), ['complained', 'opted_out']);
    });

    test('broken messages stop nothing, and a renumbered inbox repeats nothing', async t => {
        const { ada, services, contacted, receive, inboxOf } = await mailWorld(t);
        const { mail } = await contacted();
        const to = mail.answerTo;
        const nested = Array.from(
            { length: 300 },
            (unused, depth) =>
                `Content-Type: multipart/mixed; boundary=b${depth}x\r\n\r\n--b${depth}x\r\n`,
        );
        await receive({ to, raw: nested.join('') }, { to, raw: '\u0000\u00ff' }, reply(mail));
        assert.equal((await allRecords(ada, 'replies')).length, 1);

        const inbox = inboxOf(to);
        inbox.uidValidity += 1;
        inbox.messages = [reply(mail, { text: 'Or Friday.' }).raw, inbox.messages[2]];
        await Promise.all([readInboxes(services), readInboxes(services)]);
        assert.equal((await allRecords(ada, 'replies')).length, 2);
    });
});

describe('a seller’s own mailbox', { concurrency: 4 }, () => {
    test('it sends, and of its inbox only answers are kept', async t => {
        const { ada, ports, contacted, receive, current } = await mailWorld(t);
        const { address: To } = (await ada.call('connectMailbox', mailboxAt(ports))).own;
        const { enrollment, mail } = await contacted();
        assert.deepEqual([mail.from.address, mail.answerTo], [To, To]);

        await receive(
            { to: To, raw: mail.raw },
            messageOf(
                { From: mail.to, To, Subject: 'Card', Date: '24 Dec 2026 10:00 +0000' },
                'Older',
            ),
            messageOf({ From: 'doctor@clinic.example', To, Subject: 'Results' }, 'Private'),
            messageOf(
                { From: mail.to.toUpperCase(), To, Subject: 'A question', Date: null },
                'What does it cost?',
            ),
        );
        assert.deepEqual(
            (await allRecords(ada, 'replies')).map(({ text }) => text),
            ['What does it cost?'],
        );
        assert.equal((await current(enrollment)).state, 'replied');
    });

    test('its password is neither stored in the clear nor given back, and goes with the member', async t => {
        const { ada, ports, enrolled, current } = await mailWorld(t);
        const values = mailboxAt(ports);
        const shown = await ada.call('connectMailbox', values);
        const ref = ada.db.doc(`mailboxes/${ada.uid}`);
        const { sealedPassword, ...rest } = (await ref.get()).data();
        assert.doesNotMatch(JSON.stringify(shown), /password/i);
        assert.ok(!`${JSON.stringify(rest)}${sealedPassword.data}`.includes(values.password));

        const { enrollment } = await enrolled();
        const formerTeam = createContext(ada, { uid: ada.uid, teamId: 'former' });
        await engage.onMemberLeaving(formerTeam, { uid: ada.uid, heirId: null });
        assert.ok((await ref.get()).exists);
        await engage.onMemberLeaving(ada, { uid: ada.uid, heirId: null });
        assert.deepEqual(
            [(await ref.get()).exists, (await current(enrollment)).state],
            [false, 'finished'],
        );
    });

    test('a wrong password or server is named, and nothing is saved', async t => {
        const { ada, ports } = await mailWorld(t);
        const fieldAtFault = changes =>
            ada
                .call('connectMailbox', { ...mailboxAt(ports), ...changes })
                .catch(error => error.details.field);
        assert.equal(await fieldAtFault({ password: WRONG_PASSWORD }), 'password');
        assert.equal(await fieldAtFault({ smtpPort: ports.imap }), 'smtpHost');
        assert.equal((await ada.call('getMailbox')).own, null);
    });

    test('a private address is refused as a host', async t => {
        const { ada, ports } = await mailWorld(t, { hosts: publicHosts });
        await assert.rejects(
            ada.call('testMailbox', mailboxAt(ports)),
            /127\.0\.0\.1 is a private address/,
        );
    });

    test('a mailbox that stops working says so', async t => {
        const { ada, ports, stop } = await mailWorld(t);
        await ada.call('connectMailbox', mailboxAt(ports));
        await stop();
        await assert.rejects(ada.call('checkReplies'), /Your mailbox couldn’t be read/);
        assert.match((await ada.call('getMailbox')).own.problem, /can’t be reached/);
    });
});
