const BUCKET_COUNT = 32;

const bucketOf = ({ id }) => {
    let hash = 0;
    for (let index = 0; index < id.length; index += 1) {
        hash = (hash * 31 + id.charCodeAt(index)) % 65521;
    }
    return hash % BUCKET_COUNT;
};

/**
 * Spreads many records over a few storage entries, so that no entry outgrows Android's 2 MB and a
 * change rewrites only its own. Gives a function from the records to the entries that changed.
 */
export const createBuckets = name => {
    let before = [];
    return records => {
        const buckets = Array.from({ length: BUCKET_COUNT }, () => []);
        records.forEach(record => buckets[bucketOf(record)].push(record));
        const isSame = (bucket, index) =>
            before[index]?.size === bucket.length &&
            bucket.every(record => before[index].has(record));
        const changed = buckets.flatMap((bucket, index) =>
            isSame(bucket, index) ? [] : [[`${name}/${index}`, bucket]],
        );
        before = buckets.map(bucket => new Set(bucket));
        return Object.fromEntries(changed);
    };
};
