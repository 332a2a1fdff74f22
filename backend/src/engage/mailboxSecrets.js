import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';
import { Refusal } from '../core/Refusal.js';

const CIPHER = 'aes-256-gcm';
const MIN_KEY_LENGTH = 32;

/** Each seller's key differs, so a sealed password is of no use in another mailbox's document. */
const keyFor = (settings, uid) => {
    const secret = settings.required('MAILBOX_KEY');
    if (secret.length < MIN_KEY_LENGTH) {
        throw new Refusal(
            'failed-precondition',
            `The server’s setting MAILBOX_KEY needs at least ${MIN_KEY_LENGTH} characters.`,
        );
    }
    return Buffer.from(hkdfSync('sha256', secret, '', `mailbox:${uid}`, 32));
};

export const sealPassword = (settings, uid, password) => {
    const iv = randomBytes(12);
    const cipher = createCipheriv(CIPHER, keyFor(settings, uid), iv);
    const data = Buffer.concat([cipher.update(password, 'utf8'), cipher.final()]);
    return { iv, data, tag: cipher.getAuthTag() };
};

export const openPassword = (settings, uid, { iv, data, tag }) => {
    const decipher = createDecipheriv(CIPHER, keyFor(settings, uid), iv).setAuthTag(tag);
    try {
        return Buffer.concat([decipher.update(data), decipher.final()]).toString();
    } catch {
        throw new Refusal('failed-precondition', 'Connect your mailbox again in Settings.');
    }
};
