import { startTransition, useEffect, useState } from 'react';
import { useInView } from '../src/context/ScreenContext';

/**
 * Draws a tab when it is opened or, after `delayMs`, out of sight and at low priority, so that
 * opening it has nothing left to draw. It reads nothing from the server until it is opened.
 */
const DrawnAhead = ({ delayMs, children }) => {
    const [drawn, setDrawn] = useState(false);
    if (useInView(!drawn)) {
        setDrawn(true);
    }
    useEffect(() => {
        const timer = setTimeout(() => startTransition(() => setDrawn(true)), delayMs);
        return () => clearTimeout(timer);
    }, [delayMs]);
    return drawn ? children : null;
};

export default DrawnAhead;
