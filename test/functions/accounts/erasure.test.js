import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { activityAbout, HOUR_MS } from '@tackline/domain';
import commands from '../../../backend/admin/accounts.js';
import { registry } from '../../../backend/src/areas.js';
import { findLogin } from '../../../backend/src/core/logins.js';
import { runJob, startJob } from '../../../backend/src/jobs/runner.js';
import { personalFolder } from '../../../backend/src/studio/uploads.js';
import {
    addCompany,
    addContact,
    addDeal,
    addRecord,
    allRecords,
    eventually,
    newLogin,
    newOwner,
    newSeller,
    runJobs,
} from '../../support/world.js';
import { addCadence, enrol, mailboxAt, setPostalAddress, stepOf } from '../../support/outreach.js';
import { ports } from '../../support/ports.js';
import { accountWorld, dumpDatabase } from './world.js';

const NAME = 'Zinnia Quillfeather';

const admin = async (services, command, ...args) => {
    const lines = [];
    await commands[command].run(services, args, line => lines.push(line));
    return lines.join('\n');
};

/** Leaves the person's mark wherever the app can. */
const work = async person => {
    const company = await addCompany(person, { name: 'Acme' });
    const contact = await addContact(person, company, {
        name: 'Ines Berg',
        email: 'ines@acme.example',
    });
    const deal = await addDeal(person, company, { name: 'Pilot' });
    const scrapped = await addDeal(person, company, { name: 'Scrapped' });
    await person.call('deleteRecord', { collection: 'opportunities', id: scrapped.id });
    const chat = await addRecord(person, 'conversations', { title: 'Prep', userId: person.uid });
    await addRecord(person, `conversations/${chat.id}/messages`, { text: `I am ${NAME}` });
    const batch = person.db.batch();
    person.logActivity(batch, activityAbout('saved', 'contact', contact));
    await batch.commit();
    await setPostalAddress(person);
    await person.ref('users', person.uid).update({ signature: NAME });
    await person.call('connectMailbox', { ...mailboxAt(ports), address: person.email });
    await person.call('sendStep', stepOf(await enrol(person, await addCadence(person), contact)));
    await person.call('resendConfirmation');
    await person.call('startUpload', { extension: 'txt', size: 5 });
    const fileKey = `${personalFolder(person)}export.csv`;
    await person.files.write(fileKey, NAME);
    return { deal, fileKey };
};

const erase = async (services, person, input) => {
    const { ticketId } = await person.call('requestDeletion', input);
    await admin(services, 'erase-ticket', ticketId);
    const marks = [person.uid, person.email, 'Quillfeather'];
    assert.deepEqual(
        (await dumpDatabase(services.db)).filter(line => marks.some(mark => line.includes(mark))),
        [],
    );
    assert.equal(await findLogin(services, { email: person.email }), null);
    await assert.rejects(
        person.call('completeSignUp', { name: NAME, companyName: 'Again' }),
        /deleted/,
    );
};

test('a lapsed user opens one ticket, which an operator can list and withdraw', async () => {
    const { services, mail } = accountWorld();
    const person = await newOwner(services, { plan: 'expired' });
    const { ticketId } = await person.call('requestDeletion');
    await person.call('requestDeletion');
    assert.deepEqual(
        mail.map(({ text }) => text.includes(ticketId)),
        [true],
    );
    assert.match(
        await admin(services, 'list-tickets'),
        new RegExp(`^${ticketId} .* ${person.email}$`),
    );

    await admin(services, 'withdraw-ticket', ticketId.toLowerCase());
    assert.equal(await admin(services, 'list-tickets'), 'No open tickets.');
    await assert.rejects(admin(services, 'erase-ticket', ticketId), /no open ticket/);
    assert.ok(await person.find('users', person.uid));
});

test('nothing of an erased seller remains, and the team keeps their work', async () => {
    const { services } = accountWorld();
    const owner = await newOwner(services);
    const seller = await newSeller(owner, { name: NAME });
    const { deal, fileKey } = await work(seller);
    const given = await addCompany(owner, { name: 'Given' });
    await owner.call('reassignRecord', {
        collection: 'companies',
        id: given.id,
        ownerId: seller.uid,
    });
    await (await newOwner(services)).call('inviteMember', seller.user);

    await erase(services, seller);
    assert.equal(await services.files.read(fileKey), null);
    assert.equal((await owner.find('opportunities', deal.id)).ownerId, owner.uid);
    assert.ok(
        (await allRecords(owner, 'activities')).some(
            ({ actorName }) => actorName === 'A former teammate',
        ),
    );
});

test('nothing of an erased person remains in a team that they had left', async () => {
    const { services } = accountWorld();
    const owner = await newOwner(services);
    const seller = await newSeller(owner, { name: NAME });
    await work(seller);
    await owner.call('removeMember', { memberId: seller.uid, heirId: owner.uid });
    await runJobs(owner);

    await erase(services, seller);
    assert.deepEqual(
        (await allRecords(owner, 'teams')).map(team => team.id),
        [owner.teamId],
    );
});

test('an erased owner’s team goes to the successor that they named', async () => {
    const { services } = accountWorld();
    const owner = await newOwner(services, { name: NAME });
    await newSeller(owner, { name: 'Abe First' });
    const successor = await newSeller(owner);
    const { deal } = await work(owner);

    await erase(services, owner, { heirId: successor.uid });
    assert.equal((await successor.find('opportunities', deal.id)).ownerId, successor.uid);
    assert.deepEqual(await successor.call('listInvites'), []);
});

test('a team goes with its only member', async () => {
    const { services } = accountWorld();
    const owner = await newOwner(services, { name: NAME });
    const { fileKey } = await work(owner);
    await owner.call('inviteMember', newLogin());
    await services.db.collection('feeds').add({ teamId: owner.teamId, companyId: 'acme.example' });

    await erase(services, owner);
    assert.deepEqual(
        (await dumpDatabase(services.db)).filter(line => line.includes(owner.teamId)),
        [],
    );
    assert.equal(await services.files.read(fileKey), null);
});

test('a job that is under way leaves nothing in a team that is erased', async t => {
    const { services, wait } = accountWorld();
    const owner = await newOwner(services, { name: NAME });
    let erasing;
    t.mock.method(registry.jobs, 'match', async (context, job) => {
        erasing = erase(services, owner);
        await eventually(async () => assert.equal(await context.find('jobs', job.id), null));
        await Promise.race([erasing, sleep(1000)]);
        await addCompany(context, { name: 'Late' });
        return { done: true };
    });
    await runJob(services, owner.teamId, await startJob(owner, 'match'));
    wait(HOUR_MS);
    await erasing;
    assert.deepEqual(await allRecords(owner, 'companies'), []);
});
