import { Refusal } from './Refusal.js';

export const isLoopback = host => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/.test(host);

export const createSettings = environment => {
    const optional = name => environment[name]?.trim() || undefined;
    const required = name => {
        if (!optional(name)) {
            throw new Refusal('failed-precondition', `The server’s setting ${name} is missing.`, {
                reason: 'not_configured',
            });
        }
        return optional(name);
    };
    /** An HTTP service's address, which must use TLS unless it is on loopback. */
    const httpUrl = name => {
        const url = URL.parse(required(name));
        if (url?.protocol !== 'https:' && !isLoopback(url?.hostname)) {
            throw new Refusal(
                'failed-precondition',
                `The server’s setting ${name} must be an https address.`,
            );
        }
        return url.href.replace(/\/$/, '');
    };
    return { optional, required, httpUrl };
};
