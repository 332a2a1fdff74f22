import { cadenceEnrollmentsQuery, cadencesQuery, contactEnrollmentsQuery } from '@tackline/domain';
import { useBound, useList, useRecord } from './live';

export const useCadences = () => useList(cadencesQuery());

export const useCadence = id => useRecord('cadences', id);

export const useEnrollment = id => useRecord('enrollments', id);

export const useCadenceEnrollments = (cadenceId, states) =>
    useList(cadenceEnrollmentsQuery({ cadenceId, states }));

export const useContactEnrollments = contactId =>
    useList(contactEnrollmentsQuery({ contactId }), { pageSize: 3 });

const actions = {
    newStep: (store, dayOffset) => ({ id: store.newId(), dayOffset, subject: '', body: '' }),
    addCadence: (store, values) => store.create('cadences', values),
    editCadence: (store, cadence, values) =>
        store.edit('cadences', cadence, values, {
            followUp: { name: 'replanCadence', input: { cadenceId: cadence.id } },
        }),
    /** Gives the number `enrolled`, and who was `skipped` with the reason. */
    enrol: (store, cadenceId, contactIds) => store.call('enrolContacts', { cadenceId, contactIds }),
    /** `change` is 'pause', 'resume', 'remove' or 'replied'. */
    changeEnrollment: (store, enrollmentId, change) =>
        store.call('changeEnrollment', { enrollmentId, change }),
    snoozeStep: (store, enrollmentId, until) => store.call('snoozeStep', { enrollmentId, until }),
    // Naming the step's draft makes these two wait for its queued edits.
    skipStep: (store, enrollmentId, draftId) => store.call('skipStep', { enrollmentId, draftId }),
    sendStep: (store, enrollmentId, draftId) => store.call('sendStep', { enrollmentId, draftId }),
};

export const useCadenceActions = () => useBound(actions);
