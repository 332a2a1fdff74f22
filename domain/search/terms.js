import { textKey, wordsOf } from '../common/text.js';

export const MAX_PREFIX_LENGTH = 15;
export const MAX_TERMS = 1500;

// Scripts that are written without spaces between words: kana, Han and Hangul.
const CJK_RUN = /([\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af\u{20000}-\u{2fa1f}]+)/u;

const SEARCHED_FIELDS = {
    companies: ['name', 'domain', 'industry'],
    contacts: ['name', 'title', 'email', 'companyName'],
    opportunities: ['name', 'companyName'],
    documents: ['title', 'description'],
    signals: ['title', 'companyName'],
};

const tokensOf = text =>
    wordsOf(text)
        .flatMap(word => word.split(CJK_RUN))
        .filter(Boolean);

const pairsOf = letters => letters.slice(1).map((letter, index) => letters[index] + letter);

const prefixesOf = letters =>
    letters
        .slice(0, MAX_PREFIX_LENGTH)
        .map((letter, index) => letters.slice(0, index + 1).join(''));

/** Every term that finds this text: word prefixes, and single and paired CJK characters. */
export const indexTerms = text => [
    ...new Set(
        tokensOf(text).flatMap(token => {
            const letters = Array.from(token);
            return CJK_RUN.test(token) ? [...letters, ...pairsOf(letters)] : prefixesOf(letters);
        }),
    ),
];

/** The terms that a text must all have to match this query. */
export const queryTerms = query => [
    ...new Set(
        tokensOf(query).flatMap(token => {
            const letters = Array.from(token);
            return CJK_RUN.test(token) && letters.length > 1
                ? pairsOf(letters)
                : letters.slice(0, MAX_PREFIX_LENGTH).join('');
        }),
    ),
];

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
