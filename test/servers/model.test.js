import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { askWithinBudget } from '../../backend/src/copilot/askWithinBudget.js';
import { createSettings } from '../../backend/src/core/settings.js';
import { createModel } from '../../backend/src/services/model.js';
import { ENDLESS, TOY_ANSWER, TOY_WINDOW } from './writeToyModel.js';

const { TEST_MODEL_URL: url } = process.env;
const skip = !url && 'TEST_MODEL_URL is not set; .ci/servers/model starts a server and sets it';

describe('the model client against llama.cpp', { skip }, () => {
    const settings = createSettings({ AI_BASE_URL: url, AI_MODEL: 'toy' });
    const model = createModel(settings);
    const hello = [{ role: 'user', content: 'Hello' }];
    // llama.cpp continues an assistant message that comes last.
    const endless = [...hello, { role: 'assistant', content: ENDLESS }];

    test('an answer streams in growing texts', async () => {
        const texts = [];
        const answer = await model.complete(hello, { onText: text => texts.push(text) });
        assert.equal(answer.text.trim(), TOY_ANSWER);
        assert.equal(answer.model, 'toy');
        assert.ok(texts.length > 1 && texts.every(text => answer.text.startsWith(text)));
    });

    test('an abort ends the stream, and the server answers the next request', async () => {
        const stop = new AbortController();
        await assert.rejects(
            model.complete(endless, { signal: stop.signal, onText: () => stop.abort() }),
            /did not finish \(cut off\)/,
        );
        assert.equal((await model.complete(hello)).text.trim(), TOY_ANSWER);
    });

    test('an answer that runs out of room is no answer', async () => {
        const nearlyFull = { role: 'system', content: 'x'.repeat(TOY_WINDOW - 200) };
        await assert.rejects(model.complete([nearlyFull, ...endless]), /did not finish \(length\)/);
    });

    test('a prompt that is too long is named as such', async () => {
        await assert.rejects(model.complete([{ role: 'user', content: 'x'.repeat(TOY_WINDOW) }]), {
            reason: 'too_long',
        });
    });

    test('the copilot shrinks its context until it fits', async () => {
        const warnings = [];
        const logger = { warn: message => warnings.push(message) };
        const notes = Array.from({ length: 100 }, (unused, id) => ({
            source: { type: 'company', id },
            facts: { text: 'x'.repeat(500) },
        }));
        const { text, sources } = await askWithinBudget(
            { model, settings, logger },
            {
                task: 'chat',
                instructions: '',
                material: { facts: {}, lists: { notes }, question: 'Hello' },
            },
        );
        assert.equal(text.trim(), TOY_ANSWER);
        assert.ok(warnings.length > 0 && sources.size > 0);
    });
});
