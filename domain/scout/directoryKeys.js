import { regionKeysOf } from './regions.js';
import { criteriaOf, industryKey, keywordWords } from './scoring.js';

// A score of 50 needs the size with the industry or the region, or else the industry with the
// region or a keyword. `factKeys` and a range find the first kind, and `pairKeys` the second.

const pairs = (industries, mark, values) =>
    industries.flatMap(industry => values.map(value => industry + mark + value));

const keysFor = (industries, regions, words) => ({
    factKeys: [...industries, ...regions.map(region => `@${region}`)],
    regionPairs: pairs(industries, '@', regions),
    wordPairs: pairs(industries, '#', [...new Set(words.map(word => word.slice(0, 40)))]),
});

/** The stored keys by which matching finds a directory entry without a scan. */
export const directoryKeysOf = company => {
    const { factKeys, regionPairs, wordPairs } = keysFor(
        [industryKey(company.industry)].filter(Boolean),
        regionKeysOf(company.region),
        [company.name, company.description].flatMap(keywordWords),
    );
    return { factKeys, pairKeys: [...regionPairs, ...wordPairs] };
};

const longestWord = phrase => phrase.split(' ').sort((a, b) => b.length - a.length)[0];

/** The keys to look up for an ICP. With its `size`, `topKeys` find its highest scorers. */
export const directoryKeysFor = icp => {
    const { industries, size, regions, keywords } = criteriaOf(icp);
    const { factKeys, regionPairs, wordPairs } = keysFor(
        industries,
        regions,
        keywords.map(longestWord),
    );
    return {
        size,
        factKeys: size ? factKeys : [],
        // Sorted, an industry's keys share a query, which then gives each company once.
        pairKeys: [...regionPairs, ...wordPairs].sort(),
        topKeys: regionPairs.length ? regionPairs : wordPairs,
    };
};
