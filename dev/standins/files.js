import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { AwsV4Signer } from 'aws4fetch';
import express from 'express';

// A folder behind the part of the S3 protocol that the backend uses. It checks signatures, so an
// unsigned, expired or wrong-length request fails here as it does on a real store.

const CREDENTIALS = { accessKeyId: 'local', secretAccessKey: 'local-files' };

const instantOf = stamp =>
    Date.parse(stamp.replace(/^(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)/, '$1-$2-$3T$4:$5:'));

const isSigned = async request => {
    const url = new URL(request.originalUrl, `http://${request.get('host')}`);
    const part = name =>
        request.query[`X-Amz-${name}`] ??
        request.get('authorization')?.match(`${name}=([^,]+)`)?.[1] ??
        request.get(`x-amz-${name}`);
    if (!part('Signature') || !part('Date') || !part('SignedHeaders')) {
        return false;
    }
    url.searchParams.delete('X-Amz-Signature');
    const signer = new AwsV4Signer({
        ...CREDENTIALS,
        service: 's3',
        region: 'us-east-1',
        method: request.method,
        url: url.href,
        headers: part('SignedHeaders')
            .split(';')
            .map(name => [name, request.get(name) ?? '']),
        datetime: part('Date'),
        signQuery: 'X-Amz-Signature' in request.query,
        allHeaders: true,
    });
    const expiresAt = instantOf(part('Date')) + (part('Expires') ?? 900) * 1000;
    return Date.now() < expiresAt && (await signer.signature()) === part('Signature');
};

export default {
    name: 'files',
    settings: ({ webUrl }) => ({
        FILES_URL: `${webUrl}/dev/files`,
        FILES_REGION: 'us-east-1',
        FILES_ACCESS_KEY: CREDENTIALS.accessKeyId,
        FILES_SECRET_KEY: CREDENTIALS.secretAccessKey,
    }),
    start: async ({ router, dataFolder }) => {
        const root = join(dataFolder, 'files');
        await mkdir(root, { recursive: true });
        // One flat folder: "+" stands for "/", and is in no key.
        const nameOf = ({ params }) => params.key.join('+');

        router.use(async (request, response, next) =>
            (await isSigned(request)) ? next() : response.sendStatus(403),
        );
        router.get('/', async ({ query }, response) => {
            const entries = (await readdir(root))
                .map(name => name.replaceAll('+', '/'))
                .filter(key => key.startsWith(query.prefix))
                .map(key => `<Contents><Key>${key}</Key></Contents>`);
            response.type('xml').send(`<ListBucketResult>${entries.join('')}</ListBucketResult>`);
        });
        router
            .route('/*key')
            .get((request, response) => {
                const disposition = request.query['response-content-disposition'] ?? 'inline';
                const headers = { 'content-disposition': disposition };
                response.sendFile(nameOf(request), { root, headers }, error => {
                    if (error && !response.headersSent) {
                        response.sendStatus(404);
                    }
                });
            })
            .put(express.raw({ type: () => true, limit: '1gb' }), async (request, response) => {
                await writeFile(join(root, nameOf(request)), request.body ?? '');
                response.end();
            })
            .delete(async (request, response) => {
                await rm(join(root, nameOf(request)), { force: true });
                response.sendStatus(204);
            });
    },
};
