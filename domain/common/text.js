// Letters that Unicode does not split into a base letter and an accent.
const PLAIN_LETTERS = {
    ł: 'l',
    ø: 'o',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    æ: 'ae',
    œ: 'oe',
    ß: 'ss',
    ħ: 'h',
    ı: 'i',
    ς: 'σ',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Accents, the vowel marks of Hebrew and Arabic, and the soft hyphen.
const OPTIONAL_MARK = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]|[\u00ad\u0640]/g;
const WORD = /[\p{L}\p{N}\p{M}]+/gu;

/** Lower case without accents, for comparing what people type. */
export const foldText = text => {
    const written = String(text ?? '');
    if (!/[\u0080-\uffff]/.test(written)) {
        return written.toLowerCase();
    }
    return written
        .replace(/[™℠]/g, ' ')
        .replace(/[´ʻʼ]/g, '’')
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARK, '')
        .normalize('NFC')
        .replace(UNSPLIT_LETTER, letter => PLAIN_LETTERS[letter]);
};

export const wordsOf = text => foldText(text).match(WORD) ?? [];

/** One spelling for texts that differ only in case, accents, spacing or punctuation. */
export const textKey = text => wordsOf(text).join(' ');

export const clipText = (text, length) =>
    text.length > length
        ? `${text
              .slice(0, length - 1)
              .replace(/[\ud800-\udbff]$/, '')
              .trimEnd()}…`
        : text;

export const formatCount = count => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 deal", "1,200 deals". */
export const countOf = (count, one, many = `${one}s`) =>
    `${formatCount(count)} ${count === 1 ? one : many}`;

/** Joins the parts that are present with a middle dot. */
export const joinFacts = (...parts) => parts.filter(Boolean).join(' · ');
