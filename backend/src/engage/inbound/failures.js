import { foldText } from '@tackline/domain';
import { NO_SUCH_MAILBOX, NOT_THE_RECIPIENT } from './phrases.js';

// RFC 3463's status codes. The look-arounds keep IP addresses and version numbers out.
const STATUS = /(?<![\w./])[45]\.[0-7]\.\d{1,3}(?!\.?\d|\/)/g;
const SMTP_REPLY = /(?<![\w.:/-])(?:4[25]|5[0257])\d(?=[ :-])/g;
const DEAD_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10'];

// Our own subject, as a notice repeats it, says nothing of the failure.
const SUBJECT_LINE = /^[ \t]*subject:.*/gim;
// Nor do names such as "antispam.example", or the codes that start each line of a long reply.
const NAMES_AND_CODES = /[\w.@-]{1,100}\.[a-z]{2,20}\b(?!\.\w)|[45]\d\d[ -][45]\.\d\.\d+/g;

export const quotesStatus = text => text.search(STATUS) >= 0 || text.search(SMTP_REPLY) >= 0;

/**
 * Judges the text of a delivery failure. It is `permanent` unless its codes say to try again, and
 * a `deadAddress` when the mailbox is gone, as opposed to full or guarded by a filter.
 */
export const readFailure = (notice, delayed = false) => {
    const text = notice.replace(SUBJECT_LINE, '');
    const statuses = text.match(STATUS) ?? [];
    const words = foldText(text).replace(NAMES_AND_CODES, ' ').replace(/\s+/g, ' ');
    if (statuses.some(status => DEAD_STATUSES.includes(status))) {
        return { permanent: true, deadAddress: !/sender (address|verif)/.test(words) };
    }
    // x.0.0 says no more than "other", and is often set over the remote server's own code.
    const telling = statuses.filter(status => !status.endsWith('.0.0'));
    const [code] = [...telling, ...statuses, ...(text.match(SMTP_REPLY) ?? [])];
    const permanent = !delayed && !code?.startsWith('4');
    return {
        permanent,
        deadAddress: permanent && NO_SUCH_MAILBOX.test(words) && !NOT_THE_RECIPIENT.test(words),
    };
};
