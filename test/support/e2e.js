import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { wordsOf } from '@tackline/domain';
import { LOGINS } from '../../dev/seed/accounts.js';
import { isSeeded, seed } from '../../dev/seed/index.js';
import { addressesOf } from '../../dev/stack/environment.js';
import { launchChromium } from '../../dev/stack/chromium.js';
import { phoneOf } from './phone.js';
import { OUTPUT_FOLDER, ports } from './ports.js';
import { screenOf } from './screen.js';
import { sharedServices } from './world.js';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };
export const { webUrl } = addressesOf(ports);
export const services = sharedServices();

// Not the app's: the browser's and Firestore's reports of a refused or cut connection, and
// react-native-web's notes on props that the navigation and Paper libraries pass it.
const NOT_OURS =
    /Failed to load resource|@firebase\/firestore|props\.pointerEvents is deprecated|"shadow\*" style props|`useNativeDriver` is not supported|BackHandler is not supported|Blocked aria-hidden/;

let browser;
after(async () => (await browser)?.close());

/** The mail that the SMTP stand-in has received, newest first. */
export const sentMail = async () => (await fetch(`${webUrl}/dev/mail/sent`)).json();

/** The dev seed's logins, seeding first if need be. Only one test file may use them. */
export const seededLogins = async () => {
    if (!(await isSeeded(services))) {
        await seed(services);
    }
    return LOGINS;
};

/**
 * An end-to-end test. `open({ as, path, beforeLoad, ...contextOptions })` starts a fresh install,
 * signed in `as` a person if one is given. A warning or an error in the console fails the test,
 * and a failure leaves screenshots in test/.output.
 */
export const e2e = (name, body) =>
    test(name, async () => {
        const pages = [];
        const complaints = [];
        const open = async ({ as, path = '/', beforeLoad, ...options } = {}) => {
            browser ??= launchChromium();
            const context = await (
                await browser
            ).newContext({ viewport: PHONE, timezoneId: 'UTC', baseURL: webUrl, ...options });
            const page = await context.newPage();
            pages.push(page);
            page.setDefaultTimeout(45_000);
            page.on('pageerror', error => complaints.push(error.stack));
            page.on('console', message => {
                if (
                    ['warning', 'error'].includes(message.type()) &&
                    !NOT_OURS.test(message.text())
                ) {
                    complaints.push(message.text());
                }
            });
            await beforeLoad?.(page);
            await page.goto(path);
            const screen = { ...screenOf(page), ...phoneOf(page) };
            if (as) {
                await screen.signIn(as);
            }
            return screen;
        };

        try {
            await body(open);
            assert.deepEqual(complaints, []);
        } catch (error) {
            const stem = `${OUTPUT_FOLDER}/${wordsOf(name).slice(0, 6).join('-')}`;
            await Promise.allSettled(
                pages.map((page, index) => page.screenshot({ path: `${stem}-${index}.png` })),
            );
            console.error([`Screenshot: ${stem}-0.png`, ...complaints].join('\n'));
            throw error;
        } finally {
            await Promise.all(pages.map(page => page.context().close()));
        }
    });
