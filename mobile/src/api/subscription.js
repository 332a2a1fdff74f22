import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, useState } from 'react';
import { isPlanLive, PLAN_CHECK_INTERVAL_MS } from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useTick } from '../hooks/useTick';
import { PLAN_KEY } from '../offline/store';

/**
 * Whether the person may use the app. The plan is checked on launch and every 6 hours, and the
 * user record's listener ends access in between. An unreachable server leaves the last answer.
 */
export const useLivePlan = user => {
    const store = useStore();
    const { data: checked } = useQuery({ queryKey: PLAN_KEY, queryFn: skipToken });
    const checkedAt = useRef(0);
    const teamId = user?.teamId;

    const isLive = () =>
        Boolean(user) && [user, checked ?? user].every(plan => isPlanLive(plan, store.clock.now()));
    const live = isLive();
    const [, setSeenLive] = useState(live);

    const check = useCallback(async () => {
        checkedAt.current = await store.checkPlan().then(
            () => Date.now(),
            () => 0,
        );
    }, [store]);

    useEffect(() => {
        if (teamId) {
            check();
        }
    }, [teamId, check]);

    useTick(() => {
        setSeenLive(isLive());
        if (teamId && Date.now() - checkedAt.current >= PLAN_CHECK_INTERVAL_MS) {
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

/** Asks the server now. Resolves to whether the plan is live. */
export const usePlanCheck = () => {
    const store = useStore();
    return async () => isPlanLive(await store.checkPlan(), store.clock.now());
};
