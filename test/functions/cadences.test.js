import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { dayOf, stepDueDay, stepsDueQuery } from '@tackline/domain';
import { mailWorld } from '../support/mailWorld.js';
import { addCadence, addProspect, enrol, stepOf, STEPS } from '../support/outreach.js';
import { allRecords, newSeller, runJobs } from '../support/world.js';

describe('cadences', { concurrency: 4 }, () => {
    test('enrolling many says who was skipped and why', async t => {
        const { ada, enrolled } = await mailWorld(t);
        const { cadence, contact } = await enrolled();
        const ben = await newSeller(ada);
        await ada.call('blockAddress', { email: 'no@tidewater.example' });
        const emails = [
            'new@tidewater.example',
            'NEW@tidewater.example',
            null,
            'no@tidewater.example',
            contact.email,
        ];
        const contacts = await Promise.all(emails.map(email => addProspect(ben, { email })));

        const result = await ben.call('enrolContacts', {
            cadenceId: cadence.id,
            contactIds: [...contacts.map(({ id }) => id), 'gone'],
        });
        assert.equal(result.enrolled, 1);
        assert.deepEqual(
            result.skipped.map(({ reason }) => reason),
            [
                'Already in Harbours, enrolled by you.',
                'No email address.',
                'no@tidewater.example is on your team’s do-not-email list.',
                'Already in Harbours, enrolled by Ada Keel.',
                'This contact has been deleted.',
            ],
        );
    });

    test('two sellers who enrol one address at the same moment make one enrollment', async t => {
        const { ada } = await mailWorld(t);
        const [ben, cadence, contact] = await Promise.all([
            newSeller(ada),
            addCadence(ada),
            addProspect(ada),
        ]);
        await Promise.all([ada, ben].map(person => enrol(person, cadence, contact)));
        assert.equal((await allRecords(ada, 'enrollments')).length, 1);
    });

    test('a late step shifts the next, a follow-up stays in the thread, and the last one finishes', async t => {
        const { sent, contacted, sendStep, passDays, current } = await mailWorld(t);
        const { enrollment, mail: first } = await contacted();
        await assert.rejects(sendStep(enrollment), /waits until 10 Jan 2027/);

        passDays(9);
        await sendStep(enrollment);
        assert.equal(sent[0].subject, 'Re: Port calls at Tidewater');
        assert.match(sent[0].raw, new RegExp(`^In-Reply-To:\\s+${first.messageId}`, 'm'));
        assert.match(sent[0].raw, new RegExp(`^References:\\s+${first.messageId}`, 'm'));
        await assert.rejects(sendStep(enrollment), /waits until 17 Jan 2027/);

        passDays(1);
        await sendStep(enrollment);
        assert.doesNotMatch(sent[0].raw, /^In-Reply-To/m);
        assert.deepEqual([sent.length, (await current(enrollment)).state], [3, 'finished']);
    });

    test('a step due on 31 March is due, and not overdue, at 20:00 that day in Chicago', async t => {
        const timeZone = 'America/Chicago';
        const { ada, clock, enrolled } = await mailWorld(t, { timeZone });
        const dueAt = async time => {
            const today = dayOf(Date.parse(time), timeZone);
            const due = await ada.list(stepsDueQuery({ uid: ada.uid, today, timeZone }));
            return due.map(enrollment => [stepDueDay(enrollment, timeZone), today]);
        };
        clock.now = Date.parse('2027-03-29T22:00:00-05:00');
        await enrolled({}, [{ ...STEPS[0], dayOffset: 2 }]);
        assert.deepEqual(await dueAt('2027-03-30T23:59:00-05:00'), []);
        assert.deepEqual(await dueAt('2027-03-31T20:00:00-05:00'), [['2027-03-31', '2027-03-31']]);
    });

    test('editing a live cadence moves its enrollments, and repeats no step', async t => {
        const { ada, contacted, current } = await mailWorld(t);
        const { enrollment, cadence } = await contacted();
        const edit = async steps => {
            await ada.ref('cadences', cadence.id).update({ steps });
            await ada.call('replanCadence', { cadenceId: cadence.id });
            await runJobs(ada);
            return current(enrollment);
        };
        const moved = await edit([
            { ...STEPS[0], id: 'teaser' },
            { ...STEPS[0], dayOffset: 2 },
            STEPS[2],
        ]);
        assert.deepEqual([moved.stepId, stepDueDay(moved, 'UTC')], ['leave', '2027-01-09']);
        assert.equal((await edit([STEPS[0]])).state, 'finished');
    });

    test('skipping twice skips one step, and a snooze holds the next', async t => {
        const { ada, sent, enrolled, current, passDays, sendStep } = await mailWorld(t);
        const { enrollment } = await enrolled();
        await ada.call('skipStep', stepOf(enrollment));
        await assert.rejects(ada.call('skipStep', stepOf(enrollment)), /no longer/);
        const snooze = until => ada.call('snoozeStep', { enrollmentId: enrollment.id, until });
        await assert.rejects(snooze('2027-01-07'), /from tomorrow/);
        await snooze('2027-01-15');
        assert.equal(stepDueDay(await current(enrollment), 'UTC'), '2027-01-15');
        passDays(8);
        await sendStep(enrollment);
        assert.deepEqual(
            sent.map(mail => mail.subject),
            ['Port calls at Tidewater'],
        );
    });

    test('pause, resume, mark as replied and remove', async t => {
        const { ada, enrolled, sendStep } = await mailWorld(t);
        const { enrollment, cadence, contact } = await enrolled();
        const apply = (change, { id } = enrollment) =>
            ada.call('changeEnrollment', { enrollmentId: id, change });
        await apply('pause');
        await assert.rejects(sendStep(enrollment), /paused/);
        await apply('resume');
        assert.equal((await sendStep(enrollment)).state, 'sent');
        await apply('replied');
        await apply('replied');
        await assert.rejects(apply('resume'), /has replied/);

        const second = await enrol(ada, cadence, contact);
        await apply('remove', second);
        await assert.rejects(sendStep(second), /has ended/);
        assert.deepEqual((await ada.get('cadences', cadence.id)).counts, {
            enrolled: 2,
            sent: 1,
            replied: 1,
        });
    });

    test('deleting a cadence ends its enrollments, but not a teammate’s', async t => {
        const { ada, enrolled, current } = await mailWorld(t);
        const { enrollment, cadence } = await enrolled();
        const ben = await newSeller(ada);
        const contact = await addProspect(ben, { name: 'Olu Ade' });
        const theirs = await enrol(ben, cadence, contact);
        const remove = () => ada.call('deleteRecord', { collection: 'cadences', id: cadence.id });

        await assert.rejects(remove(), /while Ben Sheet has Olu Ade in Harbours/);
        await ben.call('deleteRecord', { collection: 'contacts', id: contact.id });
        await remove();
        assert.deepEqual(
            [(await current(theirs)).state, (await current(enrollment)).state],
            ['finished', 'finished'],
        );
    });
});
