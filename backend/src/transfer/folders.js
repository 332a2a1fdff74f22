import { DAY_MS } from '@tackline/domain';
import { startJob } from '../jobs/runner.js';
import { discardLater } from '../studio/temporaryFiles.js';
import { personalFolder } from '../studio/uploads.js';

// Each import and export has a folder in the file store, which goes when its job record expires.

export const FOLDER_LIFE_MS = 30 * DAY_MS;

export const folderOf = (context, jobId) => `${personalFolder(context)}transfer/${jobId}/`;

export const startJobWithFolder = async (context, type, input) => {
    const batch = context.db.batch();
    const id = await startJob(context, type, input, batch);
    await discardLater(context, batch, folderOf(context, id), FOLDER_LIFE_MS).commit();
    return { id };
};
