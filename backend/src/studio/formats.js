// A format is written a section at a time, so that each answer fits the model's time limit. A
// section has a `name` for the progress bar, a `brief`, a length in `words`, and a `topic` whose
// words pick its passages.

const TOPICS = {
    overview: 'overview summary introduction customer product',
    problem: 'problem challenge pain risk cost delay late manual struggled before',
    solution: 'solution approach works feature platform integration setup connects',
    results: 'results outcome percent reduced increased saved improved cut fell rose',
    next: 'next steps start pilot trial pricing rollout recommend conclusion',
};

const TITLE_FIRST = 'Begin with the title of the whole piece, on a line that starts with "# ".';
const HEADING_FIRST = 'Begin with a specific heading, on a line that starts with "## ".';

const section = (name, topic, words, ...brief) => ({
    name,
    topic: TOPICS[topic],
    words,
    brief: brief.join(' '),
});

export const FORMATS = {
    podcast: {
        style:
            'It is a podcast: a natural talk between exactly two people. Put each turn on its own ' +
            'line, starting with "Host: " or "Guest: ". The host asks and the guest explains. It ' +
            'will be read aloud, so use no Markdown, lists or stage directions in the turns.',
        sections: [
            section(
                'Opening',
                'overview',
                130,
                TITLE_FIRST,
                'Welcome listeners and say why this matters.',
            ),
            section('The problem', 'problem', 220, 'Talk through the problem and what it costs.'),
            section('The approach', 'solution', 220, 'Explain how it is solved, with an example.'),
            section(
                'Results and close',
                'results',
                200,
                'Give the results and one takeaway, then sign off.',
            ),
        ],
    },
    white_paper: {
        style: 'It is a white paper in Markdown: reasoned, specific and led by evidence.',
        sections: [
            section(
                'Executive summary',
                'overview',
                160,
                TITLE_FIRST,
                'Sum up the case under "## Executive summary".',
            ),
            section(
                'The problem',
                'problem',
                280,
                HEADING_FIRST,
                'Set out the problem and what it costs.',
            ),
            section(
                'The approach',
                'solution',
                300,
                HEADING_FIRST,
                'Explain the approach and how it works.',
            ),
            section(
                'The evidence',
                'results',
                280,
                HEADING_FIRST,
                'Give the results, and name the source of each figure.',
            ),
            section(
                'Next steps',
                'next',
                150,
                HEADING_FIRST,
                'Conclude with what the reader should do next.',
            ),
        ],
    },
    blog: {
        style: 'It is a blog post in Markdown, with short paragraphs and concrete examples.',
        sections: [
            section(
                'Opening',
                'problem',
                170,
                TITLE_FIRST,
                'Open with a problem that the reader knows.',
            ),
            section('What works', 'solution', 300, HEADING_FIRST, 'Show what works and why.'),
            section(
                'The takeaway',
                'results',
                200,
                HEADING_FIRST,
                'Give the results and end with one thing to do.',
            ),
        ],
    },
    outreach: {
        style: 'It is a first email to a prospect, in plain text with no Markdown or placeholders.',
        sections: [
            section(
                'The email',
                'results',
                120,
                'Begin with a line "Subject: " and a short subject. Greet with "Hi there,", make one',
                'point, back it with one result, ask one easy question, and sign as the seller.',
            ),
        ],
    },
};
