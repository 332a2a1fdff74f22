import { createContext, useContext } from 'react';

/** What the entry point hands in: Firebase, storage, and an adapter for each native library. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
