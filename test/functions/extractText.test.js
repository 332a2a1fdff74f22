import assert from 'node:assert/strict';
import { test } from 'node:test';
import { constants, deflateRawSync, deflateSync } from 'node:zlib';
import iconv from 'iconv-lite';
import { extractText } from '../../backend/src/studio/extractText.js';
import { docxOf, lockedPdf, pdfOf, pdfOfStreams, pngOf } from '../../dev/seed/files.js';

const OVER_LIMIT = { reason: 'unreadable', overLimit: true };

const run = text => `<w:r><w:t>${text}</w:t></w:r>`;

test('a PDF gives its pages in order, whatever it is named', async () => {
    assert.deepEqual(await extractText(pdfOf(['One\nTwo', 'Three']), 'report.txt'), {
        text: 'One\nTwo\n\nThree',
    });
});

test('a Japanese PDF whose font names a standard encoding is read', async () => {
    const font = `<< /Type /Font /Subtype /Type0 /BaseFont /HeiseiMin-W3 /Encoding /90ms-RKSJ-H
        /DescendantFonts [<< /Type /Font /Subtype /CIDFontType0 /BaseFont /HeiseiMin-W3
        /CIDSystemInfo << /Registry (Adobe) /Ordering (Japan1) /Supplement 2 >>
        /FontDescriptor << /Type /FontDescriptor /FontName /HeiseiMin-W3 /Flags 6 >> >>] >>`;
    const page = `BT /F1 9 Tf 40 700 Td <${iconv.encode('導入事例', 'sjis').toString('hex')}> Tj ET`;
    assert.deepEqual(await extractText(pdfOfStreams([deflateSync(page)], { font }), 'a.pdf'), {
        text: '導入事例',
    });
});

test('a DOCX keeps line breaks and table cells apart, and leaves out deleted text', async () => {
    const body = `<w:p>${run('Fish &amp; chips')}<w:r><w:br/></w:r>${run('daily')}
        <w:del><w:r><w:delText>never</w:delText></w:r></w:del></w:p>
        <w:tbl><w:tr><w:tc><w:p>${run('Cod')}</w:p></w:tc><w:tc><w:p>${run('12')}</w:p></w:tc></w:tr></w:tbl>`;
    assert.deepEqual(await extractText(docxOf(body), 'menu.docx'), {
        text: 'Fish & chips\ndaily\n\nCod\n\n12',
    });
});

test('a text file reads the same however it was saved', async () => {
    const text = 'Les délais ont baissé de 31 %.\nC’est le résultat que nous espérions pour l’été.';
    const saved = text.replaceAll('\n', '\r\n');
    for (const encoding of ['utf8', 'utf16le', 'utf16be', 'windows-1252']) {
        const bytes = iconv.encode(saved, encoding, { addBOM: true });
        assert.deepEqual(await extractText(bytes, 'notes.txt'), { text }, encoding);
    }
});

test('English in UTF-8 keeps its one sign from outside ASCII', async () => {
    const text = 'The plan and the support come to €9 for each of the seats';
    assert.deepEqual(await extractText(Buffer.from(text), 'notes.txt'), { text });
});

test('text whose first letters are the signature of another type is still text', async () => {
    for (const text of ['BMW cut its delays.', 'Our free trial lasts 30 days.', 'GIFT guide']) {
        assert.deepEqual(await extractText(Buffer.from(text), 'notes.txt'), { text });
    }
});

test('a file without text says why', async () => {
    const compoundFile = Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex');
    const lockedDocx = Buffer.concat([compoundFile, Buffer.from('EncryptedPackage', 'utf16le')]);
    for (const [name, bytes, reason] of [
        ['locked.pdf', lockedPdf(), 'password_protected'],
        ['locked.docx', lockedDocx, 'password_protected'],
        ['blank.pdf', pdfOf(['']), 'no_text'],
        ['photo.jpg', pngOf(1, 1, () => [0, 0, 0]), 'no_text'],
        ['cut.pdf', pdfOf(['Text']).subarray(0, 60), 'unreadable'],
        ['cut.docx', docxOf(run('Text')).subarray(0, 200), 'unreadable'],
        [
            'noise.txt',
            Buffer.from(Array.from({ length: 999 }, (unused, at) => 7 + at * 37)),
            'unreadable',
        ],
    ]) {
        assert.deepEqual(await extractText(bytes, name), { reason }, name);
    }
});

test('a small file that unpacks past the limit is refused', async () => {
    assert.deepEqual(await extractText(docxOf(' '.repeat(51 * 2 ** 20)), 'big.docx'), OVER_LIMIT);

    const megabyte = deflateRawSync(Buffer.alloc(2 ** 20, ' '), {
        finishFlush: constants.Z_FULL_FLUSH,
    });
    const gigabyte = Buffer.concat([Buffer.from([0x78, 0x9c]), ...Array(1024).fill(megabyte)]);
    assert.deepEqual(await extractText(pdfOfStreams([gigabyte]), 'big.pdf'), OVER_LIMIT);
});
