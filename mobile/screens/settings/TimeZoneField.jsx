import { useState } from 'react';
import {
    isTimeZone,
    joinFacts,
    matchesQuery,
    timeOf,
    timeZonePlace,
    timeZonePlaces,
} from '@tackline/domain';
import { AppText, OptionsSheet, PickerField, SearchBox } from '../../components';
import { deviceTimeZone } from '../../src/utils/deviceTimeZone';

const MOST_SHOWN = 30;
const COMMON = [
    'America/Los_Angeles',
    'America/Denver',
    'America/Chicago',
    'America/New_York',
    'Europe/London',
    'Europe/Berlin',
    'Asia/Kolkata',
    'Asia/Singapore',
    'Australia/Sydney',
    'UTC',
];

const placesFor = (text, chosen) =>
    text.trim()
        ? timeZonePlaces()
              .filter(({ zone, country }) => matchesQuery(`${zone} ${country}`, text))
              .slice(0, MOST_SHOWN)
        : [...new Set([chosen, deviceTimeZone(), ...COMMON])].map(timeZonePlace);

const ZoneSheet = ({ value, onChange, onClose }) => {
    const [text, setText] = useState('');
    const options = placesFor(text, value)
        .filter(({ zone }) => isTimeZone(zone))
        .map(({ zone, city, country }) => ({
            key: zone,
            label: city,
            hint: joinFacts(country, timeOf(Date.now(), zone)),
            selected: zone === value,
            onPress: () => onChange(zone),
        }));

    return (
        <OptionsSheet title="Time zone" tall options={options} onClose={onClose}>
            <SearchBox label="Search cities and countries" value={text} onChange={setText} />
            {options.length === 0 && (
                <AppText tone="muted">
                    No time zone by that name. Try your country, or its largest city.
                </AppText>
            )}
        </OptionsSheet>
    );
};

const TimeZoneField = ({ value, onChange, ...field }) => {
    const [open, setOpen] = useState(false);
    const { city, country } = timeZonePlace(value);
    return (
        <>
            <PickerField
                icon="time"
                text={joinFacts(city, country)}
                onPress={() => setOpen(true)}
                {...field}
            />
            {open && <ZoneSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
        </>
    );
};

export default TimeZoneField;
