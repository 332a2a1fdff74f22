const bullets = lines => lines.map(line => `- ${line}`).join('\n');

const outreach = ({ seller, company, contacts, signals }) => [
    `Subject: Next steps for ${company.name}`,
    `Hi ${contacts[0]?.name.split(' ')[0] ?? 'there'},`,
    signals.length
        ? `I saw the news: ${signals[0]}.`
        : `I have been reading about ${company.name}.`,
    seller.offer,
    'Would twenty minutes next week suit you?',
    `${seller.name}\n${seller.company}`,
];

const briefing = ({ company, contacts, deals, signals }) => [
    `${company.name}: ${company.description}`,
    bullets(
        deals.map(
            deal => `${deal.name}: ${deal.amount} in ${deal.stage}, closing ${deal.closeDate}`,
        ),
    ),
    bullets(contacts.map(contact => `${contact.name}, ${contact.title}`)),
    bullets(signals),
];

export const copilotTasks = {
    chat: (data, question) =>
        data.company
            ? (/mail|outreach/i.test(question) ? outreach : briefing)(data)
                  .filter(Boolean)
                  .join('\n\n')
            : 'Open a company or a deal and ask from there, so that I have its records.',
};
