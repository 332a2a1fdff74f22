import { ports } from './ports.js';
import { eventually } from './world.js';

const BACKEND = new RegExp(`:(${ports.auth}|${ports.firestore}|${ports.functions})/`);

const followAirplaneMode = () =>
    Object.defineProperty(navigator, 'onLine', {
        configurable: true,
        get: () => localStorage.getItem('airplane') !== 'true',
    });

export const storedText = async () => {
    const finished = request =>
        new Promise(resolve => request.addEventListener('success', () => resolve(request.result)));
    const database = await finished(indexedDB.open('tackline'));
    const [name] = database.objectStoreNames;
    return (await finished(database.transaction(name).objectStore(name).getAll())).join();
};

/** What a person does to the phone itself. */
export const phoneOf = page => ({
    /** Cuts off the backend but not the app's own files, which a phone has installed. */
    async setAirplaneMode(on) {
        await page.addInitScript(followAirplaneMode);
        await page.evaluate(followAirplaneMode);
        await (on
            ? page.route(BACKEND, route => route.abort('internetdisconnected'))
            : page.unroute(BACKEND));
        await page.evaluate(airplane => {
            localStorage.setItem('airplane', airplane);
            window.dispatchEvent(new Event(airplane ? 'offline' : 'online'));
        }, on);
    },
    restart: () => page.goto('/'),
    /** Waits until the app has put this text into its storage. */
    hasStored: text =>
        eventually(
            async () =>
                (await page.evaluate(storedText)).includes(text) ||
                Promise.reject(new Error(`Not stored: ${text}`)),
        ),
});
