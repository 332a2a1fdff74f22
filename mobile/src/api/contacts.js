import {
    activityAbout,
    companyContactsQuery,
    dealsWithContactQuery,
    personaIdFor,
} from '@tackline/domain';
import { useBound, useList, useRecord } from './live';
import { setScoutStatus } from './scout';
import { usePersonas } from './targets';

export const useContact = id => useRecord('contacts', id);

export const useCompanyContacts = (companyId, options) =>
    useList(companyId ? companyContactsQuery({ companyId }) : null, options);

export const useContactDeals = contactId =>
    useList(dealsWithContactQuery({ contactId }), { pageSize: 10 });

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
    editContact: (store, contact, values) => store.edit('contacts', contact, values),
    setContactStatus: (store, contact, status) => setScoutStatus(store, 'contact', contact, status),
};

/** A job title that is added or changed brings its persona with it. */
export const useContactActions = () => {
    const { addContact, editContact, setContactStatus } = useBound(actions);
    const personas = usePersonas().rows;
    const withPersona = values =>
        'title' in values ? { personaId: personaIdFor(values, personas), ...values } : values;
    return {
        addContact: (companyId, values) => addContact(companyId, withPersona(values)),
        editContact: (contact, values) => editContact(contact, withPersona(values)),
        setContactStatus,
    };
};
