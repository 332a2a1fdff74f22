import { Refusal } from '../core/Refusal.js';
import { replyAddressFor } from './mailTokens.js';

/** What the law and the large mailbox providers ask of cadence mail: CAN-SPAM and RFC 8058. */
const cadenceParts = async (context, token) => {
    const team = await context.find('teams', context.teamId);
    if (!team.postalAddress?.trim()) {
        throw new Refusal(
            'failed-precondition',
            'Cadence mail has to carry your company’s postal address. Add it first.',
        );
    }
    const link = `${context.settings.httpUrl('UNSUBSCRIBE_URL')}?token=${token}`;
    const address = team.postalAddress.trim().replace(/,?\s*\n\s*/g, ', ');
    return {
        footer: `${team.name}, ${address}\nUnsubscribe: ${link}`,
        headers: {
            'List-Unsubscribe': { prepared: true, value: `<${link}>` },
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        },
    };
};

/** The message for a claimed draft. It is plain text, so nothing in it needs escaping. */
export const composeMail = async (context, draft, token) => {
    const { footer, headers } = draft.step ? await cadenceParts(context, token) : {};
    const signature = context.user.signature?.trim() ?? '';
    return {
        senderName: context.user.name,
        to: { name: '', address: draft.to },
        replyTo: draft.fromOwnMailbox
            ? undefined
            : { name: context.user.name, address: replyAddressFor(token, draft.from) },
        subject: draft.subject,
        text: [draft.body, !draft.body.endsWith(signature) && signature, footer]
            .filter(Boolean)
            .join('\n\n'),
        messageId: draft.messageId,
        inReplyTo: draft.references.at(-1),
        references: draft.references.join(' ') || undefined,
        headers,
    };
};
