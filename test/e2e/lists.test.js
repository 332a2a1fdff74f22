import assert from 'node:assert/strict';
import { replyIdOf } from '@tackline/domain';
import { addConversation, addQuestion } from '../../dev/seed/copilot.js';
import { e2e, services } from '../support/e2e.js';
import { many } from '../support/many.js';
import { addCadence, addProspect, setPostalAddress } from '../support/outreach.js';
import { addCompany, addIcp, addRecord, eventually, newOwner } from '../support/world.js';

const addNumbered = (count, add) =>
    Promise.all(many(count, index => add(String(index).padStart(3, '0'))));

const scrollTo = async (app, text, distance = 500) => {
    await app.page.mouse.move(200, 500);
    await eventually(async () => {
        if (!(await app.text(text).count())) {
            await app.page.mouse.wheel(0, distance);
            assert.fail(`Never scrolled to ${text}`);
        }
    });
    await app.text(text).scrollIntoViewIfNeeded();
};

const withLofts = async count => {
    const owner = await newOwner(services);
    await addIcp(owner, { name: 'Sail lofts', industries: ['Sails'], employeeMin: 10 });
    const addLoft = name => addCompany(owner, { name, industry: 'Sails', employees: 40 });
    await addNumbered(count, number => addLoft(`Loft ${number}`));
    return { owner, addLoft };
};

e2e('a tab is drawn ahead, and reads its list only once it is opened', async open => {
    const { owner } = await withLofts(0);
    await addConversation(owner, { title: 'Harbour talk' });
    const asked = [];
    const app = await open({
        as: owner,
        beforeLoad: page => page.on('request', request => asked.push(request.postData())),
    });
    await app.page.locator('[aria-label="New conversation"]').waitFor({ state: 'attached' });
    await app.tap('Scout');
    await app.sees('No matches');
    assert.doesNotMatch(asked.join(), /conversations|getMailbox/);
    await app.tap('Copilot');
    await app.sees('Harbour talk');
    assert.match(asked.join(), /conversations/);
});

e2e('a paged list keeps its place under another screen, and stays whole', async open => {
    const { owner, addLoft } = await withLofts(70);
    const app = await open({ as: owner });
    await app.tap('Scout');
    await scrollTo(app, 'Loft 065');
    await app.tapText('Loft 065');
    await app.sees('Delete company');
    assert.ok((await app.page.locator('[aria-label^="Options for Loft"]').count()) < 25);
    await app.tap('Back');
    await app.sees('Loft 065');

    // The new first row pushes the first page's last one out of that page.
    await addLoft('Aft Loft');
    await scrollTo(app, 'Aft Loft', -1500);
    await scrollTo(app, 'Loft 029');
    await scrollTo(app, 'Loft 069', 1500);
});

e2e('Today shows more due steps on request, and Send all takes those not shown', async open => {
    const ada = await newOwner(services);
    const [cadence, contacts] = await Promise.all([
        addCadence(ada),
        addNumbered(85, number => addProspect(ada, { name: `Ines ${number}` })),
        setPostalAddress(ada),
    ]);
    await ada.call('enrolContacts', {
        cadenceId: cadence.id,
        contactIds: contacts.map(({ id }) => id),
    });
    const app = await open({ as: ada });
    await app.tap('Engage');
    await app.sees('Cadence steps · 40+');
    await scrollTo(app, 'Show more', 1500);
    await app.tap('Show more');
    await scrollTo(app, 'Cadence steps · 80+', -1500);
    await app.tap('Send all');
    await app.sees('Send 85 mails');
});

e2e('a long conversation opens at its end, with its earlier turns above', async open => {
    const ada = await newOwner(services);
    const chat = await addConversation(ada, { title: 'Harbour talk' });
    for (const turn of [1, 2, 3, 4]) {
        const { conversationId, messageId } = await addQuestion(ada, chat, {
            text: `Question ${turn}`,
        });
        await addRecord(ada, `conversations/${conversationId}/messages`, {
            id: replyIdOf(messageId),
            userId: ada.uid,
            conversationId,
            role: 'assistant',
            state: 'done',
            attemptId: messageId,
            sources: [],
            text: `${'The ships are late. '.repeat(40)}\n\nEnd of answer ${turn}`,
        });
    }
    const app = await open({ as: ada });
    await app.tap('Copilot');
    // The second time, the messages are on the phone before the screen is drawn.
    for (const visit of ['first', 'second']) {
        await app.tapText('Harbour talk');
        await app.sees('Question 1');
        await eventually(async () => {
            const { y } = await app.text('End of answer 4').boundingBox();
            assert.ok(y > 0 && y < app.page.viewportSize().height, visit);
        });
        await app.tap('Back');
    }
});
