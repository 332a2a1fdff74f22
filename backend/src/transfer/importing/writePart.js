import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { addressIdOf, chunk, companyCopies, recordOf } from '@tackline/domain';
import { suppressAddress } from '../../engage/suppressions.js';
import { FOLDER_LIFE_MS } from '../folders.js';
import { CHANGES, differences } from './changes.js';

const MAX_EXTERNAL_IDS = 200;

const idsWith = (row, stored) =>
    [...new Set([...(stored?.externalIds ?? []), ...row.externalIds])].slice(-MAX_EXTERNAL_IDS);

const hasNewIds = (row, stored) => row.externalIds.some(id => !stored.externalIds?.includes(id));

const movesCompany = ({ stored, companyId }) =>
    Boolean(stored && companyId) && companyId !== stored.companyId;

/** Writes one row, and gives its `outcome` with any `problem`. */
const writeRow = (setting, writer, collection, row) => {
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
        return { outcome: 'created' };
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
    const copies =
        collection === 'companies' && companyCopies({ ...stored, ...changes, ...following });
    const stale = copies && Object.keys(differences(companyCopies(stored), copies)).length > 0;
    return { outcome: 'updated', problem, stale };
};

const notesOn = async (context, transaction, ids) => {
    const found = await Promise.all(
        chunk(ids, 30).map(group =>
            transaction.get(context.collection('notes').where('targetId', 'in', group)),
        ),
    );
    return found.flatMap(({ docs }) => docs.map(recordOf));
};

/** The addresses that opted out in the old CRM and are not yet on the team's list. */
const newOptOuts = async (context, transaction, rows) => {
    const emails = rows.flatMap(({ values }) => (values.optedOut && values.email) || []);
    const listed = await context.findAll('suppressions', emails.map(addressIdOf), transaction);
    return emails.filter((email, index) => !listed[index] || listed[index].cause === 'bounced');
};

const withStored = async ({ context, fallbackId }, transaction, { collection, rows }) => {
    const placeOf = row => (collection === 'companies' ? null : (row.companyId ?? fallbackId));
    const companyIds = [...new Set(rows.map(placeOf))].filter(Boolean);
    const stored = await context.findAll(
        collection,
        rows.map(({ id }) => id),
        transaction,
    );
    const companies = await context.findAll('companies', companyIds, transaction);
    return rows.map((row, index) => ({
        ...row,
        stored: stored[index],
        company: companies[companyIds.indexOf(placeOf(row))],
    }));
};

/**
 * Writes some rows and a receipt for them in one transaction, and gives the receipt. A part that
 * runs again finds its receipt and writes nothing, so the counts hold after an interruption.
 * Rows without a line are records that other rows point to, and count under their collection.
 */
export const writePart = (setting, receiptId, part) =>
    setting.context.db.runTransaction(async transaction => {
        const { context } = setting;
        const earlier = await context.find('importReceipts', receiptId, transaction);
        if (earlier) {
            return earlier;
        }
        const all = await withStored(setting, transaction, part);
        const rows = all.filter(({ line, stored }) => line || !stored);
        const moving = rows.filter(movesCompany).map(({ id }) => id);
        const notes = await notesOn(context, transaction, moving);
        for (const email of await newOptOuts(context, transaction, rows)) {
            suppressAddress(context, transaction, email);
        }

        const receipt = { counts: {}, problems: [], staleCompanyIds: [] };
        for (const row of rows) {
            const { id, line, companyId } = row;
            const { outcome, problem, stale } = writeRow(
                setting,
                transaction,
                part.collection,
                row,
            );
            if (line || outcome === 'created') {
                const counted = line ? outcome : part.collection;
                receipt.counts[counted] = (receipt.counts[counted] ?? 0) + 1;
            }
            if (line && problem) {
                receipt.problems.push({ line, message: problem, refused: outcome === 'refused' });
            }
            if (stale) {
                receipt.staleCompanyIds.push(id);
            }
            // Scout stops suggesting a deal at a company that has an open one.
            if (
                part.collection === 'opportunities' &&
                row.company?.buyingSignal &&
                outcome !== 'unchanged'
            ) {
                receipt.staleCompanyIds.push(row.company.id);
            }
            for (const note of notes.filter(
                each => each.targetId === id && outcome === 'updated',
            )) {
                transaction.update(
                    context.ref('notes', note.id),
                    context.serverPatch('notes', note, { companyId }),
                );
            }
        }
        transaction.set(context.ref('importReceipts', receiptId), {
            ...receipt,
            expiresAt: Timestamp.fromMillis(context.now() + FOLDER_LIFE_MS),
        });
        return receipt;
    });
