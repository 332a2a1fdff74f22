import { billingWebhook } from './billingWebhook.js';
import { getSubscription } from './plans.js';
import { completeSignUp } from './signUp.js';

export default {
    callables: { completeSignUp, getSubscription },
    endpoints: { billingWebhook },
    secrets: ['BILLING_WEBHOOK_SECRET'],
    expiring: ['rateCounters'],
};
