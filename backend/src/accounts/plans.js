import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { isPlanLive } from '@tackline/domain';
import { notFound } from '../core/Refusal.js';

/**
 * Sets a team's plan and copies it to its members, whose records the rules read. An event that is
 * not newer than the last one applied changes nothing. Gives whether it was applied.
 */
export const applyPlan = ({ db }, { teamId, status, trialEndsAt, occurredAt }) =>
    db.runTransaction(async transaction => {
        const team = await transaction.get(db.collection('teams').doc(teamId));
        if (!team.exists) {
            throw notFound();
        }
        if (occurredAt <= (team.get('planChangedAt') ?? 0)) {
            return false;
        }
        const users = await transaction.get(db.collection('users').where('teamId', '==', teamId));
        const plan = {
            subscriptionStatus: status,
            trialEndsAt: status === 'trial' ? Timestamp.fromMillis(trialEndsAt) : null,
            syncedAt: FieldValue.serverTimestamp(),
        };
        transaction.update(team.ref, { ...plan, planChangedAt: occurredAt });
        users.docs.forEach(user => transaction.update(user.ref, plan));
        return true;
    });

/** Also gives the server's time, from which the phone corrects its own clock. */
export const getSubscription = {
    access: 'account',
    run: ({ user, now }) => ({
        subscriptionStatus: isPlanLive(user, now()) ? user.subscriptionStatus : 'expired',
        trialEndsAt: user.trialEndsAt ?? null,
        serverTime: now(),
    }),
};
