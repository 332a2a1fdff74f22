import uuid from 'react-native-uuid';
import { CARRIES_COMPANY, companyCopies, sameValue } from '@tackline/domain';
import { AppError } from '../api/errors';
import { justWritten } from './cache';
import { applyWrite } from './overlay';

const STORAGE_FULL = 'This phone’s storage is full, so the change wasn’t saved.';

/** The ways in which the app changes records. None of them waits for the network to show. */
export const createWriter = ({ uid, user, pathOf, cache, queue, overlay, clock }) => {
    let lastTime = 0;

    const describe = (type, collection, { waiting, ...base }, fields) => {
        // An edit is always later than the values that the seller saw when making it.
        const seen = Object.keys(fields).map(field => base.fieldTimes?.[field] ?? 0);
        lastTime = Math.max(clock.now(), Math.min(lastTime + 1, clock.now() + 1000));
        const updatedAt = Math.max(lastTime, ...seen.map(time => time + 1));
        return {
            id: uuid.v4(),
            type,
            collection,
            path: pathOf(collection),
            teamId: user().teamId,
            recordId: base.id,
            base,
            fields,
            updatedAt,
            clockOffset: clock.offset(),
        };
    };

    const enqueue = (write, { activity, lead, followUp }) =>
        queue
            .add({
                ...write,
                lead,
                followUp,
                activity: activity && { ...activity, actorName: user().name },
            })
            .catch(cause => {
                throw new AppError({ message: STORAGE_FULL, cause });
            });

    return {
        newId: () => uuid.v4(),

        /**
         * Queues a new record of the seller's own, and gives it. Options: its `id`; `activity`, a
         * function from the record to its `activityAbout`; and `followUp`, as for an edit.
         */
        create: async (collection, fields, { id = uuid.v4(), activity, followUp } = {}) => {
            const company =
                CARRIES_COMPANY.includes(collection) &&
                cache.peek(pathOf('companies'), fields.companyId);
            const base = {
                id,
                teamId: user().teamId,
                ownerId: uid,
                ...(company && companyCopies(company)),
            };
            const write = describe('create', collection, base, fields);
            write.base.createdAt = write.updatedAt;
            const record = applyWrite(write.base, write);
            await enqueue(write, { activity: activity?.(record), followUp });
            return record;
        },

        /**
         * Queues the fields that differ from the record's. Options: an `activity` to log with it; a
         * `lead` field that the others stand or fall with; and `followUp`, a callable
         * `{ name, input }` that runs at least once after the write has arrived.
         */
        edit: async (collection, record, values, options = {}) => {
            const changed = Object.entries(values).filter(
                ([field, value]) => !sameValue(record[field], value),
            );
            if (changed.length) {
                await enqueue(
                    describe('edit', collection, record, Object.fromEntries(changed)),
                    options,
                );
            }
        },

        /** Shows `fields` on a record while `perform` has the server set them. Rolls back if it fails. */
        preview: async (collection, record, fields, perform) => {
            const write = describe('edit', collection, record, fields);
            const hide = overlay.show(write);
            try {
                const result = await perform();
                cache.setRecord(write.path, record.id, justWritten(applyWrite(write.base, write)));
                return result;
            } finally {
                hide();
            }
        },
    };
};
