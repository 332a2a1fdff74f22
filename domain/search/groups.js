import * as v from 'valibot';
import { idField, textField } from '../common/fields.js';

export const MAX_QUERY_LENGTH = 200;

/** How many of a group's results show before "More". */
export const GROUP_PREVIEW_SIZE = 3;

/** Search's groups in their order. `kinds` are the kinds of signal that a group holds. */
export const SEARCH_GROUPS = {
    companies: { label: 'Companies', type: 'company', collection: 'companies' },
    people: { label: 'People', type: 'contact', collection: 'contacts' },
    opportunities: { label: 'Opportunities', type: 'opportunity', collection: 'opportunities' },
    documents: { label: 'Documents', type: 'document', collection: 'documents' },
    news: { label: 'News', type: 'signal', collection: 'signals', kinds: ['news'] },
    signals: {
        label: 'Signals',
        type: 'signal',
        collection: 'signals',
        kinds: ['hiring', 'funding', 'tech'],
    },
};

/** Without a `group`, the first results of every group; with one, a page of it from `cursor`. */
export const searchRequestSchema = v.object({
    query: textField(MAX_QUERY_LENGTH),
    group: v.nullish(v.picklist(Object.keys(SEARCH_GROUPS), 'That is not a group of results')),
    companyId: v.nullish(idField()),
    cursor: v.nullish(v.object({ record: v.nullish(idField()), block: v.nullish(idField()) })),
});
