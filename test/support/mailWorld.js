import { DAY_MS } from '@tackline/domain';
import { startMailServers } from '../../dev/standins/mail/mailServers.js';
import {
    addCadence,
    addDraft,
    addProspect,
    enrol,
    MAIL,
    setPostalAddress,
    stepOf,
} from './outreach.js';
import { isolatedServices, newOwner } from './world.js';

/** A team with a database, mail servers and a clock of its own, which starts on 7 January 2027. */
export const mailWorld = async (testContext, { timeZone = 'UTC', settings, ...handedIn } = {}) => {
    const servers = await startMailServers();
    testContext.after(servers.stop);
    const clock = { now: Date.parse('2027-01-07T15:00:00Z') };
    const services = isolatedServices({
        now: () => clock.now,
        settings: {
            SMTP_URL: `smtp://127.0.0.1:${servers.ports.smtp}`,
            IMAP_URL: process.env.IMAP_URL.replace(/\d+$/, servers.ports.imap),
            ...settings,
        },
        ...handedIn,
    });
    const ada = await newOwner(services, { timeZone });
    await setPostalAddress(ada);

    const current = ({ id }) => ada.get('enrollments', id);
    const sendStep = async enrollment => ada.call('sendStep', stepOf(await current(enrollment)));
    const enrolled = async (fields, steps) => {
        const [cadence, contact] = await Promise.all([
            addCadence(ada, steps),
            addProspect(ada, fields),
        ]);
        return { cadence, contact, enrollment: await enrol(ada, cadence, contact) };
    };

    return {
        ...servers,
        services,
        clock,
        ada,
        current,
        sendStep,
        enrolled,
        passDays: days => {
            clock.now += days * DAY_MS;
        },
        send: async (fields, person = ada) => {
            const { id } = await addDraft(person, fields);
            await person.call('sendDraft', { draftId: id, ...MAIL, ...fields });
            return person.get('drafts', id);
        },
        /** Enrols a prospect and sends the first step. `mail` is what the SMTP server got. */
        contacted: async (fields, steps) => {
            const records = await enrolled(fields, steps);
            await sendStep(records.enrollment);
            return { ...records, mail: servers.sent[0] };
        },
        receive: (...messages) => {
            messages.forEach(servers.deliver);
            return ada.call('checkReplies');
        },
    };
};
