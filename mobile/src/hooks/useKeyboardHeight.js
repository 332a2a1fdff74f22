import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** The open keyboard's height, or 0. On Android it leaves out the navigation bar beneath. */
export const useKeyboardHeight = () => {
    const [height, setHeight] = useState(0);
    useEffect(() => {
        // Android tells of the keyboard only once it has moved.
        const when = Platform.OS === 'ios' ? 'Will' : 'Did';
        const subscriptions = [
            Keyboard.addListener(`keyboard${when}Show`, event =>
                setHeight(event.endCoordinates.height),
            ),
            Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
        ];
        return () => subscriptions.forEach(subscription => subscription.remove());
    }, []);
    return height;
};
