import { randomUUID } from 'node:crypto';
import { crc32, deflateSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { UPLOAD_TYPES, uploadExtensionOf } from '@tackline/domain';

// Small files made in code, and their upload, for the seed and the tests.

const OOXML = 'http://schemas.openxmlformats.org';
const HELVETICA = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';

const words32 = (...numbers) => Buffer.from(new Uint32Array(numbers).buffer).swap32();

const pngChunk = (name, data) => {
    const body = Buffer.concat([Buffer.from(name), data]);
    return Buffer.concat([words32(data.length), body, words32(crc32(body))]);
};

/** A PNG whose pixels `colourAt(x, y)` gives as [red, green, blue]. */
export const pngOf = (width, height, colourAt) => {
    const rowAt = y => Array.from({ length: width }, (unused, x) => colourAt(x, y)).flat();
    const rows = Array.from({ length: height }, (unused, y) => Buffer.from([0, ...rowAt(y)]));
    return Buffer.concat([
        Buffer.from('89504e470d0a1a0a', 'hex'),
        pngChunk('IHDR', Buffer.concat([words32(width, height), Buffer.from([8, 2, 0, 0, 0])])),
        pngChunk('IDAT', deflateSync(Buffer.concat(rows))),
        pngChunk('IEND', Buffer.alloc(0)),
    ]);
};

/** A PDF with one page for each deflated content stream. */
export const pdfOfStreams = (streams, { font = HELVETICA, trailer = '' } = {}) => {
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        `<< /Type /Pages /Count ${streams.length} /MediaBox [0 0 612 792]
            /Resources << /Font << /F1 ${font} >> >>
            /Kids [${streams.map((stream, index) => `${3 + index * 2} 0 R`).join(' ')}] >>`,
        ...streams.flatMap((stream, index) => [
            `<< /Type /Page /Parent 2 0 R /Contents ${4 + index * 2} 0 R >>`,
            `<< /Filter /FlateDecode /Length ${stream.length} >>\nstream\n${stream.toString('latin1')}\nendstream`,
        ]),
    ];
    let body = '%PDF-1.4\n';
    let table = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
    objects.forEach((object, index) => {
        table += `${String(body.length).padStart(10, '0')} 00000 n \n`;
        body += `${index + 1} 0 obj\n${object}\nendobj\n`;
    });
    const end = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailer} >>`;
    return Buffer.from(`${body}${table}${end}\nstartxref\n${body.length}\n%%EOF\n`, 'latin1');
};

const drawLines = text =>
    `BT /F1 9 Tf 12 TL 40 760 Td ${text.replace(/.+/g, line => `(${line}) Tj T*`)} ET`;

/** A PDF with a page for each text. */
export const pdfOf = (pages, options) =>
    pdfOfStreams(
        pages.map(text => deflateSync(drawLines(text))),
        options,
    );

/** A PDF that the empty password does not open. */
export const lockedPdf = () => {
    const hash = `<${'ab'.repeat(32)}>`;
    return pdfOf(['Secret'], {
        trailer: `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`,
    });
};

/** A DOCX with this WordprocessingML as its body. */
export const docxOf = body =>
    Buffer.from(
        zipSync(
            {
                '[Content_Types].xml': strToU8(
                    `<Types xmlns="${OOXML}/package/2006/content-types">
                    <Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
                    <Override PartName="/word/document.xml" ContentType="${UPLOAD_TYPES.docx}.main+xml"/></Types>`,
                ),
                '_rels/.rels': strToU8(
                    `<Relationships xmlns="${OOXML}/package/2006/relationships">
                    <Relationship Id="r1" Type="${OOXML}/officeDocument/2006/relationships/officeDocument" Target="word/document.xml"/></Relationships>`,
                ),
                'word/document.xml': strToU8(
                    `<w:document xmlns:w="${OOXML}/wordprocessingml/2006/main"><w:body>${body}</w:body></w:document>`,
                ),
            },
            { level: 1 },
        ),
    );

/** Uploads a file as a person, the way MediaStore does, and gives its key. */
export const uploadFile = async (person, name, body) => {
    const { key, url, type } = await person.call('startUpload', {
        extension: uploadExtensionOf({ name }),
        size: Buffer.byteLength(body),
    });
    await fetch(url, { method: 'PUT', body, headers: { 'content-type': type } });
    return key;
};

/** Uploads a file to Studio and gives its document's id. A job then reads its text. */
export const uploadSource = async (person, fileName, body) => {
    const key = await uploadFile(person, fileName, body);
    return (await person.call('addSource', { id: randomUUID(), key, fileName })).id;
};
