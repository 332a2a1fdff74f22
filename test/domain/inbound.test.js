import assert from 'node:assert/strict';
import { test } from 'node:test';
import { classifyInbound } from '../../backend/src/engage/classifyInbound.js';
import { ownWordsOf } from '../../backend/src/engage/inbound/ownWords.js';
import { readReturnDay } from '../../backend/src/engage/inbound/returnDay.js';
import { bounce, messageOf } from '../../dev/standins/mail/answers.js';

const FOOTER = `Keelworks, Bergen\nUnsubscribe: https://mail.example/unsubscribe?token=${'a'.repeat(32)}`;
const DAEMON = { From: 'MAILER-DAEMON@mx.example', Subject: 'failure notice' };

const classify = (text, headers) => {
    const usual = {
        From: 'ines@tidewater.example',
        To: 'Ada Keel <ada@keel.example>',
        Subject: 'Re: Port calls',
        'In-Reply-To': '<a@b.example>',
    };
    return classifyInbound(Buffer.from(messageOf({ ...usual, ...headers }, text).raw));
};

const fresh = (Subject, headers) => ({ Subject, 'In-Reply-To': null, ...headers });

const report = (type, fields) =>
    classify(`--b\nContent-Type: message/${type}\n\n${fields}\n\n--b--`, {
        'Content-Type': `multipart/report; report-type=${type}; boundary=b`,
    });

test('a person’s mail is a reply, whatever it talks about', async () => {
    const mails = [
        ['I’m out of the office until Monday, but yes, let’s talk.'],
        ['Back now. Go ahead.', { Subject: 'RE: Automatic reply: Port calls' }],
        [
            'Your mail to Olu was undeliverable: 550 5.1.1 user unknown.',
            { Subject: 'Delivery failure' },
        ],
        ['We see delivery failures daily.', { Subject: 'Re: Undeliverable parcels' }],
        [
            'I am on vacation then. Could we move it?',
            { Subject: 'Vacation next week', 'In-Reply-To': null },
        ],
        ['Tell me more.', { Subject: 'Re: Faster support (auto-reply tools)' }],
        ['Tell me more.', { From: 'postmaster@tidewater.example' }],
        ['Tell me more.', { 'Auto-Submitted': 'no', 'X-Auto-Response-Suppress': 'All' }],
        ['Tell me more.', { Precedence: 'bulk', 'List-Id': '<buyers.tidewater.example>' }],
        ['Tell me more.', { 'Auto-Submitted': 'auto-generated', 'Resent-From': 'a@keel.example' }],
        ['Sounds good. Send over a quote.', { 'Auto-Submitted': 'auto-generated' }],
        ['Tell me more.', { Subject: 'External: [Sales] RE: Out of office cover' }],
        ['Tell me more.', { From: 'mdaemon@tidewater.example' }],
        ['I’m on holiday with limited access to email. The 20th is fine.'],
        ['We are turning away from paper and have an urgent need.', fresh('Re: Port calls')],
        ['We have forty cabins.', fresh('Vacation homes: a quote')],
        ['Do you offer them?', fresh('Automatic replies and auto-reply rules')],
        ['Ada, it was good.', fresh('Read: your paper')],
        ['I suppose this is an automated email. Ring me anyway.'],
        ['This is an automotive firm, with no ships.'],
        ['Hi Ada, we have received your message and will answer within 2 days.'],
        ['Our carrier failed to deliver.', fresh('Trial', { From: 'Bounce Gym <jo@gym.example>' })],
        ['My mail to bo@keel.example could not be delivered.', fresh('Delivery failure')],
    ];
    for (const [text, headers] of mails) {
        assert.equal(
            (await classify(text, headers)).kind,
            'reply',
            JSON.stringify([text, headers]),
        );
    }
});

test('an automatic reply is known by its headers, its subject or its form', async () => {
    const mails = [
        ['Thanks.', { 'Auto-Submitted': 'auto-replied' }],
        ['Thanks.', { 'Auto-Submitted': 'auto-generated' }],
        ['If you are interested, see our site.', { 'Auto-Submitted': 'auto-replied' }],
        ['I am out of the office. Send me a text.', { 'Auto-Submitted': 'auto-generated' }],
        ['Thanks.', { 'X-Autoreply': 'yes' }],
        ...[
            'Réponse automatique : Port calls',
            'Automatisk svar: Port calls',
            '自動応答: Port calls',
            'Автоответ: Port calls',
            'Fuera de la oficina: Port calls',
            'Re: Port calls [Auto-Reply]',
            'EXTERNAL: Automatski odgovor: Port calls',
            'Parental leave Re: Port calls',
        ].map(Subject => ['…', { Subject }]),
        ['Ich bin nicht im Büro. In dringenden Fällen hilft Olu.', { 'In-Reply-To': null }],
        ['This is an automated response to your message.'],
        ['I am on sick leave and will reply to your email when I return.'],
        ['Your request has been received as ticket 4471.', fresh('[#4471] Port calls')],
        ['This inbox is not monitored.', { From: 'no-reply@tidewater.example' }],
        [
            'At a fair.',
            { Subject: 'Slow week Re: Delivery failures', 'Auto-Submitted': 'auto-replied' },
        ],
        ['At a fair.', { ...DAEMON, Subject: 'Slow week', 'X-Autoreply': 'yes' }],
    ];
    for (const [text, headers] of mails) {
        assert.equal(
            (await classify(text, headers)).kind,
            'auto_reply',
            JSON.stringify([text, headers]),
        );
    }
});

test('receipts and feedback reports go by their standards', async () => {
    assert.equal(
        (await report('disposition-notification', 'Disposition: automatic-action; displayed'))
            .receipt,
        true,
    );
    assert.equal(
        (await report('delivery-status', 'Action: delivered\nStatus: 2.0.0')).receipt,
        true,
    );
    assert.equal((await classify('', fresh('[EXT] Läst: Port calls'))).receipt, true);
    assert.equal((await classify('', { ...DAEMON, Subject: 'Relayed: Port calls' })).receipt, true);
    assert.deepEqual(await report('feedback-report', 'Feedback-Type: abuse'), {
        kind: 'complaint',
        permanent: false,
        optOut: true,
    });
    assert.equal((await report('feedback-report', 'Feedback-Type: auth-failure')).optOut, false);
});

test('a bounce that carries Auto-Submitted is a bounce', async () => {
    const { raw } = bounce({
        to: 'Ines@tidewater.example',
        from: { address: 'ada@keel.example' },
        raw: 'Subject: Version 4.2.1',
    });
    assert.match(raw, /^Auto-Submitted: auto-replied/m);
    const { kind, permanent, recipients } = await classifyInbound(Buffer.from(raw));
    assert.deepEqual([kind, permanent, recipients], ['bounce', true, ['ines@tidewater.example']]);
});

test('a failure is permanent, and an address dead, by the codes and words of the notice', async () => {
    const notices = {
        '550 5.1.10 RESOLVER.ADR.RecipientNotFound': [true, true],
        'Sorry, no mailbox here by that name.': [true, true],
        'Host antispam.tidewater.example said: 550 No such user': [true, true],
        '550 5.4.1 Recipient address rejected: Access denied': [true, true],
        '550-5.2.1 That account is\n550 5.2.1 disabled': [true, true],
        'Diese Adresse wurde nicht gefunden.': [true, true],
        '554 Client host not found': [true, false],
        '452 4.2.2 Over quota\nSubject: What is new in 5.1.1': [false, false],
        '550 5.7.1 Blocked at 192.5.1.1': [true, false],
        '552 5.2.2 Mailbox full': [true, false],
        '550 Sender address rejected: User unknown': [true, false],
        '450 4.1.1 User unknown, try later': [false, false],
        'Your message has not yet been delivered.': [false, false],
    };
    for (const [text, expected] of Object.entries(notices)) {
        const { permanent, deadAddress } = await classify(text, DAEMON);
        assert.deepEqual([permanent, deadAddress], expected, text);
    }
});

test('an opt-out is the sender’s own request, never our footer or theirs', async () => {
    const texts = {
        Unsubscribe: true,
        'Hi Ada,\n\nSTOP.': true,
        'Not for us. Please remove me from your mailing list.': true,
        'Bitte keine weiteren E-Mails.': true,
        'No budget. Unsubscribe.': true,
        'If you could take me off\nyour list, thanks.': true,
        'Monday.\n\nInes\nIf you no longer wish to receive emails, answer: unsubscribe me.': false,
        'Gern.\n\nWenn Sie keine weiteren E-Mails wünschen, sagen Sie es uns.': false,
        'Buyers tell us "stop emailing me". Can you help?': false,
        'Merci de me désinscrire.': true,
        [`Sounds good.\n\n> ${FOOTER.replace('\n', '\n> ')}`]: false,
        [FOOTER]: false,
        'Please don’t remove me from your list.': false,
        'How does unsubscribe work in your product?': false,
        'Don’t contact me before Monday.': false,
        'Yes.\nInes\nTidewater\nUnsubscribe': false,
    };
    for (const [text, expected] of Object.entries(texts)) {
        assert.equal((await classify(text)).optOut, expected, text);
    }
});

test('quotes are left out of a sender’s own words', () => {
    const own = 'Yes, at 10:30.\nTel: 555 0100';
    const quotes = [
        'On Thu, 7 Jan 2027 at 15:00, Ada Keel <\nada@keel.example> wrote:\n\n> Shall we?',
        'Am 07.01.2027 um 15:00 schrieb Ada Keel:\nShall we?',
        '-----Ursprüngliche Nachricht-----\nShall we?',
        '________________________________\nFrom: Ada Keel\nSent: 7 January 2027 15:00\nTo: Ines\n\nShall we?',
    ];
    quotes.forEach(quote => assert.equal(ownWordsOf(`${own}\n\n${quote}`), own));
    assert.equal(ownWordsOf('> When?\nMonday.\n> Where?\nHere.'), 'Monday.\nHere.');
});

test('the day of return is read in many languages', async () => {
    const texts = {
        'Back on 18 January 2027.': '2027-01-18',
        'Away from Jan 4 to Jan 15, returning Monday, January 18th. Call 555-0100.': '2027-01-18',
        'Ich bin bis zum 18.01.2027 nicht im Büro.': '2027-01-18',
        'Je serai de retour le 18 janvier.': '2027-01-18',
        'Vuelvo el 18 de enero.': '2027-01-18',
        '1月18日まで不在です。': '2027-01-18',
        'Out until 02/03/2027.': '2027-02-03',
        'I am out today, back on Monday.': '2027-01-11',
        'I left on 5 January.': null,
        'We are open 9:00 to 17:00.': null,
        'I am away for now.': null,
    };
    for (const [text, expected] of Object.entries(texts)) {
        assert.equal(await readReturnDay(text, '2027-01-07'), expected, text);
    }
});
