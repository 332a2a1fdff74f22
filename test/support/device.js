import { build } from 'esbuild';
import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { createElement } from 'react';
import { renderToString } from 'react-dom/server';
import { appConfigOf } from '../../dev/stack/environment.js';
import { ROOT } from '../../dev/stack/ports.js';
import { createFakeConnectivity, createFakeStorage } from '../fakes/device.js';
import { OUTPUT_FOLDER, ports } from './ports.js';
import { eventually, unique } from './world.js';

setLogLevel('silent');

const MODULES = [
    'offline/store',
    'context/SessionContext',
    ...['connectFirebase', 'companies', 'conversations', 'deals', 'drafts', 'notes', 'scout'].map(
        name => `api/${name}`,
    ),
];

// The app's imports have no file endings, so Node needs its data layer bundled.
const outfile = `${OUTPUT_FOLDER}/store-${process.pid}.js`;
await build({
    stdin: {
        resolveDir: `${ROOT}mobile/src`,
        contents: MODULES.map(name => `export * from './${name}';`).join(''),
    },
    external: ['firebase', 'react', '@tackline/domain', '@tanstack/react-query'],
    bundle: true,
    format: 'esm',
    platform: 'node',
    outfile,
});
const { connectFirebase, openStore, StoreContext, ...hooks } = await import(outfile);

/** What screens get from the `use…Actions` hooks. */
const actionsOn = store => {
    const actions = {};
    const Screen = () => {
        const names = Object.keys(hooks).filter(name => /^use.+Actions$/.test(name));
        Object.assign(actions, ...names.map(name => hooks[name]()));
    };
    renderToString(createElement(StoreContext, { value: store }, createElement(Screen)));
    return actions;
};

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
            device.actions = actionsOn(device.store);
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
                for (const queue of [device.store.queue, device.store.followUps]) {
                    await queue.flush();
                    if (queue.waiting().length) {
                        throw new Error('Writes are still waiting');
                    }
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
