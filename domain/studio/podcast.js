const LABELLED = /^(\p{L}[\p{L}\p{M}\p{N} .'’-]{0,29})(?:\([^)]{0,40}\))?[:：](?!\/\/)(.*)$/u;
// Headings, rules, and directions on a line of their own, such as [Music].
const UNSPOKEN = /^(#.*|[-_]*|\[.*\]|\(.*\))$/;
// Android's speech engine refuses more than 4,000 characters at once.
const SENTENCE = /\S[^]{0,999}?(?:[.!?](?=\s)|[。！？]|$)|\S[^]{0,999}(?=\s)|\S{1,1000}/g;

const readLine = line => {
    const [, label, said] = line.match(LABELLED) ?? [];
    return { line, name: label?.trim(), key: label?.trim().toLowerCase(), said: said?.trim() };
};

/** The two labels that are used most, in the order in which they first speak. */
const speakerKeys = lines => {
    const counts = new Map();
    lines.forEach(({ key }) => key && counts.set(key, (counts.get(key) ?? 0) + 1));
    const busiest = [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a)).slice(0, 2);
    return [...counts.keys()].filter(key => busiest.includes(key));
};

/**
 * The turns of a script whose lines read "Name: words", as `{ speaker: 0 | 1, name, text }`. Any
 * other line continues the turn before it.
 */
export const podcastTurns = script => {
    const lines = script
        .split('\n')
        .map(line => line.replace(/\*|^\s*[->] /g, '').trim())
        .filter(line => !UNSPOKEN.test(line))
        .map(readLine);
    const speakers = speakerKeys(lines);
    const turns = [];
    for (const { line, name, key, said } of lines) {
        const last = turns[turns.length - 1];
        if (speakers.includes(key)) {
            turns.push({ speaker: speakers.indexOf(key), name, text: said });
        } else if (last) {
            last.text = last.text ? `${last.text}\n${line}` : line;
        } else {
            turns.push({ speaker: 0, name: 'Narrator', text: line });
        }
    }
    return turns.filter(turn => turn.text);
};

/** What a speech engine says, a sentence at a time, each with the index of its `turn`. */
export const podcastSentences = turns =>
    turns.flatMap(({ speaker, text }, turn) =>
        text.match(SENTENCE).map(sentence => ({ turn, speaker, text: sentence })),
    );
