import { build } from 'esbuild';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { appConfigOf } from '../../dev/stack/environment.js';
import { ROOT } from '../../dev/stack/ports.js';
import { createFakeConnectivity, createFakeStorage } from '../fakes/device.js';
import { OUTPUT_FOLDER, ports } from './ports.js';
import { eventually, unique } from './world.js';

setLogLevel('silent');

// The app's imports have no file endings, so Node needs its data layer bundled.
const outfile = `${OUTPUT_FOLDER}/store-${process.pid}.js`;
await build({
    stdin: {
        resolveDir: `${ROOT}mobile/src`,
        contents: "export * from './offline/store'; export * from './api/connectFirebase';",
    },
    external: ['firebase', '@tackline/domain', '@tanstack/react-query'],
    bundle: true,
    format: 'esm',
    platform: 'node',
    outfile,
});
const { connectFirebase, openStore } = await import(outfile);

/** The app's real data layer, signed in as a person, on a fake phone's storage and connection. */
export const openDevice = async (
    person,
    { storage = createFakeStorage(), config = appConfigOf(ports) } = {},
) => {
    const firebase = connectFirebase(config, inMemoryPersistence, unique());
    await signInWithEmailAndPassword(firebase.auth, person.email, person.password);
    const connectivity = createFakeConnectivity();

    const device = {
        storage,
        connectivity,
        /** Starts the app anew, with only what it had stored. */
        async relaunch() {
            device.store?.close();
            device.store = await openStore({ firebase, storage, connectivity }, person.uid);
        },
        /** Waits for a record to be on the phone. */
        holds: (collection, id) =>
            eventually(
                () =>
                    device.store.cache.peek(device.store.pathOf(collection), id) ??
                    Promise.reject(new Error(`No ${collection}/${id}`)),
            ),
        drained: () =>
            eventually(async () => {
                await device.store.queue.flush();
                if (device.store.queue.waiting().length) {
                    throw new Error('Writes are still waiting');
                }
            }),
        close: () => {
            device.store.close();
            return deleteApp(firebase.auth.app);
        },
    };
    await device.relaunch();
    device.store.watchers.watchRecord('users', person.uid);
    await eventually(
        async () =>
            (await storage.getAllKeys()).some(key => key.includes('"users"')) ||
            Promise.reject(new Error('No user record')),
    );
    return device;
};
