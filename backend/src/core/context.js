import { FieldValue } from 'firebase-admin/firestore';
import { collectionPath, derivedFields, recordOf, stampFields } from '@tackline/domain';
import { notFound, Refusal } from './Refusal.js';

/**
 * The services, plus reads and writes scoped to one person and their team. Handlers name
 * collections and ids, never paths, so they cannot reach another team. Readers take an optional
 * transaction.
 */
export const createContext = (services, identity) => {
    const { uid = null, teamId, user } = identity;

    const collection = name => services.db.collection(collectionPath(name, identity));
    const ref = (name, id) => collection(name).doc(id);
    const read = (target, transaction) => (transaction ? transaction.get(target) : target.get());

    /** The Firestore query for a spec from the catalogue. */
    const query = spec => {
        const filtered = spec.where.reduce(
            (built, filter) => built.where(...filter),
            collection(spec.collection),
        );
        return spec.orderBy.reduce((built, order) => built.orderBy(...order), filtered);
    };

    const list = async (spec, limit, transaction) =>
        (await read(limit ? query(spec).limit(limit) : query(spec), transaction)).docs.map(
            recordOf,
        );

    const find = async (name, id, transaction) => recordOf(await read(ref(name, id), transaction));

    /** The records with these ids, in order, with null for each that is missing. */
    const findAll = async (name, ids, transaction) =>
        ids.length
            ? (await (transaction ?? services.db).getAll(...ids.map(id => ref(name, id)))).map(
                  recordOf,
              )
            : [];

    const get = async (name, id, transaction) => {
        const record = await find(name, id, transaction);
        if (record?.teamId !== teamId) {
            throw notFound();
        }
        return record;
    };

    const getOwned = async (name, id, transaction) => {
        const record = await get(name, id, transaction);
        if (record.ownerId !== uid) {
            throw new Refusal('permission-denied', 'Only its owner can change this.');
        }
        return record;
    };

    /** The data of a new record: owned by this person unless `fields` says otherwise. */
    const newRecord = (name, fields) => {
        const now = services.now();
        return {
            teamId,
            ownerId: uid,
            createdAt: now,
            updatedAt: now,
            fieldTimes: {},
            ...fields,
            ...derivedFields(name, fields),
            syncedAt: FieldValue.serverTimestamp(),
        };
    };

    /** The update for the server's own bookkeeping on a record, such as its score. */
    const serverPatch = (name, record, fields) => ({
        ...fields,
        ...derivedFields(name, { ...record, ...fields }),
        syncedAt: FieldValue.serverTimestamp(),
    });

    /** The update for a change that a person asked for. It beats edits that were queued earlier. */
    const editPatch = (name, record, fields) => {
        const now = services.now();
        return {
            ...serverPatch(name, record, fields),
            updatedAt: now,
            fieldTimes: stampFields(record, fields, now),
        };
    };

    /** Adds an Activity, described by `activityAbout`, to a batch or transaction. */
    const logActivity = (writer, about, id = collection('activities').doc().id) =>
        writer.set(
            ref('activities', id),
            newRecord('activities', {
                actorId: uid,
                actorName: user?.name ?? 'Tackline',
                ...about,
            }),
        );

    return Object.assign(Object.create(services), identity, {
        collection,
        ref,
        query,
        list,
        find,
        findAll,
        get,
        getOwned,
        newRecord,
        serverPatch,
        editPatch,
        logActivity,
    });
};

/** A context for work that runs on a person's behalf outside a call, such as a job. */
export const contextFor = async (services, teamId, uid) => {
    const user = uid ? recordOf(await services.db.collection('users').doc(uid).get()) : null;
    return createContext(services, { teamId, uid, user });
};
