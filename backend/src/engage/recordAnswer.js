import {
    addDays,
    clipText,
    dayOf,
    emailKey,
    isEmail,
    isLiveEnrollment,
    MAX_NAME_LENGTH,
    MAX_SUBJECT_LENGTH,
} from '@tackline/domain';
import { stableId } from '../core/ids.js';
import {
    awaitsReply,
    countInCadence,
    latestEnrollmentOf,
    patchEnrollment,
    prepareReplied,
} from './enrollments.js';
import { readReturnDay } from './inbound/returnDay.js';
import { patchMail, prepareMailActivity, recordSent, stepRecordsOf } from './sendOutcomes.js';
import { heldUntil } from './steps.js';
import { prepareSuppression } from './suppressions.js';
import { addToThread } from './threads.js';

const KEPT_LENGTH = 20_000;
const DAYS_AWAY_IF_UNSAID = 7;

/** A mail shows the last of these that has happened to it. */
const OUTCOMES = [
    'delayed',
    'away',
    'undelivered',
    'bounced',
    'replied',
    'opted_out',
    'unsubscribed',
    'complained',
];
const SUPPRESSING = ['bounced', 'opted_out', 'complained'];
const BOUNCES = ['undelivered', 'bounced'];

/** Gives null for what needs no record, such as a read receipt. */
const outcomeOf = (verdict, to) => {
    if (verdict.kind === 'reply') {
        return verdict.optOut ? 'opted_out' : 'replied';
    }
    if (verdict.kind === 'complaint') {
        return verdict.optOut ? 'complained' : null;
    }
    if (verdict.kind === 'auto_reply') {
        return verdict.receipt ? null : 'away';
    }
    // When an alias forwards to a dead mailbox, the report names that mailbox and not ours.
    const { recipients } = verdict;
    if (verdict.deadAddress && (recipients.length === 0 || recipients.includes(emailKey(to)))) {
        return 'bounced';
    }
    return verdict.delayed ? 'delayed' : 'undelivered';
};

const replyRecord = (context, draft, message, verdict, details) =>
    context.newRecord('replies', {
        ...details,
        kind: verdict.kind,
        open: verdict.kind === 'reply',
        from: clipText(message.from, 254),
        fromName: clipText(message.fromName, MAX_NAME_LENGTH),
        isFromContact: emailKey(message.from) === emailKey(draft.to),
        answerTo: [message.replyTo, message.from].find(isEmail) ?? draft.to,
        subject: clipText(message.subject, MAX_SUBJECT_LENGTH),
        ownText: clipText(verdict.reason || message.ownText || message.text.trim(), KEPT_LENGTH),
        text: clipText(message.text.trim(), KEPT_LENGTH),
        receivedAt: context.now(),
        draftId: draft.id,
        threadId: draft.threadId,
        contactId: draft.contactId ?? null,
        contactName: draft.contactName,
        companyId: draft.companyId ?? null,
    });

const prepareHold = async (context, transaction, enrollment, until) => {
    const cadence = await context.get('cadences', enrollment.cadenceId);
    return () =>
        patchEnrollment(
            context,
            transaction,
            enrollment,
            heldUntil(enrollment, cadence, until, 'away'),
        );
};

/** Reads what an answer bears on, and gives the functions that write its effects. */
const prepareEffects = async (context, transaction, draft, { outcome, returnDay }, message) => {
    const { enrollment: ofMail, cadence } = await stepRecordsOf(context, draft, transaction);
    // An answer to a one-off mail also bears on the cadence that this seller has the prospect in.
    const latest = await latestEnrollmentOf(context, draft.to, transaction);
    const other =
        isLiveEnrollment(latest) && latest.ownerId === draft.ownerId && latest.id !== ofMail?.id;
    const enrollments = [ofMail, other ? latest : null];

    if (BOUNCES.includes(outcome) && !BOUNCES.includes(draft.outcome)) {
        return [() => countInCadence(context, transaction, cadence, 'bounced')];
    }
    if (outcome === 'away') {
        return Promise.all(
            enrollments
                .filter(isLiveEnrollment)
                .map(each => prepareHold(context, transaction, each, returnDay)),
        );
    }
    if (outcome !== 'replied' && outcome !== 'opted_out') {
        return [];
    }
    const first = await context.find('drafts', draft.threadId, transaction);
    const from = `from ${clipText(message.fromName || message.from, MAX_NAME_LENGTH)}`;
    return Promise.all([
        ...enrollments.filter(awaitsReply).map(each => prepareReplied(context, transaction, each)),
        prepareMailActivity(context, transaction, draft, 'got a reply to', from),
        () => addToThread(context, transaction, first, message.messageId),
    ]);
};

const returnDayOf = async (context, { subject, ownText, date }) => {
    const timeZone = context.user?.timeZone ?? 'UTC';
    const writtenOn = dayOf(Math.min(date || Infinity, context.now()), timeZone);
    return (
        (await readReturnDay(ownText, writtenOn)) ??
        (await readReturnDay(subject, writtenOn)) ??
        addDays(writtenOn, DAYS_AWAY_IF_UNSAID)
    );
};

/** Stores an answer to a mail together with all that follows from it, once per message. */
export const recordAnswer = async ({ context, draft: matched, to }, message, verdict) => {
    const outcome = outcomeOf(verdict, to);
    if (matched && matched.state !== 'sent') {
        // Any answer proves that an unconfirmed mail did go out.
        await recordSent(context, matched.id);
    }
    if (!outcome) {
        return;
    }
    const details = {
        outcome,
        returnDay: outcome === 'away' ? await returnDayOf(context, message) : null,
    };
    const ref = context.ref('replies', stableId(message.from, message.messageId || message.raw));

    await context.db.runTransaction(async transaction => {
        if ((await transaction.get(ref)).exists) {
            return;
        }
        const draft = matched && (await context.find('drafts', matched.id, transaction));
        const writes = [
            SUPPRESSING.includes(outcome) &&
                (await prepareSuppression(context, transaction, to, outcome)),
            ...(draft ? await prepareEffects(context, transaction, draft, details, message) : []),
        ];
        writes.filter(Boolean).forEach(write => write());
        if (draft) {
            transaction.create(ref, replyRecord(context, draft, message, verdict, details));
        }
        if (draft && OUTCOMES.indexOf(outcome) > OUTCOMES.indexOf(draft.outcome)) {
            patchMail(context, transaction, draft, { outcome });
        }
    });
};
