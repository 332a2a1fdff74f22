import { publicHosts } from '../services/hosts.js';
import { addCompany, nameAccount, refreshCompany } from './accounts.js';
import {
    followFeed,
    forgetFeedsOfErasedTeam,
    readDueFeeds,
    refreshFeed,
    unfollowFeed,
} from './feeds.js';
import { estimateMatches, getIcpChoices } from './icpHelp.js';
import { matchOnIcpChange, rematch } from './matching.js';
import { matchCompanies } from './matchJob.js';
import { assignOnPersonaChange, assignPersonas } from './personas.js';
import { finishCompanies } from './reconcile.js';
import { setScoutStatus } from './status.js';
import { expireSuggestions } from './suggestions.js';

export default {
    callables: {
        addCompany,
        estimateMatches,
        followFeed,
        getIcpChoices,
        nameAccount,
        refreshCompany,
        refreshFeed,
        rematch,
        setScoutStatus,
        unfollowFeed,
    },
    triggers: { matchOnIcpChange, assignOnPersonaChange },
    schedules: {
        readDueFeeds: { minutes: 15, run: readDueFeeds },
        expireSuggestions: { minutes: 360, run: expireSuggestions },
    },
    jobs: { match: matchCompanies, finishCompanies, assignPersonas },
    onMemberLeaving: forgetFeedsOfErasedTeam,
    services: { hosts: () => publicHosts },
    unindexed: {
        companies: ['description', 'fieldTimes', 'buyingSignal', 'feed'],
        contacts: ['fieldTimes'],
        directory: ['description', 'people', 'signals'],
        directorySummary: ['industries', 'regions'],
    },
};
