/** Repeatable choices, from the Park–Miller generator. */
export const createRandom = seed => {
    let state = (Math.abs(seed) % 2147483646) + 1;
    const next = () => {
        state = (state * 48271) % 2147483647;
        return state / 2147483647;
    };
    const between = (low, high) => low + Math.floor(next() * (high - low + 1));
    return {
        between,
        chance: share => next() < share,
        pick: items => items[between(0, items.length - 1)],
        shuffle: items =>
            items
                .map(item => [next(), item])
                .sort(([a], [b]) => a - b)
                .map(([, item]) => item),
    };
};
