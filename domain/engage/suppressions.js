import { emailKey } from '../common/email.js';

/** Why an address gets no mail. A recipient's own unsubscribe or complaint can never be lifted. */
export const SUPPRESSION_CAUSES = {
    unsubscribed: { label: 'Unsubscribed', told: 'has unsubscribed' },
    complained: { label: 'Reported as spam', told: 'reported your team’s mail as spam' },
    opted_out: { label: 'Opted out', told: 'asked not to be emailed', liftable: true },
    bounced: { label: 'Bounced', told: 'bounced as a dead address', liftable: true },
    blocked: { label: 'Do not email', told: 'is on your team’s do-not-email list', liftable: true },
};

/** The document id that stands for an address, however it is capitalised. */
export const addressIdOf = email => emailKey(email).replace(/[%/]/g, encodeURIComponent);

export const describeSuppression = ({ email, cause }) =>
    `${email} ${SUPPRESSION_CAUSES[cause].told}.`;
