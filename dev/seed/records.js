import {
    addDays,
    companyCopies,
    DAY_MS,
    dayOf,
    DEAL_DEFAULTS,
    icpsQuery,
    wordsOf,
} from '@tackline/domain';
import { applyPlan } from '../../backend/src/accounts/plans.js';
import { runCallable } from '../../backend/src/core/callable.js';
import { contextFor } from '../../backend/src/core/context.js';
import { companyIdFor } from '../../backend/src/core/ids.js';
import { newCompany, newContact } from '../../backend/src/scout/companies.js';

// Builders for the seed, the tests and the benchmarks. A "person" is a backend context with their
// `email` and `password`, and `call(name, input)` to run a callable as them in this process.

const callerOf =
    (services, { uid, email }) =>
    (name, input) =>
        runCallable(
            services,
            name,
            {
                uid,
                token: { email, email_verified: true, auth_time: Math.ceil(Date.now() / 1000) },
            },
            input,
        );

const personOf = async (services, teamId, { uid, email, password }) =>
    Object.assign(await contextFor(services, teamId, uid), {
        email,
        password,
        call: callerOf(services, { uid, email }),
    });

const createLogin = async (services, { email, password }) => {
    const { uid } = await services.auth.createUser({ email, password, emailVerified: true });
    return { uid, email, password };
};

export const setPlan = (services, teamId, status, trialEndsAt = Date.now() + 14 * DAY_MS) =>
    applyPlan(services, { teamId, status, trialEndsAt, occurredAt: Date.now() });

/** Signs someone up as the owner of a new team. */
export const createOwner = async (services, { plan = 'active', onboarded = true, ...details }) => {
    const login = await createLogin(services, details);
    const { teamId } = await callerOf(services, login)('completeSignUp', details);
    await setPlan(services, teamId, plan);
    if (onboarded) {
        await services.db.doc(`users/${login.uid}`).update({ onboardedAt: Date.now() });
    }
    return personOf(services, teamId, login);
};

export const createSeller = async (owner, { name, ...details }) => {
    const login = await createLogin(owner, details);
    const own = { name, email: login.email, role: 'seller', ownerId: login.uid };
    for (const collection of ['users', 'members']) {
        const model = await owner.ref(collection, owner.uid).get();
        await owner.ref(collection, login.uid).set({ ...model.data(), ...own });
    }
    return personOf(owner, owner.teamId, login);
};

const store = async (person, collection, data, id = person.collection(collection).doc().id) => {
    await person.ref(collection, id).set(data);
    return { ...data, id };
};

export const addRecord = (person, collection, { id, ...fields }) =>
    store(person, collection, person.newRecord(collection, fields), id);

export const addCompany = async (person, fields) => {
    const company = { domain: `${wordsOf(fields.name).join('')}.example`, ...fields };
    return store(
        person,
        'companies',
        newCompany(person, company, await person.list(icpsQuery())),
        companyIdFor(company),
    );
};

export const addContact = (person, company, fields) =>
    store(person, 'contacts', newContact(person, company, fields));

export const addDeal = (person, company, fields) =>
    addRecord(person, 'opportunities', {
        ...DEAL_DEFAULTS,
        ...companyCopies(company),
        amount: 1_000_000,
        currency: 'USD',
        stage: 'qualify',
        closeDate: addDays(dayOf(Date.now(), person.user.timeZone), 30),
        ...fields,
    });

export const addIcp = (person, fields) =>
    addRecord(person, 'icps', {
        industries: [],
        employeeMin: null,
        employeeMax: null,
        regions: [],
        keywords: [],
        ...fields,
    });
