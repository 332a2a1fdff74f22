import { foldText } from '@tackline/domain';
import { NO_REQUEST, OPT_OUT_REQUEST, OPT_OUT_WORD, REPLY_PREFIX } from './phrases.js';

const READ_LENGTH = 600;
const SENTENCE_END = /(?<=[.!?。])\s+|\n\s*\n/;
const REPORTED_SPEECH = /["“„«][^"“”»]{1,80}["“”»]/g;

/** Whether a person's own words ask for no more mail. */
export const asksToStop = ({ ownText }, { subject }) => {
    const text = foldText(ownText.slice(0, READ_LENGTH));
    const lines = text.split(/\s*\n\s*/);
    // Further down, a lone "Unsubscribe" is the sender's own footer.
    const orders = [subject.replace(REPLY_PREFIX, ''), ...lines.slice(0, 2)].map(line =>
        line.trim().split(SENTENCE_END).at(-1),
    );
    const requests = text
        .replace(REPORTED_SPEECH, '')
        .split(SENTENCE_END)
        .map(sentence => [sentence.replace(/\s+/g, ' '), ...sentence.split('\n')])
        .filter(([sentence]) => !NO_REQUEST.test(sentence))
        .flat();
    return (
        orders.some(order => OPT_OUT_WORD.test(order)) ||
        requests.some(request => OPT_OUT_REQUEST.test(request))
    );
};
