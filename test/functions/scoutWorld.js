import assert from 'node:assert/strict';
import { DAY_MS } from '@tackline/domain';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { directoryChanged } from '../../backend/src/scout/matching.js';
import { addIcp, allRecords, isolatedServices, newOwner, runJobs } from '../support/world.js';

export const SAILS = {
    id: 'sails',
    name: 'Sail lofts',
    industries: ['Sails'],
    employeeMin: 10,
    employeeMax: null,
    regions: ['Norway'],
    keywords: [],
};

const LAST_WEEK = Date.now() - 7 * DAY_MS;

/** A directory entry that scores 90 for SAILS, with one person and a recent funding signal. */
export const loft = (number, facts) => ({
    name: `Loft ${number}`,
    domain: `loft${number}.example`,
    industry: 'Sails',
    employees: 40,
    region: 'Norway',
    people: [{ name: 'Ines Berg', title: 'VP Operations', email: `ines@loft${number}.example` }],
    signals: [
        { title: 'Raises $2M', url: `https://loft${number}.example/seed`, publishedAt: LAST_WEEK },
    ],
    ...facts,
});

export const lofts = (count, facts) =>
    Array.from({ length: count }, (unused, number) => loft(number, facts));

/** Runs matching to its end, and gives the job. */
export const match = async owner => {
    await directoryChanged(owner);
    const job = (await runJobs(owner)).at(-1);
    assert.equal(job.state, 'done');
    return job;
};

/** The owner of a team that has matched `icp` against a directory of its own. */
export const scoutingTeam = async (directory, { icp = SAILS, ...services } = {}) => {
    const owner = await newOwner(isolatedServices(services));
    await writeDirectory(owner, directory);
    if (icp) {
        await addIcp(owner, icp);
        await match(owner);
    }
    return owner;
};

export const snapshotOf = async owner =>
    Object.fromEntries(
        await Promise.all(
            ['companies', 'contacts', 'opportunities', 'signals'].map(async collection => [
                collection,
                await allRecords(owner, collection),
            ]),
        ),
    );
