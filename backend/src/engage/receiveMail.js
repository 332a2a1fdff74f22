import { DAY_MS, emailKey, HOUR_MS, isEmail, isLiveEnrollment } from '@tackline/domain';
import { contextFor } from '../core/context.js';
import { classifyMessage } from './classifyInbound.js';
import { latestEnrollmentOf } from './enrollments.js';
import { parseMessage } from './inbound/parseMessage.js';
import { mailOfToken, tokensIn } from './mailTokens.js';
import { recordAnswer } from './recordAnswer.js';

const MAX_TOKENS = 5;

/** For this long after the last step, any mail from the prospect is taken as an answer to it. */
const ANSWER_WINDOW_MS = 30 * DAY_MS;

/** The tokens of our mail that a message answers, likeliest first. Reports quote it instead. */
const answeredTokens = (message, kind) => {
    const { header, raw, text, enclosed } = message;
    const isReport = kind === 'bounce' || kind === 'complaint';
    const tokens = [
        ...tokensIn(header('in-reply-to')),
        ...tokensIn(['to', 'cc', 'delivered-to', 'x-original-to'].map(header).join()),
        ...tokensIn(header('references')).reverse(),
        ...(isReport ? tokensIn([enclosed, text, raw].join()) : []),
    ];
    return [...new Set(tokens)].slice(0, MAX_TOKENS);
};

const matchByToken = async (services, tokens, mailbox) => {
    for (const token of tokens) {
        const match = await mailOfToken(services, token);
        if (match && (!mailbox || match.draft?.ownerId === mailbox.id)) {
            return match;
        }
    }
    return null;
};

const matchBySender = async (services, { from, date }, mailbox) => {
    const context = await contextFor(services, mailbox.teamId, mailbox.id);
    const enrollment = await latestEnrollmentOf(context, from);
    const draft =
        enrollment?.ownerId === mailbox.id &&
        !(date < enrollment.createdAt - HOUR_MS) &&
        enrollment.lastMailId &&
        (await context.find('drafts', enrollment.lastMailId));
    return draft &&
        (isLiveEnrollment(enrollment) || draft.sentAt > services.now() - ANSWER_WINDOW_MS)
        ? { context, draft, to: draft.to }
        : null;
};

/**
 * Records a message if it answers our outreach, and keeps nothing of any other. `mailbox` is the
 * seller's own that it came to, or null for the inbox that all teams share.
 */
export const receiveMail = async (services, bytes, mailbox) => {
    const message = await parseMessage(bytes);
    const verdict = classifyMessage(message);
    const from = emailKey(message.from);
    const isOurOwn =
        tokensIn(message.messageId).length > 0 || from === emailKey(mailbox?.address ?? '-');
    if (verdict.kind === 'reply' && isOurOwn) {
        return;
    }
    const match =
        (await matchByToken(services, answeredTokens(message, verdict.kind), mailbox)) ??
        (mailbox && isEmail(from) && (await matchBySender(services, message, mailbox)));
    if (match) {
        await recordAnswer(match, message, verdict);
    }
};
