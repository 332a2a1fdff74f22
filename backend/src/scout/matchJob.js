import { chunk, personasQuery } from '@tackline/domain';
import { inCommits, recordBytes } from '../records/commits.js';
import { readDirectorySummary } from './directorySummary.js';
import { planChanges, planFirstScreen } from './matchPlan.js';
import { COMPANIES_PER_WRITE, readTargets, reconcileCompanies } from './reconcile.js';

const DEFAULT_CAP = 5000;
const WHOLE_ENTRIES_PER_READ = 5 * COMPANIES_PER_WRITE;
const SLICE_MS = 1500;

/** Thrown in a run when a later one has started, which does all that is left. */
class Superseded extends Error {}

const stateRef = context => context.ref('matching', 'state');

/** What copying an entry adds to a commit. */
const entryBytes = ({ people, signals, ...company }) =>
    [
        ['companies', company],
        ['opportunities', company],
        ...people.map(person => ['contacts', person]),
        ...signals.map(signal => ['signals', signal]),
    ].reduce(
        (sum, [collection, record]) =>
            sum + recordBytes(collection, { ...record, companyName: company.name }),
        0,
    );

/** The changes with their whole entries, in groups that are small enough for one transaction. */
async function* groupsOf({ context }, changes) {
    for (const some of chunk(changes, WHOLE_ENTRIES_PER_READ)) {
        const ids = some.flatMap(({ entry }) => entry?.id ?? []);
        const entries = await context.findAll('directory', ids);
        yield* inCommits(
            some.map(({ id, entry }) => ({ id, entry: entries[ids.indexOf(entry?.id)] })),
            ({ entry }) => (entry ? entryBytes(entry) : 0),
            COMPANIES_PER_WRITE,
        );
    }
}

const write = async ({ context, runId, targets }, changes) => {
    const personas = await context.list(personasQuery());
    await context.db.runTransaction(async transaction => {
        if ((await transaction.get(stateRef(context))).get('runId') !== runId) {
            throw new Superseded();
        }
        await reconcileCompanies(context, transaction, { ...targets, personas }, changes);
    });
};

/** One run of matching. It yields its progress, or null while it is still reading. */
async function* runMatching(context, runId) {
    // The claim comes before the ICPs are read, so the run that claims last has the newest.
    await stateRef(context).set({ runId }, { merge: true });
    const [targets, state, { revision }] = await Promise.all([
        readTargets(context),
        stateRef(context).get(),
        readDirectorySummary(context),
    ]);
    const cap = Number(context.settings.optional('MATCH_CAP')) || DEFAULT_CAP;
    const run = { context, runId, targets, cap };

    for await (const group of groupsOf(run, await planFirstScreen(run))) {
        await write(run, group);
    }
    const { changes, found } = yield* planChanges(run, revision !== (state.get('revision') ?? 0));

    let done = 0;
    for await (const group of groupsOf(run, changes)) {
        yield { done, total: changes.length };
        await write(run, group);
        done += group.length;
    }
    await stateRef(context).update({ revision });
    return { found, cap };
}

// A run lives as long as its runner's context. After a crash the next runner starts afresh and,
// since it writes only differences, does what was left.
const runs = new WeakMap();

/** Copies the directory's best matches into the team, and rescores what the team has. */
export const matchCompanies = async (context, job) => {
    if (!runs.has(context)) {
        runs.set(context, runMatching(context, job.leaseId));
    }
    const sliceEnd = context.now() + SLICE_MS;
    try {
        for (;;) {
            const { done, value } = await runs.get(context).next();
            if (done) {
                return { done, result: value };
            }
            if (context.now() >= sliceEnd) {
                return { progress: value };
            }
        }
    } catch (error) {
        runs.delete(context);
        if (error instanceof Superseded) {
            return { done: true };
        }
        throw error;
    }
};
