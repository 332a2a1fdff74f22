import {
    IMAGE_EXTENSIONS,
    SOURCE_EXTENSIONS,
    UPLOAD_TYPES,
    uploadExtensionOf,
} from '@tackline/domain';

// A damaged or encrypted DOCX shows only its container, and one made from a template may keep its type.
const FORMS_OF_DOCX = ['zip', 'cfb', 'docm', 'dotx'];

// Some signatures are ordinary words: "BMW…" passes for a bitmap and "Our free…" for a film. Unlike
// those, text has no zero bytes unless it starts with the byte-order mark of UTF-16.
const mayBeText = bytes => !bytes.includes(0) || (bytes[0] === 0xff && bytes[1] === 0xfe);

const realExtension = (bytes, named, found) => {
    if (!found) {
        return IMAGE_EXTENSIONS.includes(named) ? null : named;
    }
    const isAsNamed =
        (named === 'docx' && FORMS_OF_DOCX.includes(found)) ||
        (named === 'txt' && found !== 'pdf' && found !== 'rtf' && mayBeText(bytes));
    return isAsNamed ? named : found.replace('apng', 'png');
};

/**
 * What a source really is, as `{ extension, type }`: by its content, or by its name for text and
 * damaged documents, which have no signature. Null for a type that Studio does not take.
 */
export const sourceTypeOf = async (bytes, fileName) => {
    const { fileTypeFromBuffer } = await import('file-type');
    const found = await fileTypeFromBuffer(bytes).catch(() => null);
    const extension = realExtension(
        bytes,
        uploadExtensionOf({ name: fileName }) ?? 'txt',
        found?.ext,
    );
    return SOURCE_EXTENSIONS.includes(extension)
        ? { extension, type: UPLOAD_TYPES[extension] }
        : null;
};
