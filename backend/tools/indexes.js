import * as domain from '@tackline/domain';
import { registry } from '../src/areas.js';

const RANGES = ['<', '<=', '>', '>='];

const subsetsOf = items =>
    items.reduce(
        (subsets, item) => [...subsets, ...subsets.map(subset => [...subset, item])],
        [[]],
    );

const ordered = ([fieldPath, direction]) => ({
    fieldPath,
    order: direction === 'desc' ? 'DESCENDING' : 'ASCENDING',
});

/**
 * An index lists the equality fields, then the order, then other ranges by name and in the order's
 * last direction, then summed fields.
 */
const indexFields = (filters, orderBy, sums) => {
    const isRange = ([, operator]) => RANGES.includes(operator);
    const equalities = filters.filter(filter => !isRange(filter)).sort();
    const ranges = filters.filter(isRange).map(([field]) => [field, orderBy.at(-1)?.[1]]);
    const rest = [...orderBy, ...ranges.sort(), ...sums.map(field => [field])];
    const fields = [
        ...equalities.map(([fieldPath, operator]) =>
            operator.startsWith('array')
                ? { fieldPath, arrayConfig: 'CONTAINS' }
                : ordered([fieldPath]),
        ),
        ...rest.map(ordered),
    ].filter(
        (field, index, all) =>
            all.findIndex(other => other.fieldPath === field.fieldPath) === index,
    );
    // Firestore's automatic indexes serve one field, and any number of equalities.
    return fields.length > 1 && rest.length > 0 ? [fields] : [];
};

/** The composite indexes that a catalogue entry needs, over every choice of its optional filters. */
export const indexesFor = ({ collection, where, optional, orderBy, sums }) =>
    subsetsOf(Object.values(optional))
        .map(chosen => [...Object.values(where), ...chosen])
        .flatMap(filters => [
            ...indexFields(filters, orderBy, []),
            ...(sums.length ? indexFields(filters, orderBy, sums) : []),
        ])
        .map(fields => ({
            collectionGroup: collection.split('/').pop(),
            queryScope: 'COLLECTION',
            fields,
        }));

/** What firestore.indexes.json must hold for the query catalogue. */
export const buildIndexFile = () => {
    const all = Object.values(domain).flatMap(entry =>
        entry?.definition ? indexesFor(entry.definition) : [],
    );
    return {
        indexes: [...new Set(all.map(index => JSON.stringify(index)))]
            .sort()
            .map(index => JSON.parse(index)),
        fieldOverrides: [
            {
                collectionGroup: 'jobs',
                fieldPath: 'leaseUntil',
                indexes: [{ order: 'ASCENDING', queryScope: 'COLLECTION_GROUP' }],
            },
            ...registry.expiring.map(collectionGroup => ({
                collectionGroup,
                fieldPath: 'expiresAt',
                ttl: true,
                indexes: [],
            })),
            ...Object.entries(registry.unindexed).flatMap(([collectionGroup, fields]) =>
                fields.map(fieldPath => ({ collectionGroup, fieldPath, indexes: [] })),
            ),
        ],
    };
};
