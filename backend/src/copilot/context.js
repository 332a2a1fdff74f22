import {
    COLLECTION_OF_TYPE,
    companyContactsQuery,
    companyDealsQuery,
    companySignalsQuery,
    dayOf,
    formatMoney,
    STAGE_LABELS,
} from '@tackline/domain';

const LIST_LIMIT = 10;

const describeDeal = deal => ({
    name: deal.name,
    stage: STAGE_LABELS[deal.stage],
    amount: formatMoney(deal.amount, deal.currency),
    closeDate: deal.closeDate,
});

/** The records that the model is given for a conversation. */
export const gatherContext = async (context, { contextType, contextId }) => {
    const team = await context.get('teams', context.teamId);
    const data = {
        today: dayOf(context.now(), context.user.timeZone),
        seller: { name: context.user.name, company: team.name, offer: team.description },
    };
    const focus = contextId && (await context.find(COLLECTION_OF_TYPE[contextType], contextId));
    if (!focus) {
        return data;
    }
    const companyId = focus.companyId ?? focus.id;
    const [company, contacts, deals, signals] = await Promise.all([
        context.get('companies', companyId),
        context.list(companyContactsQuery({ companyId }), LIST_LIMIT),
        context.list(companyDealsQuery({ companyId }), LIST_LIMIT),
        context.list(companySignalsQuery({ companyId }), LIST_LIMIT),
    ]);
    const { name, industry, employees, region, description } = company;
    return {
        ...data,
        focus: { type: contextType, name: focus.name },
        company: { name, industry, employees, region, description },
        contacts: contacts.map(contact => ({ name: contact.name, title: contact.title })),
        deals: deals.map(describeDeal),
        signals: signals.map(signal => signal.title),
    };
};
