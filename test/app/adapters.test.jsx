import { render } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { native } from './nativeModules';
import { clipboard } from '../../mobile/src/services/clipboard';
import { connectivity } from '../../mobile/src/services/connectivity';
import DatePicker from '../../mobile/src/services/DatePicker';
import { dictation } from '../../mobile/src/services/dictation';
import { filePicker } from '../../mobile/src/services/filePicker';
import { sharing } from '../../mobile/src/services/sharing';
import { speech } from '../../mobile/src/services/speech';

// Each library's own JavaScript runs. Only its native half is played, with the events, results and
// errors that its Java and Objective-C sources send.

const settle = () => new Promise(resolve => setTimeout(resolve));
const emit = (name, body) => {
    DeviceEventEmitter.emit(name, body);
    return settle();
};

afterEach(() => {
    Platform.OS = 'ios';
    jest.clearAllMocks();
});

describe('dictation', () => {
    const listen = async () => {
        const heard = [];
        await dictation.start({
            onText: text => heard.push(text),
            onEnd: () => heard.push('end'),
            onError: error => heard.push(error),
        });
        return heard;
    };

    test('iOS sends results all along, then ends', async () => {
        const heard = await listen();
        await emit('onSpeechResults', { value: ['Call'] });
        await emit('onSpeechResults', { value: ['Call Ines'] });
        await emit('onSpeechEnd');
        expect(heard).toEqual(['Call', 'Call Ines', 'end']);
    });

    test('Android ends before its final result, which is kept', async () => {
        Platform.OS = 'android';
        const heard = await listen();
        await emit('onSpeechPartialResults', { value: [''] });
        await emit('onSpeechPartialResults', { value: ['call'] });
        await emit('onSpeechEnd', { error: false });
        await emit('onSpeechResults', { value: ['call Ines', 'call in us'] });
        expect(heard).toEqual(['call', 'call Ines', 'end']);
    });

    test.each([
        [{ code: '9', message: '9/Insufficient permissions' }, { denied: true }],
        [{ message: 'User denied access to speech recognition' }, { denied: true }],
        [{ code: '2', message: '2/Network error' }, { denied: false }],
        [{ code: '7', message: '7/No match' }, 'end'],
        [{ code: 'recognition_fail', message: '1110/No speech detected' }, 'end'],
    ])('the error %j closes the run with %j', async (error, expected) => {
        const heard = await listen();
        await emit('onSpeechError', { error });
        expect(heard).toEqual([expected]);
    });

    test('a blocked microphone never starts the recogniser', async () => {
        native.RNPermissions.request.mockResolvedValueOnce('blocked');
        expect(await listen()).toEqual([{ denied: true }]);
        expect(native.Voice.startSpeech).not.toHaveBeenCalled();
    });
});

describe('speech', () => {
    test('two speakers get two voices, and a line ends with its own event', async () => {
        for (const speaker of [0, 1]) {
            const said = speech.say('Hello', { speaker });
            await settle();
            await emit('tts-cancel', { utteranceId: 'an earlier line' });
            await emit('tts-finish', { utteranceId: 'Hello' });
            expect(await said).toBe(true);
        }
        expect(native.TextToSpeech.setDefaultVoice.mock.calls).toEqual([['ava'], ['tom']]);
    });

    test('stopping before the engine is ready says nothing', async () => {
        const said = speech.say('Hello', { speaker: 0 });
        await speech.stop();
        await settle();
        expect(await said).toBe(false);
        expect(native.TextToSpeech.stop).toHaveBeenCalledWith(false);
        expect(native.TextToSpeech.speak).not.toHaveBeenCalled();
    });

    test('an engine error is passed on', async () => {
        native.TextToSpeech.speak.mockRejectedValueOnce(new Error('not_ready'));
        await expect(speech.say('Hello', { speaker: 0 })).rejects.toThrow('not_ready');
    });
});

test('the picker filters by type on iOS, and a cancel is no error', async () => {
    const { pick } = native.RNDocumentPicker;
    pick.mockResolvedValueOnce([
        { uri: 'file:///tmp/a.pdf', name: 'a.pdf', size: 12, type: 'application/pdf' },
    ]);
    expect(await filePicker.pick({ extensions: ['pdf'] })).toMatchObject({
        name: 'a.pdf',
        size: 12,
    });
    expect(pick.mock.calls[0][0].type).toEqual(['com.adobe.pdf']);

    pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
    expect(await filePicker.pick({ extensions: ['pdf'] })).toBeNull();
});

test('a dismissed share sheet is no error', async () => {
    native.RNShare.open
        .mockResolvedValueOnce({ success: false })
        .mockResolvedValueOnce({ success: true });
    expect(await sharing.shareText({ title: 'Plan', text: 'Body' })).toBe('dismissed');
    expect(await sharing.shareLink({ title: 'Plan', url: 'https://app.example/studio/1' })).toBe(
        'shared',
    );
});

test('text is copied', async () => {
    await clipboard.copy('Hello');
    expect(native.RNCClipboard.setString).toHaveBeenCalledWith('Hello');
});

test('connectivity reports changes only', async () => {
    const listener = jest.fn();
    connectivity.subscribe(listener);
    await emit('netInfo.networkStatusDidChange', { type: 'cellular', isConnected: true });
    await emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
    expect(listener).toHaveBeenCalledTimes(1);
    expect(connectivity.isOnline()).toBe(false);
});

test('a date picked late in the evening keeps its day', () => {
    const onPick = jest.fn();
    const { props } = render(
        <DatePicker visible={false} day="2027-03-01" onPick={onPick} onCancel={jest.fn()} />,
    ).UNSAFE_getByType(DateTimePickerModal);
    expect(props.date.getDate()).toBe(1);
    props.onConfirm(new Date(2027, 2, 31, 23, 30));
    expect(onPick).toHaveBeenCalledWith('2027-03-31');
});
