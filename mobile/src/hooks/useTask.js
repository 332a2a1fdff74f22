import { useState } from 'react';
import { useFeedback } from '../context/FeedbackContext';

/** Wraps async work for a button. Gives `[run, busy]`; a failure shows as a toast. */
export const useTask = work => {
    const { attempt } = useFeedback();
    const [busy, setBusy] = useState(false);
    const run = async (...args) => {
        setBusy(true);
        const worked = await attempt(() => work(...args));
        setBusy(false);
        return worked;
    };
    return [run, busy];
};
