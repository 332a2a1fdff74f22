import { textKey, wordsOf } from '../common/text.js';

export const MAX_PREFIX_LENGTH = 15;
export const MAX_TERMS = 1500;

// Scripts in which a word can start anywhere in a run of letters: Thai, kana, Han and Hangul.
const UNSPACED_RUN =
    /([\u0e00-\u0e7f\u3005-\u3007\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{2fa1f}]+)/u;

// Marks that people leave out when they type O'Neil, AT&T or Coca-Cola.
const JOINERS = /['’&-]/g;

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

/** Every term that finds this text. */
export const indexTerms = text => {
    const written = String(text ?? '').split(/\s+/);
    const spellings = new Set([...written, ...written.map(word => word.replace(JOINERS, ''))]);
    return [...new Set(offeredTokens([...spellings].join(' '), prefixesOf))];
};

/** The terms that a text must all have to match this query. */
export const queryTerms = query => askedTokens(query, word => prefixesOf(word).pop());

export const matchesQuery = (text, query) => {
    const held = new Set(indexTerms(text));
    const wanted = queryTerms(query);
    return wanted.length > 0 && wanted.every(term => held.has(term));
};

/** The stored form of a text's terms, which Firestore can query with one equality per term. */
export const termMap = text =>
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
