import * as v from 'valibot';
import { idField, recordOf } from '@tackline/domain';
import { chunk } from '../core/chunk.js';
import { Refusal } from '../core/Refusal.js';
import { writeTombstone } from './tombstones.js';

/** What can be deleted → the [collection, field] of the records that go with it. */
const CHILDREN = {
    companies: [
        ['opportunities', 'companyId'],
        ['contacts', 'companyId'],
        ['notes', 'companyId'],
        ['signals', 'companyId'],
    ],
    contacts: [['notes', 'targetId']],
    opportunities: [['notes', 'targetId']],
    icps: [],
    solutions: [],
    personas: [],
    notes: [],
    cadences: [],
    drafts: [],
    documents: [],
};

const NOUNS = { opportunities: 'a deal', contacts: 'a contact', notes: 'a note' };

const childrenOf = async (context, parent, id) => {
    const groups = await Promise.all(
        CHILDREN[parent].map(async ([collection, field]) => {
            const { docs } = await context.collection(collection).where(field, '==', id).get();
            return docs.map(snapshot => ({ collection, record: recordOf(snapshot) }));
        }),
    );
    return groups.flat();
};

const refuseIfShared = async (context, children) => {
    const theirs = children.find(
        ({ collection, record }) =>
            NOUNS[collection] && record.ownerId && record.ownerId !== context.uid,
    );
    if (theirs) {
        const member = await context.find('members', theirs.record.ownerId);
        throw new Refusal(
            'failed-precondition',
            `This can’t be deleted while ${member?.name ?? 'a teammate'} has ${NOUNS[theirs.collection]} on it.`,
        );
    }
};

/**
 * Deletes the caller's record with its children. Each area's `beforeDelete` hooks run first, for
 * the record and for every child: a hook may throw a Refusal, and may give a function that does
 * its clean-up once nothing has refused. The record goes last, so a cut-off delete can be repeated.
 */
export const deleteRecord = {
    input: v.object({ collection: v.picklist(Object.keys(CHILDREN)), id: idField() }),
    run: async (context, input) => {
        const parent = await context.getOwned(input.collection, input.id);
        const children = await childrenOf(context, input.collection, input.id);
        await refuseIfShared(context, children);

        const doomed = [...children, { collection: input.collection, record: parent }];
        const cleanUps = await Promise.all(
            doomed.flatMap(({ collection, record }) =>
                context.registry.beforeDelete(collection).map(hook => hook(context, record)),
            ),
        );
        await Promise.all(cleanUps.map(cleanUp => cleanUp?.()));

        for (const group of chunk(doomed, 200)) {
            const batch = context.db.batch();
            for (const { collection, record } of group) {
                batch.delete(context.ref(collection, record.id));
                writeTombstone(context, batch, collection, record);
            }
            await batch.commit();
        }
        return { deleted: doomed.map(({ collection, record }) => ({ collection, id: record.id })) };
    },
};
