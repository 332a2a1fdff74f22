import assert from 'node:assert/strict';
import { test } from 'node:test';
import { registry } from '../../backend/src/areas.js';
import { Refusal } from '../../backend/src/core/Refusal.js';
import { runJob, startJob, sweepJobs } from '../../backend/src/jobs/runner.js';
import { isolatedServices, newOwner } from '../support/world.js';

const startWith = async count => {
    const owner = await newOwner(
        isolatedServices({ registry: { ...registry, jobs: { count } }, logger: { error() {} } }),
    );
    const id = await startJob(owner, 'count');
    return { owner, run: () => runJob(owner, owner.teamId, id), read: () => owner.get('jobs', id) };
};

test('a job runs each slice once, also with two runners', async () => {
    const seen = [];
    const { run, read } = await startWith((context, { cursor }) => {
        seen.push(cursor);
        return cursor === 2 ? { done: true, result: 'all' } : { cursor: cursor + 1 };
    });
    await Promise.all([run(), run()]);
    assert.deepEqual(seen, [null, 1, 2]);
    assert.equal((await read()).result, 'all');
});

test('the sweep resumes a broken job at its cursor, and gives up in the end', async () => {
    const seen = [];
    const { owner, run, read } = await startWith((context, { cursor }) => {
        seen.push(cursor);
        return cursor ? Promise.reject(new Error('down')) : { cursor: 1 };
    });
    await run();
    for (let round = 0; round < 5; round += 1) {
        await sweepJobs(owner);
    }
    assert.deepEqual(seen, [null, 1, 1, 1, 1]);
    assert.equal((await read()).state, 'failed');
});

test('a refusal fails the job with its message', async () => {
    const { run, read } = await startWith(() => Promise.reject(new Refusal('aborted', 'No rows.')));
    await run();
    assert.equal((await read()).error, 'No rows.');
});
