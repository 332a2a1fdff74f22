import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import chokidar from 'chokidar';
import which from 'which';
import { addressesOf, backendEnvironment } from './environment.js';
import { EMULATOR_CONFIG, EMULATOR_NAMES, HOST, PROJECT_ID, ROOT, SetupError } from './ports.js';

const START_LIMIT_MS = 240_000;
const STOP_LIMIT_MS = 60_000;

const PREREQUISITES = {
    firebase: 'The Firebase CLI is not on your PATH. Install it: npm install -g firebase-tools@14',
    java: 'Java is not on your PATH. The Firestore emulator needs Java 17 or later.',
};

// A config file cannot point outside its own folder, so the copy with these ports is in the root.
const writeConfig = ports => {
    const config = structuredClone(EMULATOR_CONFIG);
    EMULATOR_NAMES.forEach(name => Object.assign(config.emulators[name], { port: ports[name] }));
    config.emulators.firestore.websocketPort = ports.websocket;
    const file = path.join(ROOT, `.firebase-${ports.hub}.json`);
    fs.writeFileSync(file, JSON.stringify(config));
    return file;
};

/** Settings that keep the CLI and its workers from calling any host but this one. */
const closedEnvironment = (ports, home) => {
    fs.mkdirSync(path.join(home, 'configstore'));
    fs.writeFileSync(
        path.join(home, 'configstore/firebase-tools.json'),
        JSON.stringify({ motd: { fetched: Date.now() } }),
    );
    return {
        CI: 'true',
        NO_UPDATE_NOTIFIER: '1',
        npm_config_offline: 'true',
        FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        VSCODE_WEBHOOK_PORT: ports.deadEnd,
        XDG_CONFIG_HOME: home,
        TMPDIR: home,
    };
};

/** Calls a Function with no input. Gives whether its worker answered, which also warms it. */
export const pokeFunction = (ports, name) =>
    fetch(`${addressesOf(ports).functionsUrl}/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: '{"data":{}}',
    })
        .then(response => response.json())
        .then(
            () => true,
            () => false,
        );

/** The CLI watches only its entry's folder, so a change to the backend touches that entry. */
export const reloadOnBackendChange = () => {
    const touch = () => fs.utimesSync(`${ROOT}dev/functions/index.js`, new Date(), new Date());
    let timer;
    const watcher = chokidar
        .watch([`${ROOT}backend/src`, `${ROOT}domain`], { ignoreInitial: true })
        .on('all', () => {
            clearTimeout(timer);
            timer = setTimeout(touch, 300);
        });
    return () => watcher.close();
};

/** Starts Auth, Firestore and Functions, kept in `dataFolder` if given. Gives `{ ready, stop }`. */
export const startEmulators = (ports, { dataFolder } = {}) => {
    for (const [command, advice] of Object.entries(PREREQUISITES)) {
        if (!which.sync(command, { nothrow: true })) {
            throw new SetupError(advice);
        }
    }
    const home = fs.mkdtempSync(path.join(tmpdir(), 'tackline-'));
    const config = writeConfig(ports);
    const logFile = path.join(ROOT, `emulators-${ports.hub}.log`);
    const log = fs.openSync(logFile, 'w');
    const deadEnd = createServer((request, response) => response.writeHead(404).end()).listen(
        ports.deadEnd,
        HOST,
    );

    const args = [
        'emulators:start',
        '--only',
        'auth,firestore,functions',
        '--project',
        PROJECT_ID,
        '--config',
        config,
    ];
    if (dataFolder) {
        args.push(
            '--export-on-exit',
            dataFolder,
            ...(fs.existsSync(dataFolder) ? ['--import', dataFolder] : []),
        );
    }
    // In a group of its own the CLI gets one Ctrl-C, from stop(). A second would skip its export.
    const child = spawn('firebase', args, {
        cwd: home,
        detached: true,
        stdio: ['ignore', log, log],
        env: { ...process.env, ...backendEnvironment(ports), ...closedEnvironment(ports, home) },
    });
    const exited = once(child, 'exit');
    const isRunning = () => child.exitCode === null && child.signalCode === null;

    const waitUntilReady = async () => {
        const deadline = Date.now() + START_LIMIT_MS;
        const logged = text => fs.readFileSync(logFile, 'utf8').includes(text);
        while (isRunning() && Date.now() < deadline && !logged('All emulators ready')) {
            await sleep(200);
        }
        // The CLI only logs a Function that fails to load.
        if (!(await pokeFunction(ports, 'api'))) {
            throw new SetupError(`The Firebase emulators did not start. See ${logFile}`);
        }
    };

    const stop = async () => {
        child.kill('SIGINT');
        const timer = setTimeout(() => process.kill(-child.pid, 'SIGKILL'), STOP_LIMIT_MS);
        await exited;
        clearTimeout(timer);
        deadEnd.close();
        [home, config].forEach(each => fs.rmSync(each, { recursive: true, force: true }));
    };

    return { ready: waitUntilReady(), stop };
};
