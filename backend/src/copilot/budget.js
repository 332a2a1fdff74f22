const DEFAULT_CONTEXT_TOKENS = 16_384;
// JSON and names take more tokens than prose, whose tokens are about four bytes long.
const BYTES_PER_TOKEN = 3;
// The rest of the model's window is for the answer.
const PROMPT_SHARE = 3 / 4;
const HISTORY_SHARE = 1 / 4;
// For the instructions and the names of the lists.
const FRAME_BYTES = 1800;

const sizeOf = value => Buffer.byteLength(JSON.stringify(value).replace(/</g, '\\u003c')) + 1;

/** The most bytes that a prompt may have, by the model's window in AI_CONTEXT_TOKENS. */
export const promptBudget = settings =>
    (Number(settings.optional('AI_CONTEXT_TOKENS')) || DEFAULT_CONTEXT_TOKENS) *
    BYTES_PER_TOKEN *
    PROMPT_SHARE;

/** The latest whole exchanges that fit, so that roles alternate, as many chat templates demand. */
const recentExchanges = (exchanges, room) => {
    const last = exchanges.at(-1);
    return last && sizeOf(last) <= room
        ? [...recentExchanges(exchanges.slice(0, -1), room - sizeOf(last)), ...last]
        : [];
};

/**
 * Fits a prompt into `budget` bytes. The question and the `facts` always go in. Each of the `lists`
 * holds `{ source, facts }` entries, best first, and they take turns at what is left, so a long
 * list cannot crowd out a short one. Gives the `data`, the `messages` and the `sources` by ref.
 */
export const packPrompt = ({ facts, lists, exchanges = [], question }, budget) => {
    // A follow-up such as "make it shorter" needs the last answer, however long that was.
    const lastSize = Math.min(sizeOf(exchanges.at(-1) ?? []), budget / 2);
    const messages = [
        ...recentExchanges(exchanges, Math.max(budget * HISTORY_SHARE, lastSize)),
        { role: 'user', content: question },
    ];
    const data = { ...facts };
    const refs = new Map();
    const sources = new Map();
    const partial = new Set(facts.partialLists);
    let room = budget - FRAME_BYTES - sizeOf(facts) - sizeOf(messages);

    const turns = Object.entries(lists)
        .flatMap(([name, entries]) => entries.map((entry, rank) => ({ ...entry, name, rank })))
        .sort((a, b) => a.rank - b.rank);
    for (const { name, source, facts: entryFacts } of turns) {
        const key = source && `${source.type}/${source.id}`;
        const ref = source && (refs.get(key) ?? `R${refs.size + 1}`);
        const item = { ref, ...entryFacts };
        if (sizeOf(item) > room) {
            partial.add(name);
            continue;
        }
        room -= sizeOf(item);
        (data[name] ??= []).push(item);
        if (source) {
            refs.set(key, ref);
            sources.set(ref, source);
        }
    }
    return { data: { ...data, partialLists: [...partial] }, messages, sources };
};
