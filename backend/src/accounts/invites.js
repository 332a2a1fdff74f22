import { randomInt } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
    accountAddressSchema,
    DAY_MS,
    idField,
    INVITE_ALPHABET,
    INVITE_CODE_LENGTH,
    INVITE_DAYS,
    MAX_TEAM_SIZE,
    membersQuery,
    MINUTE_MS,
    recordOf,
} from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { spendAllowance } from '../core/rateLimit.js';
import { notFound, Refusal } from '../core/Refusal.js';
import { inviteMail, sendAccountMail } from './accountMail.js';
import { keyedHash } from './keyedHash.js';

const INVITES = {
    limit: 250,
    windowMs: DAY_MS,
    message: 'That’s all the invites for today. Send the rest tomorrow.',
};
const TRIES = {
    limit: 10,
    windowMs: 15 * MINUTE_MS,
    message: 'Too many tries. Try again in 15 minutes.',
};

const refuse = (field, message) => new Refusal('failed-precondition', message, { field });

const invites = ({ db }) => db.collection('invites');

const hashOf = (services, code) => keyedHash(services, 'invite', code);

const newCode = () =>
    Array.from(
        { length: INVITE_CODE_LENGTH },
        () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
    ).join('');

export const teamInvites = context => invites(context).where('teamId', '==', context.teamId);

const openInvites = async context =>
    (await teamInvites(context).get()).docs
        .map(recordOf)
        .filter(invite => invite.expiresAt > context.now())
        .sort((a, b) => b.expiresAt - a.expiresAt)
        .map(({ id, email, expiresAt }) => ({ id, email, expiresAt }));

export const listInvites = { access: 'teamOwner', run: openInvites };

/** Mails a code that only the invited address can use. Inviting it again replaces the code. */
export const inviteMember = {
    access: 'teamOwner',
    input: accountAddressSchema,
    run: async (context, { email }) => {
        const { teamId, user } = context;
        // Otherwise, whoever registered someone else's address could keep a second seat in the team.
        if (!user.emailVerified) {
            throw new Refusal('failed-precondition', 'Confirm your own address before you invite.');
        }
        const [team, members, waiting] = await Promise.all([
            context.get('teams', teamId),
            context.list(membersQuery()),
            openInvites(context),
        ]);
        if (members.some(member => member.email === email)) {
            throw refuse('email', 'This person is already on the team.');
        }
        if ([...members, ...waiting].filter(seat => seat.email !== email).length >= MAX_TEAM_SIZE) {
            throw refuse(
                'email',
                `A team can have ${MAX_TEAM_SIZE} people, counting open invites.`,
            );
        }
        await spendAllowance(context, `invites/${teamId}`, INVITES);

        const code = newCode();
        const invite = {
            teamId,
            email,
            hash: hashOf(context, code),
            expiresAt: Timestamp.fromMillis(context.now() + INVITE_DAYS * DAY_MS),
        };
        await sendAccountMail(
            context,
            email,
            inviteMail({ code, inviter: user.name, teamName: team.name }),
        );
        await invites(context).doc(stableId(teamId, email)).set(invite);
        return openInvites(context);
    },
};

export const cancelInvite = {
    access: 'teamOwner',
    input: v.object({ id: idField() }),
    run: async (context, { id }) => {
        const invite = await invites(context).doc(id).get();
        if (invite.get('teamId') !== context.teamId) {
            throw notFound();
        }
        await invite.ref.delete();
        return openInvites(context);
    },
};

export const countInviteTry = context =>
    spendAllowance(context, `inviteTries/${context.uid}`, TRIES);

/** The invite with this code and its team. The transaction that accepts it must delete `ref`. */
export const readInvite = async (context, transaction, code, email) => {
    const { docs } = await transaction.get(
        invites(context).where('hash', '==', hashOf(context, code)),
    );
    const invite = docs.length ? recordOf(docs[0]) : null;
    const team =
        invite?.expiresAt > context.now() &&
        (await context.find('teams', invite.teamId, transaction));
    if (!team) {
        throw refuse('inviteCode', 'That code is wrong, used or expired. Ask for a new invite.');
    }
    if (invite.email !== email) {
        throw refuse('inviteCode', `That invite is for another address. Ask for one to ${email}.`);
    }
    return { ref: docs[0].ref, team };
};

/** An invite arrives by mail, so accepting one proves the address. */
export const verifyInvited = async ({ auth, uid }, email) => {
    if ((await auth.getUser(uid)).email === email) {
        await auth.updateUser(uid, { emailVerified: true });
    }
};
