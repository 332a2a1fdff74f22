import assert from 'node:assert/strict';
import { sentMail } from '../support/e2e.js';
import { eventually } from '../support/world.js';

/** The code in the newest mail to this address whose subject matches. */
export const mailedCode = (email, subject) =>
    eventually(async () => {
        const mail = (await sentMail()).find(
            each => each.to === email && subject.test(each.subject),
        );
        return mail.text.match(/code is (\S+)/)[1];
    });

export const seesTabs = app => app.control('Pipeline').waitFor();

export const openSettings = async (app, ...rows) => {
    for (const label of ['Menu', 'Settings', ...rows]) {
        await app.tap(label);
    }
};

/** Everything in the browser's localStorage and IndexedDB, as text. */
export const storedText = app =>
    app.page.evaluate(async () => {
        const settled = request =>
            new Promise((resolve, reject) => {
                request.onsuccess = () => resolve(request.result);
                request.onerror = () => reject(request.error);
            });
        const parts = [{ ...localStorage }];
        for (const { name } of await indexedDB.databases()) {
            const database = await settled(indexedDB.open(name));
            for (const table of database.objectStoreNames) {
                parts.push(await settled(database.transaction(table).objectStore(table).getAll()));
            }
            database.close();
        }
        return JSON.stringify(parts);
    });

export const stores = (app, text, expected = true) =>
    eventually(async () => assert.equal((await storedText(app)).includes(text), expected));
