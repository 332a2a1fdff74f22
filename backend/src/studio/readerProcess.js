import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { OVER_LIMIT, READERS } from './readers.js';

// The process in which one file is read. A small file can unpack to gigabytes, and no heap limit
// covers buffers, so a second thread does the reading while this one watches memory and time.

const MAX_MEMORY_MB = 640;
const MAX_TIME_MS = 45_000;
const WATCH_EVERY_MS = 20;

const answer = result => process.send(result);

if (isMainThread) {
    process.once('disconnect', () => process.exit());
    process.once('message', file => {
        new Worker(new URL(import.meta.url), {
            workerData: file,
            // Below the limit, so that garbage is collected before it counts against the file.
            resourceLimits: { maxOldGenerationSizeMb: MAX_MEMORY_MB * 0.7 },
        })
            .once('message', answer)
            .once('error', error =>
                answer(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? OVER_LIMIT : { error }),
            );
        setTimeout(answer, MAX_TIME_MS, OVER_LIMIT);
        setInterval(
            () => process.memoryUsage.rss() > MAX_MEMORY_MB * 2 ** 20 && answer(OVER_LIMIT),
            WATCH_EVERY_MS,
        );
    });
} else {
    parentPort.postMessage(await READERS[workerData.extension](Buffer.from(workerData.bytes)));
}
