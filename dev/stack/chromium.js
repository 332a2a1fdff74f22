import { chromium } from 'playwright-core';
import which from 'which';
import { SetupError } from './ports.js';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = () => {
    const found =
        process.env.CHROMIUM_PATH ??
        NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
    if (!found) {
        throw new SetupError('Chromium is not on your PATH. Install it, or set CHROMIUM_PATH.');
    }
    return found;
};

/** A Chromium that can reach no host but this one. */
export const launchChromium = () =>
    chromium.launch({
        executablePath: findChromium(),
        args: [
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
            '--disable-quic',
            '--disable-gpu',
            '--no-first-run',
            '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        ],
    });
