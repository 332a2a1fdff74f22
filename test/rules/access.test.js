import { readFileSync } from 'node:fs';
import { after, test } from 'node:test';
import {
    assertFails,
    assertSucceeds,
    initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
    deleteDoc,
    doc,
    getDoc,
    serverTimestamp,
    setLogLevel,
    updateDoc,
} from 'firebase/firestore';
import {
    addCompany,
    addDeal,
    isolatedServices,
    newOwner,
    newSeller,
    setPlan,
} from '../support/world.js';

setLogLevel('silent');
const services = isolatedServices();
const rules = readFileSync(new URL('../../backend/firestore.rules', import.meta.url), 'utf8');
const environment = await initializeTestEnvironment({
    projectId: services.db.projectId,
    firestore: { rules },
});
after(() => environment.cleanup());

const owner = await newOwner(services);
const seller = await newSeller(owner);
const outsider = await newOwner(services);
const company = await addCompany(seller, { name: 'Acme' });
const dealPath = seller.ref(
    'opportunities',
    (await addDeal(seller, company, { name: 'Pilot' })).id,
).path;

const at = (person, path) => doc(environment.authenticatedContext(person.uid).firestore(), path);
const change = (person, path, fields) =>
    updateDoc(at(person, path), { updatedAt: Date.now(), syncedAt: serverTimestamp(), ...fields });

test('only a record’s owner writes it, and no client deletes it', async () => {
    await assertSucceeds(change(seller, dealPath, { amount: 5 }));
    await assertFails(change(owner, dealPath, { amount: 6 }));
    await assertFails(change(seller, dealPath, { amount: -5 }));
    await assertFails(deleteDoc(at(seller, dealPath)));
});

test('roles, plans and scores are the server’s', async () => {
    await assertSucceeds(change(seller, `users/${seller.uid}`, { theme: 'dark' }));
    await assertFails(change(seller, `users/${seller.uid}`, { role: 'owner' }));
    await assertFails(change(owner, `teams/${owner.teamId}`, { subscriptionStatus: 'trial' }));
    await assertFails(change(seller, dealPath, { matchScore: 100 }));
});

test('only members with a live plan read', async () => {
    await assertSucceeds(getDoc(at(owner, dealPath)));
    await assertFails(getDoc(at(outsider, dealPath)));
    await assertFails(getDoc(at(owner, 'directory/acme.example')));
    await setPlan(services, owner.teamId, 'trial', Date.now() - 1);
    await assertFails(getDoc(at(owner, dealPath)));
});
