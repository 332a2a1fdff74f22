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
import { afterId, withTerms } from './withTerms.js';

const LAST_CHARACTER = '\u{10ffff}';

const NAME_QUERIES = {
    companies: companiesInNameRangeQuery,
    contacts: contactsInNameRangeQuery,
    opportunities: dealsInNameRangeQuery,
    documents: documentsInNameRangeQuery,
    signals: signalsInNameRangeQuery,
};

/**
 * One page of the team's records that match, best first, and the id that the `next` page starts
 * after. Matches by terms come in id order, so the first page also reads up to `names` records
 * whose name starts with the query. It reads at most `names + size` documents.
 */
export const findRecordPage = async (context, collection, query, options) => {
    const { names, size, after, companyId, kinds } = options;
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
    const [named, { docs }] = await Promise.all([
        after ? [] : context.list(byName, names),
        afterId(withTerms(scope, terms), after).limit(size).get(),
    ]);
    const matches = mergeMatches([...named, ...docs.map(recordOf)]).filter(record =>
        matchesQuery(searchText(collection, record), query),
    );
    return {
        records: rankMatches(matches, query),
        next: docs.length === size ? docs.at(-1).id : null,
    };
};

/** The team's best records that hold every word of the query. Reads at most twice `limit`. */
export const findRecords = async (context, collection, query, limit = 5) => {
    const page = await findRecordPage(context, collection, query, { names: limit, size: limit });
    return page.records.slice(0, limit);
};
