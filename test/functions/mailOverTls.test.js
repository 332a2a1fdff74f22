import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import which from 'which';
import { describeMailProblem } from '../../backend/src/engage/mailProblems.js';
import { createInbox } from '../../backend/src/services/inbox.js';
import { createMailer } from '../../backend/src/services/mail.js';
import { mailServerAt, mailServerNamed } from '../../backend/src/services/mailServer.js';
import { HOST } from '../../dev/stack/ports.js';
import { startMailServers } from '../../dev/standins/mail/mailServers.js';

const NAME = 'mail.test';
const LOGIN = { user: 'ada', pass: 'harbour pilot 77' };
const UNTRUSTED = /trusted, encrypted/;

const skip = !which.sync('openssl', { nothrow: true }) && 'openssl is not installed';
const request = `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout - -subj /CN=${NAME} -addext subjectAltName=DNS:${NAME}`;
// The key and the certificate, in one text.
const pem = skip || execFileSync('openssl', request.split(' '), { stdio: 'pipe' });

/** A server on loopback that goes by NAME, and a mailer for it that trusts its certificate. */
const setUp = async (t, { secure = false, ...smtpOptions }, changes) => {
    const logins = [];
    const { ports, sent, stop } = await startMailServers({
        smtpOptions: {
            secure,
            key: pem,
            cert: pem,
            disabledCommands: [],
            onAuth: ({ username, password }, session, done) => {
                logins.push({ password, encrypted: session.secure });
                done(null, { user: username });
            },
            ...smtpOptions,
        },
    });
    t.after(stop);
    const server = { ...mailServerNamed(NAME, HOST, ports.smtp, LOGIN), secure, tls: { ca: pem } };
    const mailer = createMailer({
        server: { ...server, ...changes },
        from: 'ada@keelworks.example',
    });
    const send = (to = 'ines@tidewater.example') =>
        mailer.send({ to, text: 'Grüße' }).then(
            () => null,
            error => error,
        );
    return { ports, sent, logins, send };
};

for (const [way, secure] of Object.entries({ TLS: true, STARTTLS: false })) {
    test(`over ${way} the password and the mail go encrypted`, { skip }, async t => {
        const { sent, logins, send } = await setUp(t, { secure });
        assert.ifError(await send());
        assert.deepEqual(logins, [{ password: LOGIN.pass, encrypted: true }]);
        assert.equal(sent[0].text.trim(), 'Grüße');
        assert.equal((await send('dropped@tidewater.example')).unconfirmed, true);
    });

    test(`over ${way} an untrusted or misnamed certificate gets nothing`, { skip }, async t => {
        for (const changes of [{ tls: {} }, { servername: 'other.test' }]) {
            const { sent, logins, send } = await setUp(t, { secure }, changes);
            const error = await send();
            assert.match(describeMailProblem(error), UNTRUSTED);
            assert.deepEqual([error.unconfirmed, logins, sent], [false, [], []]);
        }
    });
}

test('servers that offer no TLS get neither password nor mail', { skip }, async t => {
    const { ports, sent, logins, send } = await setUp(t, { disabledCommands: ['STARTTLS'] });
    assert.match(describeMailProblem(await send()), UNTRUSTED);
    assert.deepEqual([logins, sent], [[], []]);
    const inbox = createInbox(mailServerNamed(NAME, HOST, ports.imap, LOGIN));
    assert.match(await inbox.end().catch(describeMailProblem), UNTRUSTED);
});

test('the scheme or the port says whether TLS comes first', () => {
    const servers = [
        ...['smtps', 'smtp'].map(scheme => mailServerAt(`${scheme}://${NAME}`)),
        ...[465, 587].map(port => mailServerNamed(NAME, HOST, port)),
    ];
    assert.deepEqual(
        servers.map(({ secure }) => secure),
        [true, false, true, false],
    );
});
