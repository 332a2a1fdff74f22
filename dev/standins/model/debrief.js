import { blocks, bullets, firstName, lowered, sentencesOf } from './wording.js';

const MONTH =
    '(?:january|february|march|april|may|june|july|august|september|october|november|december)';
const DAY = new RegExp(
    [
        `end of (?:the |this |next )?(?:week|month|quarter|year|q[1-4]|${MONTH})`,
        `\\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH}(?: \\d{4})?`,
        `${MONTH} \\d{1,2}\\b(?:st|nd|rd|th)?`,
        '(?:next )?(?:mon|tues|wednes|thurs|fri|satur|sun)day',
        'tomorrow|next week',
        'in \\w+ (?:day|week|month)s?',
    ].join('|'),
    'i',
);
const AMOUNT =
    /[$€£]\s?\d(?:[\d,.]*\d)?(?:\s?[km]\b)?|\b\d[\d.]*\s?(?:k|m|thousand|million)\b|\b\d{1,3}(?:,\d{3})+/gi;
const PROMISE =
    /\b(?:I(?:['’]ll| will| need to| have to| promised to)|next step(?: is to| is|:)) (.+?)[.!]?$/i;
const STAGE_SIGNS = [
    ['closed_lost', /\bwe lost\b|went with (a|another)|not going ahead/i],
    ['closed_won', /\bthey(?: have|['’]ve)? signed\b|\bwe won\b/i],
    ['negotiate', /negotiat|\blegal\b|redline|\bcontract\b/i],
    ['propose', /proposal|\bquote\b/i],
];

/** Picks the stage, amount, dates and promise out of the seller's words by their wording. */
export const debrief = ({ focus: [deal], contacts = [], seller }, words) => {
    const sentences = sentencesOf(words);
    const about = pattern => sentences.filter(sentence => pattern.test(sentence)).join(' ');
    const promise = sentences.map(sentence => sentence.match(PROMISE)?.[1]).find(Boolean);
    const task = promise?.replace(
        new RegExp(` *(?:by|on|before)? (?:the )?(?:${DAY.source})`, 'i'),
        '',
    );
    const person = contacts.find(({ name }) => words.includes(firstName(name))) ?? contacts[0];

    return JSON.stringify({
        note: `Meeting debrief\n${bullets(sentences)}`,
        stage: STAGE_SIGNS.find(([, sign]) => sign.test(words))?.[0] ?? null,
        amount:
            about(/budget|amount|deal|price|worth|total|comes to/i)
                .match(AMOUNT)
                ?.at(-1)
                .replace(/ ?thousand/i, 'k')
                .replace(/ ?million/i, 'm') ?? null,
        closeDate: about(/\b(clos(e|ing)|sign(ing)?|decision|decide)\b/i).match(DAY)?.[0] ?? null,
        nextStep: task ? task[0].toUpperCase() + task.slice(1) : null,
        nextStepDate: promise?.match(DAY)?.[0] ?? null,
        email: {
            subject: `Following up on ${deal.name}`,
            body: blocks(
                person ? `Hi ${firstName(person.name)},` : 'Hello,',
                `Thank you for your time today. It was good to take ${deal.name} a step further.`,
                promise && `As agreed, I will ${lowered(promise)}.`,
                'If I have missed anything, just reply to this mail.',
                seller.signOff,
            ),
        },
    });
};
