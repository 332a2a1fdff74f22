import { disableNetwork, enableNetwork } from 'firebase/firestore';

/**
 * Tells Firestore when the phone is offline, which spares it a backoff of up to a minute after the
 * connection returns. Gives the function that stops doing so.
 */
export const followConnection = ({ firebase, connectivity }, onOnline) => {
    let enabled = true;
    // Enabling a network that is on opens a second stream, which breaks the client for good.
    const setEnabled = async wanted => {
        if (wanted !== enabled) {
            enabled = wanted;
            await (wanted ? enableNetwork : disableNetwork)(firebase.db);
        }
    };

    setEnabled(connectivity.isOnline());
    const unsubscribe = connectivity.subscribe(() =>
        setEnabled(connectivity.isOnline()).then(() => enabled && onOnline()),
    );
    return () => {
        unsubscribe();
        setEnabled(true);
    };
};
