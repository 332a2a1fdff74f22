import { addCompany } from '../../support/world.js';

export default {
    deleteRecord: {
        ownerOnly: true,
        ids: ['id'],
        input: async person => ({
            collection: 'companies',
            id: (await addCompany(person, { name: `Acme ${person.uid}` })).id,
        }),
    },
};
