import { FieldValue } from 'firebase-admin/firestore';
import { DEFAULT_CURRENCY } from '@tackline/domain';
import { createContext } from '../core/context.js';
import { storedPlan } from './plans.js';

// The writes that put a person on a team. Each joins the caller's transaction.

/** Starts a team that has no plan, and gives it. */
export const foundTeam = (services, transaction, uid, name) => {
    const ref = services.db.collection('teams').doc();
    const team = createContext(services, { uid, teamId: ref.id }).newRecord('teams', {
        name,
        website: '',
        industry: '',
        description: '',
        brandVoice: '',
        postalAddress: '',
        currency: DEFAULT_CURRENCY,
        ...storedPlan({ subscriptionStatus: 'expired' }),
    });
    transaction.create(ref, team);
    return { ...team, id: ref.id };
};

/** Lists the person in the team, and gives the fields that their user record must now have. */
export const seatIn = (services, transaction, team, { id: uid, name, email }) => {
    const { ref, newRecord } = createContext(services, { uid, teamId: team.id });
    const role = team.ownerId === uid ? 'owner' : 'seller';
    transaction.set(ref('members', uid), newRecord('members', { name, email, role }));
    return {
        teamId: team.id,
        companyName: team.name,
        role,
        onboardedAt: role === 'seller' ? services.now() : null,
        ...storedPlan(team),
    };
};

/** Takes a member out of `context`'s team and into another. Their access follows at once. */
export const moveTo = (context, transaction, team, user, fields) => {
    transaction.delete(context.ref('members', user.id));
    transaction.update(
        context.ref('users', user.id),
        context.serverPatch('users', user, {
            ...seatIn(context, transaction, team, user),
            formerTeamIds: FieldValue.arrayUnion(context.teamId),
            ...fields,
        }),
    );
};

export const passTeam = (context, writer, fromId, toId) => {
    const syncedAt = FieldValue.serverTimestamp();
    writer.update(context.ref('teams', context.teamId), { ownerId: toId, syncedAt });
    for (const collection of ['users', 'members']) {
        writer.update(context.ref(collection, fromId), { role: 'seller', syncedAt });
        writer.update(context.ref(collection, toId), { role: 'owner', syncedAt });
    }
};
