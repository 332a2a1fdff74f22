import { OFFLINE_CLOSED_DEALS } from '@tackline/domain';
import { createCache, listKey, ownKey } from '../../mobile/src/offline/cache';
import { openOwnSet } from '../../mobile/src/offline/ownSet';
import { createShelf } from '../../mobile/src/offline/shelf';
import { keepCacheStored } from '../../mobile/src/offline/storedCache';
import { createFakeStorage } from '../fakes/device';
import { many } from '../support/many';

const ALL = { where: [], orderBy: [] };

const open = async (storage = createFakeStorage(), isWatching = () => false) => {
    const cache = createCache();
    const shelf = name => createShelf(storage, 'ada', name);
    await keepCacheStored(cache, shelf, isWatching);
    const ownSet = await openOwnSet({ uid: 'ada', teamId: 'crew', cache, shelf });
    return { cache, storage, ownSet, entry: key => cache.queryClient.getQueryData(key) };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an answer that says nothing new leaves the entry as it is', async () => {
    const { cache, entry } = await open();
    const answer = text => cache.setList('notes', ALL, [{ id: 'a', syncedAt: 1, text }], false);
    answer('Same');
    const before = entry(listKey('notes', ALL));
    answer('Same');
    expect(entry(listKey('notes', ALL))).toBe(before);
    answer('Changed');
    expect(entry(listKey('notes', ALL)).rows[0].text).toBe('Changed');
});

test('a list of long documents is stored within Android’s 2 MB', async () => {
    const { cache, storage } = await open();
    const rows = many(30, id => ({ id, text: '語'.repeat(100_000) }));
    cache.setList('documents', ALL, rows, false);
    await jest.runAllTimersAsync();

    const [stored] = storage.items.values();
    expect(stored.length * 3).toBeLessThan(2_000_000);
    const { entry } = await open(storage);
    expect(entry(listKey('documents', ALL))).toEqual({ rows: rows.slice(0, 4), hasMore: true });
});

test('a long session drops its oldest entries, but not the watched ones or the offline set', async () => {
    const { cache, storage, ownSet } = await open(undefined, query => query.queryKey[2] === 'c1');
    const { companies } = ownSet.paths;
    ownSet.state.companyIds.push('c2');
    for (const id of many(400, index => `c${index}`)) {
        cache.setRecord(companies, id, { id });
        await jest.advanceTimersByTimeAsync(100);
    }
    await jest.runAllTimersAsync();

    expect(storage.items.size).toBe(301);
    expect(['c0', 'c1', 'c2', 'c3', 'c399'].filter(id => cache.peek(companies, id))).toEqual([
        'c1',
        'c2',
        'c399',
    ]);
});

test('the offline set keeps only the last closed deals as more are closed', async () => {
    const { ownSet, entry } = await open();
    const closed = closedAt => ({ id: `d${closedAt}`, open: false, closedAt });
    const held = () => entry(ownKey(ownSet.paths.opportunities, 'ada'));
    ownSet.setDeals(many(OFFLINE_CLOSED_DEALS, closed), {});
    expect(held().cutOff.closed).toBe(false);

    ownSet.setDeals([...ownSet.deals(), closed(9000)]);
    expect(held().cutOff).toEqual({ open: false, closed: true });
    expect(held().rows).toHaveLength(OFFLINE_CLOSED_DEALS);
    expect(held().rows.map(deal => deal.id)).not.toContain('d0');
});

test('a shelf asks storage for under 1,000 keys at a time', async () => {
    const storage = createFakeStorage();
    const spies = ['getMany', 'removeMany'].map(name => jest.spyOn(storage, name));
    const shelf = createShelf(storage, 'ada', 'queue');
    await shelf.write(Object.fromEntries(many(2500, index => [index, { index }])));
    expect(await shelf.readAll()).toHaveLength(2500);
    await shelf.clear();

    expect(storage.items.size).toBe(0);
    const sizes = spies.flatMap(spy => spy.mock.calls.map(([keys]) => keys.length));
    expect(Math.max(...sizes)).toBeLessThan(1000);
});
