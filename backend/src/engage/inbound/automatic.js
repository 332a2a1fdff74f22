import * as phrases from './phrases.js';

const SIGNS_NEEDED = 2;

const count = signs => signs.filter(Boolean).length;

/** The pattern's phrase is all that the text says, but for the ending of its last word. */
const saysOnly = (pattern, text) => {
    const found = text.match(pattern);
    return found?.index === 0 && !text.slice(found[0].length).includes(' ');
};

/** Sent as a person's mail program sends an answer. */
const answersInThread = ({ has }, signs) =>
    signs.answersByHand && has('in-reply-to') && !signs.noReturnPath && !signs.fromNoReply;

/** A help desk may mark all its mail as auto-generated, an agent's own answer included. */
const isAgentsAnswer = (message, signs) =>
    /^auto-generated/i.test(message.header('auto-submitted')) &&
    answersInThread(message, signs) &&
    signs.converses &&
    ![phrases.SAYS_AWAY, phrases.ACKNOWLEDGES].some(pattern => pattern.test(signs.opening));

const declaresItself = (message, signs) => {
    const { header, has } = message;
    const precedence = header('precedence') || header('x-precedence');
    return (
        (signs.autoSubmitted && !isAgentsAnswer(message, signs)) ||
        signs.fromResponder ||
        // A group address relays people's own mail as "bulk".
        (/^(auto[-_]reply|bulk|junk)/i.test(precedence) &&
            !has('list-id') &&
            !has('mailing-list')) ||
        (signs.lead !== signs.subject && phrases.SAYS_AUTOMATIC.test(signs.lead)) ||
        signs.labels.some(label => saysOnly(phrases.SAYS_AUTOMATIC, label)) ||
        phrases.ADMITS_AUTOMATIC.test(signs.opening.slice(0, 200))
    );
};

/** People mention holidays and tickets too, so these signs must outnumber those of a person. */
const readsAsFormLetter = (message, signs) => {
    const { text, ownText } = message;
    const { labels, lead, opening } = signs;
    const labelled = labels.some(
        label =>
            label === 'auto' ||
            [phrases.SAYS_AWAY, phrases.SAYS_AUTOMATIC, phrases.ACKNOWLEDGES].some(pattern =>
                pattern.test(label),
            ),
    );
    const causes = count([
        labelled,
        signs.fromNoReply,
        signs.noReturnPath,
        phrases.SAYS_AWAY.test(opening.slice(0, 400)),
        phrases.ACKNOWLEDGES.test(opening.slice(0, 400)),
        phrases.UNATTENDED.test(opening),
        phrases.ADMITS_AUTOMATIC.test(opening),
    ]);
    const support = count([
        labels.some(label => saysOnly(phrases.SAYS_AWAY, label)),
        // Some responders put their own subject before "Re:" and ours.
        lead.endsWith(' re'),
        signs.noReturnPath && !signs.answersByHand,
        ...phrases.FORMULAS.map(formula => formula.test(opening.slice(0, 600))),
    ]);
    const against = count([
        signs.greetsUs,
        signs.converses,
        answersInThread(message, signs),
        /\?( |$)/.test(`${lead} ${opening}`),
        ownText.length * 2 < text.trim().length,
    ]);
    return causes > 0 && causes + support - against >= SIGNS_NEEDED;
};

export const isAutomatic = (message, signs) =>
    declaresItself(message, signs) || readsAsFormLetter(message, signs);
