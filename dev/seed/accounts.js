import { readFileSync } from 'node:fs';
import { createOwner, createSeller } from './records.js';

export const LOGINS = JSON.parse(readFileSync(new URL('../logins.json', import.meta.url), 'utf8'));

const sign = (person, title) =>
    person
        .ref('users', person.uid)
        .update({ signature: `${person.user.name}\n${title}, Harborlight` });

export const seedAccounts = async ({ services, timeZone }) => {
    const found = (who, name, companyName, options) =>
        createOwner(services, { ...LOGINS[who], name, companyName, timeZone, ...options });
    await found('outsider', 'Olivia Marsh', 'Farshore Supply');
    await found('newcomer', 'Noor Rahman', 'Firstlight', { plan: 'trial', onboarded: false });
    await found('lapsed', 'Leo Brandt', 'Lowtide', { plan: 'expired' });
    const owner = await found('owner', 'Maya Lindqvist', 'Harborlight');
    await owner.ref('teams', owner.teamId).update({
        website: 'harborlight.example',
        industry: 'Software',
        description:
            'Harborlight shows operations teams every shipment on one screen and warns them before it is late.',
        brandVoice: 'Plain and specific. Short sentences, one number per claim, no superlatives.',
        postalAddress: 'Harborlight Inc., 12 Quay Street, Portland, ME 04101',
    });
    await owner.call('inviteMember', { email: 'priya@harborlight.example' });
    const seller = await createSeller(owner, { ...LOGINS.seller, name: 'Jonas Okafor' });
    await Promise.all([sign(owner, 'Head of Sales'), sign(seller, 'Account Executive')]);
    return { owner, seller };
};
