import { neverWentOut } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { createInbox } from '../services/inbox.js';
import { createMailer } from '../services/mail.js';
import { mailServerAt } from '../services/mailServer.js';
import { enrolContacts } from './enrolContacts.js';
import { changeEnrollment, endEnrollmentsBy, replanCadence, replanSlice } from './enrollments.js';
import { connectMailbox, disconnectMailbox, getMailbox, testMailbox } from './mailboxes.js';
import { onMemberLeaving } from './memberLeaving.js';
import { checkReplies, readInboxes } from './readInboxes.js';
import { closeReplies } from './replies.js';
import { rewriteDraft } from './rewriteDraft.js';
import { sendDraft, sendStep } from './sendDraft.js';
import { settleDraft, sweepSends } from './sendOutcomes.js';
import { skipStep, snoozeStep } from './steps.js';
import { allowAddress, blockAddress } from './suppressions.js';
import { unsubscribe } from './unsubscribe.js';

export default {
    callables: {
        sendDraft,
        settleDraft,
        rewriteDraft,
        enrolContacts,
        changeEnrollment,
        replanCadence,
        sendStep,
        skipStep,
        snoozeStep,
        checkReplies,
        closeReplies,
        getMailbox,
        testMailbox,
        connectMailbox,
        disconnectMailbox,
        blockAddress,
        allowAddress,
    },
    endpoints: { unsubscribe },
    schedules: {
        readInboxes: { minutes: 2, run: readInboxes },
        sweepSends: { minutes: 1, run: sweepSends },
    },
    jobs: { replanCadence: replanSlice },
    services: {
        mailer: settings =>
            createMailer({
                url: settings.required('SMTP_URL'),
                from: settings.required('MAIL_FROM'),
            }),
        inbox: (settings, { now }) => createInbox(mailServerAt(settings.required('IMAP_URL')), now),
    },
    beforeDelete: {
        drafts: (context, draft) => {
            if (!neverWentOut(draft)) {
                throw new Refusal('failed-precondition', 'Sent mail stays in the log.');
            }
        },
        cadences: endEnrollmentsBy('cadenceId'),
        contacts: endEnrollmentsBy('contactId'),
    },
    onMemberLeaving,
    secrets: ['SMTP_URL', 'IMAP_URL', 'MAILBOX_KEY'],
    unindexed: {
        drafts: ['body', 'fieldTimes', 'references', 'threadMessageIds'],
        cadences: ['steps'],
        enrollments: ['done'],
        replies: ['text', 'ownText'],
        mailboxes: ['cursor', 'sealedPassword'],
    },
};
