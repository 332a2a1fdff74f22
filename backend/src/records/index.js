import { deleteRecord } from './deleteRecord.js';

export default {
    callables: { deleteRecord },
    expiring: ['tombstones'],
    unindexed: { notes: ['text', 'fieldTimes'], opportunities: ['fieldTimes'] },
};
