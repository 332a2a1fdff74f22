import { wordsOf } from '@tackline/domain';
import { LOOSE_HEADINGS, OWN_NOUNS, VOCABULARY } from './vocabulary.js';

const LONGEST_HEADING = 100;
const PER_SPELLING = 1000;

/** Ranks from here on are guesses from part of a heading, which the column's values must bear out. */
export const LOOSE = 10 * PER_SPELLING;

const FILLERS = new Set('the of your de la le l d du des der del dell di do da'.split(' '));

/** A note in brackets, or an API's marks. */
const NOTE = /[([（].*[)\]）]|__c$|^properties\.|^address 1:/gi;

/** A heading's letters as written, and with "Name of the company" turned into "company name". */
const keysOf = text => {
    const words = wordsOf(text);
    const last = words.findLastIndex(word => FILLERS.has(word)) + 1;
    const turned = [...words.slice(last), ...words.slice(0, last)];
    return [words.join(''), turned.filter(word => !FILLERS.has(word)).join('')];
};

/** Each spelling of a field's headings → its rank. */
const ranksOf = names =>
    new Map(
        names.flatMap((name, index) => keysOf(name).map(key => [key, index * 2 + 1])).reverse(),
    );

const RANKS = Object.entries(VOCABULARY).flatMap(([kind, fields]) =>
    Object.entries(fields).map(([field, names]) => ({ kind, field, ranks: ranksOf(names) })),
);

const KNOWN = new Set(RANKS.flatMap(({ ranks }) => [...ranks.keys()]));
const ALL_NOUNS = Object.values(OWN_NOUNS).flat();

/** A heading as it is, without its note, and as the first of "Title / Role". */
const spellingsOf = heading => {
    const whole = heading.length > LONGEST_HEADING ? '' : heading;
    const bare = whole.replace(NOTE, '');
    const forms = new Set([whole, bare, bare.replace(/ \/ [^/]*$/, '')]);
    return [...new Set([...forms].flatMap(keysOf))];
};

/** What is left of "Deal - Title" without the noun. */
const withoutNoun = (key, nouns) =>
    nouns.filter(noun => key.startsWith(noun)).map(noun => key.slice(noun.length));

export const isKnownHeading = heading =>
    spellingsOf(heading)
        .flatMap(key => [key, ...withoutNoun(key, ALL_NOUNS)])
        .some(key => KNOWN.has(key));

/** The fields of a kind that a heading may stand for → how well it fits, where lower is better. */
export const fieldsOfHeading = (kind, heading) => {
    const spellings = spellingsOf(heading);
    const [whole] = spellings;
    // "Company Country" comes before "Country".
    const keys = spellings.flatMap((key, index) => [
        [key, index * PER_SPELLING],
        ...withoutNoun(key, OWN_NOUNS[kind]).map(rest => [rest, index * PER_SPELLING - 1]),
    ]);
    const rankIn = ({ field, ranks }) =>
        Math.min(
            ...keys.map(([key, cost]) => (ranks.get(key) ?? Infinity) + cost),
            LOOSE_HEADINGS[kind][field]?.test(whole) ? LOOSE + whole.length : Infinity,
        );
    return Object.fromEntries(
        RANKS.filter(entry => entry.kind === kind)
            .map(entry => [entry.field, rankIn(entry)])
            .filter(([, rank]) => rank < Infinity),
    );
};
