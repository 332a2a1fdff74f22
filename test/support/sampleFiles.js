import { deflateSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';

const WORD_NAMESPACE = 'http://schemas.openxmlformats.org/wordprocessingml/2006/main';
const HELVETICA = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';

/** One pixel. */
export const PNG = Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
);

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
                'word/document.xml': strToU8(
                    `<w:document xmlns:w="${WORD_NAMESPACE}"><w:body>${body}</w:body></w:document>`,
                ),
            },
            { level: 1 },
        ),
    );
