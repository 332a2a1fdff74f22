import { isIP } from 'node:net';
import { Readable } from 'node:stream';
import { isLoopback } from '../core/settings.js';

export const MAIL_TIMEOUTS = {
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
};

/** A server that answers a byte at a time never trips the timeouts above. */
export const MAIL_SESSION_MS = 75_000;

/** The server that an smtp, smtps, imap or imaps address names. */
export const mailServerAt = url => {
    const { protocol, hostname, port, username, password } = new URL(url);
    return {
        host: hostname.replace(/^\[|\]$/g, ''),
        port: Number(port) || undefined,
        secure: protocol.endsWith('s:'),
        auth: username
            ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
            : undefined,
    };
};

/** A server that is reached at a checked `address`, and whose certificate must be for `name`. */
export const mailServerNamed = (name, address, port, auth) => ({
    host: address,
    servername: isIP(name) ? undefined : name,
    port,
    secure: port === 465 || port === 993,
    auth,
});

/** Connects and signs in, then runs `work(connection, done)`. */
const withSmtp = async ({ auth, ...server }, work) => {
    const { default: SMTPConnection } = await import('nodemailer/lib/smtp-connection');
    const local = isLoopback(server.host);
    const connection = new SMTPConnection({
        ...server,
        ...MAIL_TIMEOUTS,
        requireTLS: !local,
        ignoreTLS: local,
    });
    const timer = setTimeout(() => connection.close(), MAIL_SESSION_MS);
    try {
        const result = await new Promise((resolve, reject) => {
            const then = next => (error, value) => (error ? reject(error) : next(value));
            const begin = () => work(connection, then(resolve));
            connection.on('error', reject);
            connection.on('end', () => setImmediate(reject, new Error('Connection closed')));
            connection.connect(then(() => (auth ? connection.login(auth, then(begin)) : begin())));
        });
        connection.quit();
        return result;
    } catch (error) {
        connection.close();
        throw error;
    } finally {
        clearTimeout(timer);
    }
};

/** Sends mail through the SMTP server at `url`, or `server`. TLS is required except on loopback. */
export const createMailer = ({ url, server = mailServerAt(url), from }) => ({
    from,

    verify: () => withSmtp(server, (connection, done) => done()),

    /**
     * Takes a nodemailer message, and `senderName` to show beside the mailer's own address. An error
     * is `unconfirmed` when the server was given the message and then said neither yes nor no.
     */
    async send({ senderName, ...fields }) {
        const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
        const message = new MailComposer({
            ...fields,
            from: { name: senderName, address: from },
            disableFileAccess: true,
            disableUrlAccess: true,
        }).compile();
        const bytes = await message.build();

        // nodemailer's transports report a drop before and after the data alike.
        const data = Readable.from(bytes);
        try {
            return await withSmtp(server, (connection, done) =>
                connection.send(message.getEnvelope(), data, done),
            );
        } catch (error) {
            throw Object.assign(error, {
                unconfirmed: data.readableDidRead && !(error.responseCode >= 400),
            });
        }
    },
});
