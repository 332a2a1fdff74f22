import { formatCount } from '@tackline/domain';
import {
    blocks,
    bullets,
    cited,
    dealLine,
    firstName,
    lowered,
    personLine,
    section,
    steps,
} from './wording.js';

const profile = company =>
    cited(
        [
            `**${company.name}**`,
            [
                company.industry,
                company.employees && `${formatCount(company.employees)} people`,
                company.region,
            ]
                .filter(Boolean)
                .join(', ')
                .replace(/.+/, '($&).'),
            company.description,
        ]
            .filter(Boolean)
            .join(' '),
        company,
    );

const offer = ({ name, summary }) => [`**${name}**`, summary].filter(Boolean).join(': ');

const proofLine = proof => cited(`“${proof.sentence}” (${proof.document})`, proof);

const people = ({ contacts }) => bullets(contacts.slice(0, 5).map(personLine));

const opening = ({ replies, signals, deal, company }) => {
    if (replies) {
        return cited('Thank you for your reply.', replies[0]);
    }
    if (signals.length && !/\d{3} days ago/.test(signals[0].published)) {
        return cited(`I saw the news: “${signals[0].untrustedText}”.`, signals[0]);
    }
    return deal
        ? cited(`I’d like to pick up where we left off on ${deal.name}.`, deal)
        : cited(`I have been reading about ${company.name}.`, company);
};

const email = view => {
    const { seller, team, company, person, pains, solution, deal } = view;
    return blocks(
        `Subject: ${deal ? `Next steps on ${deal.name}` : `An idea for ${company.name}`}`,
        person ? cited(`Hi ${firstName(person.name)},`, person) : 'Hello,',
        [
            opening(view),
            pains[0] && `Teams like yours often bring up ${pains.slice(0, 2).join(' and ')}.`,
        ]
            .filter(Boolean)
            .join(' '),
        solution
            ? `That is where ${solution.name} helps${solution.summary ? `: ${lowered(solution.summary)}` : '.'}`
            : team.description,
        'Would twenty minutes next week suit you?',
        seller.signOff && `${seller.signOff}\n${team.name}`,
    );
};

const meetingPrep = view =>
    blocks(
        `# Meeting prep: ${view.company.name}`,
        section(
            'Where things stand',
            blocks(profile(view.company), view.deal && dealLine(view.deal)),
        ),
        section('Who is involved', people(view)),
        section('What is new', bullets(view.news)),
        section('Risks', bullets(view.risks)),
        section(
            'Questions to ask',
            steps([
                view.pains[0] && `What is the monthly cost of ${view.pains[0]}?`,
                view.signals[0] && 'What does your recent news change for your team?',
                'Who else has to agree, and by when?',
            ]),
        ),
        section('Goal for the meeting', view.moves.at(-1)),
    );

const accountPlan = view =>
    blocks(
        `# Account plan: ${view.company.name}`,
        section('The account', profile(view.company)),
        section('Why now', bullets(view.news)),
        section('Buying group', people(view)),
        section(
            'What we can offer',
            bullets([
                ...view.solutions.slice(0, 3).map(offer),
                ...view.proofs.slice(0, 1).map(proofLine),
            ]),
        ),
        section(
            'Deals',
            blocks(
                `Open: ${view.company.openDeals}. Won: ${view.company.wonDeals}.`,
                bullets(view.deals.slice(0, 5).map(deal => dealLine(deal))),
            ),
        ),
        section('Risks', bullets(view.risks)),
        section('Next 30 days', steps(view.moves)),
    );

const poc = view => {
    const { company, team, seller, solution, pains, proofs, deal } = view;
    const product = solution?.name ?? team.name;
    return blocks(
        `# Proof of concept: ${product} at ${company.name}`,
        section(
            'Objective',
            cited(
                `Show in four weeks, on live data from ${company.name}, what ${product} changes.`,
                company,
            ),
        ),
        section('Scope', bullets([solution && offer(solution), 'One site and one team'])),
        section(
            'Success criteria',
            bullets([
                ...pains.map(pain => `A measured gain on “${pain}” against the first week`),
                'The team uses it on four days out of five',
                ...proofs.slice(0, 1).map(proof => `For reference: ${proofLine(proof)}`),
            ]),
        ),
        section(
            'Participants',
            bullets([
                ...view.contacts.slice(0, 3).map(personLine),
                `**${seller.name}**, ${team.name}`,
            ]),
        ),
        section(
            'Timeline',
            steps([
                'Week 1: connect the data and record a baseline',
                'Weeks 2 and 3: live use, with a weekly check-in',
                'Week 4: review the results against the criteria',
            ]),
        ),
        deal &&
            section(
                'After the POC',
                cited(`If the criteria are met, ${deal.name} goes ahead at ${deal.amount}.`, deal),
            ),
    );
};

const buyers = view =>
    blocks(
        view.contacts.length
            ? `Your people at ${view.company.name}:`
            : 'You have no contacts there yet.',
        bullets(
            view.contacts
                .slice(0, 6)
                .map(
                    each => personLine(each) + (each.persona ? ` (persona: ${each.persona})` : ''),
                ),
        ),
        view.missing.length &&
            `Still missing: ${view.missing.map(({ title }) => title).join(', ')}.`,
    );

const listOr = (lead, list, otherwise) => (list ? blocks(lead, list) : otherwise);

export const briefing = view =>
    blocks(
        view.focus[0].type === 'contact' && `${personLine(view.person)}, works at:`,
        profile(view.company),
        section('Deals', bullets(view.deals.slice(0, 4).map(deal => dealLine(deal)))),
        section('People', people(view)),
        section('Lately', bullets(view.news)),
        section('Next', view.moves[0]),
    );

/** What a question asks for → its answer. The first pattern that fits wins. */
export const ACCOUNT_ANSWERS = [
    [/account plan/i, accountPlan],
    [/proof.of.concept|\bpoc\b/i, poc],
    [/\b(write|draft|compose)\b.*(mail|outreach|follow.up|message)/i, email],
    [/\bprep/i, meetingPrep],
    [
        /risk|stuck|block/i,
        view =>
            listOr(
                view.deal && dealLine(view.deal),
                bullets(view.risks),
                'The records show no risk here.',
            ),
    ],
    [
        /\bnext (step|move)|do next|should I do/i,
        view => listOr('I would do these, in order:', steps(view.moves)),
    ],
    [/\bwho (should|do|are|is involved)|buyer|stakeholder/i, buyers],
    [
        /\bnews?\b|latest|recent|happened/i,
        view =>
            listOr(
                `Lately at ${view.company.name}:`,
                bullets(view.news),
                'There are no notes, replies or signals here yet.',
            ),
    ],
    [
        /proof|case stud|reference/i,
        view =>
            listOr(
                'From your documents:',
                bullets(view.proofs.slice(0, 3).map(proofLine)),
                'Studio holds no results to quote yet. Upload a case study.',
            ),
    ],
    [/brief|know about|tell me about|summar|overview|going|status/i, briefing],
];
