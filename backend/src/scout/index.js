import { matchCompanies, matchOnIcpChange } from './matching.js';
import { setScoutStatus } from './status.js';

export default {
    callables: { setScoutStatus },
    triggers: { matchOnIcpChange },
    jobs: { match: matchCompanies },
    unindexed: {
        companies: ['description', 'fieldTimes'],
        contacts: ['fieldTimes'],
        directory: ['description', 'people', 'signals'],
    },
};
