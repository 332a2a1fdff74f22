import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    collection,
    deleteDoc,
    doc,
    getDoc,
    getDocs,
    query,
    serverTimestamp,
    setDoc,
    updateDoc,
    where,
} from 'firebase/firestore';
import { HOUR_MS } from '@tackline/domain';
import { addCompany, newOwner, newSeller, setPlan, unique } from '../support/world.js';
import { environment, rules, services } from './environment.js';
import { TABLE } from './table.js';

const SIGNED_IN_AT = Math.floor(Date.now() / 1000);
const owner = await newOwner(services);
const outsider = await newOwner(services);
const lapsed = await newOwner(services, { plan: 'expired' });
const trialist = await newOwner(services);
const revoked = await newOwner(services);
const [seller, teammate, removed] = await Promise.all([1, 2, 3].map(() => newSeller(owner)));
await setPlan(services, trialist.teamId, 'trial', Date.now() - 1000);
await Promise.all([
    revoked.ref('users', revoked.uid).update({ signInsValidFrom: SIGNED_IN_AT + 1 }),
    seller.ref('users', seller.uid).update({ signInsValidFrom: SIGNED_IN_AT }),
    owner.call('removeMember', { memberId: removed.uid, heirId: owner.uid }),
    ...[owner, lapsed, trialist, revoked].map(person => addCompany(person, { name: 'Acme' })),
]);
// A trial takes the longest way through the rules, which may evaluate only 1,000 expressions.
await setPlan(services, owner.teamId, 'trial');

/** Someone who asks, and the `holder` of the record that they ask about. */
const asker = (person, holder = person) => ({
    holder,
    uid: person?.uid ?? holder.uid,
    db: (person
        ? environment.authenticatedContext(person.uid, { auth_time: SIGNED_IN_AT })
        : environment.unauthenticatedContext()
    ).firestore(),
});

const PEOPLE = {
    'signed out': asker(null, seller),
    'other team': asker(outsider, seller),
    lapsed: asker(lapsed),
    'trial past its end': asker(trialist),
    'ended sign-in': asker(revoked),
    removed: asker(removed),
    teammate: asker(teammate, seller),
    'team owner': asker(owner, seller),
    'record owner': asker(seller),
};

const NEVER_VALID = [
    { teamId: outsider.teamId },
    { ownerId: teammate.uid },
    { ownerId: null },
    { createdAt: 1 },
    { syncedAt: new Date(0) },
    { updatedAt: Date.now() + HOUR_MS },
    { fieldTimes: 'never' },
    { unknownField: true },
];

const isAllowed = request =>
    request.then(
        () => true,
        error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
    );

/** The requests that a person can make on a row's collection. Each gives whether it was allowed. */
const requestsOf = (name, row, { db, uid, holder }) => {
    const path = row.atRoot ? name : holder.collection((row.within ?? '') + name).path;
    const recordOf = ownerId => {
        const now = Date.now();
        return {
            teamId: holder.teamId,
            ownerId,
            createdAt: now,
            updatedAt: now,
            fieldTimes: {},
            ...(row.signedAs && { [row.signedAs]: ownerId }),
            ...row.fields,
        };
    };
    const stored = async state => {
        const id = row.id?.(holder) ?? unique();
        if (!row.id) {
            await services.db
                .doc(`${path}/${id}`)
                .set({ ...recordOf(holder.uid), ...row.stored, ...state });
        }
        return doc(db, path, id);
    };
    const create = values =>
        isAllowed(
            setDoc(doc(db, path, unique()), {
                ...recordOf(uid),
                syncedAt: serverTimestamp(),
                ...values,
            }),
        );
    const filters = row.listedBy
        ? [where(row.listedBy, '==', recordOf(holder.uid)[row.listedBy])]
        : [];

    return {
        read: async () => isAllowed(getDoc(await stored())),
        list: () => isAllowed(getDocs(query(collection(db, path), ...filters))),
        create,
        update: async (values = row.change, state = {}) =>
            isAllowed(
                updateDoc(await stored(state), {
                    updatedAt: Date.now(),
                    syncedAt: serverTimestamp(),
                    ...values,
                }),
            ),
        delete: async () => isAllowed(deleteDoc(await stored())),
    };
};

const those = async (items, check) => {
    const verdicts = await Promise.all(items.map(item => check(item)));
    return items.filter((item, index) => verdicts[index]);
};

const oneByOne = (values = {}) =>
    Object.entries(values).map(([field, value]) => ({ [field]: value }));

test('every collection in the rules has a row, and no rule matches by wildcard', () => {
    const matched = [...rules.matchAll(/match (\S+)/g)].slice(1).map(([, pattern]) => pattern);
    assert.ok(matched.length > 20);
    assert.deepEqual(
        matched.filter(pattern => !TABLE[pattern.match(/^\/(\w+)\/\{\w+\}$/)?.[1]]),
        [],
    );
});

for (const [name, row] of Object.entries(TABLE)) {
    test(`${name}: who may read, list, create, update and delete`, async () => {
        for (const operation of ['read', 'list', 'create', 'update', 'delete']) {
            const allowed = await those(Object.keys(PEOPLE), who =>
                requestsOf(name, row, PEOPLE[who])[operation](),
            );
            assert.deepEqual(
                { [operation]: allowed.sort() },
                { [operation]: [...(row[operation] ?? [])].sort() },
            );
        }
    });

    for (const operation of ['create', 'update'].filter(each => row[each]?.length)) {
        test(`${name}: ${operation} checks shapes, limits and server-only fields`, async () => {
            const write = requestsOf(
                name,
                row,
                PEOPLE[name === 'teams' ? 'team owner' : 'record owner'],
            )[operation];
            const editing = operation === 'update';
            const refused = [
                ...NEVER_VALID,
                ...row.bad,
                ...oneByOne(row.serverOnly),
                ...(editing ? oneByOne(row.fixed) : []),
            ];
            assert.deepEqual(await those(refused, write), []);
            assert.deepEqual(await those(row.good ?? [], write), row.good ?? []);
            if (editing) {
                assert.deepEqual(
                    await those(row.frozenWhen ?? [], state => write(row.change, state)),
                    [],
                );
            }
        });
    }
}
