import Voice from '@react-native-voice/voice';
import { Linking, Platform } from 'react-native';
import { PERMISSIONS, requestMultiple, RESULTS } from 'react-native-permissions';

// On iOS the voice library asks for speech recognition but never checks the microphone.
const neededPermissions = () =>
    Platform.OS === 'ios'
        ? [PERMISSIONS.IOS.MICROPHONE, PERMISSIONS.IOS.SPEECH_RECOGNITION]
        : [PERMISSIONS.ANDROID.RECORD_AUDIO];

const isDenial = ({ code, message = '' }) =>
    code === '9' || /denied|restricted|authorized/.test(message);

// Silence: Android's "speech timeout" and "no match", and iOS's "no speech detected" and "retry".
const isSilence = ({ code, message = '' }) =>
    code === '6' || code === '7' || /^(1110|203)\//.test(message);

let stopping = false;

export const dictation = {
    /** `onText` gets all the text of this run so far. One of `onEnd` and `onError` closes the run. */
    async start({ onText, onEnd, onError }) {
        stopping = false;
        const answers = Object.values(await requestMultiple(neededPermissions()));
        if (answers.some(answer => answer !== RESULTS.GRANTED)) {
            return onError({ denied: !answers.includes(RESULTS.UNAVAILABLE) });
        }
        if (stopping) {
            return onEnd();
        }

        let over = false;
        const close = report => {
            if (!over) {
                over = true;
                Voice.destroy().then(report, report);
            }
        };
        const fail = error =>
            close(() =>
                stopping || isSilence(error) ? onEnd() : onError({ denied: isDenial(error) }),
            );
        const hear = ({ value }) => !over && value?.[0] && onText(value[0]);

        // The library binds its handlers in start() and lets go of them in destroy().
        await Voice.destroy();
        Voice.onSpeechPartialResults = hear;
        Voice.onSpeechError = ({ error }) => fail(error);
        // iOS sends results all along and ends last. Android ends first and sends one result.
        Voice.onSpeechEnd = () => Platform.OS === 'ios' && close(() => onEnd());
        Voice.onSpeechResults = event => {
            hear(event);
            if (Platform.OS === 'android') {
                close(() => onEnd());
            }
        };
        return Voice.start(new Intl.DateTimeFormat().resolvedOptions().locale).catch(fail);
    },

    stop: () => {
        stopping = true;
        return Voice.stop();
    },

    openSettings: () => Linking.openSettings(),
};
