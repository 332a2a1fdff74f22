import { FieldPath, FieldValue } from 'firebase-admin/firestore';

const PATCHES_PER_PAGE = 400;
const DELETES_PER_PAGE = 100;

/** Continues a query that has only equalities, and so is in the order of its ids, after an id. */
export const afterId = (query, id) =>
    id ? query.orderBy(FieldPath.documentId()).startAfter(id) : query;

/** A query's snapshots, a page at a time. */
export async function* pagesOf(query, size = 2500) {
    let docs;
    do {
        ({ docs } = await (docs ? query.startAfter(docs.at(-1)) : query).limit(size).get());
        if (docs.length) {
            yield docs;
        }
    } while (docs.length === size);
}

/** Sets `fields` on a page of what the query finds, which must stop it matching. Gives the count. */
export const patchPage = async (query, fields) => {
    const { docs } = await query.select().limit(PATCHES_PER_PAGE).get();
    if (docs.length) {
        const batch = query.firestore.batch();
        docs.forEach(({ ref }) =>
            batch.update(ref, { ...fields, syncedAt: FieldValue.serverTimestamp() }),
        );
        await batch.commit();
    }
    return docs.length;
};

/** Deletes a page of what the query finds, with everything beneath it. Gives the count. */
export const deletePage = async query => {
    const { docs } = await query.select().limit(DELETES_PER_PAGE).get();
    await Promise.all(docs.map(({ ref }) => query.firestore.recursiveDelete(ref)));
    return docs.length;
};

export const untilNoneLeft = async step => {
    let more = true;
    while (more) {
        more = await step();
    }
};

export const deleteAll = query => untilNoneLeft(() => deletePage(query));
