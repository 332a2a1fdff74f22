import { UNSENT_STATES } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';
import { createMailer } from '../services/mail.js';
import { sendDraft } from './sendDraft.js';

export default {
    callables: { sendDraft },
    services: {
        mailer: settings =>
            createMailer({
                url: settings.required('SMTP_URL'),
                from: settings.required('MAIL_FROM'),
            }),
    },
    beforeDelete: {
        drafts: (context, draft) => {
            if (!UNSENT_STATES.includes(draft.state)) {
                throw new Refusal('failed-precondition', 'Sent mail stays in the log.');
            }
        },
    },
    secrets: ['SMTP_URL'],
    unindexed: { drafts: ['body', 'fieldTimes'] },
};
