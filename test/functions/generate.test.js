import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COPILOT_FAILURE, mailFromReply, podcastTurns } from '@tackline/domain';
import { findPassages } from '../../backend/src/search/passages.js';
import { generate } from '../../backend/src/studio/generate.js';
import { composeAnswer } from '../../dev/standins/model/index.js';
import { addReadSource } from '../support/documents.js';
import { addRecord, allRecords, isolatedServices, newOwner, runJobs } from '../support/world.js';

const FILLER = 'The appendix lists depots and their opening hours.\n\n'.repeat(600);

/** A seller whose model is the stand-in, unless `interfere(callNumber)` throws or gives a text. */
const setUp = async interfere => {
    const prompts = [];
    const complete = async messages => {
        prompts.push(JSON.parse(messages[0].content.match(/<data>\n(.*)\n<\/data>/s)[1]));
        const text = (await interfere?.(prompts.length)) || composeAnswer(messages);
        return { text, model: 'Test model' };
    };
    const ada = await newOwner(isolatedServices({ model: { complete } }));
    const story = await addReadSource(ada, 'Story', 'Trucks were late. Delays fell by 31%.');
    const write = async choices => {
        const { jobId } = await ada.call('generateDocument', { sourceIds: [story.id], ...choices });
        await runJobs(ada);
        return { job: await ada.find('jobs', jobId), document: await ada.find('documents', jobId) };
    };
    return { ada, prompts, write };
};

test('every section draws on the relevant passages of every source, in the brand’s voice', async () => {
    const { ada, prompts, write } = await setUp();
    await ada.ref('teams', ada.teamId).update({ brandVoice: 'Dry wit.' });
    const persona = await addRecord(ada, 'personas', {
        title: 'CFO',
        department: 'Finance',
        painPoints: ['fines'],
    });
    const sources = await Promise.all([
        addReadSource(
            ada,
            'Manual',
            `${FILLER}Customs holds are flagged a day early.\n\n${FILLER}`,
        ),
        addReadSource(ada, 'Study', `${FILLER}Results: fines fell 40 percent.`),
        addReadSource(ada, 'Chart', '', { textState: 'no_text', description: 'Delays by month.' }),
    ]);
    const sourceIds = sources.map(({ id }) => id);
    const { job, document } = await write({
        sourceIds,
        format: 'white_paper',
        personaId: persona.id,
        angle: 'Customs holds',
    });

    assert.deepEqual(
        prompts.map(({ written }) => written.length),
        [0, 1, 2, 3, 4],
    );
    for (const prompt of prompts) {
        const [manual, study, chart] = prompt.sources;
        assert.deepEqual([prompt.brandVoice, prompt.persona.title], ['Dry wit.', 'CFO']);
        assert.match(manual.passages[0], /Customs holds are flagged/);
        assert.deepEqual([manual.passages.length, study.passages.length], [3, 3]);
        assert.equal(chart.description, 'Delays by month.');
    }
    assert.match(prompts[3].sources[1].passages[0], /fines fell 40 percent/);

    assert.deepEqual([job.progress.done, job.progress.total], [5, 5]);
    assert.deepEqual(
        [document.kind, document.title, document.sourceIds],
        ['white_paper', 'Customs holds', sourceIds],
    );
    assert.match(document.text, /^## Executive summary/);
    assert.ok((await findPassages(ada, 'customs', { documentIds: [document.id] })).length > 0);
});

test('saving twice makes one document, and keeps an edit made in between', async () => {
    const { ada, write } = await setUp();
    const { job, document } = await write({ format: 'outreach', angle: 'Fewer delays' });
    assert.deepEqual(
        [document.title, mailFromReply(document.text).subject],
        ['Fewer delays', 'Fewer delays'],
    );

    await ada.ref('documents', document.id).update({ text: 'Edited' });
    await generate(ada, job);
    assert.equal((await ada.get('documents', document.id)).text, 'Edited');
    assert.equal((await allRecords(ada, 'activities')).length, 1);
});

test('a podcast section with one speaker is asked for again', async () => {
    const { prompts, write } = await setUp(call => call === 2 && 'Host: I talk alone.');
    const { document } = await write({ format: 'podcast' });
    assert.equal(prompts.length, 5);
    assert.doesNotMatch(document.text, /alone/);
    assert.deepEqual(
        [...new Set(podcastTurns(document.text).map(({ name }) => name))],
        ['Host', 'Guest'],
    );
});

test('a model that keeps failing leaves the choices and no half-written document', async () => {
    const { write } = await setUp(call => call > 1 && Promise.reject(new Error('Timed out')));
    const { job, document } = await write({ format: 'blog', angle: 'Late trucks' });
    assert.deepEqual(
        [job.state, job.error, job.input.angle],
        ['failed', COPILOT_FAILURE, 'Late trucks'],
    );
    assert.equal(document, null);
});

test('cancelling stops the writing and saves nothing', async () => {
    const { ada, prompts, write } = await setUp(async () => {
        const [job] = await allRecords(ada, 'jobs');
        await ada.call('discardGeneration', { jobId: job.id });
    });
    assert.deepEqual(await write({ format: 'blog' }), { job: null, document: null });
    assert.equal(prompts.length, 1);
});

test('a source with no text and no description is refused by name', async () => {
    const { ada, write } = await setUp();
    const { id } = await addReadSource(ada, 'Scan', '', { textState: 'no_text' });
    await assert.rejects(write({ format: 'blog', sourceIds: [id] }), /“Scan”.*needs a description/);
    await assert.rejects(write({ format: 'blog', sourceIds: [] }), /at least one source/);
});

test('a brand voice is drafted from all over a document, and not stored', async () => {
    const { ada, prompts } = await setUp();
    const guide = await addReadSource(
        ada,
        'Guide',
        FILLER + 'You get the fact first.\n\n'.repeat(900),
    );
    const { brandVoice } = await ada.call('draftBrandVoice', { sourceIds: [guide.id] });
    assert.match(prompts[0].sources[0].passages.at(-1), /fact first/);
    assert.match(brandVoice, /“you”/);
    assert.equal((await ada.find('teams', ada.teamId)).brandVoice, '');
});
