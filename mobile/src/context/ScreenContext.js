import { createContext, useCallback, useContext, useSyncExternalStore } from 'react';

/** The `navigation` of the screen that a component is on. Null above the screens and in sheets. */
export const ScreenContext = createContext(null);

/** Whether `wanted` holds and the screen is in view. While it does not, no navigation renders. */
export const useInView = wanted => {
    const screen = useContext(ScreenContext);
    const subscribe = useCallback(
        onChange => {
            const stops = ['focus', 'blur'].map(event => screen.addListener(event, onChange));
            return () => stops.forEach(stop => stop());
        },
        [screen],
    );
    return useSyncExternalStore(subscribe, () => wanted && screen.isFocused());
};
