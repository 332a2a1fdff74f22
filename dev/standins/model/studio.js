import { clipText, wordsOf } from '@tackline/domain';

const HOST_LINES = {
    'The problem': ['So what goes wrong today?', 'What else do you see?'],
    'The approach': ['How does it work in practice?', 'Tell me more about that.'],
    'Results and close': ['What changed in the end?', 'Is there one more thing to remember?'],
};

const sentencesOf = ({ description, passages }) => {
    const all = [description, ...passages]
        .flatMap(text => text.split(/(?<=[.!?])\s+|(?<=。)|\n\n/))
        .map(text => clipText(text.replace(/^(#+|-|Host:|Guest:)|\s+/g, ' ').trim(), 300))
        .filter(Boolean);
    const whole = all.filter(sentence => /[.!。]$/.test(sentence));
    return whole.length ? whole : all;
};

/** The unused sentences that share most words with the angle and the topic, from each source in turn. */
const pickFacts = ({ sources, section, angle, written }, count) => {
    const wanted = wordsOf(`${angle} ${angle} ${section.topic}`).filter(word => word.length > 2);
    const score = sentence => wanted.filter(word => wordsOf(sentence).includes(word)).length;
    const facts = sources
        .flatMap(source =>
            [...new Set(sentencesOf(source))]
                .filter(sentence => !written.some(part => part.includes(sentence)))
                .sort((a, b) => score(b) - score(a))
                .map((sentence, rank) => ({ sentence, rank })),
        )
        .sort((a, b) => a.rank - b.rank)
        .slice(0, Math.max(count, sources.length))
        .map(({ sentence }) => sentence);
    return facts.length ? facts : [`“${sources[0].title}” has the details.`];
};

const titleOf = ({ angle, sources }) => angle || `Lessons from ${sources[0].title}`;

const article = data => [
    data.written.length === 0 && `# ${titleOf(data)}`,
    data.section.name !== 'Opening' && `## ${data.section.name}`,
    data.written.length === 0 && data.persona && `Written for the ${data.persona.title}.`,
    pickFacts(data, 3).join(' '),
];

const podcast = data => {
    const [first, ...rest] = pickFacts(data, 2);
    const [question, followUp] = HOST_LINES[data.section.name] ?? [
        `Welcome to the ${data.company.name} podcast. Where does this story start?`,
        'And what else should listeners know?',
    ];
    return [
        data.written.length === 0 && `# ${titleOf(data)}`,
        `Host: ${question}`,
        `Guest: ${first}`,
        rest.length > 0 && `Host: ${followUp}\n\nGuest: ${rest.join(' ')}`,
        data.section.isLast && 'Host: That is all for today. Thanks for listening.',
    ];
};

const outreach = data => [
    `Subject: ${titleOf(data)}`,
    'Hi there,',
    pickFacts(data, 2).join(' '),
    'Would twenty minutes next week suit you?',
    `${data.seller}\n${data.company.name}`,
];

const WRITERS = { podcast, white_paper: article, blog: article, outreach };

const brandVoice = ({ sources }) => {
    const sentences = sources.flatMap(sentencesOf);
    const words = sentences.flatMap(wordsOf);
    const uses = word => words.filter(other => other === word).length;
    const favourites = [...new Set(words)]
        .filter(word => word.length > 5)
        .sort((a, b) => uses(b) - uses(a));
    return [
        `Keep sentences to about ${Math.round(words.length / sentences.length)} words.`,
        uses('you') > 0 ? 'Speak to the reader as “you”.' : 'Write in the third person.',
        `Words we use: ${favourites.slice(0, 5).join(', ')}.`,
        `A typical sentence: “${sentences[0]}”`,
    ].join('\n');
};

export const studioTasks = {
    generate: data => WRITERS[data.format](data).filter(Boolean).join('\n\n'),
    brand_voice: brandVoice,
};
