/** AsyncStorage in memory. While `isFull()` says so, writes fail. */
export const createFakeStorage = (isFull = () => false) => {
    const items = new Map();
    const setMany = async entries => {
        if (isFull(items)) {
            throw new Error('database or disk is full');
        }
        Object.entries(entries).forEach(([key, value]) => items.set(key, value));
    };
    return {
        items,
        setMany,
        setItem: (key, value) => setMany({ [key]: value }),
        getItem: async key => items.get(key) ?? null,
        getMany: async keys => Object.fromEntries(keys.map(key => [key, items.get(key) ?? null])),
        getAllKeys: async () => [...items.keys()],
        removeItem: async key => items.delete(key),
        removeMany: async keys => keys.forEach(key => items.delete(key)),
    };
};

export const createFakeConnectivity = (online = true) => {
    const listeners = new Set();
    return {
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
        isOnline: () => online,
        set: next => {
            online = next;
            listeners.forEach(listener => listener());
        },
    };
};
