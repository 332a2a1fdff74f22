import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { COPILOT_FAILURE, MODEL_REQUESTS_PER_HOUR, replyIdOf } from '@tackline/domain';
import { askModel, spendModelAllowance } from '../../backend/src/copilot/askModel.js';
import { createReplyWriter, messagesOf, replyRef } from '../../backend/src/copilot/replyWriter.js';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { addConversation, addQuestion } from '../../dev/seed/copilot.js';
import { startModelServer } from '../fakes/modelServer.js';
import {
    addCompany,
    addContact,
    addDeal,
    addRecord,
    allRecords,
    eventually,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

const model = await startModelServer();
after(model.close);
// A still clock keeps every request in one window of the rate limit.
const startedAt = Date.now();
const services = isolatedServices({ settings: model.settings, now: () => startedAt });
const ada = await newOwner(services);
const acme = await addCompany(ada, { name: 'Acme' });
const ines = await addContact(ada, acme, {
    name: 'Ines Berg',
    title: 'VP Operations',
    email: 'ines@acme.example',
});
const deal = await addDeal(ada, acme, { name: 'Pilot', contactIds: [ines.id] });

const newQuestion = async (person = ada, fields) =>
    addQuestion(person, await addConversation(person, { type: 'company', record: acme }), {
        text: 'Brief me',
        ...fields,
    });
const storedReply = ({ conversationId, messageId }, person = ada) =>
    person.find(messagesOf(conversationId), replyIdOf(messageId));
const messages = input => allRecords(ada, messagesOf(input.conversationId));
const seesWords = input => eventually(async () => assert.ok((await storedReply(input)).text));

/** Has the model talk until it is hung up on. Resolves when it has been. */
const talksOn = () =>
    new Promise(resolve => {
        model.script = async ({ say, response }) => {
            const timer = setInterval(() => say('word '), 20);
            await once(response, 'close');
            resolve(clearInterval(timer));
        };
    });

test('the first words are written before the model goes on, and citations become sources', async () => {
    const input = await newQuestion();
    let early;
    model.script = async ({ say, end }) => {
        say('Acme is keen [R');
        await seesWords(input);
        early = await storedReply(input);
        say('1]. Globex too [R99].');
        end();
    };
    await ada.call('copilotReply', input);
    const reply = await storedReply(input);
    assert.deepEqual([early.state, early.text], ['streaming', 'Acme is keen']);
    assert.deepEqual([reply.state, reply.text], ['done', 'Acme is keen. Globex too.']);
    assert.deepEqual(reply.sources, [{ type: 'company', id: acme.id, name: 'Acme' }]);
});

const FAILURES = {
    'a refusal': ({ end }) => end('stop', { refusal: 'I can’t help with that.' }),
    'a content filter': ({ end }) => end('content_filter', { content: 'Half an' }),
    'the model’s rate limit': ({ response }) => response.writeHead(429).end('{}'),
    'an answer cut at its length': ({ end }) => end('length', { content: 'Half an' }),
    'an empty answer': ({ end }) => end(),
    'a cut stream': async ({ say, response }) => {
        say('Half an');
        await sleep(50);
        response.destroy();
    },
};

for (const [name, script] of Object.entries(FAILURES)) {
    test(`${name} fails with no half answer, and a retry does not repeat the question`, async () => {
        const input = await newQuestion();
        model.script = script;
        await assert.rejects(ada.call('copilotReply', input), { message: COPILOT_FAILURE });
        const { state, text } = await storedReply(input);
        assert.deepEqual([state, text], ['failed', '']);

        model.answers('Whole.');
        await ada.call('copilotReply', { ...input, attemptId: 'second' });
        assert.deepEqual(
            (await messages(input)).map(each => each.text),
            ['Brief me', 'Whole.'],
        );
        assert.deepEqual(model.prompts.at(-1).slice(1), [{ role: 'user', content: 'Brief me' }]);
    });
}

test('an answered question is not asked again', async () => {
    const input = await newQuestion();
    model.answers('First.');
    await ada.call('copilotReply', input);
    model.answers('Second.');
    assert.equal((await ada.call('copilotReply', { ...input, attemptId: 'again' })).text, 'First.');
});

test('Stop hangs up on the model and keeps the words as stopped', async () => {
    const input = await newQuestion();
    const hungUp = talksOn();
    const asking = ada.call('copilotReply', input);
    await seesWords(input);
    await ada.call('stopCopilotReply', input);
    await hungUp;
    assert.equal(await asking, null);
    const { state, text } = await storedReply(input);
    assert.deepEqual([state, text.slice(0, 4)], ['stopped', 'word']);
});

test('a Stop that overtakes its question spares the model', async () => {
    const input = await newQuestion();
    const asked = model.prompts.length;
    await ada.call('stopCopilotReply', input);
    assert.equal(await ada.call('copilotReply', input), null);
    assert.equal(model.prompts.length, asked);
});

test('a Stop or a first try that arrives after the retry leaves the retry alone', async () => {
    const input = await newQuestion();
    let late;
    model.script = async ({ say, end }) => {
        model.answers('Late.');
        say('Second ');
        await seesWords(input);
        await ada.call('stopCopilotReply', input);
        late = await ada.call('copilotReply', input);
        end('stop', { content: 'try.' });
    };
    await ada.call('copilotReply', { ...input, attemptId: 'second' });
    const { state, text } = await storedReply(input);
    assert.deepEqual([late, state, text], [null, 'done', 'Second try.']);
});

test('a retry goes on when the Stop before it lands just as it begins', async () => {
    const input = await newQuestion();
    const question = await ada.get(messagesOf(input.conversationId), input.messageId);
    const earlier = await replyRef(ada, input.conversationId, input.messageId).get();
    await ada.call('stopCopilotReply', input);
    await createReplyWriter(ada, question, 'second', earlier).finish({
        state: 'done',
        text: 'Yes.',
    });
    assert.equal((await storedReply(input)).text, 'Yes.');
});

test('deleting a conversation in mid-reply leaves nothing of it', async () => {
    const input = await newQuestion();
    const hungUp = talksOn();
    const asking = ada.call('copilotReply', input);
    await seesWords(input);
    await ada.call('deleteConversation', { id: input.conversationId });
    await Promise.all([hungUp, asking]);
    assert.deepEqual(await messages(input), []);
    assert.equal(await ada.find('conversations', input.conversationId), null);
});

test('each person has their own hourly limit', async () => {
    const ben = await newSeller(ada);
    model.answers('Fine.');
    for (let used = 1; used < MODEL_REQUESTS_PER_HOUR; used++) {
        await spendModelAllowance(ben);
    }
    await ben.call('copilotReply', await newQuestion(ben));
    const input = await newQuestion(ben);
    await assert.rejects(ben.call('copilotReply', input), { code: 'resource-exhausted' });
    assert.equal((await storedReply(input, ben)).reason, 'rate_limit');

    const request = { task: 'test', data: {}, messages: [] };
    await assert.rejects(askModel(ben, request), { code: 'resource-exhausted' });
    assert.equal((await askModel(ben, { ...request, counted: false })).text, 'Fine.');
    assert.equal((await askModel(ada, request)).text, 'Fine.');
});

test('a deployment with no model says so', async () => {
    const cy = await newOwner(isolatedServices({ settings: { AI_BASE_URL: '' } }));
    const input = await newQuestion(cy);
    await assert.rejects(cy.call('copilotReply', input), { message: /^No AI model is set up/ });
    assert.equal((await storedReply(input, cy)).reason, 'not_configured');
});

test('a draft goes to the contact who is greeted, never to the model’s own address', async () => {
    const addressOf = async text => {
        model.answers(text);
        return (await ada.call('copilotReply', await newQuestion())).addressee.to;
    };
    assert.equal(await addressOf('Subject: Hello\n\nDear Ms Berg,\n\nText'), ines.email);
    assert.equal(await addressOf('To: bob@elsewhere.example\nSubject: Hello\n\nHi Bob,'), '');
});

test('Find buyers offers only real people, by persona, and asks no model', async () => {
    const personas = [
        ['VP Operations', 'vp', 'Operations'],
        ['Chief Financial Officer', 'executive', 'Finance'],
        ['IT Director', 'director', 'IT'],
    ];
    for (const [createdAt, [title, seniority, department]] of personas.entries()) {
        await addRecord(ada, 'personas', {
            title,
            seniority,
            department,
            painPoints: [],
            createdAt,
        });
    }
    await addContact(ada, acme, { name: 'Hal Hidden', title: 'IT Director', status: 'hidden' });
    const people = [
        { name: 'Ines Berg', title: 'VP Operations', email: 'INES@acme.example' },
        { name: 'Omar Said', title: 'CFO' },
        { name: 'Pia Lund', title: 'Receptionist' },
    ];
    await writeDirectory(services, [{ name: 'Acme', domain: acme.domain, people }]);

    const asked = model.prompts.length;
    const { buyers } = await ada.call(
        'copilotReply',
        await newQuestion(ada, { action: 'find_buyers' }),
    );
    const offered = await ada.findAll(
        'contacts',
        buyers.found.flatMap(group => group.contactIds),
    );
    assert.deepEqual(
        offered.map(({ name, email, status }) => [name, email, status]),
        [
            ['Ines Berg', ines.email, 'saved'],
            ['Omar Said', null, 'new'],
        ],
    );
    assert.deepEqual(buyers.missing, ['IT Director']);
    assert.equal(model.prompts.length, asked);
});

test('a debrief is only proposed, and nonsense is a failure', async () => {
    const input = { opportunityId: deal.id, text: 'They want a proposal for 60k.' };
    const email = { to: 'bob@elsewhere.example', subject: 'Thanks', body: 'Hi Ines,\nThank you.' };
    model.answers(JSON.stringify({ note: 'Went well.', stage: 'Propose', amount: '60k', email }));
    const before = await ada.get('opportunities', deal.id);
    const { changes, draft } = await ada.call('proposeDebrief', input);
    assert.deepEqual(changes, { stage: 'propose', amount: 6_000_000 });
    assert.equal(draft.to, ines.email);
    assert.deepEqual(await ada.get('opportunities', deal.id), before);
    assert.deepEqual([await allRecords(ada, 'notes'), await allRecords(ada, 'drafts')], [[], []]);

    model.answers('Sounds like a great meeting!');
    await assert.rejects(ada.call('proposeDebrief', input), { message: COPILOT_FAILURE });
});
