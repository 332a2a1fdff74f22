import { createFunctions } from '../../backend/src/createFunctions.js';
import { createDevServices } from './services.js';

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
    assignOnPersonaChange,
    matchOnIcpChange,
} = createFunctions(() => createDevServices(process.env));
