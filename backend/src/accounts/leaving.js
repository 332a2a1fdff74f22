import { setTimeout as sleep } from 'node:timers/promises';
import { isJobActive } from '@tackline/domain';
import { contextFor } from '../core/context.js';
import { deletePage, patchPage } from '../records/pages.js';
import { discardOwnFiles } from '../studio/temporaryFiles.js';
import { personalFolder } from '../studio/uploads.js';

const PAUSE_MS = 2000;

/** What a leaver owns in the team goes to the heir, but for what is history and what is private. */
const HISTORY = ['activities', 'members', 'tombstones'];
const PRIVATE = ['jobs', 'replies'];

const ownedBy = (context, name, uid) => context.collection(name).where('ownerId', '==', uid);

export const pause = () => sleep(PAUSE_MS);

export const runLeavingHooks = async (leaver, heirId) => {
    for (const hook of leaver.registry.onMemberLeaving) {
        await hook(leaver, { uid: leaver.uid, heirId });
    }
};

const anyDone = async steps => (await Promise.all(steps)).some(Boolean);

/** One slice of clearing a leaver out of a team, given their context in it. True when finished. */
export const clearLeaver = async (leaver, heirId) => {
    const { uid, teamId } = leaver;
    // An import that is still running goes on making records in their name.
    const jobs = await ownedBy(leaver, 'jobs', uid).select('state').get();
    const stillWorking = jobs.docs.some(job => isJobActive(job.data()));

    await runLeavingHooks(leaver, heirId);
    const inherited = (await leaver.ref('teams', teamId).listCollections())
        .map(({ id }) => id)
        .filter(name => ![...HISTORY, ...PRIVATE].includes(name));
    if (
        await anyDone(
            inherited.map(name => patchPage(ownedBy(leaver, name, uid), { ownerId: heirId })),
        )
    ) {
        return false;
    }
    if (stillWorking) {
        await pause();
        return false;
    }
    const personal = [
        ...PRIVATE.map(name => ownedBy(leaver, name, uid)),
        ...['folders', 'conversations'].map(name =>
            leaver.collection(name).where('teamId', '==', teamId),
        ),
    ];
    if (await anyDone(personal.map(deletePage))) {
        return false;
    }
    // Files go last, so that a file store that is down holds nothing else up.
    await discardOwnFiles(leaver);
    await leaver.files.removeAll(personalFolder(leaver));
    return true;
};

export const handOverRecords = async (context, { input: { uid, heirId } }) => {
    // The heir may have left in the meantime.
    const heir = await context.find('members', heirId);
    const toId = heir?.id ?? (await context.get('teams', context.teamId)).ownerId;
    return { done: await clearLeaver(await contextFor(context, context.teamId, uid), toId) };
};
