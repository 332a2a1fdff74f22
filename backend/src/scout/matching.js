import { HOUR_MS, ICP_CRITERIA } from '@tackline/domain';
import { startJobWhenLive } from '../accounts/plans.js';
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

/** Starts matching for every team. One without a live plan is matched when it gets one. */
export const directoryChanged = async services => {
    const all = services.db
        .collection('teams')
        .select('ownerId', 'subscriptionStatus', 'trialEndsAt');
    for await (const teams of pagesOf(all, 200)) {
        await Promise.all(teams.map(team => startJobWhenLive(services, team, 'match')));
    }
};
