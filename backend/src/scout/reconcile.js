import { FieldPath } from 'firebase-admin/firestore';
import {
    CARRIES_COMPANY,
    chunk,
    icpsQuery,
    matcherFor,
    MAX_IN_VALUES,
    personasQuery,
} from '@tackline/domain';
import { createContext } from '../core/context.js';
import { startJob } from '../jobs/runner.js';
import { inCommits } from '../records/commits.js';
import { companyWrites } from './companyWrites.js';
import { readHeldRecords } from './heldRecords.js';

export const COMPANIES_PER_WRITE = MAX_IN_VALUES;

/** What a team's companies and people are measured against. */
export const readTargets = async (context, transaction) => {
    const [icps, personas, team] = await Promise.all([
        context.list(icpsQuery(), null, transaction),
        context.list(personasQuery(), null, transaction),
        context.find('teams', context.teamId),
    ]);
    return { icps, personas, match: matcherFor(icps), currency: team?.currency };
};

const withStored = async ({ context, transaction, resumed }, changes) => {
    const ids = changes.map(({ id }) => id);
    const held = await context.findAll('companies', ids, transaction);
    return changes
        .map((change, index) => {
            const stored = held[index];
            const isCopied = !resumed && change.entry?.stamp === stored?.directoryStamp;
            const entry = isCopied ? null : change.entry;
            const fromFeed = change.signals ?? [];
            const signals = [...(entry?.signals ?? []), ...fromFeed];
            return { ...change, stored, entry, fromFeed, signals };
        })
        .filter(({ stored, entry, fields }) => stored || (!resumed && (entry || fields)));
};

/**
 * The creations whose record exists, since an import has moved it to another company. Few do, and
 * unlike a get, a query is billed only for what it finds.
 */
const overwriting = async ({ context }, writes) => {
    const existingAmong = async (collection, group) => {
        const ids = group.map(({ creates }) => creates.id);
        const { docs } = await context
            .collection(collection)
            .where(FieldPath.documentId(), 'in', ids)
            .select()
            .get();
        return docs.map(({ id }) => group[ids.indexOf(id)]);
    };
    const found = CARRIES_COMPANY.flatMap(collection =>
        chunk(
            writes.filter(({ creates }) => creates?.collection === collection),
            MAX_IN_VALUES,
        ).map(group => existingAmong(collection, group)),
    );
    return new Set((await Promise.all(found)).flat());
};

/** Writes the companies, and as much for a page of their records as fits one commit. */
const writeWhatFits = async (work, changes) => {
    const { context, transaction, targets } = work;
    const items = await withStored(work, changes);
    const { heldAt, next } = await readHeldRecords(
        work,
        items.filter(({ stored }) => stored),
    );
    const plans = items.map(item => ({
        ...item,
        ...companyWrites(context, targets, item, heldAt(item.id)),
    }));
    const own = plans.flatMap(plan => plan.own);
    const forRecords = plans.flatMap(plan => plan.records);
    const skipped = await overwriting(work, forRecords);
    const [fitting = []] = inCommits(
        [...own, ...forRecords.filter(write => !skipped.has(write))],
        ({ bytes }) => bytes,
    );
    const written = new Set([...own, ...fitting]);
    written.forEach(({ apply }) => apply(transaction));

    const isLeft = write => !written.has(write) && !skipped.has(write);
    return { next, plans: plans.map(plan => ({ ...plan, isCut: plan.records.some(isLeft) })) };
};

/**
 * Brings up to 30 companies in line with the team's targets, with their people, signals and
 * suggestions, and writes only what differs. What is too much for one transaction is left to a job.
 * It reads first, so the transaction must not have written yet. Each change is a company's `id`
 * with any of:
 *
 * - `entry`: its directory entry, from which a company that the team lacks is created
 * - `fields`: an edit that a seller asked for
 * - `signals`: what its feed holds now
 */
export const reconcileCompanies = async (context, transaction, targets, changes) => {
    const { plans, next } = await writeWhatFits({ context, transaction, targets }, changes);
    // When one company fills a page and all of that is current, so is the rest.
    const hasUnread = plan => next && plan.stored && (plans.length > 1 || plan.records.length > 0);
    const unfinished = plans
        .filter(plan => plan.isCut || hasUnread(plan))
        .map(({ id, entry, fromFeed }) => ({ id, entryId: entry?.id ?? null, signals: fromFeed }));
    if (unfinished.length) {
        const team = createContext(context, { teamId: context.teamId });
        await startJob(team, 'finishCompanies', { changes: unfinished }, transaction);
    }
    return { newSignals: plans.reduce((sum, plan) => sum + plan.newSignals, 0) };
};

/** The job that does the rest, with one transaction for one company in each slice. */
export const finishCompanies = async (context, { input: { changes }, cursor }) => {
    const { index, after } = cursor ?? { index: 0, after: null };
    const { entryId, ...change } = changes[index];
    const entry = entryId && (await context.find('directory', entryId));
    const { plans, next } = await context.db.runTransaction(async transaction => {
        const targets = await readTargets(context, transaction);
        const work = { context, transaction, targets, after, resumed: true };
        return writeWhatFits(work, [{ ...change, entry }]);
    });
    if (plans[0]?.isCut || next) {
        return { cursor: { index, after: plans[0].isCut ? after : next } };
    }
    return { done: index + 1 === changes.length, cursor: { index: index + 1, after: null } };
};

/** As `reconcileCompanies`, against the ICPs as they stand within the transaction. */
export const reconcileNow = async (context, transaction, changes) =>
    reconcileCompanies(context, transaction, await readTargets(context, transaction), changes);

/**
 * After companies' facts or deals changed: rescores them and updates all that follows from it.
 * Those in the map `entryIds` also get that directory entry's people and signals.
 */
export const refreshCompanies = async (context, ids, entryIds = new Map()) => {
    for (const group of chunk([...new Set(ids)], COMPANIES_PER_WRITE)) {
        const wanted = group.flatMap(id => entryIds.get(id) ?? []);
        const entries = await context.findAll('directory', wanted);
        const changes = group.map(id => ({ id, entry: entries[wanted.indexOf(entryIds.get(id))] }));
        await context.db.runTransaction(transaction => reconcileNow(context, transaction, changes));
    }
};
