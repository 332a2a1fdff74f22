import { ActivityIndicator, View } from 'react-native';
import { NEEDS_CONNECTION } from '@tackline/domain';
import { useOnline } from '../src/hooks/useOnline';
import { tint, TOUCH_SIZE, usePalette, useStyles } from '../src/theme';
import AppText from './AppText';
import Glyph from './Glyph';
import Tappable from './Tappable';

const INKS = { main: 'onFill', soft: 'purple', quiet: 'blue', dashed: 'blue', danger: 'error' };

/** A labelled button. With `needsConnection` it is off, and says why, while the phone is offline. */
const ActionButton = ({
    title,
    icon,
    look = 'main',
    compact,
    busy,
    disabled,
    needsConnection,
    style,
    ...props
}) => {
    const styles = useStyles(stylesFor);
    const palette = usePalette();
    const cutOff = !useOnline() && needsConnection;
    const ink = cutOff ? 'secondary' : INKS[look];
    const shownIcon = cutOff ? 'cloud-offline' : icon;
    return (
        <Tappable
            disabled={Boolean(disabled || busy || cutOff)}
            aria-busy={busy}

            style={[
                styles.button,
                styles[look],
                compact && styles.compact,
                cutOff && styles.legible,
                cutOff && look !== 'quiet' && styles.grey,
                style,
            ]}
            {...props}
            {...(cutOff && { label: `${title}. ${NEEDS_CONNECTION}` })}
        >
            {busy && <ActivityIndicator color={palette[ink]} aria-hidden />}
            {!busy && shownIcon && <Glyph name={shownIcon} tone={ink} />}
            <View style={styles.texts}>
                <AppText kind={compact ? 'body' : 'row'} bold center tone={ink}>
                    {title}
                </AppText>
                {cutOff && (
                    <AppText center tone={ink} style={styles.reason}>
                        {NEEDS_CONNECTION}
                    </AppText>
                )}
            </View>
        </Tappable>
    );
};

const stylesFor = palette => ({
    button: {
        minHeight: 54,
        borderRadius: 14,
        paddingHorizontal: 20,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
    },
    compact: { minHeight: TOUCH_SIZE, borderRadius: 12, paddingHorizontal: 14 },
    texts: { flexShrink: 1, paddingVertical: 4 },
    reason: { fontSize: 11, lineHeight: 14, fontWeight: '600' },
    main: { backgroundColor: palette.purple },
    soft: { backgroundColor: tint(palette.purple) },
    quiet: { minHeight: TOUCH_SIZE },
    dashed: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: palette.outline },
    danger: { backgroundColor: tint(palette.error) },
    legible: { opacity: 1 },
    grey: { backgroundColor: palette.border },
});

export default ActionButton;
