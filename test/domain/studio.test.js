import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
    isFileKey,
    MAX_UPLOAD_BYTES,
    podcastSentences,
    podcastTurns,
    sourceFileProblem,
    titleOfFile,
} from '@tackline/domain';

test('a source is at most 25 MB, and is known by its name or else its media type', () => {
    const problem = (name, size, type) => sourceFileProblem({ name, size, type });
    assert.equal(problem('REPORT.PDF', MAX_UPLOAD_BYTES), null);
    assert.equal(problem('Pricing v1.2', null, 'application/pdf'), null);
    assert.equal(
        problem('report.pdf', MAX_UPLOAD_BYTES + 1),
        'This file is too large (25.1 MB). The limit is 25 MB.',
    );
    assert.match(problem('report.pdf.exe', 10), /isn’t supported/);
    assert.match(problem('old.doc', 10, 'application/msword'), /isn’t supported/);
});

test('a title comes from the file’s name', () => {
    assert.equal(titleOfFile('Case_study  v1.2.PDF'), 'Case study v1.2');
    assert.equal(titleOfFile('.txt'), 'Untitled');
    assert.equal(titleOfFile(`${'a'.repeat(300)}.pdf`).length, 120);
});

test('a file key cannot leave its folder', () => {
    assert.ok(isFileKey('teams/a1/uploads/b-2.pdf'));
    for (const key of ['', '/a', 'a/', 'a//b', 'a/../b', 'a/%2e%2e/b', 'a?acl', 'a\\b', 'a\n']) {
        assert.equal(isFileKey(key), false, key);
    }
});

test('a script is read however its speakers are marked', () => {
    const script = [
        '# Episode 1',
        '[Music]',
        '**Maya:** Welcome. It is 9:30.',
        '',
        '- Dr. Łukasz (laughing): Thanks.',
        'One thing: we cut delays.',
        '---',
        'MAYA:',
        'See https://example.com',
        '**Dr. Łukasz**: Yes.',
    ].join('\r\n');
    assert.deepEqual(
        podcastTurns(script).map(({ speaker, text }) => [speaker, text]),
        [
            [0, 'Welcome. It is 9:30.'],
            [1, 'Thanks.\nOne thing: we cut delays.'],
            [0, 'See https://example.com'],
            [1, 'Yes.'],
        ],
    );
    assert.deepEqual(podcastTurns('No labels.'), [
        { speaker: 0, name: 'Narrator', text: 'No labels.' },
    ]);
});

test('speech goes a sentence at a time, loses nothing and fits the engine', () => {
    const spoken = text => podcastSentences([{ speaker: 0, text }]).map(each => each.text);
    assert.deepEqual(spoken('It fell 3.5%. Why? 好。对'), ['It fell 3.5%.', 'Why?', '好。', '对']);

    const piece = fc.constantFrom(
        'word',
        ' ',
        '. ',
        '。',
        '\n',
        'x'.repeat(900),
        'and so '.repeat(200),
    );
    const bare = text => text.replace(/\s/g, '');
    fc.assert(
        fc.property(fc.array(piece), pieces => {
            const text = `A${pieces.join('')}`;
            assert.equal(bare(spoken(text).join('')), bare(text));
            assert.ok(spoken(text).every(sentence => sentence.length < 4000));
        }),
        { seed: 8 },
    );
});
