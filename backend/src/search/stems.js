import { askedTokens, offeredTokens } from '@tackline/domain';

const STEM_LENGTH = 6;
const PLURAL = /(?<=..[^s])s$/u;
const ENDING = /(?<=...)(ing|ied|ie|ed|ly|e|y)$/u;
const DOUBLED = /(?<=..(\p{L}))\1$/u;

// Words that carry a question and say nothing of its subject. Documents seldom hold some of them,
// so their rarity would otherwise give them weight.
const ASKING_WORDS = new Set(
    `a about all also am an and any are as at be been but by can could d did do does for from get
    give had has have he her him his how i if in into is it its ll m many me much my of on or our
    please re s say says she should show so some t tell than that the their them then there these
    they this those to us ve was we were what when where which who whom whose why will with would
    you your`.split(/\s+/),
);

/**
 * What the forms of a word share. Cutting to a fixed length serves any language; the endings serve
 * short English words. A stem is always a prefix of its word, so it is also one of its terms.
 */
const stemOf = word =>
    /\d/.test(word)
        ? Array.from(word)
              .slice(0, 2 * STEM_LENGTH)
              .join('')
        : Array.from(word.replace(PLURAL, '').replace(ENDING, '').replace(DOUBLED, ''))
              .slice(0, STEM_LENGTH)
              .join('');

const subjectStem = word => (ASKING_WORDS.has(word) ? [] : stemOf(word));

/** A stem for each word of a text, repeats included. */
export const textStems = text => offeredTokens(text, subjectStem);

export const questionStems = question => askedTokens(question, subjectStem);
