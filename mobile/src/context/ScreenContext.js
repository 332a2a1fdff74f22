import { createContext } from 'react';

/** The `navigation` of the screen that a component is on. Null above the screens and in sheets. */
export const ScreenContext = createContext(null);
