import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { reloadOnBackendChange } from '../dev/stack/emulators.js';
import { runWithCleanUp, untilStopped } from '../dev/stack/lifetime.js';
import { ROOT } from '../dev/stack/ports.js';
import { serveBuiltPreview } from '../dev/stack/preview.js';
import { findChromium } from '../dev/stack/chromium.js';
import { OUTPUT_FOLDER, ports } from './support/ports.js';
import { bringUpEmulators, bringUpStack } from './support/stack.js';

// `npm test` runs everything; `npm test -- PATH…` the tests in those files or folders.
// `npm run test:stack` keeps the emulators up, and later runs use them instead of their own.

const SUITES = ['domain', 'app', 'rules', 'functions', 'e2e'];

const filesAt = target =>
    fs.statSync(target).isDirectory()
        ? fs
              .readdirSync(target, { recursive: true })
              .filter(name => /\.test\.jsx?$/.test(name))
              .map(name => path.join(target, name))
        : [target];

const suiteOf = file =>
    SUITES.find(suite => file.startsWith(path.join(ROOT, 'test', suite))) ?? 'e2e';

await runWithCleanUp(async atExit => {
    const args = process.argv.slice(2);
    if (args.includes('--hold')) {
        await bringUpEmulators(atExit);
        atExit(reloadOnBackendChange());
        console.log('The test emulators are ready. Ctrl-C stops them.');
        return untilStopped();
    }

    const flags = args.filter(arg => arg.startsWith('--'));
    const targets = args.filter(arg => !flags.includes(arg));
    const files = (targets.length ? targets : SUITES.map(suite => `test/${suite}`)).flatMap(
        target => filesAt(path.resolve(target)),
    );
    const filesOf = (...suites) => files.filter(file => suites.includes(suiteOf(file)));

    const failures = [];
    const run = async (suites, command) => {
        if (filesOf(...suites).length) {
            const child = spawn(process.execPath, [...command, ...flags, ...filesOf(...suites)], {
                stdio: 'inherit',
            });
            atExit(() => child.kill());
            failures.push(...((await once(child, 'exit'))[0] === 0 ? [] : suites));
        }
    };
    const nodeTest = [
        '--test',
        '--test-reporter=spec',
        '--test-concurrency=2',
        '--test-force-exit',
        '--test-timeout=900000',
    ];

    await run(['domain'], nodeTest);
    await run(
        ['app'],
        [
            'node_modules/jest/bin/jest.js',
            '--config',
            'test/app/jest.config.cjs',
            '--runTestsByPath',
        ],
    );

    if (filesOf('rules', 'functions', 'e2e').length) {
        const web = await bringUpStack(atExit);
        await run(['rules', 'functions'], nodeTest);
        if (filesOf('e2e').length) {
            findChromium();
            // React's development build, so that its warnings fail the tests.
            await serveBuiltPreview(web, ports, {
                mode: 'development',
                outDir: `${OUTPUT_FOLDER}/preview`,
            });
            await run(['e2e'], nodeTest);
        }
    }

    console.log(failures.length ? `Failures in: ${failures.join(', ')}` : 'All suites passed.');
    return failures.length ? 1 : 0;
});
