import { useEffect, useRef } from 'react';
import Chip from './Chip';
import ChipRow from './ChipRow';

// Leaves the end of the chip before in sight.
const SCROLL_MARGIN = 56;

/** A filter: "All" (undefined), or one of `options`, which maps each value to its label. */
const ChoiceChips = ({ options, value, onChange }) => {
    const row = useRef(null);
    const offsets = useRef({});

    useEffect(() => {
        row.current.scrollTo({ x: Math.max(0, (offsets.current[value] ?? 0) - SCROLL_MARGIN) });
    }, [value]);

    return (
        <ChipRow ref={row}>
            <Chip text="All" selected={!value} onPress={() => onChange(undefined)} />
            {Object.entries(options).map(([name, label]) => (
                <Chip
                    key={name}
                    text={label}
                    selected={name === value}
                    onLayout={({ nativeEvent }) => (offsets.current[name] = nativeEvent.layout.x)}
                    onPress={() => onChange(name === value ? undefined : name)}
                />
            ))}
        </ChipRow>
    );
};

export default ChoiceChips;
