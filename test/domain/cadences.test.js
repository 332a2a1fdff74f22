import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import {
    addDays,
    cadenceSchema,
    fillMergeTags,
    nextCadenceStep,
    unfilledTagProblem,
} from '@tackline/domain';

const stepsAt = (...offsets) =>
    offsets.map((dayOffset, index) => ({
        id: `s${index}`,
        dayOffset,
        subject: 'Hello',
        body: 'Hi',
    }));

const problemsOf = steps =>
    v
        .safeParse(cadenceSchema, { name: 'Harbours', steps })
        .issues?.map(issue => `${v.getDotPath(issue)}: ${issue.message}`);

const fill = (text, contact) =>
    fillMergeTags(text, { contact, sender: { name: 'Ada Keel' }, team: { name: 'Keelworks' } });

test('a cadence has 1 to 10 steps on strictly increasing days', () => {
    assert.equal(problemsOf(stepsAt('0', '3', '4')), undefined);
    assert.match(problemsOf(stepsAt(0, 3, 2))[0], /^steps\.2\.dayOffset: .*order.*after day 3/);
    assert.match(problemsOf(stepsAt(1, 1))[0], /^steps\.1\.dayOffset/);
    assert.match(problemsOf([])[0], /at least one/);
    assert.match(problemsOf(stepsAt(...Array(11).keys()))[0], /at most 10/);
    for (const typed of ['', '-1', '1.5', '366']) {
        assert.match(problemsOf(stepsAt(typed))[0], /from 0 to 365/);
    }
});

test('a template with a mistyped tag, or no first subject, cannot be saved', () => {
    const problemWith = fields => problemsOf([{ ...stepsAt(0)[0], ...fields }])[0];
    assert.match(problemWith({ body: 'Hi {{fristName}}' }), /isn’t a merge tag/);
    assert.match(problemWith({ body: 'Hi {{firstName}' }), /missing a brace/);
    assert.match(problemWith({ subject: ' ' }), /needs a subject/);
});

test('a greeting uses the first name as a person would, or else the default', () => {
    const greetings = {
        'Ines Berg': 'Ines',
        'Dr. Ines Berg, PhD': 'Ines',
        'BERG, ANNE-MARIE': 'Anne-Marie',
        'van der Berg, Ines': 'Ines',
        'Ines Berg, COO': 'Ines',
        'DeShawn (he/him) Cole': 'DeShawn',
        'łukasz nowak': 'Łukasz',
        'JP Moreau': 'JP',
        王芳: '王芳',
        'Mr Berg': 'there',
        'I. Berg': 'there',
        'info@tidewater.example': 'there',
        'Sales Team': 'there',
        'N/A': 'there',
    };
    for (const [name, expected] of Object.entries(greetings)) {
        assert.equal(fill('{{ first_name | there }}', { name }), expected, name);
    }
});

test('values go in as they are, and a tag with no value holds the mail', () => {
    const contact = { name: '-', companyName: "St Mary's & Sons $& <b>" };
    assert.equal(
        fill('{{company}}, from {{senderCompany}}', contact),
        "St Mary's & Sons $& <b>, from Keelworks",
    );
    assert.match(unfilledTagProblem(fill('Hi {{firstName}}', contact)), /no first name/);
    assert.equal(fill('Hi{{firstName|}}', contact), 'Hi');
    assert.equal(unfilledTagProblem('Our templates use {{order.id}}'), null);
});

test('a sent step that is deleted and written anew is not sent again', () => {
    const enrollment = { done: [{ id: 'old', dayOffset: 0, day: '2027-01-07' }], stepId: 's1' };
    assert.equal(nextCadenceStep(enrollment, { steps: stepsAt(0, 3) }).step.id, 's1');
    assert.equal(nextCadenceStep(enrollment, { steps: stepsAt(0, 0).slice(1) }).day, '2027-01-08');
});

test('however a cadence is edited and however late it is worked, no step or day comes twice', () => {
    const edit = fc.record({
        ids: fc.shuffledSubarray([...'abcdefghij'], { minLength: 1 }),
        gap: fc.integer({ min: 1, max: 5 }),
        late: fc.nat(20),
    });
    const property = fc.property(fc.array(edit, { maxLength: 15 }), edits => {
        const done = [];
        for (const { ids, gap, late } of edits) {
            const steps = ids.map((id, index) => ({ id, dayOffset: index * gap }));
            const next = nextCadenceStep({ startDay: '2027-01-07', done }, { steps });
            if (next) {
                done.push({ ...next.step, day: addDays(next.day, late) });
            }
        }
        assert.equal(new Set(done.map(({ id }) => id)).size, done.length);
        assert.ok(done.every(({ day }, index) => index === 0 || day > done[index - 1].day));
    });
    fc.assert(property, { seed: 7, numRuns: 300 });
});
