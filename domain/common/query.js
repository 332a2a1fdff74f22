// The query catalogue. Every list that the app shows, and every server query that needs a
// composite index, is declared with defineQuery. One declaration builds the Firestore query,
// evaluates it on the phone's own copy, and yields its indexes.

/** How many values Firestore takes in an `in` or `array-contains-any` filter. */
export const MAX_IN_VALUES = 30;

const isSet = value => value !== null && value !== undefined;

const TESTS = {
    '==': (value, wanted) => value === wanted,
    in: (value, wanted) => wanted.includes(value),
    '<': (value, wanted) => isSet(value) && value < wanted,
    '<=': (value, wanted) => isSet(value) && value <= wanted,
    '>': (value, wanted) => isSet(value) && value > wanted,
    '>=': (value, wanted) => isSet(value) && value >= wanted,
    'array-contains': (value, wanted) => Boolean(value?.includes(wanted)),
    'array-contains-any': (value, wanted) => Boolean(value?.some(item => wanted.includes(item))),
};

/**
 * Declares a query, and gives a function from its parameters to a plain "spec".
 *
 * - `collection`: a name, or a path such as 'conversations/:conversationId/messages'
 * - `where`, `optional`: parameter → [field, operator]; optional ones may be left undefined
 * - `orderBy`: [[field, 'asc' | 'desc'], …]
 * - `sums`: fields that aggregate queries add up, which their index must hold too
 */
export const defineQuery = ({ collection, where = {}, optional = {}, orderBy = [], sums = [] }) => {
    const build = (params = {}) => {
        const missing = Object.keys(where).find(name => params[name] === undefined);
        if (missing) {
            throw new Error(`A query on ${collection} needs "${missing}"`);
        }
        return {
            collection: collection.replace(/:(\w+)/g, (match, name) => params[name]),
            where: Object.entries({ ...where, ...optional })
                .filter(([name]) => params[name] !== undefined)
                .map(([name, [field, operator]]) => [field, operator, params[name]]),
            orderBy,
        };
    };
    return Object.assign(build, { definition: { collection, where, optional, orderBy, sums } });
};

/** Whether Firestore would return this record for the spec. */
export const matchesSpec = (record, spec) =>
    spec.where.every(([field, operator, wanted]) => TESTS[operator](record[field], wanted)) &&
    spec.orderBy.every(([field]) => record[field] !== undefined);

const compareValues = (a, b) => {
    if (a === b) {
        return 0;
    }
    return !isSet(a) || (isSet(b) && a < b) ? -1 : 1;
};

/** Firestore's order for the spec: null first, and ties by id in the last field's direction. */
export const compareBySpec = spec => {
    const order = [...spec.orderBy, ['id', spec.orderBy[spec.orderBy.length - 1]?.[1]]];
    return (a, b) => {
        for (const [field, direction] of order) {
            const sign = compareValues(a[field], b[field]);
            if (sign) {
                return direction === 'desc' ? -sign : sign;
            }
        }
        return 0;
    };
};
