import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText, Glyph, ListCard } from '../../components';
import { tint, usePalette } from '../../src/theme';

const TRIGGER_DISTANCE = 88;
const PRESS_GUARD_MS = 300;

const Hint = ({ label, icon, tone, side }) => (
    <View style={[styles.hint, styles[side], { backgroundColor: tint(usePalette()[tone]) }]}>
        <Glyph name={icon} tone={tone} />
        <AppText kind="small" tone={tone} bold>
            {label}
        </AppText>
    </View>
);

/**
 * A ListCard with an action for a swipe to the `right` and to the `left`, each
 * `{ label, icon, tone, onPress }`. A screen reader offers the same as custom actions.
 */
const SwipeCard = ({ right, left, onPress, ...card }) => {
    const offset = useSharedValue(0);
    const swipedAt = useRef(0);
    const actions = [right, left].filter(Boolean);
    const [least, most] = [left ? -Infinity : 0, right ? Infinity : 0];

    const begin = () => {
        swipedAt.current = Infinity;
    };
    const release = distance => {
        swipedAt.current = Date.now();
        if (Math.abs(distance) >= TRIGGER_DISTANCE) {
            (distance > 0 ? right : left).onPress();
        }
    };

    const pan = Gesture.Pan()
        .activeOffsetX([-12, 12])
        .failOffsetY([-12, 12])
        .onStart(() => scheduleOnRN(begin))
        .onUpdate(({ translationX }) => offset.set(Math.min(most, Math.max(least, translationX))))
        .onEnd((event, completed) => {
            scheduleOnRN(release, completed ? offset.get() : 0);
            offset.set(withTiming(0, { duration: 160 }));
        });

    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const reveal = useAnimatedStyle(() => ({ opacity: offset.get() === 0 ? 0 : 1 }));

    return (
        <View style={styles.fill}>
            <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.hints, reveal]}>
                {right && <Hint side="start" {...right} />}
                {left && <Hint side="end" {...left} />}
            </Animated.View>
            <GestureDetector gesture={pan} touchAction="pan-y">
                <Animated.View style={[styles.fill, slide]}>
                    <ListCard
                        // With a mouse, the end of a swipe is also a click.
                        onPress={() => Date.now() - swipedAt.current > PRESS_GUARD_MS && onPress()}
                        accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
                        onAccessibilityAction={({ nativeEvent }) =>
                            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
                        }
                        {...card}
                    />
                </Animated.View>
            </GestureDetector>
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
    hints: { flexDirection: 'row', borderRadius: 14, overflow: 'hidden' },
    hint: { flex: 1, justifyContent: 'center', gap: 2, paddingHorizontal: 22 },
    start: { alignItems: 'flex-start' },
    end: { alignItems: 'flex-end' },
});

export default SwipeCard;
