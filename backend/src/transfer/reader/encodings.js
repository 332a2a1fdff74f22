import { isUtf8 } from 'node:buffer';
import { CODE_PAGE_LABELS } from '@tackline/domain';
import { decodeText } from '../../core/decodeText.js';

const SAMPLE_SPAN = 20_000;
const WORDS_SHOWN = 3;

/**
 * A file in a code page does not say which, and a few accented names are too little to tell them
 * apart. Gives the question, with some of its words as each page reads them, or none for Unicode.
 */
export const encodingQuestions = async bytes => {
    if (isUtf8(bytes) || bytes.subarray(0, SAMPLE_SPAN).includes(0)) {
        return [];
    }
    const start =
        bytes.lastIndexOf(
            '\n',
            bytes.findIndex(byte => byte > 127),
        ) + 1;
    const words = bytes.toString('latin1', start, start + SAMPLE_SPAN).split(/[ \t\r\n",;]/);
    const accented = new Set(
        words.filter(word => /[\x80-\xff]/.test(word)).map(word => word.slice(0, 30)),
    );
    const sample = Buffer.from([...accented].slice(0, WORDS_SHOWN).join(', '), 'latin1');
    const readings = await Promise.all(
        Object.keys(CODE_PAGE_LABELS).map(async page => [page, await decodeText(sample, page)]),
    );
    return [{ about: 'encoding', readings: Object.fromEntries(readings) }];
};
