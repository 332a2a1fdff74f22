import { useSyncExternalStore } from 'react';
import { useStore } from '../context/SessionContext';
import { isSellersOwn } from '../offline/describeWrite';

/** The writes that are `waiting`, whether sending them has `stalled`, and the `setbacks`. */
export const useSyncState = () => {
    const { queue, setbacks, refresh } = useStore();
    return {
        waiting: useSyncExternalStore(queue.subscribe, queue.waiting).filter(isSellersOwn),
        stalled: useSyncExternalStore(queue.subscribe, queue.isStalled),
        setbacks: useSyncExternalStore(setbacks.subscribe, setbacks.all),
        dismiss: setbacks.dismiss,
        retry: refresh,
    };
};
