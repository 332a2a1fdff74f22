import accounts from './accounts/index.js';
import copilot from './copilot/index.js';
import engage from './engage/index.js';
import jobs from './jobs/index.js';
import pipeline from './pipeline/index.js';
import records from './records/index.js';
import scout from './scout/index.js';
import search from './search/index.js';
import studio from './studio/index.js';
import transfer from './transfer/index.js';

/**
 * An area's index.js lists what it adds to the backend, by name:
 *
 * - `callables`: `{ access, input, run(context, input) }`, see core/callable.js
 * - `endpoints`: `(services, request, response)`, plain HTTP Functions
 * - `triggers`: `{ on: 'created' | 'written', document, run(services, event), ...options }`
 * - `schedules`: `{ minutes, run(services), ...options }`
 * - `jobs`: `(context, job)`, one slice of long work, see jobs/runner.js
 * - `beforeDelete`: `(context, record)` per collection, see records/deleteRecord.js
 * - `onMemberLeaving`: `(context, { uid, heirId })`, clears what the area holds for that person
 * - `services`: `(settings, services)`, builds an outside service on its first use
 * - `secrets`: the settings that hold a credential, which a deployment keeps in Secret Manager
 * - `expiring`: collections whose documents Firestore removes at their `expiresAt`
 * - `unindexed`: collection → large fields that no query names
 */
const AREAS = [accounts, copilot, engage, jobs, pipeline, records, scout, search, studio, transfer];

const gather = part => Object.assign({}, ...AREAS.map(area => area[part]));

const listAll = part => AREAS.flatMap(area => area[part] ?? []);

export const registry = {
    callables: gather('callables'),
    endpoints: gather('endpoints'),
    triggers: gather('triggers'),
    schedules: gather('schedules'),
    jobs: gather('jobs'),
    services: gather('services'),
    unindexed: gather('unindexed'),
    secrets: listAll('secrets'),
    expiring: listAll('expiring'),
    onMemberLeaving: listAll('onMemberLeaving'),
    beforeDelete: collection => AREAS.flatMap(area => area.beforeDelete?.[collection] ?? []),
};
