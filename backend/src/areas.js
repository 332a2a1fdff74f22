import accounts from './accounts/index.js';
import copilot from './copilot/index.js';
import engage from './engage/index.js';
import jobs from './jobs/index.js';
import records from './records/index.js';
import scout from './scout/index.js';

/**
 * An area's index.js lists what it adds to the backend, by name:
 *
 * - `callables`: `{ access, input, run(context, input) }`, see core/callable.js
 * - `endpoints`: `(services, request, response)`, plain HTTP Functions
 * - `triggers`: `{ on: 'created' | 'written', document, timeoutSeconds, run(services, event) }`
 * - `schedules`: `{ minutes, run(services) }`
 * - `jobs`: `(context, job)`, one slice of long work, see jobs/runner.js
 * - `beforeDelete`: `(context, record)` per collection, see records/deleteRecord.js
 * - `services`: `(settings, services)`, builds an outside service on its first use
 */
const AREAS = [accounts, copilot, engage, jobs, records, scout];

const gather = part => Object.assign({}, ...AREAS.map(area => area[part]));

export const registry = {
    callables: gather('callables'),
    endpoints: gather('endpoints'),
    triggers: gather('triggers'),
    schedules: gather('schedules'),
    jobs: gather('jobs'),
    services: gather('services'),
    beforeDelete: collection => AREAS.flatMap(area => area.beforeDelete?.[collection] ?? []),
};
