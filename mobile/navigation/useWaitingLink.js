import { useEffect, useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useServices } from '../src/context/ServicesContext';
import { routeForLink } from './linking';

/**
 * The `route` of the latest link that has not been opened, and `clear()`. It must be held above
 * the session, which mounts its children afresh at sign-in.
 */
export const useWaitingLink = () => {
    const { crashes } = useServices();
    const [route, setRoute] = useState(null);

    useEffect(() => {
        const receive = url => setRoute(waiting => routeForLink(url) ?? waiting);
        Linking.getInitialURL().then(receive, crashes.report);
        const subscription = Linking.addEventListener('url', ({ url }) => receive(url));
        return () => subscription.remove();
    }, [crashes]);

    return useMemo(() => ({ route, clear: () => setRoute(null) }), [route]);
};
