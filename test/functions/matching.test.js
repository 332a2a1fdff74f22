import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bestMatch, icpsQuery, MATCH_THRESHOLD } from '@tackline/domain';
import { contextFor } from '../../backend/src/core/context.js';
import { candidateSpecs } from '../../backend/src/scout/candidates.js';
import { writeDirectory } from '../../backend/src/scout/directory.js';
import { directoryChanged } from '../../backend/src/scout/matching.js';
import { matchCompanies } from '../../backend/src/scout/matchJob.js';
import { loft, lofts, match, SAILS, scoutingTeam, snapshotOf } from './scoutWorld.js';
import { csvOf } from '../support/transfer.js';
import { importFile } from '../support/transferJobs.js';
import {
    addCompany,
    addContact,
    addDeal,
    addIcp,
    allRecords,
    runJobs,
    setPlan,
} from '../support/world.js';

const scoresOf = companies =>
    Object.fromEntries(companies.map(each => [each.domain, [each.matchScore, each.matchedIcpId]]));

test('indexed matching equals scoring every company', async () => {
    const industry = fc.constantFrom('Sails', ' sails ', 'Rope & Twine', 'Rope and Twine', 'Masts');
    const size = fc.constantFrom(null, 0, 10, 50, 200, 5000);
    const places = ['DE', 'Wilmington, DE', 'London, UK; Remote', 'Oslo', 'Brazil', 'EMEA', 'us'];
    const manyPlaces = 'AT BE CH CZ DK ES FI FR IE IT NL NO PL PT SE BR'.split(' ');
    const words = ['AI', 'retail chain', 'cold chain', 'cold', 'C++', '物流'];
    const company = fc.record({
        industry: fc.oneof(industry, industry, fc.constant('')),
        employees: size,
        region: fc.constantFrom('', ...places),
        description: fc.subarray(words, { maxLength: 2 }).map(some => some.join('. ')),
    });
    const icp = fc.record({
        industries: fc.array(industry, { maxLength: 3 }),
        employeeMin: size,
        employeeMax: size,
        regions: fc.oneof(fc.subarray([...places, 'Nordics', 'LATAM']), fc.constant(manyPlaces)),
        keywords: fc.subarray(words),
    });

    const facts = fc.sample(company, { seed: 6, numRuns: 66 });
    const directory = facts
        .slice(6)
        .map((each, index) => loft(index, { ...each, people: [], signals: [] }));
    const owner = await scoutingTeam(directory, { icp: null });
    const imported = await Promise.all(
        facts
            .slice(0, 6)
            .map((each, index) => addCompany(owner, { ...each, name: `Own ${index}` })),
    );

    // One team lives through every set of ICPs, so each run also undoes the one before.
    const property = fc.asyncProperty(fc.array(icp, { maxLength: 2 }), async criteria => {
        await owner.db.recursiveDelete(owner.collection('icps'));
        await Promise.all(criteria.map(each => addIcp(owner, { name: 'ICP', ...each })));
        await match(owner);

        const icps = await owner.list(icpsQuery());
        const shown = each => each.ownerId || each.matchScore >= MATCH_THRESHOLD;
        const scored = [...directory, ...imported].map(each => ({
            ...each,
            ...bestMatch(each, icps),
        }));
        assert.deepEqual(
            scoresOf((await allRecords(owner, 'companies')).filter(shown)),
            scoresOf(scored.filter(shown)),
        );
    });
    await fc.assert(property, { seed: 6, numRuns: 14, endOnFailure: true });
});

test('an industry alone makes no candidate, and the estimate counts each match once', async () => {
    const owner = await scoutingTeam([
        ...lofts(20, { employees: 1, region: 'Peru' }),
        loft(20, { employees: 1 }),
        loft(21),
        loft(22, { industry: 'Masts' }),
    ]);
    const read = await Promise.all(candidateSpecs(SAILS).map(spec => owner.list(spec)));
    assert.deepEqual(
        new Set(read.flat().map(({ name }) => name)),
        new Set(['Loft 20', 'Loft 21', 'Loft 22']),
    );
    assert.deepEqual(await owner.call('estimateMatches', SAILS), { count: 3 });
});

test('an unchanged ICP writes nothing', async () => {
    const owner = await scoutingTeam(lofts(5));
    const before = await snapshotOf(owner);
    await match(owner);
    assert.equal(before.companies.length, 5);
    assert.deepEqual(await snapshotOf(owner), before);
});

test('an ICP edit rescores copies too, and keeps every save and hide', async () => {
    const owner = await scoutingTeam(lofts(3));
    await owner.call('setScoutStatus', { id: 'loft0.example', status: 'saved' });
    await owner.call('setScoutStatus', { id: 'loft1.example', status: 'hidden' });
    const saved = await owner.get('companies', 'loft0.example');
    await addContact(owner, saved, { name: 'Own Contact' });
    await addDeal(owner, saved, { name: 'Own deal' });

    for (const [regions, employeeMin, score] of [
        [[], 900, 40],
        [['Nordics'], 900, 60],
    ]) {
        await owner.ref('icps', SAILS.id).update({ regions, employeeMin });
        await match(owner);
        const { companies, contacts, opportunities } = await snapshotOf(owner);
        assert.deepEqual(
            companies.map(({ status }) => status),
            ['saved', 'hidden', 'new'],
        );
        assert.deepEqual(
            new Set([...companies, ...contacts, ...opportunities].map(each => each.matchScore)),
            new Set([score]),
        );
    }
});

test('the best come first, and a run that an ICP edit overtakes leaves the later scores', async () => {
    const owner = await scoutingTeam([...lofts(45, { region: 'Peru' }), loft(99)], { icp: null });
    await addIcp(owner, SAILS);

    // With a clock that leaps, each call is one step of the run.
    let time = Date.now();
    const slow = await contextFor(owner, owner.teamId, owner.uid);
    slow.now = () => (time += 60_000);
    const step = () => matchCompanies(slow, { leaseId: 'earlier' });
    await step();
    assert.deepEqual(scoresOf(await allRecords(owner, 'companies')), {
        'loft99.example': [90, SAILS.id],
    });
    let progress;
    while (!progress?.done) {
        ({ progress } = await step());
    }
    assert.deepEqual(progress, { done: 30, total: 45 });

    await owner.ref('icps', SAILS.id).update({ regions: [], keywords: ['loft'] });
    await match(owner);
    assert.deepEqual(await step(), { done: true });
    const companies = await allRecords(owner, 'companies');
    assert.deepEqual(
        companies.map(({ matchScore }) => matchScore),
        Array(46).fill(80),
    );
});

test('past the cap, the best matches are kept and the job says how many there were', async () => {
    const directory = [...lofts(4, { region: 'Peru' }), loft(8), loft(9)];
    const owner = await scoutingTeam(directory, { settings: { MATCH_CAP: '3' } });
    assert.deepEqual((await match(owner)).result, { found: 6, cap: 3 });
    assert.deepEqual(
        (await allRecords(owner, 'companies')).map(({ matchScore }) => matchScore),
        [70, 90, 90],
    );
});

test('the directory updates unowned companies, and never an owned one’s facts', async () => {
    const owner = await scoutingTeam(lofts(2));
    await owner.call('setScoutStatus', { id: 'loft0.example', status: 'saved' });
    await writeDirectory(owner, lofts(2, { name: 'Renamed', industry: 'Masts', region: 'Peru' }));
    await match(owner);

    const { companies, contacts, signals } = await snapshotOf(owner);
    assert.deepEqual(
        companies.map(({ name, matchScore }) => [name, matchScore]),
        [
            ['Loft 0', 90],
            ['Renamed', 30],
        ],
    );
    for (const children of [contacts, signals]) {
        assert.deepEqual(children.map(each => each.companyName).sort(), ['Loft 0', 'Renamed']);
    }
});

test('a company that got its domain after it was made is not copied or added again', async () => {
    const owner = await scoutingTeam([loft(0), loft(1, { region: 'Peru' })], { icp: null });
    await importFile(
        owner,
        'contacts',
        csvOf('Name,Company', 'Omar Rigg,Loft 0', 'Pia Tack,Loft 1'),
    );
    await importFile(
        owner,
        'companies',
        csvOf('Company name,Website', 'Loft 0,loft0.example', 'Loft 1,loft1.example'),
    );
    const ids = (await allRecords(owner, 'companies')).map(({ id }) => id);
    await addIcp(owner, SAILS);
    await match(owner);
    const added = await owner.call('addCompany', { name: 'Loft', domain: 'loft0.example' });

    const { companies, contacts } = await snapshotOf(owner);
    assert.deepEqual(
        companies.map(({ id }) => id),
        ids,
    );
    assert.ok(ids.includes(added.id));
    assert.deepEqual(
        contacts
            .filter(({ name }) => name === 'Ines Berg')
            .map(each => each.companyId)
            .sort(),
        ids,
    );
});

test('a saved person or suggestion that an import moved to another company stays there', async () => {
    const owner = await scoutingTeam([loft(0)]);
    const {
        contacts: [person],
        opportunities: [deal],
    } = await snapshotOf(owner);
    await owner.call('setScoutStatus', { type: 'opportunity', id: deal.id, status: 'saved' });
    await importFile(
        owner,
        'contacts',
        csvOf('Name,Email,Company', `Ines Berg,${person.email},Spar`),
    );
    await importFile(
        owner,
        'opportunities',
        csvOf('Deal name,Tackline ID,Company', `Refit,${deal.id},Spar`),
    );
    const moved = () =>
        Promise.all([owner.get('contacts', person.id), owner.get('opportunities', deal.id)]);
    const before = await moved();

    await writeDirectory(owner, [loft(0, { employees: 41 })]);
    await match(owner);
    assert.deepEqual(
        before.map(each => each.companyName),
        ['Spar', 'Spar'],
    );
    assert.deepEqual(await moved(), before);
});

test('a lapsed team gets a new directory’s matches only when it renews', async () => {
    const owner = await scoutingTeam([]);
    await setPlan(owner, owner.teamId, 'expired');
    await writeDirectory(owner, lofts(1));
    await directoryChanged(owner);
    for (const [plan, count] of [
        ['expired', 0],
        ['active', 1],
    ]) {
        await setPlan(owner, owner.teamId, plan);
        await runJobs(owner);
        assert.equal((await allRecords(owner, 'companies')).length, count);
    }
});
