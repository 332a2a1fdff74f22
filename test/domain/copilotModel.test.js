import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { COPILOT_TIMEOUT_MS } from '@tackline/domain';
import { packPrompt } from '../../backend/src/copilot/budget.js';
import { readCitations } from '../../backend/src/copilot/citations.js';
import { chatInstructions } from '../../backend/src/copilot/instructions.js';
import { systemMessage } from '../../backend/src/copilot/prompt.js';
import { readProposal } from '../../backend/src/copilot/proposal.js';
import { readSpokenDay } from '../../backend/src/copilot/spokenDay.js';
import { createSettings } from '../../backend/src/core/settings.js';
import { createModel } from '../../backend/src/services/model.js';
import { startModelServer } from '../fakes/modelServer.js';

const WEDNESDAY = '2027-03-10';

test('the model gets 30 s to finish', async t => {
    const server = await startModelServer();
    t.after(server.close);
    server.script = ({ say }) => say('Half an');
    t.mock.timers.enable({ apis: ['setTimeout'] });
    await assert.rejects(
        createModel(createSettings(server.settings)).complete([], {
            onText: () => t.mock.timers.tick(COPILOT_TIMEOUT_MS),
        }),
        /cut off/,
    );
});

test('a prompt stays in its budget, keeps the question, and cites only what it holds', () => {
    const text = fc
        .tuple(fc.constantFrom('a', '<', '商', '"'), fc.nat(1500))
        .map(([letter, count]) => letter.repeat(count));
    const entries = fc.array(
        fc.record({
            source: fc.record({ type: fc.constant('company'), id: fc.nat(20) }),
            facts: fc.record({ text }),
        }),
        { maxLength: 40, size: 'max' },
    );
    const exchange = text.map(content => [
        { role: 'user', content },
        { role: 'assistant', content },
    ]);
    const budgets = fc.integer({ min: 4000, max: 40_000 });
    fc.assert(
        fc.property(
            entries,
            entries,
            fc.array(exchange),
            budgets,
            (notes, deals, exchanges, budget) => {
                const material = {
                    facts: {},
                    lists: { notes, deals },
                    exchanges,
                    question: 'Why?',
                };
                const { data, messages, sources } = packPrompt(material, budget);
                const system = systemMessage({
                    task: 'chat',
                    instructions: chatInstructions('poc'),
                    data,
                });
                const refs = [data.notes, data.deals]
                    .flatMap(list => list ?? [])
                    .map(({ ref }) => ref);
                assert.ok(
                    Buffer.byteLength([system, ...messages].map(each => each.content).join('')) <=
                        budget,
                );
                assert.equal(messages.at(-1).content, 'Why?');
                assert.ok(
                    messages.every(
                        ({ role }, index) => role === (index % 2 ? 'assistant' : 'user'),
                    ),
                );
                assert.deepEqual(new Set(sources.keys()), new Set(refs));
            },
        ),
        { seed: 9, numRuns: 60 },
    );
});

test('citations are read in the forms that models write, and other brackets stay', () => {
    const known = new Map([
        ['R1', 'one'],
        ['R2', 'two'],
    ]);
    assert.deepEqual(readCitations('A [R2, R7]. B [R1](R1)[R2], [RFP] 【R1】.', known), {
        text: 'A. B, [RFP].',
        sources: ['two', 'one'],
    });
});

test('spoken days are worked out by code, and vague ones are refused', async () => {
    const days = {
        Friday: '2027-03-12',
        Monday: '2027-03-15',
        tomorrow: '2027-03-11',
        'in two weeks': '2027-03-24',
        '5 January': '2028-01-05',
        '2027-06-01': '2027-06-01',
        'end of the week': '2027-03-12',
        'end of next week': '2027-03-19',
        'end of March': '2027-03-31',
        'by the end of next month': '2027-04-30',
        'end of May': '2027-05-31',
        'end of February': '2028-02-29',
        'end of Q2': '2027-06-30',
        'end of next quarter': '2027-06-30',
        June: null,
        '3/4': null,
        soon: null,
        '2027-02-30': null,
    };
    for (const [words, day] of Object.entries(days)) {
        assert.equal(await readSpokenDay(words, WEDNESDAY), day, words);
    }
});

test('a debrief keeps what the forms would accept, and names the rest', async () => {
    const read = answer =>
        readProposal(
            `Sure:\n\`\`\`json\n${JSON.stringify(answer)}\n\`\`\``,
            { currency: 'USD', nextStep: '' },
            WEDNESDAY,
        );
    const good = await read({
        note: 'Won.',
        stage: 'Closed Won',
        amount: '$85k',
        closeDate: 'Friday',
        nextStep: 'Book the kickoff',
        nextStepDate: 'Monday',
        ownerId: 'x',
    });
    assert.deepEqual(good.changes, {
        stage: 'closed_won',
        amount: 8_500_000,
        closeDate: WEDNESDAY,
        nextStep: 'Book the kickoff',
        nextStepDate: '2027-03-15',
    });
    assert.deepEqual(
        await read({
            note: 'Hm.',
            stage: 'maybe',
            amount: -5,
            closeDate: 'soon',
            nextStep: 'null',
            email: 7,
        }),
        {
            note: 'Hm.',
            changes: {},
            email: null,
            unclear: ['the stage “maybe”', 'the amount “-5”', 'the close date “soon”'],
        },
    );
    assert.deepEqual((await read({ note: 'Hm.', amount: '€50k' })).changes, {});
    assert.equal(await read({ stage: 'propose' }), null);
});
