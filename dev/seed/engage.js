import { addRecord } from './records.js';

export const seedEngage = async ({ accounts }) => {
    for (const [index, { person, company, contacts }] of accounts.slice(0, 5).entries()) {
        const mail = {
            to: contacts[0].email,
            subject: `Late deliveries at ${company.name}`,
            body: `Hi ${contacts[0].name.split(' ')[0]},\n\nTeams like yours cut late deliveries by 31% with Shipment Radar. Worth twenty minutes next week?`,
        };
        const draft = await addRecord(person, 'drafts', {
            ...mail,
            state: 'draft',
            contactId: contacts[0].id,
            opportunityId: null,
            companyId: company.id,
        });
        if (index % 2) {
            await person.call('sendDraft', { draftId: draft.id, ...mail });
        }
    }
};
