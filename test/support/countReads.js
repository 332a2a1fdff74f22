import { mock } from 'node:test';
import { Query } from 'firebase-admin/firestore';

/** Runs `work`, and gives its `result` with the document `reads` that Firestore would bill. */
export const countReads = async ({ db }, work) => {
    const aggregates = Object.getPrototypeOf(db.collection('any').count());
    const spies = [
        [Query.prototype, 'get', snapshot => snapshot.size],
        [aggregates, 'get', snapshot => Math.ceil(snapshot.data().count / 1000)],
        [db, 'getAll', snapshots => snapshots.length],
    ].map(([target, method, billed]) => ({ spy: mock.method(target, method).mock, billed }));
    try {
        const result = await work();
        const counts = await Promise.all(
            spies.flatMap(({ spy, billed }) => spy.calls.map(call => call.result.then(billed))),
        );
        return { result, reads: counts.reduce((sum, count) => sum + Math.max(1, count), 0) };
    } finally {
        spies.forEach(({ spy }) => spy.restore());
    }
};
