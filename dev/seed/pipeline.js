import {
    activityAbout,
    addDays,
    HOUR_MS,
    isClosedStage,
    STAGE_LABELS,
    STAGES,
} from '@tackline/domain';
import { addDeal } from './records.js';

const DEAL_NAMES = [
    'Shipment Radar rollout',
    'Dock Planner pilot',
    'Carrier visibility',
    'Peak season tracking',
    'Network-wide licence',
];
const STAGE_MIX = [...STAGES.slice(0, 4), ...STAGES];

export const seedPipeline = async ({ random, today, accounts }) => ({
    deals: await Promise.all(
        accounts.slice(0, -3).map(async ({ person, company, contacts }, index) => {
            const stage = STAGE_MIX[index % STAGE_MIX.length];
            const movedAt = Date.now() - random.between(1, 400) * HOUR_MS;
            const deal = await addDeal(person, company, {
                name: random.pick(DEAL_NAMES),
                amount: random.between(8, 140) * 100_000,
                stage,
                closeDate: addDays(today, isClosedStage(stage) ? -17 : random.between(-4, 80)),
                closedAt: isClosedStage(stage) ? movedAt : null,
                contactIds: contacts.map(contact => contact.id),
                updatedAt: movedAt,
            });
            const batch = person.db.batch();
            person.logActivity(batch, {
                ...activityAbout('moved', 'opportunity', deal, `to ${STAGE_LABELS[stage]}`),
                createdAt: movedAt,
            });
            await batch.commit();
            return deal;
        }),
    ),
});
