import { isLoopback } from '../core/settings.js';

const TIMEOUT_MS = 20_000;

/** Sends mail through the SMTP server at `url`. TLS is required except on loopback. */
export const createMailer = ({ url, from }) => ({
    /** Takes a nodemailer message, and `senderName` to show beside the mailer's own address. */
    async send({ senderName, ...message }) {
        const { default: nodemailer } = await import('nodemailer');
        const { protocol, hostname, port, username, password } = new URL(url);
        const transport = nodemailer.createTransport({
            host: hostname,
            port: Number(port) || undefined,
            secure: protocol === 'smtps:',
            requireTLS: !isLoopback(hostname),
            auth: username
                ? { user: decodeURIComponent(username), pass: decodeURIComponent(password) }
                : undefined,
            connectionTimeout: TIMEOUT_MS,
            greetingTimeout: TIMEOUT_MS,
            socketTimeout: TIMEOUT_MS,
            disableFileAccess: true,
            disableUrlAccess: true,
        });
        return transport.sendMail({ ...message, from: { name: senderName, address: from } });
    },
});
