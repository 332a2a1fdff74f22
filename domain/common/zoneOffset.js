// Date libraries ask Intl for `timeZoneName: 'longOffset'`, which Hermes lacks, and its polyfill
// carries the whole time zone database. Hermes can print a zone's wall clock, so this reads that.

const DAY_MS = 86_400_000;
const NUMBERS = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
};

const zones = new Map();

const openZone = timeZone => {
    const clock = new Intl.DateTimeFormat('en-US', { ...NUMBERS, timeZone });
    const measure = instant => {
        const [month, day, year, hour, minute] = clock.format(instant).match(/\d+/g).map(Number);
        return (
            Date.UTC(year, month - 1, day, hour % 24, minute) -
            Math.floor(instant / 60_000) * 60_000
        );
    };
    // Each call into Intl is slow on a phone, and the offset changes on two days a year at most.
    const days = new Map();
    const atMidnight = day => days.get(day) ?? days.set(day, measure(day * DAY_MS)).get(day);
    return instant => {
        const day = Math.floor(instant / DAY_MS);
        return atMidnight(day) === atMidnight(day + 1) ? atMidnight(day) : measure(instant);
    };
};

/** By how many milliseconds a time zone's clocks are ahead of UTC at an instant. */
export const zoneOffset = (timeZone, instant) =>
    (zones.get(timeZone) ?? zones.set(timeZone, openZone(timeZone)).get(timeZone))(instant);
