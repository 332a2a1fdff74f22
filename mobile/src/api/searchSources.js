import {
    matchingExcerpt,
    mergeMatches,
    rankMatches,
    recordsMatching,
    SEARCH_GROUPS,
} from '@tackline/domain';
import { withWrites } from '../offline/overlay';

// The two places that answer a request `{ query, group, companyId }` with records by group.

const mapGroups = ({ group }, find) =>
    Object.fromEntries(
        (group ? [group] : Object.keys(SEARCH_GROUPS)).map(name => [
            name,
            find(SEARCH_GROUPS[name], name),
        ]),
    );

const matchesAmong = (records, { collection, kinds }, { query, companyId }) =>
    recordsMatching(collection, records, query).filter(
        record =>
            (!kinds || kinds.includes(record.kind)) &&
            (!companyId || !record.companyId || record.companyId === companyId),
    );

/** Searches the records that the phone holds, with the seller's waiting writes. */
export const searchPhone = ({ cache, overlay, pathOf }, request) =>
    mapGroups(request, group => {
        const path = pathOf(group.collection);
        const held = withWrites(cache.recordsAt(path), overlay.writesAt(path), cache);
        return rankMatches(matchesAmong(held, group, request), request.query).map(record =>
            record.text
                ? { ...record, excerpt: matchingExcerpt(record.text, request.query) }
                : record,
        );
    });

/**
 * Asks the Function for a page. A write that is waiting now may reach the server after the search
 * does, so the phone judges those records itself.
 */
export const searchServer = async ({ cache, overlay, pathOf, call }, request, cursor) => {
    const unsent = mapGroups(request, ({ collection }) =>
        withWrites([], overlay.writesAt(pathOf(collection)), cache).map(
            ({ waiting, ...record }) => record,
        ),
    );
    const answer = await call('search', { ...request, cursor });

    const groups = mapGroups(request, (group, name) => {
        const found = answer.groups[name];
        // Kept so that a result opens at once. A document comes without its text, so it is not.
        if (group.type !== 'document') {
            found.forEach(record => cache.remember(pathOf(group.collection), record));
        }
        return rankMatches(
            [
                ...matchesAmong(unsent[name], group, request),
                ...found.filter(record => !unsent[name].some(({ id }) => id === record.id)),
            ],
            request.query,
        );
    });
    return { groups, cursor: answer.cursor };
};

export const joinPages = (request, pages) =>
    mapGroups(request, (group, name) => mergeMatches(pages.flatMap(page => page.groups[name])));
