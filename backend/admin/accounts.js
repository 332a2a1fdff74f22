import * as v from 'valibot';
import { DAY_MS, dayOf, emailKey, idField, PLAN_STATUSES } from '@tackline/domain';
import { applyPlan } from '../src/accounts/plans.js';
import { carryOutTicket, openTickets, withdrawTicket } from '../src/accounts/tickets.js';
import { parseInput } from '../src/core/callable.js';
import { Refusal } from '../src/core/Refusal.js';

const planArguments = v.tuple([
    idField('Name a team by its id or by a member’s address.'),
    v.picklist(PLAN_STATUSES, `The plan must be one of: ${PLAN_STATUSES.join(', ')}.`),
    v.pipe(
        v.optional(v.string(), '14'),
        v.regex(/^[1-9]\d{0,2}$/, 'A trial lasts from 1 to 999 days.'),
        v.transform(Number),
    ),
]);

const ticketArguments = v.tuple([v.pipe(idField('Name a ticket.'), v.toUpperCase())]);

const teamIdOf = async ({ db }, team) => {
    if (!team.includes('@')) {
        return team;
    }
    const { docs } = await db.collection('users').where('email', '==', emailKey(team)).get();
    if (docs.length === 0) {
        throw new Refusal('not-found', `No account has the address ${team}.`);
    }
    return docs[0].get('teamId');
};

const ticketCommand = (about, act, outcome) => ({
    usage: 'TICKET',
    about,
    run: async (services, args, print) => {
        const [id] = parseInput(ticketArguments, args);
        await act(services, id);
        print(`Ticket ${id} is ${outcome}.`);
    },
});

export default {
    'set-plan': {
        usage: `TEAM_ID|EMAIL ${PLAN_STATUSES.join('|')} [TRIAL_DAYS]`,
        about: 'Sets a team’s plan. A trial lasts 14 days unless told otherwise.',
        run: async (services, args, print) => {
            const [team, status, days] = parseInput(planArguments, args);
            const teamId = await teamIdOf(services, team);
            const occurredAt = services.now();
            const trialEndsAt = occurredAt + days * DAY_MS;
            if (!(await applyPlan(services, { teamId, status, trialEndsAt, occurredAt }))) {
                throw new Refusal('aborted', 'The web platform has sent a newer change.');
            }
            const until = status === 'trial' ? ` until ${dayOf(trialEndsAt, 'UTC')}` : '';
            print(`Team ${teamId}: ${status}${until}.`);
        },
    },
    'list-tickets': {
        usage: '',
        about: 'Lists the open deletion requests, oldest first.',
        run: async (services, args, print) => {
            const lines = (await openTickets(services)).map(
                ({ id, createdAt, email }) => `${id}  ${dayOf(createdAt, 'UTC')}  ${email}`,
            );
            print(lines.join('\n') || 'No open tickets.');
        },
    },
    'erase-ticket': ticketCommand(
        'Erases the person who asked in this ticket. It cannot be undone.',
        carryOutTicket,
        'carried out',
    ),
    'withdraw-ticket': ticketCommand(
        'Drops a deletion request and keeps the account.',
        withdrawTicket,
        'withdrawn',
    ),
};
