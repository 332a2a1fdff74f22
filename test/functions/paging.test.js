import assert from 'node:assert/strict';
import { test } from 'node:test';
import { personasQuery } from '@tackline/domain';
import { openDevice } from '../support/device.js';
import { addRecord, eventually, newOwner, sharedServices } from '../support/world.js';

test('a list reads on past equal sort values, also when it asks before it is watched', async t => {
    const owner = await newOwner(sharedServices());
    for (const id of 'abcde') {
        await addRecord(owner, 'personas', { id, title: 'Buyer', createdAt: 1 });
    }
    const { store, close } = await openDevice(owner);
    t.after(close);
    const list = [store.pathOf('personas'), personasQuery()];
    const holds = (ids, more) =>
        eventually(() => {
            const { rows, hasMore } = store.cache.queryClient.getQueryData(['list', ...list]);
            assert.deepEqual([rows.map(({ id }) => id).join(''), hasMore], [ids, more]);
        });

    store.watchers.extendList(...list, 4);
    store.watchers.watchList(...list, 2);
    await holds('abcd', true);
    store.watchers.extendList(...list, 8);
    await holds('abcde', false);
});
