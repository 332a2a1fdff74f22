import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MAX_UPLOAD_BYTES } from '@tackline/domain';
import { findPassages, readPassages } from '../../backend/src/search/passages.js';
import { sweepTemporaryFiles } from '../../backend/src/studio/temporaryFiles.js';
import { lockedPdf, pdfOf, pngOf, uploadFile, uploadSource } from '../../dev/seed/files.js';
import { allRecords, isolatedServices, newOwner, newSeller, runJobs } from '../support/world.js';

const services = isolatedServices();

test('a 500-page PDF becomes a source whose last page can be found', async () => {
    const ada = await newOwner(services);
    const page = 'Carriers report each scan to the radar.\n'.repeat(8);
    const pages = [...Array(499).fill(page), 'The warranty covers penguins.'];
    const id = await uploadSource(ada, 'Field_manual.pdf', pdfOf(pages));
    assert.equal((await ada.get('documents', id)).textState, 'reading');

    await runJobs(ada);
    const { title, textState, text, textLength } = await ada.get('documents', id);
    assert.deepEqual([title, textState], ['Field manual', 'ready']);
    assert.ok(text.length <= 4000 && textLength > 150_000);
    assert.match((await findPassages(ada, 'penguins'))[0].text, /warranty covers penguins/);
});

test('the team can get a document’s file, another team cannot, and deleting removes it', async () => {
    const [ada, stranger] = await Promise.all([newOwner(services), newOwner(services)]);
    const ben = await newSeller(ada);
    const key = await uploadFile(ada, 'notes.txt', 'Our pricing.');
    const input = { id: 'notes', key, fileName: 'notes.txt' };
    for (const name of ['getFileUrl', 'removeUpload', 'addSource']) {
        await assert.rejects(stranger.call(name, input), { code: 'not-found' }, name);
    }

    await ada.call('addSource', input);
    await ada.call('addSource', input);
    assert.equal((await runJobs(ada)).length, 1);
    const { url } = await ben.call('getFileUrl', { key });
    assert.equal(await (await fetch(url)).text(), 'Our pricing.');
    await assert.rejects(stranger.call('getFileUrl', { key }), { code: 'not-found' });
    await assert.rejects(ada.call('removeUpload', { key }), { code: 'not-found' });

    await ada.call('deleteRecord', { collection: 'documents', id: 'notes' });
    assert.equal((await fetch(url)).status, 404);
    assert.deepEqual(await readPassages(ada, 'notes'), []);
});

test('the server checks size and real type again', async () => {
    const ada = await newOwner(services);
    const tooLarge = { extension: 'pdf', size: MAX_UPLOAD_BYTES + 1 };
    await assert.rejects(ada.call('startUpload', tooLarge), /too large/);
    await assert.rejects(ada.call('startUpload', { extension: 'exe', size: 9 }), /isn’t supported/);

    // As on a store that does not hold an upload to its signed length.
    const key = await uploadFile(ada, 'small.txt', 'small');
    await ada.files.write(key, Buffer.alloc(tooLarge.size));
    await assert.rejects(ada.call('addSource', { id: 'a', key, fileName: 'a.txt' }), /too large/);

    await assert.rejects(uploadSource(ada, 'song.pdf', `fLaC${'\0'.repeat(99)}`), /isn’t really/);
    await assert.rejects(uploadSource(ada, 'page.png', '<html>Moved</html>'), /isn’t really/);
    assert.deepEqual(await allRecords(ada, 'documents'), []);

    const id = await uploadSource(
        ada,
        'screenshot.jpg',
        pngOf(1, 1, () => [0, 0, 0]),
    );
    assert.equal((await ada.get('documents', id)).fileType, 'image/png');
});

test('a locked file says so, and its description stands in for its text', async () => {
    const ada = await newOwner(services);
    const id = await uploadSource(ada, 'Contract.pdf', lockedPdf());
    await runJobs(ada);
    assert.equal((await ada.get('documents', id)).textState, 'password_protected');

    await ada.ref('documents', id).update({ description: 'Renews every March.' });
    await ada.call('indexDocument', { id });
    assert.equal((await findPassages(ada, 'renews'))[0].documentId, id);
});

test('a failure on our side shows on the source, and Retry reads it', async () => {
    const ada = await newOwner(isolatedServices({ logger: { error() {} } }));
    const id = await uploadSource(ada, 'notes.txt', 'Plain words.');
    const { fileKey } = await ada.get('documents', id);
    await ada.files.remove(fileKey);
    await runJobs(ada);
    assert.equal((await ada.get('documents', id)).textState, 'failed');

    await ada.files.write(fileKey, 'Plain words.');
    await ada.call('rereadSource', { id });
    await runJobs(ada);
    await ada.call('indexDocument', { id });
    assert.equal((await readPassages(ada, id))[0].text, 'Plain words.');
});

test('the sweep removes old uploads that no document kept', async () => {
    let late = 0;
    const ada = await newOwner(isolatedServices({ now: () => Date.now() + late }));
    const left = await uploadFile(ada, 'list.csv', 'a,b');
    const kept = await ada.get('documents', await uploadSource(ada, 'notes.txt', 'Kept'));
    const sizesAfterSweep = async () => {
        await sweepTemporaryFiles(ada);
        return Promise.all([left, kept.fileKey].map(ada.files.sizeOf));
    };
    assert.deepEqual(await sizesAfterSweep(), [3, 4]);
    late = 3 * DAY_MS;
    assert.deepEqual(await sizesAfterSweep(), [null, 4]);
});
