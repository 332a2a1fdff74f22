import {
    matchesQuery,
    recentCompaniesQuery,
    recentContactsQuery,
    recentDealsQuery,
    searchText,
} from '@tackline/domain';
import { useList } from './live';

const RECENT_QUERIES = {
    companies: recentCompaniesQuery,
    contacts: recentContactsQuery,
    opportunities: recentDealsQuery,
};

/** The records that a picker offers for what has been typed. */
export const useRecordChoices = (collection, text, companyId) => {
    const list = useList(RECENT_QUERIES[collection]({ status: 'saved', companyId }));
    return text.trim()
        ? {
              ...list,
              rows: list.rows.filter(record => matchesQuery(searchText(collection, record), text)),
          }
        : list;
};
