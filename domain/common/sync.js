import { dealKeys } from '../pipeline/stages.js';
import { searchFields } from '../search/terms.js';
import { DAY_MS } from './dates.js';

/** A phone that has been away for longer than this must fetch its records afresh. */
export const TOMBSTONE_LIFE_MS = 60 * DAY_MS;

export const sameValue = (a, b) => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

/** Fields that follow from a record's others. Whoever writes a record writes these with it. */
export const derivedFields = (collection, record) => ({
    ...searchFields(collection, record),
    ...(collection === 'opportunities' && dealKeys(record)),
});

/** The `fieldTimes` of a record after `fields` were changed at a time. */
export const stampFields = (record, fields, at) => ({
    ...record.fieldTimes,
    ...Object.fromEntries(Object.keys(fields).map(field => [field, at])),
});

/**
 * Settles a queued edit against the stored record: for each field, the later change wins. An edit
 * with a `lead` field stands or falls with that field, as a close date does with its stage move.
 *
 * Gives the `patch` to store (null when nothing is left, as on a second replay) and the fields
 * that were `lost` to a later, different value.
 */
export const mergeEdit = (stored, { fields, updatedAt, lead }) => {
    const timeOfField = field => stored.fieldTimes?.[field] ?? 0;
    const names = Object.keys(fields);
    const lost = names.filter(
        field => timeOfField(field) >= updatedAt && !sameValue(stored[field], fields[field]),
    );
    const won = names.filter(field => timeOfField(field) < updatedAt);
    if (won.length === 0 || (lead in fields && !won.includes(lead))) {
        return { patch: null, lost };
    }
    const changes = Object.fromEntries(won.map(field => [field, fields[field]]));
    const patch = {
        ...changes,
        fieldTimes: stampFields(stored, changes, updatedAt),
        updatedAt: Math.max(stored.updatedAt ?? 0, updatedAt),
    };
    return { patch, lost };
};
