import { readFileSync } from 'node:fs';
import { after } from 'node:test';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { isolatedServices } from '../support/world.js';

// An empty project under the rules: `services` reach it as the server, `environment` as a client.

setLogLevel('silent');

export const services = isolatedServices();
export const rules = readFileSync(
    new URL('../../backend/firestore.rules', import.meta.url),
    'utf8',
);
export const environment = await initializeTestEnvironment({
    projectId: services.db.projectId,
    firestore: { rules },
});

after(() => environment.cleanup());
