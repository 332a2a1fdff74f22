import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { HOUR_MS } from '@tackline/domain';
import { readDueFeeds } from '../../backend/src/scout/feeds.js';
import { createServices } from '../../backend/src/createServices.js';
import { fetchPage } from '../../backend/src/scout/fetchPage.js';
import { publicHosts } from '../../backend/src/services/hosts.js';
import { addCompany, allRecords, isolatedServices, newOwner, setPlan } from '../support/world.js';

/** Treats the name "localhost" as a public site, and any address as the deployment would. */
const hosts = {
    resolve: async hostname =>
        hostname === 'localhost' ? '127.0.0.1' : publicHosts.resolve(hostname),
};

const serve = async (context, answer) => {
    const asked = [];
    const server = createServer((request, response) => {
        asked.push(request.url);
        answer(response, request.url);
    }).listen(0, '127.0.0.1');
    await once(server, 'listening');
    context.after(() => server.close().closeAllConnections());
    const { port } = server.address();
    return { asked, url: `http://localhost:${port}`, privateUrl: `http://127.0.0.1:${port}` };
};

const redirect = (response, location) => response.writeHead(302, { location }).end();

test('a deployment checks the hosts that users name', () => {
    assert.equal(createServices({}).hosts, publicHosts);
});

test('a private address is refused, also behind a redirect, before anything is sent', async t => {
    const inner = await serve(t, response => response.end('secret'));
    const outer = await serve(t, response => redirect(response, inner.privateUrl));
    await assert.rejects(fetchPage(hosts, inner.privateUrl), /private address/);
    await assert.rejects(fetchPage(hosts, outer.url), /private address/);
    assert.deepEqual([outer.asked, inner.asked], [['/'], []]);
});

test('the fetcher follows redirects and unzips, within its limits', async t => {
    const zipped = (response, text) =>
        response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(text));
    const pages = {
        '/moved': response => redirect(response, '/zipped'),
        '/zipped': response => zipped(response, 'news'),
        '/large': response => response.write('x'.repeat(2000)),
        '/bomb': response => zipped(response, 'x'.repeat(200_000)),
        '/stalled': response => response.write('<rss>'),
        '/loop': response => redirect(response, '/loop'),
        '/other': response => redirect(response, 'data:text/plain,news'),
        '/gone': response => response.writeHead(404).end(),
    };
    const { url } = await serve(t, (response, path) => pages[path](response));
    const get = (path, limits) => fetchPage(hosts, url + path, { maxBytes: 1000, ...limits });

    assert.deepEqual(await get('/moved'), { bytes: Buffer.from('news'), url: `${url}/zipped` });
    await assert.rejects(get('/large'), /larger than/);
    await assert.rejects(get('/bomb'), /larger than/);
    await assert.rejects(get('/stalled', { timeoutMs: 100 }), /took too long/);
    await assert.rejects(get('/loop'), /redirects too many times/);
    await assert.rejects(get('/other'), /Enter a web address/);
    await assert.rejects(get('/gone'), /error 404/);
});

const followNewsroom = async t => {
    const newsroom = { items: { '/a': 'Luff raises $3M', '/b': 'Luff wins a regatta' }, hours: 0 };
    const server = await serve(t, (response, path) => {
        if (path === '/blog') {
            response.end('<html><link rel="alternate" type="application/rss+xml" href="/rss">');
        } else if (newsroom.items) {
            const items = Object.entries(newsroom.items).map(
                ([link, title]) => `<item><title>${title}</title><link>${link}</link></item>`,
            );
            response.end(`<rss version="2.0"><channel>${items.join('')}</channel></rss>`);
        } else {
            response.writeHead(503).end();
        }
    });
    const now = () => Date.now() + newsroom.hours * HOUR_MS;
    const owner = await newOwner(isolatedServices({ hosts, now }));
    const { id } = await addCompany(owner, { name: 'Luff', named: true });
    assert.deepEqual(await owner.call('followFeed', { id, url: `${server.url}/blog` }), {
        added: 2,
    });

    /** Runs the schedule some hours later, and gives how many requests it made. */
    const later = async hours => {
        const before = server.asked.length;
        newsroom.hours += hours;
        await readDueFeeds(owner);
        return server.asked.length - before;
    };
    return { newsroom, owner, id, later };
};

test('a followed feed gives typed signals, without repeats, and a suggestion', async t => {
    const { newsroom, owner, id, later } = await followNewsroom(t);
    assert.equal((await allRecords(owner, 'opportunities'))[0].name, 'New funding at Luff');
    assert.deepEqual(await owner.call('refreshFeed', { id }), { added: 0 });

    newsroom.items = { '/a?utm_source=rss': 'Luff raises $3.5M', '/c': 'Luff is hiring' };
    assert.deepEqual(await owner.call('refreshFeed', { id }), { added: 1 });
    newsroom.items['/d'] = 'Luff moves its ERP to the cloud';
    assert.deepEqual([await later(1), await later(3), await later(0)], [0, 1, 0]);
    assert.deepEqual((await allRecords(owner, 'signals')).map(({ kind }) => kind).sort(), [
        'funding',
        'hiring',
        'news',
        'tech',
    ]);
});

test('a failing feed says why until it works again', async t => {
    const { newsroom, owner, id, later } = await followNewsroom(t);
    const error = async () => (await owner.get('companies', id)).feed.error;
    const { items } = newsroom;
    newsroom.items = null;
    await later(4);
    assert.match(await error(), /error 503/);
    await assert.rejects(owner.call('refreshFeed', { id }), /error 503/);
    newsroom.items = items;
    await later(4);
    assert.equal(await error(), null);
});

test('a feed is not read for a lapsed team, or once it is no longer followed', async t => {
    const { owner, id, later } = await followNewsroom(t);
    await setPlan(owner, owner.teamId, 'expired');
    assert.equal(await later(4), 0);
    await setPlan(owner, owner.teamId, 'active');
    assert.equal(await later(4), 1);
    await owner.call('unfollowFeed', { id });
    assert.equal(await later(4), 0);
});
