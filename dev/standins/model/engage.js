const GREETING = /^(hi|hello|dear|hey)\b.{0,60}$/i;
const HEDGES = /\b(just|really|actually|perhaps|maybe|possibly|quite|very) /gi;

const partsOf = body => {
    const lines = body.split('\n').filter(line => line.trim());
    const greeting = GREETING.test(lines[0]) ? lines.shift() : '';
    const sentences = lines.flatMap(line => line.trim().split(/(?<=[.?!])\s+/));
    const ask = sentences.findLast(sentence => sentence.endsWith('?'));
    return { greeting, ask, points: sentences.filter(sentence => sentence !== ask) };
};

const rewrite = ({ draft, recipient }, instruction) => {
    const {
        greeting,
        ask = 'Can we talk for twenty minutes this week?',
        points,
    } = partsOf(draft.body);
    const plain = sentences => sentences.join(' ').replace(HEDGES, '');
    const styles = {
        'short|brief|concise': [plain(points.slice(0, Math.floor(points.length / 2) || 1)), ask],
        'warm|friendl': [
            `I hope all is well${recipient ? ` at ${recipient.company}` : ''}.`,
            points.join(' '),
            `${ask} Either way, thank you for reading.`,
        ],
        direct: [ask, plain(points)],
    };
    const [
        ,
        paragraphs = [
            points.join(' '),
            ask,
            `P.S. ${instruction.replace(/^(add|mention|say)( that)? /i, '')}`,
        ],
    ] = Object.entries(styles).find(([words]) => new RegExp(words, 'i').test(instruction)) ?? [];
    return [greeting, ...paragraphs].filter(Boolean).join('\n\n');
};

export const engageTasks = { rewrite_mail: rewrite };
