import { PixelRatio, StyleSheet, Text } from 'react-native';
import { MOST_TEXT_GROWTH, useStyles } from '../src/theme';

const TONES = [
    'text',
    'secondary',
    'muted',
    'purple',
    'blue',
    'onFill',
    'success',
    'warning',
    'error',
    'indigo',
];
const QUIET_KINDS = { small: 'secondary', label: 'muted' };

// As in both platforms' own apps, large type grows less than the rest.
const MOST_GROWTH = { title: 1.4, figure: 1.5, heading: 1.6, section: 1.7 };

/**
 * All text. `kind` is one of the type styles below and `tone` a colour of the palette. A limit of
 * several `lines` grows with the reader's text size, so that as many words fit.
 */
const AppText = ({
    kind = 'body',
    tone = QUIET_KINDS[kind] ?? 'text',
    bold,
    center,
    grow,
    lines,
    style,
    ...props
}) => {
    const tones = useStyles(tonesFor);
    return (
        <Text
            numberOfLines={lines > 1 ? Math.ceil(lines * PixelRatio.getFontScale()) : lines}
            maxFontSizeMultiplier={MOST_GROWTH[kind] ?? MOST_TEXT_GROWTH}
            style={[
                styles[kind],
                tones[tone],
                bold && styles.bold,
                center && styles.center,
                grow && styles.grow,
                style,
            ]}
            {...props}
        />
    );
};

const tonesFor = palette => Object.fromEntries(TONES.map(tone => [tone, { color: palette[tone] }]));

const styles = StyleSheet.create({
    title: { fontSize: 26, fontWeight: '800' },
    figure: { fontSize: 22, fontWeight: '800' },
    heading: { fontSize: 20, fontWeight: '700' },
    section: { fontSize: 18, fontWeight: '700' },
    row: { fontSize: 16, fontWeight: '700' },
    body: { fontSize: 15, lineHeight: 21 },
    small: { fontSize: 13, lineHeight: 18 },
    label: { fontSize: 11, fontWeight: '700', letterSpacing: 0.8, textTransform: 'uppercase' },
    bold: { fontWeight: '700' },
    center: { textAlign: 'center' },
    grow: { flex: 1, minWidth: 0 },
});

export default AppText;
