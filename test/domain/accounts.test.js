import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import {
    defaultHeir,
    inviteCodeField,
    isPlanLive,
    signInCodeField,
    timeZonePlace,
} from '@tackline/domain';

test('codes are read as people paste and type them', () => {
    for (const typed of ['012345', ' 012 345\n', '012-345', '０１２３４５']) {
        assert.equal(v.parse(signInCodeField, typed), '012345');
    }
    for (const typed of ['7KQ1-M9XD-40TB', ' 7kql m9xd 4otb ', '7KQI–M9XD–40TB']) {
        assert.equal(v.parse(inviteCodeField, typed), '7KQ1M9XD40TB');
    }
    for (const typed of ['', '12345', '1234567', '12345a', 123456]) {
        assert.throws(() => v.parse(signInCodeField, typed), /6-digit/);
    }
});

test('a trial is live until its end, and not at it', () => {
    const trial = { subscriptionStatus: 'trial', trialEndsAt: 100 };
    assert.deepEqual([isPlanLive(trial, 99), isPlanLive(trial, 100)], [true, false]);
    assert.equal(isPlanLive({ ...trial, trialEndsAt: null }, 1), false);
});

test('the heir is the team’s owner, or else its longest member', () => {
    const members = [
        { id: 'late', role: 'seller', createdAt: 3 },
        { id: 'boss', role: 'owner', createdAt: 2 },
        { id: 'early', role: 'seller', createdAt: 1 },
    ];
    assert.equal(defaultHeir(members, 'late').id, 'boss');
    assert.equal(defaultHeir(members, 'boss').id, 'early');
    assert.equal(defaultHeir([members[1]], 'boss'), null);
});

test('a time zone is named by its city and country', () => {
    const named = zone => Object.values(timeZonePlace(zone)).slice(1);
    assert.deepEqual(named('America/Argentina/Buenos_Aires'), ['Buenos Aires', 'Argentina']);
    assert.deepEqual(named('UTC'), ['UTC', '']);
});
