import { addressIdOf, isEmail, suppressionsQuery } from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useSuppressions = () => useList(suppressionsQuery());

/** The entry that keeps mail from an address, or null. */
export const useSuppression = email =>
    useRecord('suppressions', isEmail(email) ? addressIdOf(email) : null).record;

const actions = {
    blockAddress: (store, email) => store.call('blockAddress', { email }),
    allowAddress: (store, email) => store.call('allowAddress', { email }),
};

export const useSuppressionActions = () => useBound(actions);
