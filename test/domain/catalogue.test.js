import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import * as domain from '@tackline/domain';
import { registry } from '../../backend/src/areas.js';
import { buildIndexFile, indexesFor } from '../../backend/tools/indexes.js';

const { compareBySpec, defineQuery, matchesSpec } = domain;

const query = defineQuery({
    collection: 'opportunities',
    where: { stage: ['stage', '=='] },
    optional: { least: ['amount', '>='] },
    orderBy: [['updatedAt', 'desc']],
});

test('firestore.indexes.json serves the catalogue (`npm run indexes` rewrites it)', () => {
    const file = readFileSync(new URL('../../backend/firestore.indexes.json', import.meta.url));
    assert.deepEqual(JSON.parse(file), buildIndexFile());
});

test('the indexes stay within a database’s quota, and no query names an unindexed field', () => {
    const { indexes, fieldOverrides } = buildIndexFile();
    assert.ok(indexes.length <= 200 && fieldOverrides.length <= 200);

    const unindexed = Object.values(domain)
        .flatMap(entry => entry?.definition ?? [])
        .flatMap(({ collection, where, optional, orderBy }) =>
            [...Object.values({ ...where, ...optional }), ...orderBy].filter(([field]) =>
                registry.unindexed[collection.split('/').pop()]?.includes(field),
            ),
        );
    assert.deepEqual(unindexed, []);
});

test('a query needs an index for each choice of its optional filters', () => {
    assert.deepEqual(
        indexesFor(query.definition).map(index =>
            index.fields.map(field => `${field.fieldPath} ${field.order}`),
        ),
        [
            ['stage ASCENDING', 'updatedAt DESCENDING'],
            ['stage ASCENDING', 'updatedAt DESCENDING', 'amount DESCENDING'],
        ],
    );
});

test('a spec filters and orders records on the phone', () => {
    const spec = query({ stage: 'propose', least: 0 });
    const deal = (id, fields) => ({ id, stage: 'propose', amount: 1, updatedAt: 1, ...fields });
    const deals = [
        deal('a'),
        deal('b'),
        deal('c', { amount: null }),
        deal('d', { stage: 'qualify' }),
        deal('0', { updatedAt: 2 }),
    ];
    assert.deepEqual(
        deals
            .filter(each => matchesSpec(each, spec))
            .sort(compareBySpec(spec))
            .map(each => each.id),
        ['0', 'b', 'a'],
    );
});
