import { csvOf, uploadTable } from '../../support/transfer.js';

const upload = person => uploadTable(person, csvOf('Company,Website', 'Acme,acme.example'));

export default {
    previewImport: {
        access: 'member',
        ownerOnly: true,
        input: async person => ({ key: await upload(person) }),
    },
    startImport: {
        access: 'member',
        ownerOnly: true,
        input: async person => ({
            key: await upload(person),
            fileName: 'accounts.csv',
            choices: { kind: 'companies' },
        }),
    },
    startExport: { access: 'member', input: async () => ({ kind: 'companies' }) },
};
