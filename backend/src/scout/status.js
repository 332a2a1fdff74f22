import * as v from 'valibot';
import {
    activityAbout,
    addDays,
    COLLECTION_OF_TYPE,
    dayOf,
    idField,
    isSuggestedDeal,
    MATCH_THRESHOLD,
} from '@tackline/domain';
import { stableId } from '../core/ids.js';
import { Refusal } from '../core/Refusal.js';
import { writeTombstone } from '../records/tombstones.js';
import { reconcileNow } from './reconcile.js';
import { asSuggestion } from './suggestions.js';

const DAYS_TO_CLOSE = 30;

const refuse = message => {
    throw new Refusal('failed-precondition', message);
};

/** A record that is the caller's own, or nobody's yet. */
export const getClaimable = async (context, collection, id, transaction) => {
    const record = await context.get(collection, id, transaction);
    if (record.ownerId && record.ownerId !== context.uid) {
        const owner = await context.find('members', record.ownerId);
        throw new Refusal(
            'permission-denied',
            `${owner?.name ?? 'A teammate'} has already saved this.`,
        );
    }
    return record;
};

const openSuggestion = async (context, { companyId, companyName }, transaction) => {
    const openDeals = context
        .collection('opportunities')
        .where('companyId', '==', companyId)
        .where('open', '==', true);
    if (!(await transaction.get(openDeals.limit(1))).empty) {
        refuse(`${companyName} already has an open deal.`);
    }
    const now = context.now();
    return {
        stage: 'qualify',
        closeDate: addDays(dayOf(now, context.user.timeZone), DAYS_TO_CLOSE),
        lastActivityAt: now,
        suggestedUntil: null,
    };
};

/** Undoes a save, so that the record is anyone's to claim again. */
const release = (type, record) => {
    if (record.source !== 'provider' || record.named) {
        refuse('Only a match that was saved in Scout can be given back.');
    }
    if (type !== 'opportunity') {
        return { ownerId: null };
    }
    if (Math.max(record.updatedAt, record.lastActivityAt) > record.fieldTimes.ownerId) {
        refuse('This deal has been worked on. Delete it in Pipeline instead.');
    }
    return { ownerId: null, ...asSuggestion(record.signal) };
};

/** Saves, hides or restores a match. A save makes the seller its owner, and 'new' undoes that. */
export const setScoutStatus = {
    input: v.object({
        type: v.optional(v.picklist(['company', 'contact', 'opportunity']), 'company'),
        id: idField(),
        status: v.picklist(['new', 'saved', 'hidden']),
    }),
    run: (context, { type, id, status }) =>
        context.db.runTransaction(async transaction => {
            const collection = COLLECTION_OF_TYPE[type];
            const record = await getClaimable(context, collection, id, transaction);
            if (record.named && status === 'hidden') {
                refuse('A named account can’t be hidden.');
            }
            const claiming = status === 'saved' && !record.ownerId;
            const releasing = status === 'new' && record.ownerId;
            if (record.status === status && !claiming) {
                return;
            }
            const fields = {
                status,
                ...(record.hiddenWithCompany && { hiddenWithCompany: false }),
                ...(releasing && release(type, record)),
                ...(claiming && { ownerId: context.uid }),
                ...(claiming &&
                    isSuggestedDeal(record) &&
                    (await openSuggestion(context, record, transaction))),
            };
            // Hiding reaches a company's people, and matching keeps no unsaved low score current.
            const reachesFurther =
                [status, record.status].includes('hidden') || record.matchScore < MATCH_THRESHOLD;
            if (type === 'company' && reachesFurther) {
                await reconcileNow(context, transaction, [{ id, fields }]);
            } else {
                transaction.update(
                    context.ref(collection, id),
                    context.editPatch(collection, record, fields),
                );
            }

            const activityId = stableId('saved', collection, id, context.uid);
            if (claiming) {
                context.logActivity(transaction, activityAbout('saved', type, record), activityId);
            } else if (releasing) {
                transaction.delete(context.ref('activities', activityId));
                writeTombstone(context, transaction, collection, record, 'reassigned');
            }
        }),
};
