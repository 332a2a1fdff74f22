import { useQuery } from '@tanstack/react-query';
import { useInView } from '../context/ScreenContext';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { useBound, waitingStatus } from './live';

const MAILBOX_KEY = ['mailbox'];

/** As `useRecord`, for `{ own, sharedAddress }`. No client can read a mailbox's document. */
export const useMailbox = ({ staleTime = 0 } = {}) => {
    const store = useStore();
    const online = useOnline();
    const { data, isError, refetch } = useQuery({
        queryKey: MAILBOX_KEY,
        queryFn: () => store.call('getMailbox'),
        enabled: useInView(online),
        staleTime,
    });
    const status = data ? 'ready' : waitingStatus({ failed: isError }, online);
    return { record: data ?? null, status, refresh: refetch };
};

const callAndShow = name => async (store, input) =>
    store.cache.queryClient.setQueryData(MAILBOX_KEY, await store.call(name, input));

const actions = {
    testMailbox: (store, values) => store.call('testMailbox', values),
    connectMailbox: callAndShow('connectMailbox'),
    disconnectMailbox: callAndShow('disconnectMailbox'),
    checkReplies: store =>
        store.call('checkReplies').finally(() => {
            store.refresh();
            store.cache.queryClient.invalidateQueries({ queryKey: MAILBOX_KEY });
        }),
};

export const useMailboxActions = () => useBound(actions);
