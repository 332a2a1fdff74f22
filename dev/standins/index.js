import billing from './billing.js';
import feeds from './feeds.js';
import files from './files.js';
import mail from './mail/index.js';
import model from './model/index.js';

/**
 * A stand-in is `{ name, settings(addresses), start({ router, services, dataFolder, ...addresses }) }`.
 * `settings` gives the backend's settings that lead to it. Its router is served at /dev/<name>, and
 * `start` may give a function that stops it.
 */
export const STAND_INS = [billing, feeds, files, mail, model];
