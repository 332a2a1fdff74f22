import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { MOST_TEXT_GROWTH, usePalette, useStyles } from '../src/theme';
import FieldFrame, { fieldStylesFor } from './FieldFrame';
import Glyph from './Glyph';
import IconButton from './IconButton';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

const KINDS = {
    email: { ...AS_TYPED, inputMode: 'email' },
    url: { ...AS_TYPED, inputMode: 'url' },
    password: AS_TYPED,
    name: { autoCapitalize: 'words', autoCorrect: false },
    phone: { inputMode: 'tel' },
    count: { inputMode: 'numeric' },
    amount: { inputMode: 'decimal' },
};

/** A labelled input. `kind` picks its keyboard; `rows` makes it at least that many lines high. */
const TextField = ({
    label,
    error,
    hint,
    icon,
    kind,
    rows,
    trailing,
    value,
    onChange,
    onBlur,
    onFocus,
    style,
    boxStyle,
    ...input
}) => {
    const styles = useStyles(fieldStylesFor);
    const palette = usePalette();
    const [focused, setFocused] = useState(false);
    const [revealed, setRevealed] = useState(false);
    const control =
        kind === 'password' ? (
            <IconButton
                icon={revealed ? 'eye-off' : 'eye'}
                size={20}
                tone="muted"
                label={revealed ? 'Hide password' : 'Show password'}
                onPress={() => setRevealed(!revealed)}
            />
        ) : (
            trailing
        );

    return (
        <FieldFrame label={label} error={error} hint={hint} style={style}>
            <View
                style={[styles.box, boxStyle, error ? styles.invalid : focused && styles.focused]}
            >
                {icon && <Glyph name={icon} tone="muted" />}
                <TextInput
                    aria-label={label}
                    value={value ?? ''}
                    onChangeText={onChange}
                    onFocus={event => {
                        setFocused(true);
                        onFocus?.(event);
                    }}
                    onBlur={event => {
                        setFocused(false);
                        onBlur?.(event);
                    }}
                    multiline={Boolean(rows)}
                    // It grows instead, and only then does iOS scroll the page to follow the cursor.
                    scrollEnabled={rows ? false : undefined}
                    maxFontSizeMultiplier={MOST_TEXT_GROWTH}
                    secureTextEntry={kind === 'password' && !revealed}
                    placeholderTextColor={palette.muted}
                    style={[
                        styles.input,
                        rows && [styles.multiline, { minHeight: 28 + rows * 22 }],
                    ]}
                    {...KINDS[kind]}
                    {...input}
                />
                {Boolean(control) && <View style={styles.trailing}>{control}</View>}
            </View>
        </FieldFrame>
    );
};

export default TextField;
