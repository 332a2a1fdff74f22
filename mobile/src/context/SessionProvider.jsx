import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useSignedInUid } from '../api/account';
import { useRecord } from '../api/live';
import { useLivePlan } from '../api/subscription';
import { useQueueNotices } from '../hooks/useQueueNotices';
import { useToday } from '../hooks/useToday';
import { openStore } from '../offline/store';
import { useServices } from './ServicesContext';
import { SessionContext, StoreContext } from './SessionContext';

const phaseOf = (user, planIsLive) => {
    if (!user) {
        return 'opening';
    }
    if (!planIsLive) {
        return 'lapsed';
    }
    return user.onboardedAt ? 'ready' : 'onboarding';
};

const OpenSession = ({ uid, children }) => {
    const { record: user } = useRecord('users', uid);
    const phase = phaseOf(user, useLivePlan(user));
    const timeZone = user?.timeZone ?? 'UTC';
    const today = useToday(timeZone);
    useQueueNotices();

    const session = useMemo(
        () => ({ phase, uid, teamId: user?.teamId, user, timeZone, today }),
        [phase, uid, user, timeZone, today],
    );
    return <SessionContext value={session}>{children}</SessionContext>;
};

const StoreGate = ({ uid, children }) => {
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

    if (error) {
        throw error;
    }
    return store ? (
        <StoreContext value={store}>
            <QueryClientProvider client={store.cache.queryClient}>
                <OpenSession uid={uid}>{children}</OpenSession>
            </QueryClientProvider>
        </StoreContext>
    ) : null;
};

const SessionProvider = ({ children }) => {
    const uid = useSignedInUid();
    if (uid === undefined) {
        return null;
    }
    return uid ? (
        <StoreGate key={uid} uid={uid}>
            {children}
        </StoreGate>
    ) : (
        children
    );
};

export default SessionProvider;
