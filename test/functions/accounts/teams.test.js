import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@tackline/domain';
import { uploadFile } from '../../../dev/seed/files.js';
import {
    addCompany,
    addDeal,
    addRecord,
    allRecords,
    newLogin,
    newOwner,
    newSeller,
    runJobs,
    setPlan,
} from '../../support/world.js';
import { accountWorld, dumpDatabase } from './world.js';

const withTeam = async details => {
    const world = accountWorld();
    const owner = await newOwner(world.services, details);
    const invite = async ({ email }) => {
        await owner.call('inviteMember', { email });
        return { name: 'Ben Sheet', inviteCode: world.codeFor(email) };
    };
    return { ...world, owner, invite };
};

test('an invite makes a verified seller on the team’s plan, who skips onboarding', async () => {
    const { services, owner, invite, register } = await withTeam({ plan: 'trial' });
    const [person, stranger] = await Promise.all([register(), register()]);
    const details = await invite(person);
    const stored = [
        ...(await dumpDatabase(services.db)),
        JSON.stringify(await owner.call('listInvites')),
    ];
    assert.ok(!stored.join().replaceAll('-', '').includes(details.inviteCode.replaceAll('-', '')));

    await assert.rejects(stranger.call('completeSignUp', details), /for another address/);
    await person.call('completeSignUp', details);
    const user = await person.user();
    assert.deepEqual(
        [user.teamId, user.role, user.subscriptionStatus],
        [owner.teamId, 'seller', 'trial'],
    );
    assert.equal(user.trialEndsAt.toMillis(), owner.user.trialEndsAt);
    assert.ok(user.onboardedAt && (await services.auth.getUser(person.uid)).emailVerified);

    await owner.call('removeMember', { memberId: person.uid, heirId: owner.uid });
    await assert.rejects(person.call('joinTeam', details), /wrong, used or expired/);
});

test('a matching address alone joins nobody', async () => {
    const { owner, invite, register } = await withTeam();
    const person = await register();
    const details = await invite(person);
    const { teamId } = await person.call('completeSignUp', {
        name: 'Ben',
        companyName: 'Keelworks',
    });
    assert.notEqual(teamId, owner.teamId);
    assert.deepEqual(await person.call('joinTeam', details), { teamId: owner.teamId });
});

test('a replaced, cancelled or expired invite is dead, and guesses are limited', async () => {
    const { owner, invite, register, wait } = await withTeam();
    wait(DAY_MS - (Date.now() % DAY_MS));
    const person = await register();
    const isDead = details =>
        assert.rejects(person.call('completeSignUp', details), /wrong, used or expired/);

    const replaced = await invite(person);
    const cancelled = await invite(person);
    await isDead(replaced);
    await owner.call('cancelInvite', (await owner.call('listInvites'))[0]);
    await isDead(cancelled);
    const expired = await invite(person);
    wait(7 * DAY_MS);
    await Promise.all(Array.from({ length: 10 }, () => isDead(expired)));
    await assert.rejects(person.call('completeSignUp', await invite(person)), /Too many tries/);
});

test('an unverified owner cannot invite, nor anyone invite a member', async () => {
    const { services, owner, register } = await withTeam();
    await assert.rejects(owner.call('inviteMember', owner.user), /already on the team/);
    const person = await register();
    const { teamId } = await person.call('completeSignUp', {
        name: 'Noa',
        companyName: 'Reefline',
    });
    await setPlan(services, teamId, 'active');
    await assert.rejects(person.call('inviteMember', newLogin()), /Confirm your own address/);
});

test('an owner hands the team over before leaving it, and their records stay', async () => {
    const { services, invite } = await withTeam();
    const leaver = await newOwner(services);
    const successor = await newSeller(leaver);
    const company = await addCompany(leaver, { name: 'Acme' });
    const details = await invite(leaver);

    await setPlan(services, leaver.teamId, 'expired');
    await assert.rejects(leaver.call('joinTeam', details), /Renew its plan/);
    await setPlan(services, leaver.teamId, 'active');
    await assert.rejects(leaver.call('joinTeam', details), /Hand the team over/);
    await assert.rejects(
        leaver.call('removeMember', { memberId: leaver.uid, heirId: successor.uid }),
        /Hand the team over/,
    );
    await leaver.call('handOverTeam', { memberId: successor.uid });
    await assert.rejects(leaver.call('listInvites'), { code: 'permission-denied' });
    await leaver.call('joinTeam', details);
    await runJobs(successor);

    assert.equal((await successor.find('teams', successor.teamId)).ownerId, successor.uid);
    assert.deepEqual(
        (await allRecords(successor, 'members')).map(({ id, role }) => [id, role]),
        [[successor.uid, 'owner']],
    );
    assert.equal((await successor.find('companies', company.id)).ownerId, successor.uid);
});

test('someone who left a team of their own finds it again when removed', async () => {
    const { services, owner, invite } = await withTeam();
    const person = await newOwner(services, { plan: 'expired' });
    const company = await addCompany(person, { name: 'Acme' });
    await person.call('joinTeam', await invite(person));
    await owner.call('removeMember', { memberId: person.uid, heirId: owner.uid });
    await runJobs(owner);
    const user = await person.find('users', person.uid);
    assert.deepEqual(
        [user.teamId, user.role, user.subscriptionStatus],
        [person.teamId, 'owner', 'expired'],
    );
    assert.equal((await person.find('companies', company.id)).ownerId, person.uid);
});

test('reassigning moves the right to write, and tells the old owner’s phone', async () => {
    const { owner } = await withTeam();
    const seller = await newSeller(owner);
    const { id } = await addDeal(seller, await addCompany(seller, { name: 'Acme' }), {
        name: 'Pilot',
    });
    const deal = { collection: 'opportunities', id };
    await owner.call('reassignRecord', { ...deal, ownerId: owner.uid });

    const [tombstone] = await allRecords(owner, 'tombstones');
    assert.deepEqual(
        [tombstone.recordId, tombstone.ownerId, tombstone.cause],
        [id, seller.uid, 'reassigned'],
    );
    assert.equal((await allRecords(owner, 'activities'))[0].detail, 'to Ada Keel');
    await assert.rejects(seller.call('deleteRecord', deal), { code: 'permission-denied' });
    await owner.call('deleteRecord', deal);
});

test('removal ends access at once, and the chosen heir gets every record', async () => {
    const { owner } = await withTeam();
    const [leaver, heir] = await Promise.all([newSeller(owner), newSeller(owner)]);
    const company = await addCompany(leaver, { name: 'Acme' });
    const batch = owner.db.batch();
    for (let count = 0; count < 450; count += 1) {
        batch.set(leaver.collection('notes').doc(), leaver.newRecord('notes', { text: 'Called' }));
    }
    await batch.commit();
    const chat = await addRecord(leaver, 'conversations', { title: 'Prep' });
    await addRecord(leaver, `conversations/${chat.id}/messages`, { text: 'Hello' });

    await assert.rejects(
        owner.call('removeMember', { memberId: leaver.uid, heirId: leaver.uid }),
        /who stays/,
    );
    await owner.call('removeMember', { memberId: leaver.uid, heirId: heir.uid });
    await assert.rejects(leaver.call('deleteRecord', { collection: 'companies', id: company.id }), {
        code: 'permission-denied',
    });

    assert.deepEqual(
        (await runJobs(owner)).map(job => job.state),
        ['done'],
    );
    const records = [
        ...(await allRecords(owner, 'notes')),
        ...(await allRecords(owner, 'companies')),
    ];
    assert.equal(records.filter(record => record.ownerId === heir.uid).length, 451);
    assert.deepEqual(await dumpDatabase(leaver.ref('users', leaver.uid)), []);
});

test('a leaver’s records are handed over while the file store is down', async t => {
    const { services, owner } = await withTeam();
    const leaver = await newSeller(owner);
    const { id } = await addCompany(leaver, { name: 'Acme' });
    await leaver.call('startUpload', { extension: 'txt', size: 5 });
    t.mock.method(services.files, 'remove', () => Promise.reject(new Error('Down')));
    t.mock.method(services.logger, 'error', () => {});

    await owner.call('removeMember', { memberId: leaver.uid, heirId: owner.uid });
    await runJobs(owner);
    assert.equal((await owner.get('companies', id)).ownerId, owner.uid);
});

test('leaving one team spares what the person has uploaded in the next', async () => {
    const { services, invite } = await withTeam();
    const former = await newOwner(services);
    const mover = await newSeller(former);
    await mover.call('joinTeam', await invite(mover));
    const key = await uploadFile(mover, 'list.csv', Buffer.from('Name'));
    await runJobs(former);
    assert.ok((await mover.call('getFileUrl', { key })).url);
});
