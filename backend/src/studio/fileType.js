import { IMAGE_EXTENSIONS, SOURCE_EXTENSIONS, UPLOAD_TYPES, uploadExtensionOf } from '@tackline/domain';

// A damaged or encrypted DOCX shows only its container, and XML or a calendar is still text.
const CONTAINERS = { docx: ['zip', 'cfb'], txt: ['xml', 'ics', 'vcf', 'vtt'] };

// file-type takes the byte-order mark of UTF-16 for the start of MPEG audio.
const hasByteOrderMark = bytes => bytes[0] === 0xff && bytes[1] === 0xfe;

/**
 * What a source really is, as `{ extension, type }`: by its content, or by its name for text and
 * damaged documents, which have no signature. Null for a type that Studio does not take.
 */
export const sourceTypeOf = async (bytes, fileName) => {
    const { fileTypeFromBuffer } = await import('file-type');
    const named = uploadExtensionOf({ name: fileName }) ?? 'txt';
    const found = hasByteOrderMark(bytes)
        ? undefined
        : (await fileTypeFromBuffer(bytes).catch(() => {}))?.ext.replace('apng', 'png');
    if (!found && IMAGE_EXTENSIONS.includes(named)) {
        return null;
    }
    const extension = !found || CONTAINERS[named]?.includes(found) ? named : found;
    return SOURCE_EXTENSIONS.includes(extension)
        ? { extension, type: UPLOAD_TYPES[extension] }
        : null;
};
