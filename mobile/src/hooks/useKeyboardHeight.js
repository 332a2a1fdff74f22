import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android tells of the keyboard only once it has moved.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** The open keyboard's height, or 0. On Android it leaves out the navigation bar beneath. */
export const useKeyboardHeight = () => {
    const [height, setHeight] = useState(0);
    useEffect(() => {
        const subscriptions = [
            Keyboard.addListener(`keyboard${WHEN}Show`, event =>
                setHeight(event.endCoordinates.height),
            ),
            Keyboard.addListener(`keyboard${WHEN}Hide`, () => setHeight(0)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);
    return height;
};
