import { Timestamp } from 'firebase-admin/firestore';
import { Webhook } from 'standardwebhooks';
import * as v from 'valibot';
import { DAY_MS, idField, MINUTE_MS, PLAN_STATUSES } from '@tackline/domain';
import { parseInput } from '../core/callable.js';
import { stableId } from '../core/ids.js';
import { asRefusal, Refusal } from '../core/Refusal.js';
import { writePlan } from './plans.js';

const HTTP_STATUS = {
    unauthenticated: 401,
    'invalid-argument': 400,
    'not-found': 404,
    'already-exists': 409,
};

const CLOCK_SLACK_MS = 5 * MINUTE_MS;
const REMEMBER_MS = 30 * DAY_MS;

const instantField = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform(Date.parse),
    v.finite('That is not a time'),
);

const eventSchema = v.object({
    type: v.literal('plan.changed'),
    timestamp: instantField,
    data: v.pipe(
        v.object({
            teamId: idField(),
            status: v.picklist(PLAN_STATUSES),
            trialEndsAt: v.nullish(instantField),
        }),
        v.check(
            plan => plan.status !== 'trial' || Boolean(plan.trialEndsAt),
            'A trial needs trialEndsAt',
        ),
    ),
});

const verifiedBody = (secret, request) => {
    const webhook = new Webhook(secret);
    try {
        return webhook.verify(request.rawBody, request.headers);
    } catch (error) {
        throw new Refusal('unauthenticated', error.message);
    }
};

const applyOnce = (services, eventId, { timestamp, data }) => {
    // An event dated ahead would outrank every real one until then.
    if (timestamp > services.now() + CLOCK_SLACK_MS) {
        throw new Refusal('invalid-argument', 'The event’s timestamp is in the future.');
    }
    const seen = services.db.collection('billingEvents').doc(stableId(eventId));
    return services.db.runTransaction(async transaction => {
        if ((await transaction.get(seen)).exists) {
            throw new Refusal('already-exists', 'This event has been received before.');
        }
        const applied = await writePlan(services, transaction, { ...data, occurredAt: timestamp });
        transaction.create(seen, { expiresAt: Timestamp.fromMillis(services.now() + REMEMBER_MS) });
        return applied;
    });
};

/** Takes plan changes from the web platform, signed as the Standard Webhooks spec describes. */
export const billingWebhook = async (services, request, response) => {
    try {
        const secret = services.settings.required('BILLING_WEBHOOK_SECRET');
        const event = parseInput(eventSchema, verifiedBody(secret, request));
        response.json({ applied: await applyOnce(services, request.headers['webhook-id'], event) });
    } catch (error) {
        const { code, message } = asRefusal(error, services.logger);
        response.status(HTTP_STATUS[code] ?? 500).json({ error: message });
    }
};
