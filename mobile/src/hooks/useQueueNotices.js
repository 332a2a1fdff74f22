import { useEffect } from 'react';
import { useFeedback } from '../context/FeedbackContext';
import { useStore } from '../context/SessionContext';

const nameOf = ({ base, fields }) => {
    const { name, title, subject } = { ...base, ...fields };
    return name || title || subject ? ` to “${name || title || subject}”` : '';
};

/** Tells the seller when a queued write was refused, or lost to a later change. */
export const useQueueNotices = () => {
    const { queue } = useStore();
    const { notify } = useFeedback();
    useEffect(
        () =>
            queue.onOutcome(({ write, refused, lost }) => {
                if (refused) {
                    notify(`Your change${nameOf(write)} wasn’t saved. ${refused}`, {
                        tone: 'error',
                    });
                } else if (lost?.length) {
                    notify(`A later change${nameOf(write)} on another device was kept.`, {
                        tone: 'warning',
                    });
                }
            }),
        [queue, notify],
    );
};
