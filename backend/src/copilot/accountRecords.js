import {
    accountActivitiesQuery,
    companyContactsQuery,
    companyDealsQuery,
    companyMailQuery,
    companyNotesQuery,
    companyRepliesQuery,
    companySignalsQuery,
    isOpenStage,
    notesQuery,
} from '@tackline/domain';
import { tally } from './pipelineFacts.js';

const LIMITS = {
    contacts: 100,
    deals: 100,
    notes: 60,
    sentMail: 20,
    replies: 20,
    signals: 15,
    activity: 12,
};
const OWN_NOTES = 30;

/** An account's newest records, read in one round. `partial` names the lists that hit their limit. */
export const readAccount = async (context, companyId) => {
    const specs = Object.entries({
        contacts: companyContactsQuery({ companyId }),
        deals: companyDealsQuery({ companyId }),
        notes: companyNotesQuery({ companyId }),
        sentMail: companyMailQuery({ companyId, states: ['sent'] }),
        // A reply is for its recipient's eyes only.
        replies: companyRepliesQuery({ ownerId: context.uid, companyId }),
        signals: companySignalsQuery({ companyId }),
        activity: accountActivitiesQuery({ companyId }),
    });
    const [company, ...rows] = await Promise.all([
        context.find('companies', companyId),
        ...specs.map(([name, spec]) => context.list(spec, LIMITS[name])),
    ]);
    const lists = Object.fromEntries(specs.map(([name], index) => [name, rows[index]]));
    const deals = lists.deals.filter(deal => deal.stage).sort((a, b) => b.open - a.open);
    const summary = {
        openDeals: tally(deals.filter(deal => isOpenStage(deal.stage))),
        wonDeals: tally(deals.filter(deal => deal.stage === 'closed_won')),
        totalsCover: lists.deals.length === LIMITS.deals && `only its latest ${LIMITS.deals} deals`,
    };
    return {
        ...lists,
        companies: company ? [{ ...company, summary }] : [],
        contacts: lists.contacts
            .filter(contact => contact.status !== 'hidden')
            .sort((a, b) => (b.status === 'saved') - (a.status === 'saved')),
        deals,
        replies: lists.replies.filter(reply => reply.kind === 'reply'),
        partial: Object.keys(lists).filter(name => lists[name].length === LIMITS[name]),
    };
};

/** What belongs to one deal or person, which a busy account's newest records may leave out. */
export const readOwnRecords = async (context, { type, record }) => {
    if (type === 'company') {
        return {};
    }
    const [notes, contacts] = await Promise.all([
        context.list(notesQuery({ targetId: record.id }), OWN_NOTES),
        context.findAll('contacts', record.contactIds ?? []),
    ]);
    return { notes, contacts: contacts.filter(Boolean) };
};
