import { runJob, sweepJobs } from './runner.js';

export default {
    triggers: {
        runJob: {
            on: 'created',
            document: 'teams/{teamId}/jobs/{jobId}',
            timeoutSeconds: 540,
            run: (services, { params }) => runJob(services, params.teamId, params.jobId),
        },
    },
    schedules: { sweepJobs: { minutes: 1, run: sweepJobs } },
    expiring: ['jobs'],
    unindexed: { jobs: ['cursor', 'input', 'result'] },
};
