import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

// These connections have no TLS, so they may only lead to the device itself.
const loopback = address => {
    const [, host, port] = address.match(/^(localhost|127\.0\.0\.1):(\d+)$/) ?? [];
    if (!host) {
        throw new Error(`A Firebase address must be a loopback host and port, not ${address}.`);
    }
    return [host, Number(port)];
};

/** Builds the Firebase clients. Each entry passes the `persistence` that its platform has. */
export const connectFirebase = ({ firebase, addresses }, persistence, appName) => {
    const app = initializeApp(firebase, appName);
    const auth = initializeAuth(app, { persistence });
    const db = getFirestore(app);
    const functions = getFunctions(app);
    if (addresses.auth) {
        connectAuthEmulator(auth, `http://${loopback(addresses.auth).join(':')}`, {
            disableWarnings: true,
        });
    }
    if (addresses.firestore) {
        connectFirestoreEmulator(db, ...loopback(addresses.firestore));
    }
    if (addresses.functions) {
        connectFunctionsEmulator(functions, ...loopback(addresses.functions));
    }
    return { auth, db, functions };
};
