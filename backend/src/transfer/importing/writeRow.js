import { FieldValue } from 'firebase-admin/firestore';
import { companyCopies, sameValue } from '@tackline/domain';
import { invitesSuggestion } from '../../scout/suggestions.js';
import { CHANGES, differences } from './changes.js';

const MAX_EXTERNAL_IDS = 200;

const idsWith = (row, stored) =>
    [...new Set([...(stored?.externalIds ?? []), ...row.externalIds])].slice(-MAX_EXTERNAL_IDS);

const hasNewIds = (row, stored) => row.externalIds.some(id => !stored.externalIds?.includes(id));

export const movesCompany = ({ stored, companyId }) =>
    Boolean(stored && companyId) && companyId !== stored.companyId;

/** What a company's people and its suggestion follow. */
const followedOf = (company, now) => ({
    ...companyCopies(company),
    hidden: company.status === 'hidden',
    suggests: invitesSuggestion(company, now),
});

/**
 * Writes one row, and gives its `outcome` with any `problem`. For a company, it says whether its
 * records are `stale`, and the `entryId` of people and signals that it should get.
 */
export const writeRow = (setting, writer, collection, row) => {
    const { context } = setting;
    const { stored, company, values } = row;
    const ref = context.ref(collection, row.id);
    const ownerId = setting.ownerFor(values);
    const externalIds = idsWith(row, stored);

    if (collection !== 'companies' && !company && (!stored || movesCompany(row))) {
        return { outcome: 'refused', problem: 'Its company was deleted during the import.' };
    }
    if (!stored) {
        writer.set(
            ref,
            CHANGES[collection].create({ ...row, own: { ownerId, externalIds } }, setting),
        );
        return { outcome: 'created', entryId: row.entry?.id };
    }

    const changes = differences(stored, {
        ...CHANGES[collection].wanted(row, stored, setting),
        ...(movesCompany(row) && companyCopies(company)),
        ...(!stored.ownerId && { ownerId, status: 'saved' }),
    });
    const changed = Object.keys(changes).length > 0;
    if (stored.ownerId && stored.ownerId !== context.uid) {
        if (collection === 'companies' && hasNewIds(row, stored)) {
            const ids = { externalIds: FieldValue.arrayUnion(...externalIds) };
            writer.set(context.ref('companyAliases', row.id), ids, { merge: true });
        }
        const problem = `${setting.nameOf(stored.ownerId)} owns “${stored.name}”, so it was left as it is.`;
        return changed ? { outcome: 'refused', problem } : { outcome: 'unchanged' };
    }

    const problem =
        values.domain &&
        stored.domain &&
        values.domain !== stored.domain &&
        `The website stays ${stored.domain}, since a company’s website can’t change.`;
    if (!changed) {
        if (hasNewIds(row, stored)) {
            writer.update(ref, context.serverPatch(collection, stored, { externalIds }));
        }
        return { outcome: 'unchanged', problem };
    }
    const following = CHANGES[collection].following({ ...stored, ...changes }, changes, setting);
    writer.update(ref, {
        ...context.editPatch(collection, stored, changes),
        ...following,
        externalIds,
    });
    const [before, after] = [stored, { ...stored, ...changes, ...following }].map(record =>
        followedOf(record, context.now()),
    );
    const stale = collection === 'companies' && !sameValue(before, after);
    return { outcome: 'updated', problem, stale, entryId: !problem && row.entry?.id };
};
