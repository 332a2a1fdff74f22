import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { stableId } from './ids.js';
import { Refusal } from './Refusal.js';

/**
 * Counts one use of `key` in the current window, and refuses with `message` past `limit`. It counts
 * before it reads, so parallel calls can never exceed the limit and never wait for a lock.
 */
export const spendAllowance = async ({ db, now }, key, { limit, windowMs, message }) => {
    const window = Math.floor(now() / windowMs);
    const counter = db.collection('rateCounters').doc(stableId(key, windowMs, window));
    await counter.set(
        {
            count: FieldValue.increment(1),
            expiresAt: Timestamp.fromMillis((window + 1) * windowMs),
        },
        { merge: true },
    );
    if ((await counter.get()).get('count') > limit) {
        throw new Refusal('resource-exhausted', message, { reason: 'rate_limit' });
    }
};
