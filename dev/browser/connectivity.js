const EVENTS = ['online', 'offline'];

export const connectivity = {
    isOnline: () => navigator.onLine,
    subscribe: listener => {
        EVENTS.forEach(event => window.addEventListener(event, listener));
        return () => EVENTS.forEach(event => window.removeEventListener(event, listener));
    },
};
