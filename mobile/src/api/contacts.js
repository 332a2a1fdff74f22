import { activityAbout, companyContactsQuery } from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useContact = id => useRecord('contacts', id);

export const useCompanyContacts = companyId =>
    useList(companyId ? companyContactsQuery({ companyId }) : null);

const actions = {
    addContact: (store, companyId, values) =>
        store.create(
            'contacts',
            { companyId, personaId: null, status: 'saved', ...values },
            {
                activity: contact =>
                    activityAbout('added', 'contact', contact, `at ${contact.companyName}`),
            },
        ),
};

export const useContactActions = () => useBound(actions);
