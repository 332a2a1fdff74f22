import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runCallable } from '../../backend/src/core/callable.js';
import { addCompany, allRecords, isolatedServices, newOwner } from '../support/world.js';

const services = isolatedServices();

test('the wrapper checks identity, plan, input and team', async () => {
    const [owner, outsider, lapsed] = await Promise.all([
        newOwner(services),
        newOwner(services),
        newOwner(services, { plan: 'expired' }),
    ]);
    const input = { collection: 'companies', id: (await addCompany(owner, { name: 'Acme' })).id };

    await assert.rejects(runCallable(services, 'deleteRecord', undefined, input), {
        code: 'unauthenticated',
    });
    await assert.rejects(lapsed.call('deleteRecord', input), { code: 'permission-denied' });
    await assert.rejects(owner.call('deleteRecord', { ...input, id: 'a/b/c' }), {
        code: 'invalid-argument',
    });
    await assert.rejects(outsider.call('deleteRecord', input), { code: 'not-found' });
    await assert.rejects(owner.call('constructor'), { code: 'not-found' });
    assert.equal((await allRecords(owner, 'companies')).length, 1);
});

test('an unexpected error is logged and gives nothing away', async () => {
    const logged = [];
    const broken = isolatedServices({
        logger: { error: error => logged.push(error.message) },
        registry: {
            callables: {
                fail: { access: 'public', run: () => Promise.reject(new Error('secret')) },
            },
        },
    });
    await assert.rejects(
        runCallable(broken, 'fail'),
        error => error.code === 'internal' && !error.message.includes('secret'),
    );
    assert.deepEqual(logged, ['secret']);
});
