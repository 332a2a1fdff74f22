import assert from 'node:assert/strict';
import { test } from 'node:test';
import { companyCopies } from '@tackline/domain';
import { assertCommitsFit, assertWritesFit, crowd, storedSize } from './commitSizes.js';
import { loft, lofts, scoutingTeam } from './scoutWorld.js';
import { addCompany, allRecords, runJobs } from '../support/world.js';

test('a company with hundreds of people is copied and deleted in commits that Firestore takes', async () => {
    const owner = await scoutingTeam([loft(0, { people: crowd(220) })], { icp: null });
    const { id } = await owner.call('addCompany', { name: 'Loft 0', domain: 'loft0.example' });
    await runJobs(owner);
    const contacts = await assertWritesFit(owner, 'contacts');
    assert.equal(contacts.length, 220);

    await owner.call('deleteRecord', { collection: 'companies', id });
    const sizes = new Map(contacts.map(each => [each.id, storedSize(each)]));
    const { docs } = await owner.collection('tombstones').get();
    assertCommitsFit(docs.map(each => [each, sizes.get(each.get('recordId')) ?? 0]));
    assert.deepEqual(await allRecords(owner, 'contacts'), []);
});

test('a directory with long descriptions loads in commits that Firestore takes', async () => {
    const description = Array.from({ length: 800 }, (unused, word) => `w${word}`).join(' ');
    await assertWritesFit(
        await scoutingTeam(lofts(70, { description }), { icp: null }),
        'directory',
    );
});

test('a new name reaches more contacts than one transaction reads', async () => {
    const owner = await scoutingTeam([], { icp: null });
    const company = await addCompany(owner, { name: 'A' });
    const batch = owner.db.batch();
    for (let number = 0; number < 1510; number += 1) {
        batch.set(owner.collection('contacts').doc(), companyCopies(company));
    }
    await batch.commit();
    await owner.call('refreshCompany', company);
    assert.deepEqual(await allRecords(owner, 'jobs'), []);

    await owner.ref('companies', company.id).update({ name: 'B' });
    await owner.call('refreshCompany', company);
    await runJobs(owner);
    const renamed = await owner
        .collection('contacts')
        .where('companyName', '==', 'B')
        .count()
        .get();
    assert.equal(renamed.data().count, 1510);
});
