import { setTimeout as sleep } from 'node:timers/promises';
import express from 'express';
import { copilotTasks } from './copilot.js';
import { engageTasks } from './engage.js';
import { studioTasks } from './studio.js';

// Speaks the chat-completions protocol, and composes each answer from the records in the prompt.

const MODEL_NAME = 'Demo model';
const WORD_DELAY_MS = 15;

/** The task that `systemMessage` named → `(data, question) => text`. */
const TASKS = { ...copilotTasks, ...engageTasks, ...studioTasks };

export const composeAnswer = messages => {
    const system = messages[0].content;
    const [, task] = system.match(/^Task: (.*)/);
    const [, data] = system.match(/<data>\n(.*)\n<\/data>/s);
    return TASKS[task](JSON.parse(data), messages.at(-1).content);
};

/** The same answers in the place of the model service, with no server and no pauses. */
export const instantModel = {
    complete: async messages => ({ text: composeAnswer(messages), model: MODEL_NAME }),
};

const streamAnswer = async ({ body }, response) => {
    const words = composeAnswer(body.messages).split(/(?<=\s)/);
    const send = choice =>
        response.write(
            `data: ${JSON.stringify({ model: MODEL_NAME, choices: [{ index: 0, ...choice }] })}\n\n`,
        );
    response.type('text/event-stream');
    for (const content of words) {
        if (response.destroyed) {
            return;
        }
        send({ delta: { content }, finish_reason: null });
        await sleep(WORD_DELAY_MS);
    }
    send({ delta: {}, finish_reason: 'stop' });
    response.end('data: [DONE]\n\n');
};

const { AI_BASE_URL: ownModel } = process.env;

export default {
    name: 'model',
    settings: ({ webUrl }) =>
        ownModel ? {} : { AI_BASE_URL: `${webUrl}/dev/model`, AI_MODEL: MODEL_NAME },
    start: ({ router }) => {
        router.post('/chat/completions', express.json({ limit: '2mb' }), streamAnswer);
    },
};
