import { Readable } from 'node:stream';
import { MAIL_SESSION_MS, MAIL_TIMEOUTS, mailServerAt, needsTls } from './mailServer.js';

/** Connects and signs in, then runs `work(connection, done)`. */
const withSmtp = async ({ auth, ...server }, work) => {
    const { default: SMTPConnection } = await import('nodemailer/lib/smtp-connection');
    const connection = new SMTPConnection({
        ...server,
        ...MAIL_TIMEOUTS,
        requireTLS: needsTls(server),
        ignoreTLS: !needsTls(server),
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
