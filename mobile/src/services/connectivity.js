import NetInfo from '@react-native-community/netinfo';
import { createSignal } from '../utils/signal';

// Only the link's state is used, so NetInfo need not probe a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

const changes = createSignal();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
    // NetInfo gives null while it does not know yet.
    if (online !== (isConnected !== false)) {
        online = !online;
        changes.emit();
    }
});

export const connectivity = {
    isOnline: () => online,
    subscribe: changes.subscribe,
};
