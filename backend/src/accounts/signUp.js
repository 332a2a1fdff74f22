import * as v from 'valibot';
import { NEW_ACCOUNT_SCHEMAS, timeZoneField } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { confirmationMail, despiteMailFailure } from './accountMail.js';
import { sendCode } from './codes.js';
import { countInviteTry, readInvite, verifyInvited } from './invites.js';
import { foundTeam, seatIn } from './membership.js';

const firstTeam = async (caller, transaction, { companyName, inviteCode }) => {
    if (!inviteCode) {
        return foundTeam(caller, transaction, caller.uid, companyName);
    }
    const { ref, team } = await readInvite(caller, transaction, inviteCode, caller.token.email);
    transaction.delete(ref);
    return team;
};

/** Sign-ins that were ended before there was a user record to say so must stay ended. */
const earlierCutOff = async ({ auth, uid }) => {
    const { tokensValidAfterTime, metadata } = await auth.getUser(uid);
    const cutOff = Date.parse(tokensValidAfterTime);
    return cutOff > Date.parse(metadata.creationTime) && { signInsValidFrom: cutOff / 1000 };
};

const createRecords = (caller, details) =>
    caller.db.runTransaction(async transaction => {
        const { uid, token } = caller;
        const existing = await caller.find('users', uid, transaction);
        if (existing) {
            return { user: existing };
        }
        const team = await firstTeam(caller, transaction, details);
        const person = { name: details.name, email: token.email };
        const user = caller.newRecord('users', {
            ...person,
            ...seatIn(caller, transaction, team, { ...person, id: uid }),
            emailVerified: Boolean(token.email_verified || details.inviteCode),
            ...(await earlierCutOff(caller)),
            timeZone: details.timeZone,
            theme: 'system',
            signature: '',
        });
        transaction.create(caller.ref('users', uid), user);
        return { user, created: true };
    });

/** Creates the user and member records, in a new team or by invite. Safe to repeat; grants no trial. */
export const completeSignUp = {
    access: 'signedIn',
    input: v.lazy(input =>
        v.object({
            ...NEW_ACCOUNT_SCHEMAS[input.inviteCode ? 'joining' : 'founding'].entries,
            timeZone: v.fallback(timeZoneField, 'UTC'),
        }),
    ),
    run: async (caller, details) => {
        if (!caller.token.email) {
            throw new Refusal('failed-precondition', 'An account needs an email address.');
        }
        if (details.inviteCode) {
            await countInviteTry(caller);
        }
        const { user, created } = await createRecords(caller, details);
        if (created && details.inviteCode) {
            await verifyInvited(caller, user.email);
        } else if (created && !user.emailVerified) {
            await despiteMailFailure(caller, sendCode(caller, user.email, confirmationMail));
        }
        return { teamId: user.teamId };
    },
};
