import {
    companiesInNameRangeQuery,
    contactsInNameRangeQuery,
    dealsInNameRangeQuery,
    documentsInNameRangeQuery,
    matchesQuery,
    mergeMatches,
    queryTerms,
    rankMatches,
    recordOf,
    searchText,
    signalsInNameRangeQuery,
    textKey,
} from '@tackline/domain';
import { afterId } from '../records/pages.js';
import { withTerms } from './withTerms.js';

const LAST_CHARACTER = '\u{10ffff}';

const NAME_QUERIES = {
    companies: companiesInNameRangeQuery,
    contacts: contactsInNameRangeQuery,
    opportunities: dealsInNameRangeQuery,
    documents: documentsInNameRangeQuery,
    signals: signalsInNameRangeQuery,
};

const read = async (query, limit) => (await query.limit(limit).get()).docs.map(recordOf);

/**
 * One page of the team's records that match, best first, and the id that the `next` page starts
 * after. Matches by terms come in id order, so the first page also reads the likeliest: up to `lead`
 * whose name starts with the query, and as many of the caller's own.
 */
export const findRecordPage = async (context, collection, query, options) => {
    const { lead, size, after, companyId, kinds } = options;
    const terms = queryTerms(query);
    if (terms.length === 0) {
        return { records: [], next: null };
    }
    const key = textKey(query);
    const byName = NAME_QUERIES[collection]({
        from: key,
        to: key + LAST_CHARACTER,
        companyId,
        kinds,
    });
    const scope = context.query({
        collection,
        where: byName.where.filter(([field]) => field !== 'nameKey'),
        orderBy: [],
    });
    const matching = withTerms(scope, terms);
    const [named, own, page] = await Promise.all([
        after ? [] : context.list(byName, lead),
        after ? [] : read(matching.where('ownerId', '==', context.uid), lead),
        read(afterId(matching, after), size),
    ]);
    const matches = mergeMatches([...named, ...own, ...page]).filter(record =>
        matchesQuery(searchText(collection, record), query),
    );
    return {
        records: rankMatches(matches, query),
        next: page.length === size ? page.at(-1).id : null,
    };
};

/** The team's best records that hold every word of the query. Reads up to 3 × `limit`. */
export const findRecords = async (context, collection, query, limit = 5) => {
    const page = await findRecordPage(context, collection, query, { lead: limit, size: limit });
    return page.records.slice(0, limit);
};
