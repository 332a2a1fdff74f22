import { FieldPath } from 'firebase-admin/firestore';
import { withTerms } from './withTerms.js';

const MAX_BLOCKS = 80;
const COUNTED_STEMS = 16;
const RAREST_STEMS = 4;
// Firestore takes 100 filters, less the path and the order, once an `in` is multiplied out.
const MAX_FILTERS = 98;
// Firestore bills a count of up to this many as one read.
const COUNT_LIMIT = 1000;
// BM25's k1: how soon further uses of a word stop adding to a passage's score.
const SATURATION = 0.6;

const postingsPath = stem => new FieldPath('postings', stem);

const countBlocks = async query => (await query.limit(COUNT_LIMIT).count().get()).data().count;

const rarestFirst = async (scope, stems) => {
    const counted = await Promise.all(
        stems
            .slice(0, COUNTED_STEMS)
            .map(async stem => ({ stem, count: await countBlocks(withTerms(scope, [stem])) })),
    );
    return counted
        .filter(({ count }) => count > 0)
        .sort((a, b) => a.count - b.count)
        .map(({ stem }) => stem);
};

/** Adds stems to the query until few blocks hold them all, passing over any that leaves none. */
const narrow = async (scope, stems, { few, mostStems }) => {
    const chosen = [];
    for (const stem of stems) {
        const count = await countBlocks(withTerms(scope, [...chosen, stem]));
        if (count > 0) {
            chosen.push(stem);
            if (count <= few || chosen.length === mostStems) {
                break;
            }
        }
    }
    return withTerms(scope, chosen);
};

/** Every block in scope, or of a large library those that hold the question's rarest words. */
const readCandidates = async (blocks, stems, documentIds) => {
    const scope = documentIds ? blocks.where('documentId', 'in', documentIds) : blocks;
    const mostStems = Math.floor(MAX_FILTERS / (documentIds?.length ?? 1)) - 1;
    const read = async (query, limit) =>
        (
            await query
                .select('size', ...stems.map(postingsPath))
                .limit(limit)
                .get()
        ).docs;

    if ((await countBlocks(scope)) <= MAX_BLOCKS) {
        return read(scope, MAX_BLOCKS);
    }
    const rarest = await rarestFirst(scope, stems);
    const half = MAX_BLOCKS / 2;
    const found = await Promise.all([
        narrow(scope, rarest, { few: half, mostStems }).then(query => read(query, half)),
        ...rarest
            .slice(0, RAREST_STEMS)
            .map(stem => read(withTerms(scope, [stem]), half / RAREST_STEMS)),
    ]);
    return [...new Map(found.flat().map(block => [block.id, block])).values()];
};

const usesIn = (block, stem) =>
    (block.get(postingsPath(stem))?.split(' ') ?? []).map(use => {
        const [offset, times] = use.split(':');
        return { ref: block.ref, offset, times: Number(times) };
    });

/**
 * `{ ref, offset, score }` for each passage that holds a stem, best first by BM25. Passages are
 * about equally long, so length is left out of it.
 */
export const rankPassages = async (collection, stems, documentIds) => {
    const blocks = await readCandidates(collection, stems, documentIds);
    const total = blocks.reduce((sum, block) => sum + block.get('size'), 0);
    const scored = new Map();
    for (const stem of stems) {
        const holders = blocks.flatMap(block => usesIn(block, stem));
        const rarity = Math.log(1 + (total - holders.length + 0.5) / (holders.length + 0.5));
        for (const { ref, offset, times } of holders) {
            const key = `${ref.id} ${offset}`;
            const gain = (rarity * times * (SATURATION + 1)) / (times + SATURATION);
            scored.set(key, { ref, offset, score: (scored.get(key)?.score ?? 0) + gain });
        }
    }
    return [...scored.values()].sort((a, b) => b.score - a.score);
};
