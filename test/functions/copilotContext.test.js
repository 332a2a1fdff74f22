import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { promptBudget } from '../../backend/src/copilot/budget.js';
import { addConversation, addQuestion } from '../../dev/seed/copilot.js';
import { composeAnswer } from '../../dev/standins/model/index.js';
import { startModelServer } from '../fakes/modelServer.js';
import { addFillerAccounts, addKnownFacts, TEAM_NOW } from '../support/copilotTeam.js';
import { addRecord, isolatedServices, newOwner, newSeller } from '../support/world.js';

const SECRET = 'NOT-FOR-ADA';

/** [the chip's type or null, the question, the fact that its answer needs] */
const QUESTIONS = [
    ['company', 'How many people work there?', '"employees":240'],
    ['company', 'Who is their incumbent vendor?', 'Portwise'],
    ['company', 'What discount did we offer?', '7% discount'],
    ['company', 'What did they answer?', 'board meets on the 22nd'],
    ['company', 'Any funding news?', 'raises $40M'],
    ['company', 'How much is open here?', '"openDeals":"1 deal, $84,500"'],
    ['company', 'Which of our products fits?', 'Books berths by arrival time'],
    ['company', 'Write an intro email', 'Dry and exact.'],
    ['company', 'Which proof can I share?', 'demurrage by 38%'],
    ['opportunity', 'How long until it closes?', '26 Mar 2027 (in 16 days)'],
    ['opportunity', 'What do I owe them?', 'Send the redlines'],
    ['opportunity', 'What does legal want?', 'liability cap'],
    ['opportunity', 'Who moved it last?', 'Ada Keel moved Fleet rollout to Negotiate'],
    ['opportunity', 'What puts this deal at risk?', 'Only one contact'],
    ['opportunity', 'They ask where backups are kept', 'kept in Frankfurt'],
    ['contact', 'When should I ring her?', 'Prefers calls before nine'],
    ['contact', 'What does she worry about?', 'Idle cranes'],
    ['contact', 'What does her company do?', 'Runs a coastal fleet'],
    [null, 'Tell me about Tidewater Cargo', 'Runs a coastal fleet'],
    [null, 'who is tidewater’s incumbent vendor', 'Portwise'],
    [null, 'How big is the Fleet rollout at Tidewater?', '$84,500'],
    [null, 'What is Ines Berg’s address?', 'ines@tidewater.example'],
    [null, 'Did Berg reply?', 'board meets on the 22nd'],
    [null, 'When does Ines at Tidewater like to be called?', 'Prefers calls before nine'],
    [null, 'what does muller make?', 'brass valves'],
    [null, "What is Tom O'Neil's number?", '+1 202 555 0142'],
    [null, 'Who is on Valve tracking?', 'Head of Purchasing'],
    [null, 'Why did we lose at Lodz?', 'Budget frozen'],
    [null, '示例商业是做什么的？', 'Exports tea'],
    [null, 'Compare Tidewater Cargo with Łódź Textiles', 'Weaves sailcloth'],
    [null, 'Whose is the deal at Blue Freight 571?', '"owner":"Ben Sheet"'],
    [null, 'How is my pipeline?', '"open":"63 deals, €30,000 + $145,000"'],
    [null, 'What is my forecast?', '"weightedForecast":"€15,000 + $69,500"'],
    [null, 'What closes this month?', '"closingThisMonth":"1 deal, $84,500"'],
    [null, 'What closes in April?', 'Valve tracking'],
    [null, 'How much have I won this month?', '"wonThisMonth":"1 deal, $12,000"'],
    [null, 'Which deals are overdue?', '37 days past its close date'],
    [null, 'What do I have in Discover?', 'Loom pilot'],
    [null, 'What did Norsk Havn achieve?', 'demurrage by 38%'],
    [null, 'Describe what we sell', 'We plan port calls.'],
    [null, 'What day is it?', 'Wednesday 10 Mar 2027'],
];

const model = await startModelServer();
after(model.close);
const services = isolatedServices({ settings: model.settings, now: () => TEAM_NOW });
const [ada, outsider] = await Promise.all([newOwner(services), newOwner(services)]);
const ben = await newSeller(ada);
const [known] = await Promise.all([
    addKnownFacts(ada),
    addKnownFacts(outsider, SECRET),
    addFillerAccounts(ada, ben),
]);

let createdAt = TEAM_NOW;
const promptFor = async (person, conversation, text) => {
    createdAt += 10;
    await person.call('copilotReply', await addQuestion(person, conversation, { text, createdAt }));
    return model.prompts.at(-1);
};
const chatAbout = (person, type) => addConversation(person, { type, record: known[type] });
const textOf = prompt => prompt.map(({ content }) => content).join('\n');

model.answers(`Noted. ${SECRET}`);
await promptFor(ben, await chatAbout(ben, 'company'), `Tidewater Cargo ${SECRET}`);
await promptFor(ada, await chatAbout(ada, 'company'), `Another conversation ${SECRET}`);
await addRecord(ben, 'replies', {
    companyId: known.company.id,
    kind: 'reply',
    receivedAt: TEAM_NOW,
    ownText: SECRET,
});
model.answers('Noted.');

for (const [type, question, fact] of QUESTIONS) {
    test(`${type ?? 'no'} chip: ${question}`, async () => {
        const prompt = await promptFor(ada, await chatAbout(ada, type), question);
        const text = textOf(prompt);
        assert.ok(text.includes(fact), `The prompt lacks ${fact}`);
        assert.ok(!text.includes(SECRET), 'The prompt holds what is not this seller’s to see');
        assert.ok(Buffer.byteLength(text) <= promptBudget(services.settings), 'Over the budget');
        assert.equal(text.split('</data>').length, 2, 'A record closed the data block');
        assert.doesNotMatch(composeAnswer(prompt), /^$|undefined|\[object/);
    });
}

test('a follow-up keeps the conversation and its subject', async () => {
    const conversation = await chatAbout(ada, null);
    await promptFor(ada, conversation, 'Tell me about Tidewater Cargo');
    const prompt = await promptFor(ada, conversation, 'And who is their incumbent?');
    assert.match(prompt[0].content, /Portwise/);
    assert.equal(
        textOf(prompt.slice(1)),
        'Tell me about Tidewater Cargo\nNoted.\nAnd who is their incumbent?',
    );
});

test('a chip that names another team’s record finds nothing of it', async () => {
    const prompt = await promptFor(outsider, await chatAbout(outsider, 'contact'), 'Who is this?');
    assert.doesNotMatch(textOf(prompt), /"focus":|Ines/);
});
