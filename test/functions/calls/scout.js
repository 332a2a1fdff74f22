import { addCompany, unique } from '../../support/world.js';

const ownCompany = async person => ({
    id: (await addCompany(person, { name: `Luff ${unique()}` })).id,
});

const onCompany = { access: 'member', ids: ['id'], input: ownCompany };

export default {
    addCompany: {
        access: 'member',
        input: async () => ({ name: 'Luff Lofts', domain: `${unique()}.example` }),
    },
    estimateMatches: {
        access: 'member',
        input: async () => ({
            industries: ['Sails'],
            employeeMin: 10,
            employeeMax: null,
            regions: [],
            keywords: [],
        }),
    },
    followFeed: {
        ...onCompany,
        ownerOnly: true,
        input: async person => ({
            ...(await ownCompany(person)),
            url: `${person.settings.required('DEV_FEEDS_URL')}/luff.example`,
        }),
    },
    getIcpChoices: { access: 'member', input: async () => ({}) },
    nameAccount: { ...onCompany, ownerOnly: true },
    refreshCompany: onCompany,
    refreshFeed: onCompany,
    rematch: { access: 'member', input: async () => ({}) },
    setScoutStatus: {
        ...onCompany,
        ownerOnly: true,
        input: async person => ({ ...(await ownCompany(person)), status: 'hidden' }),
    },
    unfollowFeed: { ...onCompany, ownerOnly: true },
};
