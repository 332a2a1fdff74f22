import * as v from 'valibot';
import { activityAbout, idField, manualCompanySchema } from '@tackline/domain';
import { companyIdFor } from '../core/ids.js';
import { entryIdOf, findHeldCompanies } from './companies.js';
import { reconcileNow, refreshCompanies } from './reconcile.js';
import { getClaimable } from './status.js';
import { invitesSuggestion } from './suggestions.js';

/** Makes a company the caller's named account, creating it from `facts` if the team lacks it. */
const claimAsNamed = async (context, transaction, company, facts) => {
    const { id, name } = company;
    const entry = await context.find('directory', entryIdOf(company));
    const fields = { ...facts, named: true, status: 'saved', ownerId: context.uid };
    await reconcileNow(context, transaction, [{ id, entry, fields }]);
    context.logActivity(
        transaction,
        activityAbout('added', 'company', { id, name }, 'to named accounts'),
    );
    return entry;
};

/**
 * "Add company manually". Its domain is its id, so two sellers who add it at once get one record.
 * The `outcome` is 'added', 'filled' (with the directory's facts) or 'existing'.
 */
export const addCompany = {
    input: manualCompanySchema,
    run: (context, facts) =>
        context.db.runTransaction(async transaction => {
            const id = companyIdFor(facts);
            const [held] = await findHeldCompanies(context, [{ id, ...facts }], transaction);
            if (!held) {
                const manual = { ...facts, source: 'manual' };
                const entry = await claimAsNamed(context, transaction, { id, ...facts }, manual);
                return { id, outcome: entry ? 'filled' : 'added' };
            }
            if (!held.ownerId || (held.ownerId === context.uid && !held.named)) {
                await claimAsNamed(context, transaction, held);
            }
            return { id: held.id, outcome: 'existing' };
        }),
};

export const nameAccount = {
    input: v.object({ id: idField() }),
    run: (context, { id }) =>
        context.db.runTransaction(async transaction => {
            const company = await getClaimable(context, 'companies', id, transaction);
            if (!company.named) {
                await claimAsNamed(context, transaction, company);
            }
        }),
};

/**
 * Follows an edit of a company or, with `dealsOnly`, a change among its deals, which matters only
 * to a suggestion. It only derives, so anyone may ask.
 */
export const refreshCompany = {
    input: v.object({ id: idField(), dealsOnly: v.nullish(v.boolean()) }),
    run: async (context, { id, dealsOnly }) => {
        const company = await context.get('companies', id);
        if (!dealsOnly || invitesSuggestion(company, context.now())) {
            await refreshCompanies(context, [id]);
        }
    },
};
