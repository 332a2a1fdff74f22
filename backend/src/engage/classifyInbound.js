import { clipText, emailKey, foldText } from '@tackline/domain';
import { readFailure } from './inbound/failures.js';
import { parseMessage } from './inbound/parseMessage.js';
import * as phrases from './inbound/phrases.js';

const OPENING_LENGTH = 1500;
const NOTICE_LENGTH = 12_000;

/** Where a report's own text ends and the mail that it returns begins. */
const RETURNED_MAIL = /^[\s>|]{0,8}(received: from|return-path:|dkim-signature:|-{2,20}.{0,40}(original message|copy of the message))/im;

/** Headers that responders set in place of RFC 3834's Auto-Submitted. */
const RESPONDER_HEADERS = [
    'x-autoreply',
    'x-autorespond',
    'x-autoresponder',
    'x-autoresponse',
    'x-auto-reply',
    'x-autoreply-from',
    'x-mail-autoreply',
    'x-vacation',
];

/** RFC 5965 feedback that is not the recipient objecting. */
const NO_OBJECTION = ['not-spam', 'auth-failure', 'dkim', 'virus'];

const flatten = text => foldText(text).replace(/\s+/g, ' ').trim();

/** The values of a field in a report's header-like lines. */
const valuesOf = (report, name) =>
    Array.from(report.matchAll(new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'gim')), ([, value]) =>
        value.replace(/\s+/g, ' ').trim(),
    );

/** The signs that the verdicts below weigh. */
const signsOf = message => {
    const { header, has } = message;
    const contentType = header('content-type').toLowerCase();
    const isReport = contentType.startsWith('multipart/report');
    const subject = flatten(message.subject);
    const senders = [message.from, message.fromName].map(flatten);
    return {
        subject,
        opening: flatten(message.ownText.slice(0, OPENING_LENGTH)),
        reportType: isReport ? (contentType.match(/report-type="?([\w-]+)/)?.[1] ?? '') : null,
        // A report with broken MIME boundaries still has its fields in the raw text.
        report: message.report || (isReport ? message.raw.replace(/^[^]*?\n\r?\n/, '') : ''),
        answersByHand: phrases.REPLY_PREFIX.test(subject),
        fromMailSystem: senders.some(sender => phrases.MAIL_SYSTEM.test(sender)),
        fromPostmaster: senders.some(sender => phrases.POSTMASTER.test(sender)) || !message.from,
        noReturnPath: has('return-path') && /^<?(>|$|mailer-daemon)/i.test(header('return-path')),
        autoSubmitted: /^auto-(?!forwarded)/i.test(header('auto-submitted')),
    };
};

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
const asReceipt = (message, { reportType, report }) => {
    const actions = valuesOf(report, 'action');
    const isReceipt =
        reportType === 'disposition-notification' ||
        valuesOf(report, 'disposition').length > 0 ||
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
    const responder = phrases.SAYS_AUTOMATIC.test(signs.subject) || phrases.SAYS_AWAY.test(signs.opening);
    if (responder && !inText) {
        return false;
    }
    const byMachine = signs.noReturnPath || (signs.fromPostmaster && !signs.answersByHand);
    const quotesServer = /\b[45]\d\d[ -]|\b[45]\.\d\.\d/.test(signs.opening) && RETURNED_MAIL.test(message.text);
    return (
        signs.fromMailSystem ||
        (byMachine && (inSubject || inText)) ||
        (signs.fromPostmaster && signs.noReturnPath && !signs.autoSubmitted) ||
        (inSubject && inText && (signs.autoSubmitted || quotesServer || Boolean(message.enclosed)))
    );
};

const describeBounce = (message, { report, subject, opening }) => {
    const beforeReturned = text => text.slice(0, NOTICE_LENGTH).split(RETURNED_MAIL)[0];
    const diagnoses = valuesOf(report, 'diagnostic-code').map(each => each.replace(/^[\w-]+; ?/, ''));
    const notice = beforeReturned(message.text) || beforeReturned(message.raw.replace(/^[^]*?\n\r?\n/, ''));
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

const isAutomatic = ({ header, has, text, ownText }, signs) => {
    const { subject, opening, answersByHand } = signs;
    const precedence = (header('precedence') || header('x-precedence')).toLowerCase();
    if (
        signs.autoSubmitted ||
        RESPONDER_HEADERS.some(name => has(name) && !/^(no|false)$/i.test(header(name))) ||
        /reply/i.test(header('x-autogenerated')) ||
        /^autoresponder/im.test(header('delivered-to')) ||
        // A group address relays people's own mail as "bulk".
        (/^(auto[-_]reply|bulk|junk)/.test(precedence) && !has('list-id'))
    ) {
        return true;
    }
    // What follows the first colon is our own subject, and a person's "Re:" outranks what it precedes.
    const lead = answersByHand ? '' : subject.split(':')[0];
    const tail = subject.match(/[([]([^()[\]]{1,40})[)\]]$/)?.[1] ?? '';
    if (lead === 'auto' || phrases.SAYS_AUTOMATIC.test(lead) || tail.match(phrases.SAYS_AUTOMATIC)?.[0] === tail) {
        return true;
    }
    if (phrases.ADMITS_AUTOMATIC.test(opening.slice(0, 200))) {
        return true;
    }
    // People mention holidays too, so the wording counts only beside a second sign.
    const awayInSubject = phrases.SAYS_AWAY.test(`${lead} ${tail}`);
    const awayInText = phrases.SAYS_AWAY.test(opening.slice(0, 400));
    const asks = `${lead} ${opening}`.includes('? ') || opening.endsWith('?');
    const quotes = ownText.length * 2 < text.trim().length;
    const isFormLetter = !has('in-reply-to') && phrases.COVERS_ABSENCE.test(opening);
    const labelsOurSubject = awayInSubject && subject.includes(':') && lead.length < 30;
    return (
        (signs.noReturnPath && (awayInSubject || awayInText)) ||
        (labelsOurSubject && !asks) ||
        (awayInText && !asks && !quotes && (awayInSubject || isFormLetter))
    );
};

const asksToStop = ({ ownText }, { subject }) => {
    const lines = foldText(ownText.slice(0, 600))
        .split('\n')
        .map(line => line.trim())
        .filter(Boolean);
    // Further down, a lone "Unsubscribe" is the sender's own footer.
    return (
        [subject.replace(phrases.REPLY_PREFIX, '').trim(), ...lines.slice(0, 2)].some(line =>
            phrases.OPT_OUT_WORD.test(line),
        ) || [...lines, lines.join(' ')].some(line => phrases.OPT_OUT_REQUEST.test(line))
    );
};

/** The verdict on a message from `parseMessage`. Whatever shows no sign of a machine is a reply. */
export const classifyMessage = message => {
    const signs = signsOf(message);
    return {
        permanent: false,
        ...(asComplaint(message, signs) ||
            asReceipt(message, signs) ||
            (isBounce(message, signs) && describeBounce(message, signs)) ||
            (isAutomatic(message, signs) && { kind: 'auto_reply', receipt: false }) || {
                kind: 'reply',
                optOut: asksToStop(message, signs),
            }),
    };
};

/**
 * Tells what a message is: `kind` is 'reply', 'auto_reply', 'bounce' or 'complaint'.
 *
 * A bounce says whether it is `permanent`, a `deadAddress` or only `delayed`, for which
 * `recipients`, and its `reason`. A reply or complaint says whether it is an `optOut`, and an
 * automatic reply whether it is a mere `receipt`.
 */
export const classifyInbound = async bytes => classifyMessage(await parseMessage(bytes));
