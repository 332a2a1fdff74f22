import { useCallback } from 'react';
import { Linking } from 'react-native';
import { useFeedback } from '../context/FeedbackContext';

/** Gives a function that hands an address to the device, and says so when it has no app for it. */
export const useOpenLink = () => {
    const { notify } = useFeedback();
    return useCallback(
        url =>
            Linking.openURL(url).catch(() =>
                notify('This device has no app for that.', { tone: 'warning' }),
            ),
        [notify],
    );
};
