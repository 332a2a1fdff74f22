import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import {
    CARRIES_COMPANY,
    collectionPath,
    companyCopies,
    derivedFields,
    mergeEdit,
    recordOf,
} from '@tackline/domain';
import { AppError } from '../api/errors';
import { justWritten } from './cache';

const gone = message => new AppError({ message, reason: 'gone' });

/**
 * Sends one queued write in a transaction. Gives the record as it now stands and the fields that
 * were lost to a later change. Sending it again changes nothing.
 */
export const replayWrite = (db, uid, write) =>
    runTransaction(db, async transaction => {
        const { collection, teamId, updatedAt } = write;
        const refIn = (name, id) => doc(db, collectionPath(name, { uid, teamId }), id);
        const read = async (name, id) => recordOf(await transaction.get(refIn(name, id)));
        const born = { teamId, ownerId: uid, createdAt: updatedAt, updatedAt, fieldTimes: {} };

        const create = async () => {
            if (!CARRIES_COMPANY.includes(collection)) {
                return { ...write.fields, ...born };
            }
            const company = await read('companies', write.fields.companyId);
            if (!company) {
                throw gone('Its company has been deleted.');
            }
            return { ...write.fields, ...born, ...companyCopies(company) };
        };

        const stored = await read(collection, write.recordId);
        if (!stored && write.type === 'edit') {
            throw gone('It has been deleted.');
        }
        const { patch, lost } =
            write.type === 'edit'
                ? mergeEdit(stored, write)
                : { patch: stored ? null : await create(), lost: [] };
        if (!patch) {
            return { record: stored, lost };
        }

        const derived = derivedFields(collection, { ...stored, ...patch });
        const data = { ...patch, ...derived, syncedAt: serverTimestamp() };
        transaction[stored ? 'update' : 'set'](refIn(collection, write.recordId), data);
        if (write.activity) {
            transaction.set(refIn('activities', write.id), {
                ...write.activity,
                ...born,
                actorId: uid,
                syncedAt: serverTimestamp(),
            });
        }
        const { terms, ...record } = { ...stored, ...patch, ...derived, id: write.recordId };
        return { record: justWritten(record), lost };
    });
