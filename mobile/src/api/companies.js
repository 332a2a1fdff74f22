import {
    activityAbout,
    companySignalsQuery,
    MATCH_THRESHOLD,
    scoutCompaniesQuery,
} from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useCompany = id => useRecord('companies', id);

/** The matches, or with a `status` the saved or hidden companies whatever their score. */
export const useScoutCompanies = status =>
    useList(
        scoutCompaniesQuery(
            status
                ? { statuses: [status] }
                : { statuses: ['new', 'saved'], minScore: MATCH_THRESHOLD },
        ),
    );

export const useCompanySignals = companyId =>
    useList(companySignalsQuery({ companyId }), { pageSize: 10 });

const actions = {
    /** An owner's own change is queued. Anyone else's goes through the server, where a save claims. */
    setCompanyStatus: (store, company, status) => {
        const saving = status === 'saved';
        return company.ownerId === store.uid
            ? store.edit(
                  'companies',
                  company,
                  { status },
                  { activity: saving && activityAbout('saved', 'company', company) },
              )
            : store.preview(
                  'companies',
                  company,
                  { status, ownerId: saving ? store.uid : company.ownerId },
                  () => store.call('setScoutStatus', { id: company.id, status }),
              );
    },
};

export const useCompanyActions = () => useBound(actions);
