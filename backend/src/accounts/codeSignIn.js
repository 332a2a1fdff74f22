import { randomBytes } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';
import { accountAddressSchema, newPasswordField, signInCodeSchema } from '@tackline/domain';
import { createContext } from '../core/context.js';
import { findLogin } from '../core/logins.js';
import { Refusal } from '../core/Refusal.js';
import { removeMailbox } from '../engage/mailboxes.js';
import { confirmationMail, signInMail } from './accountMail.js';
import { checkCode, sendCode } from './codes.js';

const CLOCK_SLACK_MS = 50;

/** Notes that a login's address is proved. Firebase lets a login change that without us. */
const markVerified = async (context, { uid, email }, fields) => {
    const user = await context.find('users', uid);
    if (user) {
        const emailVerified = user.emailVerified || user.email === email;
        await context
            .ref('users', uid)
            .update(context.serverPatch('users', user, { ...fields, emailVerified }));
    }
};

/**
 * Leaves the account to whoever reads its mail: every sign-in so far ends, and the password becomes
 * the given one, or one that nobody knows. The address counts as verified only once that is done.
 */
const reclaim = async (
    context,
    { uid, email, emailVerified },
    password = randomBytes(32).toString('base64'),
) => {
    await context.auth.updateUser(uid, { password });
    // A token dates its sign-in in whole seconds, so the cut has to fall between two.
    const signInsValidFrom = Math.floor(context.now() / 1000) + 1;
    await sleep(signInsValidFrom * 1000 - context.now() + CLOCK_SLACK_MS);
    await context.auth.revokeRefreshTokens(uid);
    await markVerified(context, { uid, email }, { signInsValidFrom });
    if (!emailVerified) {
        await removeMailbox(createContext(context, { uid }));
        await context.auth.updateUser(uid, { emailVerified: true });
    }
};

/** Never looks the address up, so nothing in its answer or its timing tells who has an account. */
export const requestCode = {
    access: 'public',
    input: accountAddressSchema,
    run: (context, { email }) => sendCode(context, email, signInMail),
};

/**
 * Gives `{ token }` for `signInWithCustomToken`, starting an account if the address has none. With
 * a `password` it resets that. An account that was never verified may have been registered by
 * someone else, so it gives `{ unverified: true }` until the caller agrees to `endOtherSignIns`.
 */
export const verifyCode = {
    access: 'public',
    input: v.object({
        ...accountAddressSchema.entries,
        ...signInCodeSchema.entries,
        password: v.nullish(newPasswordField),
        endOtherSignIns: v.nullish(v.boolean()),
    }),
    run: async (context, { email, code, password, endOtherSignIns }) => {
        const proof = await checkCode(context, email, code);
        const known = await findLogin(context, { email });
        if (known?.disabled) {
            throw new Refusal('permission-denied', 'This account has been switched off.');
        }
        const unverified = known && !known.emailVerified;
        if (unverified && !password && !endOtherSignIns) {
            await proof.keep();
            return { unverified: true };
        }
        await proof.use();
        const login = known ?? (await context.auth.createUser({ email, emailVerified: true }));
        if (unverified || password) {
            await reclaim(context, login, password ?? undefined);
        }
        return { token: await context.auth.createCustomToken(login.uid) };
    },
};

export const resendConfirmation = {
    access: 'account',
    run: context => sendCode(context, context.user.email, confirmationMail),
};

export const confirmAddress = {
    access: 'account',
    input: signInCodeSchema,
    run: async (context, { code }) => {
        const { email } = context.user;
        if ((await findLogin(context, { uid: context.uid })).email !== email) {
            throw new Refusal(
                'failed-precondition',
                `This account no longer signs in as ${email}.`,
            );
        }
        await (await checkCode(context, email, code)).use();
        await context.auth.updateUser(context.uid, { emailVerified: true });
        await markVerified(context, { uid: context.uid, email });
    },
};
