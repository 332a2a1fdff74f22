import { clipText, foldText } from '../common/text.js';
import { countHeldTerms, queryTerms, UNSPACED_LETTER } from './terms.js';

const EXCERPT_LENGTH = 160;
const LEAD_IN_PIECES = 8;
const BETWEEN_WORDS = /([^\p{L}\p{N}\p{M}]+)/u;
const EACH_UNSPACED_LETTER = new RegExp(`(${UNSPACED_LETTER.source})`, UNSPACED_LETTER.flags);
const WRAPPED_LINE = /\r?\n *(?=\p{Ll})/gu;
const SENTENCE = /.+?(?:[.!?](?=\s)|[。！？]|$)/gm;
const MARKDOWN_MARKS = /^[\s#>*-]+|[*`]+/g;

const piecesOf = text =>
    text
        .split(BETWEEN_WORDS)
        .flatMap(word => word.split(EACH_UNSPACED_LETTER))
        .filter(Boolean);

const markPieces = (text, terms) => {
    const pieces = piecesOf(text);
    const folded = pieces.map(foldText);
    const isMatch = (piece, index) =>
        terms.some(
            term =>
                piece.startsWith(term) ||
                term === folded[index - 1] + piece ||
                term === piece + folded[index + 1],
        );
    return folded.map((piece, index) => ({ text: pieces[index], match: isMatch(piece, index) }));
};

/** A text as runs of `{ text, match }`, where `match` marks the words that the query found. */
export const markMatches = (text, query) =>
    markPieces(text, queryTerms(query)).reduce((runs, piece) => {
        const last = runs[runs.length - 1];
        return last?.match === piece.match
            ? [...runs.slice(0, -1), { ...last, text: last.text + piece.text }]
            : [...runs, piece];
    }, []);

/** The sentence of a text that holds most of the query, from just before its first match. */
export const matchingExcerpt = (text, query) => {
    const terms = queryTerms(query);
    let best = { sentence: '', held: 0 };
    for (const sentence of text.replace(WRAPPED_LINE, ' ').match(SENTENCE) ?? []) {
        const held = countHeldTerms(sentence, terms);
        best = held > best.held ? { sentence, held } : best;
        if (held === terms.length) {
            break;
        }
    }
    const pieces = markPieces(best.sentence.replace(MARKDOWN_MARKS, ''), terms);
    const start = Math.max(0, pieces.findIndex(({ match }) => match) - LEAD_IN_PIECES);
    const rest = pieces.slice(start).map(piece => piece.text);
    return clipText(`${start > 0 ? '…' : ''}${rest.join('').trim()}`, EXCERPT_LENGTH);
};
