import { DAY_MS } from '@tackline/domain';
import { HEADLINES } from '../seed/directory.js';

// Plays a company's newsroom: /dev/feeds/<domain> is an RSS feed that gains an item every day.

const STORIES = Object.values(HEADLINES).flat();
const ITEMS = 4;

const escaped = text => text.replace(/[<&]/g, mark => `&#${mark.charCodeAt(0)};`);

const itemFor = (name, domain, day) => `
    <item>
        <title>${escaped(`${name} ${STORIES[(day * 2) % STORIES.length]}`)}</title>
        <link>${escaped(`https://${domain}/news/${day}`)}</link>
        <pubDate>${new Date(day * DAY_MS).toUTCString()}</pubDate>
    </item>`;

export default {
    name: 'feeds',
    settings: ({ webUrl }) => ({ DEV_FEEDS_URL: `${webUrl}/dev/feeds` }),
    start: ({ router, services }) => {
        router.get(/^\/([\w-]+\.[\w.-]+)$/, async ({ params: { 0: domain } }, response) => {
            const name = (await services.db.doc(`directory/${domain}`).get()).get('name') ?? domain;
            const today = Math.floor(Date.now() / DAY_MS);
            const items = Array.from({ length: ITEMS }, (unused, age) =>
                itemFor(name, domain, today - age),
            );
            response
                .type('application/rss+xml')
                .send(
                    `<rss version="2.0"><channel><title>${escaped(name)}</title>${items.join('')}</channel></rss>`,
                );
        });
    },
};
