import { isUtf8 } from 'node:buffer';

/**
 * A file's text, in the encoding that it has `stated` or else the one that it appears to have.
 * Rejects when that encoding is not supported.
 */
export const decodeText = async (bytes, stated) => {
    const [{ detect }, { default: iconv }] = await Promise.all([
        import('chardet'),
        import('iconv-lite'),
    ]);
    // Asked about English UTF-8 with an accent or two, chardet answers Latin-1.
    return iconv.decode(bytes, isUtf8(bytes) ? 'utf8' : (stated ?? detect(bytes)));
};
