import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    addMonths,
    dayOf,
    formatAmount,
    formatDay,
    formatMoneyShort,
    isDay,
    isEmail,
    MAX_AMOUNT_CENTS,
    normalizeDomain,
    parseAmount,
    readAmount,
    startOfDay,
} from '@tackline/domain';

test('amounts are read as people write them', () => {
    const cases = {
        '400,000': 40000000,
        '5 982,77': 598277,
        '5\u202f982,77 €': 598277,
        '$12,500.00': 1250000,
        '1.250,50': 125050,
        '25k': 2500000,
        '1.250m': 125000000,
        '2,5K': 250000,
        "CHF 1'000.50": 100050,
        'Fr. 980.–': 98000,
        '2,4 Mio. €': 240000000,
        '7 300 Kč': 730000,
        'THB 8,000': 800000,
        'CAD $40 ': 4000,
        '$.75': 75,
        '٣٥٠': 35000,
        '1,00,000': 10000000,
        '1500.0000': 150000,
        19.99: 1999,
        0: 0,
        1000000000: MAX_AMOUNT_CENTS,
    };
    for (const [text, cents] of Object.entries(cases)) {
        assert.equal(parseAmount(text), cents, text);
    }
});

test('what is not an amount says why', () => {
    const cases = {
        '-5': /negative/,
        '−5': /negative/,
        '$(500)': /negative/,
        1000000001: /over/,
        'Call for quote': /number/,
        '1,2,3': /number/,
        '1e5': /number/,
        '300-': /number/,
        '40 seats': /number/,
        'Jan 50': /number/,
        '': /Enter an amount/,
    };
    for (const [text, cause] of Object.entries(cases)) {
        assert.equal(parseAmount(text), null, text);
        assert.match(readAmount(text).problem, cause, text);
    }
});

test('a formatted amount reads back unchanged', () => {
    fc.assert(
        fc.property(
            fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
            cents => parseAmount(formatAmount(cents)) === cents,
        ),
        { seed: 1 },
    );
});

test('short amounts round to one decimal', () => {
    assert.deepEqual(
        [95000, 1250000, 99999900].map(cents => formatMoneyShort(cents, 'USD')),
        ['$950', '$12.5k', '$1M'],
    );
});

test('a pasted address and a bare domain are one company', () => {
    assert.equal(normalizeDomain(' https://www.Acme.com/about?x=1'), 'acme.com');
    assert.equal(normalizeDomain('a.com.cy'), 'a.com.cy');
    for (const text of [
        '<https://acme.com>,',
        'http//acme.com',
        'acme.com\u200e',
        'ａｃｍｅ。com',
    ]) {
        assert.equal(normalizeDomain(text), 'acme.com', text);
    }
    assert.deepEqual(['keel.github.io', 'www.github.io'].map(normalizeDomain), [
        'keel.github.io',
        'github.io',
    ]);
    for (const text of ['', 'acme', 'www.acme', 'acme.con', 'not a domain', '127.0.0.1', null]) {
        assert.equal(normalizeDomain(text), null, text);
    }
});

test('an email is one bare address', () => {
    assert.ok(isEmail("t.o'neil@example.com"));
    for (const text of [
        'a@b',
        'a@example.com2',
        'a..b@example.com',
        'a@example.com, b@example.com',
        'a@example.com\n',
        'A <a@example.com>',
        undefined,
    ]) {
        assert.equal(isEmail(text), false, text);
    }
});

test('days follow the seller’s time zone, and a stored day never shifts', () => {
    assert.equal(dayOf(Date.parse('2027-04-01T01:00:00Z'), 'America/Chicago'), '2027-03-31');
    assert.equal(startOfDay('2027-03-31', 'America/Chicago'), Date.parse('2027-03-31T05:00:00Z'));
    assert.equal(formatDay('2027-03-01'), '1 Mar 2027');
    assert.equal(addMonths('2027-11', 3), '2028-02');
    assert.equal(isDay('2027-02-30'), false);
});
