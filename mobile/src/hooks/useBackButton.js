import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes over Android's back button while `active`. */
export const useBackButton = (onBack, active = true) => {
    const goBack = useEffectEvent(onBack);
    useEffect(() => {
        if (!active || Platform.OS !== 'android') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            goBack();
            return true;
        });
        return () => subscription.remove();
    }, [active]);
};
