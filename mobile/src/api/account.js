import {
    createUserWithEmailAndPassword,
    onAuthStateChanged,
    signInWithCustomToken,
    signInWithEmailAndPassword,
    signOut,
} from 'firebase/auth';
import { useCallback, useEffect, useState } from 'react';
import { countOf, emailKey } from '@tackline/domain';
import { useFeedback } from '../context/FeedbackContext';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/SessionContext';
import { deviceTimeZone } from '../utils/deviceTimeZone';
import { useBound, useRecord } from './live';
import { callServer } from './server';

const UID_KEY = 'signedInUid';
const SIGN_UP_KEY = 'unfinishedSignUp';
const UNSENT_WORK = ['queue', 'setbacks', 'session', 'clock'];

/** When a sign-in ends by itself, the server's records leave the phone. Waiting writes stay. */
const dropCopies = async (storage, uid) => {
    const keys = (await storage.getAllKeys()).filter(key => {
        const [, holder, shelf] = key.split('/');
        return holder === uid && !UNSENT_WORK.includes(shelf);
    });
    return keys.length && storage.removeMany(keys);
};

const rememberUid = async (storage, uid) => {
    const before = await storage.getItem(UID_KEY);
    if (before && before !== uid) {
        await dropCopies(storage, before);
    }
    await storage.setItem(UID_KEY, uid ?? '');
};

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
        return onAuthStateChanged(firebase.auth, account => setUid(account?.uid ?? null));
    }, [firebase, storage, crashes]);

    useEffect(() => {
        if (uid !== undefined) {
            crashes.identify(uid);
            rememberUid(storage, uid).catch(crashes.report);
        }
    }, [uid, storage, crashes]);

    return uid;
};

export const useOwnProfile = () => useRecord('users', useStore().uid);

export const signInWithPassword = ({ firebase }, { email, password }) =>
    signInWithEmailAndPassword(firebase.auth, email, password);

export const requestSignInCode = (services, email) =>
    callServer(services, 'requestCode', { email });

/** Resolves to false when the account is unverified, and the person must first be warned. */
export const signInWithCode = async (services, input) => {
    const { token } = await callServer(services, 'verifyCode', input);
    if (token) {
        await signInWithCustomToken(services.firebase.auth, token);
    }
    return Boolean(token);
};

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
    await callServer(services, 'completeSignUp', { ...details, timeZone: deviceTimeZone() });
    await services.storage.removeItem(SIGN_UP_KEY);
};

const actions = {
    resendConfirmation: store => store.call('resendConfirmation'),
    confirmAddress: (store, code) => store.call('confirmAddress', { code }),
    requestDeletion: (store, heirId) => store.call('requestDeletion', { heirId }),
};

export const useAccountActions = () => useBound(actions);

/** Signs out, and removes all that the phone kept for the person. */
export const useLeavePhone = () => {
    const { firebase, crashes } = useServices();
    const store = useStore();
    return useCallback(async () => {
        await store.erase().catch(crashes.report);
        await signOut(firebase.auth);
    }, [firebase, crashes, store]);
};

/** Gives a handler for the server's refusals, which signs out when one says the sign-in is over. */
export const useSignOutIfEnded = () => {
    const { firebase } = useServices();
    const { notify } = useFeedback();
    const leave = useLeavePhone();
    return useCallback(
        async ({ reason, message }) => {
            if (reason === 'erased' || reason === 'sign_in_ended') {
                await (reason === 'erased' ? leave() : signOut(firebase.auth));
                notify(message, { tone: 'warning' });
            }
        },
        [firebase, notify, leave],
    );
};

/** The sign-out that a person chooses, with a warning if writes are waiting. */
export const useSignOut = () => {
    const { confirm } = useFeedback();
    const store = useStore();
    const leave = useLeavePhone();

    return async () => {
        const waiting = store.queue.waiting().length + store.followUps.waiting().length;
        const agreed =
            !waiting ||
            (await confirm({
                title: 'Sign out and lose changes?',
                message: `${countOf(waiting, 'change has', 'changes have')} not reached the server yet.`,
                action: 'Sign out',
                danger: true,
            }));
        if (agreed) {
            await leave();
        }
    };
};
