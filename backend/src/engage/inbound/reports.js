import { clipText, emailKey } from '@tackline/domain';
import { readFailure } from './failures.js';
import * as phrases from './phrases.js';
import { rawBodyOf, valuesOf } from './signs.js';

const NOTICE_LENGTH = 12_000;

/** Where a report's own text ends and the mail that it returns begins. */
const RETURNED_MAIL =
    /^[\s>|]{0,8}(received: from|return-path:|dkim-signature:|-{2,20}.{0,40}(original message|copy of the message))/im;

/** RFC 5965 feedback that is not the recipient objecting. */
const NO_OBJECTION = ['not-spam', 'auth-failure', 'dkim', 'virus'];

const asComplaint = (message, { reportType, report, subject, answersByHand }) => {
    const [type] = valuesOf(report, 'feedback-type');
    const enclosesMail = /^content-type:\s*message\/rfc822/im.test(message.raw);
    const complains =
        type ||
        reportType === 'feedback-report' ||
        message.has('x-hmxmroriginalrecipient') ||
        message.has('x-apple-unsubscribe') ||
        (enclosesMail && !answersByHand && phrases.COMPLAINT_SUBJECT.test(subject));
    return complains && { kind: 'complaint', optOut: !NO_OBJECTION.includes(type?.toLowerCase()) };
};

/** RFC 8098's read receipts, and RFC 3464's notices of a delivery that worked. */
const asReceipt = (message, { reportType, report, lead, subject }) => {
    const actions = valuesOf(report, 'action');
    const isReceipt =
        reportType === 'disposition-notification' ||
        valuesOf(report, 'disposition').length > 0 ||
        (lead !== subject && phrases.RECEIPT_PREFIX.test(lead)) ||
        (actions.length > 0 && actions.every(each => /^(deliver|relayed|expanded)/i.test(each)));
    return isReceipt && { kind: 'auto_reply', receipt: true };
};

const isBounce = (message, signs) => {
    if (
        signs.reportType?.endsWith('delivery-status') ||
        valuesOf(signs.report, '(?:action|final-recipient)').length > 0 ||
        message.has('x-failed-recipients')
    ) {
        return true;
    }
    // A person may write about a failed delivery, and may be the postmaster. It takes two signs.
    const inSubject = !signs.answersByHand && phrases.FAILURE_SUBJECT.test(signs.subject);
    const inText = phrases.FAILURE_TEXT.test(signs.opening);
    const soundsAway = !inSubject && !inText && phrases.SAYS_AWAY.test(signs.opening.slice(0, 400));
    if (soundsAway || phrases.SAYS_AUTOMATIC.test(signs.lead)) {
        return false;
    }
    const byMachine = signs.noReturnPath || (signs.fromPostmaster && !signs.answersByHand);
    const quotesServer =
        /\b[45]\d\d[ -]|\b[45]\.\d\.\d/.test(signs.opening) && RETURNED_MAIL.test(message.text);
    return (
        signs.fromMailSystem ||
        (byMachine && (inSubject || inText)) ||
        (signs.fromPostmaster && signs.noReturnPath && !signs.autoSubmitted) ||
        (inSubject && signs.autoSubmitted) ||
        (inSubject && inText && (quotesServer || Boolean(message.enclosed)))
    );
};

const describeBounce = (message, { report, subject, opening }) => {
    const beforeReturned = text => text.slice(0, NOTICE_LENGTH).split(RETURNED_MAIL)[0];
    const diagnoses = valuesOf(report, 'diagnostic-code').map(each =>
        each.replace(/^[\w-]+; ?/, ''),
    );
    const notice = beforeReturned(message.text) || beforeReturned(rawBodyOf(message));
    const actions = valuesOf(report, 'action');
    const delayed = actions.length
        ? actions.every(action => /^delayed/i.test(action))
        : phrases.STILL_TRYING.test(`${subject.split(': ')[0]}: ${opening.slice(0, 400)}`);
    const named = [
        ...valuesOf(report, '(?:final|original)-recipient'),
        ...message.header('x-failed-recipients').split(','),
    ];
    return {
        kind: 'bounce',
        ...readFailure([...valuesOf(report, 'status'), ...diagnoses, notice].join('\n'), delayed),
        delayed,
        recipients: named
            .map(each => emailKey(each.replace(/^[\w-]+ ?;|[<>]/g, '')))
            .filter(each => each.includes('@')),
        reason: clipText(diagnoses[0] ?? notice.trim(), 600),
    };
};

/** The verdict on a complaint, a receipt or a bounce; false for any other message. */
export const asReport = (message, signs) =>
    asComplaint(message, signs) ||
    asReceipt(message, signs) ||
    (isBounce(message, signs) && describeBounce(message, signs));
