import { normalizeDomain, wordsOf } from '@tackline/domain';

// Sites that hold a page or a mailbox for anyone, by the first label of their domain.
const HOSTS_FOR_ANYONE = new Set(
    `linkedin facebook fb instagram twitter x youtube tiktok github medium crunchbase angel wellfound
    ycombinator wikipedia yelp google goo linktr bit etsy gmail yahoo hotmail outlook icloud`.split(
        /\s+/,
    ),
);
const STRANGERS_ON_A_DIRECTORY = 3;

const labelOf = domain => domain.split('.')[0].replaceAll('-', '');

export const looksLikeSite = text =>
    /^(https?:\/\/|www\.)\S+$/i.test(text) ||
    /^[\p{L}\d-]+(\.[a-z\d-]+)*\.[a-z]{2,}(\/\S*)?$/u.test(text);

const hasPath = text => /[^/]\/[^/]|\?./.test(text);

const isNamedFor = (domain, name) => {
    const words = wordsOf(name);
    const label = labelOf(domain);
    return (
        words.includes(label) ||
        (label.length > 3 && words.join('').includes(label)) ||
        (words[0]?.length > 2 && label.startsWith(words[0]))
    );
};

/** Whether nearly all of a column's links lead to different pages of one site. */
export const isDirectoryColumn = texts => {
    const pages = [...new Set(texts.filter(hasPath))].map(normalizeDomain);
    const site = pages[Math.floor(pages.length / 2)];
    const onSite = pages.filter(domain => site && domain === site).length;
    return onSite > 1 && onSite >= new Set(texts).size * 0.9;
};

/**
 * A cell reader for a column of websites. A page on a site that many companies share is not a
 * company's domain, since companies with one domain are one company.
 */
export const domainReader = ({ texts, names }) => {
    const domains = new Map();
    const tenants = new Map();
    const owners = names();
    texts().forEach((text, index) => {
        const domain = domains.get(text) ?? normalizeDomain(text.split(/[;,|] ?| ::: /)[0]);
        domains.set(text, domain);
        if (domain && owners[index]) {
            tenants.set(domain, (tenants.get(domain) ?? new Set()).add(owners[index]));
        }
    });
    const shared = new Set();
    for (const [domain, group] of tenants) {
        const strangers =
            group.size > 1 ? [...group].filter(name => !isNamedFor(domain, name)) : [];
        if (strangers.length >= Math.min(STRANGERS_ON_A_DIRECTORY, Math.max(2, owners.length))) {
            shared.add(domain);
        }
    }

    return (text, index) => {
        const domain = domains.get(text);
        if (!domain) {
            return { problem: 'is not a website' };
        }
        const name = owners[index];
        const isOthers = HOSTS_FOR_ANYONE.has(labelOf(domain))
            ? (hasPath(text) || text.includes('@')) && wordsOf(name).join('') !== labelOf(domain)
            : false;
        return isOthers || (shared.has(domain) && !isNamedFor(domain, name))
            ? { problem: `is on ${domain}, which isn’t this company’s own site` }
            : { value: domain };
    };
};
