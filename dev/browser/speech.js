const PITCHES = [1.2, 0.8];

let interrupt = null;

export const speech = {
    say: (text, { speaker }) =>
        new Promise((resolve, reject) => {
            const voices = window.speechSynthesis
                .getVoices()
                .filter(
                    voice =>
                        voice.localService && voice.lang.startsWith(navigator.language.slice(0, 2)),
                );
            interrupt = () => resolve(false);
            window.speechSynthesis.speak(
                Object.assign(new SpeechSynthesisUtterance(text), {
                    voice: voices[speaker % voices.length] ?? null,
                    pitch: PITCHES[speaker],
                    onend: () => resolve(true),
                    onerror: ({ error }) => reject(new Error(error)),
                }),
            );
        }),
    stop: async () => {
        interrupt?.();
        window.speechSynthesis.cancel();
    },
};
