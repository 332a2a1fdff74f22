import * as v from 'valibot';
import {
    activityAbout,
    COLLECTION_OF_TYPE,
    defaultHeir,
    idField,
    isPlanLive,
    joinTeamSchema,
    membersQuery,
    REASSIGNABLE_COLLECTIONS,
    recordOf,
} from '@tackline/domain';
import { createContext } from '../core/context.js';
import { Refusal } from '../core/Refusal.js';
import { removeMailbox } from '../engage/mailboxes.js';
import { startJob } from '../jobs/runner.js';
import { writeTombstone } from '../records/tombstones.js';
import { countInviteTry, readInvite, teamInvites, verifyInvited } from './invites.js';
import { foundTeam, moveTo, passTeam } from './membership.js';

const refuse = message => new Refusal('failed-precondition', message);

const HAND_OVER_FIRST = 'Hand the team over to a teammate before you leave it.';
const RENEW_FIRST =
    'You own a team that has other members. Renew its plan on the web, then hand it over to one of them.';

const startHandOver = (context, transaction, uid, heirId) =>
    startJob(
        createContext(context, { teamId: context.teamId }),
        'handOverRecords',
        { uid, heirId },
        transaction,
    );

/** Someone who was alone in their team stays its owner, and finds it again if they are removed. */
export const joinTeam = {
    access: 'account',
    input: joinTeamSchema,
    run: async (context, { inviteCode }) => {
        await countInviteTry(context);
        const teamId = await context.db.runTransaction(async transaction => {
            const user = await context.get('users', context.uid, transaction);
            const { ref, team } = await readInvite(context, transaction, inviteCode, user.email);
            const heir = defaultHeir(
                await context.list(membersQuery(), null, transaction),
                user.id,
            );
            if (team.id === user.teamId) {
                throw refuse('You’re already on this team.');
            }
            if (heir && user.role === 'owner') {
                throw refuse(isPlanLive(user, context.now()) ? HAND_OVER_FIRST : RENEW_FIRST);
            }
            const unhosted = heir ? [] : (await transaction.get(teamInvites(context))).docs;
            [ref, ...unhosted.map(invite => invite.ref)].forEach(each => transaction.delete(each));
            moveTo(context, transaction, team, user, { emailVerified: true, removedFrom: null });
            if (heir) {
                await startHandOver(context, transaction, user.id, heir.id);
            }
            return team.id;
        });
        await removeMailbox(context);
        await verifyInvited(context, context.user.email);
        return { teamId };
    },
};

/** Moves the member to a team of their own at once. A job then gives their records to the heir. */
export const removeMember = {
    access: 'teamOwner',
    input: v.object({ memberId: idField(), heirId: idField() }),
    run: (context, { memberId, heirId }) =>
        context.db.runTransaction(async transaction => {
            const team = await context.getOwned('teams', context.teamId, transaction);
            const leaver = await context.get('users', memberId, transaction);
            await context.get('members', heirId, transaction);
            if (memberId === context.uid) {
                throw refuse(HAND_OVER_FIRST);
            }
            if (memberId === heirId) {
                throw refuse('Choose someone who stays on the team to get the records.');
            }
            const { docs } = await transaction.get(
                context.collection('teams').where('ownerId', '==', memberId).limit(1),
            );
            const ownTeam = docs.length
                ? recordOf(docs[0])
                : foundTeam(context, transaction, memberId, leaver.name);
            moveTo(context, transaction, ownTeam, leaver, { removedFrom: team.name });
            await startHandOver(context, transaction, memberId, heirId);
        }),
};

export const handOverTeam = {
    access: 'teamOwner',
    input: v.object({ memberId: idField() }),
    run: (context, { memberId }) =>
        context.db.runTransaction(async transaction => {
            await context.getOwned('teams', context.teamId, transaction);
            await context.get('members', memberId, transaction);
            if (memberId === context.uid) {
                throw refuse('You already own this team.');
            }
            passTeam(context, transaction, context.uid, memberId);
        }),
};

export const reassignRecord = {
    access: 'teamOwner',
    input: v.object({
        collection: v.picklist(REASSIGNABLE_COLLECTIONS, 'This can’t be reassigned.'),
        id: idField(),
        ownerId: idField(),
    }),
    run: (context, { collection, id, ownerId }) =>
        context.db.runTransaction(async transaction => {
            const record = await context.get(collection, id, transaction);
            const member = await context.get('members', ownerId, transaction);
            if (!record.ownerId) {
                throw refuse('No one has saved this yet.');
            }
            if (record.ownerId === ownerId) {
                return;
            }
            transaction.update(
                context.ref(collection, id),
                context.serverPatch(collection, record, { ownerId }),
            );
            writeTombstone(context, transaction, collection, record, 'reassigned');
            const type = Object.keys(COLLECTION_OF_TYPE).find(
                each => COLLECTION_OF_TYPE[each] === collection,
            );
            if (type) {
                context.logActivity(transaction, {
                    ...activityAbout('reassigned', type, record, `to ${member.name}`),
                    namedMemberId: ownerId,
                });
            }
        }),
};

/** Follows a profile edit: teammates see the member record, which only the server writes. */
export const publishProfile = {
    access: 'account',
    run: context =>
        context.db.runTransaction(async transaction => {
            const { name } = await context.get('users', context.uid, transaction);
            transaction.update(
                context.ref('members', context.uid),
                context.serverPatch('members', {}, { name }),
            );
        }),
};
