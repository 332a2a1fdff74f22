import { setTimeout as sleep } from 'node:timers/promises';
import { isJobActive } from '@tackline/domain';
import { runJob } from '../../backend/src/jobs/runner.js';

/** Runs a job here, or waits for the trigger if that claimed it first. */
export const finishJob = async (person, id) => {
    await runJob(person, person.teamId, id);
    while (isJobActive(await person.find('jobs', id))) {
        await sleep(100);
    }
};
