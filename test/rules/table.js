import { RECORD_ROWS } from './recordRows.js';
import { badNames, long, MEMBERS, OWNER, shown } from './rowParts.js';

// One row per collection: who may do what, and which values the rules must turn away.
//
// - `read`, `list`, `create`, `update`: the people who may. No one may delete.
// - `fields`: a valid record as a client writes it; `stored`: what the server adds to it
// - `change`: a valid edit; `good`: edits at the limits; `bad`: values that are never valid
// - `frozenWhen`: states of the stored record in which even `change` is refused
// - `serverOnly`: values that no client may write; `fixed`: values that no edit may change

const ownersAlone = { read: OWNER, list: OWNER, listedBy: 'ownerId' };
const personal = {
    read: OWNER,
    list: OWNER,
    listedBy: 'teamId',
    create: OWNER,
    update: OWNER,
    signedAs: 'userId',
};

const PLAN = { subscriptionStatus: 'active', trialEndsAt: new Date(2099, 0) };

export const TABLE = {
    users: {
        id: person => person.uid,
        read: [...OWNER, 'lapsed', 'trial past its end', 'removed'],
        update: [...OWNER, 'lapsed', 'trial past its end', 'removed'],
        change: { theme: 'dark' },
        good: [{ name: long(120), signature: long(2000) }],
        bad: [
            ...badNames('name'),
            { theme: 'pink' },
            { signature: long(2001) },
            { onboardedAt: 'now' },
        ],
        serverOnly: {
            ...PLAN,
            role: 'owner',
            email: 'other@seller.example',
            emailVerified: false,
            signInsValidFrom: 0,
            formerTeamIds: ['other'],
            removedFrom: 'Other',
        },
    },
    teams: {
        id: person => person.teamId,
        read: MEMBERS,
        update: ['team owner'],
        change: { brandVoice: 'Plain' },
        bad: [...badNames('name'), { currency: 'dollars' }, { brandVoice: long(5001) }],
        serverOnly: { ...PLAN, planChangedAt: 1, deferredJobs: ['match'] },
    },
    folders: {
        ...personal,
        fields: { name: 'Prep' },
        change: { name: 'Later' },
        bad: badNames('name'),
        serverOnly: { userId: 'other' },
    },
    conversations: {
        ...personal,
        fields: {
            title: 'Prep',
            folderId: null,
            contextType: null,
            contextId: null,
            contextName: '',
        },
        change: { title: 'Renamed' },
        bad: [...badNames('title'), { contextType: 'team' }, { contextId: 'a/b' }],
        serverOnly: { userId: 'other' },
    },
    messages: {
        ...personal,
        within: 'conversations/chat/',
        update: [],
        fields: { conversationId: 'chat', role: 'user', text: 'Hello' },
        change: { text: 'Edited' },
        bad: [{ text: long(8001) }, { conversationId: 'other' }],
        serverOnly: { role: 'assistant', state: 'done' },
    },
    ...RECORD_ROWS,
    members: { ...shown, change: { role: 'owner' } },
    signals: shown,
    enrollments: { ...shown, change: { state: 'active' } },
    suppressions: shown,
    tombstones: shown,
    replies: ownersAlone,
    jobs: ownersAlone,
    passageBlocks: {},
    enrollmentLocks: {},
    matching: {},
    companyAliases: {},
    importReceipts: {},
    ...Object.fromEntries(
        [
            'directory',
            'signInCodes',
            'invites',
            'tickets',
            'billingEvents',
            'rateCounters',
            'mailboxes',
            'mailTokens',
            'temporaryFiles',
            'directorySummary',
            'feeds',
        ].map(name => [name, { atRoot: true }]),
    ),
};
