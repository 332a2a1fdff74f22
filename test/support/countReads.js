import { mock } from 'node:test';
import { Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

const billedFor = answer =>
    answer.length ?? answer.size ?? (answer.query ? Math.ceil(answer.data().count / 1000) : 1);

/**
 * Runs `work`, and gives its `result`, the document `reads` that Firestore would bill, and the
 * collection of each document `written`.
 */
export const countReads = async ({ db }, work) => {
    const spiesOn = (target, ...methods) => methods.map(name => mock.method(target, name).mock);
    const readers = [
        ...spiesOn(Query.prototype, 'get'),
        ...spiesOn(Object.getPrototypeOf(db.collection('any').count()), 'get'),
        ...spiesOn(db, 'getAll'),
        ...spiesOn(Transaction.prototype, 'get', 'getAll'),
    ];
    const writers = spiesOn(WriteBatch.prototype, 'create', 'set', 'update', 'delete');
    const callsOf = spies => spies.flatMap(spy => spy.calls);
    try {
        const result = await work();
        const counts = await Promise.all(callsOf(readers).map(call => call.result.then(billedFor)));
        return {
            result,
            reads: counts.reduce((sum, count) => sum + Math.max(1, count), 0),
            written: callsOf(writers).map(call => call.arguments[0].parent.id),
        };
    } finally {
        [...readers, ...writers].forEach(spy => spy.restore());
    }
};
