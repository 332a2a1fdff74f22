import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useFeedback } from '../../src/context/FeedbackContext';
import { useServices } from '../../src/context/ServicesContext';

const STOPPED = { status: 'stopped', at: 0 };
const NO_VOICE = 'This phone couldn’t read aloud. Check its text-to-speech settings.';

/**
 * Reads sentences aloud, one at a time. `status` is 'stopped', 'playing' or 'paused', and `at` is
 * the sentence reached. Android's engine cannot pause, so a pause stops it and keeps the place.
 */
export const useReadAloud = sentences => {
    const { speech } = useServices();
    const { notify } = useFeedback();
    const [place, setPlace] = useState(STOPPED);
    const reading = useRef(null);

    const hush = useCallback(async () => {
        if (reading.current) {
            reading.current = null;
            await speech.stop();
        }
    }, [speech]);

    const pause = useCallback(() => {
        hush();
        setPlace(now => (now.status === 'playing' ? { ...now, status: 'paused' } : now));
    }, [hush]);

    const stop = useCallback(() => {
        hush();
        setPlace(STOPPED);
    }, [hush]);

    const readFrom = async (first, isCurrent) => {
        for (let at = first; isCurrent(); at++) {
            if (at >= sentences.length) {
                return stop();
            }
            setPlace({ status: 'playing', at });
            const { text, speaker } = sentences[at];
            // A phone call, for one, cuts the engine off.
            if (!(await speech.say(text, { speaker })) && isCurrent()) {
                pause();
            }
        }
    };

    const play = async (first = place.at) => {
        const quiet = hush();
        const run = {};
        reading.current = run;
        try {
            await quiet;
            await readFrom(first, () => reading.current === run);
        } catch {
            pause();
            notify(NO_VOICE, { tone: 'error' });
        }
    };

    useFocusEffect(
        useCallback(() => {
            const subscription = AppState.addEventListener(
                'change',
                state => state === 'background' && pause(),
            );
            return () => {
                subscription.remove();
                stop();
            };
        }, [pause, stop]),
    );

    return { ...place, play, pause, stop };
};
