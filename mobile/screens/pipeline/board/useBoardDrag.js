import { useMemo, useRef, useState } from 'react';
import { Gesture, PointerType } from 'react-native-gesture-handler';
import { useAnimatedRef, useScrollOffset, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { columnAt } from './geometry';

const SLOP = 8;

/**
 * One gesture for the whole board. A card reports that it is touched, and is lifted by a long
 * press or, under a mouse, by the first movement. A finger that has lifted nothing scrolls as
 * usual. A card that is put down where it was picked up opens the Move sheet.
 */
export const useBoardDrag = ({ geometry, stages, onOpen, onChoose, onDrop }) => {
    const scroller = useAnimatedRef();
    const offset = useScrollOffset(scroller);
    const grip = useSharedValue('none');
    const start = useSharedValue({ x: 0, y: 0, offset: 0 });
    const finger = useSharedValue({ x: 0, y: 0, down: false, travelled: false });
    const held = useRef({ deal: null, lifted: false });
    const [lifted, setLifted] = useState(null);

    const { gesture, cardEvents } = useMemo(() => {
        const lift = () => {
            held.current.lifted = true;
            setLifted(held.current.deal);
        };

        const putDown = (travelled, column) => {
            const { deal } = held.current;
            setLifted(null);
            if (!travelled) {
                onChoose(deal);
            } else if (column >= 0) {
                onDrop(deal, stages[column]);
            }
            // The release that ends a mouse drag also counts as a press on the card.
            setTimeout(() => {
                held.current.lifted = false;
            });
        };

        const pan = Gesture.Pan()
            .manualActivation(true)
            .maxPointers(1)
            .onTouchesDown(({ allTouches: [{ x, y }] }) => {
                if (grip.get() !== 'lifted') {
                    start.set({ x, y, offset: offset.get() });
                    finger.set({ x, y, down: true, travelled: false });
                }
            })
            .onTouchesMove(({ allTouches: [{ x, y }], pointerType }, manager) => {
                const travelled =
                    finger.get().travelled ||
                    Math.hypot(x - start.get().x, y - start.get().y) > SLOP;
                finger.set({ x, y, down: true, travelled });
                if (grip.get() === 'touched' && travelled && pointerType === PointerType.MOUSE) {
                    grip.set('lifted');
                    scheduleOnRN(lift);
                }
                if (grip.get() === 'lifted') {
                    manager.activate();
                }
            })
            .onFinalize((event, released) => {
                const { x, y, travelled } = finger.get();
                if (grip.get() === 'lifted') {
                    scheduleOnRN(
                        putDown,
                        travelled,
                        released && y > 0 ? columnAt(geometry, x + offset.get()) : -1,
                    );
                }
                grip.set('none');
                finger.set({ x, y, down: false, travelled: false });
            });

        return {
            gesture: pan,
            cardEvents: {
                touch: deal => {
                    held.current = { deal, lifted: false };
                    grip.set('touched');
                },
                release: () => grip.get() === 'touched' && grip.set('none'),
                // A key or a screen reader can hold a card too, but cannot carry it.
                hold: deal => {
                    if (finger.get().down) {
                        grip.set('lifted');
                        lift();
                    } else {
                        onChoose(deal);
                    }
                },
                open: deal => !held.current.lifted && onOpen(deal),
                choose: onChoose,
            },
        };
    }, [geometry, stages, onOpen, onChoose, onDrop, grip, start, finger, offset]);

    return { gesture, cardEvents, lifted, scroller, offset, start, finger };
};
