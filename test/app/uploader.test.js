import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '../../mobile/src/api/errors';
import { createUploader } from '../../mobile/src/api/uploader';
import { createShelf } from '../../mobile/src/offline/shelf';
import { createFakeStorage } from '../fakes/device';
import { createFakeMediaStore } from '../fakes/mediaStore';

const FILE = { name: 'Case study.pdf', size: 2048, read: async () => 'bytes' };

const setUp = (storage = createFakeStorage()) => {
    const mediaStore = createFakeMediaStore();
    const addSource = jest.fn(async () => {});
    const shelf = createShelf(storage, 'ada', 'uploads');
    const uploader = createUploader({ mediaStore, addSource, shelf, newId: () => 'one' });
    return { uploader, mediaStore, addSource, storage };
};

test.each([
    [{ size: 30 * 2 ** 20 }, 'too large (30 MB)'],
    [{ name: 'Deck.pptx' }, 'isn’t supported'],
    [{ name: 'Accounts.csv' }, 'isn’t supported'],
    [{ size: 0 }, 'empty'],
])('%j fails before any call and adds no row', async (change, message) => {
    const { uploader, mediaStore } = setUp();
    const changed = jest.fn();
    await sleep(0);
    uploader.subscribe(changed);
    await expect(uploader.start({ ...FILE, ...change })).rejects.toThrow(message);
    expect(mediaStore.calls).toBe(0);
    expect(changed).not.toHaveBeenCalled();
});

test('a failed upload keeps its row, and Retry finishes it', async () => {
    const { uploader, mediaStore, addSource, storage } = setUp();
    mediaStore.failure = new AppError({ message: 'Dropped' });
    await uploader.start(FILE);
    expect(uploader.rows()).toMatchObject([
        { name: FILE.name, state: 'failed', problem: 'Dropped' },
    ]);

    mediaStore.failure = null;
    await uploader.retry('one');
    const [key] = mediaStore.files.keys();
    expect(addSource.mock.calls).toEqual([[{ id: 'one', key, fileName: FILE.name }]]);
    expect(uploader.rows()).toEqual([]);
    expect(storage.items.size).toBe(0);
});

test.each([
    ['offline', 1],
    ['file_gone', 2],
])('after the server fails with %s, a retry has sent the file %i time(s)', async (reason, puts) => {
    const { uploader, mediaStore, addSource } = setUp();
    addSource.mockRejectedValueOnce(new AppError({ message: 'No', reason }));
    await uploader.start(FILE);
    await uploader.retry('one');
    expect(mediaStore.calls).toBe(puts);
    expect(uploader.rows()).toEqual([]);
});

test('a slow upload shows progress, and Cancel leaves nothing', async () => {
    const { uploader, mediaStore, addSource } = setUp();
    mediaStore.delayMs = 60_000;
    const sending = uploader.start(FILE);
    expect(uploader.rows()).toMatchObject([{ state: 'sending', progress: 0.5 }]);
    uploader.discard('one');
    await sending;
    expect(uploader.rows()).toEqual([]);
    expect(mediaStore.files.size).toBe(0);
    expect(addSource).not.toHaveBeenCalled();
});

test('an upload that died with the app comes back as failed', async () => {
    const { uploader, mediaStore, storage } = setUp();
    mediaStore.failure = new AppError({ message: 'Dropped' });
    await uploader.start(FILE);
    const restarted = setUp(storage).uploader;
    await sleep(0);
    expect(restarted.rows()).toMatchObject([{ name: FILE.name, state: 'failed' }]);
});
