import { defaultHeir, isJobActive, membersQuery, recordOf } from '@tackline/domain';
import { contextFor } from '../core/context.js';
import { findLogin } from '../core/logins.js';
import { deleteAll, patchPage, untilNoneLeft } from '../records/pages.js';
import { discardOwnFiles } from '../studio/temporaryFiles.js';
import { codeRef } from './codes.js';
import { teamInvites } from './invites.js';
import { clearLeaver, pause, runLeavingHooks } from './leaving.js';
import { passTeam } from './membership.js';

const stripHistory = async ({ collection, uid }) => {
    const patchAll = (name, field, fields) =>
        untilNoneLeft(() => patchPage(collection(name).where(field, '==', uid), fields));
    await patchAll('activities', 'actorId', { actorId: null, actorName: 'A former teammate' });
    await patchAll('activities', 'namedMemberId', { namedMemberId: null, detail: '' });
    await patchAll('activities', 'ownerId', { ownerId: null });
    await patchAll('tombstones', 'ownerId', { ownerId: null });
    const { docs } = await collection('jobs').where('type', '==', 'handOverRecords').get();
    const isSpent = ({ input, ...job }) =>
        input.uid === uid || (input.heirId === uid && !isJobActive(job));
    await Promise.all(docs.filter(job => isSpent(job.data())).map(job => job.ref.delete()));
};

/** Cancels the team's jobs, and waits out the slices that are under way. Gives how many were. */
const stopJobs = async ({ collection, now }) => {
    const { docs } = await collection('jobs').where('state', '==', 'running').get();
    await deleteAll(collection('jobs'));
    while (docs.some(job => job.get('leaseUntil') > now())) {
        await pause();
    }
    return docs.length;
};

const eraseTeam = async person => {
    const { db, teamId } = person;
    // Its own record goes first, or deleting its ICPs would start matching.
    await person.ref('teams', teamId).delete();
    await untilNoneLeft(() => stopJobs(person));
    await runLeavingHooks(person, null);
    await discardOwnFiles(person);
    await person.files.removeAll(`teams/${teamId}/`);
    await deleteAll(teamInvites(person));
    await db.recursiveDelete(person.ref('teams', teamId));
};

/** Takes the person off the team's list, passing the team on if it is theirs. Gives the heir's id. */
const vacate = (person, wantedId) =>
    person.db.runTransaction(async transaction => {
        const { uid } = person;
        const team = await person.find('teams', person.teamId, transaction);
        const members = await person.list(membersQuery(), null, transaction);
        const heir =
            members.find(({ id }) => id === wantedId && id !== uid) ?? defaultHeir(members, uid);
        const ownsTeam = team?.ownerId === uid;
        if (ownsTeam && heir) {
            passTeam(person, transaction, uid, heir.id);
        }
        transaction.delete(person.ref('members', uid));
        return ownsTeam ? heir?.id : team?.ownerId;
    });

const eraseFromTeam = async (person, wantedHeirId) => {
    const heirId = await vacate(person, wantedHeirId);
    if (heirId) {
        await untilNoneLeft(async () => !(await clearLeaver(person, heirId)));
        await stripHistory(person);
    } else {
        await eraseTeam(person);
    }
};

/** Removes a person from every team that they were ever on. A team with no one else goes too. */
export const erasePerson = async (services, { uid, email, heirId }) => {
    const { auth, db } = services;
    const userRef = db.collection('users').doc(uid);
    if (await findLogin(services, { uid })) {
        await auth.deleteUser(uid);
    }
    const user = recordOf(await userRef.get());
    if (user) {
        await userRef.update({ signInsValidFrom: Number.MAX_SAFE_INTEGER });
        for (const teamId of new Set([user.teamId, ...(user.formerTeamIds ?? [])])) {
            await eraseFromTeam(await contextFor(services, teamId, uid), heirId);
        }
    }
    await deleteAll(db.collection('invites').where('email', '==', email));
    await codeRef(services, email).delete();
    await db.recursiveDelete(userRef);
};
