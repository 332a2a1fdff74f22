import { clipText } from '@tackline/domain';
import { splitPassages } from '../search/blocks.js';
import { questionStems, textStems } from '../search/stems.js';

const EXCERPT_LENGTH = 2400;

/** Puts first the items that share the question's rarest words. The others keep their order. */
export const byRelevance = (items, question, textOf) => {
    const held = items.map(item => new Set(textStems(textOf(item))));
    const scores = items.map(() => 0);
    for (const stem of questionStems(question)) {
        const holders = [...held.keys()].filter(index => held[index].has(stem));
        holders.forEach(index => (scores[index] += 1 / holders.length));
    }
    return [...items.keys()].sort((a, b) => scores[b] - scores[a]).map(index => items[index]);
};

/** A long text's opening, and the later passage that best fits the question. */
export const excerpt = (text, question) => {
    if (text.length <= EXCERPT_LENGTH) {
        return text;
    }
    const [opening, ...rest] = splitPassages(text);
    const [best] = byRelevance(rest, question, passage => passage);
    return clipText(`${opening} … ${best} …`, EXCERPT_LENGTH + 10);
};
