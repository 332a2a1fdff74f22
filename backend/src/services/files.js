import { AwsClient } from 'aws4fetch';
import { chunk, isFileKey } from '@tackline/domain';

const URL_LIFE_SECONDS = 15 * 60;
const TIMEOUT_MS = 60_000;
const PARALLEL_REMOVALS = 20;

const attachment = name =>
    `attachment;filename*=UTF-8''${encodeURIComponent(name.toWellFormed()).replace(
        /['()*]/g,
        mark => `%${mark.charCodeAt(0).toString(16)}`,
    )}`;

/** A client of the S3 protocol for the bucket at FILES_URL. There is no default host. */
export const createFileStore = (settings, { now }) => {
    const bucketUrl = settings.httpUrl('FILES_URL');
    const client = new AwsClient({
        accessKeyId: settings.required('FILES_ACCESS_KEY'),
        secretAccessKey: settings.required('FILES_SECRET_KEY'),
        region: settings.optional('FILES_REGION') ?? 'us-east-1',
        service: 's3',
        retries: 4,
        initRetryMs: 250,
    });

    const urlOf = key => {
        if (!isFileKey(key)) {
            throw new Error(`Not a file key: ${key}`);
        }
        return `${bucketUrl}/${key}`;
    };

    const send = async (method, url, { mayBeMissing, ...init } = {}) => {
        const signal = AbortSignal.timeout(TIMEOUT_MS);
        const response = await client.fetch(url, { method, signal, ...init });
        const bytes = Buffer.from(await response.arrayBuffer());
        if (response.status === 404 && mayBeMissing) {
            return null;
        }
        if (!response.ok) {
            throw new Error(
                `The file store answered ${method} with ${response.status}: ${bytes.subarray(0, 300)}`,
            );
        }
        return { bytes, headers: response.headers };
    };

    const signedUrl = async (method, key, { headers, query }) => {
        const search = new URLSearchParams({ ...query, 'X-Amz-Expires': URL_LIFE_SECONDS });
        const datetime = new Date(now()).toISOString().replace(/[:-]|\.\d+/g, '');
        const aws = { signQuery: true, allHeaders: true, datetime };
        return (await client.sign(`${urlOf(key)}?${search}`, { method, headers, aws })).url;
    };

    const remove = async key => {
        await send('DELETE', urlOf(key), { mayBeMissing: true });
    };

    const firstKeysIn = async folder => {
        const search = new URLSearchParams({ 'list-type': 2, prefix: `${folder}/` });
        const { bytes } = await send('GET', `${bucketUrl}?${search}`);
        // Keys hold no character that XML escapes.
        return [...String(bytes).matchAll(/<Key>([^<]+)<\/Key>/g)].map(([, key]) => key);
    };

    /** Removes every file in a folder, such as `teams/abc/`. */
    const removeAll = async folder => {
        const keys = await firstKeysIn(folder.replace(/\/$/, ''));
        for (const group of chunk(keys, PARALLEL_REMOVALS)) {
            await Promise.all(group.map(remove));
        }
        if (keys.length) {
            await removeAll(folder);
        }
    };

    return {
        remove,
        removeAll,

        /** The file's bytes, or null when there is none. */
        read: async key => (await send('GET', urlOf(key), { mayBeMissing: true }))?.bytes ?? null,

        /** The file's size in bytes, or null when there is none. */
        sizeOf: async key => {
            const found = await send('HEAD', urlOf(key), { mayBeMissing: true });
            return found && Number(found.headers.get('content-length'));
        },

        write: async (key, body, type = 'application/octet-stream') => {
            await send('PUT', urlOf(key), { body, headers: { 'content-type': type } });
        },

        /** An address that takes a PUT of exactly this size and type for 15 minutes. */
        uploadUrl: (key, { size, type }) =>
            signedUrl('PUT', key, { headers: { 'content-length': size, 'content-type': type } }),

        /** An address that gives the file for 15 minutes; with `name`, as a download so named. */
        downloadUrl: (key, { name } = {}) =>
            signedUrl('GET', key, {
                query: name ? { 'response-content-disposition': attachment(name) } : {},
            }),
    };
};
