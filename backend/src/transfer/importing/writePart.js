import { Timestamp } from 'firebase-admin/firestore';
import { addressIdOf, chunk, emailKey, MAX_IN_VALUES, recordOf } from '@tackline/domain';
import { prepareSuppression } from '../../engage/suppressions.js';
import { FOLDER_LIFE_MS } from '../folders.js';
import { readSetting } from './setting.js';
import { movesCompany, writeRow } from './writeRow.js';

/**
 * Each row with its `stored` record and its `company`, a named account's with its directory `entry`,
 * and none with a contact that has gone.
 */
const withStored = async (context, transaction, { collection, rows }, { input, cursor }) => {
    const finderOf = async (name, idOf) => {
        const ids = [...new Set(rows.map(idOf))].filter(Boolean);
        const found = await context.findAll(name, ids, transaction);
        return row => found[ids.indexOf(idOf(row))] ?? null;
    };
    const [storedOf, companyOf, contactOf, entryOf] = await Promise.all([
        finderOf(collection, row => row.id),
        finderOf(
            'companies',
            row => collection !== 'companies' && (row.companyId ?? cursor.fallbackId),
        ),
        finderOf('contacts', row => row.contactId),
        finderOf(
            'directory',
            ({ line, values }) => line && (input.choices.named || values.named) && values.domain,
        ),
    ]);
    return rows.map(row => ({
        ...row,
        stored: storedOf(row),
        company: companyOf(row),
        entry: entryOf(row),
        contactId: contactOf(row)?.id,
    }));
};

const notesOn = async (context, transaction, rows) => {
    const ids = rows.map(({ id }) => id);
    const found = await Promise.all(
        chunk(ids, MAX_IN_VALUES).map(group =>
            transaction.get(context.collection('notes').where('targetId', 'in', group)),
        ),
    );
    return found.flatMap(({ docs }) => docs.map(recordOf));
};

/** The writes for addresses that opted out in the old CRM and are not yet on the team's list. */
const prepareOptOuts = async (context, transaction, rows) => {
    const given = rows.map(
        ({ values, stored }) => values.optedOut && (values.email ?? stored?.email),
    );
    const emails = [...new Set(given.filter(Boolean).map(emailKey))];
    const listed = await context.findAll('suppressions', emails.map(addressIdOf), transaction);
    return Promise.all(
        emails
            .filter((email, index) => !listed[index] || listed[index].cause === 'bounced')
            .map(email => prepareSuppression(context, transaction, email, 'unsubscribed')),
    );
};

/** Rows without a line are records that other rows point to, and count under their collection. */
const receiptFor = (collection, results) => {
    const receipt = { counts: {}, problems: [], staleCompanyIds: [], entryIds: {} };
    for (const { id, line, company, outcome, problem, stale, entryId } of results) {
        if (line || outcome === 'created') {
            const counted = line ? outcome : collection;
            receipt.counts[counted] = (receipt.counts[counted] ?? 0) + 1;
        }
        if (line && problem) {
            receipt.problems.push({ line, message: problem, refused: outcome === 'refused' });
        }
        if (entryId) {
            receipt.entryIds[id] = entryId;
        }
        if (stale || entryId) {
            receipt.staleCompanyIds.push(id);
        }
        // Scout stops suggesting a deal at a company that has an open one.
        if (collection === 'opportunities' && company?.buyingSignal && outcome !== 'unchanged') {
            receipt.staleCompanyIds.push(company.id);
        }
    }
    return receipt;
};

/**
 * Writes some rows and a receipt for them in one transaction, and gives the receipt. A part that
 * runs again finds its receipt and writes nothing, so the counts hold after an interruption.
 */
export const writePart = (context, job, receiptId, part) =>
    context.db.runTransaction(async transaction => {
        const earlier = await context.find('importReceipts', receiptId, transaction);
        if (earlier) {
            return earlier;
        }
        const all = await withStored(context, transaction, part, job);
        const rows = all.filter(({ line, stored }) => line || !stored);
        const [setting, notes, optOuts] = await Promise.all([
            readSetting(context, transaction, job.input.choices, rows),
            notesOn(context, transaction, rows.filter(movesCompany)),
            prepareOptOuts(context, transaction, rows),
        ]);

        optOuts.forEach(write => write());
        const results = rows.map(row => ({
            ...row,
            ...writeRow(setting, transaction, part.collection, row),
        }));
        for (const note of notes) {
            const { outcome, companyId } = results.find(({ id }) => id === note.targetId);
            if (outcome === 'updated') {
                transaction.update(
                    context.ref('notes', note.id),
                    context.serverPatch('notes', note, { companyId }),
                );
            }
        }
        const receipt = receiptFor(part.collection, results);
        transaction.set(context.ref('importReceipts', receiptId), {
            ...receipt,
            expiresAt: Timestamp.fromMillis(context.now() + FOLDER_LIFE_MS),
        });
        return receipt;
    });
