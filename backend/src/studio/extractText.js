import { fork } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { IMAGE_EXTENSIONS } from '@tackline/domain';
import { sourceTypeOf } from './fileType.js';

const readInOwnProcess = file => {
    const reader = fork(new URL('./readerProcess.js', import.meta.url), {
        env: {},
        execArgv: [],
        serialization: 'advanced',
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    return new Promise((resolve, reject) => {
        reader
            .once('message', result => (result.error ? reject(result.error) : resolve(result)))
            .on('error', reject)
            .once('exit', () => reject(new Error('The reader ended without an answer')))
            .send(file);
    }).finally(() => reader.kill('SIGKILL'));
};

// One file at a time, since an instance has memory for only one reader.
let lastTurn = Promise.resolve();
const readInTurn = file => {
    const turn = lastTurn.then(() => readInOwnProcess(file));
    lastTurn = turn.then(
        () => {},
        () => {},
    );
    return turn;
};

const tidy = text =>
    stripVTControlCharacters(text)
        .toWellFormed()
        .normalize('NFC')
        .replace(/\r\n?|[\f\v\u0085\u2028\u2029]/g, '\n')
        .replace(/[^\P{Cc}\s]|[\u00ad\u200b\ufeff]/gu, '')
        .replace(/[^\S\n]+/g, ' ')
        .replace(/ ?\n ?/g, '\n')
        .replace(/\n{3,}/g, '\n\n')
        .trim();

/**
 * The text of a PDF, DOCX, TXT or image as `{ text }`, or the `{ reason }` why it has none:
 * 'password_protected', 'no_text' or 'unreadable'. The last comes with `overLimit` when the file
 * unpacks to too much.
 */
export const extractText = async (bytes, fileName = '') => {
    const { extension } = (await sourceTypeOf(bytes, fileName)) ?? {};
    if (!extension || IMAGE_EXTENSIONS.includes(extension)) {
        return { reason: extension ? 'no_text' : 'unreadable' };
    }
    const result = await readInTurn({ extension, bytes });
    if (result.reason) {
        return result;
    }
    const text = tidy(result.text);
    return /[\p{L}\p{N}]/u.test(text) ? { text } : { reason: 'no_text' };
};
