import { chunk } from '@tackline/domain';

/** SQLite on older Android takes at most 999 keys in a statement. */
const inBatches = (keys, work) => Promise.all(chunk(keys, 900).map(some => work(some)));

/** One person's part of the phone's storage, as JSON values under a prefix. */
export const createShelf = (storage, uid, name, isSealed = () => false) => {
    const prefix = name ? `user/${uid}/${name}/` : `user/${uid}/`;
    const ownKeys = async () => (await storage.getAllKeys()).filter(key => key.startsWith(prefix));
    const removeAll = keys => inBatches(keys, some => storage.removeMany(some));
    return {
        read: async key => JSON.parse(await storage.getItem(prefix + key)),
        readAll: async () =>
            (await inBatches(await ownKeys(), some => storage.getMany(some)))
                .flatMap(found => Object.values(found))
                .filter(Boolean)
                .map(text => JSON.parse(text)),
        write: async entries =>
            isSealed() ||
            storage.setMany(
                Object.fromEntries(
                    Object.entries(entries).map(([key, value]) => [
                        prefix + key,
                        JSON.stringify(value),
                    ]),
                ),
            ),
        remove: keys => removeAll(keys.map(key => prefix + key)),
        clear: async () => removeAll(await ownKeys()),
    };
};
