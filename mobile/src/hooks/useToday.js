import { useState } from 'react';
import { dayOf } from '@tackline/domain';
import { useStore } from '../context/SessionContext';
import { useTick } from './useTick';

export const useToday = timeZone => {
    const { clock } = useStore();
    const [, setSeenDay] = useState();
    useTick(() => setSeenDay(dayOf(clock.now(), timeZone)));
    return dayOf(clock.now(), timeZone);
};
