import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeEdit, stageChange } from '@tackline/domain';

const stored = { stage: 'negotiate', amount: 5, updatedAt: 20, fieldTimes: { stage: 20 } };

test('edits to different fields both survive', () => {
    assert.deepEqual(mergeEdit(stored, { fields: { amount: 9 }, updatedAt: 10 }), {
        patch: { amount: 9, updatedAt: 20, fieldTimes: { stage: 20, amount: 10 } },
        lost: [],
    });
});

test('an earlier move loses, and takes its close date with it', () => {
    const move = {
        fields: { stage: 'closed_won', closeDate: '2027-01-05' },
        updatedAt: 10,
        lead: 'stage',
    };
    assert.deepEqual(mergeEdit(stored, move), { patch: null, lost: ['stage'] });
});

test('a second replay changes nothing and loses nothing', () => {
    const edit = { fields: { amount: 9 }, updatedAt: 30 };
    assert.deepEqual(mergeEdit({ ...stored, ...mergeEdit(stored, edit).patch }, edit), {
        patch: null,
        lost: [],
    });
});

test('closing pulls in a future close date and keeps a past one', () => {
    const when = { today: '2027-03-10', now: 7 };
    assert.equal(
        stageChange({ closeDate: '2027-06-01' }, 'closed_won', when).closeDate,
        '2027-03-10',
    );
    assert.equal(stageChange({ closeDate: '2027-01-20' }, 'closed_won', when).closeDate, undefined);
});
