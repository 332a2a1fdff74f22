import { derivedFields, stampFields } from '@tackline/domain';
import { createSignal } from '../utils/signal';
import { sameItems } from './sameItems';

const NONE = [];

/** A record as it will be once the write has arrived. */
export const applyWrite = (record, { collection, fields, updatedAt }) => {
    const changed = {
        ...record,
        ...fields,
        updatedAt,
        fieldTimes: stampFields(record, fields, updatedAt),
    };
    const { terms, ...derived } = derivedFields(collection, changed);
    return { ...changed, ...derived };
};

const shown = new WeakMap();

/** Every list gets the same object for a waiting record, so its row renders once. */
const showWrite = (record, write) => {
    if (shown.get(write)?.from !== record) {
        shown.set(write, { from: record, to: { ...applyWrite(record, write), waiting: true } });
    }
    return shown.get(write).to;
};

/** Lays writes over records, adding those that they create or touch. Each is marked `waiting`. */
export const withWrites = (records, writes, cache) => {
    if (writes.length === 0) {
        return records;
    }
    const byId = new Map(records.map(record => [record.id, record]));
    for (const write of writes) {
        const current =
            byId.get(write.recordId) ?? cache.peek(write.path, write.recordId) ?? write.base;
        byId.set(write.recordId, showWrite(current, write));
    }
    return [...byId.values()];
};

/**
 * The changes that screens show ahead of the server: the queue's writes, and previews of what a
 * running callable will do. Taking one away is all that a rollback needs.
 */
export const createOverlay = queue => {
    const changes = createSignal();
    const previews = new Set();
    let byPath = new Map();

    const regroup = () => {
        const next = new Map();
        for (const write of [...queue.waiting(), ...previews]) {
            (next.get(write.path) ?? next.set(write.path, []).get(write.path)).push(write);
        }
        // An unchanged group keeps its identity, so only the screens that it touches render.
        for (const [path, writes] of next) {
            const before = byPath.get(path) ?? NONE;
            if (sameItems(before, writes)) {
                next.set(path, before);
            }
        }
        byPath = next;
        changes.emit();
    };

    queue.subscribe(regroup);
    regroup();

    return {
        subscribe: changes.subscribe,
        writesAt: path => byPath.get(path) ?? NONE,
        show: write => {
            previews.add(write);
            regroup();
            return () => {
                previews.delete(write);
                regroup();
            };
        },
    };
};
