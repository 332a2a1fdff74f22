import { addConversation, addQuestion } from '../../../dev/seed/copilot.js';
import { addCompany, addDeal, addRecord, unique } from '../../support/world.js';

const attempt = {
    access: 'member',
    ownerOnly: true,
    ids: ['conversationId', 'messageId'],
    input: async person =>
        addQuestion(person, await addConversation(person), { text: 'How is my pipeline?' }),
};

const deletion = add => ({
    access: 'member',
    ownerOnly: true,
    ids: ['id'],
    input: async person => ({ id: (await add(person)).id }),
});

export default {
    copilotReply: attempt,
    stopCopilotReply: attempt,
    deleteConversation: deletion(addConversation),
    deleteFolder: deletion(person =>
        addRecord(person, 'folders', { userId: person.uid, name: 'Meetings' }),
    ),
    proposeDebrief: {
        access: 'member',
        ownerOnly: false,
        ids: ['opportunityId'],
        input: async person => {
            const company = await addCompany(person, { name: `Acme ${unique()}` });
            const deal = await addDeal(person, company, { name: 'Pilot' });
            return { opportunityId: deal.id, text: 'It went well.' };
        },
    },
};
