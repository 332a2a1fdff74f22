import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOUCH_SIZE, useStyles } from '../src/theme';
import ActionButton from './ActionButton';
import AppText from './AppText';
import Glyph from './Glyph';
import { TONE_ICONS } from './Notice';
import Row from './Row';

const BRIEF_MS = 3000;
const LONG_MS = 6000;

/** Only its action takes touches, so the header beneath it stays usable. */
const ToastCard = ({ toast, onDone }) => {
    const styles = useStyles(stylesFor);
    const { message, tone = 'success', action } = toast;

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(message);
        const timer = setTimeout(onDone, action || tone !== 'success' ? LONG_MS : BRIEF_MS);
        return () => clearTimeout(timer);
    }, [toast, message, tone, action, onDone]);

    const act = () => {
        onDone();
        action.onPress();
    };

    return (
        <View style={[styles.layer, { top: useSafeAreaInsets().top + 4 }]}>
            <View role="status" style={styles.toast}>
                <Row gap={10} style={styles.message}>
                    <Glyph name={TONE_ICONS[tone]} size={22} tone={tone} />
                    <AppText grow>{message}</AppText>
                </Row>
                {action && <ActionButton look="quiet" compact title={action.label} onPress={act} />}
            </View>
        </View>
    );
};

const stylesFor = palette => ({
    layer: {
        position: 'absolute',
        left: 10,
        right: 10,
        alignItems: 'center',
        pointerEvents: 'box-none',
    },
    toast: {
        width: '100%',
        maxWidth: 520,
        minHeight: TOUCH_SIZE + 4,
        flexDirection: 'row',
        alignItems: 'center',
        borderRadius: 16,
        borderWidth: 1,
        borderColor: palette.border,
        backgroundColor: palette.input,
        boxShadow: palette.shadow,
        pointerEvents: 'box-none',
    },
    message: { flex: 1, paddingHorizontal: 14, paddingVertical: 10, pointerEvents: 'none' },
});

export default ToastCard;
