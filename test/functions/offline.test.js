import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { DAY_MS, routeCall, TOMBSTONE_LIFE_MS } from '@tackline/domain';
import { appConfigOf } from '../../dev/stack/environment.js';
import { createFakeStorage } from '../fakes/device.js';
import { openDevice } from '../support/device.js';
import { ports } from '../support/ports.js';
import {
    addCompany,
    addContact,
    addDeal,
    allRecords,
    eventually,
    newOwner,
    newSeller,
    setPlan,
    sharedServices,
} from '../support/world.js';

const services = sharedServices();

const setUp = async (t, options) => {
    const owner = await newOwner(services);
    const company = await addCompany(owner, { name: 'Acme' });
    const { id } = await addDeal(owner, company, { name: 'Pilot' });
    const stored = () => owner.get('opportunities', id);
    const open = async given => {
        const device = await openDevice(owner, given);
        t.after(device.close);
        return device;
    };
    const deal = await stored();
    const change = (device, fields) => device.store.edit('opportunities', deal, fields);
    return { owner, company, deal, stored, open, change, phone: await open(options) };
};

const reconnect = device => {
    device.connectivity.set(true);
    return device.drained();
};

test('a later move on the tablet stands, and the phone says so', async t => {
    const { phone, open, change, stored } = await setUp(t);
    phone.connectivity.set(false);
    await change(phone, { stage: 'propose', nextStep: 'Call Ines' });
    const tablet = await open();
    await change(tablet, { stage: 'negotiate', amount: 7 });
    await tablet.drained();
    await reconnect(phone);

    const { stage, amount, nextStep } = await stored();
    assert.deepEqual([stage, amount, nextStep], ['negotiate', 7, 'Call Ines']);
    assert.deepEqual(
        phone.store.setbacks.all().map(each => each.lost),
        [['stage']],
    );
});

test('a refused write keeps its text and does not block the rest', async t => {
    const { owner, company, phone, change, stored } = await setUp(t);
    const { id } = await addDeal(await newSeller(owner), company, { name: 'Theirs' });
    await phone.store.edit('opportunities', { id }, { nextStep: 'Typed with care' });
    await change(phone, { amount: 9 });
    await phone.drained();
    await phone.relaunch();

    const [{ refused, write }] = phone.store.setbacks.all();
    assert.match(refused, /no longer own/);
    assert.equal(write.fields.nextStep, 'Typed with care');
    assert.equal((await stored()).amount, 9);
});

test('a lapsed plan pauses the queue, and renewing it sends the write', async t => {
    const { owner, phone, change, stored } = await setUp(t);
    await setPlan(services, owner.teamId, 'expired');
    await change(phone, { amount: 9 });
    await eventually(() => assert.ok(phone.store.queue.isStalled()));
    assert.equal(phone.store.queue.waiting().length, 1);

    await setPlan(services, owner.teamId, 'active');
    await phone.drained();
    assert.equal((await stored()).amount, 9);
});

test('a clock that is a day fast does not win a later conflict', async t => {
    const { phone, open, change, stored } = await setUp(t);
    const tablet = await open();
    phone.connectivity.set(false);
    await phone.store.clock.adjust(Date.now() + DAY_MS, Date.now());
    await change(phone, { amount: 1, nextStep: 'Kept' });
    await sleep(10);
    await change(tablet, { amount: 2 });
    await tablet.drained();
    await reconnect(phone);

    const { amount, nextStep } = await stored();
    assert.deepEqual([amount, nextStep], [2, 'Kept']);
});

test('full storage evicts the cache, never the queue', async t => {
    let full = false;
    const storage = createFakeStorage(
        items => full && [...items.keys()].some(key => key.includes('/cache/')),
    );
    const { owner, phone, deal, change, stored } = await setUp(t, { storage });
    phone.store.watchers.watchRecord(phone.store.pathOf('opportunities'), deal.id);
    await eventually(() => assert.ok([...storage.items.keys()].some(key => key.includes(deal.id))));
    phone.connectivity.set(false);
    await change(phone, { amount: 1 });
    full = true;
    await change(phone, { nextStep: 'Second' });
    await phone.relaunch();
    assert.equal(phone.store.user().id, owner.uid);
    await reconnect(phone);

    const { amount, nextStep } = await stored();
    assert.deepEqual([amount, nextStep], [1, 'Second']);
});

test('a queue stored in format 1 is sent', async t => {
    const { owner, company, deal, phone } = await setUp(t);
    const write = {
        format: 1,
        position: 1,
        id: 'w1',
        type: 'create',
        collection: 'notes',
        path: `teams/${owner.teamId}/notes`,
        teamId: owner.teamId,
        recordId: 'n1',
        base: { id: 'n1' },
        updatedAt: Date.now(),
        clockOffset: 0,
        fields: {
            targetType: 'opportunity',
            targetId: deal.id,
            companyId: company.id,
            text: 'From the train',
        },
    };
    await phone.storage.setItem(`user/${owner.uid}/queue/w1`, JSON.stringify(write));
    await phone.relaunch();
    await phone.drained();
    assert.deepEqual(
        (await allRecords(owner, 'notes')).map(note => note.text),
        ['From the train'],
    );
});

test('the offline set holds unopened records, and catches up with changes and deletes', async t => {
    const { owner, company, deal, phone } = await setUp(t);
    const contact = await addContact(owner, company, { name: 'Ines' });
    phone.store.refresh();
    await eventually(() =>
        assert.ok([...phone.storage.items.values()].some(text => text.includes(contact.id))),
    );

    phone.connectivity.set(false);
    await phone.relaunch();
    assert.equal((await phone.holds('companies', company.id)).name, 'Acme');
    assert.equal((await phone.holds('contacts', contact.id)).name, 'Ines');

    const added = await addDeal(owner, company, { name: 'Renewal' });
    const colleague = await addContact(owner, company, { name: 'Oscar' });
    await owner.call('deleteRecord', { collection: 'opportunities', id: deal.id });
    phone.connectivity.set(true);
    await phone.holds('opportunities', added.id);
    await phone.holds('contacts', colleague.id);
    await eventually(() =>
        assert.equal(
            phone.store.cache.peek(phone.store.pathOf('opportunities'), deal.id),
            undefined,
        ),
    );
});

test('fetching the offline set afresh drops the contacts that have gone', async t => {
    const { owner, company, phone } = await setUp(t);
    const contact = await addContact(owner, company, { name: 'Ines' });
    const isStored = () =>
        [...phone.storage.items.values()].some(text => text.includes(`"${contact.name}"`));
    phone.store.refresh();
    await eventually(() => assert.ok(isStored()));

    // Away for so long that the contact's tombstone has expired.
    await owner.ref('contacts', contact.id).delete();
    await phone.store.clock.adjust(Date.now() + TOMBSTONE_LIFE_MS + DAY_MS, Date.now());
    await phone.relaunch();
    phone.store.refresh();
    await eventually(() => {
        assert.equal(phone.store.cache.peek(phone.store.pathOf('contacts'), contact.id), undefined);
        assert.ok(!isStored());
    });
});

test('failing Functions hold up no edit, and a follow-up is tried until it has run', async t => {
    let working = false;
    const ran = [];
    const functions = createServer(async (request, response) => {
        const { data } = await json(request);
        const fault = { status: 'INTERNAL', details: { message: 'Something went wrong.' } };
        ran.push(...(working ? [data] : []));
        response.writeHead(working ? 200 : 500);
        response.end(JSON.stringify(working ? { result: {} } : { error: fault }));
    }).listen(0, '127.0.0.1');
    await once(functions, 'listening');
    t.after(() => functions.close().closeAllConnections());
    const config = appConfigOf({ ...ports, functions: functions.address().port });
    const { phone, deal, company, change, stored } = await setUp(t, { config });

    const followUp = { name: 'refreshCompany', input: { id: company.id } };
    await phone.store.edit('opportunities', deal, { amount: 1 }, { followUp });
    await change(phone, { amount: 2 });
    await eventually(async () => assert.equal((await stored()).amount, 2));
    await eventually(() => assert.ok(phone.store.followUps.isStalled()));

    working = true;
    await phone.relaunch();
    await eventually(() => assert.deepEqual(ran[0], routeCall(followUp.name, followUp.input).data));
});

test('a write that is refused after sign-out leaves nothing on the phone', async t => {
    const { phone } = await setUp(t);
    const answered = new Promise(resolve => phone.store.queue.onOutcome(resolve));
    await phone.store.edit('opportunities', { id: 'deleted' }, { nextStep: 'Private' });
    await phone.store.erase();

    assert.ok((await answered).refused);
    assert.deepEqual([...phone.storage.items.keys()], []);
});
