// The pieces that the stand-in builds its answers from.

export const cited = (text, { ref }) => (ref ? `${text} [${ref}]` : text);

export const blocks = (...parts) => parts.flat().filter(Boolean).join('\n\n');

const listed = (lines, mark) =>
    lines
        .filter(Boolean)
        .map((line, index) => `${mark(index)} ${line}`)
        .join('\n');

export const bullets = lines => listed(lines, () => '-');

export const steps = lines => listed(lines, index => `${index + 1}.`);

export const section = (title, body) => body && `### ${title}\n${body}`;

export const firstName = name => name.split(' ')[0];

export const lowered = text => text.replace(/^\p{Lu}(?=\p{Ll})/u, letter => letter.toLowerCase());

export const sentencesOf = text =>
    text
        .split(/(?<=[.!?])\s+|\n+/)
        .map(sentence => sentence.replace(/^[#>*\s-]+|\*\*/g, '').trim())
        .filter(Boolean);

/** A text's first sentences, without a greeting. */
export const gist = text =>
    sentencesOf(text)
        .filter(sentence => !sentence.endsWith(','))
        .slice(0, 2)
        .join(' ');

export const dealLine = (deal, { company = false } = {}) =>
    cited(
        `**${deal.name}**${company ? ` at ${deal.company}` : ''}: ${deal.amount}, ${deal.stage}` +
            (deal.closed ? ` on ${deal.closed}` : `, close date ${deal.closeDate ?? 'not set'}`),
        deal,
    );

export const personLine = person =>
    cited([`**${person.name}**`, person.title].filter(Boolean).join(', '), person);
