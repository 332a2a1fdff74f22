import { addRecord } from './records.js';

export const seedCopilot = async ({ accounts }) => {
    await Promise.all(
        accounts.slice(1, 5).map(async ({ person, company }) => {
            const text = `Brief me on ${company.name}`;
            const { id: conversationId } = await addRecord(person, 'conversations', {
                userId: person.uid,
                folderId: null,
                title: text,
                contextType: 'company',
                contextId: company.id,
                contextName: company.name,
            });
            const question = await addRecord(person, `conversations/${conversationId}/messages`, {
                userId: person.uid,
                conversationId,
                role: 'user',
                text,
            });
            await person.call('copilotReply', { conversationId, messageId: question.id });
        }),
    );
};
