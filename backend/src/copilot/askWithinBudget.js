import { askModel } from './askModel.js';
import { packPrompt, promptBudget } from './budget.js';

const SMALLEST_BUDGET = 4000;

/**
 * Asks with as much of the `material` as the budget holds, and again with half as much whenever the
 * model's window turns out to be smaller. The caller counts the request. `onText` and the result
 * also get the `sources` that were in the prompt.
 */
export const askWithinBudget = async (
    context,
    request,
    budget = promptBudget(context.settings),
) => {
    const { material, onText, ...asked } = request;
    const { sources, ...prompt } = packPrompt(material, budget);
    try {
        const answer = await askModel(context, {
            ...asked,
            ...prompt,
            counted: false,
            onText: text => onText?.(text, sources),
        });
        return { ...answer, sources };
    } catch (error) {
        if (error.details?.reason !== 'too_long' || budget / 2 < SMALLEST_BUDGET) {
            throw error;
        }
        return askWithinBudget(context, request, budget / 2);
    }
};
