import { COPILOT_FAILURE } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { systemMessage } from './prompt.js';

/**
 * The one way to the model: a `task` with its `instructions` and `data`, then the chat `messages`.
 * Gives `{ text, model }`, or throws a Refusal that can be shown.
 */
export const askModel = async (context, { task, instructions, data, messages, ...options }) => {
    try {
        return await context.model.complete(
            [systemMessage({ task, instructions, data }), ...messages],
            options,
        );
    } catch (error) {
        context.logger.warn(error.message);
        throw new Refusal('aborted', COPILOT_FAILURE);
    }
};
