import { matchingExcerpt, queryTerms } from '@tackline/domain';
import { afterId } from '../records/pages.js';
import { BLOCKS, idPastBlocks, passagesIn } from './blocks.js';
import { withTerms } from './withTerms.js';

// A long document may match in every block, so blocks are read a few at a time, and each step
// jumps past the last document seen.
const STEP = 3;

const firstBlocks = async (matching, size, after) => {
    const blocks = new Map();
    let next = after;
    do {
        const wanted = Math.min(STEP, size - blocks.size);
        const { docs } = await afterId(matching, next).limit(wanted).get();
        for (const block of docs) {
            const id = block.get('documentId');
            blocks.set(id, blocks.get(id) ?? block);
        }
        next = docs.length === wanted ? idPastBlocks(docs.at(-1).get('documentId')) : null;
    } while (next && blocks.size < size);
    return { blocks, next };
};

/**
 * Up to `size` documents whose text matches, each with an `excerpt`, and the block id that the
 * `next` page starts after. It reads fewer than four Firestore documents for each.
 */
export const findInTexts = async (context, query, { size, after }) => {
    const terms = queryTerms(query);
    if (terms.length === 0) {
        return { records: [], next: null };
    }
    const matching = withTerms(context.collection(BLOCKS), terms).select(
        'documentId',
        'first',
        'passages',
    );
    const { blocks, next } = await firstBlocks(matching, size, after);
    const documents = await context.findAll('documents', [...blocks.keys()]);
    const records = documents.filter(Boolean).map(document => {
        const passages = passagesIn(blocks.get(document.id)).map(({ text }) => text);
        return { ...document, excerpt: matchingExcerpt(passages.join('\n'), query) };
    });
    return { records, next };
};
