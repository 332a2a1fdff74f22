import { useEffect, useMemo, useState } from 'react';
import { textKey } from '@tackline/domain';
import { useServices } from '../context/ServicesContext';
import { useStore } from '../context/SessionContext';

const MAX_RECENT = 10;

/** The seller's last queries, newest first. They stay on the phone, and go at sign-out. */
export const useRecentQueries = () => {
    const { crashes } = useServices();
    const store = useStore();
    const shelf = useMemo(() => store.shelf('search'), [store]);
    const [queries, setQueries] = useState(null);

    useEffect(() => {
        shelf
            .read('recent')
            .catch(error => {
                crashes.report(error);
            })
            .then(stored => setQueries(stored ?? []));
    }, [shelf, crashes]);

    const keep = recent => {
        setQueries(recent);
        shelf.write({ recent }).catch(crashes.report);
    };
    const without = query => (queries ?? []).filter(other => textKey(other) !== textKey(query));

    return {
        /** Null until they have been read. */
        queries,
        add: query =>
            textKey(query) && keep([query.trim(), ...without(query)].slice(0, MAX_RECENT)),
        remove: query => keep(without(query)),
        clear: () => keep([]),
    };
};
