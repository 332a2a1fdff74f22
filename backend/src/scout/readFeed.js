import { clipText, formatCount } from '@tackline/domain';
import { decodeText } from '../core/decodeText.js';
import { Refusal } from '../core/Refusal.js';
import { webAddress } from './signals.js';

const UNTITLED_LENGTH = 140;
const MAX_MARKUP_LENGTH = 5000;
const MAX_ITEMS = 10_000;

const AS_ONE_LINE = {
    wordwrap: false,
    limits: { maxDepth: 50 },
    selectors: [
        { selector: 'img', format: 'skip' },
        ...['a', 'h1', 'h2', 'h3'].map(selector => ({ selector, format: 'inline' })),
    ],
};

// Date.parse knows the zones of RFC 822 alone.
const ZONES = {
    BST: '+0100',
    CET: '+0100',
    CEST: '+0200',
    EET: '+0200',
    EEST: '+0300',
    MSK: '+0300',
    IST: '+0530',
    SGT: '+0800',
    JST: '+0900',
    KST: '+0900',
    AEST: '+1000',
    AEDT: '+1100',
    NZST: '+1200',
    NZDT: '+1300',
};

const instantOf = text => {
    const date = text
        .replace(/^\p{L}+\.?,\s*/u, '')
        // "January 5th, 2027 - 10:00am"
        .replace(/(?<=\d)(st|nd|rd|th| - |(?=[ap]m))/gi, ' ')
        .replace(/\b[A-Z]{3,4}$/, zone => ZONES[zone] ?? zone);
    const zoned = /(Z|[A-Z]T|UTC|:\d\d(\.\d+)?\s*(GMT)?[+-]\d\d(:?\d\d)?|\))$/i.test(date);
    const asUtc = /\dT\d/.test(date) ? `${date}Z` : `${date} UTC`;
    return /\d{4}|\d:\d/.test(date) ? Date.parse(zoned ? date : asUtc) : NaN;
};

/** XML is UTF-8 unless it names another encoding. As on the web, Latin-1 means Windows-1252. */
const statedEncoding = bytes =>
    String.fromCharCode(...bytes.subarray(0, 200))
        .match(/<\?xml[^>]+encoding=["'](?!utf|us-ascii)([\w-]+)/i)?.[1]
        .replace(/^iso-8859-1$/i, 'windows-1252');

const pageLink = links => links?.find(link => (link.rel ?? 'alternate') === 'alternate')?.href;

const rssItems = feed =>
    feed.items?.map(item => ({
        title: item.title ?? item.dc?.titles?.[0],
        body: item.description ?? item.content?.encoded,
        link: item.link ?? pageLink(item.atom?.links),
        id: item.guid?.isPermaLink === false ? null : (item.guid?.value ?? item.rdf?.about),
        bases: [feed.link],
        dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    }));

/** Format → its items in one shape. */
const ITEMS = {
    rss: rssItems,
    rdf: rssItems,
    atom: feed =>
        feed.entries?.map(entry => ({
            title: entry.title?.value,
            body: (entry.summary ?? entry.content)?.value,
            link: pageLink(entry.links),
            id: entry.id,
            bases: [feed.xml?.base ?? pageLink(feed.links), entry.xml?.base],
            dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
        })),
    json: feed =>
        feed.items?.map(item => ({
            title: item.title,
            body: item.summary ?? item.content_text ?? item.content_html,
            link: item.url ?? item.external_url,
            id: item.id,
            bases: [feed.home_page_url],
            dates: [item.date_published, item.date_modified],
        })),
};

/**
 * The items of an RSS, Atom or JSON feed in its own order, each `{ title, url, publishedAt }`, with
 * null for a missing address or date. Relative links are resolved against the feed's `address`.
 */
export const readFeed = async (bytes, address) => {
    const [{ parseFeed }, { compile }] = await Promise.all([
        import('feedsmith'),
        import('html-to-text'),
    ]);

    const fromHtml = compile(AS_ONE_LINE);

    // Feeds put HTML in titles without saying so. A lone "<T>" is text, and a closed tag is markup.
    const plainText = (whole = '') => {
        const text = whole.slice(0, MAX_MARKUP_LENGTH);
        const html = /<\/\w+>|<(br|img|p)\b/i.test(text) ? text : text.replace(/</g, '&lt;');
        return fromHtml(html)
            .replace(/[ \p{Cc}]+/gu, ' ')
            .trim();
    };

    let parsed;
    try {
        const text = await decodeText(bytes, statedEncoding(bytes));
        parsed =
            text.match(/<(item|entry)[\s>]/g)?.length > MAX_ITEMS
                ? null
                : parseFeed(text, { maxItems: MAX_ITEMS });
    } catch (error) {
        throw new Refusal(
            'invalid-argument',
            error.name === 'MalformedError'
                ? 'That feed is cut off or damaged.'
                : 'That isn’t an RSS or Atom feed.',
        );
    }
    if (!parsed) {
        throw new Refusal(
            'invalid-argument',
            `That feed has over ${formatCount(MAX_ITEMS)} items.`,
        );
    }
    return (ITEMS[parsed.format](parsed.feed) ?? [])
        .map(({ title, body, link, id, bases, dates }) => {
            const base = bases.reduce((outer, inner) => webAddress(inner, outer) ?? outer, address);
            const url = webAddress(link, base) ?? webAddress(id);
            return {
                title: plainText(title) || clipText(plainText(body), UNTITLED_LENGTH) || url,
                url,
                publishedAt: dates.filter(Boolean).map(instantOf).find(Number.isFinite) ?? null,
            };
        })
        .filter(item => item.title);
};
