import * as v from 'valibot';
import {
    activityAbout,
    clipText,
    fileKeyField,
    hasOwnText,
    HOUR_MS,
    idField,
    isImageSource,
    MAX_SOURCE_TEXT_LENGTH,
    requiredTextField,
    titleOfFile,
} from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { startJob } from '../jobs/runner.js';
import { writePassages } from '../search/passages.js';
import { extractText } from './extractText.js';
import { sourceTypeOf } from './fileType.js';
import { unlistFile } from './temporaryFiles.js';
import { readOwnUpload, removeUpload, requireOwnUpload } from './uploads.js';

// The record holds the start of the text, to show. The whole of it is in the passages.
const EXCERPT_LENGTH = 4000;
const WRONG_CONTENT = 'This file isn’t really a PDF, DOCX, TXT or image.';
const REREAD_ALLOWANCE = {
    limit: 30,
    windowMs: HOUR_MS,
    message: 'That is a lot of retries. Try again in an hour.',
};

/** Makes a source of the caller's upload. Repeating the call adds nothing. */
export const addSource = {
    input: v.object({
        id: idField(),
        key: fileKeyField,
        fileName: requiredTextField(1000, 'The file has no name'),
    }),
    run: async (context, { id, key, fileName }) => {
        const isAdded = async transaction => {
            const found = await context.find('documents', id, transaction);
            if (found && (found.fileKey !== key || found.ownerId !== context.uid)) {
                throw new Refusal('already-exists', 'Another document has that id.');
            }
            return Boolean(found);
        };
        if (await isAdded()) {
            return { id };
        }

        const bytes = await readOwnUpload(context, key);
        const real = await sourceTypeOf(bytes, key);
        if (!real) {
            await removeUpload.run(context, { key });
            throw new Refusal('invalid-argument', WRONG_CONTENT, { reason: 'wrong_content' });
        }
        const isImage = isImageSource({ fileType: real.type });
        const source = {
            kind: 'source',
            title: titleOfFile(fileName),
            text: '',
            description: '',
            sourceIds: [],
            fileKey: key,
            fileType: real.type,
            fileExtension: real.extension,
            fileSize: bytes.length,
            textState: isImage ? 'no_text' : 'reading',
        };
        await context.db.runTransaction(async transaction => {
            if (await isAdded(transaction)) {
                return;
            }
            await requireOwnUpload(context, key, transaction);
            unlistFile(context, transaction, key);
            transaction.create(
                context.ref('documents', id),
                context.newRecord('documents', source),
            );
            context.logActivity(
                transaction,
                activityAbout('uploaded', 'document', { ...source, id }),
            );
            if (!isImage) {
                await startJob(context, 'readSource', { id }, transaction);
            }
        });
        return { id };
    },
};

export const rereadSource = {
    input: v.object({ id: idField() }),
    run: async (context, { id }) => {
        await spendAllowance(context, `reread:${context.uid}`, REREAD_ALLOWANCE);
        await context.db.runTransaction(async transaction => {
            const source = await context.getOwned('documents', id, transaction);
            if (source.textState === 'failed' || source.textState === 'reading') {
                transaction.update(
                    context.ref('documents', id),
                    context.serverPatch('documents', source, { textState: 'reading' }),
                );
                await startJob(context, 'readSource', { id }, transaction);
            }
        });
    },
};

/** Brings the passages in line with what a person wrote. Those from a file never change. */
export const indexWrittenText = async (context, document) => {
    if (document.kind !== 'source') {
        await writePassages(context, document, document.text);
    } else if (!hasOwnText(document) && document.textState !== 'reading') {
        await writePassages(context, document, document.description);
    }
};

export const indexDocument = {
    input: v.object({ id: idField() }),
    run: async (context, { id }) =>
        indexWrittenText(context, await context.getOwned('documents', id)),
};

const indexFile = async (context, source) => {
    const bytes = await context.files.read(source.fileKey);
    const { text, reason, overLimit } = await extractText(bytes, source.fileKey);
    if (reason) {
        return { textState: overLimit ? 'too_large' : reason };
    }
    await writePassages(context, source, clipText(text, MAX_SOURCE_TEXT_LENGTH));
    return { textState: 'ready', text: clipText(text, EXCERPT_LENGTH), textLength: text.length };
};

/** The job that extracts a source's text. Its row shows the outcome, a failure of ours included. */
export const readSource = async (context, { input: { id } }) => {
    const source = await context.find('documents', id);
    if (source?.textState !== 'reading') {
        return { done: true };
    }
    const outcome = await indexFile(context, source).catch(error => {
        context.logger.error(error);
        return { textState: 'failed' };
    });
    // It may have been renamed, described or deleted meanwhile.
    const latest = await context.db.runTransaction(async transaction => {
        const stored = await context.find('documents', id, transaction);
        if (stored?.textState !== 'reading') {
            return stored;
        }
        transaction.update(
            context.ref('documents', id),
            context.serverPatch('documents', stored, outcome),
        );
        return { ...stored, ...outcome };
    });
    await (latest ? indexWrittenText(context, latest) : writePassages(context, source, ''));
    return { done: true };
};

export const removeSourceFile = (context, { fileKey }) =>
    fileKey ? () => context.files.remove(fileKey) : undefined;
