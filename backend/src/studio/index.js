import { createFileStore } from '../services/files.js';
import { draftBrandVoice } from './brandVoice.js';
import { discardGeneration, generate, generateDocument } from './generate.js';
import { addSource, indexDocument, readSource, removeSourceFile, rereadSource } from './sources.js';
import { sweepTemporaryFiles } from './temporaryFiles.js';
import { getFileUrl, removeUpload, startUpload } from './uploads.js';

export default {
    callables: {
        startUpload,
        getFileUrl,
        removeUpload,
        addSource,
        rereadSource,
        indexDocument,
        generateDocument,
        discardGeneration,
        draftBrandVoice,
    },
    jobs: { readSource, generate },
    schedules: { sweepUploads: { minutes: 60, run: sweepTemporaryFiles } },
    beforeDelete: { documents: removeSourceFile },
    services: { files: createFileStore },
    secrets: ['FILES_SECRET_KEY'],
    unindexed: { documents: ['text', 'description', 'fieldTimes'] },
};
