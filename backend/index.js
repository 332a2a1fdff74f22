import { createFunctions } from './src/createFunctions.js';
import { createServices } from './src/createServices.js';
import { SECRET_NAMES } from './src/core/settings.js';

export const {
    api,
    getSubscription,
    copilotReply,
    billingWebhook,
    runJob,
    matchOnIcpChange,
    sweepJobs,
} = createFunctions(() => createServices(process.env), { secrets: SECRET_NAMES });
