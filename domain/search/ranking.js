import { textKey } from '../common/text.js';
import { queryTerms, UNSPACED_LETTER } from './terms.js';

const STATUS_ORDER = { saved: 0, new: 1, hidden: 2 };

const closeness = ({ nameKey }, key, starts) => {
    if (nameKey.startsWith(key)) {
        return nameKey === key ? 0 : 1;
    }
    return starts.every(start => ` ${nameKey}`.includes(start)) ? 2 : 3;
};

/**
 * Matching records, best first: the exact name, names that start with the query, names that hold
 * its words, then the rest. Among equals, saved records lead, and then the newest.
 */
export const rankMatches = (records, query) => {
    const key = textKey(query);
    const starts = queryTerms(query).map(term => (UNSPACED_LETTER.test(term) ? term : ` ${term}`));
    return records
        .map(record => ({
            record,
            closeness: closeness(record, key, starts),
            status: STATUS_ORDER[record.status] ?? 0,
            time: record.publishedAt ?? record.updatedAt,
        }))
        .sort((a, b) => a.closeness - b.closeness || a.status - b.status || b.time - a.time)
        .map(({ record }) => record);
};

/** Each record once, where it first stands, with the fields of all its copies. */
export const mergeMatches = records => {
    const byId = new Map();
    records.forEach(record => byId.set(record.id, { ...byId.get(record.id), ...record }));
    return [...byId.values()];
};
