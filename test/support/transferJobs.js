import assert from 'node:assert/strict';
import { runJob } from '../../backend/src/jobs/runner.js';
import { uploadTable } from './transfer.js';

export const resultOfJob = async (person, { id }) => {
    await runJob(person, person.teamId, id);
    const job = await person.get('jobs', id);
    assert.equal(job.state, 'done', job.error);
    return job.result;
};

export const startImportOf = async (person, kind, bytes, choices) =>
    person.call('startImport', {
        key: await uploadTable(person, bytes),
        fileName: `${kind}.csv`,
        choices: { kind, ...choices },
    });

/** Imports a file. `counts` is `[created, updated, unchanged, refused]`. */
export const importFile = async (person, ...file) => {
    const result = await resultOfJob(person, await startImportOf(person, ...file));
    return {
        ...result,
        counts: [result.created, result.updated, result.unchanged, result.refused],
    };
};

export const exportFile = async (person, kind, options) => {
    const job = await person.call('startExport', { kind, ...options });
    return person.files.read((await resultOfJob(person, job)).fileKey);
};
