import { fileURLToPath } from 'node:url';
import { decodeText } from '../core/decodeText.js';

const MAX_DOCX_XML_BYTES = 50 * 2 ** 20;

// Word keeps an encrypted document in a compound file, in a stream of this name.
const ENCRYPTED_PACKAGE = Buffer.from('EncryptedPackage', 'utf16le');

const AS_WRITTEN = { uppercase: false };
const PLAIN_TEXT = {
    wordwrap: false,
    limits: { maxInputLength: Infinity },
    selectors: [
        { selector: 'a', options: { ignoreHref: true } },
        // A footnote's text stays, without the links to and from it.
        { selector: 'a[id*="note-ref-"]', format: 'skip' },
        { selector: 'a[href*="note-ref-"]', format: 'skip' },
        { selector: 'img', format: 'skip' },
        ...[1, 2, 3, 4, 5, 6].map(level => ({ selector: `h${level}`, options: AS_WRITTEN })),
    ],
};

export const OVER_LIMIT = { reason: 'unreadable', overLimit: true };

const readPdf = async bytes => {
    const { extractText, getDocumentProxy } = await import('unpdf');
    // Chinese, Japanese and Korean fonts name their encoding, and PDF.js reads it from this folder.
    const cMapUrl = fileURLToPath(
        new URL('cmaps/', import.meta.resolve('pdfjs-dist/package.json')),
    );
    try {
        const pdf = await getDocumentProxy(new Uint8Array(bytes), { cMapUrl, verbosity: 0 });
        return { text: (await extractText(pdf)).text.join('\n\n') };
    } catch (error) {
        return { reason: error.name === 'PasswordException' ? 'password_protected' : 'unreadable' };
    }
};

const readDocx = async bytes => {
    const [{ unzipSync }, { default: mammoth }, { convert }] = await Promise.all([
        import('fflate'),
        import('mammoth'),
        import('html-to-text'),
    ]);
    try {
        let xmlBytes = 0;
        unzipSync(bytes, {
            filter: ({ name, originalSize }) => {
                xmlBytes += name.endsWith('.xml') ? originalSize : 0;
                return false;
            },
        });
        if (xmlBytes > MAX_DOCX_XML_BYTES) {
            return OVER_LIMIT;
        }
        // Mammoth's own plain text drops footnotes, and joins the words around a line break.
        const { value: html } = await mammoth.convertToHtml(
            { buffer: bytes },
            { includeEmbeddedStyleMap: false, convertImage: mammoth.images.imgElement(() => ({})) },
        );
        return { text: convert(html, PLAIN_TEXT) };
    } catch {
        return { reason: bytes.includes(ENCRYPTED_PACKAGE) ? 'password_protected' : 'unreadable' };
    }
};

const readTxt = async bytes => {
    try {
        const text = await decodeText(bytes);
        const noise = text.length - text.replace(/[^\P{Cc}\s]|[\p{Co}\ufffd]/gu, '').length;
        return noise > 1 + text.length / 50 ? { reason: 'unreadable' } : { text };
    } catch {
        return { reason: 'unreadable' };
    }
};

/** Extension → a function from a file's bytes to its `{ text }` or a `{ reason }`. */
export const READERS = { pdf: readPdf, docx: readDocx, txt: readTxt };
