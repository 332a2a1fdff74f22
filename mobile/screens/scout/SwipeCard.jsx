import { useLayoutEffect, useMemo, useRef, useState } from 'react';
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

/** One gesture serves every record that a recycled row shows. */
const useSwipe = (right, left) => {
    const offset = useSharedValue(0);
    const [swiping, setSwiping] = useState(false);
    const latest = useRef({ endedAt: 0 });
    const [least, most] = [left ? -Infinity : 0, right ? Infinity : 0];
    useLayoutEffect(() => {
        latest.current.actions = { right, left };
    });

    const pan = useMemo(() => {
        const begin = () => {
            // The row may be given another record before the finger lets go.
            Object.assign(latest.current, { endedAt: Infinity, held: latest.current.actions });
            setSwiping(true);
        };
        const release = distance => {
            latest.current.endedAt = Date.now();
            const action = latest.current.held[distance > 0 ? 'right' : 'left'];
            if (action && Math.abs(distance) >= TRIGGER_DISTANCE) {
                action.onPress();
            }
        };
        return Gesture.Pan()
            .activeOffsetX([-12, 12])
            .failOffsetY([-12, 12])
            .onStart(() => scheduleOnRN(begin))
            .onUpdate(({ translationX }) =>
                offset.set(Math.min(most, Math.max(least, translationX))),
            )
            .onEnd((event, completed) => {
                scheduleOnRN(release, completed ? offset.get() : 0);
                offset.set(
                    withTiming(
                        0,
                        { duration: 160 },
                        back => back && scheduleOnRN(setSwiping, false),
                    ),
                );
            });
    }, [offset, least, most]);

    const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
    const justSwiped = () => Date.now() - latest.current.endedAt < PRESS_GUARD_MS;
    return { pan, slide, swiping, justSwiped };
};

/**
 * A ListCard with an action for a swipe to the `right` and to the `left`, each
 * `{ label, icon, tone, onPress }`. A screen reader offers the same as custom actions.
 */
const SwipeCard = ({ right, left, onPress, ...card }) => {
    const { pan, slide, swiping, justSwiped } = useSwipe(right, left);
    const actions = [right, left].filter(Boolean);

    return (
        <View style={styles.fill}>
            {swiping && (
                <View aria-hidden style={[StyleSheet.absoluteFill, styles.hints]}>
                    {right && <Hint side="start" {...right} />}
                    {left && <Hint side="end" {...left} />}
                </View>
            )}
            <GestureDetector gesture={pan} touchAction="pan-y">
                <Animated.View style={[styles.fill, slide]}>
                    <ListCard
                        // With a mouse, the end of a swipe is also a click.
                        onPress={() => !justSwiped() && onPress()}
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
