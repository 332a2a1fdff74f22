import { button, element, liveSection, request } from './dom.js';

const CHANGES = { trial: 'Start trial', active: 'Activate plan', expired: 'Expire' };

liveSection('billing', 'billing/teams', team => [
    element('p', element('strong', team.name), ` · ${team.subscriptionStatus}`),
    ...Object.entries(CHANGES).map(([status, label]) =>
        button(label, () => request('billing/plan', { teamId: team.id, status })),
    ),
]);
