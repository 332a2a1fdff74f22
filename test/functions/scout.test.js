import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@tackline/domain';
import { startJob } from '../../backend/src/jobs/runner.js';
import {
    addDirectoryPeople,
    addDirectorySignals,
    writeDirectory,
} from '../../backend/src/scout/directory.js';
import { expireSuggestions } from '../../backend/src/scout/suggestions.js';
import {
    addCompany,
    addContact,
    addDeal,
    addRecord,
    allRecords,
    newSeller,
    runJobs,
} from '../support/world.js';
import { loft, lofts, match, scoutingTeam, snapshotOf } from './scoutWorld.js';

const id = 'loft0.example';
const pick = (record, ...fields) => fields.map(field => record[field]);

test('a save claims a match, and giving it back frees it and leaves no activity', async () => {
    const owner = await scoutingTeam(lofts(1));
    const seller = await newSeller(owner);
    await seller.call('setScoutStatus', { id, status: 'saved' });
    assert.equal((await allRecords(owner, 'activities')).length, 1);
    for (const status of ['saved', 'hidden', 'new']) {
        await assert.rejects(owner.call('setScoutStatus', { id, status }), /Ben Sheet has already/);
    }

    await seller.call('setScoutStatus', { id, status: 'new' });
    assert.deepEqual(await allRecords(owner, 'activities'), []);
    await owner.call('setScoutStatus', { id, status: 'saved' });
    assert.equal((await owner.get('companies', id)).ownerId, owner.uid);
});

test('hiding a company hides its unclaimed records, and naming it brings those back', async () => {
    const people = ['Found', 'Hidden', 'Saved'].map(name => ({ name }));
    const owner = await scoutingTeam([loft(0, { people })]);
    const statuses = async () => {
        const { contacts, opportunities } = await snapshotOf(owner);
        contacts.sort((a, b) => a.name.localeCompare(b.name));
        return [...contacts, ...opportunities].map(({ status }) => status);
    };
    for (const contact of await allRecords(owner, 'contacts')) {
        if (contact.name !== 'Found') {
            const status = contact.name.toLowerCase();
            await owner.call('setScoutStatus', { type: 'contact', id: contact.id, status });
        }
    }

    await owner.call('setScoutStatus', { id, status: 'hidden' });
    assert.deepEqual(await statuses(), ['hidden', 'hidden', 'saved', 'hidden']);
    await owner.call('nameAccount', { id });
    assert.deepEqual(await statuses(), ['new', 'hidden', 'saved', 'new']);
    await assert.rejects(owner.call('setScoutStatus', { id, status: 'hidden' }), /named account/);
});

test('only a recent funding, hiring or tech signal without an open deal is a suggestion', async t => {
    const signal = (title, days) => ({
        signals: [{ title, publishedAt: Date.now() - days * DAY_MS }],
    });
    const owner = await scoutingTeam([
        loft(0),
        loft(1, signal('We are hiring', 89)),
        loft(2, signal('We are hiring', 91)),
        loft(3, signal('Wins a regatta', 1)),
    ]);
    const suggested = async () =>
        (await allRecords(owner, 'opportunities')).filter(deal => deal.stage === null);
    const names = async () => (await suggested()).map(({ name }) => name).sort();
    assert.deepEqual(await names(), ['Hiring at Loft 1', 'New funding at Loft 0']);

    await addDeal(owner, await owner.get('companies', id), { name: 'Mainsails' });
    const stale = (await suggested()).find(deal => deal.companyId === id);
    await assert.rejects(
        owner.call('setScoutStatus', { type: 'opportunity', id: stale.id, status: 'saved' }),
        /already has an open deal/,
    );
    await owner.call('refreshCompany', { id, dealsOnly: true });
    assert.deepEqual(await names(), ['Hiring at Loft 1']);
    const { mock } = t.mock.method(owner.db, 'runTransaction');
    await owner.call('refreshCompany', { id: 'loft2.example', dealsOnly: true });
    assert.equal(mock.callCount(), 0);

    await expireSuggestions({ db: owner.db, logger: console, now: () => Date.now() + 2 * DAY_MS });
    assert.deepEqual(await names(), []);
});

test('saving a suggestion puts it in Qualify for good, unless it is undone untouched', async () => {
    const owner = await scoutingTeam(lofts(1));
    const [suggestion] = await allRecords(owner, 'opportunities');
    const setStatus = async status => {
        await owner.call('setScoutStatus', { type: 'opportunity', id: suggestion.id, status });
        return pick(await owner.get('opportunities', suggestion.id), 'ownerId', 'stage', 'open');
    };
    assert.deepEqual(await setStatus('saved'), [owner.uid, 'qualify', true]);
    assert.deepEqual(await setStatus('new'), [null, null, false]);

    await setStatus('saved');
    await owner
        .ref('opportunities', suggestion.id)
        .update({ amount: 5, updatedAt: Date.now() + 1 });
    await assert.rejects(setStatus('new'), /has been worked on/);
    await expireSuggestions({ db: owner.db, logger: console, now: () => Date.now() + 99 * DAY_MS });
    await owner.call('refreshCompany', { id });
    assert.deepEqual(
        (await allRecords(owner, 'opportunities')).map(({ amount }) => amount),
        [5],
    );
});

test('a company added by hand is named, and takes what the directory knows', async () => {
    const owner = await scoutingTeam([loft(0, { industry: 'Masts', region: 'Peru' })]);
    const typed = { name: 'My Loft', domain: 'https://www.Loft0.example/about?x=1' };
    assert.deepEqual(await owner.call('addCompany', typed), { id, outcome: 'filled' });
    const { companies, contacts, signals } = await snapshotOf(owner);
    assert.deepEqual(pick(companies[0], 'name', 'industry', 'matchScore', 'named', 'ownerId'), [
        'My Loft',
        'Masts',
        30,
        true,
        owner.uid,
    ]);
    assert.deepEqual([contacts[0].companyName, signals[0].kind], ['My Loft', 'funding']);
});

test('an edited company is rescored, and its records take its new name', async () => {
    const owner = await scoutingTeam(lofts(1));
    await owner.ref('companies', id).update({ name: 'Luff', region: 'Peru' });
    await owner.call('refreshCompany', { id });
    const { contacts, opportunities, signals } = await snapshotOf(owner);
    assert.deepEqual(
        [...contacts, ...opportunities, ...signals].map(each =>
            pick(each, 'companyName', 'matchScore'),
        ),
        [
            ['Luff', 70],
            ['Luff', 70],
            ['Luff', undefined],
        ],
    );
});

test('two sellers who add one domain at once get one record', async () => {
    const owner = await scoutingTeam([], { icp: null });
    const sellers = [owner, await newSeller(owner)];
    const answers = await Promise.all([
        sellers[0].call('addCompany', { name: 'Acme', domain: 'acme.example' }),
        sellers[1].call('addCompany', { name: 'ACME Inc', domain: 'www.acme.example/' }),
    ]);
    const outcomes = answers.map(({ outcome }) => outcome);
    const companies = await allRecords(owner, 'companies');
    assert.deepEqual(
        companies.map(({ ownerId }) => ownerId),
        [sellers[outcomes.indexOf('added')].uid],
    );
    assert.deepEqual(outcomes.sort(), ['added', 'existing']);
});

test('files of people and signals reach a team once, and report rows with no company', async () => {
    const owner = await scoutingTeam([
        loft(0),
        loft(1, { name: 'Twin' }),
        loft(2, { name: 'Twin' }),
    ]);
    await addContact(owner, await owner.get('companies', id), {
        name: 'O. Dahl',
        email: 'Ola@loft0.example',
    });
    const strangers = [
        { companyName: 'Twin', name: 'Which One' },
        { domain: 'other.example', companyName: 'Loft 0', name: 'Namesake’s Buyer' },
    ];
    const people = [
        { domain: `www.${id}`, name: 'Ines Berg', title: '', phone: '+47 555 01' },
        { domain: id, name: 'Ola Dahl', email: 'ola@loft0.example' },
        { companyName: 'loft 0', name: 'Kari Moe', title: 'CFO' },
    ];
    for (let round = 0; round < 2; round += 1) {
        assert.deepEqual(await addDirectoryPeople(owner, [...people, ...strangers]), {
            added: 3,
            unknown: strangers,
            overflow: [],
        });
        await addDirectorySignals(owner, [
            { domain: id, title: 'Loft 0 is hiring', url: 'file:///x' },
        ]);
        await writeDirectory(owner, [
            { name: 'Loft 0', domain: id, industry: '', employees: null },
        ]);
        await match(owner);
    }

    const { companies, contacts, signals, opportunities } = await snapshotOf(owner);
    const at = (records, ...fields) =>
        records
            .filter(each => each.companyId === id)
            .map(each => pick(each, ...fields))
            .sort();
    assert.equal(companies[0].matchScore, 90);
    assert.deepEqual(at(contacts, 'name', 'title', 'phone'), [
        ['Ines Berg', 'VP Operations', '+47 555 01'],
        ['Kari Moe', 'CFO', ''],
        ['O. Dahl', '', ''],
    ]);
    assert.deepEqual(at(signals, 'kind', 'url'), [
        ['funding', `https://${id}/seed`],
        ['hiring', null],
    ]);
    assert.deepEqual(at(opportunities, 'name'), [['Hiring at Loft 0']]);
});

test('people gain and lose a persona as the team’s personas change', async () => {
    const owner = await scoutingTeam(lofts(1));
    const assigned = async () => {
        await startJob(owner, 'assignPersonas');
        await runJobs(owner);
        return (await allRecords(owner, 'contacts'))[0].personaId;
    };
    await addRecord(owner, 'personas', { id: 'ops', title: 'VP of Ops', seniority: 'vp' });
    assert.equal(await assigned(), 'ops');
    await owner.call('deleteRecord', { collection: 'personas', id: 'ops' });
    assert.equal(await assigned(), null);
});

test('the ICP form is offered what occurs in the directory and the team’s own lists', async () => {
    const owner = await scoutingTeam([
        ...lofts(2, { region: 'NO' }),
        loft(2, { industry: 'Oars' }),
    ]);
    await writeDirectory(owner, [loft(2, { industry: 'sails', region: 'Bergen, Norway' })]);
    await addCompany(owner, { name: 'Own', industry: 'Masts', region: 'Wilmington, DE' });
    const { industries, regions, directorySize } = await owner.call('getIcpChoices');
    assert.deepEqual([industries, regions[0], directorySize], [['Sails', 'Masts'], 'Norway', 3]);
    assert.deepEqual(
        ['Nordics', 'United States', 'Delaware', 'Germany'].map(name => regions.includes(name)),
        [true, true, true, false],
    );
});
