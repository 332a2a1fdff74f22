import { wordsOf } from '@tackline/domain';
import { LOOSE_HEADINGS, OWN_NOUNS, VOCABULARY } from './vocabulary.js';

const LONGEST_HEADING = 100;
const WITH_NOTE = 1000;

/** Ranks from here on are guesses from part of a heading, which the column's values must bear out. */
export const LOOSE = 2000;

const squeeze = text => wordsOf(text).join('');

/** Each spelling of a field's headings → its rank. "Company Country" comes before "Country". */
const ranksOf = (kind, names) =>
    new Map(
        names
            .flatMap((name, index) => [
                ...OWN_NOUNS[kind].map(noun => [noun + squeeze(name), index * 2]),
                [squeeze(name), index * 2 + 1],
            ])
            .reverse(),
    );

const RANKS = Object.entries(VOCABULARY).flatMap(([kind, fields]) =>
    Object.entries(fields).map(([field, names]) => ({ kind, field, ranks: ranksOf(kind, names) })),
);

const KNOWN = new Set(RANKS.flatMap(({ ranks }) => [...ranks.keys()]));

/** A heading as it is, and without a note in brackets or an API's marks. */
const spellingsOf = heading =>
    heading.length > LONGEST_HEADING
        ? ['', '']
        : [heading, heading.replace(/[([（].*[)\]）]|__c$|^properties\./gi, '')].map(squeeze);

export const isKnownHeading = heading => spellingsOf(heading).some(key => KNOWN.has(key));

/** The fields of a kind that a heading may stand for → how well it fits, where lower is better. */
export const fieldsOfHeading = (kind, heading) => {
    const [whole, bare] = spellingsOf(heading);
    const rankIn = ({ field, ranks }) => {
        if (ranks.has(whole) || ranks.has(bare)) {
            return ranks.get(whole) ?? WITH_NOTE + ranks.get(bare);
        }
        return LOOSE_HEADINGS[kind][field]?.test(whole) ? LOOSE + whole.length : null;
    };
    return Object.fromEntries(
        RANKS.filter(entry => entry.kind === kind)
            .map(entry => [entry.field, rankIn(entry)])
            .filter(([, rank]) => rank !== null),
    );
};
