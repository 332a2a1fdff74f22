import { uploadFile } from '../../../dev/seed/files.js';
import { addReadSource } from '../../support/documents.js';
import { unique } from '../../support/world.js';

const ownUpload = async person => ({ key: await uploadFile(person, 'notes.txt', 'Some notes.') });

const ownDocument = async person => ({
    id: (await addReadSource(person, 'Guide', 'We write plainly.')).id,
});

const ownSources = async person => ({ sourceIds: [(await ownDocument(person)).id] });

const choices = async person => ({ ...(await ownSources(person)), format: 'outreach' });

export default {
    startUpload: { access: 'member', input: () => ({ extension: 'pdf', size: 100 }) },
    getFileUrl: { access: 'member', ownerOnly: true, input: ownUpload },
    removeUpload: { access: 'member', ownerOnly: true, input: ownUpload },
    addSource: {
        access: 'member',
        ownerOnly: true,
        input: async person => ({
            ...(await ownUpload(person)),
            id: unique(),
            fileName: 'notes.txt',
        }),
    },
    rereadSource: { access: 'member', ownerOnly: true, ids: ['id'], input: ownDocument },
    indexDocument: { access: 'member', ownerOnly: true, ids: ['id'], input: ownDocument },
    generateDocument: { access: 'member', ids: ['sourceIds'], input: choices },
    discardGeneration: {
        access: 'member',
        ownerOnly: true,
        ids: ['jobId'],
        input: async person => person.call('generateDocument', await choices(person)),
    },
    draftBrandVoice: { access: 'teamOwner', ids: ['sourceIds'], input: ownSources },
};
