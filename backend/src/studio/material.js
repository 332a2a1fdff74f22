import { hasOwnText, sourceObstacle } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { findPassages, readPassages } from '../search/passages.js';

// About 2,500 tokens, which leaves a small self-hosted model room to answer.
const PASSAGES_PER_PROMPT = 8;
const FOCUS_CANDIDATES = 10;

/** The documents with these ids. Refuses one that is gone or has nothing to draw on. */
export const loadSources = async (context, ids) => {
    const sources = await context.findAll('documents', ids);
    if (sources.includes(null)) {
        throw new Refusal('not-found', 'One of the sources has been deleted.', {
            field: 'sourceIds',
        });
    }
    const unready = sources.find(sourceObstacle);
    if (unready) {
        const message = `“${unready.title}” can’t be used yet: ${sourceObstacle(unready).toLowerCase()}.`;
        throw new Refusal('failed-precondition', message, { field: 'sourceIds' });
    }
    return sources;
};

/** Passages from all over a document, and other ones for each step. */
const spreadOver = (passages, count, { step, steps }) => {
    const stride = passages.length / count;
    return stride <= 1
        ? passages
        : Array.from(
              { length: count },
              (unused, at) => passages[Math.floor((at + step / steps) * stride)],
          );
};

/** The strong matches for the seller's focus. Each step takes the next few, in a circle. */
const inTurn = (matches, count, { step }) => {
    const strong = matches.filter(({ score }) => score >= matches[0].score / 2);
    return strong.slice(0, count).map((unused, at) => strong[(step * count + at) % strong.length]);
};

const choosePassages = async (context, { id }, count, { focus = '', topic = '', ...turn }) => {
    const find = (question, limit) => findPassages(context, question, { limit, documentIds: [id] });
    const picks = [
        async () => inTurn(await find(focus, FOCUS_CANDIDATES), Math.ceil(count / 2), turn),
        () => find(topic, count),
        async () => spreadOver(await readPassages(context, id), count, turn),
    ];
    const chosen = new Map();
    for (const pick of picks) {
        if (chosen.size < count) {
            (await pick()).forEach(({ index, text }) => chosen.set(index, text));
        }
    }
    return [...chosen.values()].slice(0, count);
};

/**
 * What one prompt gets from the sources: an equal share of passages from each. They are those that
 * match the `focus`, then the `topic`, then some from all over the document.
 */
export const gatherMaterial = (context, sources, wish = { step: 0, steps: 1 }) => {
    const share = Math.max(1, Math.round(PASSAGES_PER_PROMPT / sources.length));
    return Promise.all(
        sources.map(async source => ({
            title: source.title,
            description: source.description,
            passages: hasOwnText(source) ? await choosePassages(context, source, share, wish) : [],
        })),
    );
};
