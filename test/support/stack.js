import fs from 'node:fs';
import { createDevServices } from '../../dev/functions/services.js';
import { startEmulators } from '../../dev/stack/emulators.js';
import { aimAtStack } from '../../dev/stack/environment.js';
import { isListening, requireFreePorts } from '../../dev/stack/ports.js';
import { startWebServer } from '../../dev/stack/webServer.js';
import { OUTPUT_FOLDER, ports } from './ports.js';

export const bringUpEmulators = async atExit => {
    await requireFreePorts(ports);
    const emulators = startEmulators(ports);
    atExit(emulators.stop);
    await emulators.ready;
};

/** Starts the stand-ins, and the emulators unless `npm run test:stack` holds them. Gives the web server. */
export const bringUpStack = async atExit => {
    if (!(await isListening(ports.hub))) {
        await bringUpEmulators(atExit);
    }
    fs.rmSync(OUTPUT_FOLDER, { recursive: true, force: true });
    fs.mkdirSync(OUTPUT_FOLDER, { recursive: true });
    const web = await startWebServer(ports, {
        services: createDevServices(aimAtStack(ports)),
        dataFolder: OUTPUT_FOLDER,
    });
    atExit(web.stop);
    return web;
};
