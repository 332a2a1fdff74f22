import { View } from 'react-native';
import Animated, { scrollTo, useAnimatedStyle, useFrameCallback } from 'react-native-reanimated';
import { GUTTER, tint, useStyles } from '../../../src/theme';
import BoardCard from './BoardCard';
import { COLUMN_PADDING, columnAt, edgeScrolled } from './geometry';

const LONGEST_FRAME_MS = 50;

/** While a card is carried: the card, a frame on the column under it, and scrolling at the edges. */
const DragLayer = ({ drag: { lifted, scroller, offset, start, finger }, geometry, home }) => {
    const styles = useStyles(stylesFor);
    const { stride, columnWidth, cardHeight } = geometry;
    const homeX = GUTTER + home * stride + COLUMN_PADDING;

    useFrameCallback(({ timeSincePreviousFrame }) => {
        const { x, travelled } = finger.get();
        const next = edgeScrolled(
            geometry,
            offset.get(),
            x,
            Math.min(timeSincePreviousFrame ?? 0, LONGEST_FRAME_MS),
        );
        if (travelled && next !== offset.get()) {
            offset.set(next);
            scrollTo(scroller, next, 0, false);
        }
    });

    const onTarget = useAnimatedStyle(() => {
        const column = columnAt(geometry, finger.get().x + offset.get());
        return {
            opacity: column >= 0 && column !== home && finger.get().y > 0 ? 1 : 0,
            transform: [{ translateX: GUTTER + column * stride - offset.get() }],
        };
    });

    const underFinger = useAnimatedStyle(() => ({
        transform: [
            { translateX: homeX - start.get().offset + finger.get().x - start.get().x },
            { translateY: finger.get().y - cardHeight / 2 },
            { rotate: '2deg' },
        ],
    }));

    return (
        <View aria-hidden style={styles.layer}>
            <Animated.View style={[styles.target, { width: columnWidth }, onTarget]} />
            <Animated.View
                style={[styles.carried, { width: columnWidth - 2 * COLUMN_PADDING }, underFinger]}
            >
                <BoardCard deal={lifted} height={cardHeight} />
            </Animated.View>
        </View>
    );
};

const stylesFor = palette => ({
    layer: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
    target: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        borderRadius: 16,
        borderWidth: 2,
        borderColor: palette.blue,
        backgroundColor: tint(palette.blue),
    },
    carried: { position: 'absolute', top: 0, borderRadius: 12, boxShadow: palette.shadow },
});

export default DragLayer;
