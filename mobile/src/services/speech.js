import { Platform } from 'react-native';
import Tts from 'react-native-tts';

// The pitches keep two speakers apart on a phone that has only one voice.
const PITCHES = [1.12, 0.86];

// Listening for an event that a module does not declare is an error on iOS.
const ENDINGS = ['tts-finish', 'tts-cancel', ...(Platform.OS === 'android' ? ['tts-error'] : [])];

let voices;
let interrupt = null;

const findVoices = async () => {
    await Tts.getInitStatus();
    await Tts.setIgnoreSilentSwitch('ignore');
    const [language] = new Intl.DateTimeFormat().resolvedOptions().locale.split('-');
    return (
        (await Tts.voices())
            .filter(
                voice =>
                    voice.language.startsWith(language) &&
                    !voice.notInstalled &&
                    !voice.networkConnectionRequired,
            )
            // Apple's novelty voices, such as "Bells".
            .filter(voice => !/speech\.synthesis|eloquence/.test(voice.id))
            .sort((a, b) => b.quality - a.quality)
    );
};

export const speech = {
    /** Resolves to true when the text was read to its end, and to false when it was stopped. */
    say: (text, { speaker }) =>
        new Promise((resolve, reject) => {
            let utterance;
            let over = false;
            const end = (settle, result) => {
                over = true;
                subscriptions.forEach(subscription => subscription.remove());
                settle(result);
            };
            const subscriptions = ENDINGS.map(name =>
                Tts.addEventListener(name, async ({ utteranceId }) => {
                    if (utterance && utteranceId === (await utterance)) {
                        return name === 'tts-error'
                            ? end(reject, new Error('The speech engine failed'))
                            : end(resolve, name === 'tts-finish');
                    }
                }),
            );
            interrupt = () => end(resolve, false);

            const speak = async () => {
                voices ??= await findVoices();
                if (voices.length) {
                    await Tts.setDefaultVoice(voices[speaker % voices.length].id);
                }
                await Tts.setDefaultPitch(PITCHES[speaker]);
                utterance = over ? null : Tts.speak(text);
                await utterance;
            };
            speak().catch(error => end(reject, error));
        }),

    stop: async () => {
        interrupt?.();
        // Android rejects this when it has no speech engine, and then nothing is playing.
        await Tts.stop(false).catch(() => {});
    },
};
