export default {
    search: { access: 'member', ids: [], input: async () => ({ query: 'acme' }) },
};
