import { exportRecords, startExport } from './exporting/exportJob.js';
import { importRecords } from './importing/importJob.js';
import { previewImport } from './importing/preview.js';
import { startImport } from './importing/startImport.js';

export default {
    callables: { previewImport, startImport, startExport },
    jobs: { import: importRecords, export: exportRecords },
    expiring: ['importReceipts'],
    unindexed: { importReceipts: ['counts', 'problems', 'staleCompanyIds', 'entryIds'] },
};
