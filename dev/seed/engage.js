import {
    addDays,
    cadenceEnrollmentsQuery,
    DAY_MS,
    enrollmentPlan,
    stepDraftId,
} from '@tackline/domain';
import { answerAsProspect } from '../standins/mail/index.js';
import { addRecord } from './records.js';

const stepsOf = (...steps) =>
    steps.map(([dayOffset, subject, text], index) => ({
        id: `step-${index + 1}`,
        dayOffset,
        subject,
        body: `Hi {{firstName|there}},\n\n${text}`,
    }));

const CADENCES = [
    {
        name: 'Late deliveries',
        steps: stepsOf(
            [
                0,
                'Late deliveries at {{company}}',
                'Most operations teams hear of a late load when the customer calls. Shipment Radar shows live arrival times across every carrier, and our customers cut late deliveries by 31%.\n\nWorth twenty minutes next week?',
            ],
            [
                3,
                '',
                'One more figure: planners who use it make about half as many status calls.\n\nWho at {{company}} chases the carriers today?',
            ],
            [8, '', 'I’ll leave it here for now. Shall I check back before peak season?'],
        ),
    },
    {
        name: 'Dock waiting fees',
        steps: stepsOf(
            [
                0,
                'Trucks waiting at {{company}}',
                'Dock Planner books slots from real arrival times, which halves waiting fees.\n\nMay I show you with a week of your own loads?',
            ],
            [
                4,
                '',
                'A pilot takes one site and two weeks. Is there a site where the queue hurts most?',
            ],
        ),
    },
];

/** Per contact: how many days ago they were enrolled, and what came of a first mail. */
const STORIES = [
    {
        daysAgo: 1,
        answer: [
            'reply',
            'Good timing: we lost a retail account over late loads in December. Could you do Thursday at ten? I’d bring our transport manager.',
        ],
    },
    { daysAgo: 5, sent: true },
    { daysAgo: 0 },
    { daysAgo: 0 },
    { daysAgo: 2, answer: ['outOfOffice'] },
    { daysAgo: 4, answer: ['bounce'] },
];

const play = async (person, cadence, { id, stepId }, { daysAgo, sent, answer }, today) => {
    const startDay = addDays(today, -daysAgo);
    const past = { startDay, done: [] };
    if (sent || answer) {
        const draftId = stepDraftId(id, stepId);
        const sentAt = Date.now() - daysAgo * DAY_MS;
        await person.call('sendStep', { enrollmentId: id, draftId });
        await person.ref('drafts', draftId).update({ sentAt, updatedAt: sentAt });
        past.done.push({ id: stepId, dayOffset: 0, day: startDay });
        if (answer) {
            await answerAsProspect((await person.get('drafts', draftId)).messageId, ...answer);
        }
    }
    const plan = enrollmentPlan({ ...past, timeZone: person.user.timeZone }, cadence);
    await person.ref('enrollments', id).update({ ...past, ...plan });
};

const seedSeller = async (person, template, stories, { accounts, today }) => {
    const [undecided, ...contacts] = accounts
        .filter(account => account.person === person)
        .flatMap(account => account.contacts.find(contact => contact.email) ?? []);
    await addRecord(person, 'drafts', {
        to: undecided.email,
        subject: `Next steps for ${undecided.companyName}`,
        body: `Hi ${undecided.name.split(' ')[0]},\n\nThank you for your time on Tuesday. I just wanted to sum up what we heard. Your planners really lose most of a morning to status calls. A pilot on two lanes would show what live arrival times save.\n\nShall we pick the lanes this week?`,
        state: 'draft',
        contactId: undecided.id,
        opportunityId: null,
        companyId: undecided.companyId,
    });

    const cadence = await addRecord(person, 'cadences', template);
    const contactIds = contacts.slice(0, stories.length).map(contact => contact.id);
    await person.call('enrolContacts', { cadenceId: cadence.id, contactIds });
    const enrollments = await person.list(cadenceEnrollmentsQuery({ cadenceId: cadence.id }));
    for (const enrollment of enrollments) {
        await play(
            person,
            cadence,
            enrollment,
            stories[contactIds.indexOf(enrollment.contactId)],
            today,
        );
    }
};

/** Gives the activity about each sent mail that mail's earlier date. */
const dateActivities = async person => {
    const { docs } = await person.collection('activities').where('verb', '==', 'sent').get();
    for (const activity of docs) {
        const { sentAt } = await person.get('drafts', activity.get('targetId'));
        await activity.ref.update({ createdAt: sentAt });
    }
};

export const seedEngage = async world => {
    const { owner, seller } = world;
    await Promise.all([
        seedSeller(owner, CADENCES[0], STORIES, world),
        seedSeller(seller, CADENCES[1], STORIES.slice(0, 3), world),
    ]);
    await Promise.all([owner.call('checkReplies'), dateActivities(owner)]);
};
