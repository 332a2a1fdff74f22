import { randomUUID } from 'node:crypto';
import express from 'express';
import { Webhook } from 'standardwebhooks';
import { DAY_MS, recordOf } from '@tackline/domain';

// Plays the web platform, which tells the backend of plan changes by a signed webhook.

const SECRET = `whsec_${Buffer.from('the dev page signs with this').toString('base64')}`;
const TRIAL_DAYS = 14;

/** The headers and body of a signed plan change. */
export const signedPlanEvent = ({ teamId, status, at = new Date(), secret = SECRET }) => {
    const id = randomUUID();
    const now = new Date();
    const trialEndsAt = status === 'trial' ? new Date(at.getTime() + TRIAL_DAYS * DAY_MS) : null;
    const body = JSON.stringify({
        type: 'plan.changed',
        timestamp: at,
        data: { teamId, status, trialEndsAt },
    });
    const headers = {
        'content-type': 'application/json',
        'webhook-id': id,
        'webhook-timestamp': String(Math.floor(now / 1000)),
        'webhook-signature': new Webhook(secret).sign(id, now, body),
    };
    return { method: 'POST', headers, body };
};

export default {
    name: 'billing',
    settings: () => ({
        BILLING_WEBHOOK_SECRET: SECRET,
        ACCOUNT_CODE_SECRET: 'the local stack hashes codes with this',
    }),
    start: ({ router, services, functionsUrl }) => {
        router.get('/teams', async (request, response) => {
            const { docs } = await services.db
                .collection('teams')
                .orderBy('createdAt', 'desc')
                .limit(50)
                .get();
            response.json(docs.map(recordOf));
        });
        router.post('/plan', express.json(), async ({ body: { teamId, status } }, response) => {
            const answer = await fetch(
                `${functionsUrl}/billingWebhook`,
                signedPlanEvent({ teamId, status }),
            );
            response.status(answer.status).json(await answer.json());
        });
    },
};
