import { textKey, wordsOf } from '../common/text.js';

const MAX_PREFIX_LENGTH = 15;
export const MAX_TERMS = 1500;

// Scripts in which a word can start anywhere in a run of letters: Thai, kana, Han and Hangul.
export const UNSPACED_LETTER =
    /[\u0e00-\u0e7f\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{2fa1f}]/u;
const UNSPACED_RUN = new RegExp(`((?:${UNSPACED_LETTER.source})+)`, UNSPACED_LETTER.flags);

// Without its ending, "Wendy's" finds Wendys too.
const POSSESSIVE = /(\S)['’]s(?=\s|$)/gi;

const withoutApostrophes = text => text.replace(/['’´ʻʼ]/g, '');

/** How else people type O'Neil, Coca-Cola, J.P. Morgan, Marks & Spencer and Müller. */
const SPELLINGS = [
    withoutApostrophes,
    word => withoutApostrophes(word).replace(/[&-]/g, ''),
    word => word.replace(/\b([a-z])\.(?=[a-z]\b)/gi, '$1'),
    word => (word === '&' ? 'and' : word.replace(/[äöü]/gi, '$&e')),
];

const SEARCHED_FIELDS = {
    companies: ['name', 'domain', 'industry'],
    contacts: ['name', 'title', 'email', 'companyName'],
    opportunities: ['name', 'companyName'],
    documents: ['title', 'description'],
    signals: ['title', 'companyName'],
};

const pairsOf = letters => letters.slice(1).map((letter, index) => letters[index] + letter);

const prefixesOf = word =>
    Array.from(word)
        .slice(0, MAX_PREFIX_LENGTH)
        .map((letter, index, letters) => letters.slice(0, index + 1).join(''));

const splitText = (text, ofWord, ofRun) =>
    wordsOf(text)
        .flatMap(word => word.split(UNSPACED_RUN))
        .filter(Boolean)
        .flatMap(token => (UNSPACED_RUN.test(token) ? ofRun(Array.from(token)) : ofWord(token)));

/** What a text offers: `ofWord` of each folded word, and single and paired CJK characters. */
export const offeredTokens = (text, ofWord) =>
    splitText(text, ofWord, letters => [...letters, ...pairsOf(letters)]);

/** What a query asks for: `ofWord` of each folded word, and CJK characters in pairs. */
export const askedTokens = (query, ofWord) => [
    ...new Set(
        splitText(query, ofWord, letters => (letters.length > 1 ? pairsOf(letters) : letters)),
    ),
];

/** Each spelling of each word of a text, once. */
const spellingsOf = text => {
    const written = String(text ?? '').split(/\s+/);
    const marked = written.filter(word => /\W/.test(word));
    return [...new Set([...written, ...SPELLINGS.flatMap(spell => marked.map(spell))])].join(' ');
};

/** Every term that finds this text. */
export const indexTerms = text => [...new Set(offeredTokens(spellingsOf(text), prefixesOf))];

/** The terms that a text must all have to match this query. */
export const queryTerms = query =>
    askedTokens(String(query ?? '').replace(POSSESSIVE, '$1'), word => prefixesOf(word).pop());

// A text has a term when one of its tokens starts with it, so matching need not list the prefixes.
const tokenLine = text => ` ${offeredTokens(spellingsOf(text), word => word).join(' ')}`;

const holdsAll = (line, terms) =>
    terms.length > 0 && terms.every(term => line.includes(` ${term}`));

export const matchesQuery = (text, query) => holdsAll(tokenLine(text), queryTerms(query));

export const countHeldTerms = (text, terms) => {
    const line = tokenLine(text);
    return terms.filter(term => holdsAll(line, [term])).length;
};

/** The stored form of a text's terms, which Firestore can query with one equality per term. */
const termMap = text =>
    Object.fromEntries(
        indexTerms(text)
            .slice(0, MAX_TERMS)
            .map(term => [term, true]),
    );

export const searchText = (collection, record) =>
    SEARCHED_FIELDS[collection].map(field => record[field] ?? '').join(' ');

/** The index fields of a record; none for a collection that is not searched. */
export const searchFields = (collection, record) =>
    SEARCHED_FIELDS[collection]
        ? {
              nameKey: textKey(record[SEARCHED_FIELDS[collection][0]]),
              terms: termMap(searchText(collection, record)),
          }
        : {};

const tokenLines = new WeakMap();

/**
 * The records in hand that match, a document by its text too. Each record is folded once, so
 * thousands can be searched at every keystroke.
 */
export const recordsMatching = (collection, records, query) => {
    const terms = queryTerms(query);
    return records.filter(record => {
        if (!tokenLines.has(record)) {
            tokenLines.set(
                record,
                tokenLine(`${searchText(collection, record)} ${record.text ?? ''}`),
            );
        }
        return holdsAll(tokenLines.get(record), terms);
    });
};
