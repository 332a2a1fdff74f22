import { isAutomatic } from './inbound/automatic.js';
import { asksToStop } from './inbound/optOut.js';
import { parseMessage } from './inbound/parseMessage.js';
import { asReport } from './inbound/reports.js';
import { signsOf } from './inbound/signs.js';

/** The verdict on a message from `parseMessage`. Whatever shows no sign of a machine is a reply. */
export const classifyMessage = message => {
    const signs = signsOf(message);
    const verdict =
        asReport(message, signs) ||
        (isAutomatic(message, signs)
            ? { kind: 'auto_reply', receipt: false }
            : { kind: 'reply', optOut: asksToStop(message, signs) });
    return { permanent: false, ...verdict };
};

/**
 * Tells what a message is: `kind` is 'reply', 'auto_reply', 'bounce' or 'complaint'.
 *
 * A bounce says whether it is `permanent`, a `deadAddress` or only `delayed`, for which
 * `recipients`, and its `reason`. A reply or complaint says whether it is an `optOut`, and an
 * automatic reply whether it is a mere `receipt`.
 */
export const classifyInbound = async bytes => classifyMessage(await parseMessage(bytes));
