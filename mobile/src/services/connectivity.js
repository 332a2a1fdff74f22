import NetInfo from '@react-native-community/netinfo';

// Only the link's state is used, so NetInfo need not probe a third party's host.
NetInfo.configure({ reachabilityShouldRun: () => false });

const listeners = new Set();
let online = true;

NetInfo.addEventListener(({ isConnected }) => {
    // NetInfo gives null while it does not know yet.
    if (online !== (isConnected !== false)) {
        online = !online;
        listeners.forEach(listener => listener());
    }
});

export const connectivity = {
    isOnline: () => online,
    subscribe: listener => {
        listeners.add(listener);
        return () => listeners.delete(listener);
    },
};
