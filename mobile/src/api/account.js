import {
    createUserWithEmailAndPassword,
    onAuthStateChanged,
    signInWithEmailAndPassword,
    signOut,
} from 'firebase/auth';
import { useEffect, useState } from 'react';
import { countOf, emailKey } from '@tackline/domain';
import { useFeedback } from '../context/FeedbackContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/SessionContext';
import { useRecord } from './live';
import { callServer } from './server';

const UID_KEY = 'signedInUid';
const SIGN_UP_KEY = 'unfinishedSignUp';

/**
 * Who is signed in: undefined until known, then a uid or null. Firebase asks its server before it
 * answers, so the last uid is kept on the phone and the app opens without waiting.
 */
export const useSignedInUid = () => {
    const { firebase, storage, crashes } = useServices();
    const [uid, setUid] = useState();

    useEffect(() => {
        storage
            .getItem(UID_KEY)
            .then(
                stored => setUid(known => (known === undefined && stored ? stored : known)),
                crashes.report,
            );
        return onAuthStateChanged(firebase.auth, account => {
            setUid(account?.uid ?? null);
            crashes.identify(account?.uid);
            storage.setItem(UID_KEY, account?.uid ?? '').catch(crashes.report);
        });
    }, [firebase, storage, crashes]);

    return uid;
};

export const useOwnProfile = () => useRecord('users', useStore().uid);

export const signInWithPassword = ({ firebase }, { email, password }) =>
    signInWithEmailAndPassword(firebase.auth, email, password);

/** The names are kept on the phone first, so a sign-up that is cut off can finish later. */
export const startSignUp = async ({ firebase, storage }, { email, password, ...details }) => {
    await storage.setItem(SIGN_UP_KEY, JSON.stringify({ email: emailKey(email), details }));
    await createUserWithEmailAndPassword(firebase.auth, email, password);
};

/** What the signed-in person typed into the sign-up form on this phone, if anything. */
export const unfinishedSignUp = async ({ firebase, storage }) => {
    await firebase.auth.authStateReady();
    const kept = JSON.parse(await storage.getItem(SIGN_UP_KEY));
    return kept && kept.email === firebase.auth.currentUser?.email ? kept.details : null;
};

export const finishSignUp = async (services, details) => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await callServer(services, 'completeSignUp', { ...details, timeZone });
    await services.storage.removeItem(SIGN_UP_KEY);
};

/** Signs out and clears the person's cache and queue, after a warning if writes are waiting. */
export const useSignOut = () => {
    const { firebase } = useServices();
    const { confirm } = useFeedback();
    const store = useStore();

    return async () => {
        const waiting = store.queue.waiting().length;
        const agreed =
            !waiting ||
            (await confirm({
                title: 'Sign out and lose changes?',
                message: `${countOf(waiting, 'change has', 'changes have')} not reached the server yet.`,
                action: 'Sign out',
                danger: true,
            }));
        if (agreed) {
            await store.erase();
            await signOut(firebase.auth);
        }
    };
};
