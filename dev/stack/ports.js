import { readFileSync } from 'node:fs';
import { connect } from 'node:net';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../../', import.meta.url));
export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-tackline';
export const EMULATOR_CONFIG = JSON.parse(readFileSync(`${ROOT}firebase.dev.json`, 'utf8'));

const { ui, singleProjectMode, ...emulators } = EMULATOR_CONFIG.emulators;

export const EMULATOR_NAMES = Object.keys(emulators);

export const DEV_PORTS = {
    web: 5173,
    smtp: 2525,
    imap: 1143,
    deadEnd: 5174,
    websocket: emulators.firestore.websocketPort,
    ...Object.fromEntries(EMULATOR_NAMES.map(name => [name, emulators[name].port])),
};

/** A second set of ports, counting up from `first`. */
export const portsFrom = first =>
    Object.fromEntries(Object.keys(DEV_PORTS).map((name, index) => [name, first + index]));

/** Something that the person has to fix before the stack can start. Its message is one line. */
export class SetupError extends Error {}

export const isListening = port =>
    new Promise(resolve => {
        const socket = connect(port, HOST, () => resolve(Boolean(socket.destroy())));
        socket.on('error', () => resolve(false));
    });

export const requireFreePorts = async ports => {
    for (const [name, port] of Object.entries(ports)) {
        if (await isListening(port)) {
            throw new SetupError(
                `Port ${port} (${name}) is in use. Stop what holds it and try again.`,
            );
        }
    }
};
