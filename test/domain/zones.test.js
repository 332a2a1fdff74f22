import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dayOf, startOfDay, timeOf } from '@tackline/domain';

// With midnight changes of the clock, odd offsets and both sides of the date line.
const ZONES = [
    'UTC',
    'America/Chicago',
    'America/Santiago',
    'America/Havana',
    'Africa/Cairo',
    'Asia/Kathmandu',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'Pacific/Pago_Pago',
];

test('the wall clock agrees with the platform’s own in any zone', () => {
    const property = fc.property(
        fc.constantFrom(...ZONES),
        fc.integer({ min: 1e12, max: 2e12 }),
        (timeZone, instant) => {
            const expected = new Date(instant).toLocaleString('sv-SE', { timeZone }).slice(0, 16);
            assert.equal(`${dayOf(instant, timeZone)} ${timeOf(instant, timeZone)}`, expected);
        },
    );
    fc.assert(property, { seed: 3, numRuns: 500 });
});

test('every day of a year starts at its first instant', () => {
    for (const timeZone of ZONES) {
        for (let day = '2027-01-01'; day < '2028'; day = addDays(day, 1)) {
            const start = startOfDay(day, timeZone);
            assert.deepEqual(
                [dayOf(start - 1, timeZone), dayOf(start, timeZone)],
                [addDays(day, -1), day],
                `${timeZone} ${day}`,
            );
        }
    }
});
