import { ownWordsOf } from './ownWords.js';

const MAX_HEADER = 20_000;
const MAX_TEXT = 100_000;
const MAX_HTML = 300_000;
const REPORT_PART =
    /^message\/(global-)?(delivery-status|feedback-report|disposition-notification)/;
const ENCLOSED_PART = /^(message\/(rfc822|global(-headers)?)|text\/rfc822-headers)$/;

const textOfHtml = async html => {
    const { convert } = await import('html-to-text');
    return convert(html.slice(0, MAX_HTML), {
        wordwrap: false,
        limits: { maxDepth: 100 },
        selectors: [
            { selector: 'img', format: 'skip' },
            { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
        ],
    });
};

/**
 * A message as plain strings. `header(name)` has a line per value; `report` holds its machine-readable
 * report parts, and `enclosed` the mail that it returns or forwards.
 */
export const parseMessage = async bytes => {
    const { default: PostalMime } = await import('postal-mime');
    const raw = Buffer.from(bytes);
    const mail = await PostalMime.parse(raw, { forceRfc822Attachments: true });
    const parts = pattern =>
        mail.attachments
            .filter(({ mimeType }) => pattern.test(mimeType))
            .map(({ content }) => Buffer.from(content).toString())
            .join('\n')
            .slice(0, MAX_TEXT);
    const valuesOf = name => mail.headers.flatMap(({ key, value }) => (key === name ? value : []));
    const body = mail.text?.trim() ? mail.text : await textOfHtml(mail.html ?? '');
    const text = body.slice(0, MAX_TEXT).replace(/\r\n?/g, '\n');

    return {
        headerNames: mail.headers.map(({ key }) => key),
        has: name => valuesOf(name).length > 0,
        header: name => valuesOf(name).join('\n').slice(0, MAX_HEADER),
        from: mail.from?.address ?? '',
        fromName: mail.from?.name ?? '',
        toName: mail.to?.[0]?.name ?? '',
        replyTo: mail.replyTo?.[0]?.address ?? '',
        subject: (mail.subject ?? '').slice(0, 1000),
        messageId: mail.messageId ?? '',
        date: Date.parse(mail.date),
        text,
        ownText: ownWordsOf(text),
        report: parts(REPORT_PART),
        enclosed: parts(ENCLOSED_PART),
        raw: raw.toString('latin1', 0, MAX_TEXT),
    };
};
