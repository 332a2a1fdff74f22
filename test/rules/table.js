// One row per collection: who may do what, and which values the rules must turn away.
//
// - `read`, `list`, `create`, `update`: the people who may. No one may delete.
// - `fields`: a valid record as a client writes it; `stored`: what the server adds to it
// - `change`: a valid edit; `good`: edits at the limits; `bad`: values that are never valid
// - `frozenWhen`: states of the stored record in which even `change` is refused
// - `serverOnly`: values that no client may write; `fixed`: values that no edit may change

const OWNER = ['record owner'];
const MEMBERS = ['teammate', 'team owner', ...OWNER];

const long = length => 'x'.repeat(length);
const many = (count, make = String) =>
    Array.from({ length: count }, (unused, index) => make(index));
const each = (field, ...values) => values.map(value => ({ [field]: value }));
const badNames = field => each(field, '', '   ', long(121), 7, null);
const step = dayOffset => ({ id: `step-${dayOffset}`, dayOffset, subject: 'Hello', body: 'Hi' });

const SEARCHABLE = { terms: { pilot: true }, nameKey: 'pilot' };
const COPIES = {
    companyId: 'acme.example',
    companyName: 'Acme',
    matchScore: 0,
    matchedIcpId: null,
};
const FORGED_COPIES = {
    companyId: 'gone.example',
    companyName: 'Other',
    matchScore: 100,
    matchedIcpId: 'icp',
};

const shown = { read: MEMBERS, list: MEMBERS };
const shared = { ...shown, create: MEMBERS, update: OWNER };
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
        serverOnly: { ...PLAN, planChangedAt: 1 },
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
    icps: {
        ...shared,
        fields: {
            name: 'Shippers',
            industries: [],
            employeeMin: null,
            employeeMax: null,
            regions: [],
            keywords: [],
        },
        change: { industries: ['Shipping'] },
        good: [{ keywords: many(30, () => long(120)) }],
        bad: [
            ...badNames('name'),
            { keywords: many(31) },
            { regions: 'Europe' },
            ...each('employeeMin', -1, 1.5),
        ],
    },
    solutions: {
        ...shared,
        fields: { name: 'Planner', summary: '' },
        change: { summary: 'Plans' },
        bad: [...badNames('name'), { summary: long(5001) }],
    },
    personas: {
        ...shared,
        fields: { title: 'COO', seniority: 'executive', department: '', painPoints: [] },
        change: { seniority: 'vp' },
        bad: [...badNames('title'), { seniority: 'intern' }, { painPoints: many(31) }],
    },
    companies: {
        ...shared,
        create: [],
        fields: {
            ...SEARCHABLE,
            name: 'Acme',
            industry: '',
            employees: null,
            region: '',
            description: '',
            named: false,
            status: 'saved',
        },
        stored: { domain: 'acme.example', source: 'manual', matchScore: 0, matchedIcpId: null },
        change: { employees: 40 },
        bad: [
            ...badNames('name'),
            { employees: -1 },
            { status: 'gone' },
            { named: true, status: 'hidden' },
        ],
        serverOnly: {
            matchScore: 100,
            matchedIcpId: 'icp',
            domain: 'other.example',
            source: 'provider',
            feedUrl: 'https://other.example',
        },
    },
    contacts: {
        ...shared,
        fields: {
            ...SEARCHABLE,
            ...COPIES,
            name: 'Ines',
            title: '',
            email: null,
            phone: '',
            personaId: null,
            status: 'saved',
        },
        change: { title: 'COO' },
        bad: [...badNames('name'), { email: long(255) }, { status: 'gone' }, { terms: 'pilot' }],
        serverOnly: FORGED_COPIES,
    },
    opportunities: {
        ...shared,
        fields: {
            ...SEARCHABLE,
            ...COPIES,
            name: 'Pilot',
            amount: 100,
            currency: 'USD',
            stage: 'qualify',
            open: true,
            closeDate: '2027-03-01',
            closeMonth: '2027-03',
            contactIds: [],
            status: 'saved',
            closedAt: null,
            lostReason: '',
            nextStep: '',
            nextStepDate: null,
        },
        change: { stage: 'propose' },
        good: [...each('amount', 0, 100_000_000_000), { stage: 'closed_won', open: false }],
        bad: [
            ...badNames('name'),
            ...each('amount', -5, 100_000_000_001, 1.5, '5'),
            ...each('stage', 'won', 'closed_won', null),
            { currency: 'usd' },
            { closeDate: '2027-03-32' },
            { closeMonth: '2027-04' },
            ...each('contactIds', many(101), ['a/b']),
        ],
        serverOnly: FORGED_COPIES,
    },
    notes: {
        ...shared,
        fields: {
            targetType: 'company',
            targetId: 'acme.example',
            companyId: 'acme.example',
            text: 'Called',
        },
        change: { text: 'Met' },
        bad: [...each('text', ' ', long(10_001)), { targetType: 'team' }, { targetId: 'a/b' }],
        fixed: { targetId: 'other.example' },
    },
    cadences: {
        ...shared,
        fields: { name: 'Intro', steps: [step(0)] },
        change: { name: 'Renamed' },
        good: [{ steps: many(10, step) }],
        bad: [
            ...badNames('name'),
            ...each(
                'steps',
                [],
                many(11, step),
                [0, 3, 2].map(step),
                [0, 0].map(step),
                [step(-1)],
                [{ ...step(0), sent: true }],
            ),
        ],
        serverOnly: { counts: { sent: 99 } },
    },
    documents: {
        ...shared,
        fields: {
            ...SEARCHABLE,
            kind: 'blog',
            title: 'Post',
            text: 'Text',
            description: '',
            sourceIds: [],
        },
        change: { text: 'Edited' },
        bad: [
            ...badNames('title'),
            { text: long(100_001) },
            ...each('sourceIds', many(21), ['a/b']),
        ],
        serverOnly: { kind: 'source', fileKey: 'teams/other/file' },
        frozenWhen: [{ kind: 'source' }],
    },
    drafts: {
        ...shared,
        fields: {
            to: '',
            subject: '',
            body: '',
            contactId: null,
            opportunityId: null,
            companyId: null,
            state: 'draft',
        },
        change: { body: 'Hello' },
        bad: [
            { subject: long(301) },
            { body: long(50_001) },
            { contactId: 'a/b' },
            { enrollmentId: 'a/b' },
        ],
        serverOnly: {
            state: 'sent',
            sentAt: 1,
            error: 'None',
            outcome: 'replied',
            messageId: '<a@b.example>',
            from: 'a@b.example',
            fromOwnMailbox: true,
            step: 1,
            cadenceId: 'other',
            references: [],
            threadMessageIds: [],
            mayHaveGone: false,
        },
        fixed: { enrollmentId: 'other', threadId: 'other' },
        frozenWhen: each('state', 'sending', 'sent', 'unknown'),
    },
    activities: {
        ...shared,
        update: [],
        signedAs: 'actorId',
        fields: {
            actorName: 'Ben Sheet',
            verb: 'saved',
            targetType: 'company',
            targetId: 'acme.example',
            targetName: 'Acme',
            companyId: null,
            detail: '',
        },
        change: { detail: 'Edited' },
        bad: [...badNames('verb'), { targetType: 'team' }, { detail: long(601) }],
        serverOnly: { actorId: 'other', namedMemberId: 'other' },
    },
    members: { ...shown, change: { role: 'owner' } },
    signals: shown,
    enrollments: { ...shown, change: { state: 'active' } },
    suppressions: shown,
    tombstones: shown,
    replies: ownersAlone,
    jobs: ownersAlone,
    passages: {},
    enrollmentLocks: {},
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
            'uploads',
        ].map(name => [name, { atRoot: true }]),
    ),
};
