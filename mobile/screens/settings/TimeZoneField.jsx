import { useState } from 'react';
import {
    isTimeZone,
    joinFacts,
    matchesQuery,
    timeOf,
    timeZonePlace,
    timeZonePlaces,
} from '@tackline/domain';
import { PickerField, SearchableSheet } from '../../components';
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
    text
        ? timeZonePlaces()
              .filter(({ zone, country }) => matchesQuery(`${zone} ${country}`, text))
              .slice(0, MOST_SHOWN)
        : [...new Set([chosen, deviceTimeZone(), ...COMMON])].map(timeZonePlace);

const TimeZoneField = ({ value, onChange, ...field }) => {
    const [open, setOpen] = useState(false);
    const { city, country } = timeZonePlace(value);
    const optionsFor = text =>
        placesFor(text, value)
            .filter(({ zone }) => isTimeZone(zone))
            .map(place => ({
                key: place.zone,
                label: place.city,
                hint: joinFacts(place.country, timeOf(Date.now(), place.zone)),
                selected: place.zone === value,
                onPress: () => onChange(place.zone),
            }));

    return (
        <>
            <PickerField
                icon="time"
                text={joinFacts(city, country)}
                onPress={() => setOpen(true)}
                {...field}
            />
            {open && (
                <SearchableSheet
                    title="Time zone"
                    searchLabel="Search cities and countries"
                    optionsFor={optionsFor}
                    noMatch="No time zone by that name. Try your country, or its largest city."
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
};

export default TimeZoneField;
