import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../../stack/ports.js';
import { createImapServer } from './imapServer.js';

/** Every other password is accepted. */
export const WRONG_PASSWORD = 'wrong';

/** A recipient whose address starts with one of these words is turned down. */
const REFUSALS = {
    refused: [554, '5.7.1 Message refused by policy'],
    unknown: [550, '5.1.1 No such user here'],
};

/** Mail to such an address is kept, and the connection is cut before that is confirmed. */
const DROPPED = 'dropped';

const firstWordOf = address => address.split(/[.+@]/)[0];

/**
 * An SMTP server that keeps what it is given in `sent`, newest first, and passes nothing on; and an
 * IMAP server with an inbox for any address. `events` tells of each message 'sent' or 'delivered'.
 */
export const startMailServers = async ({ ports = {}, state, smtpOptions } = {}) => {
    const { sent = [], inboxes = {} } = state ?? {};
    const events = new EventEmitter();
    const sockets = new Map();

    const inboxOf = address =>
        (inboxes[address.replace(/\+.*@/, '@').toLowerCase()] ??= {
            uidValidity: Math.floor(Date.now() / 1000),
            messages: [],
        });

    const keep = async (stream, { envelope, remotePort }) => {
        const raw = (await buffer(stream)).toString();
        const { from, replyTo, subject, text, messageId } = await PostalMime.parse(raw);
        const recipients = envelope.rcptTo.map(({ address }) => address);
        const [to] = recipients;
        const answerTo = (replyTo?.[0] ?? from).address;
        sent.unshift({
            id: sent.length + 1,
            from,
            to,
            recipients,
            answerTo,
            subject,
            text,
            messageId,
            raw,
        });
        events.emit('sent', sent[0]);
        if (firstWordOf(to) === DROPPED) {
            sockets.get(remotePort).destroy();
        }
    };

    const smtp = new SMTPServer({
        disabledCommands: ['STARTTLS'],
        authOptional: true,
        allowInsecureAuth: true,
        disableReverseLookup: true,
        closeTimeout: 100,
        onAuth: ({ username, password }, session, done) =>
            password === WRONG_PASSWORD
                ? done(new Error('Wrong password'))
                : done(null, { user: username }),
        onRcptTo: ({ address }, session, done) => {
            const [responseCode, text] = REFUSALS[firstWordOf(address)] ?? [];
            done(text && Object.assign(new Error(text), { responseCode }));
        },
        onData: (stream, session, done) => keep(stream, session).then(() => done(), done),
        ...smtpOptions,
    });
    // A client that hangs up must not end this process.
    smtp.on('error', () => {});
    smtp.server.on('connection', socket => {
        const { remotePort } = socket;
        sockets.set(
            remotePort,
            socket.on('close', () => sockets.delete(remotePort)),
        );
    });
    const imap = createImapServer((user, password) =>
        password === WRONG_PASSWORD ? null : inboxOf(user),
    );
    await once(smtp.listen(ports.smtp ?? 0, HOST), 'listening');
    await once(imap.listen(ports.imap ?? 0, HOST), 'listening');

    return {
        ports: { smtp: smtp.server.address().port, imap: imap.address().port },
        events,
        sent,
        inboxes,
        inboxOf,
        deliver: ({ to, raw }) => {
            inboxOf(to).messages.push(raw);
            events.emit('delivered');
        },
        stop: () => new Promise(resolve => imap.close() && smtp.close(resolve)),
    };
};
