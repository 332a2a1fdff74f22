import { useEffect } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useStore } from '../context/SessionContext';
import { describeSetback, describeWrite } from '../offline/describeWrite';

/** Tells the seller when a queued write was refused, or lost to a later change. */
export const useQueueNotices = () => {
    const { queue } = useStore();
    const { notify } = useFeedback();
    useEffect(
        () =>
            queue.onOutcome(outcome => {
                if (outcome.refused || outcome.lost?.length) {
                    notify(`${describeWrite(outcome.write).title}: ${describeSetback(outcome)}`, {
                        tone: outcome.refused ? 'error' : 'warning',
                    });
                }
            }),
        [queue, notify],
    );
};
