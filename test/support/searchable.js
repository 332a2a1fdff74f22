import { writePassages } from '../../backend/src/search/passages.js';
import { addRecord } from './world.js';

export const addIndexedDocument = async (person, title, text) => {
    const document = await addRecord(person, 'documents', {
        kind: 'blog',
        title,
        text: text.slice(0, 2000),
        description: '',
        sourceIds: [],
    });
    await writePassages(person, document, text);
    return document;
};

export const addSignalAt = (person, company, kind, title) =>
    addRecord(person, 'signals', {
        ownerId: null,
        companyId: company.id,
        companyName: company.name,
        kind,
        title,
        url: `https://press.example/${kind}`,
        publishedAt: Date.now(),
    });
