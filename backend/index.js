import { registry } from './src/areas.js';
import { createFunctions } from './src/createFunctions.js';
import { createServices } from './src/createServices.js';

export const {
    api,
    getSubscription,
    requestCode,
    verifyCode,
    unsubscribe,
    copilotReply,
    previewImport,
    billingWebhook,
    runJob,
    matchOnIcpChange,
    assignOnPersonaChange,
    readDueFeeds,
    expireSuggestions,
    readInboxes,
    sweepSends,
    sweepJobs,
    sweepUploads,
} = createFunctions(() => createServices(process.env), { secrets: registry.secrets });
