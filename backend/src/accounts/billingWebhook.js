import { Webhook } from 'standardwebhooks';
import * as v from 'valibot';
import { idField, PLAN_STATUSES } from '@tackline/domain';
import { parseInput } from '../core/callable.js';
import { asRefusal, Refusal } from '../core/Refusal.js';
import { applyPlan } from './plans.js';

const HTTP_STATUS = { unauthenticated: 401, 'invalid-argument': 400, 'not-found': 404 };

const instantField = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse));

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

/** Takes plan changes from the web platform, signed as the Standard Webhooks spec describes. */
export const billingWebhook = async (services, request, response) => {
    try {
        const secret = services.settings.required('BILLING_WEBHOOK_SECRET');
        const { timestamp, data } = parseInput(eventSchema, verifiedBody(secret, request));
        response.json({ applied: await applyPlan(services, { ...data, occurredAt: timestamp }) });
    } catch (error) {
        const { code, message } = asRefusal(error, services.logger);
        response.status(HTTP_STATUS[code] ?? 500).json({ error: message });
    }
};
