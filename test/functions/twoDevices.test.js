import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { activitiesQuery, activityAbout, STAGES } from '@tackline/domain';
import { openDevice } from '../support/device.js';
import { addCompany, addDeal, newOwner, sharedServices } from '../support/world.js';

const edit = fc.oneof(
    fc.record({ stage: fc.constantFrom(...STAGES) }),
    fc.record({ amount: fc.nat(1e9) }),
    fc.record({ name: fc.constantFrom('Pilot', 'Rollout', 'Renewal'), amount: fc.nat(1e9) }),
);

const step = fc.record({
    device: fc.nat(1),
    action: fc.oneof(
        { arbitrary: edit, weight: 3 },
        {
            arbitrary: fc.constantFrom(
                'sync',
                'killBeforeCommit',
                'killAfterCommit',
                'dropMidFlight',
            ),
            weight: 2,
        },
    ),
});

const FAULTS = {
    async sync(device) {
        device.connectivity.set(true);
        await device.drained();
    },
    killBeforeCommit: device => device.relaunch(),
    // The writes reach the server, but the phone dies before it can cross them off.
    async killAfterCommit(device) {
        const before = [...device.storage.items].filter(([key]) => key.includes('/queue/'));
        await FAULTS.sync(device);
        device.connectivity.set(false);
        before.forEach(entry => device.storage.items.set(...entry));
        await device.relaunch();
    },
    async dropMidFlight(device) {
        device.connectivity.set(true);
        const sending = device.store.queue.flush();
        await sleep(3);
        device.connectivity.set(false);
        await sending;
    },
};

test('two devices end with the latest value of each field, and no Activity twice', async t => {
    const owner = await newOwner(sharedServices());
    const company = await addCompany(owner, { name: 'Acme' });
    const devices = [await openDevice(owner), await openDevice(owner)];
    t.after(() => Promise.all(devices.map(device => device.close())));

    const property = fc.asyncProperty(
        fc.array(step, { minLength: 6, maxLength: 12 }),
        async steps => {
            const { id } = await addDeal(owner, company, { name: 'Deal' });
            const expected = {};
            const moves = [];
            for (const { device: index, action } of steps) {
                const device = devices[index];
                device.connectivity.set(false);
                if (typeof action === 'string') {
                    await FAULTS[action](device);
                    continue;
                }
                await sleep(3);
                const activity =
                    action.stage &&
                    activityAbout(
                        'moved',
                        'opportunity',
                        { id, name: 'Deal' },
                        `move ${moves.length}`,
                    );
                await device.store.edit('opportunities', { id }, action, {
                    activity,
                    lead: 'stage',
                });
                Object.assign(expected, action);
                moves.push(...(activity ? [activity.detail] : []));
            }
            for (const device of devices) {
                await FAULTS.sync(device);
            }

            const deal = await owner.get('opportunities', id);
            assert.deepEqual(deal, { ...deal, ...expected });
            const logged = (await owner.list(activitiesQuery({ targetId: id }))).map(
                each => each.detail,
            );
            assert.equal(new Set(logged).size, logged.length);
            assert.equal(logged[0], moves.at(-1));
            assert.deepEqual(
                devices.flatMap(device => device.store.setbacks.all()).filter(each => each.refused),
                [],
            );
        },
    );
    await fc.assert(property, { seed: 27, numRuns: 20, endOnFailure: true });
});
