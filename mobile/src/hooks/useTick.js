import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { MINUTE_MS } from '@tackline/domain';

/** Calls back every minute, and on return from the background, where timers do not run. */
export const useTick = onTick => {
    const tick = useEffectEvent(onTick);
    useEffect(() => {
        const timer = setInterval(() => tick(), MINUTE_MS);
        const subscription = AppState.addEventListener(
            'change',
            state => state === 'active' && tick(),
        );
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, []);
};
