import { cadenceEnrollmentsQuery, stepDraftId } from '@tackline/domain';
import { addCompany, addContact, addRecord, unique } from './world.js';

export const STEPS = [
    {
        id: 'intro',
        dayOffset: 0,
        subject: 'Port calls at {{company}}',
        body: 'Hi {{firstName}}, shall we talk?',
    },
    { id: 'nudge', dayOffset: 3, subject: '', body: 'Any thoughts, {{firstName|friend}}?' },
    { id: 'leave', dayOffset: 4, subject: 'Closing the loop', body: 'I’ll stop here.' },
];

export const MAIL = { to: 'ines@tidewater.example', subject: 'Port calls', body: 'Shall we talk?' };

export const setPostalAddress = (person, postalAddress = '1 Quay Street\nBergen') =>
    person.ref('teams', person.teamId).update({ postalAddress });

export const addDraft = (person, fields) =>
    addRecord(person, 'drafts', {
        ...MAIL,
        state: 'draft',
        contactId: null,
        opportunityId: null,
        companyId: null,
        ...fields,
    });

export const addCadence = (person, steps = STEPS) =>
    addRecord(person, 'cadences', { name: 'Harbours', steps });

export const addProspect = async (person, { companyName = 'Tidewater', ...fields } = {}) =>
    addContact(person, await addCompany(person, { name: companyName }), {
        name: 'Ines Berg',
        email: `ines.${unique()}@tidewater.example`,
        status: 'saved',
        ownerId: person.uid,
        ...fields,
    });

/** Enrols a contact, and gives the enrollment. */
export const enrol = async (person, cadence, contact) => {
    await person.call('enrolContacts', { cadenceId: cadence.id, contactIds: [contact.id] });
    const enrollments = await person.list(
        cadenceEnrollmentsQuery({ cadenceId: cadence.id, states: ['active'] }),
    );
    return enrollments.find(({ contactId }) => contactId === contact.id);
};

/** The input that names the step which an enrollment was at when it was read. */
export const stepOf = ({ id, stepId }) => ({ enrollmentId: id, draftId: stepDraftId(id, stepId) });

export const mailboxAt = ({ smtp, imap }, address = `ada.${unique()}@keelworks.example`) => ({
    address,
    username: '',
    password: 'harbour pilot 77',
    smtpHost: '127.0.0.1',
    smtpPort: smtp,
    imapHost: '127.0.0.1',
    imapPort: imap,
});
