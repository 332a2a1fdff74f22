import { randomBytes } from 'node:crypto';
import { contextFor, createContext } from '../core/context.js';

// Each attempt to send gets a random token. It is in the Message-ID, the reply address and the
// unsubscribe link, and its document leads back to the team and the mail.

const TOKEN = /tl-([0-9a-f]{32})@/g;

export const newMailToken = () => randomBytes(16).toString('hex');

export const mailTokens = ({ db }) => db.collection('mailTokens');

export const messageIdFor = (token, from) => `<tl-${token}@${from.split('@')[1]}>`;

export const replyAddressFor = (token, from) => from.replace('@', `+tl-${token}@`);

export const tokensIn = text =>
    Array.from(text.toLowerCase().matchAll(TOKEN), ([, token]) => token);

/** The address that a token's mail went `to`, its `draft` if that is left, and the sender's context. */
export const mailOfToken = async (services, token) => {
    const entry = (await mailTokens(services).doc(token).get()).data();
    if (!entry) {
        return null;
    }
    const { teamId, draftId, to } = entry;
    const draft = await createContext(services, { teamId }).find('drafts', draftId);
    return { to, draft, context: await contextFor(services, teamId, draft?.ownerId) };
};
