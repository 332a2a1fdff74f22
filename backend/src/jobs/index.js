import { JOBS_AT_ONCE, runJob, sweepJobs } from './runner.js';

const memory = `${JOBS_AT_ONCE}GiB`;

export default {
    triggers: {
        runJob: {
            on: 'created',
            document: 'teams/{teamId}/jobs/{jobId}',
            timeoutSeconds: 540,
            memory,
            concurrency: JOBS_AT_ONCE,
            run: (services, { params }) => runJob(services, params.teamId, params.jobId),
        },
    },
    schedules: { sweepJobs: { minutes: 1, memory, concurrency: 1, run: sweepJobs } },
    expiring: ['jobs'],
    unindexed: { jobs: ['cursor', 'input', 'result'] },
};
