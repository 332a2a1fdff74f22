import { Refusal } from '../core/Refusal.js';

/** Refuses a delete if one of these `dependents` is a teammate's. `what` describes such a record. */
export const refuseIfTeammates = async (context, dependents, what) => {
    const theirs = dependents.find(({ ownerId }) => ownerId && ownerId !== context.uid);
    if (theirs) {
        const member = await context.find('members', theirs.ownerId);
        throw new Refusal(
            'failed-precondition',
            `This can’t be deleted while ${member?.name ?? 'a teammate'} has ${what(theirs)}.`,
        );
    }
};
