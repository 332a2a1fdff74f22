import { button, element, liveSection, request } from './dom.js';

const ANSWERS = {
    Reply: { kind: 'reply' },
    'Out of office': { kind: 'outOfOffice' },
    Bounce: { kind: 'bounce' },
    'Opt out': { kind: 'reply', text: 'Please take me off your list.' },
};

const answerButtons = ({ messageId }) =>
    Object.entries(ANSWERS).map(([label, answer]) =>
        button(label, async () => {
            await request('mail/answer', { messageId, ...answer });
            await request('mail/read', {});
        }),
    );

/** The text, with its links to this machine made live. */
const linked = text =>
    text
        .split(/(http:\/\/127\.0\.0\.1:\d+\/\S*)/)
        .map((part, index) =>
            index % 2 ? Object.assign(element('a', part), { href: part, target: '_blank' }) : part,
        );

liveSection('mail', 'mail/sent', mail => [
    element('strong', mail.subject),
    element('p', `${mail.from.name} → ${mail.to}`),
    element('pre', ...linked(mail.text)),
    ...(mail.messageId.startsWith('<tl-') ? answerButtons(mail) : []),
]);
