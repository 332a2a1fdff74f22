import { formatAmount, formatMonth, STAGE_LABELS, stagesOfFilter } from '@tackline/domain';
import { Chip, ChipRow } from '../../../components';
import { useRecord } from '../../../src/api/live';
import { useSession } from '../../../src/context/SessionContext';

const describeRange = ({ minAmount, maxAmount }) => {
    if (maxAmount === null) {
        return minAmount !== null && `From ${formatAmount(minAmount)}`;
    }
    return `${minAmount === null ? 'Up' : formatAmount(minAmount)} to ${formatAmount(maxAmount)}`;
};

/** The filters in force. A tap takes one off. */
const FilterChips = ({ filter, onChange }) => {
    const teammateId = filter.ownerId === useSession().uid ? null : filter.ownerId;
    const teammate = useRecord('members', teammateId).record;
    const stageNames = stagesOfFilter(filter).map(stage => STAGE_LABELS[stage]);

    const chips = [
        [filter.stages.length > 0 && stageNames.join(', '), { stages: [] }],
        [teammateId && (teammate?.name ?? 'A teammate'), { ownerId: null }],
        [filter.closeMonth && formatMonth(filter.closeMonth), { closeMonth: null }],
        [describeRange(filter), { minAmount: null, maxAmount: null }],
    ].filter(([text]) => text);

    return (
        chips.length > 0 && (
            <ChipRow>
                <Chip
                    text="Clear"
                    label="Clear filters"
                    onPress={() => onChange(Object.assign({}, ...chips.map(([, off]) => off)))}
                />
                {chips.map(([text, off]) => (
                    <Chip
                        key={Object.keys(off)[0]}
                        text={text}
                        selected
                        trailingIcon="close"
                        onPress={() => onChange(off)}
                    />
                ))}
            </ChipRow>
        )
    );
};

export default FilterChips;
