import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFeedback } from '../src/context/FeedbackContext';
import { useBackButton } from '../src/hooks/useBackButton';
import { useKeyboardHeight } from '../src/hooks/useKeyboardHeight';
import { useLayout } from '../src/hooks/useLayout';
import { GUTTER, useStyles } from '../src/theme';
import { DISCARD_QUESTION } from '../src/utils/questions';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

const WIDEST = 560;
const TALL = ['94%'];
const QUICK = { duration: 180 };

const Backdrop = props => (
    <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel="Dismiss"
    />
);

const InertBackdrop = props => <Backdrop {...props} pressBehavior="none" accessible={false} />;

// VoiceOver ignores the siblings of a modal view, which here are the screens.
const Layer = ({ children }) => (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, useStyles(stylesFor).layer]}>
        {children}
    </View>
);

const Background = ({ style }) => <View style={[style, useStyles(stylesFor).background]} />;

const Handle = () => <View style={useStyles(stylesFor).handle} />;

/**
 * A bottom sheet that is open for as long as it is rendered. One that holds an input must be
 * `tall`, which keeps the input clear of the keyboard. While it is `changed`, a swipe or a tap
 * beside it does not close it, and its button asks first.
 *
 * Keep typed text in a form or in a child: state above the sheet reaches an input a render late,
 * through the portal, which drops keystrokes.
 */
const Sheet = ({ title, tall, changed, onClose, children }) => {
    const styles = useStyles(stylesFor);
    const sheet = useRef(null);
    const insets = useSafeAreaInsets();
    const { width, height } = useLayout();
    const keyboard = useKeyboardHeight();
    const { confirm } = useFeedback();

    const close = async () => (!changed || (await confirm(DISCARD_QUESTION))) && onClose();

    useEffect(() => {
        Keyboard.dismiss();
        const modal = sheet.current;
        modal.present();
        // The library leaves a sheet on the screen that is removed before it has begun to rise.
        return () => modal.dismiss();
    }, []);
    useBackButton(close);

    return (
        <BottomSheetModal
            ref={sheet}
            stackBehavior="push"
            snapPoints={tall ? TALL : undefined}
            enableDynamicSizing={!tall}
            maxDynamicContentSize={height * 0.88}
            topInset={insets.top}
            animationConfigs={QUICK}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            enablePanDownToClose={!changed}
            containerComponent={Layer}
            backdropComponent={changed ? InertBackdrop : Backdrop}
            backgroundComponent={Background}
            handleComponent={Handle}
            style={{ marginHorizontal: Math.max(0, (width - WIDEST) / 2) }}
            // The library also reports a sheet that closed because it was no longer rendered.
            onDismiss={() => sheet.current && onClose()}
        >
            <BottomSheetScrollView
                keyboardShouldPersistTaps="handled"
                style={tall && keyboard > 0 && { marginBottom: keyboard + insets.bottom }}
            >
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    onAccessibilityEscape={close}
                    style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
                >
                    <Row style={styles.header}>
                        <AppText kind="section" role="heading" aria-level={2} lines={2} grow>
                            {title}
                        </AppText>
                        <IconButton icon="close" tone="secondary" label="Close" onPress={close} />
                    </Row>
                    {children}
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
};

const stylesFor = palette => ({
    layer: { pointerEvents: 'box-none' },
    background: {
        borderTopLeftRadius: 24,
        borderTopRightRadius: 24,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: palette.border,
        backgroundColor: palette.page,
        pointerEvents: 'none',
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginTop: 10,
        marginBottom: 2,
        borderRadius: 2,
        backgroundColor: palette.outline,
    },
    content: { paddingHorizontal: GUTTER, gap: 12 },
    header: { marginRight: -10, marginBottom: -4 },
});

export default Sheet;
