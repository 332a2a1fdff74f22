import * as v from 'valibot';
import { MAX_NAME_LENGTH, nameField, requiredTextField, textField } from '../common/fields.js';
import { defineQuery } from '../common/query.js';
import { clipText } from '../common/text.js';
import { SOURCE_EXTENSIONS } from './files.js';

export const MAX_DOCUMENT_LENGTH = 100_000;
const MAX_SOURCE_DESCRIPTION_LENGTH = 5000;
/** How much of a source's text is kept in passages: about 1,500 pages. */
export const MAX_SOURCE_TEXT_LENGTH = 4_000_000;

export const DOCUMENT_KIND_LABELS = {
    source: 'Source',
    podcast: 'Podcast script',
    white_paper: 'White paper',
    blog: 'Blog',
    outreach: 'Outreach email',
    account_plan: 'Account plan',
    poc: 'POC document',
};

/** A source's `textState` is 'reading', 'ready', or one of these. */
export const SOURCE_TEXT_PROBLEMS = {
    password_protected: 'This file is password-protected',
    unreadable: 'This file is damaged',
    no_text: 'This file is image-only or blank',
    too_large: 'This file is too big once unpacked',
    failed: 'Reading failed on our side',
};

const KNOWN_ENDING = new RegExp(`\\.(${SOURCE_EXTENSIONS.join('|')})$`, 'i');

export const titleOfFile = fileName =>
    clipText(
        fileName
            .replace(KNOWN_ENDING, '')
            .replace(/[\s_]+/g, ' ')
            .trim() || 'Untitled',
        MAX_NAME_LENGTH,
    );

export const isImageSource = document => Boolean(document.fileType?.startsWith('image/'));

export const hasOwnText = document => document.kind !== 'source' || document.textState === 'ready';

/** Why nothing can be generated from a document yet, or null. */
export const sourceObstacle = document => {
    if (document.textState === 'reading') {
        return 'Still being read';
    }
    return hasOwnText(document) || document.description ? null : 'Needs a description';
};

const titleField = nameField('Enter a title');

export const writtenDocumentSchema = v.object({
    title: titleField,
    text: requiredTextField(MAX_DOCUMENT_LENGTH, 'Write some text'),
});

export const sourceDocumentSchema = v.object({
    title: titleField,
    description: textField(MAX_SOURCE_DESCRIPTION_LENGTH),
});

export const documentsQuery = defineQuery({
    collection: 'documents',
    optional: { kind: ['kind', '=='] },
    orderBy: [['createdAt', 'desc']],
});
