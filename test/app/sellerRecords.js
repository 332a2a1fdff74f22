import { collectionPath, DEAL_DEFAULTS } from '@tackline/domain';

export const UID = 'ada';
const TEAM = 'keelworks';
const THEN = Date.UTC(2020, 0, 6);

const atCompany = {
    companyId: 'full',
    companyName: 'Tidewater Cargo',
    matchScore: 90,
    matchedIcpId: 'icp',
};
const atBlank = { companyId: 'bare', companyName: 'Bare Co', matchScore: 0, matchedIcpId: null };
const deal = { ...DEAL_DEFAULTS, currency: 'USD', stage: 'qualify', open: true };
const mail = { contactId: null, opportunityId: null, companyId: null };
const signal = {
    id: 'full',
    ...atCompany,
    kind: 'funding',
    title: 'Tidewater raises $9M',
    url: '',
    publishedAt: THEN,
};
const saved = { status: 'saved', source: 'manual' };

// A 'bare' record has '' and 0 wherever it may. Outside a Text, either one crashes a phone.
const RECORDS = {
    users: [
        {
            id: UID,
            name: 'Ada Keel',
            email: 'ada@keelworks.example',
            emailVerified: true,
            role: 'owner',
            subscriptionStatus: 'active',
            timeZone: 'UTC',
            theme: 'system',
            signature: '',
            onboardedAt: THEN,
        },
    ],
    teams: [
        {
            id: TEAM,
            name: 'Keelworks',
            currency: 'USD',
            website: '',
            industry: '',
            description: '',
            brandVoice: '',
            postalAddress: '',
        },
    ],
    members: [{ id: UID, name: 'Ada Keel', email: 'ada@keelworks.example', role: 'owner' }],
    icps: [
        {
            id: 'icp',
            name: 'Carriers',
            industries: ['Logistics'],
            employeeMin: 0,
            employeeMax: null,
            regions: ['Norway'],
            keywords: [],
        },
    ],
    companies: [
        {
            id: 'full',
            ...saved,
            ...atCompany,
            name: 'Tidewater Cargo',
            domain: 'tidewater.example',
            industry: 'Logistics',
            employees: 250,
            region: 'Norway',
            description: 'Runs a fleet.',
            named: false,
            feed: { url: 'https://tidewater.example/feed', error: '' },
        },
        {
            id: 'bare',
            ...saved,
            ...atBlank,
            name: 'Bare Co',
            domain: '',
            industry: '',
            employees: 0,
            region: '',
            description: '',
            named: true,
        },
    ],
    contacts: [
        {
            id: 'full',
            ...saved,
            ...atCompany,
            name: 'Ines Berg',
            title: 'COO',
            email: 'ines@tidewater.example',
            phone: '+47 555 0100',
            personaId: null,
        },
        {
            id: 'bare',
            ...saved,
            ...atBlank,
            name: 'Olu Ade',
            title: '',
            email: null,
            phone: '',
            personaId: null,
        },
    ],
    opportunities: [
        {
            id: 'full',
            ...deal,
            ...atCompany,
            name: 'Fleet rollout',
            amount: 1_000_000,
            closeDate: '2099-05-03',
            closeMonth: '2099-05',
            contactIds: ['full'],
            nextStep: 'Send the quote',
            nextStepDate: '2020-01-07',
        },
        { id: 'bare', ...deal, ...atBlank, name: 'Bare deal', amount: 0, closeDate: null },
        {
            id: 'suggested',
            ...deal,
            ...atCompany,
            name: 'New funding',
            amount: 0,
            ownerId: null,
            status: 'new',
            stage: null,
            open: false,
            signal,
        },
    ],
    signals: [signal],
    notes: [
        { id: 'full', targetType: 'opportunity', targetId: 'full', text: 'They liked the demo.' },
    ],
    activities: [
        {
            id: 'full',
            actorId: UID,
            actorName: 'Ada Keel',
            verb: 'saved',
            targetType: 'company',
            targetId: 'full',
            targetName: 'Tidewater Cargo',
            detail: '',
        },
    ],
    cadences: [
        {
            id: 'full',
            name: 'Harbours',
            counts: { enrolled: 0 },
            steps: [
                { id: 'first', dayOffset: 0, subject: 'Port calls', body: 'Hi {{firstName}}' },
                { id: 'second', dayOffset: 3, subject: '', body: 'Any thoughts?' },
            ],
        },
    ],
    enrollments: [
        {
            id: 'due',
            ...atCompany,
            cadenceId: 'full',
            cadenceName: 'Harbours',
            contactId: 'full',
            contactName: 'Ines Berg',
            email: 'ines@tidewater.example',
            state: 'active',
            currentStep: 0,
            stepCount: 2,
            stepId: 'first',
            startDay: '2020-01-06',
            done: [],
            nextDueAt: THEN,
        },
    ],
    drafts: [
        {
            id: 'full',
            ...mail,
            contactId: 'full',
            opportunityId: 'full',
            threadId: 'full',
            to: 'ines@tidewater.example',
            subject: 'A pilot',
            body: 'Shall we talk?',
            state: 'sent',
            sentAt: THEN,
        },
        { id: 'bare', ...mail, to: '', subject: '', body: '', state: 'draft' },
    ],
    replies: [
        {
            id: 'answer',
            kind: 'reply',
            outcome: 'replied',
            open: true,
            from: 'ines@tidewater.example',
            fromName: '',
            subject: '',
            text: '',
            ownText: '',
            receivedAt: THEN + 1,
            draftId: 'full',
            threadId: 'full',
        },
    ],
    documents: [
        {
            id: 'full',
            kind: 'blog',
            title: 'Late ships',
            description: '',
            sourceIds: [],
            text: 'Ships are late.',
        },
    ],
    folders: [{ id: 'full', name: 'Research' }],
    conversations: [
        {
            id: 'full',
            folderId: 'full',
            title: 'Brief me',
            preview: '',
            contextType: 'company',
            contextId: 'full',
            contextName: 'Tidewater Cargo',
        },
    ],
    'conversations/full/messages': [
        { id: 'question', role: 'user', text: 'Who are they?' },
        {
            id: 'question-reply',
            role: 'assistant',
            state: 'done',
            model: '',
            createdAt: THEN + 1,
            sources: [{ type: 'contact', id: 'full', name: 'Ines Berg' }],
            text: [
                '# Brief',
                'A **big** [carrier](https://tidewater.example) ![](x.png)<br>with `ships`.',
                '- One\n  1. Nested\n- [x] Done',
                '> Quoted',
                '|a|b|\n|-|-|\n|0||',
                '<p>Markup</p>',
                '```\ncode\n```',
                '---',
            ].join('\n\n'),
        },
    ],
};

/** A small team's records, by the path of their collection. */
export const sellerRecords = Object.fromEntries(
    Object.entries(RECORDS).map(([collection, rows]) => [
        collectionPath(collection, { uid: UID, teamId: TEAM }),
        rows.map(row => ({
            teamId: TEAM,
            ownerId: UID,
            createdAt: THEN,
            updatedAt: THEN,
            syncedAt: THEN,
            nameKey: row.name ?? row.title,
            ...row,
        })),
    ]),
);
