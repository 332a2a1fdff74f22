import { useEffect, useRef } from 'react';
import { SEARCH_GROUPS } from '@tackline/domain';
import { Chip, ChipRow } from '../../components';

// Leaves the end of the chip before in sight.
const SCROLL_MARGIN = 56;

/** "All" (null) and the six groups. The chosen one scrolls into view. */
const GroupChips = ({ value, onChange }) => {
    const row = useRef(null);
    const offsets = useRef({});

    useEffect(() => {
        row.current.scrollTo({ x: Math.max(0, (offsets.current[value] ?? 0) - SCROLL_MARGIN) });
    }, [value]);

    return (
        <ChipRow ref={row}>
            <Chip text="All" selected={!value} onPress={() => onChange(null)} />
            {Object.entries(SEARCH_GROUPS).map(([name, { label }]) => (
                <Chip
                    key={name}
                    text={label}
                    selected={name === value}
                    onLayout={({ nativeEvent }) => (offsets.current[name] = nativeEvent.layout.x)}
                    onPress={() => onChange(name === value ? null : name)}
                />
            ))}
        </ChipRow>
    );
};

export default GroupChips;
