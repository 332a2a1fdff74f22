import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { badFile } from './refusals.js';

const MAX_UNPACKED_BYTES = 100 * 1024 * 1024;
const MAX_HEAP_MB = 400;

const tooLarge = () =>
    badFile('This workbook is too large to open. Save the sheet as CSV and import that.');

/**
 * The sheets of an XLSX file, with every cell as text and without their blank rows. The library
 * holds the whole workbook, and fills in every cell up to the farthest one, so it runs in a thread
 * with a memory limit of its own.
 */
export const readWorkbook = async bytes => {
    const { unzipSync } = await import('fflate');
    let unpacked = 0;
    unzipSync(bytes, {
        filter: ({ name, originalSize }) => {
            unpacked += /\.(xml|rels)$/.test(name) ? originalSize : 0;
            return false;
        },
    });
    if (unpacked > MAX_UNPACKED_BYTES) {
        throw tooLarge();
    }

    const worker = new Worker(new URL('workbookThread.js', import.meta.url), {
        workerData: bytes,
        execArgv: [],
        resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    });
    try {
        return (await once(worker, 'message'))[0];
    } catch (error) {
        throw error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? tooLarge() : error;
    } finally {
        await worker.terminate();
    }
};
