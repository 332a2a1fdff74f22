import * as v from 'valibot';
import { activityAbout, idField } from '@tackline/domain';
import { Refusal } from '../core/Refusal.js';

/** Saves, hides or restores a match. A save makes the seller its owner. */
export const setScoutStatus = {
    input: v.object({ id: idField(), status: v.picklist(['new', 'saved', 'hidden']) }),
    run: (context, { id, status }) =>
        context.db.runTransaction(async transaction => {
            const company = await context.get('companies', id, transaction);
            if (company.ownerId && company.ownerId !== context.uid) {
                const owner = await context.find('members', company.ownerId, transaction);
                throw new Refusal('permission-denied', `${owner.name} has already saved this.`);
            }
            if (company.named && status === 'hidden') {
                throw new Refusal('failed-precondition', 'A named account can’t be hidden.');
            }
            if (company.status === status) {
                return;
            }
            const ownerId = status === 'saved' ? context.uid : company.ownerId;
            transaction.update(
                context.ref('companies', id),
                context.editPatch('companies', company, { status, ownerId }),
            );
            if (status === 'saved') {
                context.logActivity(transaction, activityAbout('saved', 'company', company));
            }
        }),
};
