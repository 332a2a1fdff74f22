import { sameValue } from '@tackline/domain';
import { createContext } from '../core/context.js';
import { startJob } from '../jobs/runner.js';

/** A trigger that starts a job when a record comes or goes, or one of its `fields` changes. */
export const jobOnChange = (collection, fields, type) => ({
    on: 'written',
    document: `teams/{teamId}/${collection}/{id}`,
    retry: true,
    run: async (services, { params: { teamId }, data }) => {
        const [before, after] = [data.before.data(), data.after.data()];
        if (fields.every(field => sameValue(before?.[field], after?.[field]))) {
            return;
        }
        const context = createContext(services, { teamId, uid: (after ?? before).ownerId });
        // Erasing a team deletes these records too, and must leave no job behind.
        if (await context.find('teams', teamId)) {
            await startJob(context, type);
        }
    },
});
