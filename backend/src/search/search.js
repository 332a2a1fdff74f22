import {
    GROUP_PREVIEW_SIZE,
    mergeMatches,
    SEARCH_GROUPS,
    searchRequestSchema,
} from '@tackline/domain';
import { findInTexts } from './findInTexts.js';
import { findRecordPage } from './findRecords.js';

// One more than the screen shows, by which it knows whether to offer "More".
const PREVIEW_RESULTS = GROUP_PREVIEW_SIZE + 1;

// With the caller's user record, all six groups come to at most 146 reads, and a page of one to 138.
const PREVIEW = { lead: PREVIEW_RESULTS, size: 14, texts: PREVIEW_RESULTS };
const PAGE = { lead: 20, size: 40, texts: 15 };

const FINISHED = { records: [], next: null };

const searchGroup = async (context, { query, group, companyId, cursor }, limits) => {
    const { collection, kinds } = SEARCH_GROUPS[group];
    const goesOn = source => !cursor || cursor[source];
    const [byFields, byText] = await Promise.all([
        goesOn('record')
            ? findRecordPage(context, collection, query, {
                  ...limits,
                  kinds,
                  companyId: companyId ?? undefined,
                  after: cursor?.record,
              })
            : FINISHED,
        collection === 'documents' && goesOn('block')
            ? findInTexts(context, query, { size: limits.texts, after: cursor?.block })
            : FINISHED,
    ]);
    return {
        records: mergeMatches([...byFields.records, ...byText.records]).map(
            ({ text, ...record }) => record,
        ),
        cursor: byFields.next || byText.next ? { record: byFields.next, block: byText.next } : null,
    };
};

const previewGroup = async (context, query, group) => {
    const { records } = await searchGroup(context, { query, group }, PREVIEW);
    return [group, records.slice(0, PREVIEW_RESULTS)];
};

/** Gives `{ groups: { [group]: records }, cursor }`. A document comes without its text. */
export const search = {
    input: searchRequestSchema,
    run: async (context, input) => {
        if (input.group) {
            const { records, cursor } = await searchGroup(context, input, PAGE);
            return { groups: { [input.group]: records }, cursor };
        }
        const previews = Object.keys(SEARCH_GROUPS).map(group =>
            previewGroup(context, input.query, group),
        );
        return { groups: Object.fromEntries(await Promise.all(previews)), cursor: null };
    },
};
