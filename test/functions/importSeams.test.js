import assert from 'node:assert/strict';
import { test } from 'node:test';
import { scoutDealsQuery } from '@tackline/domain';
import { importRecords } from '../../backend/src/transfer/importing/importJob.js';
import { assertWritesFit, crowd } from './commitSizes.js';
import { loft, scoutingTeam, snapshotOf } from './scoutWorld.js';
import { addCadence, enrol, setPostalAddress } from '../support/outreach.js';
import { csvOf } from '../support/transfer.js';
import { importFile, resultOfJob, startImportOf } from '../support/transferJobs.js';
import {
    addCompany,
    addContact,
    allRecords,
    isolatedServices,
    newOwner,
    newSeller,
} from '../support/world.js';

const services = isolatedServices();

/** Starts an import and runs its first slice, which plans it. Gives the function that finishes it. */
const planned = async (person, ...file) => {
    const job = await startImportOf(person, ...file);
    const plan = await importRecords(person, await person.get('jobs', job.id));
    await person.ref('jobs', job.id).update(plan);
    return () => resultOfJob(person, job);
};

test('rows with long texts are written in commits that Firestore takes', async () => {
    const owner = await newOwner(isolatedServices());
    const lines = crowd(200).map(
        ({ name, email, title }) => `${name},${email},"${title}",Hanseatic Rigging Works`,
    );
    await importFile(owner, 'contacts', csvOf('Name,Email,Job title,Company', ...lines));
    assert.equal((await assertWritesFit(owner, 'contacts')).length, 200);
});

test('a hidden match that an import claims gets its people and its suggestion back', async () => {
    const owner = await scoutingTeam([loft(0)]);
    await owner.call('setScoutStatus', { id: 'loft0.example', status: 'hidden' });
    await importFile(owner, 'companies', csvOf('Name,Website', 'Loft 0,loft0.example'));
    const { contacts, opportunities } = await snapshotOf(owner);
    assert.deepEqual(
        [...contacts, ...opportunities].map(({ status }) => status),
        ['new', 'new'],
    );
});

test('a named account takes what the directory knows, as one added by hand does', async () => {
    const owner = await scoutingTeam([loft(0), loft(1)], { icp: null });
    const file = csvOf(
        'Website,Employees,Named account',
        'loft0.example,7,Yes',
        'loft1.example,,No',
    );
    await importFile(owner, 'companies', file);
    const { companies, contacts, signals } = await snapshotOf(owner);
    assert.deepEqual(
        companies.map(({ name, industry, employees }) => [name, industry, employees]),
        [
            ['Loft 0', 'Sails', 7],
            ['loft1.example', '', null],
        ],
    );
    assert.deepEqual(
        [...contacts, ...signals].map(each => each.companyName),
        ['Loft 0', 'Loft 0'],
    );
    assert.deepEqual((await importFile(owner, 'companies', file)).counts, [0, 0, 2, 0]);
});

test('a deal that arrives closed with no date is not among Scout’s open ones', async () => {
    const owner = await newOwner(services);
    await importFile(owner, 'opportunities', csvOf('Deal,Stage', 'Refit,Won', 'Survey,Proposal'));
    const listed = await owner.list(scoutDealsQuery({ statuses: ['saved'], closedAt: null }));
    assert.deepEqual(
        listed.map(({ name }) => name),
        ['Survey'],
    );
});

test('a company or a contact that is deleted during an import is not pointed to', async () => {
    const owner = await newOwner(services);
    const [acme, gone] = await Promise.all(
        ['Acme', 'Gone'].map(name => addCompany(owner, { name })),
    );
    const ines = await addContact(owner, acme, { name: 'Ines Berg' });
    const file = csvOf('Deal,Company,Contact', 'Refit,Acme,Ines Berg', 'Survey,Gone,');
    const finish = await planned(owner, 'opportunities', file);
    await owner.call('deleteRecord', { collection: 'contacts', id: ines.id });
    await owner.call('deleteRecord', { collection: 'companies', id: gone.id });

    assert.match((await finish()).problems[0].message, /deleted during the import/);
    assert.deepEqual(
        (await allRecords(owner, 'opportunities')).map(({ name, contactIds }) => [
            name,
            contactIds,
        ]),
        [['Refit', []]],
    );
});

test('no row goes to a teammate who is removed while its step is under way', async () => {
    const read = async key => {
        if (key.includes('/steps/')) {
            await owner.call('removeMember', { memberId: seller.uid, heirId: owner.uid });
        }
        return services.files.read(key);
    };
    const owner = await newOwner(isolatedServices({ files: { ...services.files, read } }));
    const seller = await newSeller(owner);
    await importFile(owner, 'companies', csvOf('Company,Owner', 'Acme,Ben'), {
        owners: { ben: seller.uid },
    });
    assert.equal((await allRecords(owner, 'companies'))[0].ownerId, owner.uid);
});

test('an opt-out ends the person’s cadence, also when its row has no address', async () => {
    const owner = await newOwner(services);
    const acme = await addCompany(owner, { name: 'Acme' });
    const ines = await addContact(owner, acme, { name: 'Ines Berg', email: 'ines@acme.example' });
    await setPostalAddress(owner);
    const { id } = await enrol(owner, await addCadence(owner), ines);

    await importFile(owner, 'contacts', csvOf('Name,Company,Email Opt Out', 'Ines Berg,Acme,true'));
    assert.equal((await allRecords(owner, 'suppressions'))[0].email, ines.email);
    assert.equal((await owner.get('enrollments', id)).ending, 'unsubscribed');
});
