import { HOUR_MS, ICP_CRITERIA } from '@tackline/domain';
import { createContext } from '../core/context.js';
import { spendAllowance } from '../core/rateLimit.js';
import { startJob } from '../jobs/runner.js';
import { pagesOf } from '../records/pages.js';
import { jobOnChange } from './jobOnChange.js';

export const matchOnIcpChange = jobOnChange('icps', ICP_CRITERIA, 'match');

/** Runs matching again, as after a run that failed. */
export const rematch = {
    run: async context => {
        await spendAllowance(context, `rematch:${context.teamId}`, {
            limit: 20,
            windowMs: HOUR_MS,
            message: 'Matching has been restarted many times. Try again in an hour.',
        });
        return { jobId: await startJob(context, 'match') };
    },
};

/** Starts matching for every team. Gives how many there are. */
export const directoryChanged = async services => {
    let count = 0;
    for await (const teams of pagesOf(services.db.collection('teams').select('ownerId'), 200)) {
        await Promise.all(
            teams.map(team =>
                startJob(
                    createContext(services, { teamId: team.id, uid: team.get('ownerId') }),
                    'match',
                ),
            ),
        );
        count += teams.length;
    }
    return count;
};
