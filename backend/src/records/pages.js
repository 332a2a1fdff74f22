import { FieldPath } from 'firebase-admin/firestore';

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
