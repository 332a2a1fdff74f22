import { dayOf } from '@tackline/domain';
import { SetupError } from '../stack/ports.js';
import { seedAccounts } from './accounts.js';
import { seedCopilot } from './copilot.js';
import { seedEngage } from './engage.js';
import { seedPipeline } from './pipeline.js';
import { createRandom } from './random.js';
import { seedScout } from './scout.js';
import { seedStudio } from './studio.js';
import { seedTransfer } from './transfer.js';

/** The steps of a round run together. Each takes what earlier rounds gave, and may add to it. */
const ROUNDS = [
    [seedAccounts],
    [seedScout],
    [seedPipeline],
    [seedEngage, seedStudio, seedTransfer],
    [seedCopilot],
];

const marker = services => services.db.doc('devState/seed');

export const isSeeded = async services => {
    const state = (await marker(services).get()).data();
    if (state && !state.finished) {
        throw new SetupError('The last seeding was cut off. Run: npm run dev -- --fresh');
    }
    return Boolean(state);
};

export const seed = async services => {
    await marker(services).set({ finished: false });
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    const world = {
        services,
        random: createRandom(2027),
        timeZone,
        today: dayOf(Date.now(), timeZone),
    };
    for (const steps of ROUNDS) {
        Object.assign(world, ...(await Promise.all(steps.map(step => step(world)))));
    }
    await marker(services).set({ finished: true });
};
