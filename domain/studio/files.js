import * as v from 'valibot';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const MAX_UPLOAD_BYTES = 25 * MEGABYTE;

/** The media type of each extension that can be uploaded. */
export const UPLOAD_TYPES = {
    pdf: 'application/pdf',
    docx: 'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    txt: 'text/plain',
    png: 'image/png',
    jpg: 'image/jpeg',
    jpeg: 'image/jpeg',
    gif: 'image/gif',
    webp: 'image/webp',
    heic: 'image/heic',
    heif: 'image/heif',
    csv: 'text/csv',
    tsv: 'text/tab-separated-values',
    xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const IMAGE_EXTENSIONS = ['png', 'jpg', 'jpeg', 'gif', 'webp', 'heic', 'heif'];
export const SOURCE_EXTENSIONS = ['pdf', 'docx', 'txt', ...IMAGE_EXTENSIONS];

const UNSUPPORTED_SOURCE = 'This type of file isn’t supported. Choose a PDF, DOCX, TXT or image.';

/** No segment starts with a dot and none needs escaping, so a key cannot leave its folder. */
export const isFileKey = key => /^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/.test(key);

export const fileKeyField = v.pipe(
    v.string(),
    v.maxLength(500),
    v.check(isFileKey, 'That is not a valid file key'),
);

/** By the name, or by the media type for a name such as "Pricing v1.2" from a cloud drive. */
export const uploadExtensionOf = ({ name, type }) => {
    const known = Object.keys(UPLOAD_TYPES);
    return (
        known.find(extension => name.toLowerCase().endsWith(`.${extension}`)) ??
        known.find(extension => UPLOAD_TYPES[extension] === type) ??
        null
    );
};

/** "840 KB", "2.4 MB". Rounded up, so that a file just over a limit does not read as within it. */
export const formatFileSize = bytes =>
    bytes < MEGABYTE
        ? `${Math.ceil(bytes / KILOBYTE)} KB`
        : `${Math.ceil((bytes / MEGABYTE) * 10) / 10} MB`;

export const uploadSizeProblem = size => {
    if (size > MAX_UPLOAD_BYTES) {
        return `This file is too large (${formatFileSize(size)}). The limit is ${formatFileSize(MAX_UPLOAD_BYTES)}.`;
    }
    return size === 0 ? 'This file is empty.' : null;
};

/** Why a picked file cannot be uploaded, or null. */
export const uploadProblem = file =>
    uploadExtensionOf(file) ? uploadSizeProblem(file.size) : 'This type of file isn’t supported.';

/** Why a picked file cannot be a Studio source, or null. */
export const sourceFileProblem = file =>
    SOURCE_EXTENSIONS.includes(uploadExtensionOf(file))
        ? uploadSizeProblem(file.size)
        : UNSUPPORTED_SOURCE;
