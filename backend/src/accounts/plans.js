import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { isPlanLive, recordOf } from '@tackline/domain';
import { createContext } from '../core/context.js';
import { Refusal } from '../core/Refusal.js';
import { startJob } from '../jobs/runner.js';

/** A plan as it is stored, on a team and on each of its members' user records. */
export const storedPlan = ({ subscriptionStatus, trialEndsAt }) => ({
    subscriptionStatus,
    trialEndsAt: subscriptionStatus === 'trial' ? Timestamp.fromMillis(trialEndsAt) : null,
});

const ownerOf = (services, team) =>
    createContext(services, { teamId: team.id, uid: team.get('ownerId') });

/** Starts a job for a team's owner, given the team's snapshot: now, or once it has a live plan. */
export const startJobWhenLive = (services, team, type) =>
    isPlanLive(recordOf(team), services.now())
        ? startJob(ownerOf(services, team), type)
        : team.ref.update({ deferredJobs: FieldValue.arrayUnion(type) });

/**
 * Sets a team's plan and copies it to its members, whose records the rules read. An event that is
 * older than the last one applied changes nothing. Gives whether it was applied.
 */
export const writePlan = async (
    services,
    transaction,
    { teamId, status, trialEndsAt, occurredAt },
) => {
    const { db } = services;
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
    const deferred = team.get('deferredJobs');
    if (deferred && isPlanLive({ subscriptionStatus: status, trialEndsAt }, services.now())) {
        transaction.update(team.ref, { deferredJobs: FieldValue.delete() });
        await Promise.all(
            deferred.map(type => startJob(ownerOf(services, team), type, {}, transaction)),
        );
    }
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
