import { QueryClientProvider } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useReducer, useState } from 'react';
import { useSignedInUid } from '../api/account';
import { useRecord } from '../api/live';
import { useCheckedTeamId, useLivePlan } from '../api/subscription';
import { useQueueNotices } from '../hooks/useQueueNotices';
import { useToday } from '../hooks/useToday';
import { openStore } from '../offline/store';
import { useLook } from '../theme';
import { useServices } from './ServicesContext';
import { SessionContext, StoreContext, useStore } from './SessionContext';

const phaseOf = (user, planIsLive) => {
    if (!user) {
        return 'opening';
    }
    if (!planIsLive) {
        return 'lapsed';
    }
    return user.onboardedAt ? 'ready' : 'onboarding';
};

/** Calls back when the person is on another team than the one whose records the phone holds. */
const useTeamChange = (teamId, onChange) => {
    const store = useStore();
    const { crashes } = useServices();
    useEffect(() => {
        if (teamId) {
            const shelf = store.shelf('session');
            shelf
                .read('teamId')
                .then(held => (held ? held !== teamId && onChange() : shelf.write({ teamId })))
                .catch(crashes.report);
        }
    }, [store, crashes, teamId, onChange]);
};

/** The theme is the person's, so it follows them to another device. */
const useOwnTheme = theme => {
    const { choose } = useLook();
    useEffect(() => {
        if (theme) {
            choose(theme);
        }
    }, [theme, choose]);
};

const OpenSession = ({ uid, onTeamChange, children }) => {
    const { record: user } = useRecord('users', uid);
    const phase = phaseOf(user, useLivePlan(user));
    const timeZone = user?.timeZone ?? 'UTC';
    const today = useToday(timeZone);
    useQueueNotices();
    useTeamChange(user?.teamId, onTeamChange);
    useTeamChange(useCheckedTeamId(), onTeamChange);
    useOwnTheme(user?.theme);

    const session = useMemo(
        () => ({ phase, uid, teamId: user?.teamId, user, timeZone, today }),
        [phase, uid, user, timeZone, today],
    );
    return <SessionContext value={session}>{children}</SessionContext>;
};

const StoreGate = ({ uid, onErased, children }) => {
    const services = useServices();
    const [{ store, error }, setOpened] = useState({});

    useEffect(() => {
        const opening = openStore(services, uid).then(
            opened => ({ store: opened }),
            failure => ({ error: failure }),
        );
        opening.then(setOpened);
        return () => {
            opening.then(opened => opened.store?.close());
        };
    }, [services, uid]);

    const startAfresh = useCallback(() => store.erase().finally(onErased), [store, onErased]);

    if (error) {
        throw error;
    }
    return store ? (
        <StoreContext value={store}>
            <QueryClientProvider client={store.cache.queryClient}>
                <OpenSession uid={uid} onTeamChange={startAfresh}>
                    {children}
                </OpenSession>
            </QueryClientProvider>
        </StoreContext>
    ) : null;
};

const SessionProvider = ({ children }) => {
    const uid = useSignedInUid();
    const [erasures, countErasure] = useReducer(count => count + 1, 0);
    if (uid === undefined) {
        return null;
    }
    return uid ? (
        <StoreGate key={`${uid}/${erasures}`} uid={uid} onErased={countErasure}>
            {children}
        </StoreGate>
    ) : (
        children
    );
};

export default SessionProvider;
