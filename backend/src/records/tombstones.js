import { Timestamp } from 'firebase-admin/firestore';
import { TOMBSTONE_LIFE_MS } from '@tackline/domain';

/** Tells phones that catch up by `syncedAt` that a record was deleted, or left its owner. */
export const writeTombstone = (context, writer, collection, record, cause = 'deleted') =>
    writer.set(
        context.collection('tombstones').doc(),
        context.newRecord('tombstones', {
            collection,
            recordId: record.id,
            ownerId: record.ownerId,
            cause,
            expiresAt: Timestamp.fromMillis(context.now() + TOMBSTONE_LIFE_MS),
        }),
    );

export const deleteWithTombstone = (context, writer, collection, record, precondition = {}) => {
    writer.delete(context.ref(collection, record.id), precondition);
    writeTombstone(context, writer, collection, record);
};
