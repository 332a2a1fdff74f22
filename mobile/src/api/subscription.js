import { useCallback, useEffect, useRef, useState } from 'react';
import { isPlanLive, PLAN_CHECK_INTERVAL_MS } from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useTick } from '../hooks/useTick';
import { PLAN_KEY } from '../offline/store';
import { useSignOutIfEnded } from './account';
import { useEntry } from './live';

/**
 * Whether the person may use the app. The plan is checked on launch and every 6 hours, and the
 * user record's listener ends access in between. An unreachable server leaves the last answer.
 */
export const useLivePlan = user => {
    const store = useStore();
    const signOutIfEnded = useSignOutIfEnded();
    const checked = useEntry(PLAN_KEY);
    const checkedAt = useRef(0);
    const hadAccount = useRef(false);
    const { teamId, signInsValidFrom } = user ?? {};

    const isLive = () =>
        Boolean(user) &&
        checked?.subscriptionStatus !== 'expired' &&
        isPlanLive(user, store.clock.now());
    const live = isLive();
    const [, setSeenLive] = useState(live);

    const check = useCallback(async () => {
        checkedAt.current = Date.now();
        await store.checkPlan().catch(error => {
            checkedAt.current = 0;
            return signOutIfEnded(error);
        });
    }, [store, signOutIfEnded]);

    // Also when sign-ins were ended or the user record is gone, to learn whether this one stands.
    useEffect(() => {
        hadAccount.current ||= Boolean(teamId);
        if (hadAccount.current) {
            check();
        }
    }, [teamId, signInsValidFrom, check]);

    // A refused listener can be the first sign, or the only one, that access has ended. The first
    // check may only join one that was already under way, so a second follows.
    useEffect(
        () =>
            store.cache.queryClient
                .getQueryCache()
                .subscribe(({ action }) => action?.data?.failed && check().then(check)),
        [store, check],
    );

    useTick(() => {
        setSeenLive(isLive());
        if (teamId && Math.abs(Date.now() - checkedAt.current) >= PLAN_CHECK_INTERVAL_MS) {
            check();
        }
    });

    useEffect(() => {
        if (live) {
            store.refresh();
        }
    }, [live, store]);

    return live;
};

/** The team that the server last said the person is on. */
export const useCheckedTeamId = () => useEntry(PLAN_KEY)?.teamId;

/** Asks the server now. Resolves to whether the plan is live. */
export const usePlanCheck = () => {
    const store = useStore();
    return async () => isPlanLive(await store.checkPlan(), store.clock.now());
};
