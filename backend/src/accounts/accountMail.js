import { formatInviteCode, INVITE_DAYS, SIGN_IN_CODE_MINUTES } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';

const oneLine = text => text.replace(/\s+/g, ' ');

const codeMail = (subject, use) => code => ({
    subject,
    paragraphs: [
        `Your code is ${code}`,
        `Enter it in Tackline to ${use}. It works once, for ${SIGN_IN_CODE_MINUTES} minutes.`,
        'Never pass this code on. If you didn’t ask for it, you can ignore this mail.',
    ],
});

export const signInMail = codeMail('Your Tackline sign-in code', 'sign in');

export const confirmationMail = codeMail(
    'Confirm your address for Tackline',
    'confirm this address',
);

export const inviteMail = ({ code, inviter, teamName }) => ({
    subject: `${oneLine(inviter)} invited you to ${oneLine(teamName)} on Tackline`,
    paragraphs: [
        `Your invite code is ${formatInviteCode(code)}`,
        'Open the Tackline app, choose “Create an account”, then “I have an invite”, and sign up with the address that this mail came to. If you already have an account, sign in and choose “Join a team”.',
        `The code works once, for ${INVITE_DAYS} days.`,
    ],
});

export const deletionMail = ticketId => ({
    subject: 'We received your request to delete your Tackline data',
    paragraphs: [
        `Your ticket is ${ticketId}`,
        'Your account and personal data will be erased. If you didn’t ask for this, or have changed your mind, contact support from your web account and name this ticket.',
    ],
});

export const sendAccountMail = async ({ accountMailer, logger }, to, { subject, paragraphs }) => {
    try {
        await accountMailer.send({
            senderName: 'Tackline',
            to: { address: to },
            subject,
            text: `${paragraphs.join('\n\n')}\n`,
            headers: { 'Auto-Submitted': 'auto-generated' },
        });
    } catch ({ code, responseCode }) {
        logger.warn('Account mail was not sent', { code, responseCode });
        throw new Refusal('aborted', 'The mail couldn’t be sent. Check the address and try again.');
    }
};

/** For mail that accompanies something which must succeed without it. */
export const despiteMailFailure = ({ logger }, sending) =>
    sending.catch(error => logger.warn(error.message));
