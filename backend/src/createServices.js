import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { registry } from './areas.js';
import { createSettings } from './core/settings.js';

const firebaseApp = () => getApps()[0] ?? initializeApp();

const BUILDERS = {
    db: () => getFirestore(firebaseApp()),
    auth: () => getAuth(firebaseApp()),
    ...registry.services,
};

/**
 * Everything outside the process that handlers use. Each is built from `environment` on first
 * use, so a missing setting fails only what needs it. An entry may hand in its own.
 */
export const createServices = (environment, handedIn = {}) => {
    const settings = createSettings(environment);
    const services = { settings, registry, logger, now: Date.now, ...handedIn };
    for (const [name, build] of Object.entries(BUILDERS)) {
        if (!(name in services)) {
            let built;
            Object.defineProperty(services, name, {
                get: () => (built ??= build(settings, services)),
            });
        }
    }
    return services;
};
