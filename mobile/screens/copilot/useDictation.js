import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useServices } from '../../src/context/ServicesContext';

const DENIED = 'To dictate, allow the microphone and speech recognition. Typing still works.';
const UNAVAILABLE = 'Dictation isn’t available right now. Typing still works.';

/**
 * Adds what is said to `text`, word by word. `notice` holds a Notice's props when it could not.
 * Call `cancel` when the text changes by other means, so that late words do not overwrite it.
 */
export const useDictation = (text, onChange) => {
    const { dictation } = useServices();
    const [listening, setListening] = useState(false);
    const [problem, setProblem] = useState(null);
    const run = useRef(null);

    const cancel = useCallback(() => {
        if (run.current) {
            run.current = null;
            setListening(false);
            dictation.stop();
        }
    }, [dictation]);
    useFocusEffect(useCallback(() => cancel, [cancel]));

    const start = () => {
        const own = {};
        const typed = /\S$/.test(text) ? `${text} ` : text;
        const close = cause => {
            if (run.current === own) {
                run.current = null;
                setListening(false);
                setProblem(cause);
            }
        };
        run.current = own;
        setListening(true);
        setProblem(null);
        dictation.start({
            onText: heard => run.current === own && onChange(typed + heard.trim()),
            onEnd: () => close(null),
            onError: close,
        });
    };

    // The last words still arrive after a stop.
    const stop = () => {
        setListening(false);
        dictation.stop();
    };

    return {
        listening,
        toggle: listening ? stop : start,
        cancel,
        dismiss: () => setProblem(null),
        notice: problem && {
            tone: 'warning',
            icon: 'mic-off',
            text: problem.denied ? DENIED : UNAVAILABLE,
            action: problem.denied && { title: 'Open settings', onPress: dictation.openSettings },
        },
    };
};
