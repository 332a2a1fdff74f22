/** One person's part of the phone's storage, as JSON values under a prefix. */
export const createShelf = (storage, uid, name) => {
    const prefix = name ? `user/${uid}/${name}/` : `user/${uid}/`;
    const ownKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    return {
        read: async key => JSON.parse(await storage.getItem(prefix + key)),
        readAll: async () => {
            const keys = await ownKeys();
            return keys.length
                ? Object.values(await storage.getMany(keys))
                      .filter(Boolean)
                      .map(text => JSON.parse(text))
                : [];
        },
        write: entries =>
            storage.setMany(
                Object.fromEntries(
                    Object.entries(entries).map(([key, value]) => [
                        prefix + key,
                        JSON.stringify(value),
                    ]),
                ),
            ),
        remove: async keys => keys.length && storage.removeMany(keys.map(key => prefix + key)),
        clear: async () => {
            const keys = await ownKeys();
            return keys.length && storage.removeMany(keys);
        },
    };
};
