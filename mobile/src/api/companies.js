import { companySignalsQuery } from '@tackline/domain';
import { useBound, useList, useRecord } from './live';
import { refreshAfter } from './scout';

export const useCompany = id => useRecord('companies', id);

export const useCompanySignals = companyId =>
    useList(companySignalsQuery({ companyId }), { pageSize: 6 });

const actions = {
    /** Gives the company's `id`, and the `outcome`: 'added', 'filled' or 'existing'. */
    addCompany: (store, values) => store.call('addCompany', values),
    editCompany: (store, company, values) =>
        store.edit('companies', company, values, { followUp: refreshAfter(company) }),
    nameAccount: (store, company) =>
        store.preview(
            'companies',
            company,
            { named: true, status: 'saved', ownerId: store.uid },
            () => store.call('nameAccount', { id: company.id }),
        ),
    followFeed: (store, { id }, url) => store.call('followFeed', { id, url }),
    unfollowFeed: (store, { id }) => store.call('unfollowFeed', { id }),
    refreshFeed: (store, { id }) => store.call('refreshFeed', { id }),
};

export const useCompanyActions = () => useBound(actions);
