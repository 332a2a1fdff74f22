import * as v from 'valibot';
import { idField, recordOf } from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { Refusal } from '../core/Refusal.js';
import { deletionMail, despiteMailFailure, sendAccountMail } from './accountMail.js';
import { erasePerson } from './erasure.js';

const tickets = ({ db }) => db.collection('tickets');

/** Opens the caller's one ticket. `heirId` is whom a team's owner wants to take over. */
export const requestDeletion = {
    access: 'account',
    input: v.object({ heirId: v.nullish(idField(), null) }),
    run: async (context, { heirId }) => {
        const { uid, user } = context;
        if (heirId) {
            await context.get('members', heirId);
        }
        const ref = tickets(context).doc(stableId('deletion', uid).slice(0, 12).toUpperCase());
        const earlier = recordOf(await ref.get());
        await ref.set({
            state: 'open',
            uid,
            email: user.email,
            heirId: user.role === 'owner' ? heirId : null,
            createdAt: earlier?.createdAt ?? context.now(),
        });
        if (!earlier) {
            await despiteMailFailure(
                context,
                sendAccountMail(context, user.email, deletionMail(ref.id)),
            );
        }
        return { ticketId: ref.id };
    },
};

export const openTickets = async services =>
    (await tickets(services).where('state', '==', 'open').get()).docs
        .map(recordOf)
        .sort((a, b) => a.createdAt - b.createdAt);

const openTicket = async (services, id) => {
    const ticket = await tickets(services).doc(id).get();
    if (ticket.get('state') !== 'open') {
        throw new Refusal('not-found', `There is no open ticket ${id}.`);
    }
    return ticket;
};

/** Erases the person. The ticket then keeps only its dates. A cut-off run can be repeated. */
export const carryOutTicket = async (services, id) => {
    const ticket = await openTicket(services, id);
    await erasePerson(services, ticket.data());
    await ticket.ref.set({
        state: 'done',
        createdAt: ticket.get('createdAt'),
        closedAt: services.now(),
    });
};

export const withdrawTicket = async (services, id) => (await openTicket(services, id)).ref.delete();
