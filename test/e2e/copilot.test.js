import assert from 'node:assert/strict';
import { COPILOT_FAILURE } from '@tackline/domain';
import { addConversation, addQuestion } from '../../dev/seed/copilot.js';
import { e2e, services, TABLET, webUrl } from '../support/e2e.js';
import {
    addCompany,
    addContact,
    addDeal,
    addRecord,
    allRecords,
    eventually,
    newOwner,
} from '../support/world.js';

const newSellerWithDeal = async () => {
    const ada = await newOwner(services);
    const company = await addCompany(ada, {
        name: 'Tidewater Cargo',
        description: 'Runs a fleet.',
    });
    const persona = (title, seniority, department) =>
        addRecord(ada, 'personas', { title, seniority, department, painPoints: ['Late ships'] });
    const [ines, omar] = await Promise.all([
        addContact(ada, company, {
            name: 'Ines Berg',
            title: 'COO',
            email: 'ines@tidewater.example',
        }),
        addContact(ada, company, { name: 'Omar Said', title: 'CFO', ownerId: null, status: 'new' }),
        persona('Chief Financial Officer', 'executive', 'Finance'),
        persona('IT Director', 'director', 'IT'),
    ]);
    const deal = await addDeal(ada, company, { name: 'Fleet rollout', contactIds: [ines.id] });
    return { ada, company, omar, deal };
};

const holds = (person, collection, field, values) =>
    eventually(async () =>
        assert.deepEqual(
            (await allRecords(person, collection)).map(record => record[field]).sort(),
            values,
        ),
    );

/** A microphone whose permission is `window.micState`, and which hears `window.hear(words)`. */
const fakeMicrophone = page =>
    page.addInitScript(() => {
        navigator.permissions.query = async () => ({ state: window.micState });
        window.SpeechRecognition = class {
            start() {
                window.hear = transcript => this.onresult({ results: [[{ transcript }]] });
            }
            stop() {
                this.onend();
            }
        };
    });

const say = async (app, words) => {
    await app.page.waitForFunction(() => window.hear);
    await app.page.evaluate(heard => window.hear(heard), words);
};

const pick = (app, name) => app.page.getByRole('dialog').getByText(name, { exact: true }).click();

e2e(
    'acceptance 7: meeting prep with a company’s context streams, and is saved as a Document',
    async open => {
        const { ada } = await newSellerWithDeal();
        const app = await open({ as: ada });
        await app.tap('Copilot');
        await app.tap('New conversation');
        await app.tap('Add context');
        await pick(app, 'Tidewater Cargo');

        await app.page.route('**/copilotReply', route => route.abort(), { times: 1 });
        await app.fill({ 'Ask the copilot': 'Meeting prep, please' });
        await app.tap('Send question');
        await app.sees(COPILOT_FAILURE);

        await app.page.evaluate(() =>
            new MutationObserver(() => {
                window.partial ||= document.querySelector('div[aria-busy="true"]')?.textContent;
            }).observe(document.body, { childList: true, subtree: true }),
        );
        await app.tap('Retry');
        await app.tap('Save as document');
        await app.sees('Demo model');
        assert.match(await app.page.evaluate(() => window.partial), /^Meeting/);
        await holds(ada, 'documents', 'title', ['Meeting prep: Tidewater Cargo']);
        const [{ id }] = await allRecords(ada, 'conversations');
        await holds(ada, `conversations/${id}/messages`, 'role', ['assistant', 'user']);

        await app.sees('Open document');
        await app.tap('Source: Ines Berg');
        await app.sees('ines@tidewater.example');
    },
);

e2e(
    'acceptance 8: a denied microphone prompts for settings, and typing still works',
    async open => {
        const app = await open({ as: await newOwner(services), beforeLoad: fakeMicrophone });
        await app.tap('Copilot');
        await app.tap('New conversation');
        await app.page.evaluate(() => (window.micState = 'denied'));
        await app.tap('Dictate');
        await app.sees('Open settings');
        await app.fill({ 'Ask the copilot': 'How is' });

        await app.page.evaluate(() => (window.micState = 'granted'));
        await app.tap('Dictate');
        await say(app, 'my pipe');
        await say(app, 'my pipeline');
        await eventually(async () =>
            assert.equal(await app.field('Ask the copilot').inputValue(), 'How is my pipeline'),
        );
        await app.tap('Send question');
        await app.sees(/^You have no open deals yet/);

        await app.setAirplaneMode(true);
        await app.sees('Needs connection');
    },
);

e2e('Coach opens with no connection, and one tap starts the next best action', async open => {
    const { ada } = await newSellerWithDeal();
    const app = await open({ as: ada });
    await app.sees('1 open deal');
    await app.hasStored('Fleet rollout');
    await app.setAirplaneMode(true);
    await app.restart();
    await app.sees('$10k');
    await app.sees('No next step · $10k at Tidewater Cargo');
    await app.tapText('Plan the next step on Fleet rollout');
    await app.sees('Next step');
});

e2e('each quick action on Coach ends as it should', async open => {
    const { ada, omar } = await newSellerWithDeal();
    const app = await open({ as: ada });
    const run = async (action, name, result) => {
        await app.tap(action);
        await pick(app, name);
        await app.sees(result);
    };

    await run('Meeting prep', 'Fleet rollout', 'Questions to ask');
    await app.tap('Back');
    await run('Account plan', 'Tidewater Cargo', 'Open document');
    await app.tap('Back');
    await run('POC document', 'Fleet rollout', 'Open document');
    await app.tap('Back');
    await holds(ada, 'documents', 'kind', ['account_plan', 'poc']);

    await run('Find buyers', 'Tidewater Cargo', 'Still missing: IT Director');
    await app.tap('Save Omar Said');
    await eventually(async () =>
        assert.equal((await ada.get('contacts', omar.id)).ownerId, ada.uid),
    );
    await app.tap('Back');

    await run('Compose outreach', 'Ines Berg', 'Rewrite with copilot');
    assert.equal(await app.field('To').inputValue(), 'ines@tidewater.example');
    await holds(ada, 'drafts', 'state', ['draft']);
});

e2e('a debrief applies what stays ticked, and a failed one is still a note', async open => {
    const { ada, deal } = await newSellerWithDeal();
    const app = await open({
        as: ada,
        path: `/opportunities/${deal.id}`,
        beforeLoad: fakeMicrophone,
    });
    await app.tap('Debrief');
    await app.fill({ 'How did the meeting go?': 'A short call.' });
    await app.page.route('**/api', route => route.abort());
    await app.tap('Suggest updates');
    await app.sees('Needs connection');
    await app.page.unroute('**/api');
    await app.tap('Save as a note');
    await holds(ada, 'notes', 'text', ['A short call.']);

    await app.tap('Debrief');
    await app.tap('Dictate');
    await say(
        app,
        'Ines wants a proposal. Budget is 60k. They sign on 3 May 2099. I will send pricing tomorrow.',
    );
    await app.tap('Suggest updates');
    await app.tap('Amount: from $10,000 to $60,000');
    await app.tap('Apply 5 updates');
    await holds(ada, 'drafts', 'to', ['ines@tidewater.example']);
    const { stage, amount, closeDate, nextStep } = await ada.get('opportunities', deal.id);
    assert.deepEqual(
        [stage, amount, closeDate, nextStep],
        ['propose', deal.amount, '2099-05-03', 'Send pricing'],
    );
    await app.sees(/Ines wants a proposal/);
});

e2e('on a tablet, conversations are resumed, filed, renamed and deleted', async open => {
    const ada = await newOwner(services);
    const conversation = await addConversation(ada, { title: 'Old chat' });
    const { messageId } = await addQuestion(ada, conversation, { text: 'Show me' });
    await addRecord(ada, `conversations/${conversation.id}/messages`, {
        id: `${messageId}-reply`,
        role: 'assistant',
        state: 'done',
        sources: [],
        text: `![A chart](${webUrl}/leak.png)\n\n[![Logo](${webUrl}/leak.svg)](${webUrl})\n\n|a|\n|-|\n|b|`,
    });
    const app = await open({ as: ada, viewport: TABLET });
    const leaks = [];
    app.page.on(
        'request',
        request => request.url().includes('/leak.') && leaks.push(request.url()),
    );
    const choose = async (...labels) => {
        for (const label of labels) {
            await app.tap(label);
        }
    };
    const name = async Name => {
        await app.fill({ Name });
        await app.tap('Save');
    };

    await app.tap('Copilot');
    await app.tapText('Old chat');
    await app.sees('A chart');
    await choose('Conversation options', 'Rename');
    await name('Charts');
    await choose('Conversation options', 'Move to folder');
    await pick(app, 'New folder');
    await name('Research');
    await holds(ada, 'folders', 'name', ['Research']);
    await holds(ada, 'conversations', 'folderId', [(await allRecords(ada, 'folders'))[0].id]);

    await choose('Research', 'Folder options', 'Delete folder', 'Delete');
    await holds(ada, 'folders', 'name', []);
    await holds(ada, 'conversations', 'folderId', [null]);
    await app.sees('Conversations');
    await choose('Options for Charts', 'Delete conversation', 'Delete');
    await app.sees('No conversations yet');
    await holds(ada, `conversations/${conversation.id}/messages`, 'id', []);
    assert.deepEqual(leaks, []);
});
