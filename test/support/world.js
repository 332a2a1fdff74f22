import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Firestore } from 'firebase-admin/firestore';
import { isJobActive, recordOf } from '@tackline/domain';
import { runJob } from '../../backend/src/jobs/runner.js';
import { createDevServices } from '../../dev/functions/services.js';
import { createOwner, createSeller } from '../../dev/seed/records.js';
import { aimAtStack } from '../../dev/stack/environment.js';
import { ports } from './ports.js';

export {
    addCompany,
    addContact,
    addDeal,
    addIcp,
    addRecord,
    setPlan,
} from '../../dev/seed/records.js';

aimAtStack(ports);

export const unique = () => randomUUID().slice(0, 8);

/** The backend's services on the project that the browser uses, where triggers fire. */
export const sharedServices = () => createDevServices(process.env);

/**
 * The backend's services on an empty Firestore project of their own, where no trigger fires.
 * `settings` override the stand-ins' settings; anything else replaces that service.
 */
export const isolatedServices = ({ settings, ...handedIn } = {}) =>
    createDevServices(
        { ...process.env, ...settings },
        {
            db: new Firestore({ projectId: `demo-${unique()}` }),
            logger: { ...console, info() {}, warn() {} },
            ...handedIn,
        },
    );

export const newLogin = () => ({ email: `${unique()}@seller.example`, password: randomUUID() });

/** The owner of a new team with an active plan. See dev/seed/records.js for what a person is. */
export const newOwner = (services, details) =>
    createOwner(services, {
        ...newLogin(),
        name: 'Ada Keel',
        companyName: 'Keelworks',
        timeZone: 'UTC',
        ...details,
    });

export const newSeller = (owner, details) =>
    createSeller(owner, { ...newLogin(), name: 'Ben Sheet', ...details });

export const allRecords = async (person, collection) =>
    (await person.collection(collection).get()).docs.map(recordOf);

/** Runs the team's waiting jobs, and those that they start, as the trigger would. */
export const runJobs = async (person, tried = []) => {
    const jobs = (await allRecords(person, 'jobs')).sort((a, b) => a.createdAt - b.createdAt);
    const next = jobs.find(job => isJobActive(job) && !tried.includes(job.id));
    if (!next) {
        return jobs;
    }
    await runJob(person, person.teamId, next.id);
    return runJobs(person, [...tried, next.id]);
};

/** Repeats `check` until it no longer throws, and gives its result. */
export const eventually = async (check, limitMs = 45_000) => {
    const deadline = Date.now() + limitMs;
    for (;;) {
        try {
            return await check();
        } catch (error) {
            if (Date.now() > deadline) {
                throw error;
            }
            await sleep(150);
        }
    }
};
