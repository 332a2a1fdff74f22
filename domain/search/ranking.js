import { textKey } from '../common/text.js';
import { matchesQuery } from './terms.js';

const STATUS_ORDER = { saved: 0, new: 1, hidden: 2 };

const closeness = (record, query, key) => {
    if (record.nameKey === key) {
        return 0;
    }
    if (record.nameKey.startsWith(key)) {
        return 1;
    }
    return matchesQuery(record.name ?? record.title, query) ? 2 : 3;
};

/**
 * Matching records, best first: the exact name, names that start with the query, names that hold
 * its words, then the rest. Among equals, saved records lead, and then the newest.
 */
export const rankMatches = (records, query) => {
    const key = textKey(query);
    return records
        .map(record => ({
            record,
            closeness: closeness(record, query, key),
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
