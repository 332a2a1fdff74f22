import { NativeModules } from 'react-native';

const emitter = () => ({
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getConstants: () => ({}),
});
const callsBack = () => jest.fn((...args) => args.at(-1)(false));
const resolves = value => jest.fn(async () => value);

/** The native halves of the libraries. Import this before any adapter. */
export const native = {
    Voice: {
        ...emitter(),
        startSpeech: callsBack(),
        stopSpeech: callsBack(),
        destroySpeech: callsBack(),
    },
    TextToSpeech: {
        ...emitter(),
        voices: resolves([
            { id: 'com.apple.speech.synthesis.voice.Bells', language: 'en-US', quality: 300 },
            { id: 'tom', language: 'en-US', quality: 300 },
            { id: 'ava', language: 'en-GB', quality: 500 },
            { id: 'cloud', language: 'en-US', quality: 500, networkConnectionRequired: true },
        ]),
        speak: jest.fn(async text => text),
        stop: resolves(true),
        setDefaultVoice: resolves(),
        setDefaultPitch: resolves(),
        setIgnoreSilentSwitch: resolves(),
    },
    RNPermissions: { ...emitter(), request: resolves('granted') },
    RNDocumentPicker: {
        pick: jest.fn(),
        isKnownType: (kind, value) => ({ UTType: value === 'pdf' ? 'com.adobe.pdf' : null }),
    },
    RNShare: { ...emitter(), open: jest.fn() },
    RNCClipboard: { ...emitter(), setString: jest.fn() },
    RNCNetInfo: {
        ...emitter(),
        configure: jest.fn(),
        getCurrentState: resolves({ type: 'unknown', isConnected: null }),
    },
    RNAsyncStorage: {
        getValues: resolves([]),
        setValues: resolves([]),
        removeValues: resolves(),
        getKeys: resolves([]),
    },
};

Object.assign(NativeModules, native);
