import assert from 'node:assert/strict';
import { addDays, dayOf } from '@tackline/domain';
import { WRONG_PASSWORD } from '../../dev/standins/mail/mailServers.js';
import { e2e, sentMail, services, TABLET } from '../support/e2e.js';
import {
    addCadence,
    addProspect,
    enrol,
    mailboxAt,
    setPostalAddress,
} from '../support/outreach.js';
import { ports } from '../support/ports.js';
import { addCompany, addDeal, allRecords, eventually, newOwner, unique } from '../support/world.js';

const mailTo = async address => (await sentMail()).filter(({ to }) => to === address);

const openEngage = async (open, as) => {
    const app = await open({ as });
    await app.tap('Engage');
    return app;
};

e2e('acceptance 6: steps on days 0, 3 and 2 are blocked with an ordering error', async open => {
    const ada = await newOwner(services);
    await addProspect(ada);
    const app = await openEngage(open, ada);
    await app.tap('Cadences');
    await app.tap('New cadence');
    await app.fill({ Name: 'Harbours', 'Step 1 subject': 'Port calls', 'Step 1 message': 'Hi ' });
    await app.tap('Insert first name in step 1');
    await app.tap('Add step');
    await app.tap('Add step');
    await app.fill({
        'Step 2 day': '3',
        'Step 2 message': 'Any thoughts?',
        'Step 3 day': '2',
        'Step 3 message': 'Goodbye',
    });
    await app.tap('Save');
    await app.sees('Steps must be in increasing order: choose a day after day 3');
    assert.deepEqual(await allRecords(ada, 'cadences'), []);

    await app.tap('Preview');
    await app.sees('Hi Ines');
    await app.sees('Re: Port calls');
    await app.tap('Close');
    await app.fill({ 'Step 3 day': '7' });
    await app.tap('Save');
    await app.sees('3 steps over 8 days · 0 enrolled');
    await eventually(async () => {
        const [{ steps }] = await allRecords(ada, 'cadences');
        assert.deepEqual(
            steps.map(step => step.dayOffset),
            [0, 3, 7],
        );
    });
});

e2e('enrol, send, the prospect replies, and the reply is answered from Today', async open => {
    const ada = await newOwner(services);
    const [contact] = await Promise.all([
        addProspect(ada),
        addProspect(ada, { name: 'Olu Ade', email: null }),
        addCadence(ada),
    ]);
    const app = await openEngage(open, ada);
    await app.tap('Cadences');
    await app.tapText('Harbours');
    await app.fill({ 'Postal address': '1 Quay Street, Bergen' });
    await app.tap('Save address');
    await app.tap('Enrol contacts');
    await app.tapText('Ines Berg');
    await app.tapText('Olu Ade');
    await app.tap('Enrol 2 contacts');
    await app.sees('No email address.');
    await app.tap('Done');
    await app.sees('Due today');
    await app.tap('Back');

    await app.tap('Today');
    await app.control('Engage').getByText('1', { exact: true }).waitFor();
    await app.tapText('Ines Berg');
    assert.equal(await app.field('Message').inputValue(), 'Hi Ines, shall we talk?');
    await app.fill({ Message: 'Hi Ines, shall we talk on Friday?' });
    await app.tap('Send');
    await app.sees('All caught up');

    const dev = await open({ path: '/dev/', viewport: TABLET });
    const mail = dev.page.locator('#mail article', { hasText: contact.email });
    assert.match(await mail.innerText(), /on Friday[^]*1 Quay Street[^]*Unsubscribe/);
    assert.match(
        await (await fetch(await mail.getByRole('link').getAttribute('href'))).text(),
        /Stop these emails/,
    );
    await mail.getByRole('button', { name: 'Reply' }).click();
    await app.sees('Replied');
    assert.equal((await allRecords(ada, 'enrollments'))[0].state, 'replied');

    await app.tapText(/Thursday at ten/);
    await app.tap('Reply');
    await app.fill({ Message: 'Thursday it is.' });
    await app.tap('Send');
    await app.sees('Thread');
    await app.sees('Thursday it is.');
    await app.tap('Back');
    await app.sees('All caught up');
    assert.equal((await mailTo(contact.email))[0].subject, 'Re: Port calls at Tidewater');
});

e2e('Today’s steps are snoozed, skipped or all sent, with a result for each', async open => {
    const ada = await newOwner(services);
    const [cadence, company] = await Promise.all([
        addCadence(ada),
        addCompany(ada, { name: 'Fjord' }),
        setPostalAddress(ada),
    ]);
    const today = dayOf(Date.now(), 'UTC');
    await addDeal(ada, company, { name: 'Fleet', nextStep: 'Send the quote', nextStepDate: today });
    await addDeal(ada, company, {
        name: 'Pilot',
        nextStep: 'Call back',
        nextStepDate: addDays(today, 2),
    });
    for (const name of ['Ines', 'Refused', 'Dropped', 'Sol', 'Skye']) {
        const email = `${name.toLowerCase()}.${unique()}@tidewater.example`;
        await enrol(ada, cadence, await addProspect(ada, { name: `${name} Berg`, email }));
    }
    const app = await openEngage(open, ada);
    await app.tapText('Sol Berg');
    await app.tap('Snooze');
    await app.tap('Next week');
    await app.tapText('Skye Berg');
    await app.tap('Skip step');
    await app.tap('Skip');
    await app.sees('Cadence steps · 3');
    await app.sees('Deal next steps · 1');
    await app.sees('Send the quote');

    await app.tap('Send all');
    await app.tap('Send 3 mails');
    await app.sees('1 of 3 sent');
    await app.tap('Done');
    await app.sees(/554 5\.7\.1/);
    await app.tapText('Not confirmed');
    await app.tap('Count it as sent');
    await app.sees('Thread');
    await app.tap('Back');
    await app.sees('Cadence steps · 1');
});

e2e(
    'a draft is kept as it is typed, rewritten, and sent from the seller’s own mailbox',
    async open => {
        const ada = await newOwner(services);
        const to = `ines.${unique()}@tidewater.example`;
        const typed = 'Hi Ines,\n\nWe plan port calls. We have done so for years. Shall we talk?';
        const { address, password } = mailboxAt(ports);
        const app = await openEngage(open, ada);
        await app.sees('All caught up');
        await app.setAirplaneMode(true);
        await app.tap('New draft');
        await app.fill({ To: to, Subject: 'Port calls', Message: typed });
        await app.sees('Needs connection');
        await app.tap('Back');
        await app.setAirplaneMode(false);
        await eventually(async () =>
            assert.equal((await allRecords(ada, 'drafts'))[0].body, typed),
        );

        await app.tap('Menu');
        await app.tap('Settings');
        await app.tap('Mailbox');
        await app.tap('Connect your mailbox');
        await app.fill({
            'Email address': address,
            'Mailbox password': WRONG_PASSWORD,
            'SMTP server': '127.0.0.1',
            'SMTP port': String(ports.smtp),
            'IMAP server': '127.0.0.1',
            'IMAP port': String(ports.imap),
        });
        await app.tap('Test connection');
        await app.sees('The mail server didn’t accept the username and password.');
        await app.fill({ 'Mailbox password': password });
        await app.tap('Connect');
        await app.sees('Your own mailbox');

        await app.page.goto('/');
        await app.tap('Engage');
        await app.tap('Drafts');
        await app.tapText('Port calls');
        await app.tap('Rewrite with copilot');
        await app.tap('Shorter');
        await app.sees(/^Rewritten by/);
        assert.ok((await app.field('Message').inputValue()).length < typed.length);
        await app.tap('Undo');
        await app.tap('Send');
        await app.sees('No drafts');
        const [{ from, text }] = await mailTo(to);
        assert.deepEqual([from.address, text.trim()], [address, typed]);
    },
);
