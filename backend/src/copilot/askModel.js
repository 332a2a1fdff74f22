import {
    COPILOT_FAILURE,
    COPILOT_FAILURE_HINTS,
    HOUR_MS,
    MODEL_REQUESTS_PER_HOUR,
} from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { systemMessage } from './prompt.js';

const failureMessage = reason =>
    [COPILOT_FAILURE, COPILOT_FAILURE_HINTS[reason]].filter(Boolean).join('. ');

export const modelFailure = (reason = 'no_answer') =>
    reason === 'not_configured'
        ? new Refusal('failed-precondition', COPILOT_FAILURE_HINTS[reason], { reason })
        : new Refusal('aborted', failureMessage(reason), { reason });

/** Counts one request against the person's hourly limit, and refuses past it. */
export const spendModelAllowance = context =>
    spendAllowance(context, `model/${context.uid}`, {
        limit: MODEL_REQUESTS_PER_HOUR,
        windowMs: HOUR_MS,
        message: failureMessage('rate_limit'),
    });

/**
 * The one way to the model: a `task` with its `instructions` and `data`, then the chat `messages`.
 * Gives `{ text, model }`, or throws a Refusal that can be shown. It takes `onText` and `signal`,
 * and counts against the person's limit unless `counted` is false.
 */
export const askModel = async (context, request) => {
    const { task, instructions, data, messages, counted = true, ...options } = request;
    if (counted) {
        await spendModelAllowance(context);
    }
    try {
        return await context.model.complete(
            [systemMessage({ task, instructions, data }), ...messages],
            options,
        );
    } catch (error) {
        context.logger.warn(error.message);
        throw modelFailure(error.details?.reason ?? error.reason);
    }
};
