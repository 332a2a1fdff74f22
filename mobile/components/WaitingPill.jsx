import { useEffect, useState } from 'react';
import { useOnline } from '../src/hooks/useOnline';
import Pill from './Pill';

const USUAL_WAIT_MS = 1500;

/** Marks a row whose write has not arrived. Online, a write that arrives promptly shows nothing. */
const WaitingPill = () => {
    const online = useOnline();
    const [slow, setSlow] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setSlow(true), USUAL_WAIT_MS);
        return () => clearTimeout(timer);
    }, []);
    return slow || !online ? (
        <Pill text="Waiting to sync" icon="cloud-upload" tone="warning" />
    ) : null;
};

export default WaitingPill;
