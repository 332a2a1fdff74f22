import { onDocumentCreated, onDocumentWritten } from 'firebase-functions/v2/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { OWN_FUNCTIONS } from '@tackline/domain';
import { registry } from './areas.js';
import { runCallable } from './core/callable.js';

const TRIGGER_KINDS = { created: onDocumentCreated, written: onDocumentWritten };

// Unless told otherwise, an instance serves 80 calls at once. Reading a large file takes 0.5 GB.
const SIZES = { previewImport: { memory: '2GiB', concurrency: 2 } };

// Google's front end appends the caller's address. Earlier entries are the caller's own claims.
const addressOf = request => request.get('x-forwarded-for')?.split(',').pop().trim();

const mapValues = (object, change) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, change(value)]));

/** Wraps the areas' handlers as Cloud Functions. Discovery has no settings, so services wait. */
export const createFunctions = (buildServices, options = {}) => {
    let built;
    const services = () => (built ??= buildServices());
    const base = { memory: '1GiB', timeoutSeconds: 120, ...options };

    const serve = (name, input, { auth, rawRequest }) =>
        runCallable(services(), name, auth, input, addressOf(rawRequest)).catch(refusal => {
            throw new HttpsError(refusal.code, refusal.message, refusal.details);
        });

    return {
        api: onCall(base, request => serve(request.data?.name, request.data?.input, request)),
        ...Object.fromEntries(
            OWN_FUNCTIONS.map(name => [
                name,
                onCall({ ...base, ...SIZES[name] }, request => serve(name, request.data, request)),
            ]),
        ),
        ...mapValues(registry.endpoints, run =>
            onRequest(base, (request, response) => run(services(), request, response)),
        ),
        ...mapValues(registry.triggers, ({ on, run, ...trigger }) =>
            TRIGGER_KINDS[on]({ ...base, ...trigger }, event => run(services(), event)),
        ),
        ...mapValues(registry.schedules, ({ minutes, run, ...sizes }) =>
            onSchedule(
                { ...base, ...sizes, timeoutSeconds: 540, schedule: `every ${minutes} minutes` },
                () => run(services()),
            ),
        ),
    };
};
