import {
    collection,
    doc,
    getDocsFromServer,
    limit,
    onSnapshot,
    orderBy,
    query,
    startAfter,
    where,
} from 'firebase/firestore';
import { httpsCallable } from 'firebase/functions';
import { recordOf, routeCall } from '@tackline/domain';
import { asAppError, offlineError } from './errors';

/** Calls a Cloud Function, and throws only AppErrors. */
export const callServer = async ({ firebase, connectivity }, name, input = {}) => {
    if (!connectivity.isOnline()) {
        throw offlineError();
    }
    const { target, data } = routeCall(name, input);
    try {
        return (await httpsCallable(firebase.functions, target)(data)).data;
    } catch (error) {
        throw asAppError(error);
    }
};

/** The Firestore query for a spec from the catalogue. */
export const buildQuery = (db, path, spec, ...constraints) =>
    query(
        collection(db, path),
        ...spec.where.map(filter => where(...filter)),
        ...spec.orderBy.map(order => orderBy(...order)),
        ...constraints,
    );

/** The query for a spec's first `size` rows, or for those `after` a cursor. */
export const pageQuery = (db, path, spec, size, after) =>
    buildQuery(db, path, spec, ...(after ? [startAfter(after)] : []), limit(size));

/** Asks the server once. Fails when it cannot be reached. */
export const fetchRows = async (db, path, spec, size) =>
    (await getDocsFromServer(pageQuery(db, path, spec, size))).docs.map(recordOf);

// Offline, a listener reports an empty snapshot from Firestore's own cache, which must never
// replace what the phone has stored. Only what the server confirmed is passed on.
const WITH_METADATA = { includeMetadataChanges: true };

/** `onRows` also gets the cursor at the rows' end, `after` which another listener can begin. */
export const listenToList = (db, path, spec, { size, after, onRows, onError }) => {
    const records = new Map();
    return onSnapshot(
        pageQuery(db, path, spec, size, after),
        WITH_METADATA,
        snapshot => {
            // Unchanged rows keep their identity, so they do not render again.
            snapshot
                .docChanges()
                .forEach(change => records.set(change.doc.id, recordOf(change.doc)));
            if (!snapshot.metadata.fromCache) {
                const { docs } = snapshot;
                onRows(
                    docs.map(({ id }) => records.get(id)),
                    docs[docs.length - 1],
                );
            }
        },
        onError,
    );
};

export const listenToRecord = (db, path, id, onRecord, onError) =>
    onSnapshot(
        doc(db, path, id),
        WITH_METADATA,
        snapshot => !snapshot.metadata.fromCache && onRecord(recordOf(snapshot)),
        onError,
    );
