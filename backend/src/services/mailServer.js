import { isIP } from 'node:net';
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

/** Only a server on this machine, by its name as well as its address, may go without TLS. */
export const needsTls = ({ host, servername = host }) =>
    !isLoopback(host) || !isLoopback(servername);
