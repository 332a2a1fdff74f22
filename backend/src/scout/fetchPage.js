import { once } from 'node:events';
import http from 'node:http';
import https from 'node:https';
import { isIP } from 'node:net';
import { pipeline } from 'node:stream/promises';
import { createGunzip } from 'node:zlib';
import { Refusal } from '../core/Refusal.js';
import { isLoopback } from '../core/settings.js';

const MEGABYTE = 1024 * 1024;
const LIMITS = { maxBytes: 5 * MEGABYTE, timeoutMs: 15_000, maxRedirects: 5 };

const HEADERS = {
    'user-agent': 'Tackline feed reader',
    accept: 'application/rss+xml, application/atom+xml, application/xml;q=0.9, */*;q=0.5',
    'accept-encoding': 'gzip',
};

const refusal = message => new Refusal('failed-precondition', message);

/** The address to ask for: with TLS unless it is on loopback, and without credentials. */
const addressOf = (text, base) => {
    const url = URL.parse(text, base);
    if (!/^https?:$/.test(url?.protocol) || url.username || url.password) {
        throw refusal('Enter a web address, such as acme.com/news/feed.');
    }
    if (!isLoopback(url.hostname)) {
        url.protocol = 'https:';
    }
    return url;
};

/** Connects to the address that `hosts` approved, so that a second DNS answer cannot replace it. */
const request = async (hosts, url, signal) => {
    const address = await hosts.resolve(url.hostname);
    const outgoing = (url.protocol === 'https:' ? https : http).get({
        host: address,
        port: url.port,
        path: url.pathname + url.search,
        servername: isIP(url.hostname.replace(/^\[|\]$/g, '')) ? '' : url.hostname,
        headers: { ...HEADERS, host: url.host },
        agent: false,
        signal,
    });
    // Once the answer has begun, its own stream reports a failure.
    outgoing.on('error', () => {});
    return (await once(outgoing, 'response'))[0];
};

const readBody = (response, maxBytes, signal) =>
    pipeline(
        response,
        ...(response.headers['content-encoding'] === 'gzip' ? [createGunzip()] : []),
        async source => {
            const parts = [];
            let size = 0;
            for await (const part of source.iterator({ destroyOnReturn: false })) {
                size += part.length;
                if (size > maxBytes) {
                    throw refusal(`That feed is larger than ${maxBytes / MEGABYTE} MB.`);
                }
                parts.push(part);
            }
            return Buffer.concat(parts);
        },
        { signal },
    );

/**
 * Fetches an address that a user named, within limits of size and time. `hosts` must approve it and
 * every redirect. Gives the `bytes` and the `url` that they came from, or throws a Refusal.
 */
export const fetchPage = async (hosts, address, limits) => {
    const { maxBytes, timeoutMs, maxRedirects } = { ...LIMITS, ...limits };
    const signal = AbortSignal.timeout(timeoutMs);
    let url = addressOf(address);
    try {
        for (let hops = 0; hops <= maxRedirects; hops += 1) {
            const response = await request(hosts, url, signal);
            const { statusCode, headers } = response;
            if (statusCode === 200) {
                return { bytes: await readBody(response, maxBytes, signal), url: url.href };
            }
            response.destroy();
            if (statusCode < 300 || statusCode > 399 || !headers.location) {
                throw refusal(`${url.hostname} answered with error ${statusCode}.`);
            }
            url = addressOf(headers.location, url.href);
        }
    } catch (error) {
        const cause = signal.aborted ? 'took too long to answer' : 'couldn’t be reached securely';
        throw error instanceof Refusal ? error : refusal(`${url.hostname} ${cause}.`);
    }
    throw refusal('That address redirects too many times.');
};
