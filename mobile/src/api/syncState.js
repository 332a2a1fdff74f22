import { useSyncExternalStore } from 'react';
import { useStore } from '../context/SessionContext';
import { useOnline } from '../hooks/useOnline';
import { isSellersOwn } from '../offline/describeWrite';

/** The writes that are `waiting`, and the `setbacks`. */
export const useSyncState = () => {
    const { queue, setbacks, refresh } = useStore();
    return {
        waiting: useSyncExternalStore(queue.subscribe, queue.waiting).filter(isSellersOwn),
        setbacks: useSyncExternalStore(setbacks.subscribe, setbacks.all),
        dismiss: setbacks.dismiss,
        retry: refresh,
    };
};

/** How many writes are `heldUp` or were `notSaved`. A write that goes through renders nothing. */
export const useSyncTrouble = () => {
    const { queue, setbacks } = useStore();
    const online = useOnline();
    return {
        heldUp: useSyncExternalStore(queue.subscribe, () =>
            queue.isStalled() || !online ? queue.waiting().filter(isSellersOwn).length : 0,
        ),
        notSaved: useSyncExternalStore(setbacks.subscribe, setbacks.all).length,
    };
};
