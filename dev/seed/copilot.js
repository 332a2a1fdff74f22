import { conversationTitle, documentFromReply, HOUR_MS, QUICK_ACTIONS } from '@tackline/domain';
import { copilotReply } from '../../backend/src/copilot/reply.js';
import { instantModel } from '../standins/model/index.js';
import { addRecord } from './records.js';

/** A conversation, with the chip for a `record` of a `type` if one is given. */
export const addConversation = (person, { type = null, record, ...fields } = {}) =>
    addRecord(person, 'conversations', {
        userId: person.uid,
        folderId: null,
        title: 'A conversation',
        contextType: type,
        contextId: record?.id ?? null,
        contextName: record?.name ?? '',
        ...fields,
    });

/** Adds a question, and gives the input that `copilotReply` takes for it. */
export const addQuestion = async (person, { id: conversationId }, fields) => {
    const { id: messageId } = await addRecord(person, `conversations/${conversationId}/messages`, {
        userId: person.uid,
        conversationId,
        role: 'user',
        action: null,
        ...fields,
    });
    return { conversationId, messageId };
};

const saveReply = async (person, document) => {
    await addRecord(person, 'documents', { ...document, description: '', sourceIds: [] });
    await person.call('indexDocument', { id: document.id });
};

const seedChat = async (person, { hoursAgo, asked, ...chat }) => {
    const questions = asked.map(each =>
        QUICK_ACTIONS[each]
            ? { action: each, text: QUICK_ACTIONS[each].prompt(chat.record.name) }
            : { text: each },
    );
    const title = conversationTitle(questions[0], chat.record);
    const conversation = await addConversation(person, { ...chat, title });
    for (const [index, question] of questions.entries()) {
        const createdAt = Date.now() - hoursAgo * HOUR_MS + index * 1000;
        const then = Object.create(person, {
            model: { value: instantModel },
            now: { value: () => createdAt },
        });
        const input = await addQuestion(person, conversation, { ...question, createdAt });
        const reply = await copilotReply.run(then, input);
        if (QUICK_ACTIONS[question.action]?.documentKind) {
            await saveReply(person, { ...documentFromReply(reply, conversation), createdAt });
        }
    }
};

const seedChats = async (person, { accounts, deals }) => {
    const companies = accounts.filter(each => each.person === person).map(each => each.company);
    const [deal, laterDeal] = deals.filter(each => each.ownerId === person.uid && each.open);
    const [research, meetings] = await Promise.all(
        ['Account research', 'Meetings'].map(name =>
            addRecord(person, 'folders', { userId: person.uid, name }),
        ),
    );
    const about = record => ({ type: 'company', record, folderId: research.id });
    const chats = [
        {
            hoursAgo: 1,
            type: 'opportunity',
            record: deal,
            folderId: meetings.id,
            asked: ['meeting_prep'],
        },
        { hoursAgo: 3, asked: ['How is my pipeline?', 'Which deals need attention?'] },
        { hoursAgo: 5, ...about(companies[1]), asked: ['find_buyers'] },
        { hoursAgo: 7, ...about(companies[2]), asked: [`Brief me on ${companies[2].name}`] },
        { hoursAgo: 27, ...about(companies[3]), asked: ['account_plan'] },
        { hoursAgo: 52, type: 'opportunity', record: laterDeal, asked: ['poc'] },
    ];
    await Promise.all(chats.map(chat => seedChat(person, chat)));
};

export const seedCopilot = async world => {
    await Promise.all([world.owner, world.seller].map(person => seedChats(person, world)));
};
