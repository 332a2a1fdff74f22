import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import which from 'which';
import { appConfigOf } from './stack/environment.js';
import { runWithCleanUp } from './stack/lifetime.js';
import { DEV_PORTS, isListening, ROOT, SetupError } from './stack/ports.js';

// Builds the phone app against the backend that `npm run dev` is running.

const [platform, ...args] = process.argv.slice(2);
const tool = { ios: 'xcodebuild', android: 'adb' }[platform];
const { firebase, addresses, webDomain } = appConfigOf(DEV_PORTS);

const reactNative = (...words) =>
    spawn('react-native', words, {
        cwd: `${ROOT}mobile`,
        stdio: 'inherit',
        env: {
            ...process.env,
            TACKLINE_FIREBASE_API_KEY: firebase.apiKey,
            TACKLINE_FIREBASE_PROJECT_ID: firebase.projectId,
            TACKLINE_AUTH_ADDRESS: addresses.auth,
            TACKLINE_FIRESTORE_ADDRESS: addresses.firestore,
            TACKLINE_FUNCTIONS_ADDRESS: addresses.functions,
            TACKLINE_WEB_DOMAIN: webDomain,
        },
    });

/** Makes the device's own loopback lead to this computer's. */
const forwardAndroidPorts = () => {
    for (const name of ['auth', 'firestore', 'functions', 'web']) {
        const port = `tcp:${DEV_PORTS[name]}`;
        if (spawnSync('adb', ['reverse', port, port]).status !== 0) {
            throw new SetupError('Start one Android emulator or connect one phone first.');
        }
    }
};

await runWithCleanUp(async atExit => {
    if (!which.sync(tool, { nothrow: true })) {
        throw new SetupError(`${tool} is not on your PATH. See docs/phone.md.`);
    }
    if (!(await isListening(DEV_PORTS.functions))) {
        throw new SetupError('Start `npm run dev` in another terminal first.');
    }
    if (platform === 'android') {
        forwardAndroidPorts();
    }
    // Metro is started here, since one that the CLI opens in a new window lacks these settings.
    const metro = reactNative('start');
    atExit(() => metro.kill());
    const [code] = await once(reactNative(`run-${platform}`, '--no-packager', ...args), 'exit');
    return code || (await once(metro, 'exit'))[0];
});
