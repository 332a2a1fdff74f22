import { useState } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '@tackline/domain';
import { AppText, Row } from '../../components';
import FieldFrame, { fieldStylesFor } from '../../components/FieldFrame';
import { useStyles } from '../../src/theme';

const PLACES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (unused, place) => place);

/** A form's `code`, as cells over one input, so that paste and autofill work. */
const CodeCells = ({ form, onComplete, autoFocus }) => {
    const styles = useStyles(stylesFor);
    const fieldStyles = useStyles(fieldStylesFor);
    const { field, fieldState } = useController({ control: form.control, name: 'code' });
    const [focused, setFocused] = useState(false);
    const current = Math.min(field.value.length, SIGN_IN_CODE_LENGTH - 1);

    const change = text => {
        const digits = text.normalize('NFKC').replace(/\D/g, '');
        // What is typed or pasted past the end starts a new code.
        const overflows = digits.length > SIGN_IN_CODE_LENGTH && digits.startsWith(field.value);
        const code = digits.slice(overflows ? field.value.length : 0).slice(0, SIGN_IN_CODE_LENGTH);
        field.onChange(code);
        if (code.length === SIGN_IN_CODE_LENGTH && code !== field.value) {
            onComplete();
        }
    };

    return (
        <FieldFrame label="Code" error={fieldState.error?.message}>
            <View>
                <Row aria-hidden>
                    {PLACES.map(place => (
                        <View
                            key={place}
                            style={[
                                fieldStyles.box,
                                styles.cell,
                                fieldState.error
                                    ? fieldStyles.invalid
                                    : focused && place === current && fieldStyles.focused,
                            ]}
                        >
                            <AppText kind="figure" maxFontSizeMultiplier={1.5}>
                                {field.value[place]}
                            </AppText>
                        </View>
                    ))}
                </Row>
                <TextInput
                    ref={field.ref}
                    aria-label="Code"
                    value={field.value}
                    onChangeText={change}
                    onFocus={() => setFocused(true)}
                    onBlur={() => setFocused(false)}
                    autoFocus={autoFocus}
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    caretHidden
                    style={styles.input}
                />
            </View>
        </FieldFrame>
    );
};

const stylesFor = palette => ({
    cell: { flex: 1, minHeight: 56, justifyContent: 'center', paddingHorizontal: 0 },
    // iOS sends no touches to a view that is fully transparent.
    input: {
        position: 'absolute',
        width: '100%',
        height: '100%',
        opacity: 0.02,
        color: palette.input,
    },
});

export default CodeCells;
