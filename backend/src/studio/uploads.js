import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { DAY_MS, fileKeyField, HOUR_MS, UPLOAD_TYPES, uploadSizeProblem } from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { spendAllowance } from '../core/rateLimit.js';
import { notFound, Refusal } from '../core/Refusal.js';

// The server's side of MediaStore. Each upload has a record until something keeps the file. The
// sweep removes a file that nothing kept, such as that of a cancelled upload or a finished import.

const UNKEPT_LIFE_MS = 2 * DAY_MS;
const SWEEP_SIZE = 200;
const UPLOAD_ALLOWANCE = {
    limit: 200,
    windowMs: HOUR_MS,
    message: 'That is a lot of uploads. Try again in an hour.',
};

const fileGone = () =>
    new Refusal('not-found', 'The file isn’t on the server. Upload it again.', { reason: 'file_gone' });

const uploads = services => services.db.collection('uploads');

const uploadRef = (context, key) =>
    uploads(context).doc(stableId(context.teamId, context.uid, key));

const isOwnUpload = async (context, key, transaction) => {
    const ref = uploadRef(context, key);
    return (await (transaction ? transaction.get(ref) : ref.get())).exists;
};

const isDocumentFile = async (context, key) =>
    !(await context.collection('documents').where('fileKey', '==', key).select().limit(1).get())
        .empty;

const discard = async (services, snapshots) => {
    for (const upload of snapshots) {
        await services.files.remove(upload.get('key'));
        await upload.ref.delete();
    }
};

/** The folder for files that the server makes for one member, who alone can get them. */
export const personalFolder = ({ teamId, uid }) => `teams/${teamId}/members/${uid}/`;

/** Refuses a key that is not an upload of the caller's, or that something has kept already. */
export const requireOwnUpload = async (context, key, transaction) => {
    if (!(await isOwnUpload(context, key, transaction))) {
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

/** Hands an upload's file over to a record, as part of a batch or transaction. */
export const keepUpload = (context, writer, key) => writer.delete(uploadRef(context, key));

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
        await uploadRef(context, key).create({
            key,
            ownerId: context.uid,
            discardAt: context.now() + UNKEPT_LIFE_MS,
        });
        return { key, url, type };
    },
};

export const getFileUrl = {
    input: v.object({ key: fileKeyField }),
    run: async (context, { key }) => {
        const allowed =
            key.startsWith(personalFolder(context)) ||
            (await isDocumentFile(context, key)) ||
            (await isOwnUpload(context, key));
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
            transaction.delete(uploadRef(context, key));
        }),
};

export const sweepUploads = async services => {
    const { docs } = await uploads(services)
        .where('discardAt', '<=', services.now())
        .limit(SWEEP_SIZE)
        .get();
    await discard(services, docs);
    if (docs.length === SWEEP_SIZE) {
        await sweepUploads(services);
    }
};

export const discardUploadsOf = async (context, { uid }) =>
    discard(context, (await uploads(context).where('ownerId', '==', uid).get()).docs);
