import { SEARCH_GROUPS, searchText } from '@tackline/domain';

// Firestore refuses a commit of over 10 MiB, counting the index entries that it adds and removes.
// The emulator does not. Search terms make most of a record's weight: up to one for each letter,
// with two entries of about 200 bytes. These estimates err on the high side.

export const INDEXED_VALUE_BYTES = 400;

const COMMIT_BYTES = 8 * 1024 * 1024;
const RECORD_BYTES = 16_000;
const PATCH_BYTES = 8000;

const SEARCHED = Object.values(SEARCH_GROUPS).map(({ collection }) => collection);

const termBytes = (collection, fields) =>
    SEARCHED.includes(collection)
        ? Buffer.byteLength(searchText(collection, fields).trim()) * INDEXED_VALUE_BYTES
        : 0;

/** What creating or deleting a record adds to a commit. */
export const recordBytes = (collection, record) =>
    RECORD_BYTES +
    termBytes(collection, record) +
    Buffer.byteLength(record.text || record.description || '');

/** What changing some fields of a record adds to a commit. */
export const patchBytes = (collection, record, fields) => {
    const before = Object.fromEntries(Object.keys(fields).map(field => [field, record[field]]));
    return PATCH_BYTES + termBytes(collection, before) + termBytes(collection, fields);
};

/** Splits items, in order, into groups that each fit one commit and hold at `most` so many. */
export const inCommits = (items, bytesOf, most = Infinity) => {
    const groups = [];
    let room = -1;
    for (const item of items) {
        const bytes = bytesOf(item);
        if (bytes > room || groups.at(-1).length === most) {
            groups.push([]);
            room = COMMIT_BYTES;
        }
        groups.at(-1).push(item);
        room -= bytes;
    }
    return groups;
};
