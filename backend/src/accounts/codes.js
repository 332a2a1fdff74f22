import { randomInt, timingSafeEqual } from 'node:crypto';
import { FieldValue, GrpcStatus, Timestamp } from 'firebase-admin/firestore';
import {
    DAY_MS,
    HOUR_MS,
    MINUTE_MS,
    recordOf,
    SIGN_IN_CODE_LENGTH,
    SIGN_IN_CODE_MINUTES,
} from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { sendAccountMail } from './accountMail.js';
import { keyedHash } from './keyedHash.js';

const MAX_TRIES = 5;

const PER_ADDRESS = [
    {
        limit: 5,
        windowMs: 15 * MINUTE_MS,
        message: 'Too many codes were requested. Try again in 15 minutes.',
    },
    {
        limit: 15,
        windowMs: DAY_MS,
        message: 'Too many codes were requested today. Try again tomorrow.',
    },
];
const PER_NETWORK = {
    limit: 200,
    windowMs: HOUR_MS,
    message: 'Too many codes were requested from this network. Try again in an hour.',
};

const refuse = message => new Refusal('invalid-argument', message, { field: 'code' });
const expired = () => refuse('That code has expired. Ask for a new one.');

const expiredIfGone = error => {
    throw error.code === GrpcStatus.NOT_FOUND ? expired() : error;
};

/** An address has one code at a time, whatever it was sent for. */
export const codeRef = (services, email) =>
    services.db.collection('signInCodes').doc(keyedHash(services, email));

export const sendCode = async (context, email, mailFor) => {
    const ref = codeRef(context, email);
    if (context.origin) {
        await spendAllowance(context, keyedHash(context, 'codes', context.origin), PER_NETWORK);
    }
    for (const allowance of PER_ADDRESS) {
        await spendAllowance(context, `codes/${ref.id}`, allowance);
    }
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    await ref.set({
        hash: keyedHash(context, email, code),
        tries: 0,
        expiresAt: Timestamp.fromMillis(context.now() + SIGN_IN_CODE_MINUTES * MINUTE_MS),
    });
    await sendAccountMail(context, email, mailFor(code));
};

/**
 * Refuses unless this is the address's code. A try is counted before it is judged, so parallel
 * guesses get no more verdicts than serial ones. The caller then either `use`s the code, which
 * only one caller can, or `keep`s it for another call.
 */
export const checkCode = async (services, email, code) => {
    const ref = codeRef(services, email);
    const issued = recordOf(await ref.get());
    if (!issued || issued.expiresAt <= services.now()) {
        throw expired();
    }
    const count = step => ref.update({ tries: FieldValue.increment(step) }).catch(expiredIfGone);
    await count(1);
    const counted = recordOf(await ref.get());
    if (counted?.hash !== issued.hash) {
        throw expired();
    }
    if (counted.tries > MAX_TRIES) {
        throw refuse('Too many wrong tries. Ask for a new code.');
    }
    if (!timingSafeEqual(Buffer.from(issued.hash), Buffer.from(keyedHash(services, email, code)))) {
        throw refuse('That code isn’t right. Check the newest mail from Tackline.');
    }
    return { use: () => ref.delete({ exists: true }).catch(expiredIfGone), keep: () => count(-1) };
};
