import { SetupError } from './ports.js';

/**
 * Runs `main(atExit)`, then the clean-ups that it gave to `atExit`, last first, and exits with the
 * code that it returned. Ctrl-C and a closed terminal clean up in the same way.
 */
export const runWithCleanUp = async main => {
    const cleanUps = [];
    let ending;
    const end = async code => {
        for (const cleanUp of cleanUps.reverse()) {
            await Promise.resolve().then(cleanUp).catch(console.error);
        }
        process.exit(code);
    };

    // A closed terminal must not cut the clean-up short.
    [process.stdout, process.stderr].forEach(stream => stream.on('error', () => {}));
    ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
        process.on(signal, () => (ending ??= end(130))),
    );
    const fail = error => {
        if (!ending) {
            console.error(error instanceof SetupError ? error.message : error);
            ending = end(1);
        }
    };
    process.on('uncaughtException', fail);

    await main(cleanUp => cleanUps.push(cleanUp)).then(code => (ending ??= end(code)), fail);
};

export const untilStopped = () => new Promise(() => {});
