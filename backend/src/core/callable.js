import * as v from 'valibot';
import { isPlanLive, recordOf } from '@tackline/domain';
import { createContext } from './context.js';
import { asRefusal, notFound, Refusal } from './Refusal.js';

// Each level includes the ones before it.
const LEVELS = ['public', 'signedIn', 'account', 'member', 'teamOwner'];

const admit = async (services, access, auth) => {
    const needs = level => LEVELS.indexOf(access) >= LEVELS.indexOf(level);
    if (!LEVELS.includes(access)) {
        throw new Error(`Unknown access level: ${access}`);
    }
    if (!needs('signedIn')) {
        return createContext(services, {});
    }
    if (!auth) {
        throw new Refusal('unauthenticated', 'Sign in to continue.');
    }
    const user = recordOf(await services.db.collection('users').doc(auth.uid).get());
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
 * 'member' (a live plan) unless the callable says otherwise. Throws only Refusals.
 */
export const runCallable = async (services, name, auth, input) => {
    try {
        if (!Object.hasOwn(services.registry.callables, name)) {
            throw notFound();
        }
        const {
            access = 'member',
            input: schema = v.object({}),
            run,
        } = services.registry.callables[name];
        const context = await admit(services, access, auth);
        return (await run(context, parseInput(schema, input ?? {}))) ?? null;
    } catch (error) {
        throw asRefusal(error, services.logger);
    }
};
