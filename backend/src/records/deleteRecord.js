import * as v from 'valibot';
import { chunk, formatCount, idField } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { inCommits, recordBytes } from './commits.js';
import { refuseIfTeammates } from './teammates.js';
import { deleteWithTombstone } from './tombstones.js';

const MAX_CHILDREN = 5000;
const RECORDS_PER_COMMIT = 200;
const HOOKS_AT_ONCE = 50;
const MAX_FRESH_STARTS = 3;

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

/** Up to `limit` children of each kind, then the caller's record. Refuses if one is a teammate's. */
const readDoomed = async (context, input, limit, transaction) => {
    const parent = await context.getOwned(input.collection, input.id, transaction);
    const doomed = [];
    for (const [collection, field] of CHILDREN[input.collection]) {
        const spec = { collection, where: [[field, '==', input.id]], orderBy: [] };
        const records = await context.list(spec, limit, transaction);
        await refuseIfTeammates(context, records, () => `${NOUNS[collection]} on it`);
        doomed.push(
            ...records.map(record => ({ collection, record, key: `${collection}/${record.id}` })),
        );
    }
    // A change to the record itself, such as a draft being sent, calls for the hooks again.
    return [...doomed, { collection: input.collection, record: parent, key: parent.syncedAt }];
};

const inGroups = async tasks => {
    const results = [];
    for (const group of chunk(tasks, HOOKS_AT_ONCE)) {
        results.push(...(await Promise.all(group.map(task => task?.()))));
    }
    return results;
};

/** Runs the hooks for all that is to go, and gives those records' keys. */
const runHooks = async (context, input) => {
    const doomed = await readDoomed(context, input, MAX_CHILDREN + 1);
    if (doomed.length > MAX_CHILDREN + 1) {
        throw new Refusal(
            'failed-precondition',
            `This can’t be deleted while it has over ${formatCount(MAX_CHILDREN)} records on it.`,
        );
    }
    const cleanUps = await inGroups(
        doomed.flatMap(({ collection, record }) =>
            context.registry.beforeDelete(collection).map(hook => () => hook(context, record)),
        ),
    );
    await inGroups(cleanUps);
    return new Set(doomed.map(({ key }) => key));
};

/** Deletes what fits one commit and gives it, or nothing if the hooks have not seen all of that. */
const deleteSome = (context, input, seen) =>
    context.db.runTransaction(async transaction => {
        const [group] = inCommits(
            await readDoomed(context, input, RECORDS_PER_COMMIT, transaction),
            ({ collection, record }) => recordBytes(collection, record),
            RECORDS_PER_COMMIT,
        );
        if (!group.every(({ key }) => seen.has(key))) {
            return [];
        }
        return group.map(({ collection, record }) => {
            deleteWithTombstone(context, transaction, collection, record);
            return { collection, id: record.id };
        });
    });

/**
 * Deletes the caller's record with its children. Each area's `beforeDelete` hooks run first, for
 * the record and for every child: a hook may throw a Refusal, and may give a function that does
 * its clean-up once nothing has refused. The record goes with the last of its children, so none
 * that is added meanwhile is left behind, and a cut-off delete can be repeated.
 */
export const deleteRecord = {
    input: v.object({ collection: v.picklist(Object.keys(CHILDREN)), id: idField() }),
    run: async (context, input) => {
        const deleted = [];
        for (let start = 0; start < MAX_FRESH_STARTS; start += 1) {
            const seen = await runHooks(context, input);
            let some;
            do {
                some = await deleteSome(context, input, seen);
                deleted.push(...some);
                if (some.at(-1)?.collection === input.collection) {
                    return { deleted };
                }
            } while (some.length);
        }
        throw new Refusal('aborted', 'Records are still being added to this. Try again shortly.');
    },
};
