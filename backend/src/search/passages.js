import { FieldPath } from 'firebase-admin/firestore';
import { blockId, BLOCKS, buildBlocks, passagesIn } from './blocks.js';
import { rankPassages } from './rankPassages.js';
import { questionStems } from './stems.js';

const MAX_STEMS = 100;
const PLACE = ['documentId', 'first'];

const blocksOf = (context, documentId) =>
    context.collection(BLOCKS).where('documentId', '==', documentId);

const readBlock = async (context, ref, passages) => {
    const [block] = await context.db.getAll(ref, { fieldMask: [...PLACE, passages] });
    return passagesIn(block);
};

/** Replaces a document's passages with those of `text`. An empty text removes them. */
export const writePassages = async (context, document, text) => {
    const written = new Set();
    // One block to a commit: its index entries count towards a commit's 10 MiB.
    for (const block of buildBlocks(text)) {
        const ref = context.ref(BLOCKS, blockId(document.id, block.first));
        await ref.set({ ...block, teamId: context.teamId, documentId: document.id });
        written.add(ref.id);
    }
    const { docs } = await blocksOf(context, document.id).select().get();
    await Promise.all(docs.filter(({ id }) => !written.has(id)).map(({ ref }) => ref.delete()));
};

/** A document's passages from its start, each `{ documentId, index, text }`. */
export const readPassages = async (context, documentId, limit = Infinity) => {
    const passages = [];
    while (passages.length < limit) {
        const ref = context.ref(BLOCKS, blockId(documentId, passages.length));
        const more = await readBlock(context, ref, 'passages');
        if (more.length === 0) {
            break;
        }
        passages.push(...more);
    }
    return passages.slice(0, limit);
};

/**
 * The passages that best answer a question, each `{ documentId, title, index, text, score }`, from
 * all the team's documents or from up to 30 `documentIds`. None when no word of it is found.
 */
export const findPassages = async (context, question, { limit = 5, documentIds } = {}) => {
    const stems = questionStems(question).slice(0, MAX_STEMS);
    if (stems.length === 0 || documentIds?.length === 0) {
        return [];
    }
    const ranked = await rankPassages(context.collection(BLOCKS), stems, documentIds);
    const best = ranked.slice(0, limit);

    const read = async ({ ref, offset, score }) =>
        (await readBlock(context, ref, new FieldPath('passages', offset))).map(passage => ({
            ...passage,
            score,
        }));
    const passages = (await Promise.all(best.map(read))).flat();

    const ids = [...new Set(passages.map(({ documentId }) => documentId))];
    const documents = await context.findAll('documents', ids);
    return passages.flatMap(passage => {
        const document = documents[ids.indexOf(passage.documentId)];
        return document ? { ...passage, title: document.title } : [];
    });
};
