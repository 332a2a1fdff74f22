import { HOUR_MS, mailboxSchema, recordOf } from '@tackline/domain';
import { spendAllowance } from '../core/rateLimit.js';
import { Refusal } from '../core/Refusal.js';
import { createInbox } from '../services/inbox.js';
import { createMailer } from '../services/mail.js';
import { mailServerNamed } from '../services/mailServer.js';
import { openPassword, sealPassword } from './mailboxSecrets.js';
import { describeMailProblem, isWrongLogin } from './mailProblems.js';

const TEST_ALLOWANCE = {
    limit: 30,
    windowMs: HOUR_MS,
    message: 'Too many connection tests. Try again in an hour.',
};

/** One document per seller's own mailbox, by uid, and one for the deployment's cursor. */
export const mailboxes = ({ db }) => db.collection('mailboxes');

export const removeMailbox = context => mailboxes(context).doc(context.uid).delete();

export const ownMailboxOf = async context =>
    recordOf(await mailboxes(context).doc(context.uid).get());

/** The host is checked on every connection, since its name may point elsewhere by then. */
const serverOf = async (services, mailbox, protocol) => {
    const name = mailbox[`${protocol}Host`];
    return mailServerNamed(name, await services.hosts.resolve(name), mailbox[`${protocol}Port`], {
        user: mailbox.username || mailbox.address,
        pass: openPassword(services.settings, mailbox.id, mailbox.sealedPassword),
    });
};

const mailerOf = async (services, mailbox) =>
    createMailer({ server: await serverOf(services, mailbox, 'smtp'), from: mailbox.address });

export const inboxOf = async (services, mailbox) =>
    createInbox(await serverOf(services, mailbox, 'imap'), services.now);

/** Where the caller's outreach goes out from: their own mailbox, or else the deployment's. */
export const senderOf = async context => {
    const mailbox = await ownMailboxOf(context);
    return mailbox
        ? { own: true, address: mailbox.address, connect: () => mailerOf(context, mailbox) }
        : { own: false, address: context.mailer.from, connect: () => context.mailer };
};

/** Signs in to both servers, and gives the mailbox with a cursor past its present mail. */
const tryMailbox = async (context, { password, ...values }) => {
    await spendAllowance(context, `mailbox:${context.uid}`, TEST_ALLOWANCE);
    const sealedPassword = sealPassword(context.settings, context.uid, password);
    const mailbox = { ...values, sealedPassword, id: context.uid };
    const blame = host => error => {
        throw new Refusal('invalid-argument', describeMailProblem(error), {
            field: isWrongLogin(error) ? 'password' : host,
        });
    };
    await mailerOf(context, mailbox)
        .then(mailer => mailer.verify())
        .catch(blame('smtpHost'));
    const cursor = await inboxOf(context, mailbox)
        .then(inbox => inbox.end())
        .catch(blame('imapHost'));
    return { ...mailbox, cursor };
};

const SHOWN_FIELDS = [
    ...Object.keys(mailboxSchema.entries).filter(field => field !== 'password'),
    'checkedAt',
    'problem',
];

export const getMailbox = {
    run: async context => {
        const mailbox = await ownMailboxOf(context);
        return {
            own: mailbox && Object.fromEntries(SHOWN_FIELDS.map(field => [field, mailbox[field]])),
            sharedAddress: context.settings.optional('MAIL_FROM') ?? null,
        };
    },
};

export const testMailbox = {
    input: mailboxSchema,
    run: async (context, values) => {
        await tryMailbox(context, values);
    },
};

export const connectMailbox = {
    input: mailboxSchema,
    run: async (context, values) => {
        const { id, cursor, ...mailbox } = await tryMailbox(context, values);
        const before = await ownMailboxOf(context);
        // After a change of password, the replies that came in meanwhile are still to be read.
        const sameInbox = ['address', 'username', 'imapHost'].every(
            field => before?.[field] === mailbox[field],
        );
        await mailboxes(context)
            .doc(id)
            .set({
                ...mailbox,
                teamId: context.teamId,
                cursor: sameInbox ? before.cursor : cursor,
                checkedAt: context.now(),
                problem: null,
            });
        return getMailbox.run(context);
    },
};

export const disconnectMailbox = {
    run: async context => {
        await removeMailbox(context);
        return getMailbox.run(context);
    },
};
