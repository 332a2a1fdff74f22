import { writePassages } from '../../backend/src/search/passages.js';
import { addRecord } from './world.js';

/** A source whose text has been read, with no file behind it. */
export const addReadSource = async (person, title, text, fields) => {
    const source = await addRecord(person, 'documents', {
        kind: 'source',
        title,
        text: text.slice(0, 200),
        description: '',
        sourceIds: [],
        textState: 'ready',
        ...fields,
    });
    await writePassages(person, source, text);
    return source;
};
