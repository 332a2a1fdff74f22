import { FieldPath } from 'firebase-admin/firestore';

const MAX_FILTERS = 20;

/**
 * Narrows a query to the documents that hold all the terms. Equalities need no composite index,
 * and Firestore intersects them itself, so the cost follows the matches and not the common words.
 * Of a very long query, only the longest terms are asked for.
 */
export const withTerms = (query, terms) =>
    terms
        .toSorted((a, b) => b.length - a.length)
        .slice(0, MAX_FILTERS)
        .reduce((built, term) => built.where(new FieldPath('terms', term), '==', true), query);
