import { createSignal } from '../utils/signal';

const QUEUE_FORMAT = 1;

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

/**
 * The stored, ordered queue of a person's writes. It sends one at a time.
 *
 * `send(write, amend)` gives `{ lost }` when the write has arrived, or `{ refused }` with the reason when
 * it never will. When it throws, the write stays first in line and is tried again. `amend` stores
 * a correction to the write.
 */
export const createQueue = async ({ shelf, send, makeRoom }) => {
    const changes = createSignal();
    const outcomes = createSignal();
    const storing = new Map();
    let writes = (await shelf.readAll()).sort((a, b) => a.position - b.position);
    let position = writes[writes.length - 1]?.position ?? 0;
    let retryMs = FIRST_RETRY_MS;
    let sending = false;
    let stalled = false;
    let stopped = false;
    let timer;

    const setWrites = next => {
        writes = next;
        changes.emit();
    };
    const drop = write => setWrites(writes.filter(other => other !== write));

    const keep = write => {
        const save = () => shelf.write({ [write.id]: write });
        return save().catch(() => makeRoom().then(save));
    };

    const sendFirst = async () => {
        const [write] = writes;
        await storing.get(write);
        const outcome = await send(write, changed => keep(Object.assign(write, changed)));
        await shelf.remove([write.id]);
        stalled = false;
        outcomes.emit({ write, ...outcome });
        drop(write);
    };

    const flush = async () => {
        if (sending) {
            return;
        }
        clearTimeout(timer);
        sending = true;
        try {
            while (writes.length && !stopped) {
                await sendFirst();
                retryMs = FIRST_RETRY_MS;
            }
        } catch (error) {
            stalled = writes.length > 0;
            changes.emit();
            outcomes.emit({ stalled: error });
            if (!stopped) {
                timer = setTimeout(flush, retryMs);
                retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
            }
        } finally {
            sending = false;
        }
    };

    /** Shows the write at once, and resolves when it is safely on the phone's storage. */
    const add = async given => {
        position += 1;
        const write = { ...given, format: QUEUE_FORMAT, position };
        storing.set(write, keep(write));
        setWrites([...writes, write]);
        try {
            await storing.get(write);
        } catch (error) {
            drop(write);
            throw error;
        } finally {
            storing.delete(write);
        }
        flush();
    };

    return {
        add,
        /** Tries at once, and soon again if that fails, however long the last wait was. */
        flush: () => {
            retryMs = FIRST_RETRY_MS;
            return flush();
        },
        waiting: () => writes,
        isStalled: () => stalled,
        subscribe: changes.subscribe,
        /** Reports `{ write, lost }`, `{ write, refused }` or `{ stalled }` after each try. */
        onOutcome: outcomes.subscribe,
        stop: () => {
            stopped = true;
            clearTimeout(timer);
        },
    };
};
