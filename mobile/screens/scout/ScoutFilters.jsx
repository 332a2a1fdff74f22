import { useState } from 'react';
import { Chip, ChipRow, OptionsSheet } from '../../components';

const STATUSES = {
    saved: { text: 'Saved', icon: 'bookmark' },
    hidden: { text: 'Hidden', icon: 'eye-off' },
};
const ALL_ICPS = { name: 'All ICPs' };

const ScoutFilters = ({ icps, filters, onChange }) => {
    const [choosing, setChoosing] = useState(false);
    const chosen = icps.find(icp => icp.id === filters.icpId) ?? ALL_ICPS;
    return (
        <>
            <ChipRow>
                <Chip
                    text={chosen.name}
                    label={`ICP: ${chosen.name}`}
                    icon="locate"
                    trailingIcon="chevron-down"
                    selected={chosen !== ALL_ICPS}
                    role="button"
                    aria-checked={undefined}
                    onPress={() => setChoosing(true)}
                />
                {Object.entries(STATUSES).map(([status, look]) => (
                    <Chip
                        key={status}
                        selected={filters.status === status}
                        onPress={() =>
                            onChange({
                                ...filters,
                                status: filters.status === status ? undefined : status,
                            })
                        }
                        {...look}
                    />
                ))}
            </ChipRow>
            {choosing && (
                <OptionsSheet
                    title="Matched ICP"
                    options={[ALL_ICPS, ...icps].map(icp => ({
                        key: icp.id,
                        label: icp.name,
                        selected: icp === chosen,
                        onPress: () => onChange({ ...filters, icpId: icp.id }),
                    }))}
                    onClose={() => setChoosing(false)}
                />
            )}
        </>
    );
};

export default ScoutFilters;
