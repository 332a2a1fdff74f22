import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { isPlanLive } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';

/** A plan as it is stored, on a team and on each of its members' user records. */
export const storedPlan = ({ subscriptionStatus, trialEndsAt }) => ({
    subscriptionStatus,
    trialEndsAt: subscriptionStatus === 'trial' ? Timestamp.fromMillis(trialEndsAt) : null,
});

/**
 * Sets a team's plan and copies it to its members, whose records the rules read. An event that is
 * older than the last one applied changes nothing. Gives whether it was applied.
 */
export const writePlan = async (
    { db },
    transaction,
    { teamId, status, trialEndsAt, occurredAt },
) => {
    const team = await transaction.get(db.collection('teams').doc(teamId));
    if (!team.exists) {
        throw new Refusal('not-found', `There is no team ${teamId}.`);
    }
    if (occurredAt < (team.get('planChangedAt') ?? 0)) {
        return false;
    }
    const users = await transaction.get(db.collection('users').where('teamId', '==', teamId));
    const plan = {
        ...storedPlan({ subscriptionStatus: status, trialEndsAt }),
        syncedAt: FieldValue.serverTimestamp(),
    };
    transaction.update(team.ref, { ...plan, planChangedAt: occurredAt });
    users.docs.forEach(user => transaction.update(user.ref, plan));
    return true;
};

export const applyPlan = (services, change) =>
    services.db.runTransaction(transaction => writePlan(services, transaction, change));

/** Also gives the team, and the server's time, from which the phone corrects its own clock. */
export const getSubscription = {
    access: 'account',
    run: ({ user, now }) => ({
        subscriptionStatus: isPlanLive(user, now()) ? user.subscriptionStatus : 'expired',
        trialEndsAt: user.trialEndsAt ?? null,
        teamId: user.teamId,
        serverTime: now(),
    }),
};
