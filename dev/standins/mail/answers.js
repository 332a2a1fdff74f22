import { randomUUID } from 'node:crypto';
import { addDays, dayOf, formatDay } from '@tackline/domain';

// What a prospect's side might send back for a mail in `sent`. Each gives `{ to, raw }`.

const encoded = text => `=?utf-8?B?${Buffer.from(text).toString('base64')}?=`;

/** A header whose value is null is left out. */
export const messageOf = (headers, text) => ({
    to: headers.To,
    raw: [
        ...Object.entries({
            Date: new Date().toUTCString(),
            'Message-ID': `<${randomUUID()}@prospect.example>`,
            'Content-Type': 'text/plain; charset=utf-8',
            ...headers,
            Subject: encoded(headers.Subject),
        }).flatMap(([name, value]) => (value === null ? [] : `${name}: ${value}`)),
        '',
        ...text.split(/\r?\n/),
    ].join('\r\n'),
});

const answering = mail => ({ From: mail.to, To: mail.answerTo, 'In-Reply-To': mail.messageId });

export const reply = (
    mail,
    { text = 'Good timing. Could you do Thursday at ten?', headers } = {},
) =>
    messageOf(
        { ...answering(mail), Subject: `Re: ${mail.subject.replace(/^Re: /, '')}`, ...headers },
        [
            text,
            `On ${new Date().toUTCString()}, ${mail.from.name} <${mail.from.address}> wrote:`,
            mail.text.trim().replace(/^/gm, '> '),
        ].join('\n\n'),
    );

export const outOfOffice = (
    mail,
    {
        text = `I am away and back on ${formatDay(addDays(dayOf(Date.now(), 'UTC'), 10))}.`,
        headers,
    } = {},
) =>
    messageOf(
        {
            ...answering(mail),
            Subject: `Automatic reply: ${mail.subject}`,
            'Auto-Submitted': 'auto-replied',
            ...headers,
        },
        text,
    );

export const bounce = (
    mail,
    { diagnosis = '550 5.1.1 No such user here', recipient = mail.to } = {},
) => {
    const parts = {
        'text/plain': `Your message to ${recipient} could not be delivered.`,
        'message/delivery-status': [
            'Reporting-MTA: dns; mx.prospect.example\n',
            `Final-Recipient: rfc822; ${recipient}`,
            `Action: ${diagnosis.startsWith('4') ? 'delayed' : 'failed'}`,
            `Status: ${diagnosis.split(' ')[1]}`,
            `Diagnostic-Code: smtp; ${diagnosis}`,
        ].join('\n'),
        'message/rfc822': mail.raw,
    };
    return messageOf(
        {
            From: 'Mail Delivery System <mailer-daemon@prospect.example>',
            To: mail.from.address,
            Subject: 'Undelivered Mail Returned to Sender',
            'Auto-Submitted': 'auto-replied',
            'Content-Type': 'multipart/report; report-type=delivery-status; boundary=part',
        },
        Object.entries(parts)
            .map(([type, content]) => `--part\nContent-Type: ${type}\n\n${content}\n`)
            .concat('--part--')
            .join('\n'),
    );
};
