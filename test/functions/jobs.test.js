import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS } from '@tackline/domain';
import { registry } from '../../backend/src/areas.js';
import { Refusal } from '../../backend/src/core/Refusal.js';
import { JOBS_AT_ONCE, runJob, startJob, sweepJobs } from '../../backend/src/jobs/runner.js';
import { allRecords, eventually, isolatedServices, newOwner } from '../support/world.js';

const startWith = async (count, now = Date.now) => {
    const owner = await newOwner(
        isolatedServices({
            registry: { ...registry, jobs: { count } },
            logger: { error() {} },
            now,
        }),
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

test('a job that nobody watches outlasts an outage of half an hour', async () => {
    let now = Date.now();
    const backAt = now + 30 * MINUTE_MS;
    const { owner, read } = await startWith(
        () => (now < backAt ? Promise.reject(new Error('down')) : { done: true }),
        () => now,
    );
    await owner.ref('jobs', (await read()).id).update({ ownerId: null });
    for (let round = 0; round < 20; round += 1) {
        now += 5 * MINUTE_MS;
        await sweepJobs(owner);
    }
    assert.equal((await read()).state, 'done');
});

test('a refusal fails the job with its message', async () => {
    const { run, read } = await startWith(() => Promise.reject(new Refusal('aborted', 'No rows.')));
    await run();
    assert.equal((await read()).error, 'No rows.');
});

test('a slice that outlasts the lease keeps its job', async t => {
    t.mock.timers.enable({ apis: ['setInterval'] });
    let now = Date.now();
    let slices = 0;
    const { owner, run, read } = await startWith(
        async () => {
            slices += 1;
            for (let minute = 0; minute < 3; minute += 1) {
                now += MINUTE_MS;
                t.mock.timers.tick(20_000);
                await eventually(async () =>
                    assert.ok((await read()).leaseUntil > now + MINUTE_MS),
                );
                await sweepJobs(owner);
            }
            return { done: true };
        },
        () => now,
    );
    await run();
    assert.deepEqual([slices, (await read()).state], [1, 'done']);
});

test('one sweep works off the jobs that an outage left, a few at a time', async () => {
    let now = Date.now();
    let running = 0;
    const { owner } = await startWith(
        async () => {
            const result = (running += 1);
            await sleep(50);
            running -= 1;
            return { done: true, result };
        },
        () => now,
    );
    await Promise.all(Array.from({ length: 15 }, () => startJob(owner, 'count')));
    now += 2 * MINUTE_MS;
    await sweepJobs(owner);
    const jobs = await allRecords(owner, 'jobs');
    assert.ok(jobs.every(({ state, result }) => state === 'done' && result <= JOBS_AT_ONCE));
});
