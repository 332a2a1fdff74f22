let recognition = null;

export const dictation = {
    async start({ onText, onEnd, onError }) {
        const Recognition = window.SpeechRecognition ?? window.webkitSpeechRecognition;
        const denied =
            (await navigator.permissions.query({ name: 'microphone' })).state === 'denied';
        if (denied || !Recognition) {
            onError({ denied });
            return;
        }
        let failed = false;
        recognition = Object.assign(new Recognition(), {
            continuous: true,
            interimResults: true,
            onresult: ({ results }) =>
                onText(Array.from(results, result => result[0].transcript).join('')),
            onerror: ({ error }) => {
                failed = error !== 'no-speech' && error !== 'aborted';
                if (failed) {
                    onError({ denied: error.endsWith('not-allowed') });
                }
            },
            onend: () => !failed && onEnd(),
        });
        recognition.start();
    },
    stop: async () => recognition?.stop(),

    // A page cannot open the browser's settings, so this says where they are.
    openSettings: async () => {
        const dialog = document.body.appendChild(document.createElement('dialog'));
        dialog.innerHTML =
            '<p>Allow the microphone in this site’s settings, left of the address bar.</p><form method="dialog"><button>OK</button></form>';
        dialog.addEventListener('close', () => dialog.remove());
        dialog.showModal();
    },
};
