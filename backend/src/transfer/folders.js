import { DAY_MS } from '@tackline/domain';
import { startJob } from '../jobs/runner.js';
import { personalFolder } from '../studio/uploads.js';

// Each import and export has a folder in the file store, which goes when its job record expires.

export const FOLDER_LIFE_MS = 30 * DAY_MS;
const SWEEP_SIZE = 100;

const folders = services => services.db.collection('transferFolders');

const discard = async (services, query) => {
    const { docs } = await query.get();
    for (const entry of docs) {
        await services.files.removeAll(entry.get('folder'));
        await entry.ref.delete();
    }
    return docs.length;
};

export const folderOf = (context, jobId) => `${personalFolder(context)}transfer/${jobId}/`;

export const startJobWithFolder = async (context, type, input) => {
    const batch = context.db.batch();
    const id = await startJob(context, type, input, batch);
    batch.create(folders(context).doc(), {
        folder: folderOf(context, id),
        ownerId: context.uid,
        discardAt: context.now() + FOLDER_LIFE_MS,
    });
    await batch.commit();
    return { id };
};

export const sweepTransferFolders = async services => {
    const due = folders(services).where('discardAt', '<=', services.now()).limit(SWEEP_SIZE);
    if ((await discard(services, due)) === SWEEP_SIZE) {
        await sweepTransferFolders(services);
    }
};

export const discardFoldersOf = (context, { uid }) =>
    discard(context, folders(context).where('ownerId', '==', uid));
