import { cited, firstName, gist, lowered, sentencesOf } from './wording.js';

const REMEDIES = [
    [/close date/, () => 'Agree a new close date, and update the deal'],
    [/Quiet/, name => `Write to ${name} today to restart the conversation`],
    [/No contact/, () => 'Add the person who owns the problem to the deal'],
    [/No next step/, name => `Put a dated next step in ${name}’s calendar`],
    [/one contact/, name => `Ask ${name} who else has a say in the decision`],
];

/** What the answers about one account draw on, picked from the prompt's data. */
export const accountView = data => {
    const { focus, contacts = [], deals = [], personas = [], solutions = [] } = data;
    const { notes = [], replies = [], signals = [], passages = [] } = data;
    const inFocus = type => focus.find(record => record.type === type);
    const deal = inFocus('opportunity') ?? deals.find(each => !each.closed);
    const person = inFocus('contact') ?? contacts.find(each => each.email) ?? contacts[0];
    const name = person ? firstName(person.name) : 'your contact';
    const persona = personas.find(({ title }) => title === person?.persona) ?? personas[0];
    const missing = personas.filter(({ title }) => !contacts.some(each => each.persona === title));
    const risks = deal?.risks ?? [];

    return {
        ...data,
        company: data.companies[0],
        team: data.team[0],
        contacts,
        deals,
        signals,
        solutions,
        deal,
        person,
        missing,
        solution: solutions.find(each => deal?.name.includes(each.name)) ?? solutions[0],
        pains: (persona?.painPoints ?? []).map(lowered),
        proofs: passages.flatMap(({ untrustedText, ...passage }) =>
            sentencesOf(untrustedText)
                .filter(sentence => /\d ?(%|per ?cent)/.test(sentence) && sentence.endsWith('.'))
                .slice(0, 1)
                .map(sentence => ({ ...passage, sentence })),
        ),
        news: [
            ...replies
                .slice(0, 1)
                .map(each =>
                    cited(
                        `${each.from} replied on ${each.received}: “${gist(each.untrustedText ?? '')}”`,
                        each,
                    ),
                ),
            ...notes
                .slice(0, 2)
                .map(each => cited(`Note of ${each.written}: ${gist(each.text)}`, each)),
            ...signals
                .slice(0, 2)
                .map(each => cited(`${each.untrustedText}, ${each.published}`, each)),
        ],
        risks: [
            ...risks.map(risk => cited(risk, deal)),
            ...missing.slice(0, 2).map(({ title }) => `You know no ${title} there yet`),
        ],
        moves: [
            replies[0] && cited(`Answer ${replies[0].from}, if you haven’t yet`, replies[0]),
            deal?.nextStep && cited(`${deal.nextStep}, due ${deal.nextStepDue ?? 'soon'}`, deal),
            ...REMEDIES.filter(([pattern]) => risks.some(risk => pattern.test(risk))).map(
                ([, remedy]) => cited(remedy(name), deal),
            ),
            missing[0] && `Ask ${name} for an introduction to their ${missing[0].title}`,
            !deal && `Book a first call with ${name}, and open a deal if there is a need`,
            deal && 'Confirm who signs, and what they need to see first',
        ].filter(Boolean),
    };
};
