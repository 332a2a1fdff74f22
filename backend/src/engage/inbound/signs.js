import { foldText } from '@tackline/domain';
import * as phrases from './phrases.js';

const OPENING_LENGTH = 1500;

const flatten = text => foldText(text).replace(/\s+/g, ' ').trim();

export const rawBodyOf = ({ raw }) => raw.replace(/^[^]*?\n\r?\n/, '');

/** The values of a field in a report's header-like lines. */
export const valuesOf = (report, name) =>
    Array.from(
        report.matchAll(new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'gim')),
        ([, value]) => value.replace(/\s+/g, ' ').trim(),
    );

/** The signs that the verdicts on a message weigh. */
export const signsOf = message => {
    const { header, has } = message;
    const contentType = header('content-type').toLowerCase();
    const isReport = contentType.startsWith('multipart/report');
    const subject = flatten(message.subject);
    const answersByHand = phrases.REPLY_PREFIX.test(subject);
    const senders = [message.from, message.fromName].map(flatten);
    return {
        subject,
        opening: flatten(message.ownText.slice(0, OPENING_LENGTH)),
        reportType: isReport ? (contentType.match(/report-type="?([\w-]+)/)?.[1] ?? '') : null,
        // A report with broken MIME boundaries still has its fields in the raw text.
        report: message.report || (isReport ? rawBodyOf(message) : ''),
        answersByHand,
        // What follows the first colon is our own subject, and a person's "Re:" outranks the rest.
        lead: answersByHand ? '' : subject.split(':')[0].trim(),
        fromMailSystem: senders.some(sender => phrases.MAIL_SYSTEM.test(sender)),
        fromPostmaster: senders.some(sender => phrases.POSTMASTER.test(sender)) || !message.from,
        noReturnPath: has('return-path') && /^<?(>|$|mailer-daemon)/i.test(header('return-path')),
        autoSubmitted: /^auto-(?!forwarded)/i.test(header('auto-submitted')),
    };
};
