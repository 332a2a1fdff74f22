import { compareBySpec, matchesSpec } from '@tackline/domain';

// The few calls of the Firebase SDK that the app reads through, over records in memory. It is for
// drawing screens: nothing is written, and the emulator's tests cover what the calls really do.

/** `records` maps a collection's path to its rows. While not `reachable`, nothing answers. */
export const fakeServer = { uid: null, records: {}, reachable: true };

const metadata = { fromCache: false, hasPendingWrites: false };
const silence = () => new Promise(() => {});

const documentOf = (id, record) => ({
    id,
    metadata,
    data: () => record,
    get: field => record[field],
});

const snapshotOf = ({ path, id, spec }) => {
    const rows = fakeServer.records[path] ?? [];
    if (id) {
        return documentOf(
            id,
            rows.find(row => row.id === id),
        );
    }
    const docs = rows
        .filter(row => matchesSpec(row, spec))
        .sort(compareBySpec(spec))
        .map(row => documentOf(row.id, row));
    return {
        docs,
        metadata,
        size: docs.length,
        docChanges: () => docs.map(doc => ({ type: 'added', doc })),
    };
};

const answer = async target => (fakeServer.reachable ? snapshotOf(target) : silence());

export const firestore = {
    collection: (db, path) => ({ path }),
    doc: (db, path, id) => ({ path, id }),
    where: (...filter) => ({ where: [filter] }),
    orderBy: (...order) => ({ orderBy: [order] }),
    query: ({ path }, ...parts) => ({
        path,
        spec: {
            where: parts.flatMap(part => part.where ?? []),
            orderBy: parts.flatMap(part => part.orderBy ?? []),
        },
    }),
    onSnapshot: (target, ...rest) => {
        answer(target).then(rest.find(each => typeof each === 'function'));
        return () => {};
    },
    getDocsFromServer: answer,
    getAggregateFromServer: silence,
    runTransaction: silence,
    enableNetwork: async () => {},
    disableNetwork: async () => {},
};

export const auth = {
    onAuthStateChanged: (client, listener) => {
        listener({ uid: fakeServer.uid });
        return () => {};
    },
};

export const functions = {
    httpsCallable: (client, target) => async data =>
        fakeServer.reachable && JSON.stringify([target, data]).includes('getSubscription')
            ? { data: { subscriptionStatus: 'active', serverTime: Date.now() } }
            : silence(),
};
