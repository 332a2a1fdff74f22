import { clipText, emailKey } from '@tackline/domain';
import { quotesStatus, readFailure } from './failures.js';
import * as phrases from './phrases.js';
import { rawBodyOf, valuesOf } from './signs.js';

const NOTICE_LENGTH = 12_000;

/** Where a report's own text ends and the mail that it returns begins. */
const RETURNED_MAIL =
    /^[\s>|]{0,8}(received: from|return-path:|dkim-signature:|-{2,20}.{0,40}(original message|returned m(ail|essage)|copy of the message))/im;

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

/** RFC 8098's read receipts, RFC 3464's notices of a delivery that worked, and their like. */
const asReceipt = (message, signs) => {
    const { reportType, report, lead, subject } = signs;
    const actions = valuesOf(report, 'action');
    const [disposition] = valuesOf(report, 'disposition');
    // RFC 5429: a server's filter refuses a mail by reporting it as deleted.
    const refused = signs.fromMailSystem && /deleted/i.test(disposition);
    const labelled = lead !== subject ? !signs.greetsUs && !signs.converses : signs.fromMailSystem;
    const isReceipt = actions.length
        ? actions.every(each => /^(deliver|relayed|expanded)/i.test(each))
        : reportType === 'disposition-notification' ||
          Boolean(disposition) ||
          (labelled && phrases.RECEIPT_PREFIX.test(lead));
    return isReceipt && !refused && { kind: 'auto_reply', receipt: true };
};

const isBounce = (message, signs) => {
    const { lead, opening, notice, answersByHand } = signs;
    if (
        signs.reportType?.endsWith('delivery-status') ||
        valuesOf(signs.report, '(?:action|final-recipient)').length > 0 ||
        message.has('x-failed-recipients')
    ) {
        return true;
    }
    const inLabel = signs.labels.some(label => phrases.FAILURE_SUBJECT.test(label));
    const inSubject = inLabel || (!answersByHand && phrases.FAILURE_SUBJECT.test(signs.subject));
    const inText = phrases.FAILURE_TEXT.test(notice) || phrases.NO_SUCH_MAILBOX.test(notice);
    const soundsAway = signs.fromResponder || phrases.SAYS_AWAY.test(opening.slice(0, 400));
    if (
        phrases.SAYS_AUTOMATIC.test(lead) ||
        (!inLabel && (phrases.SAYS_AWAY.test(lead) || (soundsAway && !inText)))
    ) {
        return false;
    }
    if (signs.fromMailSystem) {
        return !answersByHand || inText || signs.noReturnPath;
    }
    if (signs.noReturnPath) {
        return inSubject || inText || (signs.fromPostmaster && !signs.autoSubmitted);
    }
    // A person may write about a failed delivery, and may be the postmaster. It takes two signs.
    const fromRole = signs.fromPostmaster || signs.fromNoReply;
    const namesAddress = inText && notice.slice(0, 400).includes('@');
    const quotesServer = namesAddress && quotesStatus(opening);
    const returnsMail = RETURNED_MAIL.test(message.text) || Boolean(message.enclosed);
    const readsAsNotice =
        (fromRole && (inSubject || quotesServer || (inText && !answersByHand))) ||
        (inSubject && inText && returnsMail) ||
        (inLabel && namesAddress && !phrases.FIRST_PERSON.test(opening));
    return (
        (inLabel && signs.autoSubmitted) || (readsAsNotice && !signs.greetsUs && !signs.converses)
    );
};

const describeBounce = (message, { report, lead, opening }) => {
    const beforeReturned = text => text.slice(0, NOTICE_LENGTH).split(RETURNED_MAIL)[0];
    const diagnoses = valuesOf(report, 'diagnostic-code').map(each =>
        each.replace(/^[\w-]+; ?/, ''),
    );
    const notice = beforeReturned(message.text) || beforeReturned(rawBodyOf(message));
    const actions = valuesOf(report, 'action');
    const delayed = actions.length
        ? actions.every(action => /^delayed/i.test(action))
        : phrases.STILL_TRYING.test(`${lead}: ${opening.slice(0, 400)}`);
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
