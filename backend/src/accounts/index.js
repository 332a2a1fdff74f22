import { createMailer } from '../services/mail.js';
import { billingWebhook } from './billingWebhook.js';
import { confirmAddress, requestCode, resendConfirmation, verifyCode } from './codeSignIn.js';
import { cancelInvite, inviteMember, listInvites } from './invites.js';
import { handOverRecords } from './leaving.js';
import { getSubscription } from './plans.js';
import { completeSignUp } from './signUp.js';
import { handOverTeam, joinTeam, publishProfile, reassignRecord, removeMember } from './team.js';
import { requestDeletion } from './tickets.js';

export default {
    callables: {
        requestCode,
        verifyCode,
        completeSignUp,
        resendConfirmation,
        confirmAddress,
        getSubscription,
        publishProfile,
        inviteMember,
        listInvites,
        cancelInvite,
        joinTeam,
        removeMember,
        handOverTeam,
        reassignRecord,
        requestDeletion,
    },
    endpoints: { billingWebhook },
    jobs: { handOverRecords },
    services: {
        accountMailer: settings =>
            createMailer({
                url: settings.required('ACCOUNT_SMTP_URL'),
                from: settings.required('ACCOUNT_MAIL_FROM'),
            }),
    },
    secrets: ['BILLING_WEBHOOK_SECRET', 'ACCOUNT_CODE_SECRET', 'ACCOUNT_SMTP_URL'],
    expiring: ['rateCounters', 'signInCodes', 'invites', 'billingEvents'],
};
