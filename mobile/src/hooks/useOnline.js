import { useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export const useOnline = () => {
    const { connectivity } = useServices();
    return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
};
