import * as v from 'valibot';
import { isPlanLive, recordOf } from '@tackline/domain';
import { createContext } from './context.js';
import { findLogin } from './logins.js';
import { asRefusal, notFound, Refusal } from './Refusal.js';

// Each level includes the ones before it.
const LEVELS = ['public', 'signedIn', 'account', 'member', 'teamOwner'];

/** The second from which sign-ins count, for someone with no user record to say so. */
const cutOffInAuth = async (services, uid) => {
    const login = await findLogin(services, { uid });
    if (!login) {
        throw new Refusal('unauthenticated', 'This account has been deleted.', {
            reason: 'erased',
        });
    }
    return Date.parse(login.tokensValidAfterTime) / 1000;
};

// Firebase accepts an ID token for an hour after its sign-in was revoked.
const requireCurrentSignIn = async (services, { uid, token }, user) => {
    if (token.auth_time < (user ? user.signInsValidFrom : await cutOffInAuth(services, uid))) {
        throw new Refusal('unauthenticated', 'This sign-in has ended. Sign in again.', {
            reason: 'sign_in_ended',
        });
    }
};

const admit = async (services, access, auth, origin) => {
    const needs = level => LEVELS.indexOf(access) >= LEVELS.indexOf(level);
    if (!LEVELS.includes(access)) {
        throw new Error(`Unknown access level: ${access}`);
    }
    if (!needs('signedIn')) {
        return createContext(services, { origin });
    }
    if (!auth) {
        throw new Refusal('unauthenticated', 'Sign in to continue.');
    }
    const user = recordOf(await services.db.collection('users').doc(auth.uid).get());
    await requireCurrentSignIn(services, auth, user);
    if (needs('account') && !user) {
        throw new Refusal('failed-precondition', 'Finish signing up first.');
    }
    if (needs('member') && !isPlanLive(user, services.now())) {
        throw new Refusal('permission-denied', 'Subscription required', { reason: 'plan' });
    }
    if (needs('teamOwner') && user.role !== 'owner') {
        throw new Refusal('permission-denied', 'Only the team’s owner can do this.');
    }
    return createContext(services, {
        uid: auth.uid,
        token: auth.token,
        user,
        teamId: user?.teamId,
    });
};

export const parseInput = (schema, input) => {
    const { success, output, issues } = v.safeParse(schema, input, { abortEarly: true });
    if (!success) {
        throw new Refusal('invalid-argument', issues[0].message, {
            field: v.getDotPath(issues[0]),
        });
    }
    return output;
};

/**
 * The one way into a callable: identity, plan, role, input schema and error mapping. `access` is
 * 'member' (a live plan) unless the callable says otherwise. `origin` is the caller's network
 * address. Throws only Refusals.
 */
export const runCallable = async (services, name, auth, input, origin) => {
    try {
        if (!Object.hasOwn(services.registry.callables, name)) {
            throw notFound();
        }
        const {
            access = 'member',
            input: schema = v.object({}),
            run,
        } = services.registry.callables[name];
        const context = await admit(services, access, auth, origin);
        return (await run(context, parseInput(schema, input ?? {}))) ?? null;
    } catch (error) {
        throw asRefusal(error, services.logger);
    }
};
