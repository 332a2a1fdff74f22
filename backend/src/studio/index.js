import { createFileStore } from '../services/files.js';
import {
    discardUploadsOf,
    getFileUrl,
    removeUpload,
    startUpload,
    sweepUploads,
} from './uploads.js';

export default {
    callables: { startUpload, getFileUrl, removeUpload },
    schedules: { sweepUploads: { minutes: 60, run: sweepUploads } },
    onMemberLeaving: discardUploadsOf,
    services: { files: createFileStore },
    secrets: ['FILES_SECRET_KEY'],
    unindexed: { documents: ['text', 'description', 'fieldTimes'] },
};
