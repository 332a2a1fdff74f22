import assert from 'node:assert/strict';
import { COPILOT_FAILURE } from '@tackline/domain';
import { lockedPdf, pdfOf, pngOf } from '../../dev/seed/files.js';
import { addReadSource } from '../support/documents.js';
import { e2e, services } from '../support/e2e.js';
import { addRecord, allRecords, eventually, newOwner } from '../support/world.js';

const CASE_STUDY = pdfOf(['Trucks were late every day.\nDelays fell by 31% in a quarter.']);

/** A share sheet and a speech engine that record what they are given. */
const beforeLoad = page =>
    page.addInitScript(() => {
        Object.assign(window, { shared: [], spoken: [], speaking: null });
        navigator.share = async data => window.shared.push(data);
        window.speechSynthesis.speak = utterance => {
            window.speaking = utterance;
            window.spoken.push([utterance.text, utterance.pitch]);
        };
        window.speechSynthesis.cancel = () => (window.speaking = null);
    });

const openStudio = async (open, person) => {
    const app = await open({ as: person, beforeLoad });
    await app.tap('Menu');
    await app.tap('Studio');
    return { ...app, upload: (...file) => app.pickFile('Upload', ...file) };
};

e2e('acceptance 9: a 30 MB PDF shows the too-large error and adds no row', async open => {
    const ada = await newOwner(services);
    const app = await openStudio(open, ada);
    const calls = [];
    app.page.on(
        'request',
        request => request.url().endsWith('/api') && calls.push(request.postData()),
    );

    await app.upload('Catalogue.pdf', Buffer.concat([CASE_STUDY], 30 * 2 ** 20));
    await app.sees('This file is too large (30 MB). The limit is 25 MB.');
    await app.upload('Deck.pptx', CASE_STUDY);
    await app.sees(/isn’t supported/);

    await app.sees('No documents yet');
    assert.doesNotMatch(calls.join(), /startUpload/);
    assert.deepEqual(await allRecords(ada, 'documents'), []);
});

e2e('upload, generate, edit, share, and open as a draft', async open => {
    const ada = await newOwner(services);
    const app = await openStudio(open, ada);
    await app.tap('Generate');
    await app.tap('Choose sources');
    await app.tap('Upload in Studio');
    await app.upload('Norrvik story.pdf', CASE_STUDY);
    await app.sees('Norrvik story');
    await app.tap('Back');

    await app.tap('Choose sources');
    await app.tap('Norrvik story');
    await app.tap('Use 1 document');
    await app.tap('Outreach email');
    await app.fill({ 'Angle (optional)': 'Fewer delays' });
    await app.tap('Generate');

    await app.sees(/Subject: Fewer delays.*Delays fell by 31%/s);
    await app.sees('Norrvik story');
    await app.tap('Edit');
    await app.fill({ Text: 'Subject: A third fewer delays\n\nShall we talk?' });
    await app.tap('Save');
    await app.tap('Share');
    assert.deepEqual(await app.page.evaluate(() => window.shared), [
        { title: 'Fewer delays', text: 'Subject: A third fewer delays\n\nShall we talk?' },
    ]);

    await app.tap('Open as draft');
    assert.equal(await app.field('Subject').inputValue(), 'A third fewer delays');
    await eventually(async () =>
        assert.equal((await allRecords(ada, 'drafts'))[0].body, 'Shall we talk?'),
    );
    assert.ok(
        (await allRecords(ada, 'documents')).some(({ text }) => text.endsWith('Shall we talk?')),
    );
});

e2e('an upload can be cancelled, and a failed one keeps its row until Retry', async open => {
    const ada = await newOwner(services);
    const app = await openStudio(open, ada);
    let meddle = () => {};
    await app.page.route('**/dev/files/**', route => meddle(route));

    await app.upload('Slow.pdf', CASE_STUDY);
    await app.sees('Uploading… 0%');
    await app.tap('Cancel');
    await app.sees('No documents yet');

    meddle = route => route.abort();
    await app.upload('Contract.pdf', lockedPdf());
    await app.sees('The connection dropped during the upload.');
    meddle = route => route.continue();
    await app.tap('Retry');
    await app.sees('This file is password-protected');
    await app.seesNo('Retry');

    await app.upload(
        'Chart.png',
        pngOf(8, 6, () => [0, 101, 210]),
    );
    await app.tapText('Needs a description');
    await app.page.waitForFunction(() =>
        [...document.images].some(image => image.naturalWidth === 8),
    );
    await app.tap('Describe this file');
    await app.fill({ Description: 'Delays by month.' });
    await app.tap('Save');
    await app.sees('Generate');
    assert.deepEqual((await allRecords(ada, 'documents')).map(({ title }) => title).sort(), [
        'Chart',
        'Contract',
    ]);
});

e2e('a failed generation keeps its choices, and the next goes on after leaving', async open => {
    const ada = await newOwner(services);
    const guide = await addReadSource(ada, 'Brand guide', 'You get the fact first. Keep it short.');
    const input = { sourceIds: [guide.id], format: 'blog', personaId: null, angle: 'Plain talk' };
    await addRecord(ada, 'jobs', {
        type: 'generate',
        state: 'failed',
        error: COPILOT_FAILURE,
        input,
    });
    const app = await openStudio(open, ada);

    await app.tap('Brand voice');
    await app.tap('Draft from documents');
    await app.fill({ 'Search documents': 'penguins' });
    await app.sees('No documents match');
    await app.fill({ 'Search documents': 'fact' });
    await app.tap('Brand guide');
    await app.tap('Use 1 document');
    await app.sees(/^Drafted by/);
    const voice = `${await app.field('Your brand voice').inputValue()} No jargon.`;
    assert.match(voice, /You get the fact first/);
    await app.fill({ 'Your brand voice': voice });
    await app.tap('Save');

    await app.tapText(COPILOT_FAILURE);
    assert.equal(await app.field('Angle (optional)').inputValue(), 'Plain talk');
    await app.tap('Generate');
    await app.seesNo('Choose sources');
    await app.tap('Back');
    await app.tap('Blogs');
    await app.sees('Plain talk');
    await app.seesNo('Brand guide');
    await app.seesNo(COPILOT_FAILURE);
    await eventually(async () =>
        assert.equal((await ada.find('teams', ada.teamId)).brandVoice, voice),
    );
});

e2e(
    'a podcast is read in two voices, with pause and stop, until the screen is left',
    async open => {
        const ada = await newOwner(services);
        await addReadSource(ada, 'Episode 1', 'Host: Welcome.\nGuest: Thanks. Glad to be here.', {
            kind: 'podcast',
        });
        const app = await openStudio(open, ada);
        const { page } = app;
        const hears = text =>
            page.waitForFunction(said => (window.speaking?.text ?? null) === said, text);
        const finishSentence = () => page.evaluate(() => window.speaking.onend());
        const marked = page.locator('[aria-current="true"]');

        await app.tapText('Episode 1');
        await app.tap('Play');
        await hears('Welcome.');
        await marked.getByText('Welcome.').waitFor();
        await finishSentence();
        await hears('Thanks.');
        await marked.getByText('Glad to be here.').waitFor();
        const [[, hostPitch], [, guestPitch]] = await page.evaluate(() => window.spoken);
        assert.notEqual(hostPitch, guestPitch);

        await finishSentence();
        await app.tap('Pause');
        await hears(null);
        await app.tap('Play');
        await hears('Glad to be here.');
        await app.tap('Stop');
        await hears(null);
        await marked.waitFor({ state: 'hidden' });

        await app.tap('Play');
        await hears('Welcome.');
        await app.tap('Back');
        await hears(null);
    },
);
