import { FieldValue } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
    activityAbout,
    clipText,
    idField,
    MAX_NAME_LENGTH,
    MINUTE_MS,
    recordOf,
} from '@tackline/domain';
import { workThrough } from '../core/workThrough.js';
import { countInCadence, patchEnrollment } from './enrollments.js';
import { readFailure } from './inbound/failures.js';
import { describeMailProblem } from './mailProblems.js';
import { mailOfToken, mailTokens, tokensIn } from './mailTokens.js';
import { closeRepliesIn } from './replies.js';
import { afterStep } from './steps.js';
import { prepareSuppression } from './suppressions.js';
import { addToThread } from './threads.js';

/** Longer than a Function may run, so a mail that is still "sending" after it has no sender. */
export const SEND_LEASE_MS = 3 * MINUTE_MS;

const UNCONFIRMED =
    'The mail server never confirmed this mail, so it may or may not have gone out.';
const DEALS_PER_CONTACT = 20;
const SWEEP_SIZE = 1000;

/** A reopened draft `mayHaveGone` on its earlier try, until an answer or the seller settles it. */
const isInDoubt = ({ state, mayHaveGone }) => state === 'unknown' || Boolean(mayHaveGone);

export const patchMail = (context, writer, draft, fields) =>
    writer.update(context.ref('drafts', draft.id), context.serverPatch('drafts', draft, fields));

const endLease = (context, writer, token) =>
    writer.update(mailTokens(context).doc(token), { sendingUntil: FieldValue.delete() });

/** The `enrollment` and `cadence` of a mail that went out as a step. */
export const stepRecordsOf = async (context, draft, transaction) =>
    draft.step
        ? {
              enrollment: await context.find('enrollments', draft.enrollmentId, transaction),
              cadence: await context.find('cadences', draft.cadenceId),
          }
        : {};

const dealsOf = async (context, { opportunityId, contactId }, transaction) => {
    const withContact = () =>
        context
            .collection('opportunities')
            .where('contactIds', 'array-contains', contactId)
            .limit(DEALS_PER_CONTACT)
            .get();
    const found = contactId && !opportunityId ? (await withContact()).docs.map(recordOf) : [];
    const ids = [opportunityId, ...found.map(deal => deal.open && deal.id)].filter(Boolean);
    return (await context.findAll('opportunities', ids, transaction)).filter(Boolean);
};

/** Reads what it needs, and gives the function that logs a mail and marks its deals as worked. */
export const prepareMailActivity = async (context, transaction, draft, verb, detail) => {
    const deals = await dealsOf(context, draft, transaction);
    return () => {
        const target = { ...draft, name: clipText(draft.subject, MAX_NAME_LENGTH) };
        context.logActivity(transaction, activityAbout(verb, 'draft', target, detail));
        for (const deal of deals) {
            transaction.update(
                context.ref('opportunities', deal.id),
                context.serverPatch('opportunities', deal, { lastActivityAt: context.now() }),
            );
        }
    };
};

/**
 * Marks a mail as sent, moves its enrollment on, and takes the replies that it answers off Today. A
 * second call changes nothing.
 */
export const recordSent = (context, draftId) =>
    context.db.runTransaction(async transaction => {
        const draft = await context.get('drafts', draftId, transaction);
        if (draft.state !== 'sending' && !isInDoubt(draft)) {
            return { state: draft.state, error: draft.error ?? null };
        }
        const { enrollment, cadence } = await stepRecordsOf(context, draft, transaction);
        const first = await context.find('drafts', draft.threadId, transaction);
        const to = `to ${draft.contactName || draft.to}`;
        const logActivity = await prepareMailActivity(context, transaction, draft, 'sent', to);
        if (!draft.step && draft.threadId !== draft.id) {
            await closeRepliesIn(context, transaction, draft.threadId, draft.updatedAt);
        }

        const result = { state: 'sent', error: null };
        patchMail(context, transaction, draft, {
            ...result,
            sentAt: draft.updatedAt,
            mayHaveGone: false,
        });
        endLease(context, transaction, tokensIn(draft.messageId)[0]);
        addToThread(context, transaction, first, draft.messageId);
        logActivity();
        if (enrollment) {
            patchEnrollment(context, transaction, enrollment, {
                ...afterStep(context, enrollment, cadence, draft.step),
                firstMail: enrollment.firstMail ?? { id: draft.threadId, subject: draft.subject },
                lastMailId: draft.id,
            });
            countInCadence(context, transaction, cadence, 'sent');
        }
        return result;
    });

/** Keeps the draft with the reason. An address that the server calls dead is suppressed. */
export const recordFailure = (context, claimed, error) =>
    context.db.runTransaction(async transaction => {
        const draft = await context.get('drafts', claimed.id, transaction);
        if (draft.state !== 'sending' || draft.messageId !== claimed.messageId) {
            return { state: draft.state, error: draft.error };
        }
        const { enrollment, cadence } = await stepRecordsOf(context, draft, transaction);
        const dead = error.command === 'RCPT TO' && readFailure(error.response ?? '').deadAddress;
        const cause = dead ? 'bounced' : error.details?.suppressed;
        if (cause) {
            (await prepareSuppression(context, transaction, draft.to, cause))();
        }
        if (dead) {
            countInCadence(context, transaction, cadence, 'bounced');
        }
        const result = error.unconfirmed
            ? { state: 'unknown', error: UNCONFIRMED }
            : { state: 'failed', error: describeMailProblem(error) };
        patchMail(context, transaction, draft, result);
        endLease(context, transaction, tokensIn(draft.messageId)[0]);
        if (enrollment) {
            patchEnrollment(context, transaction, enrollment, { problem: result });
        }
        return result;
    });

/** The seller's decision on an unconfirmed mail: it went out, or it is a draft again. */
export const settleDraft = {
    input: v.object({ draftId: idField(), wasSent: v.boolean() }),
    run: async (context, { draftId, wasSent }) => {
        const undecided = await context.db.runTransaction(async transaction => {
            const draft = await context.getOwned('drafts', draftId, transaction);
            const { enrollment } = await stepRecordsOf(context, draft, transaction);
            if (draft.state === 'unknown' && !wasSent) {
                patchMail(context, transaction, draft, {
                    state: 'draft',
                    error: null,
                    mayHaveGone: true,
                });
                if (enrollment) {
                    patchEnrollment(context, transaction, enrollment, { problem: null });
                }
            }
            return isInDoubt(draft);
        });
        if (undecided && wasSent) {
            await recordSent(context, draftId);
        }
    },
};

/** Hands the seller each mail whose sender died halfway. */
export const sweepSends = async services => {
    const { docs } = await mailTokens(services)
        .where('sendingUntil', '<=', services.now())
        .limit(SWEEP_SIZE)
        .get();
    await workThrough(services, docs, { atOnce: 20 }, async ({ id: token }) => {
        const { context, draft } = await mailOfToken(services, token);
        if (draft?.messageId?.includes(token)) {
            await recordFailure(context, draft, { unconfirmed: true });
        }
        await endLease(services, services.db.batch(), token).commit();
    });
};
