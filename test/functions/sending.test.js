import assert from 'node:assert/strict';
import { once } from 'node:events';
import { describe, test } from 'node:test';
import express from 'express';
import { DAILY_SEND_LIMIT, DAY_MS, MINUTE_MS } from '@tackline/domain';
import { recordSent, sweepSends } from '../../backend/src/engage/sendOutcomes.js';
import { suppressAddress } from '../../backend/src/engage/suppressions.js';
import { unsubscribe } from '../../backend/src/engage/unsubscribe.js';
import { reply } from '../../dev/standins/mail/answers.js';
import { mailWorld } from '../support/mailWorld.js';
import {
    addDraft,
    addProspect,
    enrol,
    MAIL,
    setPostalAddress,
    stepOf,
} from '../support/outreach.js';
import { addDeal, allRecords, newSeller, setPlan } from '../support/world.js';

/** The mail's unsubscribe link, at a server of this test's own. */
const unsubscribeLinkOf = async (t, services, mail) => {
    const server = express()
        .use((request, response) => unsubscribe(services, request, response))
        .listen(0, '127.0.0.1');
    t.after(() => server.close().closeAllConnections());
    await once(server, 'listening');
    return `http://127.0.0.1:${server.address().port}/${mail.text.match(/\?token=\w+/)[0]}`;
};

describe('sending', { concurrency: 4 }, () => {
    test('20 parallel sends of one draft deliver one mail', async t => {
        const { ada, sent } = await mailWorld(t);
        const { id } = await addDraft(ada, { body: 'An older text' });
        const send = () => ada.call('sendDraft', { draftId: id, ...MAIL });
        await Promise.all(Array.from({ length: 20 }, send));
        assert.equal((await send()).state, 'sent');
        assert.deepEqual(
            sent.map(mail => mail.text.trim()),
            [MAIL.body],
        );
        assert.equal((await allRecords(ada, 'activities')).length, 1);
    });

    test('a step sent from several devices at once goes out once', async t => {
        const { ada, sent, enrolled, current } = await mailWorld(t);
        const { enrollment, cadence } = await enrolled();
        await Promise.allSettled(
            Array.from({ length: 8 }, () => ada.call('sendStep', stepOf(enrollment))),
        );
        assert.equal(sent.length, 1);
        assert.equal((await current(enrollment)).currentStep, 1);
        assert.equal((await ada.get('cadences', cadence.id)).counts.sent, 1);
    });

    test('of two steps one is refused with 554: a retry sends neither again', async t => {
        const { ada, sent, enrolled, current } = await mailWorld(t);
        const both = [await enrolled(), await enrolled({ email: 'refused@tidewater.example' })];
        const sendAll = () =>
            Promise.all(both.map(each => ada.call('sendStep', stepOf(each.enrollment))));
        await sendAll();
        const [first, second] = await sendAll();
        assert.deepEqual([first.state, second.state, sent.length], ['sent', 'failed', 1]);
        assert.match(second.error, /554 5\.7\.1/);
        const { currentStep, problem } = await current(both[1].enrollment);
        assert.deepEqual([currentStep, problem], [0, second]);
        assert.deepEqual(await allRecords(ada, 'suppressions'), []);
    });

    test('an address that the server calls unknown is suppressed', async t => {
        const { send } = await mailWorld(t);
        assert.match((await send({ to: 'unknown@tidewater.example' })).error, /5\.1\.1/);
        assert.match((await send({ to: 'Unknown@Tidewater.example' })).error, /dead address/);
    });

    test('a server that is down leaves the draft failed, and not in doubt', async t => {
        const { send, stop } = await mailWorld(t);
        await stop();
        const { state, error, body } = await send();
        assert.deepEqual(
            [state, error, body],
            ['failed', 'The mail server can’t be reached.', MAIL.body],
        );
    });

    test('after a drop that follows the data, only the seller’s decision sends again', async t => {
        const { ada, sent, send } = await mailWorld(t);
        const to = 'dropped@tidewater.example';
        const { id: draftId, state } = await send({ to });
        const retry = () => ada.call('sendDraft', { draftId, ...MAIL, to });
        assert.deepEqual([state, (await retry()).state, sent.length], ['unknown', 'unknown', 1]);
        await ada.call('settleDraft', { draftId, wasSent: false });
        await retry();
        assert.equal(sent.length, 2);
        await ada.call('settleDraft', { draftId, wasSent: true });
        assert.equal((await ada.get('drafts', draftId)).state, 'sent');
    });

    test('a reply settles an unconfirmed step, even one that was reopened', async t => {
        const { ada, contacted, receive, current } = await mailWorld(t);
        const { enrollment, mail } = await contacted({ email: 'dropped@tidewater.example' });
        await ada.call('settleDraft', { draftId: stepOf(enrollment).draftId, wasSent: false });
        await assert.rejects(ada.call('skipStep', stepOf(enrollment)), /may have gone out/);
        await receive(reply(mail));
        assert.equal((await ada.get('drafts', stepOf(enrollment).draftId)).state, 'sent');
        assert.equal((await current(enrollment)).state, 'replied');
    });

    test('a mail whose sender died does not stay at sending', async t => {
        const mailer = { from: 'outreach@tackline.example' };
        const stuck = new Promise(reached => {
            mailer.send = () => new Promise(() => reached());
        });
        const { ada, services, clock, send } = await mailWorld(t, { mailer });
        const stateAfterSweep = async () => {
            await sweepSends(services);
            return (await allRecords(ada, 'drafts'))[0].state;
        };
        send();
        await stuck;
        assert.equal(await stateAfterSweep(), 'sending');
        clock.now += 4 * MINUTE_MS;
        assert.equal(await stateAfterSweep(), 'unknown');
    });

    test('a sender that hangs while recording a step holds up no other in the cadence', async t => {
        const { ada, contacted, sendStep } = await mailWorld(t);
        const { cadence, enrollment } = await contacted({ email: 'dropped@tidewater.example' });
        const other = await enrol(ada, cadence, await addProspect(ada));
        const hanging = Object.assign(Object.create(ada), {
            findAll: (...wanted) => sendStep(other).then(() => ada.findAll(...wanted)),
        });
        await recordSent(hanging, stepOf(enrollment).draftId);
        assert.equal((await ada.get('cadences', cadence.id)).counts.sent, 2);
    });

    test('text stays text in the subject, the name and the address', async t => {
        const { ada, sent, send, contacted } = await mailWorld(t);
        const { mail } = await contacted({ companyName: "St Mary's & Sons" });
        assert.equal(mail.subject, "Port calls at St Mary's & Sons");

        await ada.ref('users', ada.uid).update({ name: 'Ada\r\nBcc: spy@else.example' });
        await send({ to: "t.o'neil@tidewater.example", subject: 'Hello\r\nBcc: spy@else.example' });
        assert.deepEqual(sent[0].recipients, ["t.o'neil@tidewater.example"]);
        assert.equal(sent[0].subject, 'Hello Bcc: spy@else.example');
        assert.doesNotMatch(sent[0].raw, /^bcc:/im);
        await assert.rejects(send({ to: 'a@b.example, c@d.example' }), /valid email/);
    });

    test('a step for a contact with no usable name is held', async t => {
        const { sent, contacted } = await mailWorld(t);
        await assert.rejects(contacted({ name: 'info@tidewater.example' }), /no first name/);
        assert.equal(sent.length, 0);
    });

    test('a mail gets the signature once, and marks the contact’s deal as worked', async t => {
        const { ada, sent, send, clock } = await mailWorld(t);
        await ada.ref('users', ada.uid).update({ signature: 'Ada\nKeelworks' });
        const contact = await addProspect(ada);
        const deal = await addDeal(ada, await ada.get('companies', contact.companyId), {
            name: 'Fleet',
            contactIds: [contact.id],
        });
        await send({ contactId: contact.id });
        await send({ body: `${MAIL.body}\n\nAda\nKeelworks` });
        assert.deepEqual(
            new Set(sent.map(mail => mail.text.trim())),
            new Set([`${MAIL.body}\n\nAda\nKeelworks`]),
        );
        assert.equal((await ada.get('opportunities', deal.id)).lastActivityAt, clock.now);
    });

    test('the daily cap holds one seller until the next day', async t => {
        const { ada, send, clock } = await mailWorld(t);
        await send();
        const { docs } = await ada.db.collection('rateCounters').get();
        await Promise.all(docs.map(({ ref }) => ref.update({ count: DAILY_SEND_LIMIT - 1 })));
        assert.equal((await send()).state, 'sent');
        assert.match((await send()).error, /limit of 300 mails a day/);
        assert.equal((await send({}, await newSeller(ada))).state, 'sent');
        clock.now += DAY_MS;
        assert.equal((await send()).state, 'sent');
    });

    test('the suppression list is checked at the moment of sending', async t => {
        const { ada, sent, enrolled, sendStep, current } = await mailWorld(t);
        const { enrollment, contact } = await enrolled();
        await suppressAddress(ada, ada.db.batch(), contact.email.toUpperCase()).commit();
        assert.match((await sendStep(enrollment)).error, /has unsubscribed/);
        assert.deepEqual([sent.length, (await current(enrollment)).state], [0, 'finished']);
    });

    test('cadence mail needs and carries the postal address, a link and one-click headers', async t => {
        const { ada, sent, enrolled, sendStep } = await mailWorld(t);
        const { enrollment } = await enrolled();
        await setPostalAddress(ada, '');
        assert.match((await sendStep(enrollment)).error, /postal address/);
        await setPostalAddress(ada);
        await sendStep(enrollment);
        const [, link] = sent[0].text.match(/Keelworks, 1 Quay Street, Bergen\nUnsubscribe: (\S+)/);
        assert.ok(sent[0].raw.includes(`List-Unsubscribe: <${link}>\r\n`));
        assert.match(sent[0].raw, /^List-Unsubscribe-Post: List-Unsubscribe=One-Click\r$/m);
    });

    test('a GET or a forged link changes nothing; a POST opts out for good, plan or no plan', async t => {
        const { ada, services, contacted, current } = await mailWorld(t);
        const { enrollment, cadence, contact, mail } = await contacted();
        const link = await unsubscribeLinkOf(t, services, mail);
        const post = url =>
            fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
        await setPlan(services, ada.teamId, 'expired');

        assert.match(await (await fetch(link)).text(), /<form method="post">/);
        for (const token of ['0'.repeat(32), '../users', '']) {
            assert.equal((await post(link.replace(/\w+$/, token))).status, 404);
        }
        assert.deepEqual(await allRecords(ada, 'suppressions'), []);

        assert.deepEqual([(await post(link)).status, (await post(link)).status], [200, 200]);
        assert.equal((await current(enrollment)).ending, 'unsubscribed');

        await setPlan(services, ada.teamId, 'active');
        await ada.call('deleteRecord', { collection: 'contacts', id: contact.id });
        const again = await addProspect(ada, { email: contact.email.toUpperCase() });
        const { skipped } = await ada.call('enrolContacts', {
            cadenceId: cadence.id,
            contactIds: [again.id],
        });
        assert.match(skipped[0].reason, /has unsubscribed/);
        await ada.call('blockAddress', { email: contact.email });
        await assert.rejects(ada.call('allowAddress', { email: contact.email }), /can’t be undone/);
    });

    test('an address that was blocked by hand can be allowed again', async t => {
        const { ada, send } = await mailWorld(t);
        await ada.call('blockAddress', { email: MAIL.to });
        assert.equal((await send()).state, 'failed');
        await ada.call('allowAddress', { email: MAIL.to });
        assert.equal((await send()).state, 'sent');
    });
});
