import { aimAtStack } from './stack/environment.js';
import { DEV_PORTS, isListening } from './stack/ports.js';

// With no project named, the operator's commands work on what `npm run dev` is running.
if (!process.env.GOOGLE_CLOUD_PROJECT) {
    if (!(await isListening(DEV_PORTS.firestore))) {
        console.error('Start `npm run dev` first, or name a deployment in GOOGLE_CLOUD_PROJECT.');
        process.exit(1);
    }
    aimAtStack(DEV_PORTS);
}

await import('../backend/admin/cli.js');
