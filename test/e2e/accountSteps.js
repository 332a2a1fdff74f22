import assert from 'node:assert/strict';
import { sentMail } from '../support/e2e.js';
import { storedText } from '../support/phone.js';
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

export const stores = (app, text, expected = true) =>
    eventually(async () =>
        assert.equal((await app.page.evaluate(storedText)).includes(text), expected),
    );
