import {
    chunk,
    directoryByFactQuery,
    directoryByPairQuery,
    directoryKeysFor,
    MAX_IN_VALUES,
} from '@tackline/domain';

const specsFor = (query, keys, size) =>
    chunk(keys, MAX_IN_VALUES).map(group => query({ keys: group, ...size }));

/** Queries that between them find every directory entry that scores 50 or more for an ICP. */
export const candidateSpecs = icp => {
    const { size, factKeys, pairKeys } = directoryKeysFor(icp);
    return [
        ...specsFor(directoryByFactQuery, factKeys, size),
        ...specsFor(directoryByPairQuery, pairKeys),
    ];
};

/** A query, if there is one, for entries that meet an ICP's weightiest criteria together. */
export const topSpecs = icp => {
    const { size, topKeys } = directoryKeysFor(icp);
    return specsFor(directoryByPairQuery, topKeys, size).slice(0, 1);
};

/** About how many entries match an ICP, counted in the indexes without reading any. */
export const countCandidates = async (context, icp) => {
    const { size, pairKeys } = directoryKeysFor(icp);
    const total = async specs =>
        (await Promise.all(specs.map(spec => context.query(spec).count().get()))).reduce(
            (sum, answer) => sum + answer.data().count,
            0,
        );
    const [found, foundTwice] = await Promise.all([
        total(candidateSpecs(icp)),
        total(size ? specsFor(directoryByPairQuery, pairKeys, size) : []),
    ]);
    return found - foundTwice;
};
