import { Refusal } from '../../core/Refusal.js';
import { readTargets } from '../../scout/reconcile.js';

/**
 * What writing these rows depends on. It is read in their transaction, so that no row gets the score
 * of an ICP that has changed, or an owner who has left.
 */
export const readSetting = async (context, transaction, choices, rows) => {
    const chosen = new Map(Object.entries(choices.owners ?? {}));
    const uids = rows.flatMap(({ values, stored }) => [chosen.get(values.owner), stored?.ownerId]);
    const [targets, members] = await Promise.all([
        readTargets(context, transaction),
        context.findAll(
            'members',
            [...new Set([context.uid, ...uids])].filter(Boolean),
            transaction,
        ),
    ]);
    const [importer] = members;
    if (!importer) {
        throw new Refusal('permission-denied', 'You are no longer on this team.');
    }
    const memberOf = uid => members.find(member => member && member.id === uid);
    return {
        ...targets,
        context,
        named: choices.named,
        ownerFor: ({ owner }) =>
            ((importer.role === 'owner' && memberOf(chosen.get(owner))) || importer).id,
        nameOf: uid => memberOf(uid)?.name ?? 'A teammate',
    };
};
