import {
    activityAbout,
    addDays,
    DAY_MS,
    dayOf,
    HOUR_MS,
    isClosedStage,
    MINUTE_MS,
    OPEN_STAGES,
    STAGE_LABELS,
    STAGES,
} from '@tackline/domain';
import { addDeal, addRecord } from './records.js';

const DEAL_NAMES = [
    'Shipment Radar rollout',
    'Dock Planner pilot',
    'Carrier visibility',
    'Peak season tracking',
    'Network-wide licence',
    'Cold chain alerts',
    'Yard scheduling',
    'Customer ETA portal',
    'Inbound freight control',
    'Second site expansion',
    'Detention fee audit',
    'Last-mile tracking',
    'Port arrival alerts',
    'Three-depot pilot',
    'Retail delivery windows',
    'Annual renewal',
    'Supplier scorecards',
];
const STAGE_MIX = [...STAGES, ...OPEN_STAGES];
const NEXT_STEPS = {
    qualify: ['Book a discovery call', 'Confirm who owns the budget'],
    discover: ['Walk the main depot', 'Map their carrier list'],
    propose: ['Review the proposal together', 'Send the pilot plan'],
    negotiate: ['Answer the security review', 'Agree on payment terms'],
};
const NOTES = {
    qualify:
        'They track loads in a spreadsheet, and two people spend their mornings on status calls. Budget opens next quarter.',
    discover:
        'About one delivery in eight is late, mostly with regional carriers. Operations wants a single view before the peak.',
    propose:
        'They liked the pilot scope. Finance asked for a payback estimate based on last year’s detention fees.',
    negotiate:
        'Procurement wants 10% off for a two-year term. Legal has only the data processing terms left.',
    closed_won: 'Signed for twelve months. The kick-off is with their depot managers.',
    closed_lost:
        'They stay with their current vendor for now. Worth a call two months before that contract ends.',
};
const LOST_REASONS = ['Chose a competitor', 'Bad timing'];

/** `turn` counts a seller's deals. It gives each seller every stage and every kind of risk. */
const dealFor = ({ random, today, timeZone }, { company, contacts }, turn) => {
    const stage = STAGE_MIX[turn % STAGE_MIX.length];
    const age = turn % 8 === 6 ? random.between(16, 30) * DAY_MS : random.between(2, 200) * HOUR_MS;
    const movedAt = Date.now() - (turn === 4 ? random.between(20, 200) * MINUTE_MS : age);
    const common = {
        stage,
        amount: random.between(16, 280) * 50_000,
        currency: company.region === 'Germany' ? 'EUR' : 'USD',
        contactIds: contacts.slice(0, turn === 9 ? 1 : 2).map(contact => contact.id),
        createdAt: movedAt - random.between(5, 40) * DAY_MS,
        updatedAt: movedAt,
    };
    if (isClosedStage(stage)) {
        const lostReason = stage === 'closed_lost' ? random.pick(LOST_REASONS) : '';
        return { ...common, closeDate: dayOf(movedAt, timeZone), closedAt: movedAt, lostReason };
    }
    const daysLeft = (3 - STAGES.indexOf(stage)) * 22 + random.between(6, 45);
    return {
        ...common,
        closeDate: addDays(today, turn === 8 ? -4 : daysLeft),
        ...(turn !== 10 && {
            nextStep: random.pick(NEXT_STEPS[stage]),
            nextStepDate: addDays(today, { 2: 0, 7: -2 }[turn] ?? random.between(1, 9)),
        }),
    };
};

const seedDeal = async (world, account, index) => {
    const { person, company } = account;
    const turn = world.accounts.slice(0, index).filter(other => other.person === person).length;
    const deal = await addDeal(person, company, {
        name: DEAL_NAMES[index % DEAL_NAMES.length],
        ...dealFor(world, account, turn),
    });
    const batch = person.db.batch();
    person.logActivity(batch, {
        ...activityAbout('moved', 'opportunity', deal, `to ${STAGE_LABELS[deal.stage]}`),
        createdAt: deal.updatedAt,
    });
    await Promise.all([
        batch.commit(),
        addRecord(person, 'notes', {
            targetType: 'opportunity',
            targetId: deal.id,
            companyId: company.id,
            text: NOTES[deal.stage],
            createdAt: deal.updatedAt,
            updatedAt: deal.updatedAt,
        }),
    ]);
    return deal;
};

export const seedPipeline = async world => ({
    deals: await Promise.all(
        world.accounts.slice(0, -3).map((account, index) => seedDeal(world, account, index)),
    ),
});
