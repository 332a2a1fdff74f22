import { indexTerms } from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { textStems } from './stems.js';

// A document's text is stored as passages, some twenty pages of them to a block. A block is one
// Firestore document with its own inverted index, so a long text costs few writes and few reads.

export const BLOCKS = 'passageBlocks';

const PASSAGE_LENGTH = 1200;
const BLOCK_PASSAGES = 60;
// Each term makes two of the 40,000 index entries, and of the 8 MiB, that a document may have.
const BLOCK_TERMS = 8000;

// Where a passage may end, best first: a paragraph, a sentence, a line, a word, a character.
const BREAKS = [
    /^.*\n\s*\n/s,
    /^.*([.!?]["”’)]?\s|[。！？])/s,
    /^.*\n/s,
    /^.*\s/s,
    /^.*[^\ud800-\udbff]/s,
];

const passageEnd = (text, start) => {
    if (text.length - start <= PASSAGE_LENGTH) {
        return text.length;
    }
    const earliest = start + PASSAGE_LENGTH / 2;
    const tail = text.slice(earliest, start + PASSAGE_LENGTH);
    return earliest + tail.match(BREAKS.find(pattern => pattern.test(tail)))[0].length;
};

export const splitPassages = given => {
    const text = given.toWellFormed();
    const passages = [];
    for (let start = 0; start < text.length;) {
        const end = passageEnd(text, start);
        passages.push(text.slice(start, end).trim());
        start = end;
    }
    return passages.filter(Boolean);
};

/** Stem → "offset:uses" for each passage that holds it. */
const postingsOf = passages => {
    const postings = new Map();
    passages.forEach((passage, offset) => {
        for (const stem of textStems(passage)) {
            const uses = postings.get(stem) ?? new Map();
            postings.set(stem, uses.set(offset, (uses.get(offset) ?? 0) + 1));
        }
    });
    return Object.fromEntries(
        [...postings].map(([stem, uses]) => [stem, [...uses].map(use => use.join(':')).join(' ')]),
    );
};

const blockOf = ({ first, passages, terms }) => ({
    first,
    size: passages.length,
    // A map, so that one passage can be read without the others.
    passages: { ...passages },
    postings: postingsOf(passages),
    terms: Object.fromEntries([...terms].map(term => [term, true])),
});

/** The blocks of a text, one at a time, so that a long text's index is never in memory whole. */
export function* buildBlocks(text) {
    let open = { first: 0, passages: [], terms: new Set() };
    for (const [index, passage] of splitPassages(text).entries()) {
        if (open.passages.length === BLOCK_PASSAGES || open.terms.size >= BLOCK_TERMS) {
            yield blockOf(open);
            open = { first: index, passages: [], terms: new Set() };
        }
        open.passages.push(passage);
        for (const term of indexTerms(passage)) {
            open.terms.add(term);
        }
    }
    if (open.passages.length > 0) {
        yield blockOf(open);
    }
}

/** Ids keep a document's blocks together and in order. */
export const blockId = (documentId, first) =>
    `${stableId(documentId)}-${String(first).padStart(7, '0')}`;

/** Sorts after all of a document's blocks, and before the next document's. */
export const idPastBlocks = documentId => `${stableId(documentId)}~`;

export const passagesIn = snapshot =>
    Object.entries(snapshot.get('passages') ?? {}).map(([offset, text]) => ({
        documentId: snapshot.get('documentId'),
        index: snapshot.get('first') + Number(offset),
        text,
    }));
