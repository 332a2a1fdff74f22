import assert from 'node:assert/strict';
import { addDays, dayOf } from '@tackline/domain';
import { services } from '../support/e2e.js';
import { addCompany, addDeal, eventually, newOwner } from '../support/world.js';

export const inDays = count => addDays(dayOf(Date.now(), 'UTC'), count);

/** A seller with one deal, "Pilot" at Acme, in Propose. `isStored` waits for its fields. */
export const withPilot = async fields => {
    const owner = await newOwner(services);
    const company = await addCompany(owner, { name: 'Acme' });
    const deal = await addDeal(owner, company, { name: 'Pilot', stage: 'propose', ...fields });
    const isStored = wanted =>
        eventually(async () => {
            const stored = await owner.get('opportunities', deal.id);
            assert.deepEqual(stored, { ...stored, ...wanted });
        });
    return { owner, company, deal, isStored };
};

export const openPipeline = async (open, as, options) => {
    const app = await open({ as, ...options });
    await app.tap('Pipeline');
    return app;
};
