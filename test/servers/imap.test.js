import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ImapFlow } from 'imapflow';
import { DAY_MS } from '@tackline/domain';
import { classifyInbound } from '../../backend/src/engage/classifyInbound.js';
import { describeMailProblem } from '../../backend/src/engage/mailProblems.js';
import { createInbox } from '../../backend/src/services/inbox.js';
import { mailServerAt } from '../../backend/src/services/mailServer.js';
import { bounce, outOfOffice, reply } from '../../dev/standins/mail/answers.js';

// TEST_IMAP_URL names a server that takes any user with the address's password.
// TEST_IMAPS_URL names its TLS port, whose trusted certificate is for mail.test.
const { TEST_IMAP_URL, TEST_IMAPS_URL } = process.env;

const SENT = {
    to: 'ines@tidewater.example',
    from: { name: 'Ada Keel', address: 'ada@keelworks.example' },
    answerTo: 'ada@keelworks.example',
    messageId: '<first@keelworks.example>',
    subject: 'Port calls',
    text: 'Shall we talk?',
    raw: 'Subject: Port calls\r\n\r\nShall we talk?',
};

const note = text => `Subject: Note\r\n\r\n${text}`;

const imapTest = (name, body, url = TEST_IMAP_URL) =>
    test(name, { skip: !url && 'No IMAP server is named' }, async t => {
        const server = mailServerAt(TEST_IMAP_URL);
        server.auth.user = randomUUID();
        const client = new ImapFlow({ ...server, doSTARTTLS: false, logger: false });
        await client.connect();
        t.after(() => client.logout());
        const inbox = createInbox(server);
        const read = async cursor => {
            const texts = [];
            return {
                texts,
                cursor: await inbox.read(cursor, bytes => texts.push(bytes.toString())),
            };
        };
        const add = (raw, date) => client.append('INBOX', raw, [], date);
        await body({ server, client, inbox, read, add });
    });

imapTest(
    'each message is read once, byte for byte, and stays unread',
    async ({ client, read, add }) => {
        const empty = await read(null);
        const answers = [reply(SENT, { text: 'Grüße, 商业' }), outOfOffice(SENT), bounce(SENT)].map(
            ({ raw }) => raw,
        );
        for (const raw of answers) {
            await add(raw);
        }
        const { texts, cursor } = await read(empty.cursor);
        assert.deepEqual([empty.texts, texts, (await read(cursor)).texts], [[], answers, []]);

        const verdicts = await Promise.all(texts.map(text => classifyInbound(Buffer.from(text))));
        assert.deepEqual(
            verdicts.map(({ kind }) => kind),
            ['reply', 'auto_reply', 'bounce'],
        );
        assert.equal((await client.status('INBOX', { unseen: true })).unseen, 3);
    },
);

imapTest(
    'a new mailbox starts after its present mail, and deletions shift nothing',
    async ({ client, inbox, read, add }) => {
        await add(note('old'));
        const cursor = await inbox.end();
        await add(note('new'));
        await client.mailboxOpen('INBOX');
        await client.messageDelete('1');
        assert.deepEqual((await read(cursor)).texts, [note('new')]);
    },
);

imapTest('under another UIDVALIDITY, recent mail is read again', async ({ inbox, read, add }) => {
    await add(note('last year'), new Date(Date.now() - 300 * DAY_MS));
    await add(note('today'));
    const stale = { ...(await inbox.end()), uidValidity: '1', lastUid: 900 };
    assert.deepEqual((await read(stale)).texts, [note('today')]);
});

imapTest(
    'a failing message holds up no other, and rests after three tries',
    async ({ inbox, add }) => {
        await add(note('broken'));
        await add(note('fine'));
        const seen = [];
        let cursor = null;
        for (let round = 0; round < 4; round += 1) {
            cursor = await inbox.read(cursor, bytes => {
                seen.push(bytes.toString());
                assert.equal(seen.at(-1), note('fine'));
            });
        }
        assert.deepEqual(seen, ['broken', 'fine', 'broken', 'broken'].map(note));
    },
);

imapTest(
    'a read that runs out of time loses nothing, and a large message is cut',
    async ({ inbox, read, add }) => {
        await add(note('attachment\r\n'.repeat(200_000)));
        const { texts } = await read(await inbox.read(null, assert.fail, 0));
        assert.deepEqual(
            texts.map(text => text.length),
            [512 * 1024],
        );
    },
);

imapTest('a wrong password is told as such', async ({ server }) => {
    const inbox = createInbox({ ...server, auth: { ...server.auth, pass: 'wrong' } });
    assert.match(await inbox.end().catch(describeMailProblem), /username and password/);
});

imapTest(
    'over TLS the certificate must be for the name that the seller gave',
    async () => {
        const open = servername =>
            createInbox({ ...mailServerAt(TEST_IMAPS_URL), servername }).end();
        assert.equal((await open('mail.test')).lastUid, 0);
        assert.match(await open('other.test').catch(describeMailProblem), /trusted, encrypted/);
    },
    TEST_IMAPS_URL ?? '',
);
