import { createContext, useContext } from 'react';

export const StoreContext = createContext(null);
export const SessionContext = createContext({ phase: 'signedOut' });

/** The signed-in person's data layer. For `src/api`; screens use that folder's hooks. */
export const useStore = () => useContext(StoreContext);

/**
 * `{ phase, uid, teamId, user, timeZone, today }`. The phase is 'signedOut', 'opening' (the user
 * record is not here yet), 'lapsed', 'onboarding' or 'ready'.
 */
export const useSession = () => useContext(SessionContext);
