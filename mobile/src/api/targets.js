import { useQuery } from '@tanstack/react-query';
import {
    icpsQuery,
    MINUTE_MS,
    namedAccountsQuery,
    personasQuery,
    solutionsQuery,
} from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { useSettledValue } from '../hooks/useSettledValue';
import { useBound, useList, useRecord } from './live';

const ALL = { pageSize: 100 };
const FRESH = { staleTime: 10 * MINUTE_MS };
const NO_CHOICES = { industries: [], regions: [], directorySize: null };
const TYPING_PAUSE_MS = 500;

export const useIcps = () => useList(icpsQuery(), ALL);
export const useSolutions = () => useList(solutionsQuery(), ALL);
export const usePersonas = () => useList(personasQuery(), ALL);
export const useNamedAccounts = () => useList(namedAccountsQuery({ named: true }));

export const useTarget = (collection, id) => useRecord(collection, id);

/** The industries and regions that occur in the data, commonest first. */
export const useIcpChoices = () => {
    const store = useStore();
    const { data = NO_CHOICES } = useQuery({
        queryKey: ['icpChoices', store.pathOf('companies')],
        queryFn: () => store.call('getIcpChoices'),
        enabled: useOnline(),
        ...FRESH,
    });
    return data;
};

/** About how many companies match these criteria, asked once typing pauses. */
export const useMatchEstimate = criteria => {
    const store = useStore();
    const online = useOnline();
    const typed = criteria && JSON.stringify(criteria);
    const asked = useSettledValue(typed, TYPING_PAUSE_MS);

    const { data, isError } = useQuery({
        queryKey: ['matchEstimate', asked],
        queryFn: () => store.call('estimateMatches', JSON.parse(asked)),
        enabled: online && Boolean(asked),
        ...FRESH,
    });
    return { count: asked === typed ? data?.count : undefined, unavailable: isError || !online };
};

const actions = {
    addTarget: (store, collection, values) => store.create(collection, values),
    editTarget: (store, collection, record, values) => store.edit(collection, record, values),
};

export const useTargetActions = () => useBound(actions);
