import fs from 'node:fs';
import { createDevServices } from './functions/services.js';
import { isSeeded, seed } from './seed/index.js';
import { pokeFunction, reloadOnBackendChange, startEmulators } from './stack/emulators.js';
import { addressesOf, aimAtStack } from './stack/environment.js';
import { runWithCleanUp, untilStopped } from './stack/lifetime.js';
import { DEV_PORTS as ports, requireFreePorts, ROOT } from './stack/ports.js';
import { serveLivePreview } from './stack/preview.js';
import { runSchedules } from './stack/schedules.js';
import { startWebServer } from './stack/webServer.js';

const dataFolder = `${ROOT}dev/.data`;

await runWithCleanUp(async atExit => {
    await requireFreePorts(ports);
    if (process.argv.includes('--fresh')) {
        fs.rmSync(dataFolder, { recursive: true, force: true });
    }
    fs.mkdirSync(dataFolder, { recursive: true });

    const emulators = startEmulators(ports, { dataFolder: `${dataFolder}/emulators` });
    atExit(emulators.stop);
    atExit(() => console.log('\nSaving your data and stopping…'));
    console.log('Starting the emulators, the stand-ins and the preview…');

    const services = createDevServices(aimAtStack(ports));
    const web = await startWebServer(ports, { services, dataFolder });
    atExit(web.stop);
    atExit(await serveLivePreview(web, ports));
    await emulators.ready;

    const warming = ['getSubscription', 'copilotReply'].map(name => pokeFunction(ports, name));
    if (!(await isSeeded(services))) {
        console.log('Seeding…');
        await seed(services);
    }
    await Promise.all(warming);
    atExit(runSchedules(services));
    atExit(reloadOnBackendChange());

    const { webUrl } = addressesOf(ports);
    console.log(`Tackline is ready at ${webUrl}/ (logins, billing and mail: ${webUrl}/dev/)`);
    await untilStopped();
});
