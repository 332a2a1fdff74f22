import * as v from 'valibot';
import { DEFAULT_CURRENCY, newAccountSchema, timeZoneField } from '@tackline/domain';
import { createContext } from '../core/context.js';

const NO_PLAN = { subscriptionStatus: 'expired', trialEndsAt: null };

/** Creates the user, team and member records. Safe to repeat, and grants no trial. */
export const completeSignUp = {
    access: 'signedIn',
    input: v.object({ ...newAccountSchema.entries, timeZone: v.fallback(timeZoneField, 'UTC') }),
    run: (caller, { name, companyName, timeZone }) =>
        caller.db.runTransaction(async transaction => {
            const { uid, token } = caller;
            const existing = await caller.find('users', uid, transaction);
            if (existing) {
                return { teamId: existing.teamId };
            }
            const teamId = caller.collection('teams').doc().id;
            const { ref, newRecord } = createContext(caller, { uid, teamId });
            const member = { name, email: token.email, role: 'owner' };
            transaction.create(
                ref('teams', teamId),
                newRecord('teams', {
                    name: companyName,
                    website: '',
                    industry: '',
                    description: '',
                    brandVoice: '',
                    postalAddress: '',
                    currency: DEFAULT_CURRENCY,
                    ...NO_PLAN,
                }),
            );
            transaction.create(ref('members', uid), newRecord('members', member));
            transaction.create(
                ref('users', uid),
                newRecord('users', {
                    ...member,
                    companyName,
                    timeZone,
                    theme: 'system',
                    signature: '',
                    onboardedAt: null,
                    ...NO_PLAN,
                }),
            );
            return { teamId };
        }),
};
