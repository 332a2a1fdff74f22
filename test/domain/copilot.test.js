import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    chatTurns,
    conversationTitle,
    COPILOT_TIMEOUT_MS,
    DAY_MS,
    debriefChanges,
    documentFromReply,
    mailFromReply,
    MAX_NEXT_ACTIONS,
    nextBestActions,
} from '@tackline/domain';

test('a turn shows the latest attempt, and never a cut-off reply as whole', () => {
    const question = { id: 'q', role: 'user', createdAt: 0 };
    const stored = state => ({ id: 'q-reply', state, text: 'Half', attemptId: 'q', startedAt: 0 });
    const first = { questionId: 'q', attemptId: 'q', startedAt: 0 };
    const retry = { questionId: 'q', attemptId: 'b', replaces: 'q', startedAt: 90_000 };
    const shown = (reply, attempt, now) => {
        const [turn] = chatTurns([question, reply].filter(Boolean), attempt, now);
        return `${turn.reply.state} ${turn.reply.text}`.trim();
    };
    assert.equal(shown(null, null, 1), 'streaming');
    assert.equal(shown(null, null, COPILOT_TIMEOUT_MS), 'failed');
    assert.equal(shown(null, { ...first, state: 'failed' }, 1), 'failed');
    assert.equal(shown(stored('streaming'), first, 1), 'streaming Half');
    assert.equal(shown(stored('streaming'), null, COPILOT_TIMEOUT_MS), 'failed');
    assert.equal(shown(stored('streaming'), { ...first, state: 'stopped' }, 1), 'stopped Half');
    assert.equal(shown(stored('failed'), retry, 91_000), 'streaming');
    assert.equal(shown(stored('done'), { ...first, state: 'failed' }, 91_000), 'done Half');
});

test('a reply becomes a plain mail, or a titled document', () => {
    const text =
        'Here you go:\n\n**Subject:** St Mary’s & Sons\n\nHi *Ines*,\n\nSee [our study](https://a.example/x_y_z). 2 * 3.';
    assert.deepEqual(mailFromReply(text), {
        subject: 'St Mary’s & Sons',
        body: 'Hi Ines,\n\nSee our study (https://a.example/x_y_z). 2 * 3.',
    });
    const saved = reply => {
        const { kind, title } = documentFromReply(reply, { title: 'Chat' });
        return [kind, title];
    };
    assert.deepEqual(saved({ text }), ['outreach', 'St Mary’s & Sons']);
    assert.deepEqual(saved({ text: '# **Trial**\nText', action: 'poc' }), ['poc', 'Trial']);
    assert.deepEqual(saved({ text: 'Text' }), ['account_plan', 'Chat']);
});

test('a conversation is titled by its action or its first question', () => {
    assert.equal(
        conversationTitle({ action: 'poc' }, { name: 'Pilot', companyName: 'Acme' }),
        'POC document: Acme',
    );
    assert.equal(
        conversationTitle({
            text: 'what  should I say\nwhen procurement asks about our implementation times?',
        }),
        'What should I say when procurement asks about our…',
    );
});

test('a debrief lists only what would change, as before and after', () => {
    const deal = { stage: 'qualify', amount: 100, currency: 'EUR', closeDate: null };
    assert.deepEqual(
        debriefChanges(deal, { stage: 'qualify', amount: 0, closeDate: '2027-03-01' }),
        [
            { label: 'Amount', before: '€1', after: '€0', values: { amount: 0 } },
            {
                label: 'Close date',
                before: 'None',
                after: '1 Mar 2027',
                values: { closeDate: '2027-03-01' },
            },
        ],
    );
});

const now = Date.parse('2027-04-01T01:00:00Z');
const moment = { now, today: '2027-03-31', timeZone: 'America/Chicago' };
const deal = (id, fields) => ({
    id,
    name: id,
    companyName: 'Acme',
    stage: 'propose',
    amount: 100_000,
    currency: 'USD',
    closeDate: '2027-05-01',
    updatedAt: now,
    contactIds: ['a', 'b'],
    nextStep: 'Call',
    nextStepDate: '2027-04-09',
    ...fields,
});
const step = id => ({ id, contactName: 'Tom', cadenceName: 'Intro', nextDueAt: now - DAY_MS / 2 });
const rank = given =>
    nextBestActions(
        { replies: [], nextSteps: [], dueSteps: [], deals: [], signals: [], ...given },
        moment,
    );

test('next best actions put a waiting buyer first, and give each its reason', () => {
    const late = deal('late', { nextStepDate: '2027-03-29', closeDate: '2027-03-01' });
    const signal = (id, days) => ({
        id,
        companyId: id,
        kind: 'news',
        title: 'Opens a depot',
        publishedAt: now - days * DAY_MS,
    });
    const actions = rank({
        deals: [
            deal('healthy'),
            late,
            deal('bare', { nextStep: '' }),
            deal('slipped', { closeDate: '2027-03-30' }),
        ],
        nextSteps: [late],
        dueSteps: [step('step')],
        signals: [signal('fresh', 1), signal('stale', 15)],
        replies: [
            {
                id: 'reply',
                draftId: 'mail',
                from: 'ines@acme.example',
                ownText: 'Yes',
                receivedAt: now,
            },
        ],
    });
    assert.deepEqual(
        actions.map(({ record, reason }) => `${record.id}: ${reason}`),
        [
            'reply: Replied today: “Yes”',
            'late: 2 days late · $1k at Acme',
            'slipped: 1 day past its close date · $1k at Acme',
            'step: Due today · Intro',
            'fresh: Opens a depot (yesterday)',
            'bare: No next step · $1k at Acme',
        ],
    );
});

test('one backlog does not hide other kinds of action', () => {
    const dueSteps = Array.from({ length: 40 }, (unused, index) => step(`step-${index}`));
    const actions = rank({ dueSteps, deals: [deal('quiet', { updatedAt: 0 })] });
    assert.equal(actions.length, MAX_NEXT_ACTIONS);
    assert.equal(actions[2].kind, 'quiet');
});
