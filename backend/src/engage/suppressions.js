import {
    addressIdOf,
    blockedAddressSchema,
    describeSuppression,
    emailKey,
    enrollmentEnding,
    isLiveEnrollment,
    SUPPRESSION_CAUSES,
} from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { latestEnrollmentOf, patchEnrollment } from './enrollments.js';

const WEIGHTIEST_FIRST = Object.keys(SUPPRESSION_CAUSES);

const suppressionOf = (context, email, transaction) =>
    context.find('suppressions', addressIdOf(email), transaction);

export const refuseIfSuppressed = async (context, email) => {
    const suppression = await suppressionOf(context, email);
    if (suppression) {
        throw new Refusal('failed-precondition', describeSuppression(suppression), {
            suppressed: suppression.cause,
        });
    }
};

/** Lists an address without reading. An enrollment that it is in ends at the next try to send. */
export const suppressAddress = (context, writer, email, cause = 'unsubscribed') =>
    writer.set(
        context.ref('suppressions', addressIdOf(email)),
        context.newRecord('suppressions', { email: emailKey(email), cause, ownerId: null }),
    );

/** Reads what it needs, and gives the function that lists an address and ends its enrollment. */
export const prepareSuppression = async (context, transaction, email, cause) => {
    const listed = await suppressionOf(context, email, transaction);
    const enrollment = await latestEnrollmentOf(context, email, transaction);
    return () => {
        if (!listed || WEIGHTIEST_FIRST.indexOf(cause) < WEIGHTIEST_FIRST.indexOf(listed.cause)) {
            suppressAddress(context, transaction, email, cause);
        }
        if (isLiveEnrollment(enrollment)) {
            patchEnrollment(context, transaction, enrollment, enrollmentEnding(cause));
        }
    };
};

export const blockAddress = {
    input: blockedAddressSchema,
    run: (context, { email }) =>
        context.db.runTransaction(async transaction =>
            (await prepareSuppression(context, transaction, email, 'blocked'))(),
        ),
};

export const allowAddress = {
    access: 'teamOwner',
    input: blockedAddressSchema,
    run: (context, { email }) =>
        context.db.runTransaction(async transaction => {
            const listed = await suppressionOf(context, email, transaction);
            if (listed && !SUPPRESSION_CAUSES[listed.cause].liftable) {
                throw new Refusal(
                    'failed-precondition',
                    `${describeSuppression(listed)} That can’t be undone.`,
                );
            }
            transaction.delete(context.ref('suppressions', addressIdOf(email)));
        }),
};
