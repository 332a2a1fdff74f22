import { Chip, ChipRow } from '../../components';
import { KIND_LOOKS } from './documentLooks';

/** A filter by kind of document, where undefined stands for all. */
const KindChips = ({ value, onChange }) => (
    <ChipRow>
        <Chip text="All" selected={!value} onPress={() => onChange(undefined)} />
        {Object.entries(KIND_LOOKS).map(([kind, { plural }]) => (
            <Chip key={kind} text={plural} selected={kind === value} onPress={() => onChange(kind)} />
        ))}
    </ChipRow>
);

export default KindChips;
