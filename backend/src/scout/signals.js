import { clipText, SIGNAL_KIND_LABELS, signalKindOf, textKey } from '@tackline/domain';
import { stableId } from '../core/ids.js';

const MAX_TITLE_LENGTH = 300;
const MAX_URL_LENGTH = 2000;

/** An absolute http or https address, or null. Nothing else is safe to open from a phone. */
export const webAddress = (text, base) => {
    const url = text ? URL.parse(text, base ?? undefined) : null;
    return /^https?:$/.test(url?.protocol) && url.href.length <= MAX_URL_LENGTH ? url.href : null;
};

const pageKey = address => {
    const url = new URL(address);
    const query = [...url.searchParams].filter(([name]) => !name.startsWith('utm_'));
    return [
        url.host.replace(/^www\./, ''),
        url.pathname.replace(/\/$/, ''),
        query,
        url.hash,
    ].join();
};

/** A signal's key by its page alone, and by its page and headline. */
const keysOf = ({ url, title }) =>
    ['', textKey(title)].map(text => stableId(url && pageKey(url), text));

/**
 * Feed items or file rows as one company's signals. A signal's `key` is its page, so a corrected
 * headline is no new signal, unless several share that page or it has none.
 */
export const signalsFrom = (items, now) => {
    const signals = items.map(({ title, url, kind, publishedAt }) => {
        const headline = clipText(title, MAX_TITLE_LENGTH);
        return {
            title: headline,
            url: webAddress(url),
            kind: Object.hasOwn(SIGNAL_KIND_LABELS, kind) ? kind : signalKindOf(headline),
            publishedAt: Math.min(publishedAt ?? now, now),
        };
    });
    const pages = signals.map(({ url }) => url && pageKey(url));
    const headlines = new Map(pages.map(page => [page, new Set()]));
    signals.forEach(({ title }, index) => headlines.get(pages[index]).add(title));
    const keyed = signals.map((signal, index) => {
        const page = pages[index];
        const alone = page && headlines.get(page).size === 1;
        return { ...signal, key: keysOf(signal)[alone ? 0 : 1] };
    });
    return [...new Map(keyed.map(signal => [signal.key, signal])).values()];
};

export const signalIdAt = (company, signal) => stableId(company.id, signal.key);

/** The ids under which a company may hold this signal already. */
export const possibleSignalIds = (company, signal) =>
    keysOf(signal).map(key => signalIdAt(company, { key }));

export const unseenSignals = (held, signals) => {
    const seen = new Set(held.flatMap(({ key, url, title }) => [key, `${url} ${title}`]));
    return signals.filter(({ key, url, title }) => !seen.has(key) && !seen.has(`${url} ${title}`));
};

export const newestFirst = (a, b) => b.publishedAt - a.publishedAt;

/** The newest funding, hiring or tech signal among these, or null. */
export const buyingSignalOf = signals =>
    signals.filter(signal => signal && signal.kind !== 'news').sort(newestFirst)[0] ?? null;
