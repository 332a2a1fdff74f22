import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { DAY_MS, fileKeyField, HOUR_MS, UPLOAD_TYPES, uploadSizeProblem } from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { notFound, Refusal } from '../core/Refusal.js';
import { discardLater, isOwnTemporaryFile, unlistFile } from './temporaryFiles.js';

// The server's side of MediaStore.

const UNKEPT_LIFE_MS = 2 * DAY_MS;
const UPLOAD_ALLOWANCE = {
    limit: 200,
    windowMs: HOUR_MS,
    message: 'That is a lot of uploads. Try again in an hour.',
};

const fileGone = () =>
    new Refusal('not-found', 'The file isn’t on the server. Upload it again.', {
        reason: 'file_gone',
    });

const isDocumentFile = async (context, key) =>
    !(await context.collection('documents').where('fileKey', '==', key).select().limit(1).get())
        .empty;

/** The folder for files that the server makes for one member, who alone can get them. */
export const personalFolder = ({ teamId, uid }) => `teams/${teamId}/members/${uid}/`;

/** Refuses a key that is not an upload of the caller's, or that something has kept already. */
export const requireOwnUpload = async (context, key, transaction) => {
    if (!(await isOwnTemporaryFile(context, key, transaction))) {
        throw fileGone();
    }
};

/** The bytes of the caller's own upload. Its size is checked again before any are fetched. */
export const readOwnUpload = async (context, key) => {
    await requireOwnUpload(context, key);
    const size = await context.files.sizeOf(key);
    if (size === null) {
        throw fileGone();
    }
    if (uploadSizeProblem(size)) {
        throw new Refusal('invalid-argument', uploadSizeProblem(size), { reason: 'bad_file' });
    }
    return context.files.read(key);
};

export const startUpload = {
    input: v.object({
        extension: v.picklist(Object.keys(UPLOAD_TYPES), 'This type of file isn’t supported.'),
        size: v.pipe(
            v.number(),
            v.integer(),
            v.minValue(0),
            v.check(
                size => !uploadSizeProblem(size),
                ({ input }) => uploadSizeProblem(input),
            ),
        ),
    }),
    run: async (context, { extension, size }) => {
        await spendAllowance(context, `upload:${context.uid}`, UPLOAD_ALLOWANCE);
        const key = `teams/${context.teamId}/uploads/${randomUUID()}.${extension}`;
        const type = UPLOAD_TYPES[extension];
        const url = await context.files.uploadUrl(key, { size, type });
        await discardLater(context, context.db.batch(), key, UNKEPT_LIFE_MS).commit();
        return { key, url, type };
    },
};

export const getFileUrl = {
    input: v.object({ key: fileKeyField }),
    run: async (context, { key }) => {
        const allowed =
            key.startsWith(personalFolder(context)) ||
            (await isDocumentFile(context, key)) ||
            (await isOwnTemporaryFile(context, key));
        if (!allowed) {
            throw notFound();
        }
        return { url: await context.files.downloadUrl(key) };
    },
};

export const removeUpload = {
    input: v.object({ key: fileKeyField }),
    // In a transaction, so that it cannot take the file of a document that is being added.
    run: (context, { key }) =>
        context.db.runTransaction(async transaction => {
            await requireOwnUpload(context, key, transaction);
            await context.files.remove(key);
            unlistFile(context, transaction, key);
        }),
};
