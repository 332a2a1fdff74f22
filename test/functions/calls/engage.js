import { addDays, dayOf } from '@tackline/domain';
import {
    addCadence,
    addDraft,
    addProspect,
    enrol,
    MAIL,
    mailboxAt,
    setPostalAddress,
    stepOf,
} from '../../support/outreach.js';
import { ports } from '../../support/ports.js';

const enrollmentOf = async person => {
    await setPostalAddress(person);
    return enrol(person, await addCadence(person), await addProspect(person));
};

const open = input => ({ access: 'member', ownerOnly: false, ids: [], input: async () => input });

const owned = (field, make, rest) => ({
    access: 'member',
    ownerOnly: true,
    ids: [field],
    input: async person => ({ [field]: (await make(person)).id, ...rest }),
});

const onStep = {
    ...owned('enrollmentId'),
    input: async person => stepOf(await enrollmentOf(person)),
};

export default {
    sendDraft: owned('draftId', addDraft, MAIL),
    settleDraft: owned('draftId', person => addDraft(person, { state: 'unknown' }), {
        wasSent: false,
    }),
    rewriteDraft: open({ ...MAIL, instruction: 'Make it shorter.' }),
    enrolContacts: {
        ...open(),
        ids: ['cadenceId'],
        input: async person => ({
            cadenceId: (await addCadence(person)).id,
            contactIds: [(await addProspect(person)).id],
        }),
    },
    changeEnrollment: owned('enrollmentId', enrollmentOf, { change: 'pause' }),
    replanCadence: owned('cadenceId', addCadence),
    sendStep: onStep,
    skipStep: onStep,
    snoozeStep: owned('enrollmentId', enrollmentOf, {
        until: addDays(dayOf(Date.now(), 'UTC'), 3),
    }),
    checkReplies: open({}),
    closeReplies: owned('threadId', addDraft),
    getMailbox: open({}),
    testMailbox: open(mailboxAt(ports)),
    connectMailbox: open(mailboxAt(ports)),
    disconnectMailbox: open({}),
    blockAddress: open({ email: 'nobody@tidewater.example' }),
    allowAddress: { ...open({ email: 'nobody@tidewater.example' }), access: 'teamOwner' },
};
