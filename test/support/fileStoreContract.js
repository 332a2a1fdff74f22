import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_UPLOAD_BYTES, MINUTE_MS } from '@tackline/domain';
import { createSettings } from '../../backend/src/core/settings.js';
import { createFileStore } from '../../backend/src/services/files.js';

const TYPE = 'application/pdf';

const newFolder = () => `teams/${randomUUID()}`;

const put = async (url, body, type = TYPE) =>
    (await fetch(url, { method: 'PUT', body, headers: { 'content-type': type } })).status;

/** What the backend needs of the file store that `environment` names. */
export const testFileStore = environment => {
    const connect = (now, changes) =>
        createFileStore(createSettings({ ...environment, ...changes }), { now });
    const files = connect(Date.now);

    test('the server writes, measures, reads and removes a file', async () => {
        const key = `${newFolder()}/report.csv`;
        await files.write(key, 'Łódź,12', 'text/csv');
        assert.equal(await files.sizeOf(key), 10);
        assert.equal(String(await files.read(key)), 'Łódź,12');

        await files.remove(key);
        await files.remove(key);
        assert.equal(await files.read(key), null);
        assert.equal(await files.sizeOf(key), null);
    });

    test('25 MB go up and come back unchanged through signed URLs', async () => {
        const key = `${newFolder()}/large.pdf`;
        const bytes = randomBytes(MAX_UPLOAD_BYTES);
        const url = await files.uploadUrl(key, { size: bytes.length, type: TYPE });
        assert.equal(await put(url, bytes), 200);

        const response = await fetch(await files.downloadUrl(key, { name: 'Q3 (Łódź).pdf' }));
        assert.ok(bytes.equals(Buffer.from(await response.arrayBuffer())));
        assert.equal(response.headers.get('content-type'), TYPE);
        assert.equal(
            response.headers.get('content-disposition'),
            "attachment;filename*=UTF-8''Q3%20%28%C5%81%C3%B3d%C5%BA%29.pdf",
        );
        await files.remove(key);
    });

    test('an upload URL takes only its own key, size and type', async () => {
        const key = `${newFolder()}/one.pdf`;
        const url = await files.uploadUrl(key, { size: 4, type: TYPE });
        assert.equal(await put(url, 'longer'), 403);
        assert.equal(await put(url, 'four', 'text/html'), 403);
        assert.equal(await put(url.replace('one.pdf', 'two.pdf'), 'four'), 403);
        assert.equal(await put(url.split('?')[0], 'four'), 403);
        assert.equal(await files.read(key), null);
    });

    test('a file cannot be fetched without a signature, or with an old one', async () => {
        const key = `${newFolder()}/private.txt`;
        await files.write(key, 'secret');
        const old = await connect(() => Date.now() - 16 * MINUTE_MS).downloadUrl(key);
        assert.equal((await fetch(old)).status, 403);
        assert.equal((await fetch(old.split('?')[0])).status, 403);
    });

    test('removing a folder spares one whose name starts the same', async () => {
        const folder = newFolder();
        const keys = [`${folder}/a.txt`, `${folder}/deep/b.txt`, `${folder}x/c.txt`];
        await Promise.all(keys.map(key => files.write(key, 'text')));
        await files.removeAll(folder);
        assert.deepEqual(await Promise.all(keys.map(files.sizeOf)), [null, null, 4]);
    });

    test('a wrong secret or a key that leaves its folder is an error, not a missing file', async () => {
        const stranger = connect(Date.now, { FILES_SECRET_KEY: 'wrong' });
        await assert.rejects(stranger.read('teams/a/b.txt'), /403/);
        await assert.rejects(files.read('teams/a/../b/c.txt'), /Not a file key/);
    });
};
