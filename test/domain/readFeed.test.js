import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readFeed } from '../../backend/src/scout/readFeed.js';

const rss = (items, encoding = 'UTF-8') =>
    `<?xml version="1.0" encoding="${encoding}"?><rss version="2.0"><channel><title>Acme</title>
    <link>https://acme.example/news/</link>${items}</channel></rss>`;
const read = (text, encoding) => readFeed(Buffer.from(text, encoding));

test('RSS items come in the feed’s order, as plain text with absolute links', async () => {
    const items = await read(
        rss(`<item><title> R&amp;amp;D  &lt;b&gt;grows&lt;/b&gt; </title><link>one</link>
                <pubDate>Tue, 05 Jan 2027 10:00:00 CET</pubDate></item>
            <item><title><![CDATA[Using List<T> &#8211; part 2]]></title>
                <guid>https://acme.example/two</guid><pubDate>2027-01-06 08:30:00</pubDate></item>
            <item><description>&lt;p&gt;No title&lt;/p&gt;</description>
                <link>tel:123</link><pubDate>soon</pubDate></item>`),
    );
    assert.deepEqual(items, [
        {
            title: 'R&D grows',
            url: 'https://acme.example/news/one',
            publishedAt: Date.UTC(2027, 0, 5, 9),
        },
        {
            title: 'Using List<T> – part 2',
            url: 'https://acme.example/two',
            publishedAt: Date.UTC(2027, 0, 6, 8, 30),
        },
        { title: 'No title', url: null, publishedAt: null },
    ]);
});

test('an Atom entry gives its page and its first publication', async () => {
    const items = await read(`<feed xmlns="http://www.w3.org/2005/Atom"><title>Acme</title><entry>
        <id>tag:acme,1</id><title>Launch</title><link rel="edit" href="https://acme.example/api"/>
        <link href="https://acme.example/launch"/><updated>2027-01-06T00:00:00Z</updated>
        <published>2027-01-05T01:00:00+01:00</published></entry></feed>`);
    assert.deepEqual(items, [
        { title: 'Launch', url: 'https://acme.example/launch', publishedAt: Date.UTC(2027, 0, 5) },
    ]);
});

test('a feed reads the same in any encoding', async () => {
    const title = 'Müller eröffnet ein größeres Büro';
    const encodings = { 'UTF-8': 'utf8', 'ISO-8859-1': 'latin1', 'UTF-16': 'utf16le' };
    for (const [name, encoding] of Object.entries(encodings)) {
        const text = rss(`<item><title>${title}</title></item>`, name);
        const [item] = await read(encoding === 'latin1' ? text : `\ufeff${text}`, encoding);
        assert.equal(item.title, title, name);
    }
});

test('an empty feed has no items, and a web page is refused', async () => {
    assert.deepEqual(await read(rss('')), []);
    await assert.rejects(read('<html><body>News</body></html>'), /isn’t an RSS or Atom feed/);
    await assert.rejects(read(''), /isn’t an RSS or Atom feed/);
});

test('a stray ampersand is read, while a cut-off or endless feed is refused with the cause', async () => {
    const item = '<item><title>AT&T</title><link>https://a.example/?a=1&b=2</link></item>';
    assert.deepEqual(await read(`\n ${rss(item)}`), [
        { title: 'AT&T', url: 'https://a.example/?a=1&b=2', publishedAt: null },
    ]);
    await assert.rejects(read(rss(item).slice(0, -40)), /cut off or damaged/);
    await assert.rejects(read(rss(item.repeat(10_001))), /over 10,000 items/);
});

test('a date may be written as on a web page, and a title loses its control characters', async () => {
    const items = await read(
        rss('<item><title>New\vyard</title><pubDate>August 2nd, 2027 - 3:00pm</pubDate></item>'),
    );
    assert.deepEqual(items, [
        { title: 'New yard', url: null, publishedAt: Date.UTC(2027, 7, 2, 15) },
    ]);
});
