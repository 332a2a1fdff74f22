import { TextInput, View } from 'react-native';
import { formatCount, MAX_QUESTION_LENGTH, NEEDS_CONNECTION } from '@tackline/domain';
import { IconButton, Notice } from '../../components';
import { useUnsentQuestion } from '../../src/api/conversations';
import { useOnline } from '../../src/hooks/useOnline';
import { MOST_TEXT_GROWTH, tint, usePalette, useStyles } from '../../src/theme';
import { useDictation } from './useDictation';

const TOO_LONG = `A question can have at most ${formatCount(MAX_QUESTION_LENGTH)} characters. Upload longer texts in Studio.`;

/** The growing input with its mic, and Send or Stop. `onAsk` resolves to whether it was kept. */
const Composer = ({ draftKey, busy, onAsk, onStop }) => {
    const styles = useStyles(stylesFor);
    const palette = usePalette();
    const online = useOnline();
    const [text, setText] = useUnsentQuestion(draftKey);
    const dictation = useDictation(text, setText);
    const { listening } = dictation;
    const question = text.trim();
    const tooLong = question.length > MAX_QUESTION_LENGTH;

    const type = typed => {
        dictation.cancel();
        setText(typed);
    };
    const send = async () => {
        type('');
        dictation.dismiss();
        if (!(await onAsk({ text: question }))) {
            setText(text);
        }
    };

    return (
        <>
            {dictation.notice && <Notice {...dictation.notice} />}
            {tooLong && <Notice tone="error" text={TOO_LONG} />}
            {!online && <Notice tone="warning" icon="cloud-offline" text={NEEDS_CONNECTION} />}
            <View style={styles.row}>
                <View style={[styles.box, listening && styles.listening]}>
                    <TextInput
                        aria-label="Ask the copilot"
                        placeholder={listening ? 'Listening…' : 'Ask the copilot'}
                        placeholderTextColor={palette.muted}
                        multiline
                        maxFontSizeMultiplier={MOST_TEXT_GROWTH}
                        value={text}
                        onChangeText={type}
                        style={styles.input}
                    />
                    <IconButton
                        icon={listening ? 'stop-circle' : 'mic'}
                        tone={listening ? 'error' : 'secondary'}
                        label={listening ? 'Stop dictating' : 'Dictate'}
                        onPress={dictation.toggle}
                    />
                </View>
                {busy ? (
                    <IconButton icon="stop" size={20} filled label="Stop" onPress={onStop} />
                ) : (
                    <IconButton
                        icon="arrow-up"
                        filled
                        label="Send question"
                        disabled={!question || tooLong || !online}
                        onPress={send}
                    />
                )}
            </View>
        </>
    );
};

const stylesFor = palette => ({
    row: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
    box: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'flex-end',
        borderRadius: 22,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.input,
    },
    listening: { borderColor: palette.error, boxShadow: `0 0 0 4px ${tint(palette.error)}` },
    input: {
        flex: 1,
        minWidth: 0,
        maxHeight: 132,
        paddingLeft: 16,
        paddingTop: 11,
        paddingBottom: 11,
        fontSize: 16,
        lineHeight: 22,
        color: palette.text,
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
});

export default Composer;
