import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { describe, test } from 'node:test';
import * as v from 'valibot';
import { registry } from '../../backend/src/areas.js';
import { runCallable } from '../../backend/src/core/callable.js';
import { isolatedServices, newOwner, newSeller, setPlan } from '../support/world.js';

// Each file in calls/ has a row per callable:
//
// - `access`: who it is meant for; 'member' if left out
// - `input(person)`: makes that person's records, and gives a valid input
// - `ids`: the input's fields that hold a record's id, or a list of ids
// - `ownerOnly`: whether a teammate must be refused

const folder = new URL('calls/', import.meta.url);
const files = await Promise.all(readdirSync(folder).map(name => import(new URL(name, folder))));
const TABLE = Object.assign({}, ...files.map(file => file.default));

const TURNED_AWAY = ['permission-denied', 'not-found'];

const outcomeOf = call =>
    call.then(
        () => 'allowed',
        error => error.code,
    );

const mapIds = (value, change) => (Array.isArray(value) ? value.map(change) : change(value));

/** Gives `[what was tried, its outcome, the outcomes that would be right]` for each way in. */
async function* attempts(
    name,
    { access = 'member', ids = [], ownerOnly, input: inputOf = () => ({}) },
) {
    const services = isolatedServices();
    const owner = await newOwner(services);
    const outsider = await newOwner(services);
    const seller = await newSeller(owner);
    const [caller, teammate] =
        access === 'teamOwner' ? [owner, seller] : [seller, await newSeller(owner)];
    const input = await inputOf(caller);
    const as = (person, given = input) => outcomeOf(person.call(name, given));
    const signedOut = await outcomeOf(runCallable(services, name, undefined, input));

    yield ['signed out', signedOut, [access === 'public' ? 'allowed' : 'unauthenticated']];
    if (access === 'public') {
        return;
    }

    const userRef = caller.ref('users', caller.uid);
    await userRef.update({ signInsValidFrom: Number.MAX_SAFE_INTEGER });
    yield ['ended sign-in', await as(caller), ['unauthenticated']];
    await userRef.update({ signInsValidFrom: 0 });

    if (ids.length) {
        yield ['other team', await as(outsider), TURNED_AWAY];
        const theirs = await inputOf(outsider);
        for (const field of ids) {
            assert.ok(input[field]?.length, `The row gives no ${field}`);
            const withId = value => as(caller, { ...input, [field]: value });
            yield [
                `${field} with a slash`,
                await withId(mapIds(input[field], id => `${id}/a/b`)),
                ['invalid-argument'],
            ];
            // A company's id is its domain, so two teams can each have a record with the same id.
            if (String(theirs[field]) !== String(input[field])) {
                yield [`${field} of another team`, await withId(theirs[field]), TURNED_AWAY];
            }
        }
    }
    if (ownerOnly || access === 'teamOwner') {
        yield ['teammate', await as(teammate), TURNED_AWAY];
    }
    if (ownerOnly && caller !== owner) {
        yield ['team owner', await as(owner), TURNED_AWAY];
    }

    await setPlan(services, caller.teamId, 'expired');
    if (access === 'member' || access === 'teamOwner') {
        yield ['lapsed', await as(caller), ['permission-denied']];
        await setPlan(services, caller.teamId, 'trial', Date.now() - 1);
        yield ['trial past its end', await as(caller), ['permission-denied']];
        await setPlan(services, caller.teamId, 'trial');
    }
    await caller.call(name, input);
}

test('every callable has a row, which names the access that it declares', () => {
    const accessOf = entry => entry && (entry.access ?? 'member');
    const names = Object.keys({ ...TABLE, ...registry.callables });
    assert.deepEqual(
        names.filter(name => accessOf(TABLE[name]) !== accessOf(registry.callables[name])),
        [],
    );
});

test('no id in any callable’s input may hold a slash, whether or not its row lists it', () => {
    const idFields = Object.entries(registry.callables).flatMap(([name, { input }]) =>
        Object.entries(input?.entries ?? {})
            .filter(([field]) => /(^id|Id)s?$/.test(field))
            .map(([field, schema]) => ({ label: `${name}.${field}`, schema })),
    );
    assert.ok(idFields.length > 30);
    const lax = idFields.filter(({ schema }) => v.is(schema, 'a/b') || v.is(schema, ['a/b']));
    assert.deepEqual(
        lax.map(({ label }) => label),
        [],
    );
});

describe('each callable serves its rightful caller and no one else', { concurrency: 4 }, () => {
    for (const [name, row] of Object.entries(TABLE)) {
        test(name, async () => {
            const wrong = [];
            for await (const [tried, outcome, right] of attempts(name, row)) {
                wrong.push(...(right.includes(outcome) ? [] : [`${tried}: ${outcome}`]));
            }
            assert.deepEqual(wrong, []);
        });
    }
});
